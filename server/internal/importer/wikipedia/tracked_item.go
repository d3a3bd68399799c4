package wikipedia

import "time"

// publicationDelay is how long an addition, change or removal must stand before it takes effect.
// Anyone can edit a page, and an event can trigger a notification.
const publicationDelay = 60 * time.Minute

// trackedItem follows one list item through the revisions of its page.
type trackedItem struct {
	ID          string    `json:"id"`
	FirstSeenAt time.Time `json:"firstSeenAt"`
	// Text and URLs are as last seen. They identify the item in the next revision.
	Text string   `json:"text"`
	URLs []string `json:"urls"`
	// Published is the version in effect. Latest differs from it while an edit is pending.
	Published itemVersion `json:"published"`
	Latest    itemVersion `json:"latest"`
}

// itemVersion is one state of an item, with the first revision in which an import saw it.
type itemVersion struct {
	// ContentHash is empty if the item is not on the page.
	ContentHash string    `json:"contentHash"`
	RevisionID  int64     `json:"revisionId"`
	RevisedAt   time.Time `json:"revisedAt"`
}

// recordRevision updates Latest with the item's state in current. match is nil if the item is not on the page.
func (t *trackedItem) recordRevision(current revision, match *candidate) {
	contentHash := ""
	if match != nil {
		contentHash, t.Text, t.URLs = match.contentHash, match.item.Text, match.listURLs()
	}
	if contentHash == t.Published.ContentHash {
		t.Latest = t.Published
	} else if contentHash != t.Latest.ContentHash {
		t.Latest = itemVersion{ContentHash: contentHash, RevisionID: current.ID, RevisedAt: current.Timestamp}
	}
}

func (t *trackedItem) hasPendingEdit() bool {
	return t.Latest.ContentHash != t.Published.ContentHash
}

func (t *trackedItem) hasDueEdit(now time.Time) bool {
	return t.hasPendingEdit() && now.Sub(t.Latest.RevisedAt) >= publicationDelay
}

// isRevertedAddition reports whether the item left the page before it was ever published.
func (t *trackedItem) isRevertedAddition() bool {
	return t.Published.RevisionID == 0 && !t.hasPendingEdit()
}
