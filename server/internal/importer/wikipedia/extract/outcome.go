package extract

import (
	"cmp"
	"slices"

	"groundtrack/server/internal/event"
)

// outcome is the result that decides an event's title and severity.
type outcome int

const (
	outcomeStrike outcome = iota
	// outcomeLaunched is a projectile of which neither a hit nor an interception is reported.
	outcomeLaunched
	outcomeIntercepted
	outcomeMissed
	outcomeDebris
	outcomeAircraftDowned
	outcomeShipSunk
	outcomeCaptured
	outcomeAdvance
	outcomeClash
)

// locatedReport is a report with everything that depends on coordinates.
type locatedReport struct {
	*report
	outcome outcome
	// impactSite and interceptionSite are nil when the item gives none. site is the first of them that it gives.
	site, impactSite, interceptionSite *location
	// impacts are all the locations that are not interception sites. otherSites are those listed alongside impactSite.
	impacts, otherSites []location
	// locality lies inside site but has no coordinates. extent and containingTown contain site. Each can be nil.
	locality, extent, containingTown *location
}

var (
	interceptionWords = newPhraseSet(`intercept(s/ed/ing/ion/ions); shoot(s/ing)|shot down; downed|downing|downs`)
	hitWords          = newPhraseSet(`
		hit(s/ting); struck; striking; impact(s/ed/ing); kill(s/ed/ing); injure(s/d); injuring; injuries; wound(s/ed/ing); casualties
		damage(s/d); damaging; a large|major|massive? fire; causing … fires; ablaze; explode(s/d); explosion(s); debris|shrapnel|fragments`)
	missWords       = newPhraseSet(`miss(es/ed); missing its|their|the; neither|no ^? missile(s)|drone(s)|rocket(s) hit(s); fall(s/ing)|fell|land(s/ed/ing) short; fall(s/ing)|fell|land(s/ed/ing) in|into the|an? sea|water|open`)
	sinkingWords    = newPhraseSet(`sink(s/ing); sunk; sank`)
	crewedAircraft  = newPhraseSet(`fighter? jet(s); helicopter(s); warplane(s); cargo|transport? plane(s); airplane(s); bomber(s); aircraft; su|mig|tu|il|mi|ka|f|kc|ah|uh|c #; a 50|10`)
	shootdownWords  = newPhraseSet(`shoot(s/ing)|shot down; downs; downing; is|are|was|were|has|have|had|it|they downed`)
	crashVerbs      = newPhraseSet(`crash(es/ed)`)
	debrisWords     = newPhraseSet(`debris|fragments|shrapnel from|of|falling; falling … debris|fragments|shrapnel; missile|drone|rocket debris|fragments`)
	partialCounts   = newPhraseSet(`several|some|most|many of the|them; # out? of the? #`)
	strikeNouns     = newPhraseSet(`strike(s)`)
	uncrewedMarkers = newPhraseSet(`drone(s); unmanned; uncrewed; uav(s); missile(s)`)
)

func (r *report) locateAction(geotags map[string]Geotag) *locatedReport {
	located := &locatedReport{report: r, outcome: r.classifyOutcome()}

	var impacts, interceptions []location
	for _, found := range r.resolveLocations(geotags) {
		found.relation = located.resolveAim(found.relation)
		if located.isInterceptionSite(found) {
			interceptions = append(interceptions, found)
		} else {
			impacts = append(impacts, found)
		}
	}
	located.impactSite, located.interceptionSite = selectLocation(impacts), selectLocation(interceptions)
	located.site = cmp.Or(located.impactSite, located.interceptionSite)
	located.impacts, located.otherSites = impacts, r.listOtherSites(located.impactSite, impacts)
	located.extent = r.findExtent(located.impactSite, impacts)
	located.containingTown = r.findContainingTown(located.impactSite, impacts)
	located.locality = r.findLocality(located.site)
	if located.outcome == outcomeStrike && located.site != nil && located.site.relation == relationToward && located.site.scale < scaleCountry {
		located.outcome = outcomeLaunched
	}
	return located
}

