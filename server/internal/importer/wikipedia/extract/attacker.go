package extract

import "strings"

var (
	// affiliations follow an actor that is not itself acting: "Iran-backed", "Russian-occupied".
	affiliations = newPhraseSet(`
		backed|aligned|allied|affiliated|linked|supported|flagged|owned|operated|made|built|supplied|controlled|occupied|held|annexed|based|bound`)
	// privatePersons have a nationality but do not act for their state.
	privatePersons = newPhraseSet(`national(s) in|,|who|at|near|is; citizen(s)|civilian(s)|man|woman|driver|activist(s)|extremist(s)|crowds|clan(s)|tribe(s); far right`)
	oppositions    = newPhraseSet(`anti|pro|former`)
	// prepositions end the head of a subject, so that "A strike on Israeli troops" has no actor.
	prepositions       = newPhraseSet(`in|on|at|against|near|over|across|targeting|from|with|between|to|into|inside|outside|for|off|carrying|using; backed|supported by`)
	impersonalSubjects = newPhraseSet(`it was`)
	// ownForces refer back to the speaker.
	ownForces = newPhraseSet(`it|they|its|their; to have|be; the military|army|navy; the air force; the ^|# brigade|division; air defense(s)|defence(s); the country 's`)

	attacksAfterActor = newPhraseSet(`
		's? ` + modifierTerms + ` ` + modifierTerms + ` ` + modifierTerms + ` ` + modifierTerms + ` ` + attackNouns + `|` + projectileNouns +
		`|artillery|fire|gunfire|bomb(s)|shell(s)|mortar|operation(s)|shooting(s)`)
	attackVerbsAfterActor = newPhraseSet(`
		defense|defence|armed|air|special|security? force(s)? troops|soldiers|military|army|militants|fighters|rebels|gunmen|insurgents|jets|warplanes|tank(s)? ` +
		`launch(es/ed)|conduct(s/ed)|open(s/ed)|fire(s/d)|attack(s/ed)|shell(s/ed)|strike(s)|struck|bomb(s/ed)|raid(s/ed)|storm(s/ed)|ambush(es/ed)|shoot(s)`)
	agentPrefixes = newPhraseSet(`by|from the|an|a? paramilitary|rebel|islamist|jihadist|militant? group?; by the? … backed|affiliated|linked|aligned`)
	nonAgentVerbs = newPhraseSet(`held|run|down|besieged|intercepted|downed|repelled|captured`)
	// agentParticiples are the participles before "by" that name an attacker but are not in verbs.
	agentParticiples = newPhraseSet(`launched|fired|conducted|dropped|planted|caused|committed|perpetrated|claimed`)
	launcherPrefixes = newPhraseSet(`launched|fired by the?`)
	// locatives make an actor's name a location: "a rocket from Lebanon strikes".
	locatives = newPhraseSet(`from|in|on|at|against|over|across|near|into|towards|toward northern|southern|eastern|western|central?`)

	claimedActions = newPhraseSet(`claim(s)|announce(s) a|an|several? overnight? new|military|drone|missile|rocket? ` + attackNouns + `; claim(s) to be`)
	doubtMarkers   = newPhraseSet(`suspected|alleged|apparent|possible|presumed|likely|purported|allegedly|presumably; believed to be`)
	disputeMarkers = newPhraseSet(`
		blame(s)|accuse(s) each other; trade blame; deny|denies|denied any|its|their? responsibility|involvement|carrying|conducting|launching|being|attacking|firing
		deny|denies|denied the attack(s)|strike(s)|accusation(s)|allegation(s)`)
)

// modifierTerms can stand between an actor and its attack: "Russian overnight ballistic missile strike".
const modifierTerms = `#|^|and|air|force(s)|military|army|navy|naval|defense|defence|armed|aerial|ground|overnight|retaliatory|targeted|` +
	`double|tap|ballistic|cruise|hypersonic|guided|glide|cluster|anti|ship|tank|long|range|kamikaze|suicide|car|fpv|sea|shahed|geran|` +
	`iskander|m|himars|atacms|mlrs|grad|sniper|helicopter|quadcopter|precision|massive|large|scale|decapitation|reconnaissance|surveillance|munition(s)|surprise|` +
	`militant|rebel|drone|missile|rocket|artillery?`

// listActors returns the actors in tokens that are named in their own right.
func listActors(tokens tokenList) []match[*actor] {
	var named []match[*actor]
	for _, found := range actors.findAll(tokens) {
		isQualifier := affiliations.startsAt(tokens, found.end) || privatePersons.startsAt(tokens, found.end) || oppositions.endsAt(tokens, found.start)
		if found.value != nil && !isQualifier {
			named = append(named, found)
		}
	}
	return named
}

