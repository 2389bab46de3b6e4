package textsearch

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const maxWordLength = 40

// wordPattern matches a dotted abbreviation, such as "C.I", or a run of letters and digits.
var wordPattern = regexp.MustCompile(`[A-Za-z](?:\.[A-Za-z])+\b|[\pL\pN][\pL\pN\pM]*`)

// token is a normalized word and its byte range in the source text.
type token struct {
	word       string
	start, end int
}

func splitTokens(text string) []token {
	var tokens []token
	for _, bounds := range wordPattern.FindAllStringIndex(text, -1) {
		if word := normalizeWord(text[bounds[0]:bounds[1]]); word != "" {
			tokens = append(tokens, token{word: word, start: bounds[0], end: bounds[1]})
		}
	}
	return tokens
}

// normalizeWord keeps the first maxWordLength letters and digits, in lower case and without accents.
func normalizeWord(word string) string {
	letters := make([]rune, 0, maxWordLength)
	for _, character := range norm.NFKD.String(word) {
		if len(letters) < maxWordLength && (unicode.IsLetter(character) || unicode.IsDigit(character)) {
			letters = append(letters, unicode.ToLower(character))
		}
	}
	return string(letters)
}

// selectContentTokens returns the tokens that are indexed.
func selectContentTokens(tokens []token) []token {
	content := make([]token, 0, len(tokens))
	for _, candidate := range tokens {
		if !isStopWord(candidate.word) {
			content = append(content, candidate)
		}
	}
	return content
}

// isEnglish reports whether the English stop words in tokens clearly outnumber the Spanish ones.
func isEnglish(tokens []token) bool {
	englishCount, spanishCount := 0, 0
	for _, candidate := range tokens {
		switch {
		case englishStopWords[candidate.word] && !spanishStopWords[candidate.word]:
			englishCount++
		case spanishStopWords[candidate.word] && !englishStopWords[candidate.word]:
			spanishCount++
		}
	}
	return englishCount > 3*spanishCount
}

func isAlphabetic(word string) bool {
	return !strings.ContainsFunc(word, unicode.IsDigit)
}

func countLetters(word string) int {
	return utf8.RuneCountInString(word)
}
