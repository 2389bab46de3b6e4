package question_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

func TestVisitorReadsNewQuestion(t *testing.T) {
	f := createFixture(t)
	actual := servertest.Decode[api.Question](f.Visitor.Get(f.questionPath), http.StatusOK)
	require.Equal(t, f.question, actual)
	require.Equal(t, "Can I open a bank account?", actual.Title)
	require.Equal(t, api.QuestionStatusOpen, actual.Status)
	require.Equal(t, api.Author{ID: f.asker.UserID, DisplayName: "Tom"}, *actual.Author)
}

func TestBodyIsOptional(t *testing.T) {
	response := createFixture(t).asker.Post("/questions", servertest.Body{"title": "Is tap water safe?", "topic": "everyday", "city": "other"})
	require.Empty(t, servertest.Decode[api.Question](response, http.StatusCreated).Body)
}

func TestTitleLengthCountsCodePoints(t *testing.T) {
	f := createFixture(t)
	postTitle := func(emojiCount int) *servertest.Response {
		return f.asker.Post("/questions", buildQuestionInput(servertest.Body{"title": strings.Repeat("😀", emojiCount)}))
	}
	postTitle(150).RequireStatus(http.StatusCreated)
	postTitle(151).RequireFieldError("title", "too_long")
	postTitle(5).RequireFieldError("title", "too_short")
}

func TestCRLFCountsAsOneCharacter(t *testing.T) {
	created := createQuestion(createFixture(t).asker, servertest.Body{"body": strings.Repeat("a\r\n", 1499) + "ab"})
	require.Len(t, created.Body, 3000)
}

func TestRetriedQuestionIsCreatedOnce(t *testing.T) {
	asker := createFixture(t).asker.WithHeader("Idempotency-Key", "key-1")
	require.Equal(t, createQuestion(asker, nil), createQuestion(asker, nil))
}

func TestEditChangesOnlyTheGivenFields(t *testing.T) {
	f := createFixture(t)
	edited := servertest.Decode[api.Question](f.asker.Patch(f.questionPath, servertest.Body{"city": "other", "body": ""}), http.StatusOK)
	require.Equal(t, api.CityOther, edited.City)
	require.Empty(t, edited.Body)
	require.Equal(t, f.question.Title, edited.Title)
	require.NotNil(t, edited.EditedAt)
}

func TestSavingUnchangedValuesIsNotAnEdit(t *testing.T) {
	f := createFixture(t)
	f.asker.Patch(f.questionPath, buildQuestionInput(nil)).RequireStatus(http.StatusOK)
	require.Equal(t, f.question, f.getQuestion())
}

func TestOnlyTheAuthorChangesAQuestion(t *testing.T) {
	f := createFixture(t)
	for _, member := range []*servertest.Client{f.answerer, f.CreateModerator("Martín")} {
		member.Patch(f.questionPath, servertest.Body{"body": "Changed"}).RequireProblem(http.StatusForbidden, "forbidden")
		member.Delete(f.questionPath).RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestDeletingAQuestionDeletesItsAnswers(t *testing.T) {
	f := createFixture(t)
	answer := f.createAnswer("Yes.")
	f.acceptAnswer(answer.ID)
	f.asker.Delete(f.questionPath).RequireStatus(http.StatusNoContent)
	f.asker.Get(f.questionPath).RequireStatus(http.StatusNotFound)
	f.answerer.Get(buildAnswerPath(answer.ID)).RequireStatus(http.StatusNotFound)
}

func TestHiddenQuestionIsNotFoundForOthers(t *testing.T) {
	f := createFixture(t)
	f.createAnswer("Yes.")
	f.setHidden(f.question.ID, true)
	for _, viewer := range []*servertest.Client{f.Visitor, f.answerer} {
		viewer.Get(f.questionPath).RequireStatus(http.StatusNotFound)
		viewer.Get(f.questionPath + "/answers").RequireStatus(http.StatusNotFound)
	}
}

func TestAuthorReadsHiddenQuestionWithItsAnswers(t *testing.T) {
	f := createFixture(t)
	f.createAnswer("Yes.")
	action := servertest.Body{"action": "hide", "targetId": f.question.ID, "reason": "spam"}
	f.CreateModerator("Martín").Post("/moderation/actions", action).RequireStatus(http.StatusOK)
	require.Equal(t, api.QuestionStatusHidden, f.getQuestion().Status)
	require.Equal(t, new("spam"), f.getQuestion().HiddenReason)
	require.Len(t, f.listAnswerIDs(f.asker), 1)
}

func TestPublicResponsesHoldNoEmailOrVoterID(t *testing.T) {
	f := createFixture(t)
	answer, voter := f.createAnswer("Yes."), f.CreateMember("Marco")
	addUpvote(voter, answer.ID)
	for _, path := range []string{"/questions", f.questionPath, f.questionPath + "/answers", buildAnswerPath(answer.ID)} {
		body := string(f.Visitor.Get(path).Body)
		require.NotContains(t, body, "@example.com")
		require.NotContains(t, body, voter.UserID.String())
	}
}
