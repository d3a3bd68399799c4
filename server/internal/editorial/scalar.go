package editorial

import (
	"reflect"
	"regexp"
	"strconv"
	"strings"
	"time"

	"go.yaml.in/yaml/v4"
	"golang.org/x/text/unicode/norm"
)

// Each layout requires an offset. The YAML library alone would read a time without one as UTC.
var timeLayouts = []string{time.RFC3339, "2006-01-02T15:04Z07:00", "2006-01-02T15:04:05Z0700", "2006-01-02T15:04Z0700"}

// numberSignPattern matches a comment that is probably the end of a value, as in "School #5" or a hashtag.
var numberSignPattern = regexp.MustCompile(`^#[\pL\d]`)

func (d *decoder) decodeScalar(field string, node *yaml.Node, target reflect.Value) {
	text := normalizeText(node.Value)
	var rule string
	var err error
	switch pointer := target.Addr().Interface().(type) {
	case *time.Time:
		rule = "must be a date and time with an offset, such as 2024-01-15T13:05:00Z or 2024-01-15T16:05:00+03:00"
		*pointer, err = parseTime(text)
	case *int:
		rule = "must be a whole number"
		*pointer, err = strconv.Atoi(strings.TrimSuffix(text, ".0"))
	case *float64:
		rule = "must be decimal degrees with a point, such as -12.5"
		*pointer, err = strconv.ParseFloat(text, 64)
	case *bool:
		rule = "must be true or false, without quotes"
		err = node.Load(pointer)
	default:
		target.SetString(text)
		if node.Style == 0 && numberSignPattern.MatchString(node.LineComment) {
			d.addError(field, `must be in quotes, because " #" starts a comment`, text+" "+node.LineComment)
		}
	}
	if err != nil {
		d.addError(field, rule, node.Value)
	}
}

// normalizeText makes pasted text equal to typed text: composed accents, and single plain spaces.
func normalizeText(text string) string {
	return strings.Join(strings.Fields(norm.NFC.String(text)), " ")
}

func parseTime(text string) (parsed time.Time, err error) {
	text = strings.Replace(text, " ", "T", 1)
	for _, layout := range timeLayouts {
		if parsed, err = time.Parse(layout, text); err == nil {
			return parsed, nil
		}
	}
	return time.Time{}, err
}
