package event

import (
	"fmt"
	"math"
	"net/url"
	"slices"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"
)

// maxClockSkew is how far ahead of now a time may be before it counts as in the future.
const maxClockSkew = time.Minute

// validator collects the violations of one record.
type validator struct {
	now    time.Time
	fields []FieldError
}

func (v *validator) addError(field, rule, value string) {
	v.fields = append(v.fields, FieldError{Field: field, Rule: rule, Value: value})
}

func (v *validator) buildError(recordID string) error {
	if len(v.fields) == 0 {
		return nil
	}
	return &ValidationError{RecordID: recordID, Fields: v.fields}
}

func (v *validator) checkRequiredText(field, text string, maxLength int) {
	if strings.TrimSpace(text) == "" {
		v.addError(field, "is required", "")
		return
	}
	v.checkText(field, text, maxLength)
}

func (v *validator) checkText(field, text string, maxLength int) {
	switch length := utf8.RuneCountInString(text); {
	case length > maxLength:
		v.addError(field, fmt.Sprintf("must have at most %d characters, not %d", maxLength, length), text)
	case !utf8.ValidString(text) || strings.ContainsFunc(text, isControlCharacter):
		v.addError(field, "must be UTF-8 text without control characters", text)
	}
}

func isControlCharacter(character rune) bool {
	return unicode.IsControl(character) && !unicode.IsSpace(character)
}

func (v *validator) checkTime(field string, value, earliest time.Time) {
	switch {
	case value.IsZero():
		v.addError(field, "is required", "")
	case value.After(v.now.Add(maxClockSkew)):
		v.addError(field, "must not be in the future", value.Format(time.RFC3339))
	case value.Before(earliest):
		v.addError(field, "must not be before "+earliest.Format(time.RFC3339), value.Format(time.RFC3339))
	}
}

func (v *validator) checkCoordinates(field string, lat, lon float64) {
	if math.IsNaN(lat) || math.Abs(lat) > 90 {
		v.addError(field+".lat", "must be between -90 and 90", fmt.Sprint(lat))
	}
	if math.IsNaN(lon) || math.Abs(lon) > 180 {
		v.addError(field+".lon", "must be between -180 and 180", fmt.Sprint(lon))
	}
	if lat == 0 && lon == 0 {
		v.addError(field, "must be omitted when its position is unknown", "0,0")
	}
}

func (v *validator) checkURL(field, rawURL string) {
	if !isHTTPURL(rawURL) {
		v.addError(field, "must be an http:// or https:// URL without spaces", rawURL)
		return
	}
	v.checkText(field, rawURL, maxURLLength)
}

func isHTTPURL(rawURL string) bool {
	hasScheme := strings.HasPrefix(rawURL, "http://") || strings.HasPrefix(rawURL, "https://")
	parsed, err := url.Parse(rawURL)
	return hasScheme && err == nil && parsed.Hostname() != "" && !strings.ContainsFunc(rawURL, unicode.IsSpace)
}

func checkEnum[T ~string](v *validator, field string, value T, allowed ...T) {
	if slices.Contains(allowed, value) {
		return
	}
	names := make([]string, len(allowed))
	for index, name := range allowed {
		names[index] = string(name)
	}
	v.addError(field, "must be one of "+strings.Join(names, ", "), string(value))
}
