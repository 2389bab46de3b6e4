package fault_test

import (
	"net/http"
	"os"
	"os/exec"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/database/databasetest"
	"rambla/internal/servertest"
)

const deploymentPagePath = "../../../../docs/deployment.md"

// runDocumentedCommands runs the first sh block under a heading of the deployment page.
func (d deployment) runDocumentedCommands(heading, workingDirectory string) {
	page, err := os.ReadFile(deploymentPagePath)
	require.NoError(d.t, err)
	match := regexp.MustCompile("(?s)\n" + heading + "\n.*?```sh\n(.*?)```").FindSubmatch(page)
	require.NotNil(d.t, match, "%s has no sh block under %q", deploymentPagePath, heading)
	command := exec.CommandContext(d.t.Context(), "sh", "-euc", string(match[1]))
	command.Dir = workingDirectory
	command.Env = append(os.Environ(), "DATABASE_URL="+d.databaseURL.String(), "PHOTO_DIRECTORY="+d.photoDirectory)
	output, err := command.CombinedOutput()
	require.NoError(d.t, err, "%s", output)
}

// createContent returns the paths at which the moderator reads it.
func createContent(moderator, member *servertest.Client) []string {
	thread, photoKey := createThread(moderator), member.UploadPhoto()
	moderator.Put(thread.path+"/accepted-answer", servertest.Body{"answerId": thread.createAnswer(member)}).RequireStatus(http.StatusOK)
	providerID := member.CreateRecord("/providers", servertest.BuildProviderBody())
	moderator.Moderate("verify", providerID)
	reviewsPath := "/providers/" + providerID.String() + "/reviews"
	moderator.CreateRecord(reviewsPath, servertest.Body{"stars": 5})
	listingID := member.CreateRecord("/listings", servertest.BuildListingBody(photoKey))
	moderator.Put("/me/saved/"+listingID.String(), nil).RequireStatus(http.StatusNoContent)
	member.CreateClassified(nil)
	member.CreateRecord("/events", servertest.BuildEventBody())
	moderator.CreateRecord("/news", servertest.BuildNewsBody())
	moderator.CreateRecord("/guides", servertest.BuildGuideBody())
	return []string{
		"/me", "/me/saved", "/me/notifications", "/moderation/log", "/home", "/search?q=pocitos",
		"/questions", thread.answersPath, "/providers", reviewsPath, "/classifieds", "/events", "/news", "/guides", "/guides?status=draft",
		"/listings?sort=distance&lat=-34.9&lng=-56.16", "/listings/" + listingID.String(), "/photos/" + photoKey, "/photos/" + photoKey + "?width=320",
	}
}

func TestDocumentedBackupRestoresIntoAnEmptyServer(t *testing.T) {
	source, target := createDeployment(t), createDeploymentOnPool(t, databasetest.OpenScratch(t))
	_, err := target.pool.Exec(t.Context(), `DROP SCHEMA public CASCADE; CREATE SCHEMA public`)
	require.NoError(t, err)
	server := source.startProcess()
	moderator := server.CreateModerator("Martín")
	paths := createContent(moderator, server.CreateMember("Ana"))
	server.WaitForDispatch()

	backupDirectory := t.TempDir()
	source.runDocumentedCommands("## Backup", backupDirectory)
	target.runDocumentedCommands("## Restore", backupDirectory)

	restoredModerator := target.startProcess().reconnectClient(t, moderator)
	for _, path := range paths {
		restored := restoredModerator.Get(path)
		restored.RequireStatus(http.StatusOK)
		require.NotContains(t, string(restored.Body), `"items":[]`, path)
		require.Equal(t, string(moderator.Get(path).Body), string(restored.Body), path)
	}
	createThread(restoredModerator)
}
