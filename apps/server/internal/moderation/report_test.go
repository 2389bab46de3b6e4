package moderation_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

func TestFourReportsHideNothing(t *testing.T) {
	f := createFixture(t)
	f.addReports("classified", f.adID, 4)
	f.Visitor.Get(f.adPath).RequireStatus(http.StatusOK)
}

func TestFifthReportHidesThePostFromOthers(t *testing.T) {
	f := createFixture(t)
	f.addReports("classified", f.adID, 5)
	f.Visitor.Get(f.adPath).RequireStatus(http.StatusNotFound)
	require.Empty(t, f.Visitor.ListIDs("/classifieds"))
}

func TestOwnerSeesAutoHiddenPostWithTheReason(t *testing.T) {
	f := createFixture(t)
	f.addReports("classified", f.adID, 5)
	require.Equal(t, postState{"hidden", "scam"}, getState(f.owner, f.adPath))
}

func TestFiveSimultaneousReportsHideThePost(t *testing.T) {
	f := createFixture(t)
	var group sync.WaitGroup
	for range 5 {
		reporter := f.CreateMember("Reporter")
		group.Go(func() { sendReport(reporter, "classified", f.adID) })
	}
	group.Wait()
	require.Equal(t, "hidden", getState(f.owner, f.adPath).Status)
}

func TestRepeatedReportsOfOneMemberCountOnce(t *testing.T) {
	f := createFixture(t)
	reporter := f.CreateMember("Reporter")
	for range 5 {
		sendReport(reporter, "classified", f.adID).RequireStatus(http.StatusCreated)
	}
	require.Len(t, f.listItems("/moderation/queue")[0].Reports, 1)
	f.Visitor.Get(f.adPath).RequireStatus(http.StatusOK)
}

func TestSameReportersCannotHideARestoredPost(t *testing.T) {
	f := createFixture(t)
	reporters := f.addReports("classified", f.adID, 5)
	f.applyAction("restore", f.adID)
	for _, reporter := range reporters {
		sendReport(reporter, "classified", f.adID).RequireStatus(http.StatusCreated)
	}
	f.Visitor.Get(f.adPath).RequireStatus(http.StatusOK)
	require.Empty(t, f.listItems("/moderation/queue"))
}

func TestEarlierReporterCountsAgainAfterAnEdit(t *testing.T) {
	f := createFixture(t)
	reporters := f.addReports("classified", f.adID, 5)
	f.applyAction("restore", f.adID)
	f.owner.Patch(f.adPath, servertest.Body{"title": "Wire a deposit first"}).RequireStatus(http.StatusOK)
	sendReport(reporters[0], "classified", f.adID)
	require.Len(t, f.listItems("/moderation/queue")[0].Reports, 1)
}

func TestEditingDoesNotUnhide(t *testing.T) {
	f := createFixture(t)
	f.addReports("classified", f.adID, 5)
	f.owner.Patch(f.adPath, servertest.Body{"title": "Honest sofa", "status": "active"}).RequireStatus(http.StatusOK)
	f.Visitor.Get(f.adPath).RequireStatus(http.StatusNotFound)
}

func TestAuthorCannotReportOwnPost(t *testing.T) {
	f := createFixture(t)
	sendReport(f.owner, "classified", f.adID).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestReportWithTheWrongTargetTypeIsNotFound(t *testing.T) {
	f := createFixture(t)
	sendReport(f.CreateMember("Reporter"), "question", f.adID).RequireStatus(http.StatusNotFound)
}

func TestReportsOnAMemberAreQueued(t *testing.T) {
	f := createFixture(t)
	f.addReports("user", f.owner.UserID, 5)
	require.Len(t, f.listItems("/moderation/queue")[0].Reports, 5)
}

func TestReportsOnAMemberHideNothing(t *testing.T) {
	f := createFixture(t)
	f.addReports("user", f.owner.UserID, 5)
	f.Visitor.Get(f.adPath).RequireStatus(http.StatusOK)
}

func TestReportsOnNewsHideNothing(t *testing.T) {
	f := createFixture(t)
	newsID := f.moderator.CreateRecord("/news", servertest.Body{"headline": "New bus routes", "body": "They start on Monday."})
	f.addReports("news", newsID, 5)
	f.Visitor.Get("/news/" + newsID.String()).RequireStatus(http.StatusOK)
}

func TestReportsOutliveADeletedPostWithoutItsText(t *testing.T) {
	f := createFixture(t)
	f.addReports("classified", f.adID, 1)
	f.owner.Delete(f.adPath).RequireStatus(http.StatusNoContent)
	item := f.listItems("/moderation/queue")[0]
	require.Nil(t, item.Post)
	require.Equal(t, 1, item.Member.ReportedCount)
}
