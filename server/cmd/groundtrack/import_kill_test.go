package main

import (
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// killImportInSecondBatch imports 100 pages in a subprocess, and kills it when the transaction of the
// second batch of 50 has written its events but not all of its checkpoints.
func (f importFixture) killImportInSecondBatch() {
	t, ctx := f.t, f.t.Context()
	t.Helper()
	pool, err := pgxpool.New(ctx, f.databaseURL)
	require.NoError(t, err)
	defer pool.Close()

	// This uncommitted row blocks the import when it inserts the same key.
	blocker, err := pool.Begin(ctx)
	require.NoError(t, err)
	defer func() { _ = blocker.Rollback(ctx) }()
	key := "page/" + time.Now().UTC().AddDate(0, 0, -75).Format(time.DateOnly)
	_, err = blocker.Exec(ctx, `INSERT INTO import_state (origin, key, value) VALUES ('wikipedia', $1, '{}')`, key)
	require.NoError(t, err)

	executable, err := os.Executable()
	require.NoError(t, err)
	process := exec.CommandContext(ctx, executable, "import", "--days", "99")
	process.Env = append(os.Environ(), runMainVariable+"=1", "PGAPPNAME=subprocess")
	process.Stderr = t.Output()
	require.NoError(t, process.Start())
	waitForSubprocessSessions(t, pool, `count(*) FILTER (WHERE wait_event = 'transactionid') > 0`)

	require.NoError(t, process.Process.Kill())
	require.Error(t, process.Wait())
	require.NoError(t, blocker.Rollback(ctx))
	waitForSubprocessSessions(t, pool, `count(*) = 0`)
}

// waitForSubprocessSessions waits until the SQL aggregate condition holds for the subprocess's database sessions.
func waitForSubprocessSessions(t *testing.T, pool *pgxpool.Pool, condition string) {
	t.Helper()
	query := `SELECT ` + condition + ` FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'subprocess'`
	require.Eventually(t, func() bool {
		var isSatisfied bool
		return pool.QueryRow(t.Context(), query).Scan(&isSatisfied) == nil && isSatisfied
	}, time.Minute, 10*time.Millisecond, query)
}

func TestKilledImportKeepsOnlyCompleteBatches(t *testing.T) {
	fixture := createImportFixture(t)

	fixture.killImportInSecondBatch()

	assert.Equal(t, 50, fixture.countEvents())
}

func TestImportResumesAfterKill(t *testing.T) {
	fixture := createImportFixture(t)
	fixture.killImportInSecondBatch()

	actual, err := fixture.runImport("--days", "99")

	require.NoError(t, err)
	assert.Contains(t, actual, "wikipedia: 50 added, 0 changed, 0 removed, 0 unchanged")
}
