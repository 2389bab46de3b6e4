package legal_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/database/databasetest"
	"rambla/internal/httpserver"
	"rambla/internal/legal"
	"rambla/internal/servertest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

type outline struct {
	updatedOn       string
	paragraphCounts []int
}

func loadOutlines(t *testing.T, language api.Language) map[string]outline {
	pages, err := legal.LoadPages(language)
	require.NoError(t, err)
	outlines := map[string]outline{}
	for name, page := range pages {
		var paragraphCounts []int
		for _, section := range page.Sections {
			paragraphCounts = append(paragraphCounts, len(section.Paragraphs))
		}
		outlines[name] = outline{page.UpdatedOn, paragraphCounts}
	}
	return outlines
}

func TestBothLanguagesHaveTheSamePagesDatesAndParagraphs(t *testing.T) {
	englishOutlines := loadOutlines(t, api.LanguageEn)
	require.Equal(t, []string{"credits", "privacy", "rules", "terms"}, slices.Sorted(maps.Keys(englishOutlines)))
	require.Equal(t, englishOutlines, loadOutlines(t, api.LanguageEs))
}

func TestOperatorComesFromSettings(t *testing.T) {
	expected := api.Operator{Name: "Rambla SRL", ContactEmail: "hola@rambla.example"}
	server := servertest.Start(t, func(options *httpserver.Options) {
		options.Config.OperatorName, options.Config.ContactEmail = expected.Name, expected.ContactEmail
	})
	require.Equal(t, expected, servertest.Decode[api.Operator](server.Visitor.Get("/operator"), http.StatusOK))
}
