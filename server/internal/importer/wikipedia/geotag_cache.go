package wikipedia

import (
	"context"
	"maps"
	"slices"
	"time"

	"groundtrack/server/internal/importer"
	"groundtrack/server/internal/importer/wikipedia/extract"
)

const (
	geotagKeyPrefix = "geotag/"
	// geotagTTL lets an article's new or corrected coordinates reach the pages that are read after it expires.
	geotagTTL = 7 * 24 * time.Hour
)

// geotagCheckpoint is a stored lookup result. Geotag is nil for an article without coordinates.
type geotagCheckpoint struct {
	Geotag    *extract.Geotag `json:"geotag,omitempty"`
	FetchedAt time.Time       `json:"fetchedAt"`
}

// geotagCache holds the coordinates that one job has needed so far.
type geotagCache struct {
	api      apiClient
	job      *importer.Job
	isLoaded map[string]bool
	// geotags has an entry for each loaded title that has coordinates.
	geotags map[string]extract.Geotag
}

func newGeotagCache(api apiClient, job *importer.Job) *geotagCache {
	return &geotagCache{api: api, job: job, isLoaded: map[string]bool{}, geotags: map[string]extract.Geotag{}}
}

// loadTitles adds titles to c.geotags. It fetches those without a current checkpoint and adds their new
// checkpoints to batch.
func (c *geotagCache) loadTitles(ctx context.Context, titles []string, batch *importer.Batch) error {
	var titlesToFetch []string
	for _, title := range titles {
		if c.isLoaded[title] {
			continue
		}
		c.isLoaded[title] = true

		var stored geotagCheckpoint
		if err := c.job.LoadCheckpoint(geotagKeyPrefix+title, &stored); err != nil {
			return err
		}
		if stored.Geotag != nil {
			c.geotags[title] = *stored.Geotag
		}
		if c.job.Now.Sub(stored.FetchedAt) >= geotagTTL {
			titlesToFetch = append(titlesToFetch, title)
		}
	}

	for chunk := range slices.Chunk(titlesToFetch, maxTitleCount) {
		fetched, err := c.api.fetchGeotags(ctx, chunk)
		if err != nil {
			return err
		}
		// Expired coordinates stay in use when the reply has none, so an empty reply removes no position.
		maps.Copy(c.geotags, fetched)
	}
	for _, title := range titlesToFetch {
		checkpoint := geotagCheckpoint{FetchedAt: c.job.Now}
		if geotag, ok := c.geotags[title]; ok {
			checkpoint.Geotag = &geotag
		}
		batch.Checkpoints[geotagKeyPrefix+title] = checkpoint
	}
	return nil
}
