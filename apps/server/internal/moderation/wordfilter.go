package moderation

import (
	"regexp"

	"rambla/internal/apierror"
)

// publishedFields are the request fields whose text other members read. A report's note is not
// among them, since it may have to quote a slur.
var publishedFields = []string{"title", "body", "description", "text", "name", "displayName", "venue", "address", "neighborhood"}

// objectionablePattern holds only slurs and threats with no innocent use in Spanish, English or
// Portuguese. Swearing and anything that depends on context are left to reports.
var objectionablePattern = regexp.MustCompile(`(?i)(^|\PL)(` +
	`niggers?|faggots?|wetbacks?|kill yourself|heil hitler|` +
	`(negr|sudac|venec|cuban|jud[ií]|chin|put)[oa]s? de mierda|(maric[oó]n(es)?|inmigrantes?) de mierda` +
	`)(\PL|$)`)

// RefuseObjectionableText returns a 400 if a published field of a request body has a filtered term.
func RefuseObjectionableText(body map[string]any) error {
	for _, field := range publishedFields {
		if text, ok := body[field].(string); ok && objectionablePattern.MatchString(text) {
			return apierror.NewInvalidField(field, "objectionable", "contains a term that the community rules forbid")
		}
	}
	return nil
}
