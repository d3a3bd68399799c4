package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTitleDescribesStrike(t *testing.T) {
	for _, test := range []struct{ name, markup, expected string }{
		{"town as object", "Russian missiles strike [[Kharkiv]], Ukraine, killing nine.", "Russian missile attack on Kharkiv"},
		{"target and town", "Six people are killed in an Israeli airstrike on a school in [[Gaza City]].", "Israeli airstrike on school in Gaza City"},
		{"owner of target", "Israeli jets bomb a Hezbollah weapons depot near [[Sidon]].", "Israeli airstrike on Hezbollah weapons depot near Sidon"},
		{"facility and town", "Israeli troops raid [[Nasser Hospital]] in [[Khan Yunis]].", "Israeli raid on Nasser Hospital in Khan Yunis"},
		{"two towns", "Israeli artillery shells [[Sidon]] and [[Tyre, Lebanon|Tyre]].", "Israeli shelling of Sidon and Tyre"},
		{"area and one site", "Israeli strikes across Gaza kill 20 people, including five in [[Gaza City]].", "Israeli strikes across the Gaza Strip, including Gaza City"},
		{"village without coordinates", "Gunmen attack the village of Kalema in [[North Kivu]].", "Attack on Kalema, North Kivu"},
		{"reference town", "Israeli jets bomb [[Sidon]] and Mazra, south of [[Beirut]].", "Israeli airstrikes on Sidon and Mazra"},
		{"target at another site", "Israel conducts airstrikes on a clinic and in [[Sidon]] and [[Beirut]].", "Israeli airstrikes in Sidon and Beirut"},
		{"first of two attacks", "An Israeli drone hits a car in [[Sidon]]. Another strike hits [[Beirut]].", "Israeli drone strike on car in Sidon"},
		{"one of several ships", "The Houthis attack one of the tankers in the [[Red Sea]].", "Houthi attack on tanker in the Red Sea"},
		{"naval mine", "An Israeli tanker hits a naval mine in the [[Red Sea]].", "Mine strike on Israeli tanker in the Red Sea"},
		{"joint attackers", "Saudi–U.S. strikes hit the Houthis in [[Taiz]].", "Saudi–US strikes in Taiz"},
		{"occupied region", "Ukraine shells a depot in the [[Donetsk People's Republic]].", "Ukrainian shelling of depot in Donetsk Oblast"},
		{"two weapons", "Russia attacks [[Odesa]], Ukraine, with drones and missiles.", "Russian drone and missile attack on Odesa"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, requireEvent(t, test.markup).Title)
		})
	}
}

func TestTitleStatesOutcome(t *testing.T) {
	for _, test := range []struct{ name, markup, expected string }{
		{"launch without a reported hit", "The Houthis fire a missile at [[Eilat]].", "Houthi missile launched at Eilat"},
		{"interception", "Israel intercepts four Houthi drones over [[Eilat]].", "Israel intercepts Houthi drones over Eilat"},
		{"interception in a later sentence", "The Houthis fire a missile at [[Eilat]]. It is intercepted.", "Houthi missile aimed at Eilat intercepted"},
		{"hit despite later interceptions", "Ukrainian drones strike [[Ryazan]]. Nine drones are shot down.", "Ukrainian drone attack on Ryazan"},
		{"debris", "Debris from an intercepted Houthi missile injures two in [[Eilat]].", "Houthi missile debris falls in Eilat"},
		{"aircraft", "A Ukrainian Su-27 is shot down near [[Sumy]].", "Ukrainian Su-27 shot down near Sumy"},
		{"sinking", "A tanker sinks in the [[Red Sea]] after a Houthi missile attack.", "Tanker sunk in the Red Sea after Houthi missile attack"},
		{"capture", "The Rapid Support Forces seize [[El Fasher]].", "RSF captures El Fasher"},
		{"capture with a bare verb", "The Rapid Support Forces take [[Kassala]].", "RSF captures Kassala"},
		{"capture of a part", "The Rapid Support Forces seize two districts of [[El Fasher]].", "RSF captures territory in El Fasher"},
		{"capture inside a region", "M23 rebels capture Kalema, [[North Kivu]].", "M23 captures Kalema, North Kivu"},
		{"advance", "Israeli tanks enter [[Khan Yunis]].", "Israeli forces enter Khan Yunis"},
		{"clash", "Fighting erupts between the Sudanese army and the RSF in [[Kassala]].", "Clashes between Sudanese army and RSF in Kassala"},
		{"clash with a clan", "Fighting erupts between Israeli troops and Lebanese clans in [[Sidon]].", "Clashes in Sidon"},
		{"repelled attack", "Sudanese troops repel the RSF and SPLM-N at [[Kassala]].", "Clashes in Kassala"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, requireEvent(t, test.markup).Title)
		})
	}
}

