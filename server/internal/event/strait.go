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
