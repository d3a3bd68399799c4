package event

import (
	"fmt"
	"strings"
)

const maxQuotedLength = 80

// FieldError is one violated rule. Value is empty when the field is missing.
type FieldError struct {
	// Field is the path within the record in the API's field names, such as sources[0].url.
	Field string
	Rule  string
	Value string
}

func (e FieldError) Error() string {
	message := strings.TrimSpace(e.Field + " " + e.Rule)
	if e.Value == "" {
		return message
	}
	value := []rune(e.Value)
	if len(value) > maxQuotedLength {
		value = append(value[:maxQuotedLength], '…')
	}
	return fmt.Sprintf("%s, got %q", message, string(value))
}

// ValidationError holds every rule that one record violates.
type ValidationError struct {
	RecordID string
	Fields   []FieldError
}

func (e *ValidationError) Error() string {
	messages := make([]string, len(e.Fields))
	for index, field := range e.Fields {
		messages[index] = field.Error()
	}
	return fmt.Sprintf("validate %q: %s", e.RecordID, strings.Join(messages, "; "))
}
