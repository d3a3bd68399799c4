package extract

import "slices"

var (
	casualtyVerbs = newPhraseSet(`
		kill(s/ed/ing); injure(s/d); injuring; wound(s/ed/ing); dead; die(s/d); death(s); casualties; injuries; fatalities; hospitalized
		massacre(s/d) at|nearly|over|more|around|#; massacred; execute(s/d); executing; behead(s/ed/ing); assassinate(s/d)
		assassinating; eliminate(s/d); fatally shot|stabbed; missing`)
	// trailingVerbs end their clause, so that the victims are named before them.
	trailingVerbs = newPhraseSet(`dead; die(s/d); death(s); casualties; injuries; fatalities; missing`)
	// clauseOpeners precede the victims of a passive verb.
	clauseOpeners     = newPhraseSet(`that; say(s); said; reports; claim(s); confirm(s); announce(s); , with|but|while; however ,; when; while; :`)
	casualtyNegations = newPhraseSet(`no|without immediate|reported|causing? any?; no|not … cause|reports|report of|any?`)
	resultVerbs       = newPhraseSet(`leave(s); leaving; left; cause(s/d); causing; result(s/ed/ing) in; leading to`)
	// victimEndings follow the victims of an active verb.
	victimEndings = newPhraseSet(`
		in|on|near|across|during|after|when|as|by|from|inside|outside|while|throughout|amid; with a|an|the; but
		,? and #|several|dozens of? residential? buildings|homes|houses|vehicles|cars; ,? as well as damaging|destroying
		at the|a|an; ,? and? also? damage(s/d)|damaging|destroy(s/ed/ing)|cause(s/d)|causing|setting|sparking|capture(s/d)|capturing|seize|seizing
		,? and? forces|disrupt(s/ed/ing)|burn(s/ing)|displace(s)|displacing|forcing|hitting|striking|triggering|cutting|knocking; , and the|a|an`)
	victimDetails  = newPhraseSet(`,? including|mostly|among|most|many|some|all`)
	reportedSuffix = newPhraseSet(`is|are|were|have? been? immediately? reported`)
	furtherCounts  = newPhraseSet(`and|including at? least? another? #`)
	// danglingEndings are left over when the background that completed them is removed.
	danglingEndings = newPhraseSet(`,|and; and badly|severely|heavily|partially; ,? including #; ,? all|most|many|some|# of`)
	persons         = newPhraseSet(`#|people|person|others|crew|sailor(s)|civilians|soldiers|several`)
)

// findCasualties returns the clause that states the casualties of this action, verbatim, or nil.
func (r *report) findCasualties() *string {
	for _, sentence := range r.sentences {
		if clause := findCasualtyClause(sentence); len(clause) > 0 {
			return new(clause.quoteText(r.item.Text))
		}
	}
	return nil
}

// findCasualtyClause spans from the first casualty verb to the last, with the victims of both.
func findCasualtyClause(sentence tokenList) tokenList {
	found := slices.DeleteFunc(casualtyVerbs.findAll(sentence), func(verb match[struct{}]) bool {
		isAdjective := determiners.endsAt(sentence, verb.start) && !trailingVerbs.startsAt(sentence, verb.start)
		isName := verb.start > 0 && sentence[verb.start].isCapitalized
		return isAdjective || isName || sentence[verb.start].word == "missing" && !persons.occursIn(sentence[:verb.start])
	})
	if len(found) == 0 {
		return nil
	}
	first, last := found[0], found[len(found)-1]
	start := first.start
	if negation, isNegated := casualtyNegations.matchBefore(sentence, first.start); isNegated {
		start = negation.start
	} else if followsVictims(sentence, first) {
		start = findVictimsStart(sentence[:first.start])
	}
	tail := sentence[last.end:]
	if !isInBreakdown(sentence, last.start) || last == first {
		tail = tail[:measureClauseTail(tail, followsVictims(sentence, last))]
	}
	return sentence[start : last.end+len(trimDanglingEnding(tail))]
}

func trimDanglingEnding(tokens tokenList) tokenList {
	if ending, ok := danglingEndings.matchBefore(tokens, len(tokens)); ok {
		return trimDanglingEnding(tokens[:ending.start])
	}
	return tokens
}

func followsVictims(sentence tokenList, verb match[struct{}]) bool {
	return trailingVerbs.startsAt(sentence, verb.start) || auxiliaries.endsAt(sentence, verb.start) ||
		passiveContinuations.startsAt(sentence, verb.start) || verb.end == len(sentence) || sentence.getToken(verb.start-1).word == "others"
}

func findVictimsStart(before tokenList) int {
	start := 0
	for _, opener := range clauseOpeners.findAll(victimDetails.cutBefore(before)) {
		start = opener.end
	}
	if result, ok := resultVerbs.findFrom(before, start); ok {
		return result.start
	}
	return start
}

// measureClauseTail returns how many of the tokens after the last casualty verb belong to its clause.
func measureClauseTail(rest tokenList, isPassive bool) int {
	// Stopping before "and three in Sumy" would understate the total.
	if count, ok := furtherCounts.findFrom(rest, len(victimEndings.cutBefore(rest))); ok && !isPassive {
		return count.end + len(commas.cutBefore(rest[count.end:]))
	}
	if suffix, ok := reportedSuffix.matchAt(rest, 0); ok {
		return suffix.end
	}
	if isPassive && !victimDetails.startsAt(rest, 0) && rest.getToken(0).word != "of" {
		return 0
	}
	length := len(rest)
	for _, ending := range victimEndings.findAll(rest) {
		if !rest[ending.start].isHyphenated {
			length = ending.start
			break
		}
	}
	// "including two" needs its location to be understood.
	if casualtyBreakdowns.endsAt(rest, length) {
		return length + len(commas.cutBefore(rest[length:]))
	}
	return length
}
