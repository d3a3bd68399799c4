package extract

import (
	"cmp"
	"strings"
	"unicode"
	"unicode/utf8"

	"groundtrack/server/internal/event"
)

const maxTitleLength = 70

// detail is how much a title says. A title that is too long is rebuilt at the next level.
type detail int

const (
	detailFull detail = iota
	detailOneLocation
	detailNoTarget
	// detailHostTown replaces a facility with its town.
	detailHostTown
	detailNoLocation
)

func (r *locatedReport) buildTitle() string {
	for level := detailFull; ; level++ {
		if title := capitalize(r.formatTitle(level)); utf8.RuneCountInString(title) <= maxTitleLength || level == detailNoLocation {
			return title
		}
	}
}

func (r *locatedReport) formatTitle(level detail) string {
	switch r.outcome {
	case outcomeIntercepted:
		return r.formatInterception(level)
	case outcomeDebris:
		return r.formatDebris(level)
	case outcomeAircraftDowned:
		return r.formatShootdown(level)
	case outcomeShipSunk:
		return r.formatSinking(level)
	case outcomeCaptured:
		return r.formatCapture(level)
	case outcomeAdvance:
		return r.formatAdvance(level)
	case outcomeClash:
		return r.formatClash(level)
	default:
		return r.formatStrike(level)
	}
}

// nounsTakingOn can be followed by "on" and what was attacked.
var nounsTakingOn = newPhraseSet(`strike(s); airstrike(s); attack(s); raid(s); assault(s); barrage; ambush(es); fire`)

var countableNouns = newPhraseSet(`strike|airstrike|attack|raid`)

var nounsTakingOf = newPhraseSet(`shelling; bombardment(s); bombing(s)`)

func (r *locatedReport) formatStrike(level detail) string {
	noun := r.weapon.noun
	if words := tokenize(noun); countableNouns.endsAt(words, len(words)) && r.hasSeveralSites() {
		noun += "s"
	}
	object, where := r.formatStrikeObject(selectPreposition(noun), level)
	namesBothSides := r.speaker != nil && r.attacker != nil && !r.isOwnClaim()
	if object == "" && where == "" && !namesBothSides && level < detailNoLocation {
		where = r.formatConflict()
	}
	if r.isOwnClaim() {
		return joinWords(r.attacker.formatClause("claim"), noun, object, where)
	}
	return r.attributeAction(joinWords(r.attacker.getAdjective(), noun), object, where)
}

func selectPreposition(noun string) string {
	switch words := tokenize(noun); {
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
	case level >= detailNoTarget || isNamed || r.extent != nil:
		return ""
	case r.target.owner != nil && r.target.owner != r.attacker:
		return joinWords(r.target.owner.adjective, r.target.noun)
	case vagueTargets.startsAt(tokenize(r.target.noun), 0):
		return ""
	default:
		return r.target.noun
	}
}

func (r *locatedReport) formatDebris(level detail) string {
	debris := joinWords(r.attacker.getAdjective(), r.weapon.projectile, "debris")
	return r.attributeClause(joinWords(debris, r.formatQualifier("reportedly"), "falls", r.formatWhere(level)))
}

func (r *locatedReport) formatInterception(level detail) string {
	projectiles, where := joinWords(r.attacker.getAdjective(), r.formatProjectiles()), r.formatWhere(level)
	defender := r.speaker
	if r.predicate.value == actionIntercept {
		defender = r.findAgent()
	}
	if defender == nil || defender == r.attacker || level >= detailNoTarget {
		verb := joinWords(r.formatQualifier("reportedly"), "intercepted")
		if r.site != nil && r.site.relation == relationToward {
			return r.attributeClause(joinWords(projectiles, where, verb))
		}
		return r.attributeClause(joinWords(projectiles, verb, where))
	}
	if r.site != nil && r.site.name == defender.name {
		where = ""
	}
	verb := "intercept"
	if shootdownWords.startsAt(r.lead, r.predicate.start) {
		verb = "down"
	}
	if defender == r.speaker {
		return joinWords(defender.formatClause("report"), verb+"ing", projectiles, where)
	}
	return r.attributeClause(joinWords(defender.formatClause(joinWords(r.formatQualifier("reportedly"), verb)), projectiles, where))
}

var interceptorPrefixes = newPhraseSet(`surface to air; interceptor`)

// formatProjectiles returns "drone", "missiles" or "missiles and drones".
func (r *locatedReport) formatProjectiles() string {
	clause := r.getClause()
	var first match[weapon]
	for _, used := range r.listUsedWeapons() {
		switch {
		case used.value.projectile == "", interceptorPrefixes.endsAt(clause, used.start):
		case first.value.projectile == "":
			first = used
		case used.value.kind != first.value.kind:
			return first.value.projectile + "s and " + used.value.projectile + "s"
		}
	}
	if first.value.projectile != "" && (strings.HasSuffix(clause[first.end-1].word, "s") || projectileHeads.startsAt(clause, first.end)) {
		return first.value.projectile + "s"
	}
	if first.value.projectile == "" && r.weapon.noun == "strike" {
		return "projectiles"
	}
	return cmp.Or(first.value.projectile, r.weapon.noun)
}

