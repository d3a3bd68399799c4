package eodi

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTitleAttributesClaim(t *testing.T) {
	neutralised := object{"derribados_categoria": "derribados_o_neutralizados"}
	for expected, record := range map[string]object{
		"Ukraine says it downed 19 of 20 Russian drones":                buildRecord(5),
		"Ukraine says it downed all 20 Russian drones":                  buildRecord(5, object{"derribados": buildCount(20)}),
		"Ukraine says it downed or neutralised 19 of 20 Russian drones": buildRecord(5, neutralised),
		"Ukraine says it downed at least 15 Russian drones":             buildRecord(5, object{"derribados": object{"min": 15, "max": 20}}),
		"Ukraine says Russia launched 20 drones":                        buildRecord(5, object{"derribados": unknownCount}),
		"Russia says it downed 1 Ukrainian drone overnight":             buildRussianRecord(1),
		"Russia says it downed 3 Ukrainian drones over Kursk Oblast":    buildRussianRecord(3, buildRegion("RU-KRS", 3)),
	} {
		assert.Equal(t, expected, convertRecords(t, record).Title)
	}
}

func TestTitleOmitsRegionWithoutStatedCount(t *testing.T) {
	actual := convertRecords(t, buildRussianRecord(3, buildRegion("UA-43", 0)))

	assert.Equal(t, "Russia says it downed 3 Ukrainian drones overnight", actual.Title)
}

func TestTitleOfDayShiftHasNoQualifier(t *testing.T) {
	record := buildRussianRecord(3)
	record["jornada"] = object{"tipo": "dia", "hasta": "2024-03-05"}

	assert.Equal(t, "Russia says it downed 3 Ukrainian drones", convertRecords(t, record).Title)
}

func TestTitleOmitsRegionBeyondSeventyCharacters(t *testing.T) {
	record := buildRussianRecord(12, buildRegion("RU-NIZ", 12))
	record["derribados_categoria"] = "derribados_o_neutralizados"

	actual := convertRecords(t, record)

	assert.Equal(t, "Russia says it downed or neutralised 12 Ukrainian drones", actual.Title)
}

func TestNeutralisedCountIsLowerBoundWhenItMayOmitJammedDrones(t *testing.T) {
	actual := convertRecords(t, buildRecord(5, object{
		"derribados_categoria":        "derribados_o_neutralizados",
		"derribados":                  buildCount(8),
		"perdidos_guerra_electronica": buildCount(10),
	}))

	assert.Equal(t, "Ukraine says it downed or neutralised at least 8 Russian drones", actual.Title)
}

func TestSummaryStatesEveryReportedFigure(t *testing.T) {
	actual := convertRecords(t, buildRecord(5, object{
		"derribados":                  buildCount(12),
		"perdidos_guerra_electronica": buildCount(5),
		"localizaciones_impacto":      buildCount(2),
		"zonas_lanzamiento":           []string{"Курськ", "Чауда"},
		"regiones":                    []object{buildRegion("UA-51", 0), buildRegion("UA-63", 0)},
	}))

	expected := "Ukraine’s air force says Russia launched 20 drones overnight into 5 March 2024, " +
		"from the direction of Kursk and Cape Chauda. " +
		"It says air defences downed 12, and lists 5 as jammed or lost from radar. " +
		"It reports hits in 2 locations. Regions named: Kharkiv and Odesa. This is one side’s claim, and counts drones only."
	assert.Equal(t, expected, actual.Summary)
}

func TestSummaryOmitsJammedCountThatDownedCountIncludes(t *testing.T) {
	actual := convertRecords(t, buildRecord(5, object{"perdidos_guerra_electronica": buildCount(5)}))

	assert.NotContains(t, actual.Summary, "jammed")
}

func TestSummaryMarksIncompleteRegionalCounts(t *testing.T) {
	record := buildRussianRecord(9, buildRegion("RU-BEL", 2), buildRegion("RU-KRS", 4), buildRegion("UA-43", 0))

	actual := convertRecords(t, record)

	assert.Contains(t, actual.Summary, "By region, for 6 of them: Kursk 4, Belgorod 2. Also named: Crimea.")
}

func TestSummaryDistinguishesOblastFromCityOfSameName(t *testing.T) {
	actual := convertRecords(t, buildRussianRecord(3, buildRegion("RU-MOS", 2), buildRegion("RU-MOW", 1)))

	assert.Contains(t, actual.Summary, "By region: Moscow Oblast 2, Moscow city 1.")
}

func TestSummarySaysThatTotalIsSumOfBulletins(t *testing.T) {
	actual := convertRecords(t, buildRussianRecord(2), buildRussianRecord(2))

	expected := "Russia’s defence ministry says air defences downed 4 Ukrainian drones overnight into 5 March 2024. " +
		"This is one side’s claim, added up from 2 bulletins, and counts drones only."
	assert.Equal(t, expected, actual.Summary)
}
