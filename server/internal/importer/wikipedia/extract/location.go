package extract

import (
	"cmp"
	"slices"

	"groundtrack/server/internal/event"
)

// location is a mention that is confirmed to be a location.
type location struct {
	mention
	// geotag is nil for a large country and for a name without coordinates.
	geotag *Geotag
}

// maxContainedKm is how far a location can lie from the coordinates of the area that is said to contain it.
var maxContainedKm = map[scale]float64{scaleDistrict: 200, scaleRegion: 600, scaleSmallCountry: 350}

var (
	containmentMarkers = newPhraseSet(`, the?; ,? in the?`)
	locationPhrases    = newPhraseSet(`in|near|at|on|over|across|off … ^`)
	conjunctions       = newPhraseSet(`and; as well as; while`)
)

// listCandidates returns the mentions that can say where the action happened, then a location that the context gives.
func (r *report) listCandidates() []mention {
	candidates := r.listSiteMentions()
	if country, ok := r.findDefenderCountry(); ok && !slices.ContainsFunc(candidates, func(found mention) bool { return found.scale >= scaleSea }) {
		return append(candidates, country)
	}
	if area, ok := r.findTopicArea(); ok && !slices.ContainsFunc(candidates, func(found mention) bool { return found.isScaleKnown }) {
		return append(candidates, area)
	}
	return candidates
}

func (r *report) listSiteMentions() []mention {
	return slices.DeleteFunc(r.listMentions(), func(found mention) bool {
		return found.relation == relationNone || found.relation == relationFrom
	})
}

// resolveLocations keeps the candidates that are countries or have coordinates inside the front's area.
func (r *report) resolveLocations(geotags map[string]Geotag) []location {
	var locations []location
	for _, candidate := range r.candidates {
		geotag, hasGeotag := geotags[candidate.title]
		if hasGeotag && (!candidate.isScaleKnown || geotag.Type == "event") {
			candidate.scale = classifyGeotag(geotag)
		}
		switch {
		case candidate.scale == scaleCountry && candidate.isScaleKnown:
			locations = append(locations, location{mention: candidate})
		case candidate.scale == scaleSmallCountry && (candidate.relation == relationOff || candidate.relation == relationNear):
			locations = append(locations, location{mention: candidate})
		case hasGeotag && candidate.scale < scaleCountry && r.front.Contains(geotag.Lat, geotag.Lon):
			locations = append(locations, location{mention: candidate, geotag: &geotag})
		}
	}
	return r.removeHomonyms(locations)
}

// removeHomonyms drops a town that lies far from the area named after it, which means that its link is wrong.
func (r *report) removeHomonyms(locations []location) []location {
	var kept []location
	for index, current := range locations {
		if index+1 == len(locations) || !r.isOutside(current, locations[index+1]) {
			kept = append(kept, current)
		}
	}
	return kept
}

func (r *report) isOutside(inner, outer location) bool {
	marker, ok := containmentMarkers.matchAt(r.lead, inner.end)
	limitKm, isArea := maxContainedKm[outer.scale]
	if !ok || marker.end != outer.start || !isArea || inner.scale > scaleTown || inner.geotag == nil || outer.geotag == nil {
		return false
	}
	return event.MeasureDistanceKm(inner.buildPosition(), outer.buildPosition()) > limitKm
}

// selectLocation returns the most specific location, the first among equals, or nil.
func selectLocation(locations []location) *location {
	if len(locations) == 0 {
		return nil
	}
	best := slices.MinFunc(locations, func(a, b location) int { return cmp.Compare(a.getRank(), b.getRank()) })
	return &best
}

// getRank treats a facility and a town as equally specific, so that the one named first wins.
func (l location) getRank() scale {
	return max(l.scale, scaleTown)
}

func (l location) isExact() bool {
	return l.scale <= scaleTown && !l.isApproximate && (l.relation == relationIn || l.relation == relationOn || l.relation == relationAcross)
}

// buildPosition requires a geotag.
func (l location) buildPosition() event.Position {
	position := event.Position{Lat: l.geotag.Lat, Lon: l.geotag.Lon, Estimated: !l.isExact(), Description: capitalizeFirst(l.name)}
	switch {
	case l.relation == relationToward:
		position.Description = "Aimed at " + l.formatName() + "; no impact reported"
	case l.relation == relationNear || l.relation == relationOff || l.relation == relationOver:
		position.Description = capitalizeFirst(l.formatPhrase()) + "; exact site not reported"
	case position.Estimated:
		position.Description += "; exact site not reported"
	}
	return position
}
