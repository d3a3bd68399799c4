package extract

import (
	"cmp"
	"slices"

	"groundtrack/server/internal/event"
)

const (
	nationwideMissileCount = 50
	// nationwideDroneCount drones aimed at a country as a whole describe a nationwide attack.
	nationwideDroneCount = 100
)

var (
	nationwideMarkers = newPhraseSet(`nationwide; countrywide; nation|country wide; across|throughout the country; across|throughout in? ukraine|russia|iran|israel|lebanon|yemen|syria|sudan|mali|myanmar`)
	missileCounts     = newPhraseSet(`# russian|iranian? ballistic|cruise? and? ballistic|cruise? missiles`)
	droneCounts       = newPhraseSet(`# of? ^? #? long? range? attack|kamikaze|strike? drones`)
	massAttacks       = newPhraseSet(`massive|largest|large … drone|missile|air|aerial attack|strike(s)|barrage`)
	villageMarkers    = newPhraseSet(`village(s); settlement(s); hamlet(s); area; base; camp; neighborhood|neighbourhood`)
	townMarkers       = newPhraseSet(`town(s); city; cities; capital; entirety of`)
	// smallArms are the weapon nouns of an attack on people, not on the town where it happens.
	smallArms = newPhraseSet(`shooting(s); gunfire; shootout; stabbing; ramming; knife; ambush(es); mine; bomb attack; car bombing`)
	// resultingCaptures follow an attack or an advance that ends with a town captured.
	resultingCaptures = newPhraseSet(`and|, capture(s)|recapture(s)|seize(s)|capturing|recapturing|seizing the|several|# town(s)|city|cities; and capture(s)|recapture(s) ^ in`)
	// townAppositions follow the name of a captured town that has no coordinates.
	townAppositions = newPhraseSet(`, a|an|the strategic|key|major|small|border|mining? town|city`)
	// unnamedSettlements locate an attack in a settlement that has no article.
	unnamedSettlements = newPhraseSet(`in a village|town; in the … refugee camp; village attack; on a neighborhood|neighbourhood`)
	damageWords        = newPhraseSet(`hit(s/ting); struck; damage(s/d); damaging; destroy(s/ed/ing); on fire; ablaze`)
)

// rateSeverity applies the scale's rules in order. It reads no casualty word.
func (r *locatedReport) rateSeverity() int {
	switch {
	case r.isNationwide():
		return 5
	case r.hasSeveralSites(), r.reportsFurtherSite(), r.isTownCaptured(), r.outcome == outcomeShipSunk, r.outcome == outcomeAircraftDowned:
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
	if findMaxCount(missileCounts, r.body) >= nationwideMissileCount {
		return true
	}
	area := cmp.Or(r.extent, r.site)
	isOnCountry := area != nil && area.scale >= scaleSmallCountry && r.lead.getToken(area.start).isCapitalized && r.locality == nil
	isMassAttack := findMaxCount(droneCounts, r.body) >= nationwideDroneCount || massAttacks.occursIn(r.lead)
	return r.isAttack() && (nationwideMarkers.occursIn(r.lead) || isOnCountry && isMassAttack)
}

func (r *locatedReport) isAttack() bool {
	return r.outcome == outcomeStrike || r.outcome == outcomeLaunched
}

// findMaxCount returns the highest number that starts one of counts. The digits of a model name are not a count.
func findMaxCount(counts phraseSet, tokens tokenList) int {
	maxCount := 0
	for _, count := range counts.findAll(tokens) {
		if previous := tokens.getToken(count.start - 1); !previous.isCapitalized || count.start == 1 {
			maxCount = max(maxCount, tokens[count.start].parseCount())
		}
	}
	return maxCount
}

func (r *locatedReport) isTownCaptured() bool {
	if r.outcome != outcomeCaptured {
		return resultingCaptures.occursIn(r.getObject())
	}
	object, captured := r.getPatientPhrase(), cmp.Or(r.locality, r.site)
	isTownObject := captured != nil && captured.scale == scaleTown && captured.relation == relationOn
	isCalledTown := townMarkers.occursIn(object) || townAppositions.startsAt(r.lead, r.predicate.start+len(object))
	return (isCalledTown || isTownObject) && !villageMarkers.occursIn(object) && !partitives.occursIn(object)
}

// isSignificantTarget reports whether a town, a facility or a ship was attacked.
func (r *locatedReport) isSignificantTarget() bool {
	struck := cmp.Or(r.locality, r.site)
	switch {
	case r.outcome == outcomeClash || r.target.class == targetLocal:
		return false
	case r.target.class != targetNone, struck != nil && struck.scale == scaleFacility && struck.relation != relationNear:
		return true
	case r.weapon.kind == event.KindGround && smallArms.occursIn(tokenizeText(r.weapon.noun)), r.namesOnlyVictims():
		return false
	case r.outcome == outcomeCaptured && struck != nil && struck.relation == relationOn:
		return true
	default:
		return struck != nil && struck.scale <= scaleTown || unnamedSettlements.occursIn(r.getClause()) || r.reportsFacilityDamage()
	}
}

// reportsFacilityDamage reports whether the outcome of an attack names a facility that its object does not.
func (r *locatedReport) reportsFacilityDamage() bool {
	return r.isAttack() && slices.ContainsFunc(r.sentences, func(sentence tokenList) bool {
		affirmed := negations.cutBefore(sentence)
		return damageWords.occursIn(affirmed) && len(listFacilities(affirmed)) > 0
	})
}
