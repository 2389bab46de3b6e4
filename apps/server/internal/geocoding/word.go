package geocoding

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

type wordRole int

const (
	// roleSignificant marks the words that identify a name. People omit the others.
	roleSignificant wordRole = iota
	roleStreetType
	roleTitle
	roleConnector
	roleConjunction
)

// word is a run of letters or of digits.
type word struct {
	// text is lowercase and has no accents.
	text string
	// key is the same for a word's abbreviations and for spellings that sound alike.
	key  string
	role wordRole
	// isLast marks the last word of a query, which may be half-typed.
	isLast bool
}

var (
	wordPattern = regexp.MustCompile(`[a-z]+|[0-9]+`)
	// compoundNumberPattern finds the numbers whose "y" does not join two streets.
	compoundNumberPattern = regexp.MustCompile(`treinta\s+y\s+(uno|tres)\b`)
	phoneticReplacer      = strings.NewReplacer(
		"ch", "ch", "ce", "se", "ci", "si", "z", "s", "qu", "k", "c", "k",
		"ge", "je", "gi", "ji", "v", "b", "y", "i", "h", "")
)

// foldText returns text in lowercase and without accents.
func foldText(text string) string {
	folded := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Mn, unicode.Cf) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(strings.ReplaceAll(text, "º", "°")))
	return compoundNumberPattern.ReplaceAllString(folded, "treintay$1")
}

// splitWords splits the result of foldText.
func splitWords(foldedText string) []word {
	var words []word
	for _, text := range wordPattern.FindAllString(foldedText, -1) {
		expansion := cmp.Or(expansions[text], text)
		words = append(words, word{text: text, key: buildPhoneticKey(expansion), role: wordRoles[expansion]})
	}
	return words
}

// buildPhoneticKey merges the letters that Rioplatense Spanish pronounces alike, and doubled letters.
func buildPhoneticKey(text string) string {
	if len(text) == 1 || isNumber(text) {
		return text
	}
	return cmp.Or(string(slices.Compact([]byte(phoneticReplacer.Replace(text)))), text)
}

// buildPhraseKey returns a key that is the same for all spellings of a phrase.
func buildPhraseKey(words []word) string {
	keys := make([]string, 0, len(words))
	for _, word := range words {
		if word.role != roleConnector {
			keys = append(keys, word.key)
		}
	}
	return strings.Join(keys, " ")
}

func buildNameKey(name string) string {
	return buildPhraseKey(splitWords(foldText(name)))
}

// isNumber reports whether the text or the key of a word consists of digits.
func isNumber(text string) bool {
	return text[0] >= '0' && text[0] <= '9'
}
