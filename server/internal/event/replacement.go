package event

import (
	"maps"
	"slices"
)

// citation identifies the use of one report for one front and day.
type citation struct {
	date  string
	front FrontID
	url   string
}

// replaceImportedDuplicates hides each imported event that is the only one to share a citation with
// an editor's record. One report often covers several strikes, so a shared citation replaces nothing.
func (s *RecordSet) replaceImportedDuplicates() []Change {
	var editorEvents []Event
	importedIDs := map[citation][]string{}
	for _, id := range slices.Sorted(maps.Keys(s.records)) {
		switch record := s.records[id]; {
		case record.Origin == OriginEditor:
			editorEvents = append(editorEvents, record.Event)
		case record.Status != StatusRemoved:
			for _, key := range listCitations(record.Event) {
				importedIDs[key] = append(importedIDs[key], id)
			}
		}
	}

	var changes []Change
	for _, e := range editorEvents {
		for _, key := range listCitations(e) {
			if len(importedIDs[key]) != 1 {
				continue
			}
			if imported := s.records[importedIDs[key][0]]; !imported.isOverridden() {
				imported.Status = StatusReplaced
				imported.ReplacedBy = e.ID
				s.putRecord(imported)
				changes = append(changes, Change{ID: imported.Event.ID, Outcome: OutcomeReplaced, ReplacedBy: e.ID})
			}
		}
	}
	return changes
}

func listCitations(e Event) []citation {
	var citations []citation
	for _, source := range e.Sources {
		if key := (citation{date: e.Date(), front: e.Theater, url: source.URL}); !slices.Contains(citations, key) {
			citations = append(citations, key)
		}
	}
	return citations
}
