package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"

	"groundtrack/server/internal/event"
)

// An event's earlier dates count as changed, because a correction can move it to another day.
const selectChangedDatesSQL = `
	SELECT to_char(occurred_on, 'YYYY-MM-DD')
	FROM revisions
	WHERE occurred_on IS NOT NULL AND record_id IN (SELECT record_id FROM revisions WHERE number > $1)
	GROUP BY occurred_on`

// LoadLatestRevision returns a number that grows with each change to an event or strait, starting from 0.
func (s *Store) LoadLatestRevision(ctx context.Context) (int64, error) {
	var revision int64
	err := s.pool.QueryRow(ctx, `SELECT coalesce(max(number), 0) FROM revisions`).Scan(&revision)
	return revision, wrapError("load latest revision", err)
}

// LoadChangedDays calls visitDay with all records of each day that changed after sinceRevision.
// All days reflect the same committed state. A day that lost its last record has none.
func (s *Store) LoadChangedDays(ctx context.Context, sinceRevision int64, visitDay func(date string, records []event.Record)) error {
	err := s.runRead(ctx, func(tx pgx.Tx) error {
		dates, err := queryRows(ctx, tx, pgx.RowTo[string], selectChangedDatesSQL, sinceRevision)
		if err != nil {
			return err
		}
		batch := &pgx.Batch{}
		for _, date := range dates {
			batch.Queue(selectRecordsSQL+`WHERE occurred_on = $1`, date).Query(func(rows pgx.Rows) error {
				records, err := pgx.CollectRows(rows, scanRecord)
				if err != nil {
					return err
				}
				visitDay(date, records)
				return nil
			})
		}
		return tx.SendBatch(ctx, batch).Close()
	})
	return wrapError("load changed days", err)
}
