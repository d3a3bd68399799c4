package extract

import (
	"slices"
	"strings"

	"groundtrack/server/internal/event"
)

var (
	// narrowingMarkers lead from the whole area of an action to one site in it.
	narrowingMarkers = newPhraseSet(`including; , killing|injuring|wounding|damaging|hitting|with`)
	// listTails lead from a site to the last name of its list, and listEndings follow that name.
	listTails    = newPhraseSet(`, ^ ^? ,? and; and`)
	listPrefixes = newPhraseSet(`^ ,? and in|on? the?`)
	listEndings  = newPhraseSet(`,|in`)
)

// findExtent returns the area of an action of which site is only one part, as in "strikes across Ukraine kill five,
// including two in Kyiv". It returns nil when the item names no such area.
func (r *report) findExtent(site *location, locations []location) *location {
	for _, area := range locations {
		if site == nil || area.end > site.start || area.getRank() <= site.getRank() {
			continue
		}
		if area.relation == relationAcross || area.relation != relationIn && area.scale != scaleSea && narrowingMarkers.occursIn(r.lead[area.end:site.start]) ||
			isInBreakdown(r.lead, site.start) {
			return &area
		}
	}
	return nil
}

// listOtherSites returns the locations that are listed alongside site, as opposed to those that contain it.
func (r *report) listOtherSites(site *location, locations []location) []location {
	if site == nil {
		return nil
	}
	var others []location
	isList := false
	for _, other := range locations {
		isPeer := other.getRank() == site.getRank() || listPrefixes.endsAt(r.lead, other.start)
		isReferencePoint := other.relation == relationNear && site.relation != relationNear && !r.isDirectlyJoined(other)
		if other.start <= site.start || !isPeer || isReferencePoint || isSameSite(*site, other) {
			continue
		}
		if isList && !conjunctions.occursIn(r.lead[others[len(others)-1].end:other.start]) {
			continue
		}
		if isJoined := r.isJoined(*site, other); isJoined || other.relation == site.relation {
			others, isList = append(others, other), isJoined
		}
	}
	if !isList {
		return r.listUnlocatedSites(*site)
	}
	return others
}

// maxTownRadiusKm is how far a facility can lie from the coordinates of its town.
const maxTownRadiusKm = 8

func isSameSite(a, b location) bool {
	isFacilityInTown := a.scale != b.scale && a.geotag != nil && b.geotag != nil &&
		event.MeasureDistanceKm(a.buildPosition(), b.buildPosition()) <= maxTownRadiusKm
	return isFacilityInTown || strings.Contains(a.name, b.name) || strings.Contains(b.name, a.name)
}

// casualtyConjunctions join two counts and not two sites.
var casualtyConjunctions = newPhraseSet(`and injure(s/d)|injuring|wound(s/ed/ing)`)

func (r *report) isJoined(site, other location) bool {
	between := r.lead[site.end:other.start]
	return len(conjunctions.findAll(between)) > len(casualtyConjunctions.findAll(between))
}

// isDirectlyJoined tells "in Tyre and near Beirut" from "in Tyre and Sidon, south of Beirut".
func (r *report) isDirectlyJoined(other location) bool {
	joins := conjunctions.findAll(r.lead[:other.start])
	return len(joins) > 0 && !commas.occursIn(r.lead[joins[len(joins)-1].end:other.start])
}

// listUnlocatedSites returns the names without coordinates in a list that starts with the town site.
func (r *report) listUnlocatedSites(site location) []location {
	tail, ok := listTails.matchAt(r.lead, site.end)
	if !ok || site.scale != scaleTown {
		return nil
	}
	last := takeName(r.lead[tail.end:])
	if end := tail.end + len(last); !isSettlementName(last) || end < len(r.lead) && !listEndings.startsAt(r.lead, end) {
		return nil
	}
	var others []location
	for _, name := range []tokenList{takeName(r.lead[site.end+1 : tail.end]), last} {
		if isSettlementName(name) {
			others = append(others, location{mention: mention{name: name.quoteText(r.item.Text), scale: scaleTown}})
		}
	}
	return others
}

// findContainingTown returns the town that directly follows the facility site, or nil.
func (r *report) findContainingTown(site *location, locations []location) *location {
	if site == nil || site.scale != scaleFacility {
		return nil
	}
	marker, ok := containmentMarkers.matchAt(r.lead, site.end)
	for _, town := range locations {
		if ok && town.start == marker.end && town.scale == scaleTown {
			town.relation = relationIn
			return &town
		}
	}
	return nil
}

var nameConjunctions = newPhraseSet(`,? and in|on|at? the?; ,? as well as in|on|at? the?`)

// isInNameList reports whether a conjunction joins site to the name of another site, which needs no coordinates.
func (r *report) isInNameList(site location) bool {
	if site.scale >= scaleCountry {
		return false
	}
	if conjunction, ok := nameConjunctions.matchBefore(r.lead, site.start); ok && r.endsSiteName(conjunction.start) {
		return true
	}
	conjunction, ok := nameConjunctions.matchAt(r.lead, site.end)
	return ok && r.startsSiteName(conjunction.end)
}

var unlinkedSites = newPhraseSet(`in|on|near ^ ^? ^?`)

func (r *report) endsSiteName(index int) bool {
	isCandidate := slices.ContainsFunc(r.candidates, func(found mention) bool { return found.end == index })
	return isCandidate || unlinkedSites.endsAt(r.lead, index) && !actors.endsAt(r.lead, index)
}

func (r *report) startsSiteName(index int) bool {
	name := takeName(r.lead[index:])
	end := index + len(name)
	return len(name) > 0 && !actors.occursIn(name) && (end == len(r.lead) || listEndings.startsAt(r.lead, end))
}
