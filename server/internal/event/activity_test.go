package event_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event"
)

func buildOccurrence(front event.FrontID, origin event.Origin, ageHours int) event.Occurrence {
	return event.Occurrence{Front: front, Origin: origin, Status: event.StatusPublished, OccurredAt: subtractHours(ageHours)}
}

func subtractHours(hours int) time.Time {
	return now.Add(-time.Duration(hours) * time.Hour)
}

func summarizeUkraine(occurrences ...event.Occurrence) event.Front {
	return event.SummarizeFronts(occurrences, now)[slices.Index(event.ListFrontIDs(), event.FrontUkraine)]
}

func TestCountsCoverSevenCompleteDays(t *testing.T) {
	hoursSinceMidnight := now.Hour()

	actual := summarizeUkraine(
		buildOccurrence(event.FrontUkraine, event.OriginEditor, hoursSinceMidnight),
		buildOccurrence(event.FrontUkraine, event.OriginEditor, hoursSinceMidnight+1),
		buildOccurrence(event.FrontUkraine, event.OriginEditor, hoursSinceMidnight+24),
		buildOccurrence(event.FrontUkraine, event.OriginEditor, hoursSinceMidnight+7*24),
		buildOccurrence(event.FrontUkraine, event.OriginEditor, hoursSinceMidnight+7*24+1),
	)

	assert.Equal(t, [7]int{1, 0, 0, 0, 0, 0, 2}, actual.Counts7d)
}

func TestCountsExcludeRetractedEvents(t *testing.T) {
	retracted := buildOccurrence(event.FrontUkraine, event.OriginEditor, 24)
	retracted.Status = event.StatusRetracted

	assert.Zero(t, summarizeUkraine(retracted).Counts7d)
}

func TestStaleSince(t *testing.T) {
	const ukraine, sudan = event.FrontUkraine, event.FrontSudan
	const editor, wikipedia, eodi = event.OriginEditor, event.OriginWikipedia, event.OriginEODI
	for name, test := range map[string]struct {
		occurrences []event.Occurrence
		expected    time.Time
	}{
		"absent on an empty server": {},
		"absent after 47 hours": {
			occurrences: []event.Occurrence{buildOccurrence(ukraine, eodi, 47)},
		},
		"set when one of two importers is silent for 48 hours": {
			occurrences: []event.Occurrence{buildOccurrence(ukraine, eodi, 48), buildOccurrence(ukraine, wikipedia, 20)},
			expected:    subtractHours(48),
		},
		"absent when the importer is active on another front": {
			occurrences: []event.Occurrence{buildOccurrence(ukraine, wikipedia, 100), buildOccurrence(sudan, wikipedia, 1)},
		},
		"absent when the silent importer did not feed the front": {
			occurrences: []event.Occurrence{buildOccurrence(sudan, eodi, 100), buildOccurrence(ukraine, wikipedia, 20)},
		},
		"absent when only editors are silent": {
			occurrences: []event.Occurrence{buildOccurrence(ukraine, editor, 100), buildOccurrence(sudan, wikipedia, 1)},
		},
		"set on every front when the whole server is silent": {
			occurrences: []event.Occurrence{buildOccurrence(sudan, editor, 1000)},
			expected:    subtractHours(1000),
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, summarizeUkraine(test.occurrences...).StaleSince)
		})
	}
}

func TestReplacedEventCountsAsImporterActivity(t *testing.T) {
	replaced := buildOccurrence(event.FrontUkraine, event.OriginEODI, 1)
	replaced.Status = event.StatusReplaced

	actual := summarizeUkraine(
		buildOccurrence(event.FrontUkraine, event.OriginEODI, 100),
		replaced,
		buildOccurrence(event.FrontUkraine, event.OriginEditor, 1),
	)

	assert.Zero(t, actual.StaleSince)
}
