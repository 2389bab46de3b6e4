package geocoding

import (
	"regexp"
	"slices"
	"strconv"
)

const (
	// maxAddressWords bounds the work of one query. Later words are ignored.
	maxAddressWords = 24
	// maxFrontageNumbers is the widest range of door numbers that one building has.
	maxFrontageNumbers = 20

	numberSignPattern = `(?:\b(?:nro|numero|num|no|n)[.° ]*|#\s*)`
	// unitPattern matches "501", "B-1", "Ss7", "1.2.4 y 5", "26,500" and "10 y 1/2".
	unitPattern = numberSignPattern + `?[a-z]{0,2}-?\d+(?:[.,/]\d+)*(?:[a-z]\b| [a-d]\b)?(?: y \d+(?:/\d+)?\b| y medi[ao])?`
)

var (
	// rewrites run in order on folded text. They leave "," between clauses and "&" before a cross street.
	rewrites = []struct {
		pattern     *regexp.Regexp
		replacement string
	}{
		{regexp.MustCompile(`[–—]`), "-"},
		{regexp.MustCompile(`[;()\n]`), ","},
		{regexp.MustCompile(`\s+`), " "},
		// The absence of a door number.
		{regexp.MustCompile(`\b(?:s ?[/. ] ?n(?:ro)?|sin numero)\b`), ","},
		// Apartments, shops, lots, kilometers and stops, which no source locates.
		{regexp.MustCompile(`\b\d{1,2}(?:°|er|[rdtmvn]o)\.? ?piso\b|\b(?:planta baja|pb)\b`), ","},
		{regexp.MustCompile(`\b(?:apartamento|apartment|apto|apt|ap|depto|dpto|unidad|unit|piso|nivel|oficina|ofic|of|` +
			`locales|local|loc|block|bloque|anden|manzana|mza|mz|solar|padron|kilometro|km|parada|pda|cp)` +
			`(?:[.: ]*` + unitPattern + `|[.: ]+[a-d]\b)`), ","},
		{regexp.MustCompile(`([\d,] ?)(?:\b[lmps][. ]*\d+[a-z]?\b ?)+`), "$1,"},
		// Door numbers: "N° 1234", "1.234", "1234/501"; and the ordinal of "1ro de Mayo".
		{regexp.MustCompile(numberSignPattern + `(\d)`), " $1"},
		{regexp.MustCompile(`\b(\d{1,2})\.(\d{3})\b`), "$1$2"},
		{regexp.MustCompile(`(\d|bis) ?/ ?[a-z]?\d+`), "$1"},
		{regexp.MustCompile(`\b1e?ro\b`), "1"},
		{regexp.MustCompile(`(\b|\d)(?:(?:esquina|esq|casi|entre|con|corner(?: of)?|and|between)\b[., ]*|e/)`), "$1&"},
		{regexp.MustCompile(`, ?y\b`), "&"},
		{regexp.MustCompile(`\ben\b`), ","},
	}
	rangePattern  = regexp.MustCompile(`(\d+) ?- ?(\d+)\b( de\b)?`)
	dashPattern   = regexp.MustCompile(` -|- `)
	clausePattern = regexp.MustCompile(`&?[^,&]+`)
)

// clause is a part of an address between commas or corner words.
type clause struct {
	words []word
	// isCrossStreet is set after "esq.", "casi" or "entre".
	isCrossStreet bool
}

// parseAddress splits text into clauses and drops what does not help to locate it. No clause is empty.
func parseAddress(text string) []clause {
	text = foldText(text)
	for _, rewrite := range rewrites {
		text = rewrite.pattern.ReplaceAllString(text, rewrite.replacement)
	}
	text = dashPattern.ReplaceAllString(rangePattern.ReplaceAllStringFunc(text, rewriteRange), ",")

	var clauses []clause
	remainingWordCount := maxAddressWords
	for _, part := range clausePattern.FindAllString(text, -1) {
		words := splitWords(part)
		words = words[:min(len(words), remainingWordCount)]
		remainingWordCount -= len(words)
		isCrossStreet := part[0] == '&' && len(clauses) > 0
		switch {
		case len(words) == 0:
		case len(clauses) == 1 && !isCrossStreet && isDetachedDoor(clauses[0].words, words):
			clauses[0].words = slices.Concat(clauses[0].words, words)
		default:
			clauses = append(clauses, clause{words, isCrossStreet})
		}
	}
	if len(clauses) > 0 {
		words := clauses[len(clauses)-1].words
		words[len(words)-1].isLast = true
	}
	return clauses
}

// rewriteRange turns "1500 - 1800" into the block at its middle, and "1234-1236" or "1234-501" into its first door.
func rewriteRange(text string) string {
	groups := rangePattern.FindStringSubmatch(text)
	first, firstErr := strconv.Atoi(groups[1])
	last, lastErr := strconv.Atoi(groups[2])
	startsDate := groups[3] != ""
	switch {
	case firstErr != nil || lastErr != nil || startsDate:
		return text
	case last-first > maxFrontageNumbers:
		return " al " + strconv.Itoa(first+(last-first)/2)
	default:
		return groups[1]
	}
}

// isDetachedDoor recognizes the second clause of "Rivera, 2450".
func isDetachedDoor(street, words []word) bool {
	hasDoor := slices.ContainsFunc(listReadings(street), func(r reading) bool { return r.door.number > 0 && len(buildName(r.name).words) > 0 })
	return !hasDoor && isNumber(words[0].text) && (len(words) == 1 || words[1].text == "bis")
}
