package post_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/auth"
)

func (f fixture) loadSummaries(viewer auth.Viewer, ids ...uuid.UUID) []api.PostSummary {
	summaries, err := f.registry.LoadSummaries(f.t.Context(), f.tx, viewer, ids)
	require.NoError(f.t, err)
	return summaries
}

func TestHideRestoreAndDeleteEachRefreshAggregates(t *testing.T) {
	f := createFixture(t)
	question := f.insertQuestion()
	f.hidePost(question)
	require.NoError(t, f.registry.Restore(t.Context(), f.tx, question))
	require.NoError(t, f.registry.Delete(t.Context(), f.tx, question))
	require.Equal(t, []uuid.UUID{question.ID, question.ID, question.ID}, f.contentType.refreshedIDs)
}

func TestDeletingAParentDeletesItsChildren(t *testing.T) {
	f := createFixture(t)
	question := f.insertQuestion()
	answer := f.insertAnswer(question)
	require.NoError(t, f.registry.Delete(t.Context(), f.tx, question))
	f.requireVisibleOnlyTo(answer)
}

func TestSummariesOfMixedTypesKeepTheRequestedOrder(t *testing.T) {
	f := createFixture(t)
	first := f.insertQuestion()
	expectedIDs := []uuid.UUID{f.insertQuestion().ID, f.insertAnswer(first).ID, first.ID}
	var ids []uuid.UUID
	for _, summary := range f.loadSummaries(f.member, expectedIDs...) {
		ids = append(ids, summary.ID)
	}
	require.Equal(t, expectedIDs, ids)
}

func TestSummariesOmitHiddenAndMissingPosts(t *testing.T) {
	f := createFixture(t)
	question := f.insertQuestion()
	f.hidePost(question)
	require.Empty(t, f.loadSummaries(f.member, question.ID, uuid.New()))
}

func TestAuthorsSummaryOfAHiddenPostHasTheReason(t *testing.T) {
	f := createFixture(t)
	question := f.insertQuestion()
	f.hidePost(question)
	summary := f.loadSummaries(f.author, question.ID)[0]
	require.Equal(t, "hidden", summary.Status)
	require.Equal(t, new("spam"), summary.HiddenReason)
}
