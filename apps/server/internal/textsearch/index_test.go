package textsearch

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"rambla/internal/api"
	"rambla/internal/database"
)

func TestEditReplacesTheIndexedText(t *testing.T) {
	f := newFixture(t)
	id := f.addQuestion("Consulta", "garrafa")

	require.NoError(t, Index(t.Context(), f.pool, Document{ID: id, Type: api.PostTypeQuestion, Title: "Consulta", Body: "pasaporte"}))

	assert.Empty(t, f.searchTitles("garrafa"))
	assert.Equal(t, []string{"Consulta"}, f.searchTitles("pasaporte"))
}

func TestDeletionRemovesThePostsOwnWordsFromTheVocabulary(t *testing.T) {
	f := newFixture(t)
	id := f.addQuestion("Garrafa de Etchegoyen", "")
	f.addQuestion("Garrafa", "")

	f.exec(`DELETE FROM posts WHERE id = $1`, id)
	require.NoError(t, UpdateVocabulary(t.Context(), f.pool))

	words, err := database.QueryRows(t.Context(), f.pool, pgx.RowTo[string], `SELECT word FROM search_words`)
	require.NoError(t, err)
	assert.Equal(t, []string{"garrafa"}, words)
}

func TestIndexingDoesNotWaitForAnotherWriterOfTheSameWords(t *testing.T) {
	f := newFixture(t)

	err := pgx.BeginFunc(t.Context(), f.pool, func(first pgx.Tx) error {
		f.insertQuestions(first, Document{Title: "Garrafa"})
		return pgx.BeginFunc(t.Context(), f.pool, func(second pgx.Tx) error {
			_, err := second.Exec(t.Context(), `SET LOCAL lock_timeout = '5s'`)
			f.insertQuestions(second, Document{Title: "Garrafa"})
			return err
		})
	})

	require.NoError(t, err)
	assert.Len(t, f.searchTitles("garrafa"), 2)
}

func TestConcurrentVocabularyUpdatesCountEachDocumentOnce(t *testing.T) {
	f := newFixture(t)
	f.addManyMatches()

	var group errgroup.Group
	for range 4 {
		group.Go(func() error { return UpdateVocabulary(t.Context(), f.pool) })
	}
	require.NoError(t, group.Wait())

	compiled, err := compileMatcher(t.Context(), f.pool, api.PostTypeQuestion, "cedula")
	require.NoError(t, err)
	assert.Equal(t, largeMatchCount, compiled.patterns[0].documentCount)
}
