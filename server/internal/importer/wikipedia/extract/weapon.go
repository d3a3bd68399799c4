package extract

import (
	"strings"

	"groundtrack/server/internal/event"
)

// weapon is the means of an action.
type weapon struct {
	kind event.Kind
	// projectile is "missile", "drone" or "rocket" for a weapon that has a flight path.
	projectile string
	// maxRangeKm bounds the distance to a launch area. Zero means no bound.
	maxRangeKm float64
	// noun names the action in a headline. In the table it is empty when the item's own words serve.
	noun string
}

const (
	// lineOfSightRangeKm is shorter than minFlightKm, so such weapons get no launch.
	lineOfSightRangeKm = 10
	rocketRangeKm      = 200
)

var weapons = newPhraseTable([]phraseRow[weapon]{
	{weapon{kind: event.KindMissile, projectile: "missile"}, `
		ballistic|cruise|hypersonic? missile(s); atacms; storm shadow; iskander; kinzhal; kalibr; oreshnik; tomahawk(s); icbm`},
	{weapon{kind: event.KindMissile, projectile: "missile", maxRangeKm: lineOfSightRangeKm}, `anti tank guided? missile(s); atgm(s)`},
	{weapon{kind: event.KindMissile, projectile: "rocket", maxRangeKm: rocketRangeKm}, `rocket(s); himars; mlrs`},
	{weapon{kind: event.KindDrone, projectile: "drone"}, `drone(s); uav(s); shahed(s); loitering munition(s); unmanned aerial vehicle(s)`},
	{weapon{kind: event.KindDrone, projectile: "drone", maxRangeKm: lineOfSightRangeKm}, `fpv drone(s); first person view drone(s); quadcopter(s)`},
	{weapon{kind: event.KindNaval, noun: "naval drone attack"}, `
		naval|sea|maritime|marine|underwater|surface drone(s); drone boat(s); usv(s); sea baby drone(s)?
		unmanned|uncrewed surface|underwater vehicle(s)|vessel(s); explosive laden? boat(s)`},
	{weapon{kind: event.KindNaval, noun: "torpedo attack"}, `torpedo(es/ed)`},
	{weapon{kind: event.KindNaval, noun: "mine explosion"}, `naval|sea|limpet mine(s)`},
	{weapon{kind: event.KindAirstrike}, `airstrike(s); air|aerial strike(s)|raid(s)|attack(s)|bombardment(s)|bombing(s)`},
	{weapon{kind: event.KindAirstrike, noun: "glide bomb attack"}, `glide bomb(s/ing)`},
	{weapon{kind: event.KindAirstrike, noun: "airstrike"}, `
		guided|aerial bomb(s); drop(s/ped) … bomb(s); warplane(s)|jet(s)|aircraft|helicopter(s)|bombers strike(s)|struck|bomb(s/ed)|attack(s/ed)`},
	{weapon{kind: event.KindArtillery, noun: "shelling"}, `artillery; shelling(s); shell(s/ed); mortar(s); tank fire; howitzer(s)`},
	{weapon{kind: event.KindGround}, `
		ground? raid(s); ambush(es); mass? shooting(s); stabbing attack?; gunfire; shootout; massacre(s); ground? incursion(s); counterattack
		ground? offensive; counteroffensive; ground assault|invasion|operation(s); grenade|arson|knife|machete attack(s); suicide|car bombing(s)`},
	{weapon{kind: event.KindGround, noun: "clashes"}, `clash(es/ed); fighting; crossfire; gun? battle(s); firefight; skirmish(es); in combat`},
	{weapon{kind: event.KindGround, noun: "shooting"}, `open(s/ed/ing) fire; shot|shoot(s) dead|and|by|at; sniper fire; fatally shot`},
	{weapon{kind: event.KindGround, noun: "raid"}, `raided; storm(s/ed) the|a|an`},
	{weapon{kind: event.KindGround, noun: "ambush"}, `ambushed`},
	{weapon{kind: event.KindGround, noun: "stabbing"}, `stab(s/bed)`},
	{weapon{kind: event.KindGround, noun: "ramming attack"}, `ramming; ram(s/med)`},
	{weapon{kind: event.KindGround, noun: "arson attack"}, `set(s) fire; torch(es/ed)`},
	{weapon{kind: event.KindGround, noun: "bomb attack"}, `car|roadside|suicide|truck bomb(s/er/ers); ied(s); explosive device(s); booby trap(s/ped)`},
	{weapon{kind: event.KindGround, noun: "mine explosion"}, `landmine(s); land mine(s)`},
	{weapon{kind: event.KindOther}, `strike(s); attack(s); assault(s); bombing(s); bombardment(s); explosion(s); blast(s); military operation`},
	{weapon{kind: event.KindOther, noun: "strike"}, `struck; projectile(s)`},
	{weapon{kind: event.KindOther, noun: "bombing"}, `bomb(s/ed)`},
	{weapon{kind: event.KindOther, noun: "attack"}, `attacked; israeli fire`},
})

