// Package wikitext parses the "Armed conflicts and attacks" section of a Wikipedia Current events day page.
package wikitext

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"
)

// ErrNotDayPage is returned for a page that is blanked, truncated or has no section yet.
var ErrNotDayPage = errors.New("text is not a complete Current events day page")

// Item is a list item that cites at least one report.
type Item struct {
	// Text is the item as plain text, without its citations.
	Text  string
	Links []Link
	// Topics holds the plain text of the parent list items, outermost first.
	Topics    []string
	Citations []Citation
}

// Link is a link to an article. Its label is Item.Text[Start:End].
type Link struct {
	Title      string
	Start, End int
}

// Citation is an HTTP(S) link to a published report.
type Citation struct {
	URL    string
	Outlet string
}

// maxItemBytes bounds the work per list item. Longer markup is not a one-sentence summary and is dropped.
const maxItemBytes = 8000

type listItem struct {
	depth  int
	markup string
}

var (
	// An unclosed comment hides the rest of the page, as it does in MediaWiki.
	hiddenPattern   = regexp.MustCompile(`(?s)<(?:!--.*?(?:-->|$)|noinclude>.*?</noinclude>)`)
	wrapperPattern  = regexp.MustCompile(`\{\{\s*[Cc]urrent[ _]events\s*\|(?:[^{}\n]*?content\s*=(?:\}\})?|[^{}\n]*\}\})?`)
	headingPattern  = regexp.MustCompile(`^(?:'''|==+|;)\s*(\pL[\pL ,&]*?)\s*(?:'''|==+)?$`)
	conflictPattern = regexp.MustCompile(`(?i)\barmed (?:conflict|attack)`)
)

// ParseDayPage returns the cited items under "Armed conflicts and attacks", in page order.
// A day page without that section has no items and no error. Any other text gives ErrNotDayPage.
func ParseDayPage(text string) ([]Item, error) {
	content, err := unwrapContent(text)
	if err != nil {
		return nil, err
	}

	var sectionLines []string
	hasHeading, isInSection := false, false
	for line := range strings.Lines(content) {
		line = strings.TrimSpace(line)
		if heading := headingPattern.FindStringSubmatch(line); heading != nil {
			hasHeading, isInSection = true, conflictPattern.MatchString(heading[1])
		} else if isInSection {
			sectionLines = append(sectionLines, line)
		}
	}
	if !hasHeading {
		return nil, fmt.Errorf("%w: no section heading", ErrNotDayPage)
	}
	return buildItems(splitListItems(sectionLines)), nil
}

// unwrapContent removes comments and the {{Current events}} template, which either encloses the content or
// stands before and after it.
func unwrapContent(text string) (string, error) {
	if !utf8.ValidString(text) {
		return "", fmt.Errorf("%w: invalid UTF-8", ErrNotDayPage)
	}
	text = strings.TrimSpace(hiddenPattern.ReplaceAllString(text, ""))
	if !wrapperPattern.MatchString(text) {
		return "", fmt.Errorf("%w: no {{Current events}} template", ErrNotDayPage)
	}
	if strings.Count(text, "{{") > strings.Count(text, "}}") || strings.LastIndex(text, "}}") < strings.Index(text, "\n*") {
		return "", fmt.Errorf("%w: unclosed template", ErrNotDayPage)
	}
	return strings.TrimSuffix(wrapperPattern.ReplaceAllString(text, "\n"), "}}"), nil
}

// splitListItems joins a line that starts with a citation to the list item above it and drops other stray lines.
func splitListItems(lines []string) []listItem {
	var listItems []listItem
	for _, line := range lines {
		markup := strings.TrimLeft(line, "*:")
		if depth := len(line) - len(markup); depth > 0 {
			listItems = append(listItems, listItem{depth: depth, markup: markup})
		} else if len(listItems) > 0 && strings.HasPrefix(line, "[http") {
			listItems[len(listItems)-1].markup += " " + line
		}
	}
	return listItems
}

func buildItems(listItems []listItem) []Item {
	var (
		items       []Item
		topics      []string
		topicDepths []int
	)
	for _, current := range listItems {
		// Depths are compared, not used as indexes, because editors skip list levels.
		for len(topics) > 0 && topicDepths[len(topics)-1] >= current.depth {
			topics, topicDepths = topics[:len(topics)-1], topicDepths[:len(topics)-1]
		}
		if len(current.markup) > maxItemBytes {
			continue
		}
		item := renderItem(current.markup)
		if item.Text == "" {
			continue
		}
		if len(item.Citations) > 0 {
			item.Topics = append(item.Topics, topics...)
			items = append(items, item)
		}
		topics, topicDepths = append(topics, item.Text), append(topicDepths, current.depth)
	}
	return items
}
