package wikitext

import (
	"cmp"
	"html"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

var (
	footnotePattern = regexp.MustCompile(`<ref(?:\s[^>]*)?(?:/>|>.*?</ref>)`)
	tagPattern      = regexp.MustCompile(`</?[a-zA-Z][^<>]*>`)
	breakPattern    = regexp.MustCompile(`<br\s*/?>`)
	// The groups are title, label and the lower-case suffix that MediaWiki adds to the label, as in [[Israel]]i.
	articleLinkPattern = regexp.MustCompile(`^\[\[([^\[\]|]*)(?:\|([^\[\]]*))?\]\]?([a-z]*)`)
	// The groups are URL and label. Editors omit the closing bracket and repeat the opening one.
	citationPattern = regexp.MustCompile(`^\[+(https?://[^\s\[\]]+)(?: \[\()?([^\[\]]*)\]?`)
	// Matches a namespace or interwiki prefix. In an article title, a colon is followed by a space.
	prefixPattern       = regexp.MustCompile(`^:?[A-Za-z-]+:\S`)
	embedPattern        = regexp.MustCompile(`^(?i:file|image|category):`)
	languageNotePattern = regexp.MustCompile(`,? \(?in \p{Lu}\pL+\)?$`)

	emphasisRemover = strings.NewReplacer("'''''", "", "'''s ", "'s ", "'''", "", "''", "")
)

// itemWriter accumulates the plain text, links and citations of one list item.
type itemWriter struct {
	text            strings.Builder
	links           []Link
	citations       []Citation
	hasPendingSpace bool
}

// renderItem converts the markup of one list item to an Item without topics.
func renderItem(markup string) Item {
	markup = footnotePattern.ReplaceAllString(markup, "")
	markup = tagPattern.ReplaceAllString(breakPattern.ReplaceAllString(markup, " "), "")
	markup = expandTemplates(emphasisRemover.Replace(markup))

	var writer itemWriter
	for markup != "" {
		markup = markup[writer.writeToken(markup):]
	}
	return Item{Text: writer.text.String(), Links: writer.links, Citations: writer.citations}
}

// writeToken writes the link, citation or text at the start of markup and returns its length in bytes.
func (w *itemWriter) writeToken(markup string) int {
	if markup[0] == '[' || markup[0] == ']' {
		return w.writeBracketed(markup)
	}
	text := markup
	if end := strings.IndexAny(markup, "[]"); end > 0 {
		text = markup[:end]
	}
	// Punctuation between and after citations is not part of the sentence.
	if len(w.citations) == 0 || strings.ContainsFunc(text, unicode.IsLetter) {
		w.writeText(text)
	} else {
		w.hasPendingSpace = true
	}
	return len(text)
}

// writeBracketed is writeToken for markup that starts with a bracket.
func (w *itemWriter) writeBracketed(markup string) int {
	if match := citationPattern.FindStringSubmatch(markup); match != nil {
		w.addCitation(match[1], match[2])
		return len(match[0])
	}
	if match := articleLinkPattern.FindStringSubmatch(markup); match != nil {
		w.writeLink(match[1], cmp.Or(match[2], match[1])+match[3])
		return len(match[0])
	}
	return 1 // An unbalanced bracket is dropped.
}

// writeText decodes entities, drops invisible characters and collapses white space.
func (w *itemWriter) writeText(text string) {
	for _, character := range html.UnescapeString(text) {
		switch {
		case unicode.IsSpace(character):
			w.hasPendingSpace = true
		case unicode.IsGraphic(character):
			if w.hasPendingSpace && w.text.Len() > 0 {
				w.text.WriteByte(' ')
			}
			w.hasPendingSpace = false
			w.text.WriteRune(character)
		}
	}
}

func (w *itemWriter) writeLink(target, label string) {
	if embedPattern.MatchString(target) {
		return
	}
	start := w.text.Len()
	w.writeText(label)
	if strings.HasPrefix(w.text.String()[start:], " ") {
		start++
	}
	if title := normalizeTitle(target); title != "" && start < w.text.Len() {
		w.links = append(w.links, Link{Title: title, Start: start, End: w.text.Len()})
	}
}

func (w *itemWriter) addCitation(rawURL, label string) {
	rawURL = strings.ReplaceAll(rawURL, "&amp;", "&")
	parsedURL, err := url.Parse(rawURL)
	if err != nil || parsedURL.Hostname() == "" {
		return
	}
	if slices.ContainsFunc(w.citations, func(citation Citation) bool { return citation.URL == rawURL }) {
		return
	}
	outlet := strings.TrimSuffix(strings.TrimPrefix(normalizeText(label), "("), ")")
	outlet = strings.TrimSpace(languageNotePattern.ReplaceAllString(outlet, ""))
	if strings.Count(outlet, "(") != strings.Count(outlet, ")") {
		outlet = strings.Trim(outlet, "()., ")
	}
	w.citations = append(w.citations, Citation{URL: rawURL, Outlet: cmp.Or(outlet, parsedURL.Hostname())})
}

func normalizeText(text string) string {
	var writer itemWriter
	writer.writeText(text)
	return writer.text.String()
}

// normalizeTitle returns the article title that target refers to, or "" when target is not an article.
func normalizeTitle(target string) string {
	title, _, _ := strings.Cut(normalizeText(strings.ReplaceAll(target, "_", " ")), "#")
	title = strings.TrimSpace(title)
	if title == "" || prefixPattern.MatchString(title) || strings.ContainsAny(title, "|<>{}") {
		return ""
	}
	first, size := utf8.DecodeRuneInString(title)
	return string(unicode.ToUpper(first)) + title[size:]
}
