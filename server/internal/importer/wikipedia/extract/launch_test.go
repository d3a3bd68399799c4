package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLaunchIsEstimatedBroadArea(t *testing.T) {
	for _, test := range []struct{ name, markup, expected string }{
		{"attacker's territory", "A Houthi missile hits [[Eilat]].", "western Yemen"},
		{"nearest area", "A Russian missile hits [[Odesa]], Ukraine.", "southern Russia"},
		{"stated origin", "A rocket fired from Lebanon hits [[Haifa]], Israel.", "southern Lebanon"},
	} {
		t.Run(test.name, func(t *testing.T) {
			actual := requireEvent(t, test.markup).Launch

			require.NotNil(t, actual)
			assert.True(t, actual.Estimated)
			assert.Equal(t, "Launch site not reported; drawn from "+test.expected, actual.Description)
		})
	}
}

func TestLaunchIsOmittedWithoutSupport(t *testing.T) {
	for _, test := range []struct{ name, markup string }{
		{"unknown attacker", "A drone hits [[Kharkiv]], Ukraine."},
		{"suspected attacker", "A suspected Houthi missile hits [[Eilat]]."},
		{"no flight path", "Israeli jets bomb [[Sidon]]."},
		{"no destination", "A Russian missile hits a depot in [[Ukraine]]."},
		{"inside the attacker's territory", "A Houthi missile hits [[Taiz]], Yemen."},
		{"short-range weapon", "A Russian FPV drone hits [[Kharkiv]], Ukraine."},
		{"drone against a distant vehicle", "A Russian drone hits a bus in [[Odesa]], Ukraine."},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Nil(t, requireEvent(t, test.markup).Launch)
		})
	}
}
