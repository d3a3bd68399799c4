package wikipedia

import (
	"context"
	"io"
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer"
)

// createArchiveFixture returns a fixture whose wiki has one event on each of the 300 days before today.
func createArchiveFixture(t *testing.T) *sourceFixture {
	t.Helper()
	fixture := createSourceFixture(t)
	for day := event.ArchiveStart; day.Before(today); day = day.AddDate(0, 0, 1) {
		fixture.wiki.saveItems(day, day.Add(20*time.Hour), kharkivItem)
	}
	return fixture
}

// importFirstBatch starts a full import and cancels it after its first commit.
func (f *sourceFixture) importFirstBatch(t *testing.T) {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	runner := f.CreateRunner()
	runner.OnProgress = func(event.Origin, int, int) { cancel() }
	results, err := runner.Run(ctx, importer.AllDays)
	require.NoError(t, err)
	require.ErrorIs(t, results[0].Err, context.Canceled)
}

func hasCoordinatesQuery(queries []url.Values) bool {
	return slices.ContainsFunc(queries, func(query url.Values) bool { return query.Get("prop") == "coordinates" })
}

func TestBackfillPublishesWithoutDelay(t *testing.T) {
	t.Parallel()

	actual := createArchiveFixture(t).ImportAll()

	assert.Equal(t, event.ImportCounts{Added: 300}, actual.ImportCounts)
}

func TestDayCountLimitsPages(t *testing.T) {
	t.Parallel()

	actual := createArchiveFixture(t).RunImport(7)

	assert.Equal(t, event.ImportCounts{Added: 7}, actual.ImportCounts)
}

func TestBackfillStartsWithNewestPages(t *testing.T) {
	t.Parallel()
	fixture := createArchiveFixture(t)

	fixture.importFirstBatch(t)

	assert.Equal(t, today.AddDate(0, 0, -49).Format(time.DateOnly), fixture.LoadEvents()[0].Date())
}

func TestInterruptedBackfillResumesAtFirstUncommittedPage(t *testing.T) {
	t.Parallel()
	fixture := createArchiveFixture(t)
	fixture.importFirstBatch(t)

	actual := fixture.ImportAll()

	assert.Equal(t, event.ImportCounts{Added: 251}, actual.ImportCounts)
}

func TestRepeatedImportTakesThreeRequests(t *testing.T) {
	t.Parallel()
	fixture := createArchiveFixture(t)
	fixture.ImportAll()
	fixture.wiki.drainQueries()

	fixture.ImportAfter(time.Hour)

	assert.Len(t, fixture.wiki.drainQueries(), 3)
}

func TestEditThatAddsNoEventChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.publishPage(kharkivItem)
	fixture.wiki.saveItems(today, fixture.Now, talksItem, kharkivItem)

	actual := fixture.ImportAfter(time.Hour)

	assert.Equal(t, event.ImportCounts{Unchanged: 1}, actual.ImportCounts)
}

func TestEditsOfOldestPageAreNoticedInEveryRound(t *testing.T) {
	t.Parallel()
	const importsPerRound = 3
	fixture := createSourceFixture(t)
	fixture.ImportAll()

	for _, items := range [][]string{{kharkivItem}, {kharkivItem, odesaItem}} {
		fixture.wiki.saveItems(event.ArchiveStart, fixture.Now, items...)
		for range importsPerRound {
			fixture.ImportAfter(time.Hour)
		}

		assert.Len(t, fixture.LoadEvents(), len(items))
	}
}

func TestNewBuildReadsEveryPageAgain(t *testing.T) {
	t.Parallel()
	fixture := createArchiveFixture(t)
	fixture.ImportAll()
	fixture.BuildID = "build-2"

	actual := fixture.ImportAll()

	assert.Equal(t, event.ImportCounts{Unchanged: 300}, actual.ImportCounts)
}

func TestNewBuildReplacesOutputOfEarlierRules(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.publishPage(kharkivItem)
	expected := fixture.LoadOnlyEvent()
	outdated := expected
	outdated.Title = "Title from earlier rules"
	_, err := fixture.Store.ApplyImport(t.Context(), event.ImportBatch{Origin: event.OriginWikipedia, Events: []event.Event{outdated}})
	require.NoError(t, err)
	fixture.BuildID = "build-2"

	fixture.ImportAll()

	assert.Equal(t, expected, fixture.LoadOnlyEvent())
}

func TestUnreadablePageRemovesNothing(t *testing.T) {
	t.Parallel()
	for name, text := range map[string]string{
		"blanked":   "",
		"truncated": "{{Current events|content=\n'''Armed conflicts and attacks'''\n*[[Russian inv",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := createSourceFixture(t)
			fixture.publishPage(kharkivItem)
			fixture.wiki.saveText(today, fixture.Now, text)

			fixture.ImportAfter(2 * time.Hour)

			assert.Len(t, fixture.LoadEvents(), 1)
		})
	}
}

func TestContentShorterThanRevisionSizeRemovesNothing(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.publishPage(kharkivItem, odesaItem)
	fixture.wiki.saveItems(today, fixture.Now, kharkivItem)
	fixture.wiki.setRevisionSize(today, 10_000)

	fixture.ImportAfter(2 * time.Hour)

	assert.Len(t, fixture.LoadEvents(), 2)
}

func TestMissingPageRemovesNothing(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.publishPage(kharkivItem)
	fixture.wiki.deletePages()

	fixture.ImportAfter(2 * time.Hour)

	assert.Len(t, fixture.LoadEvents(), 1)
}

func TestEmptyCoordinatesReplyIsNotCached(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.wiki.saveItems(today, today, kharkivItem)
	fixture.wiki.setIntercept(func(writer http.ResponseWriter, query url.Values) bool {
		if query.Get("prop") != "coordinates" {
			return false
		}
		_, _ = io.WriteString(writer, "{}")
		return true
	})
	require.Error(t, fixture.RunImport(importer.AllDays).Err)
	fixture.wiki.setIntercept(nil)

	fixture.ImportAll()

	assert.NotNil(t, fixture.LoadOnlyEvent().Impact)
}

func TestStoredCoordinatesAreReused(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.editPage(kharkivItem)
	fixture.wiki.drainQueries()

	fixture.ImportAfter(time.Hour)

	require.NotNil(t, fixture.LoadOnlyEvent().Impact)
	assert.False(t, hasCoordinatesQuery(fixture.wiki.drainQueries()))
}

func TestStoredCoordinatesExpireAfterSevenDays(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.editPage(kharkivItem)
	fixture.wiki.drainQueries()

	fixture.ImportAfter(7 * 24 * time.Hour)

	assert.True(t, hasCoordinatesQuery(fixture.wiki.drainQueries()))
}
