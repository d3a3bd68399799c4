package extract

import (
	"strings"

	"groundtrack/server/internal/event"
)

var (
	// installations follow a weapon that is the target and not the means: "a drone factory".
	installations = newPhraseSet(`
		factory|factories|plant(s)|facility|facilities|site(s)|launcher(s)|storage|depot(s)|warehouse(s)|production|manufacturing|base(s)
		position(s)|system(s)|battery|batteries|defense(s)|defence(s)|unit(s)|operator(s)|program|command|commander|force|array|control|equipment
		ship|boat(s)|corvette|carrier|infrastructure|capabilities|stockpile(s)|fuel|components|brigade|group|helicopter(s)|training
		launch site(s)|pad(s)|position(s); and drone|missile|rocket|radar|weapon(s) force|storage|site(s)|facilities|production|launch|depot(s)`)
	installationPrefixes = newPhraseSet(`site(s)|facility|facilities|components|parts|fuel for`)
	// damageVerbs precede what was hit, unless an instrument marker follows.
	damageVerbs        = newPhraseSet(`destroy(s/ed/ing); damage(s/d); damaging; manufacture; produce(s); producing; store; storing; carrying`)
	instrumentMarkers  = newPhraseSet(`with; using; by; in; during; after; when; following`)
	projectileHeads    = newPhraseSet(`strike(s); attack(s); barrage; fire`)
	exchangesOfStrikes = newPhraseSet(`exchange(s/d) strikes|attacks`)
	airForces          = newPhraseSet(`air force; warplane(s); fighter jet(s); jets`)
)

// findWeapon returns the first specific weapon of the lead sentence, or else infers the kind from who attacked what.
func (r *report) findWeapon() weapon {
	clause := r.getClause()
	if r.predicate.value == actionCapture || r.predicate.value == actionAdvance {
		return r.inferKind(weapon{kind: event.KindGround, noun: "attack"})
	}
	used := r.listUsedWeapons()
	for _, found := range used {
		if found.value.kind != event.KindOther {
			return r.nameWeapon(found, used)
		}
	}
	if r.predicate.value == actionClash && !exchangesOfStrikes.occursIn(clause) {
		return clashes
	}
	if len(used) > 1 && explosions.startsAt(clause, used[0].start) {
		used = used[1:]
	}
	if len(used) > 0 {
		return r.inferKind(r.nameWeapon(used[0], used))
	}
	return r.inferKind(weapon{kind: event.KindOther, noun: "attack"})
}

// listUsedWeapons returns the weapons in the clause that were used, as opposed to hit.
func (r *report) listUsedWeapons() []match[weapon] {
	clause := r.getClause()
	var used []match[weapon]
	for _, found := range weapons.findAll(clause) {
		isInName := found.start > 0 && clause[found.start].isCapitalized && found.value.projectile == "" && clause[found.start].word != "ied"
		isInstallation := installations.startsAt(clause, found.end) || installationPrefixes.endsAt(clause, found.start)
		isHit := found.value.kind != event.KindOther && (isInstallation || r.isDamaged(found))
		if !isInName && !isHit {
			used = append(used, found)
		}
	}
	return used
}

// isDamaged reports whether found was destroyed before it could be used: "strikes destroy 14 missiles".
func (r *report) isDamaged(found match[weapon]) bool {
	before := r.getClause()[:found.start]
	damage, ok := damageVerbs.findFirst(before)
	return ok && r.predicate.value != actionIntercept && !instrumentMarkers.occursIn(before[damage.end:])
}

// nameWeapon fills in the noun of found.
func (r *report) nameWeapon(found match[weapon], used []match[weapon]) weapon {
	clause, named := r.getClause(), found.value
	words := strings.ToLower(clause[found.start:found.end].quoteText(r.item.Text))
	switch {
	case named.noun != "":
	case named.projectile != "":
		named.noun = r.formatProjectileNoun(found, used)
	case r.isPredicate(found.start) && !r.predicate.isPassive:
		named.noun = strings.TrimSuffix(strings.Replace(words, "shes", "sh", 1), "s")
	default:
		named.noun = words
	}
	return named
}

// isPredicate reports whether the predicate starts at clauseIndex.
func (r *report) isPredicate(clauseIndex int) bool {
	return r.predicate.subjectStart+clauseIndex == r.predicate.start
}

// isVerb reports whether the word at clauseIndex is an active verb, as in "after a missile strikes a house".
func (r *report) isVerb(clauseIndex int) bool {
	if r.isPredicate(clauseIndex) {
		return !r.predicate.isPassive
	}
	verb, ok := verbs.matchAt(r.getClause(), clauseIndex)
	return ok && strings.HasSuffix(r.getClause()[clauseIndex].word, "s") && !isNoun(r.getClause(), verb)
}

func (r *report) formatProjectileNoun(found match[weapon], used []match[weapon]) string {
	clause, name := r.getClause(), found.value.projectile
	for _, other := range used {
		if other.value.projectile != "" && other.value.kind != found.value.kind {
			return name + " and " + other.value.projectile + " attack"
		}
	}
	if first := clause[found.start].word; first == "ballistic" || first == "cruise" {
		name = first + " " + name
	}
	switch {
	case strings.HasSuffix(clause[found.end-1].word, found.value.projectile+"s"):
		return name + " attack"
	case projectileHeads.startsAt(clause, found.end) && !r.isVerb(found.end):
		return name + " " + clause[found.end].word
	case interceptionWords.occursIn(clause), launchVerbs.occursIn(clause) && !r.reportsHit():
		return name + " attack" // "Strike" would state a hit.
	default:
		return name + " strike"
	}
}

func (r *report) inferKind(unspecified weapon) weapon {
	clause := r.getClause()
	isStrike := strings.HasPrefix(unspecified.noun, "strike") || strings.HasPrefix(unspecified.noun, "bomb")
	isInfantry := combatants.occursIn(r.getAgentPhrase()) || r.attacker != nil && !r.attacker.isState && r.attacker.territory == nil
	switch {
	case r.target.class == targetShip:
		unspecified.kind = event.KindNaval
	case unspecified.kind != event.KindOther:
	case airForces.occursIn(r.getAgentPhrase()), isStrike && (airForces.occursIn(clause) || r.attacker != nil && r.attacker.strikesByAir):
		unspecified.kind = event.KindAirstrike
		unspecified.noun = strings.Replace(unspecified.noun, "bombing", "airstrike", 1)
	case !isStrike && isInfantry:
		unspecified.kind = event.KindGround
	}
	return unspecified
}
