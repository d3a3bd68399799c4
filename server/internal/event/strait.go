package event

import "time"

// StraitStatus is the reported state of shipping through a strait.
type StraitStatus string

// Strait statuses.
const (
	StraitOpen       StraitStatus = "open"
	StraitRestricted StraitStatus = "restricted"
	StraitClosed     StraitStatus = "closed"
	StraitUnknown    StraitStatus = "unknown"
)

// Strait is the status of one shipping strait, as set by an editor.
type Strait struct {
	ID        string       `json:"id"`
	Name      string       `json:"name"`
	Status    StraitStatus `json:"status"`
	ChangedAt time.Time    `json:"changedAt"`
	Note      string       `json:"note"`
	Sources   []Source     `json:"sources,omitempty"`
}

// straitIDs is in display order.
var straitIDs = []string{"hormuz", "bab_el_mandeb", "suez", "turkish_straits", "kerch"}

var straitNames = map[string]string{
	"hormuz":          "Strait of Hormuz",
	"bab_el_mandeb":   "Bab el-Mandeb",
	"suez":            "Suez Canal",
	"turkish_straits": "Turkish Straits",
	"kerch":           "Kerch Strait",
}

// IsStraitID reports whether id names one of the five straits.
func IsStraitID(id string) bool {
	_, found := straitNames[id]
	return found
}

// StraitRecord is the last status that an editor published for a strait.
type StraitRecord struct {
	Strait Strait
	// RetractedAt is nil unless an editor withdrew the status.
	RetractedAt    *time.Time
	RetractionNote string
}

// StraitRecords holds the stored strait statuses by id.
type StraitRecords map[string]StraitRecord

// ListCurrent returns all five straits as readers see them.
func (r StraitRecords) ListCurrent() []Strait {
	straits := make([]Strait, len(straitIDs))
	for index, id := range straitIDs {
		straits[index] = r.GetLastPublished(id)
		if record := r[id]; record.RetractedAt != nil {
			straits[index] = normalizeStrait(Strait{ID: id, Status: StraitUnknown, ChangedAt: *record.RetractedAt, Note: record.RetractionNote})
		}
	}
	return straits
}

// GetLastPublished returns the status last published for id, even if retracted, or else StraitUnknown.
func (r StraitRecords) GetLastPublished(id string) Strait {
	if record, found := r[id]; found {
		return record.Strait
	}
	return normalizeStrait(Strait{ID: id, Status: StraitUnknown, ChangedAt: ArchiveStart})
}

// PublishStrait applies an editor's status.
func (r StraitRecords) PublishStrait(strait Strait) Change {
	strait = normalizeStrait(strait)
	change := Change{ID: strait.ID, Outcome: OutcomeAdded}
	if stored, found := r[strait.ID]; found {
		change.Fields = diffFields(stored.Strait, strait)
		change.Outcome = decideOutcome(stored.RetractedAt != nil, len(change.Fields) == 0)
	}
	if change.Outcome.ModifiesRecord() {
		r[strait.ID] = StraitRecord{Strait: strait}
	}
	return change
}
