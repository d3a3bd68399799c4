package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"

	"groundtrack/server/internal/event"
)

// EventFilter selects events. An empty field matches all.
type EventFilter struct {
	// DatePrefix is YYYY, YYYY-MM or YYYY-MM-DD.
	DatePrefix string
	Front      event.FrontID
}

// EventListing is one line of the editors' list.
type EventListing struct {
	ID       string
	Date     string
	Front    event.FrontID
	Origin   event.Origin
	IsEdited bool
	Status   event.RecordStatus
	Title    string
}

// ListEvents returns the events of any status that match filter, oldest first.
func (s *Store) ListEvents(ctx context.Context, filter EventFilter) ([]EventListing, error) {
	listings, err := queryRows(ctx, s.pool, pgx.RowToStructByName[EventListing], `
		SELECT id, date, body ->> 'theater' AS front, origin, is_edited, status, body ->> 'title' AS title
		FROM events, to_char(occurred_on, 'YYYY-MM-DD') AS date
		WHERE starts_with(date, $1) AND $2 IN ('', body ->> 'theater')
		ORDER BY occurred_on, body ->> 'occurredAt', id`, filter.DatePrefix, filter.Front)
	return listings, wrapError("list events", err)
}
