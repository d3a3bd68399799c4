package eodi

import (
	"encoding/json"
	"regexp"
	"slices"
	"strings"
)

// droneClausePattern captures the Ukrainian text from the first mention of drones to the next mention of missiles.
// A bulletin states an origin after the weapon that it belongs to.
var droneClausePattern = regexp.MustCompile(`(?is)(?:shahed|бпла|безпілотник)(.*?)(?:ракет|зкр|$)`)

// quotedLaunchAreas maps an inflected name to its key in launchAreas. "Криму" is the form in "from Crimea";
// the uninflected form only qualifies another name, as in "Cape Chauda, Crimea".
var quotedLaunchAreas = []struct{ phrase, key string }{
	{"Чауда", "Чауда"},
	{"Балаклав", "Балаклава"},
	{"Приморсько-Ахтарськ", "Приморсько-Ахтарськ"},
	{"Єйськ", "Єйськ"},
	{"Орла", "Орел"},
	{"Курської обл", "Курська область"},
	{"Брянської обл", "Брянська область"},
	{"Криму", "Крим"},
}

// decodeQuotedLaunchAreas returns the keys of the drones' launch areas that record's quotations name.
// The quotations themselves are not returned, because EODI's licence does not cover them.
func decodeQuotedLaunchAreas(record json.RawMessage) ([]string, error) {
	var fields struct {
		Sources []struct {
			Quotation string `json:"frase_origen"`
		} `json:"fuentes"`
	}
	if err := json.Unmarshal(record, &fields); err != nil {
		return nil, err
	}
	var keys []string
	for _, source := range fields.Sources {
		match := droneClausePattern.FindStringSubmatch(source.Quotation)
		if match == nil {
			continue
		}
		for _, area := range quotedLaunchAreas {
			if strings.Contains(match[1], area.phrase) && !slices.Contains(keys, area.key) {
				keys = append(keys, area.key)
			}
		}
	}
	return keys, nil
}
