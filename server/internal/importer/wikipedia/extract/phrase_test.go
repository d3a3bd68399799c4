package extract

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPhraseSetFindsFirstPhrase(t *testing.T) {
	for _, test := range []struct{ name, phrases, text, expected string }{
		{"alternatives", "hit|struck", "Shells struck it", "struck"},
		{"suffixes", "attack(s/ed)", "They attacked it", "attacked"},
		{"optional term present", "in the? city", "Fires in the city", "in the city"},
		{"optional term absent", "in the? city", "Fires in city limits", "in city"},
		{"number in digits", "# drones", "Some 1,200 drones fly", "1,200 drones"},
		{"number in words", "# drones", "Some forty drones fly", "forty drones"},
		{"capitalized word", "near ^", "It is near a farm near Gao", "near Gao"},
		{"gap", "launch … drones", "They launch four large drones", "launch four large drones"},
		{"gap over the limit", "launch … drones", "launch a b c d e f g h drones", ""},
		{"longest phrase", "shot; shot down", "It is shot down", "shot down"},
		{"whole words", "niger", "A raid in Nigeria", ""},
	} {
		t.Run(test.name, func(t *testing.T) {
			tokens := tokenizeText(test.text)

			found, _ := newPhraseSet(test.phrases).findFirst(tokens)

			assert.Equal(t, test.expected, tokens[found.start:found.end].quoteText(test.text))
		})
	}
}
