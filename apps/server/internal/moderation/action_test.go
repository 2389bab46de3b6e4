package moderation_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

func TestOwnerSeesTheModeratorsReason(t *testing.T) {
	f := createFixture(t)
	f.moderator.Post("/moderation/actions", servertest.Body{"action": "hide", "targetId": f.adID, "reason": "Stolen photos"})
	require.Equal(t, postState{"hidden", "Stolen photos"}, getState(f.owner, f.adPath))
}

func TestHiddenQuestionIsNotFoundBySearch(t *testing.T) {
	f := createFixture(t)
	questionID := f.createQuestion(f.owner)
	require.Len(t, f.Visitor.ListIDs("/questions?q=BROU"), 1)
	f.applyAction("hide", questionID)
	require.Empty(t, f.Visitor.ListIDs("/questions?q=BROU"))
}

func TestRestoredAdIsStillSold(t *testing.T) {
	f := createFixture(t)
	f.applyAction("hide", f.adID)
	f.owner.Patch(f.adPath, servertest.Body{"status": "sold"}).RequireStatus(http.StatusOK)
	f.applyAction("restore", f.adID)
	require.Equal(t, "sold", getState(f.owner, f.adPath).Status)
}

func TestDeletedAdCannotBeRestored(t *testing.T) {
	f := createFixture(t)
	f.applyAction("hide", f.adID)
	f.owner.Delete(f.adPath).RequireStatus(http.StatusNoContent)
	f.moderator.Post("/moderation/actions", servertest.Body{"action": "restore", "targetId": f.adID}).RequireStatus(http.StatusNotFound)
	f.owner.Get(f.adPath).RequireStatus(http.StatusNotFound)
}

func TestDismissRestoresAnAutoHiddenPost(t *testing.T) {
	f := createFixture(t)
	f.addReports("classified", f.adID, 5)
	f.applyAction("dismiss", f.adID)
	f.Visitor.Get(f.adPath).RequireStatus(http.StatusOK)
}

func TestDismissAfterAnotherModeratorsHideChangesNothing(t *testing.T) {
	f := createFixture(t)
	f.addReports("classified", f.adID, 5)
	f.applyAction("hide", f.adID)
	require.False(t, f.applyAction("dismiss", f.adID))
	f.Visitor.Get(f.adPath).RequireStatus(http.StatusNotFound)
}

func TestDismissClearsTheReportsOfADeletedPost(t *testing.T) {
	f := createFixture(t)
	f.addReports("classified", f.adID, 1)
	f.owner.Delete(f.adPath).RequireStatus(http.StatusNoContent)
	f.applyAction("dismiss", f.adID)
	require.Empty(t, f.listItems("/moderation/queue"))
}

func TestSimultaneousHidesAreLoggedOnce(t *testing.T) {
	f := createFixture(t)
	var group sync.WaitGroup
	for range 4 {
		moderator := f.CreateModerator("Moderator")
		group.Go(func() { moderator.Post("/moderation/actions", servertest.Body{"action": "hide", "targetId": f.adID}) })
	}
	group.Wait()
	require.Len(t, f.listLog(), 1)
}

func TestLogNamesTheModeratorAndTheMember(t *testing.T) {
	f := createFixture(t)
	f.applyAction("hide", f.adID)
	entry := f.listLog()[0]
	require.Equal(t, []string{"hide", "Martín", "Rocco"},
		[]string{string(entry.Action), entry.Moderator.DisplayName, entry.Member.DisplayName})
}
