package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/importer/wikipedia/extract"
)

func TestImpactIsAtStruckLocation(t *testing.T) {
	for _, test := range []struct{ name, markup, expected string }{
		{"most specific link", "Shelling hits [[Prohres]], [[Donetsk Oblast]], [[Ukraine]].", "Prohres"},
		{"known name without a link", "Israeli jets bomb Beirut.", "Beirut"},
		{"region without a link", "Ukrainian drones hit a depot in Tula Oblast.", "Tula Oblast"},
		{"town of a building", "Israeli jets bomb the municipal building of [[Sidon]].", "Sidon"},
		{"facility of an entrance", "Israeli jets bomb the entrance to [[Nasser Hospital]].", "Nasser Hospital"},
		{"where the victims were", "An Israeli drone kills two men as they were fishing in [[Sidon]].", "Sidon"},
		{"where the attackers fired", "Two men are killed by Israeli troops who open fire in [[Gaza City]].", "Gaza City"},
		{"after a weapon in a job title", "A Hezbollah rocket commander is killed after an airstrike in [[Sidon]].", "Sidon"},
		{"capital after a linked adjective", "Russian drones hit the [[Ukraine|Ukrainian]] capital.", "Kyiv"},
		{"quarter of a known town", "An Israeli guard is stabbed in the [[Old City of Jerusalem]].", "Jerusalem"},
		{"town of an airport", "M23 rebels shell a convoy at Goma Airport.", "Goma"},
		{"border of a small country", "Israeli jets bomb a truck on the Lebanon–Syria border.", "Lebanon"},
		{"facility that a substation serves", "Israeli jets bomb a substation serving [[Nasser Hospital]].", "Nasser Hospital"},
		{"strait that a ship just passed", "An Iranian drone hits an Israeli tanker just after passing the Strait of Hormuz.", "Strait of Hormuz"},
		{"where debris fell", "Israel intercepts a missile, with debris falling in [[Eilat]].", "Eilat"},
		{"where travellers were", "An Israeli drone kills two men traveling to a market near [[Sidon]].", "Sidon"},
		{"where the targets were", "Israel launches strikes aimed at radar sites in [[Sidon]].", "Sidon"},
		{"region of captured territory", "Ukrainian forces retake two villages from occupied parts of [[Sumy Oblast]].", "Sumy Oblast"},
		{"not the ends of a road", "Israeli jets bomb a truck on the road between [[Beirut]] and [[Sidon]] in [[Lebanon]].", "Lebanon"},
		{"not the speaker", "The [[Ministry of Defence (Russia)|Defence Ministry]] says Ukrainian drones hit [[Ryazan]].", "Ryazan"},
		{"not the speaker's town", "Officials in [[Kyiv]] say shelling hit [[Sumy Oblast]], Ukraine.", "Sumy Oblast"},
		{"not the flag", "A Houthi missile hits a [[Djibouti]]-flagged tanker in the [[Red Sea]].", "Red Sea"},
		{"not the origin", "Drones launched from [[Kharkiv]], Ukraine, hit [[Tula Oblast]].", "Tula Oblast"},
		{"not the destination", "A Houthi missile hits a tanker in the [[Red Sea]] bound for [[Aden]].", "Red Sea"},
		{"not a battle", "Shelling in the [[Battle of Khartoum]] kills four in [[North Darfur]].", "North Darfur"},
		{"not an earlier attack", "Israel strikes [[Lebanon]] in response to an attack on [[Haifa]].", "Lebanon"},
		{"not a victim's history", "An Israeli strike in Gaza kills a militant who planned an attack in [[Haifa]].", "Gaza Strip"},
		{"not a second clause", "Israel bombs [[Lebanon]] while Hezbollah fires rockets at [[Haifa]].", "Lebanon"},
		{"not the end of a route", "An Israeli drone hits a car on the [[Beirut]]–[[Damascus]] highway in [[Lebanon]].", "Lebanon"},
		{"not a regional qualifier", "Russian forces capture the [[Donetsk]] village of [[Prohres]], Ukraine.", "Prohres"},
		{"not a homonym in another region", "Shelling hits [[Kassala]], [[North Darfur]].", "North Darfur"},
		{"not a homonym outside the front", "M23 rebels attack [[Kampala]], [[North Kivu]].", "North Kivu"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assertPositionAt(t, test.expected, requireEvent(t, test.markup).Impact)
		})
	}
}

