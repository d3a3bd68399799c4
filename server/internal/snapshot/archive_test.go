package snapshot_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
	"groundtrack/server/internal/postgres/postgrestest"
)

type dayCount struct {
	Date  string
	Count int
}

func TestEventIsFiledUnderItsUTCDate(t *testing.T) {
	t.Parallel()
	e := eventtest.BuildEvent("ua-1", archivedAt)
	e.OccurredAt = time.Date(2024, time.January, 15, 1, 30, 0, 0, time.FixedZone("Kyiv", 2*60*60))

	actual := newFixture(t).publishEvents(e)

	assert.Equal(t, []dayCount{{Date: "2024-01-14", Count: 1}}, decodePayload[[]dayCount](t, actual.DayIndex))
}

func TestDayListsEventsInTimeOrder(t *testing.T) {
	t.Parallel()
	later, earlier := eventtest.BuildEvent("a", archivedAt.Add(time.Hour)), eventtest.BuildEvent("b", archivedAt)

	actual := newFixture(t).publishEvents(later, earlier)

	assert.Equal(t, []event.Event{earlier, later}, decodePayload[[]event.Event](t, actual.Days["2024-01-15"].Events))
}

func TestDayShowsCorrectionAndOmitsRetraction(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	corrected := eventtest.BuildEvent("a", archivedAt)
	f.publishEvents(corrected, eventtest.BuildEvent("b", archivedAt))
	corrected.Severity, corrected.CorrectionNote, corrected.UpdatedAt = 4, "The ship sank.", f.now

	f.publishEvents(corrected)
	actual := f.retractEvent("b")

	assert.Equal(t, []event.Event{corrected}, decodePayload[[]event.Event](t, actual.Days["2024-01-15"].Events))
	assert.Equal(t, []dayCount{{Date: "2024-01-15", Count: 1}}, decodePayload[[]dayCount](t, actual.DayIndex))
}

func TestPublicationChangesOnlyFileKeyOfItsDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	before := f.publishEvents(eventtest.BuildEvent("a", archivedAt), eventtest.BuildEvent("b", archivedAt.AddDate(0, 0, 1)))

	after := f.publishEvents(eventtest.BuildEvent("c", archivedAt))

	assert.NotEqual(t, before.Days["2024-01-15"].FileKey, after.Days["2024-01-15"].FileKey)
	assert.Equal(t, before.Days["2024-01-16"].FileKey, after.Days["2024-01-16"].FileKey)
}

func TestCorrectedDateRemovesEventFromEarlierDayAndYear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.publishEvents(eventtest.BuildEvent("rs-1", archivedAt))

	actual := f.publishEvents(eventtest.BuildEvent("rs-1", archivedAt.AddDate(1, 0, 0)))

	assert.Equal(t, []dayCount{{Date: "2025-01-15", Count: 1}}, decodePayload[[]dayCount](t, actual.DayIndex))
	assert.JSONEq(t, `[]`, string(actual.Days["2024-01-15"].Events.Content))
	assert.JSONEq(t, `[]`, string(actual.SearchYears["2024"].Content))
}

func TestIncrementalSnapshotEqualsFreshOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.publishEvents(eventtest.BuildEvent("moved", archivedAt), eventtest.BuildEvent("retracted", f.now))
	f.publishEvents(eventtest.BuildEvent("moved", f.now))
	actual := f.retractEvent("retracted")

	f.refresher = f.newRefresher()
	expected := f.refreshSnapshot()

	assert.Equal(t, expected, actual)
}

func TestRestoredBackupReplacesArchive(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.publishEvents(eventtest.BuildEvent("in-backup", archivedAt))
	f.publishEvents(eventtest.BuildEvent("after-backup", f.now))

	postgrestest.ExecuteStatement(t, f.databaseURL,
		`DELETE FROM events WHERE id = 'after-backup'; DELETE FROM revisions WHERE record_id = 'after-backup'`)

	assert.Equal(t, expected, f.refreshSnapshot())
}

func TestEachEntryHoldsItsOwnEvent(t *testing.T) {
	t.Parallel()
	events := []event.Event{eventtest.BuildEvent("a", archivedAt), eventtest.BuildCompleteEvent("b", archivedAt), eventtest.BuildEvent("c", archivedAt)}

	actual := newFixture(t).publishEvents(events...)

	for _, expected := range events {
		entry, found := actual.FindEntry(expected.ID)
		require.True(t, found)
		assert.Equal(t, expected, decodePayload[event.Event](t, entry.Event))
	}
}

func TestReplacedIDResolvesToEditorRecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	imported := eventtest.BuildEvent("wp-1", archivedAt)
	f.applyImport(event.ImportBatch{Events: []event.Event{imported}})
	edited := imported
	edited.ID = "editor-1"

	actual, found := f.publishEvents(edited).FindEntry("wp-1")

	require.True(t, found)
	assert.Equal(t, "editor-1", actual.ID)
}

func TestEventRemovedByPublisherHasNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.applyImport(event.ImportBatch{Events: []event.Event{eventtest.BuildEvent("wp-1", archivedAt)}})

	actual, found := f.applyImport(event.ImportBatch{RemovedIDs: []string{"wp-1"}}).FindEntry("wp-1")

	require.True(t, found)
	assert.False(t, actual.IsPublished())
	assert.Contains(t, actual.RetractionNote, "no longer lists it")
}

func TestSearchYearHoldsSearchableFieldsOfThatYear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := f.publishEvents(eventtest.BuildCompleteEvent("rs-1", archivedAt), eventtest.BuildEvent("other-year", f.now))

	assert.JSONEq(t, `[{
		"id": "rs-1", "date": "2024-01-15", "theater": "red_sea", "kind": "missile", "severity": 3,
		"title": "Missile strikes a cargo ship", "locationName": "Gulf of Aden", "hardwareLabels": ["MV Example"]
	}]`, string(actual.SearchYears["2024"].Content))
}
