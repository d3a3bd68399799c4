package extract

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTokenizeTextSplitsWords(t *testing.T) {
	for _, test := range []struct {
		name, text string
		expected   []string
	}{
		{"abbreviation", "U.S. jets", []string{"us", "jets"}},
		{"possessive", "Yemen’s port", []string{"yemen", "'s", "port"}},
		{"apostrophe in a name", "Sana'a", []string{"sana'a"}},
		{"grouped digits", "1,200, then", []string{"1,200", ",", "then"}},
		{"hyphen", "Su-34", []string{"su", "34"}},
	} {
		t.Run(test.name, func(t *testing.T) {
			var actual []string
			for _, current := range tokenizeText(test.text) {
				actual = append(actual, current.word)
			}

			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestSplitSentencesIgnoresAbbreviationPeriods(t *testing.T) {
	assert.Len(t, tokenizeText("U.S. jets pass St. Petersburg. They land.").splitSentences(), 2)
}