func TestImpactIsEstimatedUnlessInTownOrFacility(t *testing.T) {
	for _, test := range []struct {
		name, markup string
		expected     bool
	}{
		{"town", "Israeli jets bomb [[Sidon]].", false},
		{"facility", "Israeli jets bomb [[Nasser Hospital]].", false},
		{"near a town", "Israeli jets bomb a depot near [[Sidon]].", true},
		{"region", "Shelling hits [[Sumy Oblast]], Ukraine.", true},
		{"region named after a town", "Shelling hits the [[Sumy]] region of Ukraine.", true},
		{"town linked to its district", "M23 rebels attack [[Masisi Territory|Masisi]].", true},
		{"sea", "A Houthi missile hits a tanker in the [[Red Sea]].", true},
	} {
		t.Run(test.name, func(t *testing.T) {
			actual := requireEvent(t, test.markup).Impact

			require.NotNil(t, actual)
			assert.Equal(t, test.expected, actual.Estimated)
		})
	}
}

func TestLargeCountryGivesNameWithoutPosition(t *testing.T) {
	actual := requireEvent(t, "Russian drones hit a depot in [[Ukraine]].")

	assert.Nil(t, actual.Impact)
	assert.Equal(t, "Ukraine", actual.LocationName)
}

func TestImpactDescriptionNamesVillageWithoutCoordinates(t *testing.T) {
	actual := requireEvent(t, "Gunmen attack the village of Kalema in [[North Kivu]].").Impact

	require.NotNil(t, actual)
	assert.Equal(t, "Kalema; drawn at a general position for North Kivu", actual.Description)
}

func TestInterceptedProjectileHasNoImpact(t *testing.T) {
	actual := requireEvent(t, "A Houthi drone is shot down over the [[Red Sea]].")

	assertPositionAt(t, "Red Sea", actual.Interception)
	assert.Nil(t, actual.Impact)
}

func TestInterceptionIsNotAtSiteOfCounterstrike(t *testing.T) {
	actual := requireEvent(t, "US forces intercept two Houthi drones and strike a radar in [[Taiz]].")

	assert.Empty(t, actual.LocationName)
}

func TestInterceptionDefaultsToSmallDefendingCountry(t *testing.T) {
	actual := requireEvent(t, "Kuwait intercepts four drones.", "Iran war")

	assertPositionAt(t, "Kuwait", actual.Interception)
}

func TestListLocationTitlesOmitsCountriesAndActors(t *testing.T) {
	item := parseItem(t, "[[Russian Armed Forces|Russia]] shells [[Prohres]], [[Donetsk Oblast]], [[Ukraine]].")

	assert.Equal(t, []string{"Prohres", "Donetsk Oblast"}, extract.ListLocationTitles(item))
}

func TestListLocationTitlesIsEmptyForSkippedItem(t *testing.T) {
	assert.Empty(t, extract.ListLocationTitles(parseItem(t, "Israel threatens to strike [[Sidon]].")))
}

func TestImpactIsNotAtCauseOfRetaliation(t *testing.T) {
	assert.Nil(t, requireEvent(t, "Israel strikes Iran in retaliation of an attack on [[Haifa]].").Impact)
}

func TestImpactIsNotAtTargetOfDestroyedWeapon(t *testing.T) {
	assert.Nil(t, requireEvent(t, "US jets bomb Houthi radars used to target ships in the [[Red Sea]].").Impact)
}
