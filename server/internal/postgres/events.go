package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"

	"groundtrack/server/internal/event"
)

const selectRecordsSQL = `SELECT body, origin, is_edited, status, retraction_note, coalesce(replaced_by, '') FROM events `

const upsertRecordSQL = `
	INSERT INTO events (id, occurred_on, origin, is_edited, status, retraction_note, replaced_by, body)
	VALUES ($1, $2, $3, $4, $5, $6, nullif($7, ''), $8)
	ON CONFLICT (id) DO UPDATE SET
		occurred_on = excluded.occurred_on,
		origin = excluded.origin,
		is_edited = excluded.is_edited,
		status = excluded.status,
		retraction_note = excluded.retraction_note,
		replaced_by = excluded.replaced_by,
		body = excluded.body`

// LoadRecord returns the event with id, whatever its status. The error wraps event.ErrNotFound if there is none.
func (s *Store) LoadRecord(ctx context.Context, id string) (event.Record, error) {
	record, err := selectRecord(ctx, s.pool, id)
	return record, wrapError("load "+id, err)
}

func selectRecord(ctx context.Context, db querier, id string) (event.Record, error) {
	records, err := queryRows(ctx, db, scanRecord, selectRecordsSQL+`WHERE id = $1`, id)
	if err != nil {
		return event.Record{}, err
	}
	if len(records) == 0 {
		return event.Record{}, event.ErrNotFound
	}
	return records[0], nil
}

func selectRecordSet(ctx context.Context, tx pgx.Tx, ids, dates []string) (*event.RecordSet, error) {
	records, err := queryRows(ctx, tx, scanRecord, selectRecordsSQL+`WHERE id = ANY($1) OR occurred_on = ANY($2)`, ids, dates)
	if err != nil {
		return nil, err
	}
	return event.NewRecordSet(records), nil
}

func scanRecord(row pgx.CollectableRow) (event.Record, error) {
	var record event.Record
	err := row.Scan(&record.Event, &record.Origin, &record.IsEdited, &record.Status, &record.RetractionNote, &record.ReplacedBy)
	return record, err
}

func upsertRecords(ctx context.Context, tx pgx.Tx, records ...event.Record) error {
	batch := &pgx.Batch{}
	for _, record := range records {
		batch.Queue(upsertRecordSQL, record.Event.ID, record.Event.Date(), record.Origin, record.IsEdited,
			record.Status, record.RetractionNote, record.ReplacedBy, record.Event)
	}
	return tx.SendBatch(ctx, batch).Close()
}

func listIDsAndDates(events []event.Event) (ids, dates []string) {
	for _, e := range events {
		ids = append(ids, e.ID)
		dates = append(dates, e.Date())
	}
	return ids, dates
}
