package eodi

import (
	"slices"
	"time"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer"
)

// maxRemovalCount is the largest number of events that one document can remove.
// A document that lacks more is treated as truncated.
const maxRemovalCount = 10

// selectBulletins returns the bulletins that contribute to an event, and counts the others as skipped.
func selectBulletins(job *importer.Job, bulletins []bulletin) []bulletin {
	var selected []bulletin
	for _, b := range bulletins {
		switch {
		case b.Shift.EndDate.Before(job.FirstDay):
			job.CountSkipped(skipTooOld)
		case b.IncludedIn != "" || b.OverlapsWith != "":
			job.CountSkipped(skipDuplicate)
		case b.Downed.value <= 0 && b.Launched.Total.value <= 0:
			job.CountSkipped(skipNoCount)
		case getPeriodEnd(b).After(job.Now):
			job.CountSkipped(skipUnfinished)
		default:
			selected = append(selected, b)
		}
	}
	return selected
}

// findNextPeriodEnd returns the earliest period end after now, or the zero time if there is none.
func findNextPeriodEnd(bulletins []bulletin, now time.Time) time.Time {
	var next time.Time
	for _, b := range bulletins {
		if end := getPeriodEnd(b); end.After(now) && (next.IsZero() || end.Before(next)) {
			next = end.Time
		}
	}
	return next
}

// listRemovedIDs returns the IDs in importedTimes that listedEvents lacks. Only a gap between the oldest and the
// newest listed event is a removal, so an outdated copy of the document or a shorter import range removes nothing.
func listRemovedIDs(job *importer.Job, importedTimes map[string]time.Time, listedEvents []event.Event) []string {
	if len(listedEvents) == 0 {
		return nil
	}
	isListed := map[string]bool{}
	for _, e := range listedEvents {
		isListed[e.ID] = true
	}
	oldest := slices.MinFunc(listedEvents, event.CompareByTime).OccurredAt
	newest := slices.MaxFunc(listedEvents, event.CompareByTime).OccurredAt

	var removedIDs []string
	for id, occurredAt := range importedTimes {
		if !isListed[id] && occurredAt.After(job.FirstDay) && occurredAt.After(oldest) && occurredAt.Before(newest) {
			removedIDs = append(removedIDs, id)
		}
	}
	if len(removedIDs) > maxRemovalCount {
		job.Logger.Warn("kept events that the document no longer lists", "count", len(removedIDs), "limit", maxRemovalCount)
		return nil
	}
	return removedIDs
}
