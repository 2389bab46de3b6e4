package textsearch

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const maxWordLength = 40

// token is a normalized word and its byte range in the source text.
type token struct {
	word       string
	start, end int
}

// splitTokens returns each run of letters and digits. A dotted abbreviation, such as "C.I", is one token.
func splitTokens(text string) []token {
	var tokens []token
	start := 0
	for offset, character := range text + " " {
		if isWordCharacter(character) || isAbbreviationDot(text, offset) {
			continue
		}
		if word := normalizeWord(text[start:offset]); word != "" {
			tokens = append(tokens, token{word: word, start: start, end: offset})
		}
		_, width := utf8.DecodeRuneInString(text[offset:])
		start = offset + width
	}
	return tokens
}

func isWordCharacter(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsNumber(character) || unicode.IsMark(character)
}

// isAbbreviationDot reports whether text[offset] is a dot between two single ASCII letters.
func isAbbreviationDot(text string, offset int) bool {
	if offset == 0 || offset+1 >= len(text) || text[offset] != '.' {
		return false
	}
	isASCIILetter := func(value byte) bool { return value < utf8.RuneSelf && unicode.IsLetter(rune(value)) }
	before, _ := utf8.DecodeLastRuneInString(text[:offset-1])
	after, _ := utf8.DecodeRuneInString(text[offset+2:])
	return isASCIILetter(text[offset-1]) && isASCIILetter(text[offset+1]) && !isWordCharacter(before) && !isWordCharacter(after)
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