func (r *locatedReport) formatShootdown(level detail) string {
	nounPhrase := r.findDownedAircraft()
	model, _ := crewedAircraft.findFirst(nounPhrase)
	owner := findOwner(nounPhrase, match[event.HardwareType]{start: model.start})
	aircraft := joinWords(owner.getAdjective(), nounPhrase[model.start:model.end].quote(r.item.Text))
	return r.attributeClause(joinWords(aircraft, r.formatQualifier("reportedly"), "shot down", r.formatWhere(level)))
}

var singleSinkings = newPhraseSet(`one … sink(s/ing)|sunk|sank; sinking one`)

func (r *locatedReport) formatSinking(level detail) string {
	ship := joinWords(r.target.owner.getAdjective(), r.target.noun)
	if singleSinkings.occursIn(r.body) {
		ship = strings.TrimSuffix(ship, "s")
	}
	if r.isOwnClaim() {
		return joinWords(r.attacker.formatClause("claim"), "sinking of", ship, r.formatWhere(level))
	}
	cause := ""
	if level < detailNoTarget {
		cause = joinWords("after", r.attacker.getAdjective(), r.weapon.noun)
	}
	return r.attributeClause(joinWords(ship, r.formatQualifier("reportedly"), "sunk", r.formatWhere(level), cause))
}

func (r *locatedReport) formatCapture(level detail) string {
	verb, noun := "capture", "capture"
	if r.target.class == targetShip {
		verb, noun = "seize", "seizure"
	}
	object, ok := r.formatDirectObject(level)
	if !ok {
		object = joinWords(cmp.Or(r.target.noun, "territory"), r.formatWhere(level))
	}
	switch {
	case r.isOwnClaim():
		return joinWords(r.attacker.formatClause("claim"), noun, "of", object)
	case r.attacker == nil:
		return r.attributeAction(noun, "of "+object, "")
	default:
		return r.attributeClause(joinWords(r.attacker.getForces().formatClause(joinWords(r.formatQualifier("reportedly"), verb)), object))
	}
}

var advanceVerbs = newPhraseTable([]phraseRow[string]{
	{"enter", `enter(s/ed)`}, {"reach", `reach(es)`}, {"encircle", `encircle(s/d); surround(s)`},
})

func (r *locatedReport) formatAdvance(level detail) string {
	if r.attacker == nil {
		return r.attributeClause(joinWords(r.formatQualifier("reported"), "ground advance", r.formatWhere(level)))
	}
	if r.isOwnClaim() {
		return joinWords(r.attacker.formatClause("claim"), "advance", r.formatWhere(level))
	}
	verb, object := "advance", r.formatWhere(level)
	if stated, ok := advanceVerbs.matchAt(r.lead, r.predicate.start); ok {
		if name, isObject := r.formatDirectObject(level); isObject {
			verb, object = stated.value, name
		}
	}
	return r.attributeClause(joinWords(r.attacker.getForces().formatClause(joinWords(r.formatQualifier("reportedly"), verb)), object))
}

func (r *locatedReport) formatClash(level detail) string {
	parties := ""
	switch first, second := r.findClashParties(); {
	case first == nil || second == nil || first == second || level >= detailNoTarget:
	case first.isState && second.isState:
		parties = joinWords("between", first.adjective, "and", second.getForces().name)
	default:
		parties = joinWords("between", first.getForces().name, "and", second.getForces().name)
	}
	return r.attributeAction("clashes", "", cmp.Or(joinWords(parties, r.formatWhere(level)), r.formatConflict()))
}

func (r *locatedReport) isOwnClaim() bool {
	return r.speaker != nil && r.speaker == r.attacker
}

// attributeClause prefixes the party on whose word the action is reported.
func (r *locatedReport) attributeClause(clause string) string {
	if r.speaker == nil {
		return clause
	}
	return joinWords(r.speaker.formatClause("say"), clause)
}

// attributeAction does the same for a title that is a noun phrase. object is what was attacked, and can be "".
func (r *locatedReport) attributeAction(action, object, where string) string {
	switch {
	case r.speaker != nil:
		return joinWords(r.speaker.formatClause("report"), action, object, where)
	case object == "":
		return joinWords(action, r.formatQualifier("reported"), where)
	default:
		return joinWords(r.formatQualifier("reported"), action, object, where)
	}
}

// formatQualifier returns qualifier when the item marks the action as unconfirmed and names no party as its source.
func (r *locatedReport) formatQualifier(qualifier string) string {
	if r.isUnconfirmed {
		return qualifier
	}
	return ""
}

// formatClause conjugates a regular verb with the actor as its subject.
func (a *actor) formatClause(verb string) string {
	if a.isPlural {
		return a.name + " " + verb
	}
	return a.name + " " + verb + "s"
}

// getAdjective returns "" for a nil actor.
func (a *actor) getAdjective() string {
	if a == nil {
		return ""
	}
	return a.adjective
}

func (a *actor) getForces() *actor {
	if a.isState {
		return &actor{name: a.adjective + " forces", isPlural: true}
	}
	return a
}

// joinWords joins the parts that are not empty with spaces.
func joinWords(parts ...string) string {
	return strings.Join(strings.Fields(strings.Join(parts, " ")), " ")
}

func capitalize(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	if size == 0 {
		return ""
	}
	return string(unicode.ToUpper(first)) + text[size:]
}
