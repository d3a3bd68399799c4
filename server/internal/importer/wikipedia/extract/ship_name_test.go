package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTitleNamesAttackedShip(t *testing.T) {
	for _, test := range []struct{ name, markup, expected string }{
		{"name after type", "The Houthis attack the tanker Example Star.", "Houthi attack on tanker Example Star"},
		{"name after comma", "The Houthis attack a tanker, the Example Star.", "Houthi attack on tanker Example Star"},
		{"name before type", "The Houthis attack the Example Star, a Greek tanker.", "Houthi attack on tanker Example Star"},
		{"sinking", "The tanker Example Star sinks after a Houthi missile attack.", "Tanker Example Star sunk after Houthi missile attack"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, requireEvent(t, test.markup).Title)
		})
	}
}

func TestTitleOmitsShipName(t *testing.T) {
	for _, test := range []struct{ name, markup, expected string }{
		{"several ships", "The Houthis attack two tankers, the Example Star and the Example Moon.", "Houthi attacks on tankers"},
		{"title too long", "The Houthis attack the container ship Example Morning Star in the [[Gulf of Aden]].", "Houthi attack on container ship in the Gulf of Aden"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, requireEvent(t, test.markup).Title)
		})
	}
}
