package geocoding

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

var (
	// remarkPattern allows a missing parenthesis, since the official files cut names at 30 characters.
	remarkPattern = regexp.MustCompile(`\([^)]*\)?`)
	letterPattern = regexp.MustCompile(`\pL+\.?`)

	lowercaseWords = []string{"de", "del", "al", "y"}
)

// removeRemark turns "Udine (UTE 25)" into "Udine".
func removeRemark(name string) string {
	return remarkPattern.ReplaceAllString(name, "")
}

// formatOfficialName turns "VARELA, DR JOSE (BO. SUR)" into "Dr. Jose Varela (Bo. Sur)".
func formatOfficialName(name string) string {
	surname, givenNames, _ := strings.Cut(removeRemark(name), ",")
	return capitalizeName(givenNames + " " + surname + " " + remarkPattern.FindString(name))
}

func capitalizeName(name string) string {
	name = strings.Join(strings.Fields(strings.ToLower(name)), " ")
	return capitalizeWord(letterPattern.ReplaceAllStringFunc(name, func(text string) string {
		if slices.Contains(lowercaseWords, text) {
			return text
		}
		if expansion := expansions[text]; len(expansion) > len(text) {
			text += "."
		}
		return capitalizeWord(text)
	}))
}

func capitalizeWord(text string) string {
	characters := []rune(text)
	if len(characters) > 0 {
		characters[0] = unicode.ToUpper(characters[0])
	}
	return string(characters)
}
