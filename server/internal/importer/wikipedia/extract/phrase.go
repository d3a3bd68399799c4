package extract

import (
	"slices"
	"strings"
)

// maxGapLength is the number of tokens that "…" can stand for.
const maxGapLength = 7

// phraseRow assigns one value to several phrases, which are separated by semicolons or line breaks.
// A phrase is a list of lower-case terms, each of which matches one token:
//
//	hit|struck    either word
//	attack(s/ed)  "attack", "attacks" or "attacked"
//	the?          an optional term
//	#             a number in digits or words
//	^             a capitalized word
//	…             up to maxGapLength tokens of any kind
type phraseRow[V any] struct {
	value   V
	phrases string
}

// phraseTable finds phrases by their first word, so its cost does not grow with the number of rows.
// The longest match wins, and the earlier row among matches of equal length.
type phraseTable[V any] struct {
	phrasesByFirstWord map[string][]phrase[V]
}

// phraseSet is a phraseTable without values.
type phraseSet = phraseTable[struct{}]

type phrase[V any] struct {
	value V
	terms []term
}

type term struct {
	words      []string
	isOptional bool
	isGap      bool
}

// match is the phrase found at the token indexes [start, end).
type match[V any] struct {
	value      V
	start, end int
}

func newPhraseTable[V any](rows []phraseRow[V]) phraseTable[V] {
	table := phraseTable[V]{phrasesByFirstWord: map[string][]phrase[V]{}}
	for _, row := range rows {
		for pattern := range strings.SplitSeq(strings.ReplaceAll(row.phrases, "\n", ";"), ";") {
			var terms []term
			for field := range strings.FieldsSeq(pattern) {
				terms = append(terms, parseTerm(field))
			}
			table.addPhrase(phrase[V]{value: row.value, terms: terms})
		}
	}
	return table
}

func newPhraseSet(phrases string) phraseSet {
	return newPhraseTable([]phraseRow[struct{}]{{phrases: phrases}})
}

func parseTerm(field string) term {
	field, isOptional := strings.CutSuffix(field, "?")
	parsed := term{isOptional: isOptional, isGap: field == "…"}
	for alternative := range strings.SplitSeq(field, "|") {
		stem, suffixes, hasSuffixes := strings.Cut(strings.TrimSuffix(alternative, ")"), "(")
		parsed.words = append(parsed.words, stem)
		if hasSuffixes {
			for suffix := range strings.SplitSeq(suffixes, "/") {
				parsed.words = append(parsed.words, stem+suffix)
			}
		}
	}
	return parsed
}

func (t phraseTable[V]) addPhrase(added phrase[V]) {
	for _, leading := range added.terms {
		for _, word := range leading.words {
			t.phrasesByFirstWord[word] = append(t.phrasesByFirstWord[word], added)
		}
		if !leading.isOptional {
			return
		}
	}
}

func (t term) matchesToken(current token) bool {
	return slices.Contains(t.words, current.word) ||
		current.isNumber && slices.Contains(t.words, "#") ||
		current.isCapitalized && slices.Contains(t.words, "^")
}

// matchTerms returns the index after the tokens that terms match from index on, or -1.
func matchTerms(terms []term, tokens tokenList, index int) int {
	if len(terms) == 0 {
		return index
	}
	first, rest := terms[0], terms[1:]
	if first.isGap {
		for length := range maxGapLength + 1 {
			if end := matchTerms(rest, tokens, index+length); end >= 0 {
				return end
			}
		}
		return -1
	}
	if first.matchesToken(tokens.getToken(index)) {
		if end := matchTerms(rest, tokens, index+1); end >= 0 {
			return end
		}
	}
	if first.isOptional {
		return matchTerms(rest, tokens, index)
	}
	return -1
}

// matchAt returns the phrase that starts at index.
func (t phraseTable[V]) matchAt(tokens tokenList, index int) (match[V], bool) {
	candidates := t.phrasesByFirstWord[tokens.getToken(index).word]
	if tokens.getToken(index).isNumber {
		candidates = slices.Concat(candidates, t.phrasesByFirstWord["#"])
	}
	if tokens.getToken(index).isCapitalized && len(t.phrasesByFirstWord["^"]) > 0 {
		candidates = slices.Concat(candidates, t.phrasesByFirstWord["^"])
	}
	longest := match[V]{start: index, end: index}
	for _, candidate := range candidates {
		if end := matchTerms(candidate.terms, tokens, index); end > longest.end {
			longest.value, longest.end = candidate.value, end
		}
	}
	return longest, longest.end > index
}

// matchBefore returns the phrase whose last token is at index-1.
func (t phraseTable[V]) matchBefore(tokens tokenList, index int) (match[V], bool) {
	for start := max(0, index-maxGapLength); start < index; start++ {
		if found, ok := t.matchAt(tokens.sliceTokens(0, index), start); ok && found.end == index {
			return found, true
		}
	}
	return match[V]{}, false
}

// findFrom returns the first phrase that starts at or after index.
func (t phraseTable[V]) findFrom(tokens tokenList, index int) (match[V], bool) {
	for ; index < len(tokens); index++ {
		if found, ok := t.matchAt(tokens, index); ok {
			return found, true
		}
	}
	return match[V]{}, false
}

func (t phraseTable[V]) findFirst(tokens tokenList) (match[V], bool) {
	return t.findFrom(tokens, 0)
}

// findAll returns the phrases in tokens that do not overlap, in order.
func (t phraseTable[V]) findAll(tokens tokenList) []match[V] {
	var matches []match[V]
	for found, ok := t.findFirst(tokens); ok; found, ok = t.findFrom(tokens, found.end) {
		matches = append(matches, found)
	}
	return matches
}

// cutBefore returns tokens up to the first phrase, or all of tokens when there is none.
func (t phraseTable[V]) cutBefore(tokens tokenList) tokenList {
	if found, ok := t.findFirst(tokens); ok {
		return tokens[:found.start]
	}
	return tokens
}

func (t phraseTable[V]) occursIn(tokens tokenList) bool {
	_, ok := t.findFirst(tokens)
	return ok
}

func (t phraseTable[V]) startsAt(tokens tokenList, index int) bool {
	_, ok := t.matchAt(tokens, index)
	return ok
}

func (t phraseTable[V]) endsAt(tokens tokenList, index int) bool {
	_, ok := t.matchBefore(tokens, index)
	return ok
}
