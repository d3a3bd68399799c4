package event

import (
	"reflect"
	"strings"
)

// Publication is a set of editors' records that is applied whole or not at all.
type Publication struct {
	Events  []Event  `json:"events,omitempty"`
	Straits []Strait `json:"straits,omitempty"`
}

// Outcome is the effect of a Publication on one record.
type Outcome string

// Outcomes.
const (
	OutcomeAdded     Outcome = "added"
	OutcomeChanged   Outcome = "changed"
	OutcomeUnchanged Outcome = "unchanged"
	// OutcomeLocked means that an imported event was published as it is, so imports no longer change it.
	OutcomeLocked     Outcome = "locked"
	OutcomeReinstated Outcome = "reinstated"
	// OutcomeStillRetracted means that the record is identical to the one that was retracted.
	OutcomeStillRetracted Outcome = "still retracted"
	// OutcomeReplaced means that the imported event gave way to Change.ReplacedBy.
	OutcomeReplaced Outcome = "replaced"
)

// ModifiesRecord reports whether the outcome needs a write.
func (o Outcome) ModifiesRecord() bool {
	return o != OutcomeUnchanged && o != OutcomeStillRetracted
}

// decideOutcome classifies the publication of an id that is already stored.
func decideOutcome(isRetracted, isIdentical bool) Outcome {
	switch {
	case isRetracted && isIdentical:
		return OutcomeStillRetracted
	case isRetracted:
		return OutcomeReinstated
	case isIdentical:
		return OutcomeUnchanged
	default:
		return OutcomeChanged
	}
}

// Change reports what a Publication does to the record with ID.
type Change struct {
	ID         string
	Outcome    Outcome
	Fields     []FieldChange
	ReplacedBy string
}

// FieldChange is the stored and the new value of one top-level field, named as in the API.
type FieldChange struct {
	Field  string
	Before any
	After  any
}

// diffFields lists the fields other than updatedAt in which two normalized records differ.
func diffFields[T Event | Strait](before, after T) []FieldChange {
	var changes []FieldChange
	beforeStruct, afterStruct := reflect.ValueOf(before), reflect.ValueOf(after)
	for index := range beforeStruct.NumField() {
		beforeValue, afterValue := beforeStruct.Field(index).Interface(), afterStruct.Field(index).Interface()
		if reflect.DeepEqual(beforeValue, afterValue) {
			continue
		}
		if name := GetFieldName(beforeStruct.Type().Field(index)); name != "updatedAt" {
			changes = append(changes, FieldChange{Field: name, Before: beforeValue, After: afterValue})
		}
	}
	return changes
}

// GetFieldName returns the name that the API and editors' files use for a field of this package's types.
func GetFieldName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}
