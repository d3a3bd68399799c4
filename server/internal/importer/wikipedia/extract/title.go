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
	detailNoLocation
)

var unconfirmedMarkers = newPhraseSet(`reportedly; allegedly; is|are reported`)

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

var nounsTakingOf = newPhraseSet(`shelling; bombardment(s)`)

func (r *locatedReport) formatStrike(level detail) string {
	noun := tokenize(r.weapon.noun)
	preposition := "at"
	if nounsTakingOn.endsAt(noun, len(noun)) {
		preposition = "on"
	} else if nounsTakingOf.endsAt(noun, len(noun)) {
		preposition = "of"
	}

	object := r.formatWhere(level)
	if name, ok := r.formatDirectObject(level); ok && preposition != "at" && (r.target.noun == "" || r.isFacilitySite()) {
		object = joinWords(preposition, name)
	} else if r.target.noun != "" && level < detailNoTarget && !strings.Contains(strings.ToLower(object), r.target.noun) {
		object = joinWords(preposition, r.target.noun, object)
	}

	if r.isOwnClaim() {
		return joinWords(r.attacker.formatClause("claim"), r.weapon.noun, object)
	}
	return r.attribute(joinWords(r.formatQualifier("reported"), r.attacker.getAdjective(), r.weapon.noun, object))
}

func (r *locatedReport) formatInterception(level detail) string {
	projectiles := joinWords(r.attacker.getAdjective(), r.formatProjectiles())
	defender := r.speaker
	if r.predicate.value == actionIntercept {
		defender = cmp.Or(r.findAgent(), r.speaker)
	}
	switch {
	case defender == nil || defender == r.attacker || level >= detailNoTarget:
		return r.attribute(joinWords(projectiles, r.formatQualifier("reportedly"), "intercepted", r.formatWhere(level)))
	case r.site != nil && r.site.name == defender.name:
		level = detailNoLocation
	}
	if defender == r.speaker {
		return joinWords(defender.formatClause("report"), "intercepting", projectiles, r.formatWhere(level))
	}
	return r.attribute(joinWords(defender.formatClause("intercept"), projectiles, r.formatWhere(level)))
}

// formatProjectiles returns "drone", "missiles" or "missiles and drones".
func (r *locatedReport) formatProjectiles() string {
	clause := r.getClause()
	var first match[weapon]
	for _, used := range listWeapons(clause) {
		switch {
		case used.value.projectile == "":
		case first.value.projectile == "":
			first = used
		case used.value.kind != first.value.kind:
			return first.value.projectile + "s and " + used.value.projectile + "s"
		}
	}
	if first.value.projectile != "" && (strings.HasSuffix(clause[first.end-1].word, "s") || projectileHeads.startsAt(clause, first.end)) {
		return first.value.projectile + "s"
	}
	return cmp.Or(first.value.projectile, r.weapon.noun)
}

func (r *locatedReport) formatShootdown(level detail) string {
	nounPhrase := r.findDownedAircraft()
	model, _ := crewedAircraft.findFirst(nounPhrase)
	owner := findOwner(nounPhrase, match[event.HardwareType]{start: model.start})
	aircraft := joinWords(owner.getAdjective(), nounPhrase[model.start:model.end].quote(r.item.Text))
	return r.attribute(joinWords(aircraft, r.formatQualifier("reportedly"), "shot down", r.formatWhere(level)))
}

func (r *locatedReport) formatSinking(level detail) string {
	cause := ""
	if level < detailNoTarget {
		cause = joinWords("after", r.attacker.getAdjective(), r.weapon.noun)
	}
	return r.attribute(joinWords(r.target.noun, r.formatQualifier("reportedly"), "sunk", r.formatWhere(level), cause))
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
		return r.attribute(joinWords(object, r.formatQualifier("reportedly"), verb+"d"))
	default:
		return r.attribute(joinWords(r.attacker.getForces().formatClause(joinWords(r.formatQualifier("reportedly"), verb)), object))
	}
}

var advanceVerbs = newPhraseTable([]phraseRow[string]{
	{"enter", `enter(s/ed)`}, {"reach", `reach(es)`}, {"encircle", `encircle(s/d); surround(s)`},
})

func (r *locatedReport) formatAdvance(level detail) string {
	if r.attacker == nil {
		return r.attribute(joinWords(r.formatQualifier("reported"), "ground advance", r.formatWhere(level)))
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
	return r.attribute(joinWords(r.attacker.getForces().formatClause(joinWords(r.formatQualifier("reportedly"), verb)), object))
}

func (r *locatedReport) formatClash(level detail) string {
	parties := ""
	if first, second := r.findClashParties(); first != nil && second != nil && first != second && level < detailNoTarget {
		parties = joinWords("between", first.getForces().name, "and", second.getForces().name)
	}
	return r.attribute(joinWords("clashes", r.formatQualifier("reported"), parties, r.formatWhere(level)))
}

func (r *locatedReport) isOwnClaim() bool {
	return r.speaker != nil && r.speaker == r.attacker
}

// attribute appends the party on whose word the action is reported.
func (r *locatedReport) attribute(title string) string {
	if r.speaker == nil {
		return title
	}
	return title + ", " + r.speaker.formatClause("say")
}

// formatQualifier returns qualifier when the item marks the action as unconfirmed and names no party as its source.
func (r *locatedReport) formatQualifier(qualifier string) string {
	if r.speaker == nil && unconfirmedMarkers.occursIn(r.lead[:r.predicate.end]) {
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
