package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"rambla/internal/api"
	"rambla/internal/database/databasetest"
	"rambla/internal/servertest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

type body = servertest.Body

// fixture is a server with one open question.
type fixture struct {
	*servertest.Server
	asker, answerer, moderator *servertest.Client
	questionID                 uuid.UUID
}

func createFixture(t *testing.T) fixture {
	server := servertest.Start(t)
	f := fixture{Server: server, asker: server.CreateMember("Ana"), answerer: server.CreateMember("Lucía"), moderator: server.CreateModerator("Martín")}
	f.questionID = f.createQuestion("banks", "montevideo")
	f.WaitForDispatch()
	return f
}

func (f fixture) createQuestion(topic, city string) uuid.UUID {
	return f.asker.CreateRecord("/questions", body{"title": "Cuenta en el BROU", "topic": topic, "city": city})
}

func (f fixture) createAnswer(author *servertest.Client) uuid.UUID {
	return author.CreateRecord("/questions/"+f.questionID.String()+"/answers", body{"body": "Con la cédula."})
}

func updateSettings(client *servertest.Client, patch body) {
	client.Patch("/me/notification-settings", patch).RequireStatus(http.StatusOK)
}

func listKinds(client *servertest.Client) []string {
	var kinds []string
	for _, item := range client.ListNotifications() {
		kinds = append(kinds, string(item.Kind))
	}
	return kinds
}

func (f fixture) countUnread(client *servertest.Client) int {
	f.WaitForDispatch()
	return servertest.Decode[api.NotificationCount](client.Get("/me/notifications/count"), http.StatusOK).UnreadCount
}
