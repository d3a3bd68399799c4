// Package event defines the records that the server publishes and the rules that they follow.
package event

import (
	"cmp"
	"time"
)

// Kind is the type of weapon or action.
type Kind string

// Event kinds.
const (
	KindMissile   Kind = "missile"
	KindDrone     Kind = "drone"
	KindArtillery Kind = "artillery"
	KindAirstrike Kind = "airstrike"
	KindNaval     Kind = "naval"
	KindGround    Kind = "ground"
	KindOther     Kind = "other"
)

// TimePrecision states how much of OccurredAt was reported. The zero value means PrecisionMinute.
type TimePrecision string

// Time precisions.
const (
	PrecisionMinute TimePrecision = "minute"
	PrecisionDay    TimePrecision = "day"
)

// HardwareType selects the icon of a Hardware record.
type HardwareType string

// Hardware types.
const (
	HardwareLauncher   HardwareType = "launcher"
	HardwareShip       HardwareType = "ship"
	HardwareAircraft   HardwareType = "aircraft"
	HardwareAirDefence HardwareType = "airDefence"
)

// Event is the summary of one reported action.
type Event struct {
	ID             string        `json:"id"`
	Theater        FrontID       `json:"theater"`
	OccurredAt     time.Time     `json:"occurredAt"`
	TimePrecision  TimePrecision `json:"timePrecision,omitempty"`
	ReportedAt     time.Time     `json:"reportedAt"`
	Title          string        `json:"title"`
	Summary        string        `json:"summary"`
	LocationName   string        `json:"locationName,omitempty"`
	Severity       int           `json:"severity"`
	Kind           Kind          `json:"kind"`
	CasualtiesText *string       `json:"casualtiesText"`
	Launch         *Position     `json:"launch"`
	Interception   *Position     `json:"interception"`
	Impact         *Position     `json:"impact"`
	Hardware       []Hardware    `json:"hardware"`
	Sources        []Source      `json:"sources"`
	Attribution    *Attribution  `json:"attribution,omitempty"`
	CorrectionNote string        `json:"correctionNote,omitempty"`
	UpdatedAt      time.Time     `json:"updatedAt"`
}

// Position is a launch, interception or impact point in degrees.
type Position struct {
	Lat         float64 `json:"lat"`
	Lon         float64 `json:"lon"`
	Estimated   bool    `json:"estimated"`
	Description string  `json:"description,omitempty"`
}

// Hardware is a launcher, ship, aircraft or battery that a report names.
type Hardware struct {
	Type      HardwareType `json:"type"`
	Label     string       `json:"label"`
	Lat       float64      `json:"lat"`
	Lon       float64      `json:"lon"`
	Estimated bool         `json:"estimated"`
	Side      *string      `json:"side"`
}

// Source is a published report. Headline is empty when unknown.
type Source struct {
	Outlet      string    `json:"outlet"`
	Headline    string    `json:"headline"`
	URL         string    `json:"url"`
	PublishedAt time.Time `json:"publishedAt"`
}

// Attribution credits the data set that a record came from.
type Attribution struct {
	Name    string `json:"name"`
	URL     string `json:"url"`
	License string `json:"license"`
}

// Date returns the UTC archive day of the event as YYYY-MM-DD.
func (e Event) Date() string {
	return e.OccurredAt.UTC().Format(time.DateOnly)
}

// CompareByTime orders events by OccurredAt, then ReportedAt, then ID, ascending.
func CompareByTime(a, b Event) int {
	return cmp.Or(a.OccurredAt.Compare(b.OccurredAt), a.ReportedAt.Compare(b.ReportedAt), cmp.Compare(a.ID, b.ID))
}
