package wikipedia

import (
	"context"
	"slices"
	"time"

	"groundtrack/server/internal/importer"
)

// Each import compares the revision IDs of the newest pages and, round-robin, of some older pages.
const (
	recentCheckCount = maxTitleCount
	olderCheckCount  = 2 * maxTitleCount
	// cursorKey stores the day of the older page that was compared last.
	cursorKey = "cursor"
)

// selectPages returns the pages that job must read, newest first: those that are due and those found edited.
// It also returns the new value for cursorKey.
func (s *Source) selectPages(ctx context.Context, job *importer.Job) ([]*dayPage, time.Time, error) {
	var cursor time.Time
	if err := job.LoadCheckpoint(cursorKey, &cursor); err != nil {
		return nil, time.Time{}, err
	}
	pages, err := loadPages(job)
	if err != nil {
		return nil, time.Time{}, err
	}

	var selected, remaining []*dayPage
	for _, page := range pages {
		if page.isDue(job) {
			selected = append(selected, page)
		} else {
			remaining = append(remaining, page)
		}
	}
	pagesToCheck, cursor := selectPagesToCheck(remaining, cursor)
	for chunk := range slices.Chunk(pagesToCheck, maxTitleCount) {
		revisions, err := s.api.fetchRevisionIDs(ctx, listTitles(chunk))
		if err != nil {
			return nil, time.Time{}, err
		}
		for _, page := range chunk {
			if revisions[page.formatTitle()].ID != page.checkpoint.RevisionID {
				selected = append(selected, page)
			}
		}
	}
	slices.SortFunc(selected, func(a, b *dayPage) int { return b.day.Compare(a.day) })
	return selected, cursor, nil
}

// selectPagesToCheck returns the recent pages, the older pages that follow cursor, and the next cursor.
// pages is ordered newest first.
func selectPagesToCheck(pages []*dayPage, cursor time.Time) ([]*dayPage, time.Time) {
	if len(pages) <= recentCheckCount+olderCheckCount {
		return pages, cursor
	}
	recent, older := pages[:recentCheckCount], pages[recentCheckCount:]
	// When no page is older than the cursor, the round starts again at index 0.
	startIndex := max(0, slices.IndexFunc(older, func(page *dayPage) bool { return page.day.Before(cursor) }))
	older = older[startIndex:min(startIndex+olderCheckCount, len(older))]
	return slices.Concat(recent, older), older[len(older)-1].day
}
