package wikipedia

import (
	"slices"
	"time"

	"groundtrack/server/internal/importer"
)

// dayPage is the Current events page of one UTC day.
type dayPage struct {
	day        time.Time
	checkpoint pageCheckpoint
}

// pageCheckpoint is what earlier imports saw on a page. It is the zero value until the page is first read.
type pageCheckpoint struct {
	// RevisionID is 0 if the page was missing or unreadable.
	RevisionID int64          `json:"revisionId"`
	BuildID    string         `json:"buildId"`
	Items      []*trackedItem `json:"items,omitempty"`
}

// loadPages returns the pages in job's range with their checkpoints, newest first.
func loadPages(job *importer.Job) ([]*dayPage, error) {
	var pages []*dayPage
	for day := job.Now.Truncate(24 * time.Hour); !day.Before(job.FirstDay); day = day.AddDate(0, 0, -1) {
		page := &dayPage{day: day}
		if err := job.LoadCheckpoint(page.formatCheckpointKey(), &page.checkpoint); err != nil {
			return nil, err
		}
		pages = append(pages, page)
	}
	return pages, nil
}

func (p *dayPage) formatCheckpointKey() string {
	return "page/" + p.day.Format(time.DateOnly)
}

func (p *dayPage) formatTitle() string {
	return "Portal:Current events/" + p.day.Format("2006 January 2")
}

func listTitles(pages []*dayPage) []string {
	titles := make([]string, len(pages))
	for index, page := range pages {
		titles[index] = page.formatTitle()
	}
	return titles
}

// isDue reports whether the page must be read even if its revision is unchanged.
func (p *dayPage) isDue(job *importer.Job) bool {
	hasDueEdit := slices.ContainsFunc(p.checkpoint.Items, func(item *trackedItem) bool { return item.hasDueEdit(job.Now) })
	return hasDueEdit || p.checkpoint.BuildID != job.BuildID
}

// applyRevision updates the page's checkpoint with the candidates found in current, and adds to batch the events
// and removals that have passed the publication delay.
func (p *dayPage) applyRevision(job *importer.Job, current revision, candidates []*candidate, batch *importer.Batch) {
	matches, unmatched := matchCandidates(p.checkpoint.Items, candidates)
	for _, added := range unmatched {
		item := &trackedItem{ID: buildEventID(p.day, added, p.checkpoint.Items), FirstSeenAt: current.Timestamp}
		p.checkpoint.Items = append(p.checkpoint.Items, item)
		matches[item] = added
	}

	for _, item := range p.checkpoint.Items {
		match := matches[item]
		item.recordRevision(current, match)
		if item.hasDueEdit(job.Now) {
			item.Published = item.Latest
			if match == nil {
				batch.RemovedIDs = append(batch.RemovedIDs, item.ID)
			}
		}
		if item.hasPendingEdit() {
			job.CountSkipped(skipPending)
		} else if match != nil {
			batch.Events = append(batch.Events, completeEvent(match, item, p.day))
		}
	}

	// A removed item stays tracked, so that it keeps its ID, and any retraction, if it is restored.
	p.checkpoint.Items = slices.DeleteFunc(p.checkpoint.Items, (*trackedItem).isRevertedAddition)
	p.checkpoint.RevisionID = current.ID
}
