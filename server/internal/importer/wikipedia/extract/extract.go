// Package extract turns a list item of a Current events day page into an event, by rules held in phrase tables.
// It prefers leaving an item out, or unlocated, to getting it wrong. docs/extraction.md describes the rules.
package extract

import (
	"cmp"
	"slices"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer/wikipedia/wikitext"
)

// Geotag is an article's primary coordinate as the MediaWiki API gives it. Dim is the object's size in metres.
type Geotag struct {
	Lat     float64 `json:"lat"`
	Lon     float64 `json:"lon"`
	Type    string  `json:"type,omitempty"`
	Dim     string  `json:"dim,omitempty"`
	Country string  `json:"country,omitempty"`
}

// SkipReason states why an item is not an event.
type SkipReason string

// Skip reasons.
const (
	NotSkipped        SkipReason = ""
	SkipUncited       SkipReason = "no citation"
	SkipOtherConflict SkipReason = "other conflict"
	SkipFollowUp      SkipReason = "follow-up or statistic"
	SkipNoAction      SkipReason = "no physical action"
	SkipUnspecific    SkipReason = "no detail for a title"
)

// ListLocationTitles returns the articles whose geotags BuildEvent can use for item, or nil when item is not an event.
func ListLocationTitles(item wikitext.Item) []string {
	parsed, reason := parseReport(item)
	if reason != NotSkipped {
		return nil
	}
	var titles []string
	for _, candidate := range parsed.candidates {
		if candidate.scale < scaleCountry && !slices.Contains(titles, candidate.title) {
			titles = append(titles, candidate.title)
		}
	}
	return titles
}

// BuildEvent returns the event that item reports, without ID, times, Sources and Attribution, or the reason to skip item.
// geotags is keyed by the titles from ListLocationTitles; an article without coordinates has no entry.
func BuildEvent(item wikitext.Item, geotags map[string]Geotag) (event.Event, SkipReason) {
	parsed, reason := parseReport(item)
	if reason != NotSkipped {
		return event.Event{}, reason
	}
	located := parsed.locateAction(geotags)
	built := event.Event{
		Theater:        located.front,
		Title:          located.buildTitle(),
		Summary:        item.Text,
		LocationName:   located.formatLocationName(),
		Severity:       located.rateSeverity(),
		Kind:           located.weapon.kind,
		CasualtiesText: located.findCasualties(),
		Interception:   located.buildPosition(located.interceptionSite),
		Impact:         located.buildPosition(located.impactSite),
	}
	built.Launch = located.buildLaunch(cmp.Or(built.Impact, built.Interception))
	built.Hardware = located.listHardware(built)
	return built, NotSkipped
}
