package event_test

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
)

// memoryStore passes each operation through a new RecordSet and keeps what that reports as modified.
type memoryStore map[string]event.Record

func (m memoryStore) update(apply func(set *event.RecordSet)) {
	set := event.NewRecordSet(slices.Collect(maps.Values(m)))
	apply(set)
	for _, record := range set.ListModified() {
		m[record.Event.ID] = record
	}
}

func (m memoryStore) publishEvent(e event.Event) (changes []event.Change) {
	m.update(func(set *event.RecordSet) { changes = set.PublishEvents([]event.Event{e}, now) })
	return changes
}

func (m memoryStore) applyImport(batch event.ImportBatch) (counts event.ImportCounts) {
	m.update(func(set *event.RecordSet) { counts = set.ApplyImport(batch) })
	return counts
}

func (m memoryStore) importEvents(events ...event.Event) event.ImportCounts {
	return m.applyImport(event.ImportBatch{Origin: event.OriginWikipedia, Events: events})
}

func (m memoryStore) removeEvent(origin event.Origin, id string) event.ImportCounts {
	return m.applyImport(event.ImportBatch{Origin: origin, RemovedIDs: []string{id}})
}

func (m memoryStore) retractEvent(t *testing.T, id string) {
	t.Helper()
	record := m[id]
	require.NoError(t, record.Retract("The report was withdrawn."))
	m[id] = record
}

func buildEventWithSeverity(severity int) event.Event {
	e := eventtest.BuildEvent("a", occurredAt)
	e.Severity = severity
	return e
}

func TestPublishStoresTimeInWholeUTCSeconds(t *testing.T) {
	store := memoryStore{}
	e := eventtest.BuildEvent("a", occurredAt)
	e.OccurredAt = time.Date(2024, time.January, 15, 1, 30, 0, 999, kyivZone)

	store.publishEvent(e)

	assert.Equal(t, "2024-01-14T23:30:00Z", store["a"].Event.OccurredAt.Format(time.RFC3339Nano))
}

func TestPublishDefaultsUpdatedAtToReportedAt(t *testing.T) {
	store := memoryStore{}
	e := eventtest.BuildEvent("a", occurredAt)
	e.UpdatedAt = time.Time{}

	store.publishEvent(e)

	assert.Equal(t, e.ReportedAt, store["a"].Event.UpdatedAt)
}

func TestCorrectionListsChangedFields(t *testing.T) {
	store := memoryStore{}
	store.publishEvent(buildEventWithSeverity(2))

	actual := store.publishEvent(buildEventWithSeverity(4))

	fields := []event.FieldChange{{Field: "severity", Before: 2, After: 4}}
	assert.Equal(t, []event.Change{{ID: "a", Outcome: event.OutcomeChanged, Fields: fields}}, actual)
}

func TestCorrectionAdvancesUpdatedAt(t *testing.T) {
	store := memoryStore{}
	store.publishEvent(buildEventWithSeverity(2))

	store.publishEvent(buildEventWithSeverity(4))

	assert.Equal(t, now, store["a"].Event.UpdatedAt)
}

func TestIdenticalRecordStaysRetracted(t *testing.T) {
	store := memoryStore{}
	store.publishEvent(buildEventWithSeverity(2))
	store.retractEvent(t, "a")

	store.publishEvent(buildEventWithSeverity(2))

	assert.Equal(t, event.StatusRetracted, store["a"].Status)
}

func TestDifferentRecordReinstatesRetractedID(t *testing.T) {
	store := memoryStore{}
	store.publishEvent(buildEventWithSeverity(2))
	store.retractEvent(t, "a")

	store.publishEvent(buildEventWithSeverity(4))

	assert.Equal(t, event.StatusPublished, store["a"].Status)
}

func TestImportCountsEachOutcome(t *testing.T) {
	store := memoryStore{}
	store.importEvents(buildEventWithSeverity(2), eventtest.BuildEvent("same", occurredAt), eventtest.BuildEvent("removed", occurredAt))

	actual := store.applyImport(event.ImportBatch{
		Origin:     event.OriginWikipedia,
		Events:     []event.Event{buildEventWithSeverity(4), eventtest.BuildEvent("same", occurredAt), eventtest.BuildEvent("new", occurredAt)},
		RemovedIDs: []string{"removed", "never-stored"},
	})

	assert.Equal(t, event.ImportCounts{Added: 1, Changed: 1, Removed: 1, Unchanged: 1}, actual)
}

func TestImportKeepsCorrection(t *testing.T) {
	store := memoryStore{}
	store.importEvents(buildEventWithSeverity(2))
	store.publishEvent(buildEventWithSeverity(4))

	counts := store.importEvents(buildEventWithSeverity(1))

	assert.Equal(t, event.ImportCounts{Overridden: 1}, counts)
	assert.Equal(t, 4, store["a"].Event.Severity)
}

func TestImportKeepsRecordThatEditorPublishedUnchanged(t *testing.T) {
	store := memoryStore{}
	store.importEvents(buildEventWithSeverity(2))
	store.publishEvent(buildEventWithSeverity(2))

	store.importEvents(buildEventWithSeverity(1))

	assert.Equal(t, 2, store["a"].Event.Severity)
}

func TestImportKeepsRetractionAcrossRemovalAndRelisting(t *testing.T) {
	store := memoryStore{}
	store.importEvents(buildEventWithSeverity(2))
	store.retractEvent(t, "a")

	store.removeEvent(event.OriginWikipedia, "a")
	store.importEvents(buildEventWithSeverity(4))

	assert.Equal(t, event.StatusRetracted, store["a"].Status)
}

func TestImportDoesNotRemoveCorrectedEvent(t *testing.T) {
	store := memoryStore{}
	store.importEvents(buildEventWithSeverity(2))
	store.publishEvent(buildEventWithSeverity(4))

	store.removeEvent(event.OriginWikipedia, "a")

	assert.Equal(t, event.StatusPublished, store["a"].Status)
}

func TestImportDoesNotRemoveEventOfAnotherOrigin(t *testing.T) {
	store := memoryStore{}
	store.importEvents(eventtest.BuildEvent("wp-1", occurredAt))

	assert.Zero(t, store.removeEvent(event.OriginEODI, "wp-1").Removed)
}

func TestImportRestoresEventThatPublisherListsAgain(t *testing.T) {
	store := memoryStore{}
	store.importEvents(buildEventWithSeverity(2))
	store.removeEvent(event.OriginWikipedia, "a")

	store.importEvents(buildEventWithSeverity(2))

	assert.Equal(t, event.StatusPublished, store["a"].Status)
}
