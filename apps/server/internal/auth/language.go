package auth

import (
	"net/http"

	"golang.org/x/text/language"

	"rambla/internal/api"
)

var (
	supportedLanguages = []api.Language{api.LanguageEs, api.LanguageEn}
	languageMatcher    = language.NewMatcher([]language.Tag{language.Spanish, language.English})
)

// NegotiateLanguage picks the best language for the Accept-Language header. The default is Spanish.
func NegotiateLanguage(r *http.Request) api.Language {
	_, index := language.MatchStrings(languageMatcher, r.Header.Get("Accept-Language"))
	return supportedLanguages[index]
}
