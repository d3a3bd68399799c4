package main

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
)

func TestPublishListsModifiedRecordsAndTotals(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	stored := eventtest.BuildEvent("rs-1", archivedAt)
	f.publishEvents(stored)

	actual := f.publishEvents(stored, eventtest.BuildEvent("rs-2", archivedAt))

	assert.Equal(t, "rs-2: added\nPublished: 1 added, 1 unchanged.\n", actual)
}

func TestPublishNamesReplacedImport(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	e := eventtest.BuildEvent("wp-1", archivedAt)
	f.storeImportedEvent(e)
	e.ID = "rs-1"

	assert.Contains(t, f.publishEvents(e), "wp-1: replaced by rs-1\n")
}

func TestDryRunShowsOldAndNewValues(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	e := eventtest.BuildEvent("rs-1", archivedAt)
	f.publishEvents(e)
	e.Title = "Missile strikes A & B"

	actual := f.runCommand("publish", "--dry-run", f.writePublication("day.yaml", event.Publication{Events: []event.Event{e}}))

	assert.Equal(t, `rs-1: changed
  - title: "Missile strikes a cargo ship"
  + title: "Missile strikes A & B"
Dry run, nothing written: 1 changed.
`, actual)
}

func TestDryRunStoresNothing(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	publication := event.Publication{Events: []event.Event{eventtest.BuildEvent("rs-1", archivedAt)}}

	f.runCommand("publish", "--dry-run", f.writePublication("day.yaml", publication))

	assert.NotContains(t, f.runCommand("list"), "rs-1")
}

func TestInvalidRecordRejectsAllFiles(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	invalid := eventtest.BuildEvent("rs-2", archivedAt)
	invalid.Sources[0].URL = "javascript:alert(1)"
	f.writePublication("a.yaml", event.Publication{Events: []event.Event{eventtest.BuildEvent("rs-1", archivedAt)}})
	f.writePublication("b.yaml", event.Publication{Events: []event.Event{invalid}})

	actual := f.runFailingCommand("publish", "a.yaml", "b.yaml")

	assert.Regexp(t, `^Error: nothing was published:\nb.yaml:\d+: event "rs-2": sources\[0\].url .*\n$`, actual)
	assert.NotContains(t, f.runCommand("list"), "rs-1")
}

func TestRunningServerShowsPublishedEvent(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	server := f.startServer()

	f.publishEvents(eventtest.BuildEvent("rs-1", time.Now()))

	server.waitForStatus("/events/rs-1.json", http.StatusOK)
	assert.Contains(t, server.waitForStatus("/feed", http.StatusOK).body, `"id":"rs-1"`)
}

func TestRunningServerShowsPublishedStraitStatus(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	server := f.startServer()

	f.publishStrait(eventtest.BuildStrait(event.StraitClosed, archivedAt))

	assert.EventuallyWithT(t, func(t *assert.CollectT) {
		actual, err := server.fetchPath("/feed", http.StatusOK)
		require.NoError(t, err)
		assert.Contains(t, actual.body, `"name":"Suez Canal","status":"closed"`)
	}, waitTimeout, pollInterval)
}

func TestRepublishingEditorialDirectoryChangesNothing(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	// Copying makes the files an input of go test's result cache, which does not see a subprocess's reads.
	require.NoError(t, os.CopyFS(f.workingDirectory, os.DirFS("../../editorial")))
	f.runCommand("publish", ".")

	assert.Regexp(t, `^Published: \d+ unchanged.\n$`, f.runCommand("publish", "."))
}
