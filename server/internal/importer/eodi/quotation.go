package eodi

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"
)

// downedTotalPattern captures N in the Russian for "N Ukrainian unmanned aircraft were destroyed".
var downedTotalPattern = regexp.MustCompile(`(?i)уничтожен[ыо]? (\d+) украинск\S+ беспилотн`)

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
	{"Курськ,", "Курськ"},
	{"із Курська", "Курськ"},
	{"Курської обл", "Курська область"},
	{"Брянської обл", "Брянська область"},
	{"Криму", "Крим"},
}

// applyQuotation corrects two fields of b from the opening sentence of its only post. EODI misses the launch areas
// in some of Ukraine's phrasings, and has added a subtotal for Moscow to some of Russia's totals.
func applyQuotation(b bulletin) bulletin {
	if len(b.Sources) != 1 {
		return b
	}
	quotation := b.Sources[0].Quotation
	if b.Direction == directionAgainstRussia {
		b.Downed = cmp.Or(parseDownedTotal(quotation), b.Downed)
	} else if len(b.LaunchAreas) == 0 {
		b.LaunchAreas = parseLaunchAreas(quotation)
	}
	return b
}

// parseDownedTotal returns the unknown count unless quotation states exactly one total in digits.
func parseDownedTotal(quotation string) count {
	matches := downedTotalPattern.FindAllStringSubmatch(quotation, -1)
	if len(matches) != 1 {
		return count{}
	}
	total, err := strconv.Atoi(matches[0][1])
	if err != nil {
		return count{}
	}
	return count{value: total, isExact: true}
}

// parseLaunchAreas returns the launchAreas keys that quotation gives as origins of drones.
func parseLaunchAreas(quotation string) []string {
	match := droneClausePattern.FindStringSubmatch(quotation)
	if match == nil {
		return nil
	}
	var keys []string
	for _, area := range quotedLaunchAreas {
		if strings.Contains(match[1], area.phrase) {
			keys = append(keys, area.key)
		}
	}
	return keys
}
