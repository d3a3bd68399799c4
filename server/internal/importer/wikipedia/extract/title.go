package extract

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

const maxTitleLength = 70

// detail is how much a title says. A title that is too long is rebuilt at the next level.
type detail int

const (
	detailFull detail = iota
	detailOneLocation
	detailNoTarget
	// detailTownOnly replaces a facility with its town.
	detailTownOnly
	detailNoLocation
)

func (r *locatedReport) buildTitle() string {
	for level := detailFull; level <= detailNoLocation; level++ {
		if title := capitalizeFirst(r.formatTitle(level)); utf8.RuneCountInString(title) <= maxTitleLength {
			return title
		}
	}
	return capitalizeFirst(r.weapon.noun) + " reported"
}

func (r *locatedReport) formatTitle(level detail) string {
	switch r.outcome {
	case outcomeIntercepted:
		return r.formatInterception(level)
	case outcomeLaunched:
		return r.formatLaunch(level)
	case outcomeDebris:
		return r.formatDebris(level)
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

func (r *locatedReport) isOwnClaim() bool {
	return r.speaker != nil && r.speaker == r.attacker
}

// attributeClause prefixes the party on whose word the action is reported.
func (r *locatedReport) attributeClause(clause string) string {
	if r.speaker == nil {
		return clause
	}
	return joinWords(r.speaker.formatClause("say"), clause)
}

// attributeAction does the same for a title that is a noun phrase. object is what was attacked, and can be "".
func (r *locatedReport) attributeAction(action, object, where string) string {
	switch {
	case r.speaker != nil:
		return joinWords(r.speaker.formatClause("report"), action, object, where)
	case object == "":
		return joinWords(action, r.formatQualifier("reported"), where)
	default:
		return joinWords(r.formatQualifier("reported"), action, object, where)
	}
}

// formatQualifier returns qualifier when the item marks the action as unconfirmed and names no party as its source.
func (r *locatedReport) formatQualifier(qualifier string) string {
	if r.isUnconfirmed {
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

func capitalizeFirst(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	if size == 0 {
		return ""
	}
	return string(unicode.ToUpper(first)) + text[size:]
}