var (
	// installations follow a weapon that is the target and not the means: "a drone factory".
	installations = newPhraseSet(`
		factory|factories|plant(s)|facility|facilities|site(s)|launcher(s)|storage|depot(s)|warehouse(s)|production|manufacturing|base(s)
		position(s)|system(s)|battery|batteries|defense(s)|defence(s)|unit(s)|operator(s)|program|command|commander|control|equipment
		ship|boat(s)|corvette|carrier|infrastructure|capabilities|stockpile(s)|fuel|components|brigade|group|helicopter(s)|training
		launch site(s)|pad(s)|position(s); and drone|missile|radar storage|site(s)|facilities|production|launch`)
	// damageVerbs precede what was hit, unless an instrument marker follows.
	damageVerbs       = newPhraseSet(`destroy(s/ed/ing); damage(s/d); damaging; manufacture; produce(s); producing; store; storing; carrying`)
	instrumentMarkers = newPhraseSet(`with; using; by; in; during; after; when; following`)
	projectileHeads   = newPhraseSet(`strike(s); attack(s); barrage; fire`)
	airForces         = newPhraseSet(`air force; warplane(s); fighter jet(s); jets`)
)

// findWeapon returns the first specific weapon of the lead sentence, or else infers the kind from who attacked what.
func (r *report) findWeapon() weapon {
	clause := r.getClause()
	if r.predicate.value == actionCapture || r.predicate.value == actionAdvance {
		return r.inferKind(weapon{kind: event.KindGround, noun: "attack"})
	}
	used := listWeapons(clause)
	for _, found := range used {
		if found.value.kind != event.KindOther {
			return r.nameWeapon(found, used)
		}
	}
	if r.predicate.value == actionClash {
		return weapon{kind: event.KindGround, noun: "clashes"}
	}
	if len(used) > 0 {
		return r.inferKind(r.nameWeapon(used[0], used))
	}
	return r.inferKind(weapon{kind: event.KindOther, noun: "attack"})
}

// listWeapons returns the weapons in clause that were used, as opposed to hit.
func listWeapons(clause passage) []match[weapon] {
	var used []match[weapon]
	for _, found := range weapons.findAll(clause) {
		damage, isDamaged := damageVerbs.findFirst(clause[:found.start])
		isDamaged = isDamaged && len(used) > 0 && !instrumentMarkers.occursIn(clause[damage.end:found.start])
		if !isDamaged && (found.value.kind == event.KindOther || !installations.startsAt(clause, found.end)) {
			used = append(used, found)
		}
	}
	return used
}

// nameWeapon fills in the noun of found.
func (r *report) nameWeapon(found match[weapon], used []match[weapon]) weapon {
	clause, named := r.getClause(), found.value
	words := strings.ToLower(clause[found.start:found.end].quote(r.item.Text))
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
	case projectileHeads.startsAt(clause, found.end) && (!r.isPredicate(found.end) || r.predicate.isPassive):
		return name + " " + clause[found.end].word
	default:
		return name + " strike"
	}
}

func (r *report) inferKind(unspecified weapon) weapon {
	clause := r.getClause()
	isStrike := strings.HasPrefix(unspecified.noun, "strike") || strings.HasPrefix(unspecified.noun, "bomb")
	isInfantry := combatants.occursIn(r.getAgentPhrase()) || r.attacker != nil && !r.attacker.isState && r.attacker.territory == nil
	switch {
	case r.findTarget().class == targetShip:
		unspecified.kind = event.KindNaval
	case unspecified.kind != event.KindOther:
	case airForces.occursIn(r.getAgentPhrase()), isStrike && (airForces.occursIn(clause) || r.attacker != nil && r.attacker.strikesByAir):
		unspecified.kind = event.KindAirstrike
	case !isStrike && isInfantry:
		unspecified.kind = event.KindGround
	}
	return unspecified
}
