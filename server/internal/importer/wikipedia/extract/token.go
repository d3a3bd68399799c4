package extract

import (
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"
)

// token is a word, a possessive "'s" or a punctuation mark. Hyphens and quotation marks only separate tokens.
type token struct {
	// word is in lower case, without the periods of an abbreviation: "U.S." is "us".
	word string
	// start and end are byte offsets in the item's text.
	start, end    int
	isCapitalized bool
	isNumber      bool
	// isHyphenated is true when a hyphen joins the word to the next one.
	isHyphenated bool
}

// tokenList is a sequence of tokens in text order, not necessarily contiguous in the text.
type tokenList []token

var numberWords = map[string]int{
	"one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9, "ten": 10,
	"eleven": 11, "twelve": 12, "thirteen": 13, "fourteen": 14, "fifteen": 15, "sixteen": 16, "seventeen": 17,
	"eighteen": 18, "nineteen": 19, "twenty": 20, "thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "seventy": 70,
	"eighty": 80, "ninety": 90, "hundred": 100, "thousand": 1000,
	"dozen": 12, "dozens": 24, "scores": 40, "hundreds": 200, "thousands": 2000,
}

// abbreviations are words whose period does not end a sentence. Single letters are treated likewise.
var abbreviations = map[string]bool{
	"st": true, "mt": true, "dr": true, "gen": true, "col": true, "lt": true, "maj": true, "brig": true, "jr": true,
}

func tokenizeText(text string) tokenList {
	tokens := make(tokenList, 0, len(text)/4)
	for start := 0; start < len(text); {
		first, size := utf8.DecodeRuneInString(text[start:])
		end := start + size
		switch {
		case isWordCharacter(first):
			end = findWordEnd(text, start)
			word := strings.ToLower(text[start:end])
			isNumber := startsWithDigit(word) || numberWords[word] > 0
			if !isNumber {
				word = strings.ReplaceAll(word, ".", "")
			}
			tokens = append(tokens, token{
				word: word, start: start, end: end,
				isCapitalized: unicode.IsUpper(first), isNumber: isNumber, isHyphenated: strings.HasPrefix(text[end:], "-"),
			})
		case isApostrophe(first) && isPossessiveSuffix(text[end:]):
			end++
			tokens = append(tokens, token{word: "'s", start: start, end: end})
		case strings.ContainsRune(",.;:()", first):
			tokens = append(tokens, token{word: text[start:end], start: start, end: end})
		}
		start = end
	}
	return tokens
}

// findWordEnd keeps the punctuation inside "Sana'a", "1,200" and "U.S." in the word.
func findWordEnd(text string, start int) int {
	segmentStart := start
	for offset, character := range text[start:] {
		if isWordCharacter(character) {
			continue
		}
		index := start + offset
		segment, rest := text[segmentStart:index], text[index+utf8.RuneLen(character):]
		next, _ := utf8.DecodeRuneInString(rest)
		isNumber := startsWithDigit(segment)
		switch {
		case isApostrophe(character) && unicode.IsLetter(next) && !isPossessiveSuffix(rest):
		case (character == ',' || character == '.') && isNumber && unicode.IsDigit(next):
		case character == '.' && !isNumber && (len(segment) == 1 || abbreviations[strings.ToLower(segment)]):
		default:
			return index
		}
		segmentStart = len(text) - len(rest)
	}
	return len(text)
}

func isWordCharacter(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character) || unicode.IsMark(character)
}

func isApostrophe(character rune) bool {
	return character == '\'' || character == '’'
}

func isPossessiveSuffix(text string) bool {
	rest, hasSuffix := strings.CutPrefix(text, "s")
	next, _ := utf8.DecodeRuneInString(rest)
	return hasSuffix && !isWordCharacter(next)
}

func startsWithDigit(word string) bool {
	return word != "" && word[0] >= '0' && word[0] <= '9'
}

// parseCount returns the lowest count that the token can mean, or 0 when it is not a count.
func (t token) parseCount() int {
	if !startsWithDigit(t.word) {
		return numberWords[t.word]
	}
	count, err := strconv.Atoi(strings.ReplaceAll(t.word, ",", ""))
	if err != nil {
		return 0
	}
	return count
}

// getToken returns the token at index, or the zero token when index is out of range.
func (l tokenList) getToken(index int) token {
	if index < 0 || index >= len(l) {
		return token{}
	}
	return l[index]
}

// sliceTokens returns l[start:end] with both bounds clamped to the tokenList.
func (l tokenList) sliceTokens(start, end int) tokenList {
	end = max(0, min(end, len(l)))
	return l[max(0, min(start, end)):end]
}

// quoteText returns the part of text from the first token to the last.
func (l tokenList) quoteText(text string) string {
	if len(l) == 0 {
		return ""
	}
	return text[l[0].start:l[len(l)-1].end]
}

func (l tokenList) splitSentences() []tokenList {
	var sentences []tokenList
	start := 0
	for index := range len(l) + 1 {
		if index == len(l) || l[index].word == "." {
			if index > start {
				sentences = append(sentences, l[start:index])
			}
			start = index + 1
		}
	}
	return sentences
}
