package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSeverityFollowsScale(t *testing.T) {
	for _, test := range []struct {
		name, markup string
		expected     int
	}{
		{"nationwide", "Russia launches missile strikes across Ukraine.", 5},
		{"50 missiles", "Russia attacks [[Kyiv]], Ukraine, with 50 missiles.", 5},
		{"49 missiles", "Russia attacks [[Kyiv]], Ukraine, with 49 missiles.", 3},
		{"missiles of the other side", "Israeli jets bomb [[Sidon]]. Hezbollah fires 90 missiles in retaliation.", 3},
		{"model number", "Russia attacks [[Kyiv]], Ukraine, with S-300 missiles.", 3},
		{"mass attack on a country", "Russia launches 300 drones at Ukraine.", 5},
		{"two towns", "Israeli jets bomb [[Sidon]] and [[Beirut]].", 4},
		{"second town without coordinates", "Israeli jets bomb [[Sidon]] and Kfar Mazra.", 4},
		{"several facilities", "Ukrainian drones hit three refineries in [[Tula Oblast]].", 4},
		{"plural sites", "Ukrainian drones hit oil refineries in [[Tula Oblast]].", 4},
		{"town and another region", "Ukrainian drones hit [[Ryazan]] and [[Tula Oblast]].", 4},
		{"many strikes", "Israel conducts 40 airstrikes in [[Lebanon]].", 4},
		{"town captured", "The Arakan Army captures the town of [[Lashio]].", 4},
		{"town captured after an advance", "The Sudanese army advances in [[North Darfur]] and captures the town of Kalema.", 4},
		{"captured name described as a town", "M23 rebels capture Kalema, a town in [[North Kivu]].", 4},
		{"named capture after an advance", "M23 rebels advance on [[Goma]] and capture Kalema in [[North Kivu]].", 4},
		{"whole region captured", "Russian forces capture the entirety of [[Donetsk Oblast]], Ukraine.", 4},
		{"ship sunk", "The Houthis sink a tanker in the [[Red Sea]].", 4},
		{"crewed aircraft downed", "A Ukrainian helicopter is shot down near [[Sumy]].", 4},
		{"village captured", "Russian forces capture the village of [[Prohres]], Ukraine.", 3},
		{"town", "Israeli jets bomb [[Sidon]].", 3},
		{"facility", "A Ukrainian drone hits a refinery in [[Tula Oblast]].", 3},
		{"district captured", "M23 rebels capture [[Masisi Territory]].", 3},
		{"unnamed village", "Nine people die in an attack in a village in [[North Kivu]].", 3},
		{"facility in the outcome", "Ukrainian drones attack [[Tula Oblast]]. A refinery is on fire.", 3},
		{"car bombing", "A Ukrainian colonel dies in a car bombing in [[Kyiv]].", 2},
		{"ship damaged", "A Houthi missile hits a tanker in the [[Red Sea]]. It is at risk of sinking.", 3},
		{"vehicle", "An Israeli drone hits a car in [[Sidon]].", 2},
		{"clash", "Clashes erupt in [[El Fasher]], Sudan.", 2},
		{"shooting", "Gunmen open fire in [[Haifa]], Israel.", 2},
		{"region", "Shelling hits [[Sumy Oblast]], Ukraine.", 2},
		{"intercepted", "A Houthi drone is shot down over [[Eilat]].", 1},
		{"drones repelled", "Sudanese troops repel a drone attack in [[Kassala]].", 1},
		{"no hit", "The Houthis fire two missiles at [[Eilat]]. Neither missile hits the city.", 1},
		{"missed", "A Houthi missile targets a tanker in the [[Red Sea]] but misses.", 1},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, requireEvent(t, test.markup).Severity)
		})
	}
}

func TestSeverityIgnoresCasualtyCount(t *testing.T) {
	expected := requireEvent(t, "An Israeli airstrike on [[Sidon]] injures one person.").Severity

	actual := requireEvent(t, "An Israeli airstrike on [[Sidon]] kills 400 people.").Severity

	assert.Equal(t, expected, actual)
}
