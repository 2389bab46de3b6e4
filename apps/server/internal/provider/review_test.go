package provider_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

func (f fixture) requireRating(t *testing.T, provider api.Provider, expectedAverage float64, expectedCount int) {
	t.Helper()
	provider = reloadProvider(f.Visitor, provider)
	require.Equal(t, expectedCount, provider.RatingCount)
	require.Equal(t, expectedAverage, *provider.RatingAvg)
}

func TestConcurrentRatingsAreBothCounted(t *testing.T) {
	f := startFixture(t)
	authorsByStars := map[int]*servertest.Client{4: f.CreateMember("Ana"), 5: f.CreateMember("Tom")}

	for range 20 {
		provider := f.createProvider("approve", nil)
		var group sync.WaitGroup
		for stars, author := range authorsByStars {
			group.Go(func() { postReview(author, provider, stars) })
		}
		group.Wait()

		f.requireRating(t, provider, 4.5, 2)
	}
}

func TestAverageRoundsHalfUp(t *testing.T) {
	f := startFixture(t)

	f.requireRating(t, f.createRatedProvider("Ceibo", 4, 4, 4, 5), 4.3, 4)
}

func TestStarCountsRunFromOneToFive(t *testing.T) {
	f := startFixture(t)

	provider := f.createRatedProvider("Ceibo", 5, 5, 2)

	require.Equal(t, []int{0, 1, 0, 0, 2}, reloadProvider(f.Visitor, provider).StarCounts)
}

func TestEditingAReviewRecomputesTheRating(t *testing.T) {
	f := startFixture(t)
	provider := f.createRatedProvider("Ceibo", 5)
	review, author := f.addReview(provider, 1)

	author.Patch("/reviews/"+review.ID.String(), servertest.Body{"stars": 4}).RequireStatus(http.StatusOK)

	f.requireRating(t, provider, 4.5, 2)
}

func TestDeletingTheOnlyReviewLeavesANullAverage(t *testing.T) {
	f := startFixture(t)
	provider := f.createProvider("approve", nil)
	review, author := f.addReview(provider, 3)

	author.Delete("/reviews/" + review.ID.String()).RequireStatus(http.StatusNoContent)

	require.Nil(t, reloadProvider(f.Visitor, provider).RatingAvg)
}

func TestHiddenReviewIsExcludedFromTheRatingUntilRestored(t *testing.T) {
	f := startFixture(t)
	provider := f.createRatedProvider("Ceibo", 5, 5)
	review, _ := f.addReview(provider, 2)

	f.moderator.Moderate("hide", review.ID)
	f.requireRating(t, provider, 5, 2)

	f.moderator.Moderate("restore", review.ID)
	f.requireRating(t, provider, 4, 3)
}

func TestDeletingAReviewersAccountRecomputesTheRating(t *testing.T) {
	f := startFixture(t)
	provider := f.createRatedProvider("Ceibo", 5, 5)
	_, author := f.addReview(provider, 2)

	author.Delete("/me").RequireStatus(http.StatusNoContent)

	f.requireRating(t, provider, 5, 2)
}

func TestHiddenReviewIsListedOnlyForItsAuthorAndModerators(t *testing.T) {
	f := startFixture(t)
	provider := f.createProvider("approve", nil)
	review, author := f.addReview(provider, 2)

	f.moderator.Moderate("hide", review.ID)

	require.Empty(t, listReviews(f.submitter, provider, "").Items)
	require.Len(t, listReviews(f.moderator, provider, "").Items, 1)
	require.Equal(t, api.ReviewStatusHidden, listReviews(author, provider, "").Items[0].Status)
}

func TestSecondReviewByAMemberIsRefused(t *testing.T) {
	f := startFixture(t)
	provider := f.createProvider("approve", nil)
	_, author := f.addReview(provider, 5)

	postReview(author, provider, 4).RequireProblem(http.StatusConflict, "already_reviewed")
}

func TestRetriedReviewReturnsTheFirstOne(t *testing.T) {
	f := startFixture(t)
	provider := f.createProvider("approve", nil)
	author := f.CreateMember("Tom").WithHeader("Idempotency-Key", "attempt-1")
	first := servertest.Decode[api.Review](postReview(author, provider, 4), http.StatusCreated)

	require.Equal(t, first, servertest.Decode[api.Review](postReview(author, provider, 4), http.StatusCreated))
}

func TestSubmitterCannotReview(t *testing.T) {
	f := startFixture(t)

	postReview(f.submitter, f.createProvider("approve", nil), 5).RequireProblem(http.StatusForbidden, "own_provider")
}

func TestPendingProviderTakesNoReviews(t *testing.T) {
	f := startFixture(t)

	postReview(f.moderator, f.submitProvider(nil), 5).RequireProblem(http.StatusConflict, "not_public")
}

func TestStarsMustBeOneToFive(t *testing.T) {
	f := startFixture(t)
	provider := f.createProvider("approve", nil)

	postReview(f.moderator, provider, 0).RequireFieldError("stars", "too_small")
	postReview(f.moderator, provider, 6).RequireFieldError("stars", "too_large")
}

func TestOnlyTheAuthorMayEditOrDeleteAReview(t *testing.T) {
	f := startFixture(t)
	review, _ := f.addReview(f.createProvider("approve", nil), 1)
	path := "/reviews/" + review.ID.String()

	f.submitter.Patch(path, servertest.Body{"stars": 5}).RequireProblem(http.StatusForbidden, "forbidden")
	f.submitter.Delete(path).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestDetailHoldsOnlyTheViewersOwnReview(t *testing.T) {
	f := startFixture(t)
	provider := f.createRatedProvider("Ceibo", 5)
	review, author := f.addReview(provider, 3)

	require.Equal(t, &review, reloadProvider(author, provider).OwnReview)
	require.Nil(t, reloadProvider(f.submitter, provider).OwnReview)
}

func TestReviewsArePagedNewestFirst(t *testing.T) {
	f := startFixture(t)
	provider := f.createProvider("approve", nil)
	older, _ := f.addReview(provider, 4)
	newer, _ := f.addReview(provider, 5)

	firstPage := listReviews(f.Visitor, provider, "limit=1")
	secondPage := listReviews(f.Visitor, provider, "limit=1&cursor="+*firstPage.NextCursor)

	require.Equal(t, []api.Review{newer, older}, append(firstPage.Items, secondPage.Items...))
}

func TestReviewSummaryIsTitledAfterItsProvider(t *testing.T) {
	f := startFixture(t)
	_, author := f.addReview(f.createProvider("approve", nil), 4)

	page := servertest.Decode[api.PostSummaryPage](author.Get("/me/posts?type=review"), http.StatusOK)

	require.Equal(t, "Estudio Ceibo", page.Items[0].Title)
}
