package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"rambla/internal/api"
	"rambla/internal/database/databasetest"
	"rambla/internal/servertest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

// fixture is a server with a moderator and one member's active ad.
type fixture struct {
	*servertest.Server
	moderator, owner *servertest.Client
	adID             uuid.UUID
	adPath           string
}

func createFixture(t *testing.T) fixture {
	server := servertest.Start(t)
	f := fixture{Server: server, moderator: server.CreateModerator("Martín"), owner: server.CreateMember("Rocco")}
	f.adID = f.createAd()
	f.adPath = "/classifieds/" + f.adID.String()
	return f
}

func (f fixture) createAd() uuid.UUID {
	return f.owner.CreateClassified(nil).ID
}

func (f fixture) createQuestion(asker *servertest.Client) uuid.UUID {
	return asker.CreateRecord("/questions", servertest.Body{"title": "Cuenta en el BROU", "topic": "banks", "city": "montevideo"})
}

func (f fixture) createProvider() uuid.UUID {
	return f.owner.CreateRecord("/providers", servertest.BuildProviderBody())
}

func sendReport(reporter *servertest.Client, targetType string, targetID uuid.UUID) *servertest.Response {
	return reporter.Post("/reports", servertest.Body{"targetType": targetType, "targetId": targetID, "reason": "scam"})
}

// addReports has reportCount new members report the target, and returns them.
func (f fixture) addReports(targetType string, targetID uuid.UUID, reportCount int) []*servertest.Client {
	reporters := make([]*servertest.Client, reportCount)
	for index := range reporters {
		reporters[index] = f.CreateMember("Reporter")
		sendReport(reporters[index], targetType, targetID).RequireStatus(http.StatusCreated)
	}
	return reporters
}

// applyAction returns whether the action changed anything.
func (f fixture) applyAction(action string, targetID uuid.UUID) bool {
	response := f.moderator.Post("/moderation/actions", servertest.Body{"action": action, "targetId": targetID})
	return servertest.Decode[api.ModerationActionResult](response, http.StatusOK).Changed
}

func (f fixture) listItems(path string) []api.ModerationItem {
	return servertest.Decode[api.ModerationItemPage](f.moderator.Get(path), http.StatusOK).Items
}

func (f fixture) listLog() []api.ModerationLogEntry {
	return servertest.Decode[api.ModerationLogPage](f.moderator.Get("/moderation/log"), http.StatusOK).Items
}

type postState struct {
	Status       string
	HiddenReason string
}

func getState(client *servertest.Client, path string) postState {
	return servertest.Decode[postState](client.Get(path), http.StatusOK)
}
