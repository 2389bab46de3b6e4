package textsearch

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
)

func (f *fixture) findOne(text string) Results {
	f.t.Helper()
	query, filter := f.buildQuery(text)
	results, err := Find(f.t.Context(), f.pool, query, filter, nil, nil)
	require.NoError(f.t, err)
	require.Len(f.t, results.Hits, 1)
	return results
}

func TestExcerptStartsShortlyBeforeTheMatch(t *testing.T) {
	f := newFixture(t)
	f.addQuestion("Cocina", strings.Repeat("Nos mudamos ayer. ", 30)+"¿Quién vende una garrafa?")

	assert.Equal(t, "…ayer. ¿Quién vende una garrafa?", f.findOne("garrafa").Hits[0].Excerpt)
}

func TestExcerptOfALongPassageIsCut(t *testing.T) {
	f := newFixture(t)
	f.addQuestion("Cocina", "Garrafa"+strings.Repeat(" azul", 100))

	assert.Equal(t, "Garrafa"+strings.Repeat(" azul", excerptTokenCount-1)+"…", f.findOne("garrafa").Hits[0].Excerpt)
}

func TestExcerptIsThePassageWithMostOfTheQuery(t *testing.T) {
	f := newFixture(t)
	f.addQuestion("Viaje", "Tengo pasaporte.\nEl pasaporte está vencido.")

	assert.Equal(t, "El pasaporte está vencido.", f.findOne("pasaporte vencido").Hits[0].Excerpt)
}

func TestExcerptOfATranslatedTextIsInTheViewersLanguage(t *testing.T) {
	f := newFixture(t)
	f.viewer.Language = api.LanguageEn
	f.addQuestion("Guía", "Pagá en un Abitab.\nPay at an Abitab.")

	assert.Equal(t, "Pay at an Abitab.", f.findOne("abitab").Hits[0].Excerpt)
}

func TestHighlightsAreTheMatchingWordsAsWritten(t *testing.T) {
	const title = "Quiero saber de los Gastos Comunes y la garantía"
	f := newFixture(t)
	f.addQuestion(title, "")

	highlights := f.findOne("quiero building fees garantia").ListHighlights(title)

	assert.Equal(t, []string{"Gastos", "Comunes", "garantía"}, highlights)
}
