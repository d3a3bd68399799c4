package event

import "time"

const (
	dayLength = 24 * time.Hour
	staleAge  = 48 * time.Hour
)

// Occurrence is the part of a Record that SummarizeFronts reads.
type Occurrence struct {
	Front      FrontID
	Origin     Origin
	Status     RecordStatus
	OccurredAt time.Time
}

// GetCountWindowStart returns the start of the seven complete UTC days before now.
func GetCountWindowStart(now time.Time) time.Time {
	return now.UTC().Truncate(dayLength).Add(-7 * dayLength)
}

// SummarizeFronts returns all fronts as of now. occurrences must include those since
// GetCountWindowStart(now), and the newest published one.
func SummarizeFronts(occurrences []Occurrence, now time.Time) []Front {
	windowStart := GetCountWindowStart(now)
	newestPublished, newestImported := findNewestTimes(occurrences)

	fronts := make([]Front, len(frontDefinitions))
	for index, front := range frontDefinitions {
		// The source that has been silent the longest decides whether the counts are stale.
		updatedAt := newestPublished
		for _, occurrence := range occurrences {
			offset := occurrence.OccurredAt.Sub(windowStart)
			if occurrence.Front != front.ID || occurrence.Status != StatusPublished || offset < 0 || offset >= 7*dayLength {
				continue
			}
			front.Counts7d[offset/dayLength]++
			if newest, isImported := newestImported[occurrence.Origin]; isImported && newest.Before(updatedAt) {
				updatedAt = newest
			}
		}
		front.Trend = ComputeTrend(front.Counts7d)
		if now.Sub(updatedAt) >= staleAge {
			front.StaleSince = updatedAt
		}
		fronts[index] = front
	}
	return fronts
}

// findNewestTimes counts an event that an editor replaced or retracted as activity of its importer.
func findNewestTimes(occurrences []Occurrence) (published time.Time, imported map[Origin]time.Time) {
	imported = map[Origin]time.Time{}
	for _, occurrence := range occurrences {
		if occurrence.Status == StatusPublished && occurrence.OccurredAt.After(published) {
			published = occurrence.OccurredAt
		}
		isListed := occurrence.Origin != OriginEditor && occurrence.Status != StatusRemoved
		if isListed && occurrence.OccurredAt.After(imported[occurrence.Origin]) {
			imported[occurrence.Origin] = occurrence.OccurredAt
		}
	}
	return published, imported
}
