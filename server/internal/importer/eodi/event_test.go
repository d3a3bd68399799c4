package eodi

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
)

func TestEventHasEveryFieldOfBulletin(t *testing.T) {
	actual := convertRecords(t, buildRecord(5, object{
		"zonas_lanzamiento": []string{"Курськ"},
		"regiones":          []object{buildRegion("UA-63", 0)},
	}))

	publishedAt := time.Date(2024, time.March, 5, 6, 20, 0, 0, time.UTC)
	expected := event.Event{
		ID:            "eodi-2024-03-05-night-ru-ua",
		Theater:       event.FrontUkraine,
		OccurredAt:    time.Date(2024, time.March, 5, 6, 0, 0, 0, time.UTC),
		TimePrecision: event.PrecisionMinute,
		ReportedAt:    publishedAt,
		Title:         "Ukraine says it downed 19 of 20 Russian drones",
		Summary: "Ukraine’s air force says Russia launched 20 drones overnight into 5 March 2024, from the direction of " +
			"Kursk. It says air defences downed 19. Region named: Kharkiv. This is one side’s claim, and counts drones only.",
		LocationName: "Kharkiv Oblast",
		Severity:     1,
		Kind:         event.KindDrone,
		Launch:       &event.Position{Lat: 51.75, Lon: 36.30, Estimated: true, Description: "Reported launch area: Kursk"},
		Interception: &event.Position{
			Lat: 49.47, Lon: 36.46, Estimated: true,
			Description: "Position not reported; drawn in Kharkiv Oblast, the only region named",
		},
		Hardware: []event.Hardware{
			{Type: event.HardwareLauncher, Label: "Kursk launch area", Lat: 51.75, Lon: 36.30, Estimated: true, Side: new("Russia")},
		},
		Sources: []event.Source{{Outlet: "Ukrainian Air Force", URL: "https://example.org/2024-03-05", PublishedAt: publishedAt}},
		Attribution: &event.Attribution{
			Name:    "Alaniz Pintos, L. (2026). European Observatory of Drone Incidents",
			URL:     "https://droneobservatory.eu",
			License: "CC BY 4.0",
		},
	}
	assert.Equal(t, expected, actual)
}

func TestSeverityFollowsHitLocations(t *testing.T) {
	for hitCount, expected := range map[int]int{0: 1, 1: 2, 4: 2, 5: 3, 14: 3, 15: 4} {
		actual := convertRecords(t, buildRecord(5, object{"localizaciones_impacto": buildCount(hitCount)}))

		assert.Equal(t, expected, actual.Severity, "hitCount %d", hitCount)
	}
}

func TestNamedHitRegionsCountAsHitLocations(t *testing.T) {
	actual := convertRecords(t, buildRecord(5, object{
		"localizaciones_impacto": unknownCount,
		"lugares_impacto":        []string{"Одеська область"},
	}))

	assert.Equal(t, 2, actual.Severity)
}

func TestApproximatePeriodEndGivesDayPrecision(t *testing.T) {
	actual := convertRecords(t, buildRecord(5, object{"periodo": buildPeriod("2024-03-05T06:20Z", "aproximada")}))

	assert.Equal(t, event.PrecisionDay, actual.TimePrecision)
}

func TestMergedEventOccursAtLatestPeriodEnd(t *testing.T) {
	actual := convertRecords(t, buildRecord(5, object{"periodo": buildPeriod("2024-03-05T09:30Z", "minuto")}), buildRecord(5))

	assert.Equal(t, time.Date(2024, time.March, 5, 9, 30, 0, 0, time.UTC), actual.OccurredAt)
}

func TestEventIsNotReportedBeforeItOccurs(t *testing.T) {
	actual := convertRecords(t, buildRecord(5, object{"periodo": buildPeriod("2024-03-05T06:30Z", "minuto")}))

	assert.Equal(t, actual.OccurredAt, actual.ReportedAt)
}

func TestPeriodEndAfterShiftDoesNotMoveEventToNextDay(t *testing.T) {
	actual := convertRecords(t, buildRecord(5, object{"periodo": buildPeriod("2024-03-06T06:00Z", "minuto")}))

	assert.Equal(t, "2024-03-05", actual.Date())
}

func TestRestatedCountIsNotAddedTwice(t *testing.T) {
	actual := convertRecords(t, buildRecord(5), buildRecord(5, object{"lanzados": object{"total": unknownCount}}))

	assert.Equal(t, "Ukraine says it downed 19 of 20 Russian drones", actual.Title)
}

func TestInterceptionIsInRegionWithHighestMergedCount(t *testing.T) {
	actual := convertRecords(t,
		buildRussianRecord(7, buildRegion("RU-BEL", 4), buildRegion("RU-KRS", 3)),
		buildRussianRecord(2, buildRegion("RU-KRS", 2)))

	expected := &event.Position{
		Lat: 51.74, Lon: 36.29, Estimated: true,
		Description: "Position not reported; drawn in Kursk Oblast, which has the highest stated count (5)",
	}
	assert.Equal(t, expected, actual.Interception)
}

func TestInterceptionDescriptionDisclosesTie(t *testing.T) {
	actual := convertRecords(t, buildRussianRecord(4, buildRegion("RU-BEL", 2), buildRegion("RU-KRS", 2)))

	require.NotNil(t, actual.Interception)
	assert.Contains(t, actual.Interception.Description, "joint highest stated count (2)")
}

func TestUnsupportedInterceptionIsNotDrawn(t *testing.T) {
	for name, record := range map[string]object{
		"no region":                          buildRussianRecord(4),
		"several regions without counts":     buildRussianRecord(4, buildRegion("RU-BEL", 0), buildRegion("RU-KRS", 0)),
		"a known and an unknown region":      buildRussianRecord(4, buildRegion("RU-BEL", 0), buildRegion("RU-XXX", 0)),
		"highest count in an unknown region": buildRussianRecord(4, buildRegion("RU-BEL", 1), buildRegion("RU-XXX", 3)),
		"Crimea in Ukraine's bulletin":       buildRecord(5, object{"regiones": []object{buildRegion("UA-43", 0)}}),
		"Donetsk listed with Crimea":         buildRecord(5, object{"regiones": []object{buildRegion("UA-14", 0), buildRegion("UA-43", 0)}}),
		"no downed count":                    buildRecord(5, object{"regiones": []object{buildRegion("UA-63", 0)}, "derribados": unknownCount}),
	} {
		assert.Nil(t, convertRecords(t, record).Interception, name)
	}
}

func TestLaunchIsAreaNearestToInterception(t *testing.T) {
	actual := convertRecords(t, buildRecord(5, object{
		"zonas_lanzamiento": []string{"Курськ", "Чауда", "Орел"},
		"regiones":          []object{buildRegion("UA-51", 0)},
	}))

	expected := &event.Position{Lat: 45, Lon: 35.84, Estimated: true, Description: "One of 3 reported launch areas: Cape Chauda"}
	assert.Equal(t, expected, actual.Launch)
}

func TestLaunchAreaWithoutPointGetsNoLauncher(t *testing.T) {
	actual := convertRecords(t, buildRecord(5, object{"zonas_lanzamiento": []string{"Азовське море", "Орел"}}))

	require.Len(t, actual.Hardware, 1)
	assert.Equal(t, "Oryol launch area", actual.Hardware[0].Label)
}
