package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"

	"groundtrack/server/internal/event"
)

// LoadStraits returns the statuses that editors have published.
func (s *Store) LoadStraits(ctx context.Context) (event.StraitRecords, error) {
	straits, err := selectStraits(ctx, s.pool)
	return straits, wrapError("load straits", err)
}

func selectStraits(ctx context.Context, db querier) (event.StraitRecords, error) {
	records, err := queryRows(ctx, db, pgx.RowToStructByName[event.StraitRecord],
		`SELECT body AS strait, retracted_at, retraction_note FROM straits`)
	if err != nil {
		return nil, err
	}
	straits := event.StraitRecords{}
	for _, record := range records {
		straits[record.Strait.ID] = record
	}
	return straits, nil
}

func upsertStraits(ctx context.Context, tx pgx.Tx, straits []event.Strait) error {
	batch := &pgx.Batch{}
	for _, strait := range straits {
		batch.Queue(`
			INSERT INTO straits (id, body) VALUES ($1, $2)
			ON CONFLICT (id) DO UPDATE SET body = excluded.body, retracted_at = NULL, retraction_note = ''`,
			strait.ID, strait)
	}
	return tx.SendBatch(ctx, batch).Close()
}

func retractStrait(ctx context.Context, tx pgx.Tx, id, note string, now time.Time) error {
	result, err := tx.Exec(ctx,
		`UPDATE straits SET retracted_at = coalesce(retracted_at, $2), retraction_note = $3 WHERE id = $1`, id, now, note)
	if err != nil {
		return err
	}
	if result.RowsAffected() == 0 {
		return errors.New("no status has been published for this strait")
	}
	return nil
}
