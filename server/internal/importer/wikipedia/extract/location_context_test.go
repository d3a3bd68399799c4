package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestImpactIsAtLocationOfTopic(t *testing.T) {
	for _, test := range []struct{ name, markup, topic, expected string }{
		{"small country", "An Iranian drone hits a warehouse.", "Iranian strikes on Kuwait", "Kuwait"},
		{"region", "Israeli jets bomb a school.", "Israeli bombing of the Gaza Strip", "Gaza Strip"},
		{"unnamed strait", "An Iranian drone hits a tanker in the strait.", "Strait of Hormuz crisis", "Strait of Hormuz"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assertPositionAt(t, test.expected, requireEvent(t, test.markup, test.topic).Impact)
		})
	}
}

func TestTopicGivesNoImpact(t *testing.T) {
	for _, test := range []struct{ name, markup, topic string }{
		{"name of a war", "Israeli jets bomb a school.", "Gaza war"},
		{"large country", "An Iranian drone hits a warehouse.", "Iranian strikes on Saudi Arabia"},
		{"ship", "An Iranian drone hits a tanker.", "Iranian strikes on Kuwait"},
		{"item with another location", "An Iranian drone hits a warehouse in Iraq.", "Iranian strikes on Kuwait"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Nil(t, requireEvent(t, test.markup, test.topic).Impact)
		})
	}
}

func TestNextSentenceLocatesAttackOnLargeCountry(t *testing.T) {
	actual := requireEvent(t, "Russia launches drone strikes across Ukraine. Explosions are heard in [[Odesa]].")

	assertPositionAt(t, "Odesa", actual.Impact)
}

func TestNextSentenceDoesNotMoveLocatedAttack(t *testing.T) {
	actual := requireEvent(t, "Russia shells [[Sumy Oblast]], Ukraine. Explosions are heard in [[Odesa]].")

	assertPositionAt(t, "Sumy Oblast", actual.Impact)
}
