package main

import (
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
)

func TestListShowsOriginAndStatusOldestFirst(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	imported := eventtest.BuildEvent("wp-1", archivedAt)
	f.storeImportedEvent(imported)
	f.publishEvents(eventtest.BuildEvent("rs-1", archivedAt.AddDate(0, 0, 1)), imported)
	f.runCommand("retract", "--note", "Withdrawn.", "rs-1")

	actual := f.runCommand("list", "--date", "2024")

	assert.Equal(t, []string{
		"ID    DATE        FRONT    ORIGIN            STATUS     TITLE\n",
		"wp-1  2024-01-15  red_sea  wikipedia+editor  published  Missile strikes a cargo ship\n",
		"rs-1  2024-01-16  red_sea  editor            retracted  Missile strikes a cargo ship\n",
	}, slices.Collect(strings.Lines(actual)))
}

func TestListFiltersEvents(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	inSudan := eventtest.BuildEvent("event-sudan", archivedAt.AddDate(0, 0, 1))
	inSudan.Theater = event.FrontSudan
	f.publishEvents(eventtest.BuildEvent("event-january", archivedAt), inSudan, eventtest.BuildEvent("event-march", archivedAt.AddDate(0, 2, 0)))
	idPattern := regexp.MustCompile(`event-\w+`)

	for arguments, expected := range map[string][]string{
		"list --date 2024-01":                 {"event-january", "event-sudan"},
		"list --date 2024-03-15":              {"event-march"},
		"list --front sudan":                  {"event-sudan"},
		"list --front red_sea --date 2024-01": {"event-january"},
		"list --date 2025":                    nil,
	} {
		assert.Equal(t, expected, idPattern.FindAllString(f.runCommand(strings.Fields(arguments)...), -1), arguments)
	}
}

func TestListNamesInvalidFilter(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)

	assert.Contains(t, f.runFailingCommand("list", "--date", "15/01/2024"), `--date must be YYYY, YYYY-MM or YYYY-MM-DD, got "15/01/2024"`)
	assert.Regexp(t, `--front must be one of .*red_sea.*, got "Red Sea"`, f.runFailingCommand("list", "--front", "Red Sea"))
}
