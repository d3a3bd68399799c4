package extract

import "cmp"

func (r *locatedReport) formatCapture(level detail) string {
	verb, noun := "capture", "capture"
	if r.target.class == targetShip {
		verb, noun = "seize", "seizure"
	}
	object, ok := r.formatDirectObject(level)
	if !ok {
		object = joinWords(cmp.Or(r.target.formatNoun(level), "territory"), r.formatWhere(level))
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
