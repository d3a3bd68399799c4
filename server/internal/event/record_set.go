package event

import (
	"maps"
	"slices"
	"time"
)

// RecordSet applies publications and imports to stored records and tracks which ones must be written back.
type RecordSet struct {
	records     map[string]Record
	modifiedIDs map[string]bool
}

// NewRecordSet wraps stored, which must hold the records that share an id with an incoming event,
// and all records of each date on which an editor's record can replace an imported one.
func NewRecordSet(stored []Record) *RecordSet {
	set := &RecordSet{records: make(map[string]Record, len(stored)), modifiedIDs: map[string]bool{}}
	for _, record := range stored {
		set.records[record.Event.ID] = record
	}
	return set
}

// ListModified returns the records that differ from the stored ones, ordered by id.
func (s *RecordSet) ListModified() []Record {
	modified := make([]Record, 0, len(s.modifiedIDs))
	for _, id := range slices.Sorted(maps.Keys(s.modifiedIDs)) {
		modified = append(modified, s.records[id])
	}
	return modified
}

// PublishEvents applies editors' events. It returns one Change for each, then one for each replaced import.
func (s *RecordSet) PublishEvents(events []Event, now time.Time) []Change {
	changes := make([]Change, 0, len(events))
	for _, e := range events {
		changes = append(changes, s.publishEvent(normalizeEvent(e), now))
	}
	return append(changes, s.replaceImportedDuplicates()...)
}

func (s *RecordSet) publishEvent(e Event, now time.Time) Change {
	stored, found := s.records[e.ID]
	if !found {
		s.putRecord(Record{Event: e, Origin: OriginEditor, IsEdited: true, Status: StatusPublished})
		return Change{ID: e.ID, Outcome: OutcomeAdded}
	}

	fields := diffFields(stored.Event, e)
	isIdentical := len(fields) == 0
	outcome := decideOutcome(stored.Status == StatusRetracted, isIdentical)
	if outcome == OutcomeUnchanged && !stored.IsEdited {
		outcome = OutcomeLocked
	}
	if isIdentical {
		e.UpdatedAt = stored.Event.UpdatedAt
	} else if !e.UpdatedAt.After(stored.Event.UpdatedAt) {
		e.UpdatedAt = normalizeTime(now)
	}
	if outcome.ModifiesRecord() {
		s.putRecord(Record{Event: e, Origin: stored.Origin, IsEdited: true, Status: StatusPublished})
	}
	return Change{ID: e.ID, Outcome: outcome, Fields: fields}
}

// ApplyImport applies batch without undoing any editor's correction, replacement or retraction.
func (s *RecordSet) ApplyImport(batch ImportBatch) ImportCounts {
	var counts ImportCounts
	for _, id := range batch.RemovedIDs {
		if stored := s.records[id]; stored.Origin == batch.Origin && stored.Status == StatusPublished && !stored.IsEdited {
			stored.Status = StatusRemoved
			s.putRecord(stored)
			counts.Removed++
		}
	}

	outcomes := make([]Outcome, len(batch.Events))
	for index, e := range batch.Events {
		outcomes[index] = s.importEvent(normalizeEvent(e), batch.Origin)
	}
	s.replaceImportedDuplicates()

	for index, e := range batch.Events {
		switch record := s.records[e.ID]; {
		case record.isOverridden():
			counts.Overridden++
		case outcomes[index] == OutcomeAdded:
			counts.Added++
		case outcomes[index] == OutcomeChanged:
			counts.Changed++
		default:
			counts.Unchanged++
		}
	}
	return counts
}

func (s *RecordSet) importEvent(e Event, origin Origin) Outcome {
	stored, found := s.records[e.ID]
	imported := Record{Event: e, Origin: origin, Status: StatusPublished}
	switch {
	case !found || stored.Status == StatusRemoved:
		s.putRecord(imported)
		return OutcomeAdded
	case stored.Origin == OriginEditor:
		// The editor's record replaces this import by id, so it must not also replace another by URL.
		stored.Origin = origin
		s.putRecord(stored)
		return OutcomeUnchanged
	case stored.isOverridden() || len(diffFields(stored.Event, e)) == 0:
		return OutcomeUnchanged
	default:
		s.putRecord(imported)
		return OutcomeChanged
	}
}

func (s *RecordSet) putRecord(record Record) {
	s.records[record.Event.ID] = record
	s.modifiedIDs[record.Event.ID] = true
}
