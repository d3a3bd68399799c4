package event

import "encoding/json"

// Origin names where a record came from.
type Origin string

// Origins.
const (
	OriginEditor    Origin = "editor"
	OriginWikipedia Origin = "wikipedia"
	OriginEODI      Origin = "eodi"
)

// ImportBatch is a set of changes from one importer that is applied whole or not at all.
type ImportBatch struct {
	Origin Origin
	// Events are inserted or replaced. One that differs only in UpdatedAt is left as stored.
	Events []Event
	// RemovedIDs are events that the publisher no longer lists.
	RemovedIDs []string
	// State holds the importer's own checkpoints by key, stored in the same transaction.
	State map[string]json.RawMessage
}

// ImportCounts reports what applying an ImportBatch did.
type ImportCounts struct {
	Added     int
	Changed   int
	Removed   int
	Unchanged int
	// Overridden counts events that an editor's record or retraction hides.
	Overridden int
}
