package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event"
)

func TestKindFollowsWeaponUsed(t *testing.T) {
	for _, test := range []struct {
		name, markup string
		expected     event.Kind
	}{
		{"missile", "A Houthi missile hits [[Eilat]].", event.KindMissile},
		{"rocket", "Hezbollah rockets hit [[Haifa]].", event.KindMissile},
		{"drone", "A Ukrainian drone hits [[Ryazan]].", event.KindDrone},
		{"artillery", "Mortar fire kills two in [[El Fasher]], Sudan.", event.KindArtillery},
		{"glide bomb", "A glide bomb hits [[Kharkiv]], Ukraine.", event.KindAirstrike},
		{"unqualified Israeli strike", "Israel strikes [[Sidon]].", event.KindAirstrike},
		{"unqualified Russian strike", "Russia strikes [[Sumy]], Ukraine.", event.KindOther},
		{"naval drone", "A Ukrainian naval drone hits a corvette in the [[Black Sea]].", event.KindNaval},
		{"ship without a weapon", "The Houthis attack a tanker in the [[Red Sea]].", event.KindNaval},
		{"gunmen", "Gunmen attack [[Gao]], Mali.", event.KindGround},
		{"weapon factory as target", "Ukrainian missiles hit a drone factory in [[Ryazan]].", event.KindMissile},
		{"weapon as target", "US strikes destroy six Houthi missiles near [[Taiz]].", event.KindAirstrike},
		{"cause of explosions", "Explosions are reported in [[Ryazan]] following a Ukrainian drone attack.", event.KindDrone},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, requireEvent(t, test.markup).Kind)
		})
	}
}
