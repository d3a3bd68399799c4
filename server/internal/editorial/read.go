// Package editorial reads and writes the YAML and JSON files that editors publish.
package editorial

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"go.yaml.in/yaml/v4"

	"groundtrack/server/internal/event"
)

// document is the top level of a file. Its records stay undecoded so that each reports its own errors.
type document struct {
	Events  []yaml.Node `json:"events"`
	Straits []yaml.Node `json:"straits"`
}

// reader accumulates the records and errors of several files.
type reader struct {
	now         time.Time
	publication event.Publication
	// idLocations maps each id to the file and line of its first use.
	idLocations map[string]string
	errors      []error
}

// ReadPublication reads and validates the files and directories in paths.
// The error lists every fault, one a line, with its file, line, record, field and value.
func ReadPublication(paths []string, now time.Time) (event.Publication, error) {
	r := &reader{now: now, idLocations: map[string]string{}}
	var files []string
	for _, path := range paths {
		pathFiles, err := listFiles(path)
		if err != nil {
			r.errors = append(r.errors, err)
		}
		files = append(files, pathFiles...)
	}
	slices.Sort(files)
	for _, file := range slices.Compact(files) {
		r.readFile(file)
	}
	if len(r.errors) > 0 {
		return event.Publication{}, errors.Join(r.errors...)
	}
	return r.publication, nil
}

func (r *reader) readFile(path string) {
	roots, err := parseFile(path)
	if err != nil {
		r.errors = append(r.errors, err)
		return
	}
	for _, root := range roots {
		var lists document
		r.addFieldErrors(path, "top level", decodeNode(root, &lists))
		for index := range lists.Events {
			e := readRecord(r, path, "event", &lists.Events[index], event.Validate)
			r.publication.Events = append(r.publication.Events, e)
		}
		for index := range lists.Straits {
			strait := readRecord(r, path, "strait", &lists.Straits[index], event.ValidateStrait)
			r.publication.Straits = append(r.publication.Straits, strait)
		}
	}
}

func readRecord[T any](r *reader, path, recordType string, node *yaml.Node, validate func(T, time.Time) error) T {
	var record T
	decoded := decodeNode(node, &record)
	if invalid, found := errors.AsType[*event.ValidationError](validate(record, r.now)); found {
		decoded.addValidationErrors(invalid.Fields)
	}

	label := recordType
	if id := decoded.getText("id"); id != "" {
		label = fmt.Sprintf("%s %q", recordType, id)
		if location, isRepeated := r.idLocations[id]; isRepeated {
			decoded.addError("id", "is already used at "+location, id)
		} else {
			r.idLocations[id] = fmt.Sprintf("%s:%d", path, decoded.findLine("id"))
		}
	}
	r.addFieldErrors(path, label, decoded)
	return record
}

func (r *reader) addFieldErrors(path, label string, decoded *decoder) {
	slices.SortStableFunc(decoded.errors, func(a, b event.FieldError) int {
		return decoded.findLine(a.Field) - decoded.findLine(b.Field)
	})
	for _, fieldError := range decoded.errors {
		r.errors = append(r.errors, fmt.Errorf("%s:%d: %s: %w", path, decoded.findLine(fieldError.Field), label, fieldError))
	}
}
