package extract

import "cmp"

var (
	// namesWithArticle take "the" in a sentence.
	namesWithArticle = newPhraseSet(`
		sea|gulf|strait|ocean|strip|valley|heights|mountains|islands|river|peninsula|corridor|negev|galilee|danube|dnieper|uae|republic
		west bank; kurdistan region; port|emirate|embassy|university of; crimean bridge; northern|southern|central|eastern district|province`)
	namesWithoutArticle = newPhraseSet(`state`)
	islandNames         = newPhraseSet(`island(s); mount; river`)

	relationPrepositions = map[relation]string{
		relationAcross: "across", relationOver: "over", relationNear: "near", relationOff: "off", relationToward: "toward",
	}
)

// formatName returns the name as it stands in a sentence: "Kharkiv", "the Red Sea".
func (l location) formatName() string {
	if name := tokenize(l.name); namesWithArticle.occursIn(name) && !namesWithoutArticle.occursIn(name) {
		return "the " + l.name
	}
	return l.name
}

// formatPhrase returns the name with its preposition: "in Kharkiv", "over the Red Sea".
func (l location) formatPhrase() string {
	preposition := "in"
	if l.scale == scaleFacility {
		preposition = "at"
	} else if name := tokenize(l.name); islandNames.occursIn(name) && !namesWithoutArticle.occursIn(name) {
		preposition = "on"
	}
	return cmp.Or(relationPrepositions[l.relation], preposition) + " " + l.formatName()
}

// formatWhere returns the prepositional phrase that locates the action, or "".
func (r *locatedReport) formatWhere(level detail) string {
	switch {
	case level == detailNoLocation:
		return ""
	case r.locality != "":
		return "in " + r.formatLocality(level)
	case r.site == nil:
		return ""
	case r.site.relation == relationToward && r.outcome == outcomeIntercepted:
		return "en route to " + r.site.formatName()
	default:
		return r.site.formatPhrase() + r.formatOtherSites(level)
	}
}

// formatDirectObject returns the location's name when the location itself was attacked or captured.
func (r *locatedReport) formatDirectObject(level detail) (string, bool) {
	switch {
	case level == detailNoLocation:
		return "", false
	case r.locality != "":
		return r.formatLocality(level), r.target.noun == "" && r.outcome != outcomeStrike
	case r.site == nil:
		return "", false
	default:
		return r.site.formatName() + r.formatOtherSites(level), r.site.relation == relationOn || r.site.relation == relationToward
	}
}

func (r *locatedReport) formatLocality(level detail) string {
	if r.site == nil || level > detailFull {
		return r.locality
	}
	return r.locality + ", " + r.site.name
}

func (r *locatedReport) formatOtherSites(level detail) string {
	switch {
	case len(r.otherSites) == 0 || level > detailFull:
		return ""
	case len(r.otherSites) == 1:
		return " and " + r.otherSites[0].formatName()
	default:
		return " and elsewhere"
	}
}

func (r *locatedReport) isFacilitySite() bool {
	return r.site != nil && r.site.scale == scaleFacility
}

// formatLocationName returns the event's locationName.
func (r *locatedReport) formatLocationName() string {
	switch {
	case r.locality != "":
		return r.formatLocality(detailFull)
	case r.site != nil:
		return capitalize(r.site.name)
	default:
		return ""
	}
}
