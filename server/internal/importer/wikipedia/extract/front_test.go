package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer/wikipedia/extract"
)

func TestBuildEventAssignsFront(t *testing.T) {
	for _, test := range []struct {
		name, topic, markup string
		expected            event.FrontID
	}{
		{"topic", "Russian invasion of Ukraine", "Shelling hits [[Kharkiv]].", event.FrontUkraine},
		{"Gaza", "Gaza war", "An airstrike hits [[Gaza City]].", event.FrontIsraelIran},
		{"Israeli strike under another topic", "Syrian civil war", "Israeli jets bomb [[Damascus]].", event.FrontIsraelIran},
		{"Houthi strike on Israel", "Gaza war", "A Houthi drone hits [[Eilat]].", event.FrontRedSea},
		{"Houthi claim in a later sentence", "Gaza war", "A drone hits [[Eilat]]. The Houthis claim responsibility.", event.FrontRedSea},
		{"Israeli strike in Yemen", "Gaza war", "Israeli jets bomb a port in Yemen.", event.FrontRedSea},
		{"Sudan", "Sudanese civil war", "Shelling hits [[El Fasher]].", event.FrontSudan},
		{"Myanmar", "Myanmar civil war", "An airstrike hits [[Lashio]].", event.FrontMyanmar},
		{"Sahel", "Mali War", "Gunmen attack [[Gao]].", event.FrontSahel},
		{"eastern Congo", "Kivu conflict", "Rebels attack a village in [[North Kivu]].", event.FrontEastCongo},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, requireEvent(t, test.markup, test.topic).Theater)
		})
	}
}

func TestBuildEventSkipsOtherConflicts(t *testing.T) {
	for _, test := range []struct{ name, topic, markup string }{
		{"Somalia", "Somali civil war", "A car bomb explodes in Mogadishu."},
		{"South Sudan topic", "Violence in South Sudan", "Gunmen attack a village."},
		{"South Sudan location", "Sudanese nomadic conflicts", "Gunmen attack a village in South Sudan."},
		{"South Sudanese state alone", "Sudanese nomadic conflicts", "Gunmen raid a cattle camp in Unity State."},
		{"part of South Sudan", "Sudanese nomadic conflicts", "Gunmen attack a village in northern South Sudan."},
		{"Nigeria", "War in the Sahel", "Militants attack a Nigerian army base."},
		{"Niger State", "Bandit conflict", "Gunmen attack a village in Niger State."},
	} {
		t.Run(test.name, func(t *testing.T) {
			_, actual := extractEvent(parseItem(t, test.markup, test.topic))

			assert.Equal(t, extract.SkipOtherConflict, actual)
		})
	}
}
