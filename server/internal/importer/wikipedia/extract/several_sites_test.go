package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSeverityCountsSeveralSitesInOneAction(t *testing.T) {
	for _, test := range []struct{ name, markup string }{
		{"first town without coordinates", "Israeli jets drop bombs on Kfar Mazra and [[Sidon]]."},
		{"region and town", "Ukrainian drones fall in [[Tula Oblast]] and in [[Ryazan]]."},
		{"town and unnamed others", "Russian drones hit [[Kyiv]] and other Ukrainian cities."},
		{"two parts of a country", "Israeli jets bomb eastern and southern Lebanon."},
		{"across a town", "Israel conducts airstrikes across [[Beirut]]."},
		{"districts of a town", "Israeli jets bomb several suburbs of [[Beirut]]."},
		{"series in a region", "Israel conducts a series of airstrikes in [[Lebanon]]."},
		{"counted strikes in a region", "Israel conducts three airstrikes in [[Lebanon]]."},
		{"targets in a region", "Israeli jets bomb Hezbollah targets in [[Lebanon]]."},
		{"sites after a hyphenated modifier", "Israeli jets strike surface-to-air missile depots in [[Lebanon]]."},
		{"one named among several", "Israeli jets bomb hospitals in Gaza, including [[Nasser Hospital]]."},
		{"two facilities", "Israeli jets bomb a bakery and a clinic in [[Sidon]]."},
		{"second verb", "Hezbollah bombs [[Haifa]] and shells an outpost in Kfar Mazra, Israel."},
		{"casualties at two locations", "Russian drones kill a sailor in the [[Black Sea]] and two farmers in [[Sumy Oblast]], Ukraine."},
		{"part of the toll in one town", "Israeli attacks kill 20 people, including six in [[Gaza City]]."},
		{"two areas captured", "The Sudanese army captures the areas of Kalema and Umm Hadid in [[North Darfur]]."},
		{"two ships", "The Houthis attack two tankers in the [[Red Sea]]."},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, 4, requireEvent(t, test.markup).Severity)
		})
	}
}

func TestSeverityCountsFurtherAttacksInItem(t *testing.T) {
	for _, test := range []struct{ name, markup string }{
		{"second clause", "An Israeli drone hits a car in [[Sidon]], while a separate strike wounds two in [[Beirut]]."},
		{"second sentence", "Israeli jets bomb [[Sidon]]. Separately, shelling wounds two in [[Beirut]]."},
		{"second sentence without a weapon", "Israeli jets bomb [[Sidon]]. Separately, a driver is killed in [[Beirut]]."},
		{"further casualties", "An Israeli airstrike kills a man in [[Sidon]], while two others are killed in a strike on a road."},
		{"further launch", "Hezbollah shells [[Haifa]] and fires 20 rockets at a radar post."},
		{"further weapon", "Russian missiles hit [[Kyiv]], Ukraine, and Russian drones strike a farm."},
		{"second target", "Israeli jets bomb [[Sidon]]. A depot near [[Beirut]] is also hit."},
		{"count in a later sentence", "Russian drones attack [[Kyiv]], Ukraine. Officials list damage at nine locations."},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, 4, requireEvent(t, test.markup).Severity)
		})
	}
}

func TestSeverityDoesNotCountOneSiteAsSeveral(t *testing.T) {
	for _, test := range []struct{ name, markup string }{
		{"series in a town", "Israel conducts a series of airstrikes on a depot in [[Sidon]]."},
		{"parts of a site", "Ukrainian drones hit storage facilities in [[Ryazan]]."},
		{"one of several ships", "The Houthis attack one of the tankers in the [[Red Sea]]."},
		{"verb that is also a plural noun", "A Ukrainian drone strike targets a refinery in [[Tula Oblast]]."},
		{"collateral damage", "A Ukrainian drone falls in [[Ryazan]], hitting a refinery and damaging homes."},
		{"town and an actor", "Israeli jets bomb Hezbollah and [[Sidon]]."},
		{"retaliation", "Israeli jets bomb [[Sidon]]. In response, Hezbollah also strikes [[Haifa]]."},
		{"earlier attack", "Israeli jets bomb [[Sidon]]. It follows another strike on [[Beirut]]."},
		{"evacuation", "Ukrainian drones hit [[Ryazan]]. Several villages are evacuated, with two people injured."},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, 3, requireEvent(t, test.markup).Severity)
		})
	}
}
