package guide_test

import (
	"encoding/json"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"rambla/internal/api"
	"rambla/internal/guide"
	"rambla/internal/servertest"
)

const starterGuideCount = 12

func TestConcurrentInstancesInsertEachStarterGuideOnceAsADraft(t *testing.T) {
	f := createFixture(t)
	var group errgroup.Group
	for range 4 {
		group.Go(func() error { return guide.InsertStarterGuides(t.Context(), f.Pool) })
	}
	require.NoError(t, group.Wait())

	require.Len(t, listGuides(f.moderator, "status=draft"), starterGuideCount)
	require.Empty(t, listGuides(f.Visitor, ""))
}

func TestDeletedStarterGuideIsNotInsertedAgain(t *testing.T) {
	f := createFixture(t)
	require.NoError(t, guide.InsertStarterGuides(t.Context(), f.Pool))
	drafts := listGuides(f.moderator, "status=draft")
	f.moderator.Delete(buildPath(drafts[0])).RequireStatus(http.StatusNoContent)

	require.NoError(t, guide.InsertStarterGuides(t.Context(), f.Pool))

	require.Equal(t, drafts[1:], listGuides(f.moderator, "status=draft"))
}

func TestEveryStarterGuideIsValidBilingualAndLinked(t *testing.T) {
	f := createFixture(t)
	paths, err := filepath.Glob("starter/*.json")
	require.NoError(t, err)
	require.Len(t, paths, starterGuideCount)

	for _, path := range paths {
		inputJSON, err := os.ReadFile(path)
		require.NoError(t, err)
		created := servertest.Decode[api.Guide](f.moderator.Post("/guides", json.RawMessage(inputJSON)), http.StatusCreated)

		require.NotNil(t, created.Translation, path)
		require.NotEqual(t, api.GuidePhaseNone, created.Phase, path)
		for _, step := range created.Steps {
			require.NotEmpty(t, step.Agency, step.Title)
			require.Regexp(t, `^https://[a-z.]+\.uy(/|$)`, *step.Website, step.Title)
		}
	}
}
