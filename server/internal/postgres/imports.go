package postgres

import (
	"context"
	"encoding/json"
	"time"

	"github.com/jackc/pgx/v5"

	"groundtrack/server/internal/event"
)

const unlockTimeout = 5 * time.Second

// ApplyImport stores the validated events, removals and state of batch in one transaction.
func (s *Store) ApplyImport(ctx context.Context, batch event.ImportBatch) (event.ImportCounts, error) {
	var counts event.ImportCounts
	err := s.runWrite(ctx, func(tx pgx.Tx) error {
		ids, dates := listIDsAndDates(batch.Events)
		editorDates, err := queryRows(ctx, tx, pgx.RowTo[string],
			`SELECT DISTINCT to_char(occurred_on, 'YYYY-MM-DD') FROM events WHERE origin = 'editor' AND occurred_on = ANY($1)`, dates)
		if err != nil {
			return err
		}
		records, err := selectRecordSet(ctx, tx, append(ids, batch.RemovedIDs...), editorDates)
		if err != nil {
			return err
		}
		counts = records.ApplyImport(batch)
		if err := upsertRecords(ctx, tx, records.ListModified()...); err != nil {
			return err
		}
		return saveImportState(ctx, tx, batch.Origin, batch.State)
	})
	if err != nil {
		return event.ImportCounts{}, wrapError("apply import from "+string(batch.Origin), err)
	}
	return counts, nil
}

func saveImportState(ctx context.Context, tx pgx.Tx, origin event.Origin, state map[string]json.RawMessage) error {
	batch := &pgx.Batch{}
	for key, value := range state {
		batch.Queue(`
			INSERT INTO import_state (origin, key, value) VALUES ($1, $2, $3)
			ON CONFLICT (origin, key) DO UPDATE SET value = excluded.value`, origin, key, value)
	}
	return tx.SendBatch(ctx, batch).Close()
}

// LoadImportState returns the latest value of every key that batches from origin have stored.
func (s *Store) LoadImportState(ctx context.Context, origin event.Origin) (map[string]json.RawMessage, error) {
	var state map[string]json.RawMessage
	err := s.pool.QueryRow(ctx,
		`SELECT coalesce(json_object_agg(key, value), '{}') FROM import_state WHERE origin = $1`, origin).Scan(&state)
	return state, wrapError("load import state of "+string(origin), err)
}

// TryLockImport takes the lock that lets one process import at a time, without waiting.
// When acquired is true, the caller must call release. PostgreSQL frees the lock if the process dies.
func (s *Store) TryLockImport(ctx context.Context) (release func(), acquired bool, err error) {
	// The lock belongs to a session, so it gets a connection that the pool cannot recycle.
	connection, err := pgx.ConnectConfig(ctx, s.pool.Config().ConnConfig)
	if err != nil {
		return nil, false, wrapError("lock import", err)
	}
	release = func() {
		unlockCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), unlockTimeout)
		defer cancel()
		// Closing frees the lock too, but only after release has returned.
		_, _ = connection.Exec(unlockCtx, `SELECT pg_advisory_unlock_all()`)
		_ = connection.Close(unlockCtx)
	}
	err = connection.QueryRow(ctx, `SELECT pg_try_advisory_lock($1)`, importLockKey).Scan(&acquired)
	if err != nil || !acquired {
		release()
		return nil, false, wrapError("lock import", err)
	}
	return release, true, nil
}
