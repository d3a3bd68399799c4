package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCasualtiesTextIsVerbatimClause(t *testing.T) {
	for _, test := range []struct{ name, markup, expected string }{
		{"passive", "At least four people are killed and nine are injured by Israeli shelling in [[Sidon]].", "At least four people are killed and nine are injured"},
		{"active", "Israeli shelling kills four people, including a child, in [[Sidon]].", "kills four people, including a child"},
		{"participle", "Israel shells [[Sidon]], killing four people and damaging a school.", "killing four people"},
		{"list of victims", "A mayor, his driver, and two guards are killed by Israeli shelling in [[Sidon]].", "A mayor, his driver, and two guards are killed"},
		{"without the speaker", "Lebanon says that two medics were killed by Israeli shelling in [[Sidon]].", "two medics were killed"},
		{"count per town", "Israeli strikes kill two people in [[Sidon]] and three in [[Beirut]].", "kill two people in Sidon and three in Beirut"},
		{"later sentence", "Israel shells [[Sidon]]. Two people are wounded.", "Two people are wounded"},
		{"none reported", "Israel shells [[Sidon]]. No casualties are reported.", "No casualties are reported"},
		{"negated", "An Israeli drone hits [[Sidon]] without causing any injuries.", "without causing any injuries"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, &test.expected, requireEvent(t, test.markup).CasualtiesText)
		})
	}
}

func TestCasualtiesTextOmitsUnrelatedClause(t *testing.T) {
	for _, test := range []struct{ name, markup string }{
		{"no casualties", "Israel shells [[Sidon]]."},
		{"earlier attack", "Israel shells [[Sidon]] in response to a rocket that killed two people."},
		{"separate attack", "Israel shells [[Sidon]]. Separately, a drone kills two people."},
		{"proper name", "Israel intercepts a drone over the Dead Sea."},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Nil(t, requireEvent(t, test.markup).CasualtiesText)
		})
	}
}
