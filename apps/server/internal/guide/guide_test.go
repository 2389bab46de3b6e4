package guide_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

var translatedSteps = []servertest.Body{
	{"title": "Book", "body": "Choose an office.", "translation": servertest.Body{"title": "Agendate", "body": "Elegí una sucursal."}},
}

func TestDraftIsVisibleOnlyToModerators(t *testing.T) {
	f := createFixture(t)
	draft := f.createGuide(servertest.Body{"status": "draft"})

	for _, client := range []*servertest.Client{f.Visitor, f.CreateMember("Ana")} {
		client.Get(buildPath(draft)).RequireStatus(http.StatusNotFound)
		require.Empty(t, listGuides(client, ""))
		require.Empty(t, listGuides(client, "status=draft"))
	}
	require.Equal(t, []api.Guide{draft}, listGuides(f.CreateModerator("Sofía"), "status=draft"))
}

func TestPublishedDraftIsListedWhole(t *testing.T) {
	f := createFixture(t)

	published := f.updateGuide(f.createGuide(servertest.Body{"status": "draft"}), servertest.Body{"status": "published"})

	require.Equal(t, []api.Guide{published}, listGuides(f.Visitor, ""))
}

func TestListPagesOldestFirst(t *testing.T) {
	f := createFixture(t)
	guides := []api.Guide{f.createGuide(nil), f.createGuide(nil), f.createGuide(nil)}

	page := servertest.Decode[api.GuidePage](f.Visitor.Get("/guides?limit=2"), http.StatusOK)

	require.Equal(t, guides, append(page.Items, listGuides(f.Visitor, "cursor="+*page.NextCursor)...))
}

func TestListFiltersByTopic(t *testing.T) {
	f := createFixture(t)
	f.createGuide(nil)
	bankGuide := f.createGuide(servertest.Body{"topic": "banks"})

	require.Equal(t, []api.Guide{bankGuide}, listGuides(f.Visitor, "topic=banks"))
}

