// Package editorial reads and writes the YAML and JSON files that editors publish.
package editorial

import (
	"errors"
	"fmt"
	"runtime"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"groundtrack/server/internal/event"
)

// ReadPublication reads and validates the files and directories in paths.
// The error lists every fault, one a line, with its file, line, record, field and value.
func ReadPublication(paths []string, now time.Time) (event.Publication, error) {
	var filePaths []string
	var faults []error
	for _, path := range paths {
		found, err := listFiles(path)
		filePaths = append(filePaths, found...)
		faults = append(faults, err)
	}
	slices.Sort(filePaths)

	var publication event.Publication
	var declarations []declaration
	for _, file := range readFiles(slices.Compact(filePaths), now) {
		publication.Events = append(publication.Events, file.publication.Events...)
		publication.Straits = append(publication.Straits, file.publication.Straits...)
		declarations = append(declarations, file.declarations...)
		faults = append(faults, file.errors...)
	}
	if err := errors.Join(append(faults, findRepeatedIDs(declarations)...)...); err != nil {
		return event.Publication{}, err
	}
	return publication, nil
}

// readFiles reads the files concurrently and returns them in the order of paths.
func readFiles(paths []string, now time.Time) []*recordFile {
	files := make([]*recordFile, len(paths))
	var readers errgroup.Group
	readers.SetLimit(runtime.GOMAXPROCS(0))
	for index, path := range paths {
		readers.Go(func() error {
			files[index] = readRecordFile(path, now)
			return nil
		})
	}
	_ = readers.Wait() // Each recordFile holds its own errors.
	return files
}

func findRepeatedIDs(declarations []declaration) []error {
	var repetitions []error
	firstLocations := map[string]string{}
	for _, d := range declarations {
		if firstLocation, isRepeated := firstLocations[d.id]; isRepeated {
			repetitions = append(repetitions, fmt.Errorf("%s: %s: id is already used at %s", d.location, d.label, firstLocation))
		} else {
			firstLocations[d.id] = d.location
		}
	}
	return repetitions
}
