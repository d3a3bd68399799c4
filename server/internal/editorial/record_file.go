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

// recordFile holds the records and errors of one file.
type recordFile struct {
	path         string
	now          time.Time
	publication  event.Publication
	declarations []declaration
	errors       []error
}

// declaration is one record's use of an id. location is "file:line", and label names the record in an error.
type declaration struct {
	id, location, label string
}

func readRecordFile(path string, now time.Time) *recordFile {
	file := &recordFile{path: path, now: now}
	roots, err := parseFile(path)
	if err != nil {
		file.errors = []error{err}
		return file
	}
	for _, root := range roots {
		var lists document
		file.addFieldErrors("top level", decodeNode(root, &lists))
		for index := range lists.Events {
			e := readRecord(file, "event", &lists.Events[index], event.Validate)
			file.publication.Events = append(file.publication.Events, e)
		}
		for index := range lists.Straits {
			strait := readRecord(file, "strait", &lists.Straits[index], event.ValidateStrait)
			file.publication.Straits = append(file.publication.Straits, strait)
		}
	}
	return file
}

func readRecord[T any](file *recordFile, recordType string, node *yaml.Node, validate func(T, time.Time) error) T {
	var record T
	decoded := decodeNode(node, &record)
	if invalid, found := errors.AsType[*event.ValidationError](validate(record, file.now)); found {
		decoded.addValidationErrors(invalid.Fields)
	}

	label := recordType
	if id := decoded.getText("id"); id != "" {
		label = fmt.Sprintf("%s %q", recordType, id)
		location := fmt.Sprintf("%s:%d", file.path, decoded.findLine("id"))
		file.declarations = append(file.declarations, declaration{id: id, location: location, label: label})
	}
	file.addFieldErrors(label, decoded)
	return record
}

func (f *recordFile) addFieldErrors(label string, decoded *decoder) {
	slices.SortStableFunc(decoded.errors, func(a, b event.FieldError) int {
		return decoded.findLine(a.Field) - decoded.findLine(b.Field)
	})
	for _, fieldError := range decoded.errors {
		f.errors = append(f.errors, fmt.Errorf("%s:%d: %s: %w", f.path, decoded.findLine(fieldError.Field), label, fieldError))
	}
}
