package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
)

func TestExportedRecordPublishesUnchanged(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	f.publishEvents(eventtest.BuildCompleteEvent("rs-1", archivedAt))
	f.publishStrait(eventtest.BuildStrait(event.StraitClosed, archivedAt))

	for _, id := range []string{"rs-1", "suez"} {
		exported := f.runCommand("export", id)

		assert.Equal(t, "Published: 1 unchanged.\n", f.runCommand("publish", f.writeFile("exported.yaml", exported)), id)
	}
}

func TestEditedExportOverridesLaterImport(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	imported := eventtest.BuildEvent("wp-1", archivedAt)
	f.storeImportedEvent(imported)
	edited := strings.Replace(f.runCommand("export", "wp-1"), "severity: 3", "severity: 4", 1)

	f.runCommand("publish", f.writeFile("correction.yaml", edited))
	f.storeImportedEvent(imported)

	assert.Contains(t, f.runCommand("export", "wp-1"), "severity: 4")
}

func TestExportMarksRetractedRecord(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	f.publishEvents(eventtest.BuildEvent("rs-1", archivedAt))
	f.runCommand("retract", "--note", "Withdrawn.", "rs-1")

	assert.Regexp(t, "^# This record is retracted", f.runCommand("export", "rs-1"))
}

func TestExportNamesUnknownID(t *testing.T) {
	t.Parallel()

	actual := createCommandFixture(t).runFailingCommand("export", "rs-1")

	assert.Equal(t, "Error: load rs-1: no event or strait has this id\n", actual)
}
