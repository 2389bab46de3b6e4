package saved_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

func loadPage(client *servertest.Client, path string) api.PostSummaryPage {
	return servertest.Decode[api.PostSummaryPage](client.Get(path), http.StatusOK)
}

func listSavedIDs(client *servertest.Client) []uuid.UUID {
	return servertest.Decode[api.SavedIds](client.Get("/me/saved/ids"), http.StatusOK).Ids
}

func savePosts(client *servertest.Client, ids ...uuid.UUID) {
	for _, id := range ids {
		client.Put("/me/saved/"+id.String(), nil).RequireStatus(http.StatusNoContent)
	}
}

func createQuestion(client *servertest.Client) uuid.UUID {
	return client.CreateRecord("/questions", servertest.BuildQuestionBody())
}

func TestSavingTwiceKeepsOneEntry(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	id := createQuestion(member)

	savePosts(member, id, id)

	require.Equal(t, []uuid.UUID{id}, listSavedIDs(member))
}

func TestUnsavingAffectsOnlyTheCaller(t *testing.T) {
	server := servertest.Start(t)
	member, other := server.CreateMember("Ana"), server.CreateMember("Tom")
	id := createQuestion(member)
	savePosts(member, id)
	savePosts(other, id)

	member.Delete("/me/saved/" + id.String()).RequireStatus(http.StatusNoContent)

	require.Empty(t, listSavedIDs(member))
	require.Equal(t, []uuid.UUID{id}, listSavedIDs(other))
}

func TestSavedPostsArePagedByTimeOfSaving(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	first, second, third := createQuestion(member), member.CreateClassified(nil).ID, createQuestion(member)
	savePosts(member, second, third, first)

	cursor := *loadPage(member, "/me/saved?limit=2").NextCursor

	require.Equal(t, []uuid.UUID{first, third}, member.ListIDs("/me/saved?limit=2"))
	require.Equal(t, []uuid.UUID{second}, member.ListIDs("/me/saved?limit=2&cursor="+cursor))
}

func TestTypeFiltersSavedPosts(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	questionID, adID := createQuestion(member), member.CreateClassified(nil).ID
	savePosts(member, questionID, adID)

	require.Equal(t, []uuid.UUID{adID}, member.ListIDs("/me/saved?type=classified"))
}

func TestTypeFiltersMyPosts(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	questionID := createQuestion(member)
	member.CreateClassified(nil)

	require.Equal(t, []uuid.UUID{questionID}, member.ListIDs("/me/posts?type=question"))
}

func TestHiddenQuestionLeavesTheSavedList(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")
	id := createQuestion(server.CreateMember("Tom"))
	savePosts(member, id)

	server.CreateModerator("Martín").Moderate("hide", id)

	require.Empty(t, member.ListIDs("/me/saved"))
	require.Empty(t, listSavedIDs(member))
}

func TestHiddenPostCannotBeSaved(t *testing.T) {
	server := servertest.Start(t)
	id := createQuestion(server.CreateMember("Tom"))
	server.CreateModerator("Martín").Moderate("hide", id)

	server.CreateMember("Ana").Put("/me/saved/"+id.String(), nil).RequireProblem(http.StatusNotFound, "not_found")
}

func TestSoldAdStaysSavedWithItsStatus(t *testing.T) {
	server := servertest.Start(t)
	member, seller := server.CreateMember("Ana"), server.CreateMember("Tom")
	ad := seller.CreateClassified(nil)
	savePosts(member, ad.ID)

	seller.Patch("/classifieds/"+ad.ID.String(), servertest.Body{"status": "sold"}).RequireStatus(http.StatusOK)

	require.Equal(t, "sold", loadPage(member, "/me/saved").Items[0].Status)
}

func TestBannedMemberCanSave(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")
	id := createQuestion(member)
	server.Exec(`UPDATE users SET banned = true`)

	savePosts(member, id)

	require.Equal(t, []uuid.UUID{id}, listSavedIDs(member))
}

func TestSavedListHoldsAtMost2000Posts(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")
	server.Exec(`
		WITH added AS (INSERT INTO posts (id, type) SELECT gen_random_uuid(), 'news' FROM generate_series(1, 1999) RETURNING id)
		INSERT INTO saved_posts (user_id, post_id) SELECT $1, id FROM added`, member.UserID)
	lastID := createQuestion(member)
	savePosts(member, lastID, lastID)

	member.Put("/me/saved/"+createQuestion(member).String(), nil).RequireProblem(http.StatusConflict, "saved_limit_reached")
}

func TestMyPostsHasOnlyTheCallersPostsNewestFirst(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")
	questionID, adID := createQuestion(member), member.CreateClassified(nil).ID
	createQuestion(server.CreateMember("Tom"))

	require.Equal(t, []uuid.UUID{adID, questionID}, member.ListIDs("/me/posts"))
}

func TestMyPostsLabelsAHiddenPost(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")

	server.CreateModerator("Martín").Moderate("hide", member.CreateClassified(nil).ID)

	require.Equal(t, "hidden", loadPage(member, "/me/posts").Items[0].Status)
}

func TestMyPostsListsAnswersOnlyOnRequest(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")
	questionID := createQuestion(server.CreateMember("Tom"))
	member.Post("/questions/"+questionID.String()+"/answers", servertest.Body{"body": "Sí, con el pasaporte."}).RequireStatus(http.StatusCreated)

	require.Empty(t, member.ListIDs("/me/posts"))
	require.Len(t, member.ListIDs("/me/posts?type=answer"), 1)
}

func TestOwnAnswerOmitsTheTitleOfAHiddenQuestion(t *testing.T) {
	server := servertest.Start(t)
	questionID, answerer := createQuestion(server.CreateMember("Ana")), server.CreateMember("Bruno")
	answerer.CreateRecord("/questions/"+questionID.String()+"/answers", servertest.BuildAnswerBody())

	server.CreateModerator("Martín").Moderate("hide", questionID)

	require.Empty(t, loadPage(answerer, "/me/posts?type=answer").Items[0].Title)
}