func TestMemberCannotWriteGuides(t *testing.T) {
	f := createFixture(t)
	path, member := buildPath(f.createGuide(nil)), f.CreateMember("Ana")

	member.Post("/guides", buildInput(nil)).RequireProblem(http.StatusForbidden, "forbidden")
	member.Patch(path, servertest.Body{"status": "draft"}).RequireProblem(http.StatusForbidden, "forbidden")
	member.Put(path+"/reviewed", nil).RequireProblem(http.StatusForbidden, "forbidden")
	member.Delete(path).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestFirstPublicationCountsAsReview(t *testing.T) {
	f := createFixture(t)
	draft := f.createGuide(servertest.Body{"status": "draft"})

	require.Nil(t, draft.LastReviewedAt)
	require.NotNil(t, f.updateGuide(draft, servertest.Body{"status": "published"}).LastReviewedAt)
}

func TestEditDoesNotCountAsReview(t *testing.T) {
	f := createFixture(t)
	guide := f.createGuide(nil)

	require.Equal(t, guide.LastReviewedAt, f.updateGuide(guide, servertest.Body{"title": "Renew your cédula"}).LastReviewedAt)
}

func TestMarkingReviewedAdvancesTheDate(t *testing.T) {
	f := createFixture(t)
	guide := f.createGuide(nil)

	f.moderator.Put(buildPath(guide)+"/reviewed", nil).RequireStatus(http.StatusNoContent)

	require.Greater(t, *getGuide(f.Visitor, guide).LastReviewedAt, *guide.LastReviewedAt)
}

func TestRepeatedStepIDIsReplaced(t *testing.T) {
	f := createFixture(t)
	guide := f.createGuide(nil)

	steps := f.updateGuide(guide, servertest.Body{"steps": []api.GuideStep{guide.Steps[0], guide.Steps[0]}}).Steps

	require.Equal(t, guide.Steps[0].ID, steps[0].ID)
	require.NotEqual(t, guide.Steps[0].ID, steps[1].ID)
}

func TestStepIDOfAnotherGuideIsReplaced(t *testing.T) {
	f := createFixture(t)
	original := f.createGuide(nil)

	duplicate := f.createGuide(servertest.Body{"steps": original.Steps})

	require.NotEqual(t, original.Steps[0].ID, duplicate.Steps[0].ID)
}

func TestStepWebsiteIsNormalized(t *testing.T) {
	guide := createFixture(t).createGuide(servertest.Body{"steps": []servertest.Body{{"title": "Book", "body": "Online.", "website": "gub.uy/tramites"}}})

	require.Equal(t, "https://gub.uy/tramites", *guide.Steps[0].Website)
}

func TestInvalidGuideIsRefused(t *testing.T) {
	f := createFixture(t)
	for _, testCase := range []struct {
		overrides                   servertest.Body
		expectedField, expectedCode string
	}{
		{servertest.Body{"steps": []any{}}, "steps", "too_few"},
		{servertest.Body{"steps": []servertest.Body{{"title": "Book", "body": "Online.", "website": "javascript:alert(1)"}}}, "steps.0.website", "invalid_website"},
		{servertest.Body{"translation": servertest.Body{"title": "Sacá tu cédula"}}, "steps.0.translation", "required"},
		{servertest.Body{"steps": translatedSteps}, "translation", "required"},
		{servertest.Body{"relatedQuestionIds": []uuid.UUID{uuid.New()}}, "relatedQuestionIds", "question_missing"},
		{servertest.Body{"relatedQuestionIds": []uuid.UUID{f.createGuide(nil).ID}}, "relatedQuestionIds", "question_missing"},
	} {
		f.moderator.Post("/guides", buildInput(testCase.overrides)).RequireFieldError(testCase.expectedField, testCase.expectedCode)
	}
}

func TestHiddenQuestionDoesNotLeakThroughAGuide(t *testing.T) {
	f := createFixture(t)
	asker := f.CreateMember("Ana")
	hiddenID, visibleID := createQuestion(asker, "Cuenta en el BROU"), createQuestion(asker, "How long did it take?")
	guide := f.createGuide(servertest.Body{"relatedQuestionIds": []uuid.UUID{hiddenID, visibleID}})

	f.moderator.Moderate("hide", hiddenID)

	for _, path := range []string{"/guides", buildPath(guide)} {
		body := string(f.Visitor.Get(path).Body)
		require.Contains(t, body, "How long did it take?")
		require.NotContains(t, body, "Cuenta en el BROU")
		require.NotContains(t, body, hiddenID.String())
	}
}

func TestDeletedQuestionDoesNotBlockAnEdit(t *testing.T) {
	f := createFixture(t)
	asker := f.CreateMember("Ana")
	questionID := createQuestion(asker, "How long did it take?")
	guide := f.createGuide(servertest.Body{"relatedQuestionIds": []uuid.UUID{questionID}})
	asker.Delete("/questions/" + questionID.String()).RequireStatus(http.StatusNoContent)

	require.Empty(t, f.updateGuide(guide, servertest.Body{"phase": "first_week"}).RelatedQuestionIds)
}

func TestSearchCoversTranslatedSteps(t *testing.T) {
	f := createFixture(t)
	f.createGuide(servertest.Body{"steps": []servertest.Body{{"title": "Wait", "body": "It takes a week."}}})
	translated := f.createGuide(servertest.Body{"translation": servertest.Body{"title": "Sacá tu cédula"}, "steps": translatedSteps})

	require.Equal(t, []api.Guide{translated}, listGuides(f.Visitor, "q=sucursal"))
}

func TestSavedGuideIsSummarizedInTheReadersLanguage(t *testing.T) {
	f := createFixture(t)
	guide := f.createGuide(servertest.Body{"translation": servertest.Body{"title": "Sacá tu cédula"}, "steps": translatedSteps})
	member := f.CreateMember("Ana")
	member.Put("/me/saved/"+guide.ID.String(), nil).RequireStatus(http.StatusNoContent)

	for language, expected := range map[string][]string{"en": {"Get your cédula", "Choose an office."}, "es": {"Sacá tu cédula", "Elegí una sucursal."}} {
		summary := servertest.Decode[api.PostSummaryPage](member.WithHeader("Accept-Language", language).Get("/me/saved"), http.StatusOK).Items[0]
		require.Equal(t, expected, []string{summary.Title, summary.Excerpt})
	}
}

func TestEditOfAStaleVersionIsRefused(t *testing.T) {
	f := createFixture(t)
	guide := f.createGuide(nil)
	f.updateGuide(guide, servertest.Body{"title": "First moderator's title", "version": guide.Version})
	response := f.moderator.Patch(buildPath(guide), servertest.Body{"title": "Second moderator's title", "version": guide.Version})
	response.RequireProblem(http.StatusConflict, "guide_changed")
}

func TestStatusChangeWithAVersionIsNotAnEdit(t *testing.T) {
	f := createFixture(t)
	guide := f.createGuide(nil)

	f.updateGuide(guide, servertest.Body{"status": "draft", "version": guide.Version})

	require.False(t, f.IsPostEdited(guide.ID))
}
