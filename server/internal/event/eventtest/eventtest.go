// Package eventtest builds valid records for tests.
package eventtest

import (
	"time"

	"groundtrack/server/internal/event"
)

// BuildEvent returns a valid Red Sea event in its stored form, with a source URL of its own.
func BuildEvent(id string, occurredAt time.Time) event.Event {
	occurredAt = occurredAt.UTC().Truncate(time.Second)
	return event.Event{
		ID:         id,
		Theater:    event.FrontRedSea,
		OccurredAt: occurredAt,
		ReportedAt: occurredAt,
		Title:      "Missile strikes a cargo ship",
		Summary:    "A missile hit a cargo ship, which sailed on.",
		Severity:   3,
		Kind:       event.KindMissile,
		Impact:     &event.Position{Lat: 12.5, Lon: 46.8},
		Hardware:   []event.Hardware{},
		Sources:    []event.Source{{Outlet: "Example News", URL: "https://example.com/" + id, PublishedAt: occurredAt}},
		UpdatedAt:  occurredAt,
	}
}

// BuildCompleteEvent is BuildEvent with every optional field set.
func BuildCompleteEvent(id string, occurredAt time.Time) event.Event {
	e := BuildEvent(id, occurredAt)
	e.TimePrecision = event.PrecisionDay
	e.LocationName = "Gulf of Aden"
	e.CasualtiesText = new("“No one was hurt”")
	e.Launch = &event.Position{Lat: 15.3, Lon: 44.2, Estimated: true, Description: "Launch site not reported"}
	e.Interception = &event.Position{Lat: 13.1, Lon: 46.1}
	e.Hardware = []event.Hardware{{Type: event.HardwareShip, Label: "MV Example", Lat: 12.5, Lon: 46.8, Side: new("Merchant")}}
	e.Attribution = &event.Attribution{Name: "Example Data", URL: "https://example.com/data", License: "CC BY 4.0"}
	e.CorrectionNote = "The position was corrected."
	return e
}

// BuildStrait returns a valid status of the Suez Canal in its stored form.
func BuildStrait(status event.StraitStatus, changedAt time.Time) event.Strait {
	changedAt = changedAt.UTC().Truncate(time.Second)
	return event.Strait{
		ID:        "suez",
		Name:      "Suez Canal",
		Status:    status,
		ChangedAt: changedAt,
		Note:      "The canal authority announced the change.",
		Sources:   []event.Source{{Outlet: "Example News", URL: "https://example.com/suez", PublishedAt: changedAt}},
	}
}
