package snapshot_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
)

const redSeaIndex = 2

func TestFeedWindowIncludesItsStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	windowStart := f.now.Add(-72 * time.Hour)

	actual := f.publishEvents(eventtest.BuildEvent("inside", windowStart), eventtest.BuildEvent("outside", windowStart.Add(-time.Second)))

	assert.Equal(t, []string{"inside"}, listIDs(decodePayload[feedBody](t, actual.Feed).Events))
}

func TestFeedSortsByOccurredAtThenReportedAtDescending(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	reportedEarly := eventtest.BuildEvent("b-reported-early", f.now.Add(-2*time.Hour))
	reportedLate := eventtest.BuildEvent("a-reported-late", reportedEarly.OccurredAt)
	reportedLate.ReportedAt = f.now

	actual := f.publishEvents(reportedEarly, eventtest.BuildEvent("newest", f.now.Add(-time.Hour)), reportedLate)

	expected := []string{"newest", "a-reported-late", "b-reported-early"}
	assert.Equal(t, expected, listIDs(decodePayload[feedBody](t, actual.Feed).Events))
}

func TestFeedOmitsOldEventImportedToday(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	old := eventtest.BuildEvent("wp-1", time.Date(2025, time.June, 1, 12, 0, 0, 0, time.UTC))
	old.ReportedAt, old.UpdatedAt = f.now, f.now

	actual := f.applyImport(event.ImportBatch{Events: []event.Event{old}})

	assert.Contains(t, actual.Days, "2025-06-01")
	assert.Empty(t, decodePayload[feedBody](t, actual.Feed).Events)
}

func TestFeedOmitsRetractedEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.publishEvents(eventtest.BuildEvent("rs-1", f.now))

	actual := f.retractEvent("rs-1")

	assert.Empty(t, decodePayload[feedBody](t, actual.Feed).Events)
}

func TestFeedWindowMovesWithoutPublication(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.publishEvents(eventtest.BuildEvent("rs-1", f.now))
	f.now = f.now.Add(73 * time.Hour)

	actual := f.refreshSnapshot()

	assert.Empty(t, decodePayload[feedBody](t, actual.Feed).Events)
}

func TestFeedWindowMovesWhileStoreFails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.publishEvents(eventtest.BuildEvent("older", f.now.Add(-71*time.Hour)), eventtest.BuildEvent("newer", f.now))
	f.now = f.now.Add(2 * time.Hour)
	f.store.Close()

	require.Error(t, f.refresher.Refresh(t.Context()))

	assert.Equal(t, []string{"newer"}, listIDs(decodePayload[feedBody](t, f.refresher.GetCurrent().Feed).Events))
}

func TestFeedHashIsIndependentOfClock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.publishEvents(eventtest.BuildEvent("rs-1", f.now)).Feed.Hash
	f.now = f.now.Add(3 * time.Hour)

	assert.Equal(t, expected, f.refreshSnapshot().Feed.Hash)
}

func TestFeedComputesTrendFromCompleteDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedCounts := [7]int{0, 2, 2, 2, 4, 5, 4}
	events := []event.Event{eventtest.BuildEvent("today", f.now), eventtest.BuildEvent("too-old", f.now.AddDate(0, 0, -8))}
	for dayIndex, count := range expectedCounts {
		for index := range count {
			events = append(events, eventtest.BuildEvent(fmt.Sprintf("rs-%d-%d", dayIndex, index), f.now.AddDate(0, 0, dayIndex-7)))
		}
	}

	actual := decodePayload[feedBody](t, f.publishEvents(events...).Feed).Fronts[redSeaIndex]

	assert.Equal(t, expectedCounts, actual.Counts7d)
	assert.Equal(t, event.TrendRising, actual.Trend)
}

func TestFeedIsStaleSinceNewestEventOfAnyAge(t *testing.T) {
	t.Parallel()

	actual := newFixture(t).publishEvents(eventtest.BuildEvent("rs-1", archivedAt))

	assert.Equal(t, archivedAt, decodePayload[feedBody](t, actual.Feed).Fronts[redSeaIndex].StaleSince)
}

func TestFeedListsUnpublishedStraitsAsUnknown(t *testing.T) {
	t.Parallel()

	var actual []string
	for _, strait := range decodePayload[feedBody](t, newFixture(t).refreshSnapshot().Feed).Straits {
		actual = append(actual, strait.ID+" "+string(strait.Status))
	}

	expected := []string{"hormuz unknown", "bab_el_mandeb unknown", "suez unknown", "turkish_straits unknown", "kerch unknown"}
	assert.Equal(t, expected, actual)
}
