package event

import (
	"errors"
	"fmt"
)

// ErrNotFound means that no event or strait has the requested id.
var ErrNotFound = errors.New("no event or strait has this id")

// RecordStatus states whether a stored event is served, and why not.
type RecordStatus string

// Record statuses.
const (
	StatusPublished RecordStatus = "published"
	// StatusRetracted marks an event that an editor withdrew.
	StatusRetracted RecordStatus = "retracted"
	// StatusReplaced marks an imported event that an editor's record with another id describes.
	StatusReplaced RecordStatus = "replaced"
	// StatusRemoved marks an imported event that its publisher no longer lists.
	StatusRemoved RecordStatus = "removed"
)

// Record is a stored event with its publication state.
type Record struct {
	Event Event
	// Origin is the importer that lists the id, or OriginEditor when none does.
	Origin Origin
	// IsEdited is true once an editor has published the id. Imports then leave Event alone.
	IsEdited       bool
	Status         RecordStatus
	RetractionNote string
	// ReplacedBy is the id of the editor's record when Status is StatusReplaced.
	ReplacedBy string
}

// Retract withdraws the record, with note as the reason that readers see.
func (r *Record) Retract(note string) error {
	if r.Status == StatusReplaced {
		return fmt.Errorf("event %q replaces it; retract that id instead", r.ReplacedBy)
	}
	r.Status = StatusRetracted
	r.RetractionNote = note
	return nil
}

// isOverridden reports whether an editor's decision takes precedence over imports of the record.
func (r *Record) isOverridden() bool {
	return r.IsEdited || r.Status == StatusRetracted || r.Status == StatusReplaced
}