func (r *report) classifyOutcome() outcome {
	switch action := r.predicate.value; {
	case action == actionCapture:
		return outcomeCaptured
	case action == actionAdvance:
		return outcomeAdvance
	case r.weapon == clashes:
		return outcomeClash
	case len(r.findDownedAircraft()) > 0:
		return outcomeAircraftDowned
	case r.target.class == targetShip && r.reportsSinking():
		return outcomeShipSunk
	case r.weapon.projectile != "" && r.reportsDebris():
		return outcomeDebris
	case r.reportsHit():
		return outcomeStrike
	case action == actionIntercept, r.weapon.projectile != "" && r.reportsInterception():
		return outcomeIntercepted
	case missWords.occursIn(r.body):
		return outcomeMissed
	default:
		return outcomeStrike
	}
}

// reportsDebris reports whether debris is the subject of the main clause or the result of an interception.
func (r *report) reportsDebris() bool {
	if r.predicate.value == actionIntercept {
		return debrisWords.occursIn(r.lead)
	}
	return debrisWords.occursIn(r.lead[:r.predicate.end+len(commas.cutBefore(r.getObject()))])
}

var sinkingRisks = newPhraseSet(`risk|danger of sinking; to|could|may|might|will|would|not sink`)

func (r *report) reportsSinking() bool {
	return sinkingWords.occursIn(r.body) && !sinkingRisks.occursIn(r.body)
}

// reportsHit reports whether any sentence states damage or casualties without negating them.
func (r *report) reportsHit() bool {
	return r.predicate.value == actionOutcome || slices.ContainsFunc(r.sentences, func(sentence tokenList) bool {
		return hitWords.occursIn(negations.cutBefore(sentence))
	})
}

// reportsInterception reports whether all of what the lead sentence only launches was intercepted.
func (r *report) reportsInterception() bool {
	sentences := r.sentences
	if !launchVerbs.occursIn(r.lead) || strikeNouns.occursIn(r.lead) {
		sentences = sentences[:1]
	}
	return slices.ContainsFunc(sentences, func(sentence tokenList) bool {
		return interceptionWords.occursIn(negations.cutBefore(sentence)) && !partialCounts.occursIn(sentence)
	})
}

// findDownedAircraft returns the noun phrase of a crewed aircraft that the lead sentence says was shot down.
func (r *report) findDownedAircraft() tokenList {
	clause := r.getClause()
	verb, ok := shootdownWords.findFirst(clause)
	if !ok {
		return nil
	}
	nounPhrase := prepositions.cutBefore(clause[verb.end:])
	if auxiliaries.endsAt(clause, verb.start) || auxiliaries.startsAt(clause, verb.start) {
		nounPhrase = clause[:verb.start]
	}
	if !crewedAircraft.occursIn(nounPhrase) || uncrewedMarkers.occursIn(nounPhrase) {
		return nil
	}
	return nounPhrase
}

// resolveAim keeps relationToward only for a projectile whose arrival is not reported.
func (r *locatedReport) resolveAim(stated relation) relation {
	switch {
	case stated == relationOn && (r.outcome == outcomeIntercepted || r.outcome == outcomeMissed):
		return relationToward
	case stated != relationToward:
		return stated
	case r.weapon.projectile == "":
		return relationNear
	case r.reportsHit() || strikeNouns.occursIn(r.lead):
		return relationOn
	default:
		return relationToward
	}
}

func (r *locatedReport) isInterceptionSite(found location) bool {
	if r.outcome != outcomeStrike || r.weapon.projectile == "" {
		return r.outcome == outcomeIntercepted
	}
	before := r.lead[:found.start]
	interceptions := interceptionWords.findAll(before)
	return len(interceptions) > 0 && !hitWords.occursIn(before[interceptions[len(interceptions)-1].end:]) &&
		(found.relation == relationOver || r.predicate.value != actionOutcome)
}

// buildPosition returns the position of site, or nil when it has none.
func (r *locatedReport) buildPosition(site *location) *event.Position {
	if site == nil || site.geotag == nil {
		return nil
	}
	position := site.buildPosition()
	if r.locality != nil && site == r.site {
		position.Estimated = true
		position.Description = r.locality.name + "; drawn at a general position for " + site.formatName()
	}
	return &position
}
