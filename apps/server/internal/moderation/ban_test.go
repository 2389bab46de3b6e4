package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

func TestTokenFromBeforeTheBanCannotWrite(t *testing.T) {
	f := createFixture(t)
	other := f.CreateMember("Ana")
	questionID := f.createQuestion(other)
	answerID := other.CreateRecord("/questions/"+questionID.String()+"/answers", servertest.Body{"body": "Con la cédula."})
	f.applyAction("ban", f.owner.UserID)
	for _, response := range []*servertest.Response{
		f.owner.Patch(f.adPath, servertest.Body{"title": "Another sofa"}),
		f.owner.Put("/answers/"+answerID.String()+"/upvote", nil),
		sendReport(f.owner, "question", questionID),
		f.owner.Post("/photos", nil),
	} {
		response.RequireProblem(http.StatusForbidden, "banned")
	}
}

func TestBannedMemberCanDeleteTheAccount(t *testing.T) {
	f := createFixture(t)
	f.addReports("user", f.owner.UserID, 1)
	f.applyAction("ban", f.owner.UserID)
	f.owner.Delete("/me").RequireStatus(http.StatusNoContent)
}

func TestUnbannedMemberCanWriteAgain(t *testing.T) {
	f := createFixture(t)
	f.applyAction("ban", f.owner.UserID)
	f.applyAction("unban", f.owner.UserID)
	f.owner.Patch(f.adPath, servertest.Body{"title": "Another sofa"}).RequireStatus(http.StatusOK)
}

func TestBanAloneLeavesPostsVisible(t *testing.T) {
	f := createFixture(t)
	f.applyAction("ban", f.owner.UserID)
	f.Visitor.Get(f.adPath).RequireStatus(http.StatusOK)
}

func TestBanCanHideAllOfTheMembersPosts(t *testing.T) {
	f := createFixture(t)
	questionID := f.createQuestion(f.owner)
	f.moderator.Post("/moderation/actions", servertest.Body{"action": "ban", "targetId": f.owner.UserID, "hidePosts": true})
	require.ElementsMatch(t, []uuid.UUID{f.adID, questionID}, f.moderator.ListIDs("/moderation/hidden"))
}

func TestBannedListHasTheBannedMembers(t *testing.T) {
	f := createFixture(t)
	f.applyAction("ban", f.owner.UserID)
	require.Equal(t, []uuid.UUID{f.owner.UserID}, f.moderator.ListIDs("/moderation/banned"))
}

func TestModeratorCannotBeBanned(t *testing.T) {
	f := createFixture(t)
	response := f.moderator.Post("/moderation/actions", servertest.Body{"action": "ban", "targetId": f.moderator.UserID})
	response.RequireProblem(http.StatusForbidden, "moderator_not_bannable")
}
