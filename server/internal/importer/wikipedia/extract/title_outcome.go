package extract

import (
	"cmp"
	"strings"

	"groundtrack/server/internal/event"
)

func (r *locatedReport) formatLaunch(level detail) string {
	aim := ""
	if name, ok := r.formatDirectObject(level); ok {
		aim = "at " + name
	}
	if r.isOwnClaim() {
		return joinWords(r.attacker.formatClause("claim"), "launch of", r.formatProjectiles(), aim)
	}
	return r.attributeClause(joinWords(r.attacker.getAdjective(), r.formatProjectiles(), r.formatQualifier("reportedly"), "launched", aim))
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
		if where == "" && r.speaker == nil && r.attacker == nil {
			where = r.formatConflict()
		}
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
	aircraft := joinWords(owner.getAdjective(), nounPhrase[model.start:model.end].quoteText(r.item.Text))
	return r.attributeClause(joinWords(aircraft, r.formatQualifier("reportedly"), "shot down", r.formatWhere(level)))
}

var singleSinkings = newPhraseSet(`one … sink(s/ing)|sunk|sank; sinking one`)

func (r *locatedReport) formatSinking(level detail) string {
	ship := joinWords(r.target.owner.getAdjective(), r.target.formatNoun(level))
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
