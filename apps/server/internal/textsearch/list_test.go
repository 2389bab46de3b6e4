package textsearch

import (
	"fmt"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rambla/internal/post"
)

const largeMatchCount = 2 * minExhaustiveLimit

// addManyMatches adds more questions with "cédula" in the title than a list's first window ranks.
func (f *fixture) addManyMatches() {
	documents := make([]Document, largeMatchCount)
	for index := range documents {
		documents[index].Title = fmt.Sprintf("Trámite de cédula %d", index)
	}
	f.insertQuestions(f.pool, documents...)
}

func TestPagesReturnEveryMatchOnce(t *testing.T) {
	f := newFixture(t)
	f.addManyMatches()
	query, filter := f.buildQuery("cedula")

	titles, cursor := f.listPage(query, filter, nil, 50)
	for cursor != nil {
		var pageTitles []string
		pageTitles, cursor = f.listPage(query, filter, cursor, 50)
		titles = append(titles, pageTitles...)
	}

	assert.Len(t, titles, largeMatchCount)
	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(titles))), largeMatchCount)
}

func TestNextPageContinuesAfterANewPostShiftsTheScores(t *testing.T) {
	f := newFixture(t)
	f.addQuestion("Pasaporte vencido", "")
	f.addQuestion("Pasaporte", "Está vencido")
	query, filter := f.buildQuery("pasaporte vencido")
	_, cursor := f.listPage(query, filter, nil, 1)
	f.addQuestion("Heladera", "")

	titles, _ := f.listPage(query, filter, cursor, 1)

	assert.Equal(t, []string{"Pasaporte"}, titles)
}

func TestNextPageContinuesAfterTheCursorPostIsDeleted(t *testing.T) {
	f := newFixture(t)
	firstID := f.addQuestion("Pasaporte", "")
	f.addQuestion("Viaje", "Perdí el pasaporte")
	query, filter := f.buildQuery("pasaporte")
	_, cursor := f.listPage(query, filter, nil, 1)
	f.exec(`DELETE FROM posts WHERE id = $1`, firstID)

	titles, _ := f.listPage(query, filter, cursor, 1)

	assert.Equal(t, []string{"Viaje"}, titles)
}

func TestFilterAppliesBeforeTheCandidateLimit(t *testing.T) {
	f := newFixture(t)
	f.addManyMatches()
	f.addQuestion("Rivera", "¿Dónde saco la cédula?")
	f.addManyMatches()
	query, filter := f.buildQuery("cedula")
	filter.Add("samples.title = " + filter.Bind("Rivera"))

	titles, _ := f.listPage(query, filter, nil, 20)

	assert.Equal(t, []string{"Rivera"}, titles)
}

func TestNewestPostIsRankedAmongManyMatches(t *testing.T) {
	f := newFixture(t)
	f.addManyMatches()
	f.addQuestion("Cédula", "")

	assert.Equal(t, "Cédula", f.searchTitles("cedula")[0])
}

func TestRareWordFindsItsPostAmongManyMatchesOfACommonWord(t *testing.T) {
	f := newFixture(t)
	f.addManyMatches()
	f.addQuestion("Oficina de Tacuarembó", "")

	assert.Equal(t, "Oficina de Tacuarembó", f.searchTitles("cedula tacuarembo")[0])
}

func TestSelectListMayUseAnArgumentThatNoConditionUses(t *testing.T) {
	f := newFixture(t)
	f.addQuestion("Pasaporte", "")
	query, filter := f.buildQuery("pasaporte")
	selectSQL := "SELECT " + filter.Bind("bound") + "::text FROM samples" + post.BuildJoin("samples")

	values, _, err := ListPage(t.Context(), f.pool, query, filter, nil, nil, selectSQL, pgx.RowTo[string])

	require.NoError(t, err)
	assert.Equal(t, []string{"bound"}, values)
}

func TestRequireMatchSelectsEveryMatch(t *testing.T) {
	f := newFixture(t)
	f.addManyMatches()
	f.addQuestion("Heladera", "")
	query, filter := f.buildQuery("cedula")

	require.NoError(t, RequireMatch(t.Context(), f.pool, query, &filter))

	var matchCount int
	require.NoError(t, f.pool.QueryRow(t.Context(), "SELECT count(*) FROM posts"+filter.BuildWhere(), filter.Arguments...).Scan(&matchCount))
	assert.Equal(t, largeMatchCount, matchCount)
}
