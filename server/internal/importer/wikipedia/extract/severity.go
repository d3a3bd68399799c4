package extract

import (
	"slices"

	"groundtrack/server/internal/event"
)

const (
	nationwideMissileCount = 50
	siteModifiers          = `russian|ukrainian|iranian|israeli|us|american|saudi|hezbollah|houthi|military|air|oil|energy|power|nuclear|major|more?`
)

var (
	nationwideMarkers = newPhraseSet(`nationwide; countrywide; nation|country wide; across|throughout the country; across|throughout ukraine|russia|iran|israel|lebanon|yemen|syria|sudan|mali|myanmar`)
	missileCounts     = newPhraseSet(`# russian|iranian? ballistic|cruise? and? ballistic|cruise? missiles`)
	severalSites      = newPhraseSet(`
		several|multiple|various|numerous|#|many of? other|different|separate? ` + siteModifiers + ` ` + siteModifiers + ` ` +
		`cities|towns|villages|settlements|regions|oblasts|provinces|governorates|areas|locations|sites|targets|bases|ports|airports|airfields|airbases|refineries|facilities|stations|plants
		separate israeli|russian? drone? strikes|airstrikes|attacks|incidents`)
	villageMarkers = newPhraseSet(`village(s); settlement(s); hamlet(s); area; base; camp; neighborhood|neighbourhood`)
	townMarkers    = newPhraseSet(`town(s); city; cities; capital`)
	// smallArms are the weapon nouns of an attack on people, not on the town where it happens.
	smallArms = newPhraseSet(`shooting(s); gunfire; shootout; stabbing; ramming; knife; ambush(es); mine; bomb attack`)
)

// rateSeverity applies the scale's rules in order. It reads no casualty word.
func (r *locatedReport) rateSeverity() int {
	switch {
	case r.isNationwide():
		return 5
	case r.hasSeveralSites(), r.isTownCaptured(), r.outcome == outcomeShipSunk, r.outcome == outcomeAircraftDowned:
		return 4
	case r.outcome == outcomeIntercepted, r.outcome == outcomeMissed:
		return 1
	case r.isSignificantTarget():
		return 3
	default:
		return 2
	}
}

func (r *locatedReport) isNationwide() bool {
	return r.outcome == outcomeStrike && nationwideMarkers.occursIn(r.lead) ||
		slices.ContainsFunc(missileCounts.findAll(r.body), func(count match[struct{}]) bool {
			return r.body[count.start].parseCount() >= nationwideMissileCount && !hardwareModels.endsAt(r.body, count.start+1)
		})
}

func (r *locatedReport) hasSeveralSites() bool {
	if r.outcome != outcomeStrike && r.outcome != outcomeCaptured {
		return false
	}
	isAcrossArea := slices.ContainsFunc(r.listCandidates(), func(found mention) bool {
		return found.relation == relationAcross && found.scale > scaleTown
	})
	return isAcrossArea || len(r.otherSites) > 0 || severalSites.occursIn(r.getClause())
}

func (r *locatedReport) isTownCaptured() bool {
	if r.outcome != outcomeCaptured {
		return false
	}
	object := prepositions.cutBefore(r.lead[r.predicate.start:])
	isTownObject := r.site != nil && r.site.scale == scaleTown && r.site.relation == relationOn
	return townMarkers.occursIn(object) || isTownObject && !villageMarkers.occursIn(object)
}

// isSignificantTarget reports whether a town, a facility or a ship was attacked.
func (r *locatedReport) isSignificantTarget() bool {
	switch {
	case r.outcome == outcomeClash || r.target.class == targetLocal:
		return false
	case r.target.class != targetNone:
		return true
	case r.weapon.kind == event.KindGround && smallArms.occursIn(tokenize(r.weapon.noun)):
		return false
	default:
		return r.locality != "" || r.site != nil && r.site.scale <= scaleTown
	}
}
