package extract

import (
	"slices"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer/wikipedia/wikitext"
)

// report is an item that states one new physical action on a front.
type report struct {
	item  wikitext.Item
	front event.FrontID
	// sentences are the item's sentences without background. lead is the first, and body is all of them.
	sentences  []passage
	lead, body passage
	predicate  predicate
	weapon     weapon
	target     target
	// candidates are the names that can say where the action happened.
	candidates []mention
	// attacker and speaker are nil when the item names no known party in that role.
	attacker, speaker *actor
	// isUnconfirmed is true when the action rests on the word of someone who is not a known party.
	isUnconfirmed bool
}

const (
	monthNames   = `january|february|march|april|may|june|july|august|september|october|november|december`
	weekdayNames = `monday|tuesday|wednesday|thursday|friday|saturday|sunday`
)

var (
	followUpMarkers = newPhraseSet(`
		death|casualty toll; number of … killed|deaths|dead|casualties … rise(s)|increase(s)|reach(es)|surpass(es); yesterday
		previous day|week|month; day before; day(s)|week(s)|month(s)|year(s) ago|earlier|prior; last|this week|month|year|weekend
		last spring|summer|autumn|winter; during the conflict|war; say(s) that? the strike(s)|airstrike(s)|attack(s) targeted|was|were|hit
		 during ` + monthNames + `; in|over # days|weeks|months|years; past 72|96 hours
		past|last #|few|several? days|week(s)|month(s)|year(s); over|on|during the? weekend; recent; previously hit|struck|damaged
		in|on|between|from|last early|late|mid? #? ` + monthNames + `; in|during 2022|2023|2024|2025|2026|2027|2028|2029
		of|from his|her|their? injuries|wounds; body|bodies|remains … found|recovered`)
	statisticMarkers = newPhraseSet(`
		so far; to date; since the? start|beginning|onset|outbreak|ceasefire|war|conflict|blockade|year|#|` + monthNames + `|` + weekdayNames)
	recordMarkers = newPhraseSet(`first|second|largest|deadliest|heaviest|biggest|worst|most|deepest|highest|bringing|raising|with`)
	// nonCombatMarkers rule out an attack even when the sentence names a weapon.
	nonCombatMarkers = newPhraseSet(`
		accident; malfunction; misfire; technical|mechanical failure|fault|issue(s); exercise(s); drill(s); by suicide; unknown causes
		unexploded; recruited by; controlled detonation; airdrop(s/ped); espionage; spying; cyberattack(s); cyber; hackers`)
	// civilCauses rule out an attack unless the sentence names a weapon before them.
	civilCauses = newPhraseSet(`
		malnutrition; starvation; famine; hunger; hypothermia; cholera; stampede; crowd crush; flood(s/ing); landslide; earthquake
		custody; protest(s); protesters; demonstrators`)
	// capturedObjects are people and equipment, whose capture changes no territory.
	capturedObjects = newPhraseSet(`
		hostage(s)|soldier(s)|servicemen|troops|prisoner(s)|fighter(s)|militant(s)|member(s)|people|men|nationals|citizens|commander|leader|mercenaries
		vehicle(s)|weapons|equipment|shipment|missile(s)|drone(s)|assets|power|command|coordination|leadership`)
	combatants = newPhraseSet(`
		gunman|gunmen|militant(s)|insurgent(s)|rebel(s)|jihadist(s)|fighters|militia(s)|militiamen|assailant(s)|attacker(s)|settler(s)
		troops|soldier(s)|tank(s)|sniper(s)|terrorists|paramilitaries|mercenaries|police; armed men|group(s); special|security|ground forces`)
	armedForces = newPhraseSet(`forces|army|military|junta|coalition|navy`)
	agentMarker = newPhraseSet(`by`)
)

// parseReport applies every rule that needs no coordinates.
func parseReport(item wikitext.Item) (*report, SkipReason) {
	if len(item.Citations) == 0 {
		return nil, SkipUncited
	}
	fullSentences := tokenize(item.Text).splitSentences()
	if len(fullSentences) == 0 {
		return nil, SkipNoAction
	}
	r := &report{item: item, sentences: listRelevantSentences(fullSentences)}
	r.lead, r.body = r.sentences[0], slices.Concat(r.sentences...)

	if r.front = findFront(item.Topics, r.lead); r.front == "" {
		return nil, SkipOtherConflict
	}
	if followUpMarkers.occursIn(r.lead) || isStatistic(fullSentences[0]) {
		return nil, SkipFollowUp
	}
	var ok bool
	if r.predicate, ok = findPredicate(r.lead); !ok || isNonCombat(r.lead) {
		return nil, SkipNoAction
	}
	r.speaker = r.findSpeaker(fullSentences[0])
	r.isUnconfirmed = r.speaker == nil && r.isHearsay(fullSentences[0])
	r.attacker = r.findAttacker()
	r.target = r.findTarget()
	r.weapon = r.findWeapon()
	if !r.hasMilitaryCause() {
		return nil, SkipNoAction
	}
	r.candidates = r.listCandidates()
	if r.isDeathNotice() {
		return nil, SkipFollowUp
	}
	if r.isUnspecific() {
		return nil, SkipUnspecific
	}
	return r, NotSkipped
}

func isNonCombat(lead passage) bool {
	cause, hasCivilCause := civilCauses.findFirst(lead)
	used, hasWeapon := weapons.findFirst(lead[:cause.start])
	return nonCombatMarkers.occursIn(lead) || hasCivilCause && (!hasWeapon || used.value == clashes)
}

// isDeathNotice reports whether the item announces a death without weapon or location, which can be months old.
func (r *report) isDeathNotice() bool {
	return casualtyVerbs.startsAt(r.lead, r.predicate.start) && !weapons.occursIn(r.getClause()) &&
		!locationPhrases.occursIn(r.getClause())
}

// isUnspecific reports whether the action has neither location nor target. Most misread items are of this kind.
func (r *report) isUnspecific() bool {
	if len(r.candidates) > 0 || r.findLocality(nil) != nil {
		return false
	}
	switch r.predicate.value {
	case actionIntercept:
		return false
	case actionAdvance:
		return true
	default:
		return r.target.class == targetNone
	}
}

// isStatistic tells a running total from a new action that sets a record, "the largest since the start of the war".
func isStatistic(sentence passage) bool {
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

// getClause returns the lead sentence without its speaker.
func (r *report) getClause() passage {
	return r.lead[r.predicate.subjectStart:]
}

func (r *report) getSubject() passage {
	return r.lead[r.predicate.subjectStart:r.predicate.start]
}

// getObject returns everything in the lead sentence after the predicate.
func (r *report) getObject() passage {
	return r.lead[r.predicate.end:]
}

var patientEndings = newPhraseSet(`,|in|on|at|near|from|with|during|and|by|alongside`)

// getPatientPhrase returns the head of the subject of a passive predicate, or of the object of an active one.
func (r *report) getPatientPhrase() passage {
	if r.predicate.isPassive {
		return patientEndings.cutBefore(r.getSubject())
	}
	return patientEndings.cutBefore(r.lead[r.predicate.start:])
}

// getAgentPhrase returns the subject of an active predicate, or what follows "by" after a passive one.
func (r *report) getAgentPhrase() passage {
	if !r.predicate.isPassive {
		return r.getSubject()
	}
	object := r.getObject()
	return object[len(agentMarker.cutBefore(object)):]
}
