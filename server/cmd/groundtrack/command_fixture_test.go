package main

import (
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/editorial"
	"groundtrack/server/internal/event"
	"groundtrack/server/internal/postgres/postgrestest"
)

var archivedAt = time.Date(2024, time.January, 15, 13, 5, 0, 0, time.UTC)

// clearedVariables keeps the developer's own settings out of the tests.
var clearedVariables = []string{
	"WEBSITE_DIRECTORY=", "PUBLIC_URL=", "IMPORT_SCHEDULE=", "WIKIPEDIA_API_URL=", "EODI_URL=",
	"IOS_APP_ID=", "ANDROID_PACKAGE_NAME=", "ANDROID_CERT_FINGERPRINTS=",
}

// commandFixture runs groundtrack in subprocesses, with a database and a working directory of its own.
type commandFixture struct {
	t                *testing.T
	databaseURL      string
	workingDirectory string
	variables        []string
}

// createCommandFixture returns a commandFixture on an empty, migrated database.
func createCommandFixture(t *testing.T) commandFixture {
	t.Helper()
	return createCommandFixtureOn(t, postgrestest.CreateDatabase(t))
}

func createCommandFixtureOn(t *testing.T, databaseURL string) commandFixture {
	t.Helper()
	f := commandFixture{t: t, databaseURL: databaseURL, workingDirectory: t.TempDir(), variables: clearedVariables}
	return f.withVariables("DATABASE_URL="+databaseURL, "LISTEN_ADDRESS=127.0.0.1:0")
}

// withVariables returns a copy of f whose subprocesses get the NAME=value pairs in variables.
func (f commandFixture) withVariables(variables ...string) commandFixture {
	f.variables = slices.Concat(f.variables, variables)
	return f
}

func (f commandFixture) buildCommand(arguments ...string) *exec.Cmd {
	f.t.Helper()
	executable, err := os.Executable()
	require.NoError(f.t, err)
	command := exec.CommandContext(f.t.Context(), executable, arguments...)
	command.Dir = f.workingDirectory
	command.Env = slices.Concat(os.Environ(), f.variables, []string{runMainVariable + "=1"})
	return command
}

// runCommand returns the standard output of a command that must succeed.
func (f commandFixture) runCommand(arguments ...string) string {
	f.t.Helper()
	command := f.buildCommand(arguments...)
	command.Stderr = f.t.Output()
	output, err := command.Output()
	require.NoError(f.t, err)
	return string(output)
}

// runFailingCommand returns the standard error of a command that must exit with status 1.
func (f commandFixture) runFailingCommand(arguments ...string) string {
	f.t.Helper()
	var output strings.Builder
	command := f.buildCommand(arguments...)
	command.Stderr = &output
	require.EqualError(f.t, command.Run(), "exit status 1")
	return output.String()
}

// writeFile returns name.
func (f commandFixture) writeFile(name, content string) string {
	f.t.Helper()
	require.NoError(f.t, os.WriteFile(filepath.Join(f.workingDirectory, name), []byte(content), 0o600))
	return name
}

// writePublication returns name.
func (f commandFixture) writePublication(name string, publication event.Publication) string {
	f.t.Helper()
	encoded, err := editorial.EncodePublication(publication)
	require.NoError(f.t, err)
	return f.writeFile(name, string(encoded))
}

func (f commandFixture) publishEvents(events ...event.Event) string {
	f.t.Helper()
	return f.runCommand("publish", f.writePublication("events.yaml", event.Publication{Events: events}))
}

func (f commandFixture) publishStrait(strait event.Strait) {
	f.t.Helper()
	f.runCommand("publish", f.writePublication("straits.yaml", event.Publication{Straits: []event.Strait{strait}}))
}

func (f commandFixture) storeImportedEvent(imported event.Event) {
	f.t.Helper()
	batch := event.ImportBatch{Origin: event.OriginWikipedia, Events: []event.Event{imported}}
	_, err := postgrestest.OpenStore(f.t, f.databaseURL).ApplyImport(f.t.Context(), batch)
	require.NoError(f.t, err)
}
