package extract

import "strings"

const (
	monthNames   = `january|february|march|april|may|june|july|august|september|october|november|december`
	weekdayNames = `monday|tuesday|wednesday|thursday|friday|saturday|sunday`
)

var (
	// followUpMarkers date the action before the page's day, or report only its aftermath.
	followUpMarkers = newPhraseSet(`
		death|casualty toll; number of … killed|deaths|dead|casualties … rise(s)|increase(s)|reach(es)|surpass(es)
		of|from his|her|their? injuries|wounds; body|bodies|remains … found|recovered; mass grave(s)
		investigation points|finds|shows; is|are reviewing; previously hit|struck|damaged; was|were used to; was|were used by ^ to; concluded its|their mission
		say(s) that? the strike(s)|airstrike(s)|attack(s) targeted|was|were|hit
		yesterday; recent; day before; previous day|week|month; day(s)|week(s)|month(s)|year(s) ago|earlier|prior
		last|this week|month|year|weekend; last night|spring|summer|autumn|winter; over|on|during the? weekend
		past|last #|few|several? days|week(s)|month(s)|year(s); past 72|96 hours; in|over # days|weeks|months|years
		during the conflict|war; in|during 2022|2023|2024|2025|2026|2027|2028|2029
		in|on|during|between|from|last early|late|mid? #? ` + monthNames)
	statisticMarkers = newPhraseSet(`
		so far; to date; since the? start|resumption|collapse|beginning|onset|outbreak|ceasefire|war|conflict|blockade|year|#|` + monthNames + `|` + weekdayNames)
	recordMarkers = newPhraseSet(`first|second|largest|deadliest|heaviest|biggest|worst|most|deepest|highest|bringing|raising|with`)
	// hypotheticalMarkers mean that the action has not happened, whatever the main verb is.
	hypotheticalMarkers = newPhraseSet(`
		tomorrow; next week|month; coming hours|days|weeks; imminent; upcoming; impending; hypothetical; simulated; mock; war game(s)
		starting|beginning on? ` + weekdayNames + `
		any … that|who; would; if; unless; false|fake alarm|report(s)|claim(s)|video; falsely; hoax; rumor(s)|rumour(s); ai generated
		planned|expected|future|threatened|any ^? ground|air|missile|drone|military|retaliatory? ` + attackNouns + `
		` + attackNouns + ` threat(s)|alert(s)|warning(s)|plan(s)|plot|risk`)
	// retractionMarkers in any sentence withdraw what the lead sentence reports.
	retractionMarkers = newPhraseSet(`faked|staged his|her|their own? death(s)`)
	// nonCombatMarkers rule out an attack even when the sentence names a weapon.
	nonCombatMarkers = newPhraseSet(`
		accident; malfunction; misfire; technical|mechanical failure|fault|issue(s); exercise(s); drill(s); by suicide; unknown causes
		unexploded; recruited by; fighting alongside|for; controlled detonation; airdrop(s/ped); espionage; spying; cyberattack(s); cyber; hackers`)
	// civilCauses rule out an attack unless the sentence names a weapon before them.
	civilCauses = newPhraseSet(`
		malnutrition; starvation; famine; hunger; hypothermia; cholera; stampede; crowd crush; flood(s/ing); landslide; earthquake
		custody; protest(s); protesters; protestors; demonstrators; conscription; recruitment`)
	// capturedObjects are people and equipment, whose capture changes no territory.
	capturedObjects = newPhraseSet(`
		hostage(s)|soldier(s)|servicemen|troops|prisoner(s)|fighter(s)|militant(s)|member(s)|people|men|nationals|citizens|commander|leader|mercenaries
		vehicle(s)|weapons|equipment|shipment|missile(s)|drone(s)|assets|power|command|coordination|leadership`)
	combatants = newPhraseSet(`
		gunman|gunmen|militant(s)|insurgent(s)|rebel(s)|jihadist(s)|fighters|militia(s)|militiamen|assailant(s)|attacker(s)|settler(s)
		troops|soldier(s)|tank(s)|sniper(s)|terrorists|paramilitaries|mercenaries|police; armed men|group(s); special|security|ground forces`)
	armedForces = newPhraseSet(`forces|army|military|junta|coalition|navy`)
)

// isFactual reports whether the item states that the action happened.
func (r *report) isFactual() bool {
	hasNegatedSubject := negations.startsAt(r.getSubject(), 0) && !casualtyVerbs.occursIn(r.lead[:r.predicate.end])
	return !hasNegatedSubject && !hypotheticalMarkers.occursIn(r.lead) && !retractionMarkers.occursIn(r.body)
}

func isNonCombat(lead tokenList) bool {
	cause, hasCivilCause := civilCauses.findFirst(lead)
	used, hasWeapon := weapons.findFirst(lead[:cause.start])
	return nonCombatMarkers.occursIn(lead) || hasCivilCause && (!hasWeapon || used.value == clashes)
}

// isUndatedDeath reports whether the item announces a death without weapon or location, which can be months old.
func (r *report) isUndatedDeath() bool {
	return r.namesOnlyVictims() && !locationPhrases.occursIn(r.getClause())
}

// minCumulativeToll is a count of victims that describes a whole war and not one action.
const minCumulativeToll = 3000

var numbers = newPhraseSet(`#`)

func (r *report) isCumulativeToll() bool {
	return casualtyVerbs.startsAt(r.lead, r.predicate.start) && findMaxCount(numbers, r.getPatientPhrase()) >= minCumulativeToll
}

var earlierActions = newPhraseSet(`in|during|following|after|of the ` + attackNouns + `|operation`)

// continuesEarlierItem reports whether the item adds a detail to "the attack" of another item, which names the site.
func (r *report) continuesEarlierItem() bool {
	return earlierActions.occursIn(r.getClause()) && !r.namesLocation()
}

// isUnspecific reports whether the item gives nothing for a title to say but "Attack".
func (r *report) isUnspecific() bool {
	namesParty := r.attacker != nil || r.speaker != nil
	namesTarget := r.target.class != targetNone || len(r.findDownedAircraft()) > 0
	return strings.HasPrefix(r.weapon.noun, "attack") && !namesParty && !namesTarget && !r.namesLocation()
}

func (r *report) namesLocation() bool {
	return len(r.candidates) > 0 || r.findLocality(nil) != nil
}

// isStatistic tells a running total from a new action that sets a record, "the largest since the start of the war".
func isStatistic(sentence tokenList) bool {
	marker, ok := statisticMarkers.findFirst(sentence)
	return ok && !recordMarkers.occursIn(sentence[:marker.start])
}

// hasMilitaryCause guards the verbs that also have a civilian meaning, such as "die", "seize" and "enter".
func (r *report) hasMilitaryCause() bool {
	agent := r.getAgentPhrase()
	hasArmedAgent := combatants.occursIn(agent) || armedForces.occursIn(agent)
	switch r.predicate.value {
	case actionOutcome:
		if crashVerbs.startsAt(r.lead, r.predicate.start) && crewedAircraft.occursIn(r.getSubject()) {
			return len(r.findDownedAircraft()) > 0
		}
		return weapons.occursIn(r.getClause()) || r.attacker != nil || hasArmedAgent || namesAction(r.getObject())
	case actionIntercept:
		return weapons.occursIn(r.getClause()) || len(r.findDownedAircraft()) > 0
	case actionCapture:
		return (r.attacker != nil || hasArmedAgent) && !capturedObjects.occursIn(r.getPatientPhrase())
	case actionAdvance:
		return hasArmedAgent && r.attacker != nil && !r.predicate.isPassive
	default:
		return true
	}
}
