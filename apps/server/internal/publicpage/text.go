package publicpage

import (
	"regexp"
	"slices"
	"strings"
)

const maxExcerptLength = 200

var contactPattern = regexp.MustCompile(strings.Join([]string{
	`[\pL\d._%+-]+@[\pL\d-]+(\.[\pL\d-]+)+`, // email address
	`\+\d([ .()-]{0,2}\d){9,14}`,            // international number
	`\b(598[ -]?0?|0)9\d([ .-]?\d){6}\b`,    // Uruguayan mobile
	`\b[24]\d{3} ?\d{2} ?\d{2}\b`,           // Uruguayan landline
}, "|"))

// redactContacts replaces the phone numbers and email addresses that a member typed into text.
func redactContacts(l *locale, text string) string {
	return contactPattern.ReplaceAllLiteralString(text, l.Translate("post.redactedContact"))
}

// buildExcerpt returns text on one line of at most maxExcerptLength characters.
func buildExcerpt(text string) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= maxExcerptLength {
		return string(characters)
	}
	return strings.TrimSpace(string(characters[:maxExcerptLength-1])) + "…"
}

func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(slices.Clone(parts), func(part string) bool { return part == "" }), separator)
}
