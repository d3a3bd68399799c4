package event_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
)

func buildEventWithSharedURL(id string) event.Event {
	e := eventtest.BuildEvent(id, occurredAt)
	e.Sources[0].URL = "https://example.com/shared"
	return e
}

func TestEditorRecordReplacesEarlierImport(t *testing.T) {
	store := memoryStore{}
	store.importEvents(buildEventWithSharedURL("imported"))

	actual := store.publishEvent(buildEventWithSharedURL("edited"))

	assert.Contains(t, actual, event.Change{ID: "imported", Outcome: event.OutcomeReplaced, ReplacedBy: "edited"})
	assert.Equal(t, event.StatusReplaced, store["imported"].Status)
}

func TestEditorRecordReplacesLaterImport(t *testing.T) {
	store := memoryStore{}
	store.publishEvent(buildEventWithSharedURL("edited"))

	actual := store.importEvents(buildEventWithSharedURL("imported"))

	assert.Equal(t, event.ImportCounts{Overridden: 1}, actual)
	assert.Equal(t, "edited", store["imported"].ReplacedBy)
}

func TestRetractedEditorRecordReplacesLaterImport(t *testing.T) {
	store := memoryStore{}
	store.publishEvent(buildEventWithSharedURL("edited"))
	store.retractEvent(t, "edited")

	store.importEvents(buildEventWithSharedURL("imported"))

	assert.Equal(t, event.StatusReplaced, store["imported"].Status)
}

func TestReplacementNeedsSameDateFrontAndURL(t *testing.T) {
	for name, edit := range map[string]func(e *event.Event){
		"other date":  func(e *event.Event) { e.OccurredAt = e.OccurredAt.AddDate(0, 0, -1) },
		"other front": func(e *event.Event) { e.Theater = event.FrontSudan },
		"other URL":   func(e *event.Event) { e.Sources[0].URL += "-2" },
	} {
		t.Run(name, func(t *testing.T) {
			store := memoryStore{}
			store.importEvents(buildEventWithSharedURL("imported"))
			edited := buildEventWithSharedURL("edited")
			edit(&edited)

			store.publishEvent(edited)

			assert.Equal(t, event.StatusPublished, store["imported"].Status)
		})
	}
}

func TestURLSharedByTwoImportsReplacesNeither(t *testing.T) {
	store := memoryStore{}
	store.publishEvent(buildEventWithSharedURL("edited"))

	actual := store.importEvents(buildEventWithSharedURL("first"), buildEventWithSharedURL("second"))

	assert.Equal(t, event.ImportCounts{Added: 2}, actual)
}

func TestReplacementSurvivesSecondImportWithSameURL(t *testing.T) {
	store := memoryStore{}
	store.publishEvent(buildEventWithSharedURL("edited"))
	store.importEvents(buildEventWithSharedURL("first"))

	store.importEvents(buildEventWithSharedURL("first"), buildEventWithSharedURL("second"))

	assert.Equal(t, event.StatusReplaced, store["first"].Status)
	assert.Equal(t, event.StatusPublished, store["second"].Status)
}

func TestRecordThatReplacesByIDReplacesNoOtherImport(t *testing.T) {
	store := memoryStore{}
	store.publishEvent(buildEventWithSharedURL("first"))

	store.importEvents(buildEventWithSharedURL("first"), buildEventWithSharedURL("second"))

	assert.Equal(t, event.StatusPublished, store["second"].Status)
}

func TestPublishingReplacedIDRestoresIt(t *testing.T) {
	store := memoryStore{}
	store.importEvents(buildEventWithSharedURL("imported"))
	store.publishEvent(buildEventWithSharedURL("edited"))

	store.publishEvent(buildEventWithSharedURL("imported"))

	assert.Equal(t, event.StatusPublished, store["imported"].Status)
}

func TestRetractingReplacedEventNamesItsReplacement(t *testing.T) {
	record := event.Record{Status: event.StatusReplaced, ReplacedBy: "edited"}

	assert.EqualError(t, record.Retract("note"), `event "edited" replaces it; retract that id instead`)
}
