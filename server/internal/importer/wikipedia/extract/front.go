package extract

import (
	"slices"

	"groundtrack/server/internal/event"
)

// misleadingNames contain the name of a front's country but lie elsewhere.
const misleadingNames = `south sudan(ese); niger state(s)|delta|river; western dr congo`

var frontTopics = newPhraseTable([]phraseRow[event.FrontID]{
	{"", misleadingNames},
	{event.FrontRedSea, `red sea; houthi(s); yemen(i)`},
	{event.FrontUkraine, `ukraine; ukrainian; kursk; crimea`},
	{event.FrontIsraelIran, `
		israel(i); gaza; hamas; hezbollah; west bank; palestinian; iran|lebanon war; twelve day war; hormuz
		iranian strikes; strikes on|against iran(ian); blockade of iran; attacks on us bases`},
	{event.FrontSudan, `sudan(ese); darfur; kordofan`},
	{event.FrontMyanmar, `myanmar; rakhine; rohingya`},
	{event.FrontSahel, `sahel; mali; burkina faso; niger; nigerien`},
	{event.FrontEastCongo, `kivu; ituri; m23; allied democratic forces; congo rwanda conflict`},
})

// frontKeywords assign an item whose topics name no front, such as an Israeli strike listed under the Syrian civil war.
var frontKeywords = newPhraseTable([]phraseRow[event.FrontID]{
	{"", misleadingNames},
	{event.FrontRedSea, `houthi(s)`},
	{event.FrontUkraine, `ukraine; ukrainian`},
	{event.FrontIsraelIran, `israel(i); idf; hezbollah; hamas; gaza; west bank; islamic resistance in iraq; iran(ian) backed`},
	{event.FrontSudan, `sudan(ese); darfur; rapid support forces`},
	{event.FrontMyanmar, `myanmar; tatmadaw; arakan army`},
	{event.FrontSahel, `mali(an); burkina faso; burkinabe|burkinabè|burkinabé; niger; nigerien`},
	{event.FrontEastCongo, `kivu; ituri; m23; allied democratic forces; codeco`},
})

var (
	yemenLocations = newPhraseSet(`in|on|from|across|, yemen; yemeni port|city|town|capital`)
	houthiNames    = newPhraseSet(`houthi(s); ansar allah`)

	// otherConflicts are fought in a front's countries but are not part of that front.
	otherConflicts = map[event.FrontID]phraseSet{
		event.FrontUkraine: newPhraseSet(`crocus city hall; islamic state; mass shooting; wagner … mali`),
		event.FrontIsraelIran: newPhraseSet(`
			jaish|jaysh ul|al adl; baluchestan insurgency; islamic state; isis; isil; antisemitism|antisemitic; synagogue in
			somali pirates; piracy; terrorism in the? united|australia|germany|france|europe`),
		event.FrontRedSea: newPhraseSet(`southern transitional council; stc; al qaeda; islamic state; southern yemen|hadhramaut offensive; pirates`),
		event.FrontSudan: newPhraseSet(`
			in|,|of northern|eastern|western|central? south sudan; south sudan people? 's; south sudanese state|county|region|capital|city|town|village
			abyei|jonglei|warrap|ruweng|equatoria; unity|lakes state; upper nile; bahr el|al ghazal`),
		event.FrontSahel:     newPhraseSet(`nigeria(n); borno; benin; togo`),
		event.FrontEastCongo: newPhraseSet(`mobondo`),
	}
)

// findFront returns the front of an item, or "" when it belongs to another conflict.
// The innermost topic that names a front decides, then the text.
func findFront(topics []string, lead tokenList) event.FrontID {
	if houthiNames.occursIn(lead) {
		return event.FrontRedSea
	}
	topicTokens := tokenizeTopics(topics)
	front := findFirstFront(frontTopics, topicTokens)
	if front == "" {
		front = findFirstFront(frontKeywords, lead)
	}
	if front == event.FrontIsraelIran && yemenLocations.occursIn(lead) {
		front = event.FrontRedSea
	}
	if otherConflicts[front].occursIn(lead) || otherConflicts[front].occursIn(topicTokens) {
		return ""
	}
	return front
}

// tokenizeTopics returns the tokens of all topics, innermost first.
func tokenizeTopics(topics []string) tokenList {
	var tokens tokenList
	for _, topic := range slices.Backward(topics) {
		tokens = append(tokens, tokenizeText(topic+";")...)
	}
	return tokens
}

func findFirstFront(table phraseTable[event.FrontID], tokens tokenList) event.FrontID {
	for _, found := range table.findAll(tokens) {
		if found.value != "" {
			return found.value
		}
	}
	return ""
}
