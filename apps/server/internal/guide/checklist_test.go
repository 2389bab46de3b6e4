package guide_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

func completeStep(member *servertest.Client, stepID uuid.UUID) {
	member.Patch("/me/checklist", servertest.Body{"completedStepIds": []uuid.UUID{stepID}}).RequireStatus(http.StatusOK)
}

func listCompletedSteps(member *servertest.Client) []uuid.UUID {
	return servertest.Decode[api.ChecklistProgress](member.Get("/me/checklist"), http.StatusOK).CompletedStepIds
}

// startGuide returns a guide and a member who has completed its first step.
func (f fixture) startGuide() (api.Guide, *servertest.Client) {
	guide, member := f.createGuide(nil), f.CreateMember("Ana")
	completeStep(member, guide.Steps[0].ID)
	return guide, member
}

func TestCompletionsFromSeparateRequestsAreMerged(t *testing.T) {
	guide, member := createFixture(t).startGuide()

	completeStep(member, guide.Steps[1].ID)
	completeStep(member, guide.Steps[1].ID)

	require.ElementsMatch(t, []uuid.UUID{guide.Steps[0].ID, guide.Steps[1].ID}, listCompletedSteps(member))
}

func TestReopeningAffectsOnlyThatMember(t *testing.T) {
	f := createFixture(t)
	guide, member := f.startGuide()
	otherMember := f.CreateMember("Tom")
	completeStep(otherMember, guide.Steps[0].ID)

	member.Patch("/me/checklist", servertest.Body{"reopenedStepIds": []uuid.UUID{guide.Steps[0].ID}}).RequireStatus(http.StatusOK)

	require.Empty(t, listCompletedSteps(member))
	require.Len(t, listCompletedSteps(otherMember), 1)
}

func TestProgressSurvivesRewordingAndReordering(t *testing.T) {
	f := createFixture(t)
	guide, member := f.startGuide()
	guide.Steps[0].Title = "Book online"

	edited := f.updateGuide(guide, servertest.Body{"steps": []any{servertest.Body{"title": "Pay", "body": "At Abitab."}, guide.Steps[1], guide.Steps[0]}})

	require.Equal(t, "Book online", edited.Steps[2].Title)
	require.Equal(t, []uuid.UUID{edited.Steps[2].ID}, listCompletedSteps(member))
}

func TestCompletionIsKeptWhileTheGuideIsADraft(t *testing.T) {
	f := createFixture(t)
	guide, member := f.startGuide()
	f.updateGuide(guide, servertest.Body{"status": "draft"})

	completeStep(member, guide.Steps[1].ID)

	require.Len(t, listCompletedSteps(member), 2)
}

func TestStepsOfADeletedGuideAreIgnored(t *testing.T) {
	f := createFixture(t)
	guide, member := f.startGuide()
	f.moderator.Delete(buildPath(guide)).RequireStatus(http.StatusNoContent)

	completeStep(member, guide.Steps[1].ID)

	require.Empty(t, listCompletedSteps(member))
}

func TestDataExportNamesCompletedSteps(t *testing.T) {
	_, member := createFixture(t).startGuide()

	require.Contains(t, string(member.Get("/me/export").Body), `"stepTitle":"Book"`)
}

func TestDataExportHasNoTextOfADraft(t *testing.T) {
	f := createFixture(t)
	guide, member := f.startGuide()
	guide.Steps[0].Title = "Unreviewed step"
	f.updateGuide(guide, servertest.Body{"status": "draft", "title": "Unreviewed guide", "steps": guide.Steps})

	export := string(member.Get("/me/export").Body)

	require.Contains(t, export, guide.Steps[0].ID.String())
	require.NotContains(t, export, "Unreviewed")
}
