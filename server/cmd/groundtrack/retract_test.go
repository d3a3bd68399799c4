package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
)

func TestRunningServerShowsRetractionNote(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	f.publishEvents(eventtest.BuildEvent("rs-1", archivedAt))
	server := f.startServer()

	f.runCommand("retract", "--note", "The outlet withdrew its report.", "rs-1")

	assert.Contains(t, server.waitForStatus("/events/rs-1.json", http.StatusGone).body, "The outlet withdrew its report.")
}

func TestRetractReturnsStraitToUnknown(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	f.publishStrait(eventtest.BuildStrait(event.StraitClosed, archivedAt))

	f.runCommand("retract", "--note", "The report was withdrawn.", "suez")

	assert.Regexp(t, `\nsuez +unknown `, f.runCommand("list"))
}

func TestRetractionSurvivesRepublishedFile(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	e := eventtest.BuildEvent("rs-1", archivedAt)
	f.publishEvents(e)
	f.runCommand("retract", "--note", "Withdrawn.", "rs-1")

	assert.Equal(t, "rs-1: still retracted\nPublished: 1 still retracted.\n", f.publishEvents(e))
}

func TestRetractNamesInvalidArgument(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)

	for expected, arguments := range map[string][]string{
		`"note" not set`:                 {"retract", "rs-1"},
		"note is required":               {"retract", "--note", " ", "rs-1"},
		"no event or strait has this id": {"retract", "--note", "Withdrawn.", "unknown"},
	} {
		assert.Contains(t, f.runFailingCommand(arguments...), expected)
	}
}
