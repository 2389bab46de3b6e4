package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

func deleteAccount(client *servertest.Client) {
	client.Delete("/me").RequireStatus(http.StatusNoContent)
}

func getRecord[T any](f fixture, path string) T {
	return servertest.Decode[T](f.Visitor.Get(path), http.StatusOK)
}

func TestDeletionRevokesToken(t *testing.T) {
	f := createFixture(t)
	deleteAccount(f.member)
	f.member.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestDeletionRemovesOwnPosts(t *testing.T) {
	f := createFixture(t)
	questionID, hiddenProviderID := createQuestion(f.member), f.createActiveProvider(f.member)
	applyAction(f.moderator, "hide", hiddenProviderID)
	paths := []string{
		"/questions/" + questionID, "/answers/" + createAnswer(f.other, questionID),
		"/providers/" + createProvider(f.member), "/providers/" + hiddenProviderID,
		"/listings/" + createListing(f.member, f.member.UploadPhoto()),
		"/classifieds/" + createClassified(f.member), "/events/" + createEvent(f.member),
	}
	deleteAccount(f.member)
	for _, path := range paths {
		require.Equal(t, http.StatusNotFound, f.moderator.Get(path).Status, path)
	}
}

func TestDeletionKeepsAnswersProvidersGuidesAndNewsWithoutAuthor(t *testing.T) {
	f := createFixture(t)
	author := f.CreateModerator("Lucía")
	paths := []string{
		"/answers/" + createAnswer(author, createQuestion(f.other)), "/providers/" + f.createActiveProvider(author),
		"/guides/" + createGuide(author), "/news/" + createNews(author),
	}
	deleteAccount(author)
	for _, path := range paths {
		require.Nil(t, getRecord[map[string]any](f, path)["author"], path)
	}
}

func TestErasingAcceptedAnswerReopensItsQuestion(t *testing.T) {
	f := createFixture(t)
	questionID := createQuestion(f.other)
	answerID := createAnswer(f.member, questionID)
	f.other.Put("/questions/"+questionID+"/accepted-answer", servertest.Body{"answerId": answerID}).RequireStatus(http.StatusOK)

	f.member.Delete("/me?eraseAnswers=true").RequireStatus(http.StatusNoContent)

	f.moderator.Get("/answers/" + answerID).RequireStatus(http.StatusNotFound)
	question := getRecord[api.Question](f, "/questions/"+questionID)
	require.Equal(t, api.QuestionStatusOpen, question.Status)
	require.Zero(t, question.AnswerCount)
}

func TestDeletionRecomputesRating(t *testing.T) {
	f := createFixture(t)
	providerID := f.createActiveProvider(f.CreateMember("Sofía"))
	createReview(f.other, providerID, 5)
	createReview(f.moderator, providerID, 5)
	createReview(f.member, providerID, 2)
	deleteAccount(f.member)
	provider := getRecord[api.Provider](f, "/providers/"+providerID)
	require.Equal(t, 5.0, *provider.RatingAvg)
	require.Equal(t, 2, provider.RatingCount)
}

func TestDeletionRecountsUpvotes(t *testing.T) {
	f := createFixture(t)
	answerPath := "/answers/" + createAnswer(f.other, createQuestion(f.other))
	for _, client := range []*servertest.Client{f.member, f.moderator} {
		client.Put(answerPath+"/upvote", nil).RequireStatus(http.StatusOK)
	}
	deleteAccount(f.member)
	require.Equal(t, 1, getRecord[api.Answer](f, answerPath).Upvotes)
}

func TestDeletionRecountsAttendance(t *testing.T) {
	f := createFixture(t)
	eventPath := "/events/" + createEvent(f.other)
	for _, client := range []*servertest.Client{f.member, f.moderator} {
		client.Put(eventPath+"/going", nil).RequireStatus(http.StatusNoContent)
	}
	deleteAccount(f.member)
	require.Equal(t, 1, getRecord[api.Event](f, eventPath).GoingCount)
}

func TestDeletionRemovesAttachedAndUnattachedPhotos(t *testing.T) {
	f := createFixture(t)
	f.other.UploadPhoto()
	expectedFiles := f.ListPhotoFiles()
	require.NotEmpty(t, expectedFiles)
	attachedKey, unattachedKey := f.member.UploadPhoto(), f.member.UploadPhoto()
	createListing(f.member, attachedKey)

	deleteAccount(f.member)

	f.moderator.Get("/photos/" + attachedKey).RequireStatus(http.StatusNotFound)
	f.moderator.Get("/photos/" + unattachedKey).RequireStatus(http.StatusNotFound)
	require.Equal(t, expectedFiles, f.ListPhotoFiles())
}

func TestFailedDeletionChangesNothing(t *testing.T) {
	f := createFixture(t)
	photoKey := f.member.UploadPhoto()
	listingID := createListing(f.member, photoKey)
	// A reference with no ON DELETE rule makes the last statement of the deletion fail.
	f.Exec(`CREATE TABLE restricting_rows (user_id uuid REFERENCES users)`)
	defer f.Exec(`DROP TABLE restricting_rows`)
	f.Exec(`INSERT INTO restricting_rows VALUES ($1)`, f.member.UserID)

	f.member.Delete("/me").RequireStatus(http.StatusInternalServerError)

	f.member.Get("/listings/" + listingID).RequireStatus(http.StatusOK)
	f.member.Get("/photos/" + photoKey).RequireStatus(http.StatusOK)
}
