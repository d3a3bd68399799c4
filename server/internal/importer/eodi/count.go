package eodi

import (
	"encoding/json"
	"fmt"
	"strconv"
)

// count is an exact number or a lower bound. The zero value, "at least 0", means unknown.
type count struct {
	value   int
	isExact bool
}

var exactZero = count{isExact: true}

// UnmarshalJSON decodes {"min": 1, "max": 2} or "desconocido".
func (c *count) UnmarshalJSON(data []byte) error {
	if text := string(data); text == `"desconocido"` || text == "null" {
		return nil
	}
	var bounds struct {
		Min int `json:"min"`
		Max int `json:"max"`
	}
	if err := json.Unmarshal(data, &bounds); err != nil {
		return fmt.Errorf("decode count %s: %w", data, err)
	}
	*c = count{value: bounds.Min, isExact: bounds.Min == bounds.Max}
	return nil
}

// String returns "12" or "at least 12".
func (c count) String() string {
	if c.isExact {
		return strconv.Itoa(c.value)
	}
	return "at least " + strconv.Itoa(c.value)
}

func addCounts(a, b count) count {
	return count{value: a.value + b.value, isExact: a.isExact && b.isExact}
}
