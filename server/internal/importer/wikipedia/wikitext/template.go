package wikitext

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"
)

const maxTemplateDepth = 4

var innermostTemplatePattern = regexp.MustCompile(`\{\{[^{}]*\}\}`)

var symbolTemplates = map[string]string{
	"'": "'", "'s": "'s", "nbsp": " ", "ndash": "–", "endash": "–", "mdash": "—", "snd": " – ", "circa": "c. ",
	"euro": "€", "gbp": "£", "jpy": "¥", "usd": "US$", "us$": "US$",
}

var unitSymbols = map[string]string{"km2": "km²", "m2": "m²", "mi2": "sq mi", "sqmi": "sq mi", "C": "°C", "F": "°F"}

var rangeSeparators = map[string]string{"-": "–", "–": "–", "to": " to ", "and": " and ", "or": " or ", "by": " by "}

// arguments maps a template's parameter names to values. Positional parameters are named "1", "2" and so on.
type arguments map[string]string

// expandTemplates replaces each template that carries words with equivalent markup and removes all others.
func expandTemplates(markup string) string {
	for depth := 0; depth < maxTemplateDepth && strings.Contains(markup, "{{"); depth++ {
		markup = innermostTemplatePattern.ReplaceAllStringFunc(markup, func(call string) string {
			return expandTemplate(parseTemplate(call))
		})
	}
	return markup
}

func parseTemplate(call string) (string, arguments) {
	fields := splitFields(strings.Trim(call, "{}"))
	args := arguments{}
	position := 0
	for _, field := range fields[1:] {
		if key, value, isNamed := strings.Cut(field, "="); isNamed {
			args[strings.TrimSpace(key)] = strings.TrimSpace(value)
		} else {
			position++
			args[strconv.Itoa(position)] = strings.TrimSpace(field)
		}
	}
	return strings.ToLower(strings.TrimSpace(fields[0])), args
}

// splitFields splits body at each "|" that is outside a link.
func splitFields(body string) []string {
	var fields []string
	start, isInLink := 0, false
	for index, character := range body {
		switch {
		case character == '[' || character == ']':
			isInLink = character == '['
		case character == '|' && !isInLink:
			fields = append(fields, body[start:index])
			start = index + 1
		}
	}
	return append(fields, body[start:])
}

func expandTemplate(name string, args arguments) string {
	if symbol, isSymbol := symbolTemplates[name]; isSymbol {
		return symbol + args["1"]
	}
	switch name {
	case "convert", "conv", "cvt":
		return formatMeasurement(args)
	case "ill", "interlanguage link":
		return formatLink(args["1"], cmp.Or(args["lt"], args["1"]))
	case "slink", "section link":
		return formatLink(args["1"], args["2"])
	case "uss", "usns", "uscgc", "hms", "hmas", "hdms", "hnlms", "ins", "rfa", "mv", "ms", "mt", "ss":
		return formatShipLink(strings.ToUpper(name), args["1"], args["2"], args["3"])
	case "ship":
		return formatShipLink(args["1"], args["2"], args["3"], args["4"])
	case "sclass", "sclass2":
		return formatShipClassLink(args["1"], args["2"], args["3"])
	case "small", "nowrap", "nobr", "sub", "sup", "abbr":
		return args["1"]
	case "lang", "transl", "transliteration":
		return args["2"]
	case "cite web", "cite news":
		if args["url"] != "" {
			return "[" + args["url"] + " " + cmp.Or(args["work"], args["website"], args["publisher"]) + "]"
		}
	}
	return ""
}

func formatLink(title, label string) string {
	return "[[" + title + "|" + label + "]]"
}

// formatMeasurement keeps the value as the editor entered it and omits the converted one.
func formatMeasurement(args arguments) string {
	value, unit := args["1"], args["2"]
	if separator, isRange := rangeSeparators[unit]; isRange {
		value, unit = value+separator+args["3"], args["4"]
	}
	return value + " " + cmp.Or(unitSymbols[unit], unit)
}

// formatShipLink omits prefix from the label for the display codes "2" and "3", as the ship templates do.
func formatShipLink(prefix, name, hullNumber, displayCode string) string {
	title := prefix + " " + name
	label := title
	if hullNumber != "" {
		title += " (" + hullNumber + ")"
	}
	if displayCode == "2" || displayCode == "3" {
		label = name
	}
	return formatLink(title, label)
}

// formatShipClassLink omits shipType from the label for the display code "0".
func formatShipClassLink(className, shipType, displayCode string) string {
	title := className + "-class " + shipType
	if displayCode == "0" {
		return formatLink(title, className+"-class")
	}
	return formatLink(title, title)
}
