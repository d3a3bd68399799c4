package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"groundtrack/server/internal/event"
)

// publicationPlan is what a publication changes and the rows to write for it.
type publicationPlan struct {
	changes []event.Change
	records []event.Record
	straits []event.Strait
}

// Publish applies a validated publication in one transaction.
func (s *Store) Publish(ctx context.Context, publication event.Publication, now time.Time) ([]event.Change, error) {
	var plan publicationPlan
	err := s.runWrite(ctx, func(tx pgx.Tx) (err error) {
		if plan, err = planPublication(ctx, tx, publication, now); err != nil {
			return err
		}
		if err := upsertRecords(ctx, tx, plan.records...); err != nil {
			return err
		}
		return upsertStraits(ctx, tx, plan.straits)
	})
	return plan.changes, wrapError("publish", err)
}

// PreviewPublication returns what Publish would return, and writes nothing.
func (s *Store) PreviewPublication(ctx context.Context, publication event.Publication, now time.Time) ([]event.Change, error) {
	var plan publicationPlan
	err := s.runRead(ctx, func(tx pgx.Tx) (err error) {
		plan, err = planPublication(ctx, tx, publication, now)
		return err
	})
	return plan.changes, wrapError("preview publication", err)
}

func planPublication(ctx context.Context, tx pgx.Tx, publication event.Publication, now time.Time) (publicationPlan, error) {
	ids, dates := listIDsAndDates(publication.Events)
	records, err := selectRecordSet(ctx, tx, ids, dates)
	if err != nil {
		return publicationPlan{}, err
	}
	straits, err := selectStraits(ctx, tx)
	if err != nil {
		return publicationPlan{}, err
	}

	plan := publicationPlan{changes: records.PublishEvents(publication.Events, now)}
	plan.records = records.ListModified()
	for _, strait := range publication.Straits {
		change := straits.PublishStrait(strait)
		plan.changes = append(plan.changes, change)
		if change.Outcome.ModifiesRecord() {
			plan.straits = append(plan.straits, straits[strait.ID].Strait)
		}
	}
	return plan, nil
}

// Retract withdraws the event or strait status with id. Readers see note in its place.
func (s *Store) Retract(ctx context.Context, id, note string, now time.Time) error {
	err := s.runWrite(ctx, func(tx pgx.Tx) error {
		if event.IsStraitID(id) {
			return retractStrait(ctx, tx, id, note, now)
		}
		record, err := selectRecord(ctx, tx, id)
		if err != nil {
			return err
		}
		if err := record.Retract(note); err != nil {
			return err
		}
		return upsertRecords(ctx, tx, record)
	})
	return wrapError("retract "+id, err)
}