func TestTitleKeepsAttribution(t *testing.T) {
	for _, test := range []struct{ name, markup, expected string }{
		{"own claim", "The Houthis say they attacked a tanker in the [[Gulf of Aden]].", "Houthis claim attack on tanker in the Gulf of Aden"},
		{"claim as a noun", "The Houthis claim an attack on [[Eilat]].", "Houthis claim attack on Eilat"},
		{"claim in a later sentence", "A drone hits [[Eilat]], Israel. The Houthis claim responsibility.", "Houthis claim drone strike on Eilat"},
		{"claimant with a preposition in its name", "A drone hits [[Eilat]], Israel. The Islamic Resistance in Iraq claims responsibility.", "Iraqi militia claims drone strike on Eilat"},
		{"announced strikes", "Ukraine announces several overnight drone strikes on [[Ryazan]].", "Ukraine claims drone strikes on Ryazan"},
		{"claim for a unit", "Israel says that the Golani Brigade attacked a tunnel in [[Sidon]].", "Israel claims attack on tunnel in Sidon"},
		{"claimed capture", "Russia says its forces have captured [[Prohres]], Ukraine.", "Russia claims capture of Prohres"},
		{"claimed advance", "Russia says its troops have entered [[Prohres]], Ukraine.", "Russia claims advance in Prohres"},
		{"claimed sinking", "Ukraine claims to have sunk a Russian corvette in the [[Black Sea]].", "Ukraine claims sinking of Russian corvette in the Black Sea"},
		{"claimed shootdown", "Ukraine says it shot down a Russian Su-34 near [[Sumy]].", "Ukraine says Russian Su-34 shot down near Sumy"},
		{"claimed interception", "Israel says it intercepted a Houthi drone over [[Eilat]].", "Israel reports intercepting Houthi drone over Eilat"},
		{"other side", "Ukraine says Russian shelling hit [[Kharkiv]].", "Ukraine reports Russian shelling of Kharkiv"},
		{"according to", "Russian shelling hits [[Kharkiv]], Ukraine, according to Ukrainian officials.", "Ukraine reports Russian shelling of Kharkiv"},
		{"media", "Lebanese media report that Israeli jets bombed [[Sidon]].", "Lebanese media report Israeli airstrike on Sidon"},
		{"company", "An Israeli shipping company says a drone hit a tanker off [[Haifa]].", "Reported drone strike on tanker off Haifa"},
		{"unknown speaker", "Doctors say that shelling killed five in [[El Fasher]], Sudan.", "Shelling reported in El Fasher"},
		{"unconfirmed", "The Rapid Support Forces reportedly capture [[El Fasher]].", "RSF reportedly captures El Fasher"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, requireEvent(t, test.markup).Title)
		})
	}
}

func TestTitleNamesAttackerOnlyWhenStated(t *testing.T) {
	for _, test := range []struct{ name, markup, expected string }{
		{"suspected", "A suspected Israeli airstrike hits [[Damascus]].", "Airstrike on Damascus"},
		{"denied", "A Hezbollah rocket hits [[Haifa]]. Hezbollah denies any involvement.", "Rocket strike on Haifa"},
		{"victim", "Two Israeli soldiers are killed in a drone strike in [[Haifa]].", "Drone strike in Haifa"},
		{"origin", "A rocket from Lebanon strikes [[Haifa]], Israel.", "Rocket strike on Haifa"},
		{"private person", "A man is injured in a stabbing by a Jordanian citizen in [[Eilat]], Israel.", "Stabbing in Eilat"},
		{"sponsor", "Iran-backed militias launch a drone attack on [[Haifa]].", "Drone attack on Haifa"},
		{"manufacturer", "Russia shoots down American missiles fired by Ukraine over [[Ryazan]].", "Russia downs Ukrainian missiles over Ryazan"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, requireEvent(t, test.markup).Title)
		})
	}
}

func TestTitleOmitsTargetThatWasNotAttacked(t *testing.T) {
	for _, test := range []struct{ name, markup string }{
		{"intended target of the destroyed weapon", "US strikes destroy missiles in [[Taiz]], Yemen, that were being prepared to fire at a hospital."},
		{"consequence", "US strikes hit [[Taiz]], Yemen, forcing residents to shelter at a hospital."},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.NotContains(t, requireEvent(t, test.markup, "Red Sea crisis").Title, "hospital")
		})
	}
}

func TestTitleDropsTargetToFitLengthLimit(t *testing.T) {
	actual := requireEvent(t, "Ukraine says a Russian ballistic missile hit a residential building in [[Kharkiv]].")

	assert.Equal(t, "Ukraine reports Russian ballistic missile strike in Kharkiv", actual.Title)
}

func TestTitleNamesConflictWithoutLocationOrSpecificTarget(t *testing.T) {
	actual := requireEvent(t, "Israeli jets bomb a facility.", "Gaza war")

	assert.Equal(t, "Israeli airstrike in the Gaza war", actual.Title)
}

func TestTitleNamesConflictOfInterceptionWithoutParties(t *testing.T) {
	actual := requireEvent(t, "Two drones are intercepted.", "Red Sea crisis")

	assert.Equal(t, "Drones intercepted in the Red Sea crisis", actual.Title)
}

func TestTitleKeepsTargetWhenLocationExceedsLengthLimit(t *testing.T) {
	actual := requireEvent(t, "Ukrainian media say a Russian drone hit the Zaporizhzhia Nuclear Power Plant.")

	assert.Equal(t, "Ukrainian media report Russian drone strike on nuclear power plant", actual.Title)
}
