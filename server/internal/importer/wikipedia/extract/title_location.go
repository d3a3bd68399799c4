package extract

import (
	"cmp"
	"strings"
)

var (
	// namesWithArticle take "the" in a sentence.
	namesWithArticle = newPhraseSet(`
		sea|gulf|strait|ocean|strip|valley|heights|mountains|islands|river|peninsula|corridor|negev|galilee|danube|dnieper|uae|republic|border
		west bank; kurdistan region; port|emirate|university of; crimean bridge; northern|southern|central|eastern district|province`)
	namesWithoutArticle = newPhraseSet(`state`)
	namesTakingOn       = newPhraseSet(`island(s); mount; river; border`)

	relationPrepositions = map[relation]string{
		relationAcross: "across", relationOver: "over", relationNear: "near", relationOff: "off", relationToward: "toward",
	}
)

// formatName returns the name as it stands in a sentence: "Kharkiv", "the Red Sea".
func (l location) formatName() string {
	if name := tokenizeText(l.name); namesWithArticle.occursIn(name) && !namesWithoutArticle.occursIn(name) {
		return "the " + l.name
	}
	return l.name
}

// formatPhrase returns the name with its preposition: "in Kharkiv", "over the Red Sea".
func (l location) formatPhrase() string {
	preposition := "in"
	if l.scale == scaleFacility {
		preposition = "at"
	} else if name := tokenizeText(l.name); namesTakingOn.occursIn(name) && !namesWithoutArticle.occursIn(name) {
		preposition = "on"
	}
	return cmp.Or(relationPrepositions[l.relation], preposition) + " " + l.formatName()
}

// describeSite returns the location that a title names first, or nil, and the text that follows its name.
func (r *locatedReport) describeSite(level detail) (*location, string) {
	named := cmp.Or(r.extent, r.locality, r.site)
	switch {
	case level == detailNoLocation, named == r.site && r.isSpeakersCountry():
		return nil, ""
	case level == detailTownOnly:
		return cmp.Or(r.containingTown, r.site), ""
	case level > detailFull || r.site == nil:
		return named, ""
	case named == r.extent:
		return named, ", including " + r.site.formatName()
	case named == r.locality && r.site.relation == relationNear && named.relation != relationNear:
		return named, ", " + r.site.formatPhrase()
	case named == r.locality:
		return named, ", " + r.site.name
	case len(r.otherSites) == 1:
		return named, " and " + r.otherSites[0].formatName()
	case len(r.otherSites) > 1:
		return named, " and other areas"
	case r.containingTown != nil && !strings.Contains(r.site.name, r.containingTown.name):
		return named, " in " + r.containingTown.name
	default:
		return named, ""
	}
}

// isSpeakersCountry prevents "Qatar reports Iranian drone attack on Qatar".
func (r *locatedReport) isSpeakersCountry() bool {
	return r.site != nil && r.speaker != nil && r.attacker != nil && r.site.name == r.speaker.name
}

// formatWhere returns the prepositional phrase that locates the action, or "".
func (r *locatedReport) formatWhere(level detail) string {
	switch named, suffix := r.describeSite(level); {
	case named == nil:
		return ""
	case named.relation == relationToward && r.outcome == outcomeIntercepted:
		return "aimed at " + named.formatName()
	default:
		return named.formatPhrase() + suffix
	}
}

// formatDirectObject returns the location's name when the location itself was attacked or captured.
func (r *locatedReport) formatDirectObject(level detail) (string, bool) {
	named, suffix := r.describeSite(level)
	if named == nil || named.relation != relationOn && named.relation != relationToward {
		return "", false
	}
	return named.formatName() + suffix, true
}

// formatLocationName returns the event's locationName.
func (r *locatedReport) formatLocationName() string {
	var names []string
	for _, named := range []*location{r.locality, r.site} {
		if named != nil {
			names = append(names, named.name)
		}
	}
	return capitalizeFirst(strings.Join(names, ", "))
}

// conflictNames complete a title that has neither location nor target, from the topics that the item is listed under.
var conflictNames = newPhraseTable([]phraseRow[string]{
	{"the Gaza war", `gaza war; israel hamas war`},
	{"the Israel–Hezbollah conflict", `israel hezbollah conflict; hezbollah israel conflict; lebanon war`},
	{"the Israeli–Palestinian conflict", `israeli palestinian conflict`},
	{"the Lebanon–Syria border conflict", `hezbollah syria clashes`},
	{"the Iran war", `iran war; twelve day war; iran israel war`},
	{"the Russia–Ukraine war", `invasion of ukraine; russo ukrainian war`},
	{"the Red Sea crisis", `red sea crisis`},
	{"Yemen's civil war", `yemeni civil war`},
	{"Sudan's civil war", `sudanese civil war`},
	{"Myanmar's civil war", `myanmar civil war`},
	{"the Sahel conflict", `sahel; mali war`},
	{"the Kivu conflict", `kivu conflict`},
})

// formatConflict returns "in the Gaza war" for the innermost topic that names a conflict, or "".
func (r *report) formatConflict() string {
	if conflict, ok := conflictNames.findFirst(tokenizeTopics(r.item.Topics)); ok {
		return "in " + conflict.value
	}
	return ""
}