// findHeadActor returns the actor that a noun phrase refers to, or nil when there is none or it is in doubt.
func findHeadActor(nounPhrase tokenList) *actor {
	head := prepositions.cutBefore(nounPhrase)
	if named := listActors(nounPhrase); len(named) > 0 && named[0].start < len(head) && !doubtMarkers.occursIn(head) {
		return named[0].value
	}
	return nil
}

// findAgent returns the actor that performs the predicate, which is the defender in an interception.
func (r *report) findAgent() *actor {
	subject := r.getSubject()
	if r.predicate.isPassive {
		return nil
	}
	if agent := findHeadActor(subject); agent != nil {
		return agent
	}
	isOwn := ownForces.occursIn(prepositions.cutBefore(subject)) || ownForces.startsAt(subject, 0)
	if isOwn && !impersonalSubjects.startsAt(subject, 0) {
		return r.speaker
	}
	return nil
}

// findAttacker returns the attacker only when the sentence's grammar states it and nothing disputes it.
func (r *report) findAttacker() *actor {
	if r.predicate.value == actionClash || disputeMarkers.occursIn(r.body) {
		return nil
	}
	if agent := r.findAgent(); agent != nil && r.predicate.value != actionIntercept {
		return agent
	}
	if r.predicate.value == actionCapture && r.predicate.isPassive {
		return findHeadActor(r.getAgentPhrase())
	}
	clause := r.getClause()
	if prefix, ok := launcherPrefixes.findFirst(clause); ok && actors.startsAt(clause, prefix.end) && !doubtMarkers.occursIn(clause[:prefix.start]) {
		return findHeadActor(clause[prefix.end:]) // In "American missiles fired by Ukraine", the adjective is the maker.
	}
	for _, named := range listActors(clause) {
		if r.isDefender(named) || !isNamedAsAttacker(clause, named) {
			continue
		}
		if doubtMarkers.occursIn(clause.sliceTokens(named.start-maxGapLength, named.start)) {
			return nil
		}
		return named.value
	}
	if r.predicate.value == actionIntercept {
		return nil
	}
	if claimedActions.occursIn(r.lead[:r.predicate.end]) {
		return r.speaker
	}
	return r.findClaimant()
}

func (r *report) isDefender(named match[*actor]) bool {
	isSubject := !r.predicate.isPassive && named.start < len(r.getSubject())
	return r.predicate.value == actionIntercept && (isSubject || named.value == r.findAgent())
}

// isNamedAsAttacker accepts "a Russian drone strike", "when Russian forces shell" and "by Russia".
func isNamedAsAttacker(clause tokenList, named match[*actor]) bool {
	isLocation := locatives.endsAt(clause, named.start) && knownNames.startsAt(clause, named.start)
	if attack, ok := attacksAfterActor.matchAt(clause, named.end); ok && !installations.startsAt(clause, attack.end) && (!isLocation || attack.end > named.end+1) {
		return true
	}
	if prefix, ok := agentPrefixes.matchBefore(clause, named.start); ok {
		if clause[prefix.start].word == "from" {
			return originPrefixes.endsAt(clause, prefix.start+1) && (!named.value.isState || named.value.territory != nil)
		}
		return introducesAttacker(clause[:prefix.start])
	}
	return !isLocation && attackVerbsAfterActor.startsAt(clause, named.end)
}

// introducesAttacker reports whether a "by" after tokens names who attacked, as opposed to who owns or defends.
func introducesAttacker(tokens tokenList) bool {
	last := len(tokens) - 1
	verb, _ := verbs.matchAt(tokens, last)
	isParticiple := strings.HasSuffix(tokens.getToken(last).word, "ed") && !tokens.getToken(last).isCapitalized
	return !nonAgentVerbs.startsAt(tokens, last) && (!isParticiple || verb.value.isPhysical() || agentParticiples.startsAt(tokens, last))
}

var (
	clashOpeners    = newPhraseSet(`between`)
	clashSeparators = newPhraseSet(`and`)
	opponentMarkers = newPhraseSet(`clash(es/ed)|fight(s)|battle(s)|fire|gunfire with|against`)
)

// findClashParties returns the sides of "between A and B", "A clashes with B" or "A and B clash". Either can be nil.
func (r *report) findClashParties() (first, second *actor) {
	clause, sides := r.getClause(), r.getSubject()
	if opener, ok := clashOpeners.findFirst(clause); ok {
		sides = clause[opener.end:]
	} else if r.predicate.value != actionClash {
		return nil, nil
	} else if marker, ok := opponentMarkers.findFirst(clause); ok {
		return findHeadActor(sides), findHeadActor(clause[marker.end:])
	}
	separator, ok := clashSeparators.findFirst(sides)
	if !ok {
		return nil, nil
	}
	return findHeadActor(sides[:separator.start]), findHeadActor(sides[separator.end:])
}
