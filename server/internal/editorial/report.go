package editorial

import (
	"bufio"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"

	"groundtrack/server/internal/event"
)

// WriteReport lists the changed records with their old and new values, then heading with a count of each outcome.
func WriteReport(output io.Writer, heading string, changes []event.Change) error {
	writer := bufio.NewWriter(output)
	counts := map[event.Outcome]int{}
	for _, change := range changes {
		counts[change.Outcome]++
		if change.Outcome == event.OutcomeUnchanged {
			continue
		}
		if err := writeChange(writer, change); err != nil {
			return err
		}
	}

	var totals []string
	for _, outcome := range slices.Sorted(maps.Keys(counts)) {
		totals = append(totals, fmt.Sprintf("%d %s", counts[outcome], outcome))
	}
	fmt.Fprintf(writer, "%s: %s.\n", heading, cmp.Or(strings.Join(totals, ", "), "no records"))
	return writer.Flush()
}

func writeChange(writer io.Writer, change event.Change) error {
	if change.Outcome == event.OutcomeReplaced {
		fmt.Fprintf(writer, "%s: replaced by %s\n", change.ID, change.ReplacedBy)
		return nil
	}
	fmt.Fprintf(writer, "%s: %s\n", change.ID, change.Outcome)

	encoder := json.NewEncoder(writer)
	encoder.SetEscapeHTML(false)
	writeValue := func(sign, field string, value any) error {
		fmt.Fprintf(writer, "  %s %s: ", sign, field)
		return encoder.Encode(value)
	}
	for _, field := range change.Fields {
		if err := errors.Join(writeValue("-", field.Field, field.Before), writeValue("+", field.Field, field.After)); err != nil {
			return err
		}
	}
	return nil
}
