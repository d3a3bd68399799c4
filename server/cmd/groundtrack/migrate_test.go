package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event/eventtest"
	"groundtrack/server/internal/postgres/postgrestest"
)

func TestMigratePreparesEmptyDatabase(t *testing.T) {
	t.Parallel()
	f := createCommandFixtureOn(t, postgrestest.CreateEmptyDatabase(t))
	require.Contains(t, f.runFailingCommand("list"), `run "groundtrack migrate"`)

	f.runCommand("migrate")

	assert.Contains(t, f.publishEvents(eventtest.BuildEvent("rs-1", archivedAt)), "1 added")
}
