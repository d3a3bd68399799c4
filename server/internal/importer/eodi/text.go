package eodi

import (
	"fmt"
	"slices"
	"strings"
)

// parties names the two sides of a claim. The defender's issuer publishes the bulletins.
type parties struct {
	defender          string
	issuer            string
	attacker          string
	attackerAdjective string
}

var partiesByDirection = map[string]parties{
	directionAgainstUkraine: {"Ukraine", "Ukraine’s air force", "Russia", "Russian"},
	directionAgainstRussia:  {"Russia", "Russia’s defence ministry", "Ukraine", "Ukrainian"},
}

const maxTitleLength = 70

// formatTitle returns a headline such as "Ukraine says it downed 19 of 20 Russian drones".
func formatTitle(c *claim) string {
	p := partiesByDirection[c.direction]
	if c.downed.value == 0 {
		return fmt.Sprintf("%s says %s launched %s", p.defender, p.attacker, formatQuantity(c.launched, "drone"))
	}

	drones := formatQuantity(c.downed, p.attackerAdjective+" drone")
	if c.downed.isExact && c.launched.isExact {
		switch {
		case c.downed.value < c.launched.value:
			drones = fmt.Sprintf("%s of %s %s drones", c.downed, c.launched, p.attackerAdjective)
		case c.downed.value == c.launched.value && c.downed.value > 2:
			drones = "all " + drones
		}
	}
	title := fmt.Sprintf("%s says it %s %s", p.defender, getDownedVerb(c), drones)
	if qualifiedTitle := title + formatTitleQualifier(c); len(qualifiedTitle) <= maxTitleLength {
		return qualifiedTitle
	}
	return title
}

// formatTitleQualifier returns the sole region, " overnight" or "". Russia reports both shifts on most days,
// and its two totals for one date would otherwise read as a contradiction.
func formatTitleQualifier(c *claim) string {
	if soleRegion := formatSoleRegion(c); soleRegion != "" {
		return soleRegion
	}
	if c.direction == directionAgainstRussia && c.shift.Type == shiftNight {
		return " overnight"
	}
	return ""
}

func formatSummary(c *claim) string {
	sentences := []string{formatCounts(c), formatHits(c), formatRegions(c), formatCaveat(c)}
	return strings.Join(slices.DeleteFunc(sentences, func(sentence string) bool { return sentence == "" }), " ")
}

func formatCounts(c *claim) string {
	p := partiesByDirection[c.direction]
	if c.launched.value == 0 {
		drones := formatQuantity(c.downed, p.attackerAdjective+" drone")
		return fmt.Sprintf("%s says air defences %s %s%s %s%s.",
			p.issuer, getDownedVerb(c), drones, formatSoleRegion(c), formatShift(c.shift), formatLaunchAreas(c))
	}

	text := fmt.Sprintf("%s says %s launched %s %s%s.",
		p.issuer, p.attacker, formatQuantity(c.launched, "drone"), formatShift(c.shift), formatLaunchAreas(c))
	if c.downed.value == 0 {
		return text
	}
	text += fmt.Sprintf(" It says air defences %s %s", getDownedVerb(c), c.downed)
	if c.jammed.value > 0 {
		text += fmt.Sprintf(", and lists %s as jammed or lost from radar", c.jammed)
	}
	return text + "."
}

func getDownedVerb(c *claim) string {
	if c.includesNeutralised {
		return "downed or neutralised"
	}
	return "downed"
}

// formatSoleRegion returns " over Kursk Oblast" if that region's stated count covers every downed drone, else "".
// A single region without a count is not enough, because EODI omits the seas that a bulletin names.
func formatSoleRegion(c *claim) string {
	regionCounts := c.listRegions()
	if len(regionCounts) == 0 || c.downed.value == 0 || regionCounts[0].downedCount != c.downed.value {
		return ""
	}
	return " over " + regionCounts[0].name
}

func formatShift(s shift) string {
	const dateLayout = "2 January 2006"
	if s.Type == shiftDay {
		return "on " + s.EndDate.Format(dateLayout)
	}
	return "overnight into " + s.EndDate.Format(dateLayout)
}

func formatLaunchAreas(c *claim) string {
	var names []string
	for _, area := range c.listLaunchAreas() {
		names = append(names, area.name)
	}
	if len(names) == 0 {
		return ""
	}
	if len(names) < len(c.launchAreas) {
		names = append(names, "elsewhere")
	}
	return ", from the direction of " + joinNames(names)
}

func formatHits(c *claim) string {
	if c.hitLocations.value == 0 {
		return ""
	}
	return fmt.Sprintf("It reports hits in %s.", formatQuantity(c.hitLocations, "location"))
}

func formatRegions(c *claim) string {
	var counted, uncounted []string
	countedSum := 0
	for _, region := range c.listRegions() {
		name := shortenRegionName(region.name)
		if region.downedCount > 0 {
			counted = append(counted, fmt.Sprintf("%s %d", name, region.downedCount))
			countedSum += region.downedCount
		} else {
			uncounted = append(uncounted, name)
		}
	}
	if formatSoleRegion(c) != "" || len(counted)+len(uncounted) == 0 {
		return ""
	}
	if len(counted) == 0 {
		return fmt.Sprintf("%s named: %s.", pluralizeNoun("Region", len(uncounted)), joinNames(uncounted))
	}

	label := "By region"
	if countedSum < c.downed.value {
		label = fmt.Sprintf("By region, for %d of them", countedSum)
	}
	text := fmt.Sprintf("%s: %s.", label, strings.Join(counted, ", "))
	if len(uncounted) > 0 {
		text += fmt.Sprintf(" Also named: %s.", joinNames(uncounted))
	}
	return text
}

// shortenRegionName omits "Oblast" unless the region's capital is a region of its own.
func shortenRegionName(name string) string {
	if name == "Kyiv Oblast" || name == "Moscow Oblast" {
		return name
	}
	return strings.TrimSuffix(name, " Oblast")
}

// formatCaveat mentions drones because EODI omits the missiles that the same bulletin reports.
func formatCaveat(c *claim) string {
	if c.bulletinCount > 1 {
		return fmt.Sprintf("This is one side’s claim, added up from %d bulletins, and counts drones only.", c.bulletinCount)
	}
	return "This is one side’s claim, and counts drones only."
}

// formatQuantity returns "1 drone", "12 drones" or "at least 12 drones".
func formatQuantity(quantity count, noun string) string {
	return quantity.String() + " " + pluralizeNoun(noun, quantity.value)
}

func pluralizeNoun(noun string, quantity int) string {
	if quantity == 1 {
		return noun
	}
	return noun + "s"
}

// joinNames returns "A", "A and B" or "A, B and C". names must not be empty.
func joinNames(names []string) string {
	lastIndex := len(names) - 1
	if lastIndex == 0 {
		return names[0]
	}
	return strings.Join(names[:lastIndex], ", ") + " and " + names[lastIndex]
}
