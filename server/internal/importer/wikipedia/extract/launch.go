package extract

import (
	"cmp"
	"slices"

	"groundtrack/server/internal/event"
)

// minFlightKm is the shortest path that is drawn. A nearer target lies inside the launch area.
const minFlightKm = 15

// territory is where an actor launches from.
type territory struct {
	// names are the locations inside the territory. An attack on one of them gets no launch.
	names phraseSet
	areas []launchArea
}

// launchArea is a broad area. Its point only anchors an illustrative path and is not a launch site.
type launchArea struct {
	name     string
	lat, lon float64
}

var (
	russia  = &territory{newPhraseSet(`russia; kursk; belgorod`), []launchArea{{"western Russia", 52.6, 36.4}, {"southern Russia", 46.3, 39.6}}}
	crimea  = &territory{newPhraseSet(`crimea`), []launchArea{{"Crimea", 45.3, 34.3}}}
	ukraine = &territory{newPhraseSet(`kyiv`), []launchArea{{"northern Ukraine", 50.7, 33.0}, {"central Ukraine", 48.6, 33.6}}}
	israel  = &territory{newPhraseSet(`israel`), []launchArea{{"northern Israel", 32.7, 35.2}, {"southern Israel", 31.2, 34.8}}}
	lebanon = &territory{newPhraseSet(`lebanon`), []launchArea{{"southern Lebanon", 33.35, 35.4}}}
	gaza    = &territory{newPhraseSet(`gaza; rafah; khan yunis|younis`), []launchArea{{"the Gaza Strip", 31.4, 34.37}}}
	iran    = &territory{newPhraseSet(`iran`), []launchArea{{"western Iran", 34.0, 47.5}, {"southwestern Iran", 30.2, 50.6}, {"southern Iran", 27.9, 56.0}}}
	iraq    = &territory{newPhraseSet(`iraq`), []launchArea{{"western Iraq", 33.2, 42.0}, {"southern Iraq", 31.0, 46.0}}}
	yemen   = &territory{newPhraseSet(`yemen; marib; taiz`), []launchArea{{"western Yemen", 15.2, 43.8}}}
)

var origins = newPhraseTable([]phraseRow[*territory]{
	{russia, `russia`}, {crimea, `crimea`}, {ukraine, `ukraine`}, {israel, `israel`}, {lebanon, `lebanon`},
	{gaza, `gaza`}, {iran, `iran`}, {iraq, `iraq`}, {yemen, `yemen`},
})

// buildLaunch returns the origin's area that is nearest to destination, or nil when no path can be supported.
func (r *locatedReport) buildLaunch(destination *event.Position) *event.Position {
	if destination == nil || r.weapon.projectile == "" || r.outcome == outcomeAircraftDowned {
		return nil
	}
	origin := r.findOrigin()
	if origin == nil || r.isInside(origin) {
		return nil
	}
	launch := slices.MinFunc(origin.areas, func(a, b launchArea) int {
		return cmp.Compare(event.MeasureDistanceKm(a.buildPosition(), *destination), event.MeasureDistanceKm(b.buildPosition(), *destination))
	}).buildPosition()
	if distanceKm := event.MeasureDistanceKm(launch, *destination); !r.isPlausibleRange(distanceKm) {
		return nil
	}
	return &launch
}

func (r *locatedReport) isPlausibleRange(distanceKm float64) bool {
	maxRangeKm := r.weapon.maxRangeKm
	if r.weapon.kind == event.KindDrone && r.target.class == targetLocal {
		maxRangeKm = cmp.Or(maxRangeKm, tacticalDroneRangeKm)
	}
	return distanceKm >= minFlightKm && (maxRangeKm == 0 || distanceKm <= maxRangeKm)
}

func (a launchArea) buildPosition() event.Position {
	return event.Position{Lat: a.lat, Lon: a.lon, Estimated: true, Description: "Launch site not reported; drawn from " + a.name}
}

var originPrefixes = newPhraseSet(projectileNouns + `|` + attackNouns + `|launched|fired|fire|originating|coming from`)

// findOrigin prefers the origin that the item states to the attacker's territory.
func (r *locatedReport) findOrigin() *territory {
	if prefix, ok := originPrefixes.findFirst(r.lead); ok {
		source := prepositions.cutBefore(r.lead.sliceTokens(prefix.end, prefix.end+4))
		if stated, ok := origins.findFirst(source); ok {
			return stated.value
		}
		if findHeadActor(source) != r.attacker {
			return nil
		}
	}
	if r.attacker == nil {
		return nil
	}
	return r.attacker.territory
}

// isInside reports whether the site, or a name that the sentence gives as containing it, belongs to origin.
func (r *locatedReport) isInside(origin *territory) bool {
	if r.site.scale == scaleSea || r.site.relation == relationOff {
		return false
	}
	return slices.ContainsFunc(r.candidates, func(found mention) bool {
		return found.start >= r.site.start && found.relation != relationNear && origin.names.occursIn(tokenizeText(found.title))
	})
}
