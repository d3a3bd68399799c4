package extract

import "strings"

// nounsTakingOn can be followed by "on" and what was attacked.
var nounsTakingOn = newPhraseSet(`strike(s); airstrike(s); attack(s); raid(s); assault(s); offensive; counteroffensive; barrage; ambush(es); fire`)

var nounsTakingOf = newPhraseSet(`shelling; bombardment(s); bombing(s)`)

var countableNouns = newPhraseSet(`strike|airstrike|attack|raid`)

func (r *locatedReport) formatStrike(level detail) string {
	noun := r.weapon.noun
	if words := tokenizeText(noun); countableNouns.endsAt(words, len(words)) && r.hasSeveralSites() {
		noun += "s"
	}
	object, where := r.formatStrikeObject(selectPreposition(noun), level)
	namesBothSides := r.speaker != nil && r.attacker != nil && !r.isOwnClaim()
	if object == "" && where == "" && !namesBothSides {
		where = r.formatConflict()
	}
	if r.isOwnClaim() {
		return joinWords(r.attacker.formatClause("claim"), noun, object, where)
	}
	return r.attributeAction(joinWords(r.attacker.getAdjective(), noun), object, where)
}

func selectPreposition(noun string) string {
	switch words := tokenizeText(noun); {
	case nounsTakingOn.endsAt(words, len(words)):
		return "on"
	case len(words) == 1 && nounsTakingOf.occursIn(words):
		return "of"
	default:
		return "at"
	}
}

// formatStrikeObject returns what was attacked, with preposition, and where. Either can be "".
func (r *locatedReport) formatStrikeObject(preposition string, level detail) (object, where string) {
	attacked := r.formatTarget(level)
	if name, ok := r.formatDirectObject(level); ok && preposition != "at" && attacked == "" {
		return joinWords(preposition, name), ""
	}
	if attacked != "" {
		object = joinWords(preposition, attacked)
	}
	return object, r.formatWhere(level)
}

// formatTarget returns the target with its owner, or "" when it adds nothing to the location.
func (r *locatedReport) formatTarget(level detail) string {
	named, _ := r.describeSite(level)
	isNamed := named != nil && (strings.Contains(strings.ToLower(named.name), r.target.noun) ||
		named.scale == scaleFacility && r.target.class == targetFacility && named.relation != relationNear)
	switch {
	case level == detailNoTarget, level == detailTownOnly, isNamed, r.extent != nil, named != nil && r.isTargetElsewhere(*named):
		return ""
	case r.target.owner != nil && r.target.owner != r.attacker:
		return joinWords(r.target.owner.adjective, r.target.formatNoun(level))
	case genericTargets.startsAt(tokenizeText(r.target.noun), 0):
		return ""
	default:
		return r.target.formatNoun(level)
	}
}

// siteConjunctions start the part of a list that has a site of its own.
var siteConjunctions = newPhraseSet(`and in|on|at|its|#; and ^ drones|missiles|forces; and shell(s/ed)|bomb(s/ed)|struck|attack(s/ed) a|an`)

// isTargetElsewhere reports whether the target and site belong to different parts of a list.
// In "strikes Kyiv and hits a depot" and "strikes on a depot and in Kyiv", the depot need not be in Kyiv.
func (r *locatedReport) isTargetElsewhere(site location) bool {
	if r.target.start < site.start {
		between := r.lead[r.target.start:site.start]
		return r.hasSeveralSites() && (siteConjunctions.occursIn(between) || listSeparators.endsAt(between, len(between)))
	}
	between := r.lead.sliceTokens(site.end, r.target.start)
	isSecondObject := site.relation == relationOn && site.scale == scaleTown && conjunctions.occursIn(between) && targetIntroducers.occursIn(between)
	return isSecondObject || r.hasSeveralSites() && siteConjunctions.occursIn(between)
}
