package account_test

import (
	"testing"

	"github.com/google/uuid"

	"rambla/internal/database/databasetest"
	"rambla/internal/servertest"
)

const memberPhone = "+59899123456"

func TestMain(m *testing.M) { databasetest.Main(m) }

// fixture has the member whose account is exported or deleted, and two other accounts.
type fixture struct {
	*servertest.Server
	t                        *testing.T
	member, other, moderator *servertest.Client
}

func createFixture(t *testing.T) fixture {
	server := servertest.Start(t)
	return fixture{server, t, server.CreateMember("Ana"), server.CreateMember("Tom"), server.CreateModerator("Martín")}
}

// createRecord returns the ID of the new record.
func createRecord(client *servertest.Client, path string, body servertest.Body) string {
	return client.CreateRecord(path, body).String()
}

func createQuestion(client *servertest.Client) string {
	return createRecord(client, "/questions", servertest.BuildQuestionBody())
}

func createAnswer(client *servertest.Client, questionID string) string {
	return createRecord(client, "/questions/"+questionID+"/answers", servertest.BuildAnswerBody())
}

func createProvider(client *servertest.Client) string {
	return createRecord(client, "/providers", servertest.BuildProviderBody())
}

func createReview(client *servertest.Client, providerID string, stars int) string {
	return createRecord(client, "/providers/"+providerID+"/reviews", servertest.Body{"stars": stars})
}

func createListing(client *servertest.Client, photoKey string) string {
	return createRecord(client, "/listings", servertest.Body{
		"dealType": "rent", "kind": "apartment", "price": 900, "currency": "USD", "photoKeys": []string{photoKey},
		"city": "montevideo", "address": "Av. Brasil 2800", "lat": -34.9, "lng": -56.15,
		"contactEmail": client.Email, "contactPhone": memberPhone,
	})
}

func createClassified(client *servertest.Client) string {
	return createRecord(client, "/classifieds", servertest.Body{
		"title": "Sofa", "category": "furniture", "condition": "used", "city": "montevideo",
		"contactEmail": client.Email, "contactPhone": memberPhone,
	})
}

func createEvent(client *servertest.Client) string {
	return createRecord(client, "/events", servertest.BuildEventBody())
}

func createNews(client *servertest.Client) string {
	return createRecord(client, "/news", servertest.BuildNewsBody())
}

func createGuide(client *servertest.Client) string {
	return createRecord(client, "/guides", servertest.BuildGuideBody())
}

func applyAction(moderator *servertest.Client, action, targetID string) {
	moderator.Moderate(action, uuid.MustParse(targetID))
}

func (f fixture) createActiveProvider(client *servertest.Client) string {
	providerID := createProvider(client)
	applyAction(f.moderator, "approve", providerID)
	return providerID
}
