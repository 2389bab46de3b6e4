package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

func TestApprovalTakesAProviderOutOfTheQueue(t *testing.T) {
	f := createFixture(t)
	providerID := f.createProvider()
	require.Len(t, f.listItems("/moderation/queue?kind=pending"), 1)
	f.applyAction("approve", providerID)
	require.Empty(t, f.listItems("/moderation/queue?kind=pending"))
}

func TestQueuePagesAutoHiddenThenOldestThenPending(t *testing.T) {
	f := createFixture(t)
	providerID, newerAdID, autoHiddenAdID := f.createProvider(), f.createAd(), f.createAd()
	f.addReports("classified", f.adID, 1)
	f.addReports("classified", newerAdID, 2)
	f.addReports("classified", autoHiddenAdID, 5)

	var ids []uuid.UUID
	for cursor := new(""); cursor != nil; {
		page := servertest.Decode[api.ModerationItemPage](f.moderator.Get("/moderation/queue?limit=1&cursor="+*cursor), http.StatusOK)
		ids = append(ids, page.Items[0].ID)
		cursor = page.NextCursor
	}
	require.Equal(t, []uuid.UUID{autoHiddenAdID, f.adID, newerAdID, providerID}, ids)
}

func TestHiddenListHasTheHiddenPosts(t *testing.T) {
	f := createFixture(t)
	f.createAd()
	f.applyAction("hide", f.adID)
	require.Equal(t, []uuid.UUID{f.adID}, f.moderator.ListIDs("/moderation/hidden"))
}
