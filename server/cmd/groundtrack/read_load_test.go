package main

import (
	"context"
	"encoding/json"
	"net/http"

	"golang.org/x/sync/errgroup"
)

// clientCount is the number of connections that http.DefaultClient keeps open to one host.
const clientCount = http.DefaultMaxIdleConnsPerHost

// startReadLoad calls readArchive continuously from several clients.
// stop waits for the reads in progress, at least one per client, and returns the first failure.
func (s serverProcess) startReadLoad() (stop func() error) {
	ctx, cancel := context.WithCancel(s.t.Context())
	var clients errgroup.Group
	for range clientCount {
		clients.Go(func() error {
			for {
				if _, err := s.readArchive(); err != nil || ctx.Err() != nil {
					return err
				}
			}
		})
	}
	return func() error {
		cancel()
		return clients.Wait()
	}
}

// readArchive fetches the feed, the day index and every day that the index names. It returns their ETags by path.
func (s serverProcess) readArchive() (map[string]string, error) {
	const indexPath = "/days/index.json"
	index, err := s.fetchPath(indexPath, http.StatusOK)
	if err != nil {
		return nil, err
	}
	var days []struct{ FileKey string }
	if err := json.Unmarshal([]byte(index.body), &days); err != nil {
		return nil, err
	}
	paths := []string{"/feed"}
	for _, day := range days {
		paths = append(paths, "/days/"+day.FileKey+".json")
	}

	etags := map[string]string{indexPath: index.header.Get("ETag")}
	for _, path := range paths {
		response, err := s.fetchPath(path, http.StatusOK)
		if err != nil {
			return nil, err
		}
		etags[path] = response.header.Get("ETag")
	}
	return etags, nil
}
