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
	// attacker and speaker are nil when the item names no known party in that role.
	attacker, speaker *actor
}

const monthNames = `january|february|march|april|may|june|july|august|september|october|november|december`

var (
	followUpMarkers = newPhraseSet(`
		death|casualty toll; number of … killed|deaths|dead|casualties … rise(s)|increase(s)|reach(es)|surpass(es); yesterday
		previous day|week|month; day before; days|weeks|months|years|week|month|year ago|earlier|prior; last|this week|month|year|weekend
		past|last #|few|several? days|week(s)|month(s)|year(s); over|on|during the? weekend; so far; to date; recent
		in|on|between|from|last early|late|mid? #? ` + monthNames + `; in|during 2022|2023|2024|2025|2026|2027|2028|2029
		of|from his|her|their? injuries|wounds; body|bodies|remains … found|recovered`)
	statisticMarkers = newPhraseSet(`since the? start|beginning|onset|outbreak|ceasefire|war|conflict|blockade|#|` + monthNames)
	recordMarkers    = newPhraseSet(`first|second|largest|deadliest|heaviest|biggest|worst|most|deepest|highest|bringing|raising|with`)
	accidentMarkers  = newPhraseSet(`
		accident; malfunction; technical|mechanical failure|fault|issue(s); malnutrition; starvation; famine; hunger; hypothermia; cholera
		stampede; crowd crush; flood(s/ing); landslide; custody; exercise(s); drill(s); protest(s); protesters; demonstrators
		airdrop(s/ped); espionage; spying; cyberattack(s); cyber; hackers; earthquake`)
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
	r := &report{item: item}
	for _, sentence := range fullSentences {
		r.sentences = append(r.sentences, removeBackground(sentence))
	}
	r.lead, r.body = r.sentences[0], slices.Concat(r.sentences...)

	if r.front = findFront(item.Topics, r.lead); r.front == "" {
		return nil, SkipOtherConflict
	}
	if followUpMarkers.occursIn(r.lead) || isStatistic(fullSentences[0]) {
		return nil, SkipFollowUp
	}
	var ok bool
	if r.predicate, ok = findPredicate(r.lead); !ok || accidentMarkers.occursIn(r.lead) {
		return nil, SkipNoAction
	}
	r.speaker = r.findSpeaker(fullSentences[0])
	r.attacker = r.findAttacker()
	r.weapon = r.findWeapon()
	if !r.hasMilitaryCause() {
		return nil, SkipNoAction
	}
	return r, NotSkipped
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
		return weapons.occursIn(r.getClause()) || r.attacker != nil || hasArmedAgent || namesAction(r.getObject())
	case actionIntercept:
		return weapons.occursIn(r.getClause()) || crewedAircraft.occursIn(r.getClause())
	case actionCapture:
		return r.attacker != nil || hasArmedAgent
	case actionAdvance:
		return hasArmedAgent && !r.predicate.isPassive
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

// getAgentPhrase returns the subject of an active predicate, or what follows "by" after a passive one.
func (r *report) getAgentPhrase() passage {
	if !r.predicate.isPassive {
		return r.getSubject()
	}
	object := r.getObject()
	return object[len(agentMarker.cutBefore(object)):]
}
