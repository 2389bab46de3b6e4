package question_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"rambla/internal/api"
	"rambla/internal/database/databasetest"
	"rambla/internal/post"
	"rambla/internal/question"
	"rambla/internal/servertest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

var registry = post.Registry{api.PostTypeQuestion: question.ContentType{}, api.PostTypeAnswer: question.AnswerContentType{}}

// fixture is a server with two members and one question by asker.
type fixture struct {
	*servertest.Server
	t               *testing.T
	asker, answerer *servertest.Client
	question        api.Question
	questionPath    string
}

func createFixture(t *testing.T) fixture {
	server := servertest.Start(t)
	asker := server.CreateMember("Tom")
	created := createQuestion(asker, nil)
	return fixture{server, t, asker, server.CreateMember("Lucía"), created, "/questions/" + created.ID.String()}
}

func buildQuestionInput(overrides servertest.Body) servertest.Body {
	input := servertest.Body{"title": "Can I open a bank account?", "body": "We land in March.", "topic": "banks", "city": "montevideo"}
	maps.Copy(input, overrides)
	return input
}

func createQuestion(author *servertest.Client, overrides servertest.Body) api.Question {
	return servertest.Decode[api.Question](author.Post("/questions", buildQuestionInput(overrides)), http.StatusCreated)
}

func buildAnswerPath(id uuid.UUID) string { return "/answers/" + id.String() }

func addUpvote(voter *servertest.Client, answerID uuid.UUID) api.Answer {
	return servertest.Decode[api.Answer](voter.Put(buildAnswerPath(answerID)+"/upvote", nil), http.StatusOK)
}

func getAnswer(viewer *servertest.Client, id uuid.UUID) api.Answer {
	return servertest.Decode[api.Answer](viewer.Get(buildAnswerPath(id)), http.StatusOK)
}

// listIDs returns the IDs on every page of the list at path.
func listIDs(viewer *servertest.Client, path string) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range servertest.ListAllItems[struct{ ID uuid.UUID }](viewer, path) {
		ids = append(ids, item.ID)
	}
	return ids
}

func (f fixture) getQuestion() api.Question {
	return servertest.Decode[api.Question](f.asker.Get(f.questionPath), http.StatusOK)
}

func (f fixture) postAnswer(author *servertest.Client, body string) *servertest.Response {
	return author.Post(f.questionPath+"/answers", servertest.Body{"body": body})
}

func (f fixture) createAnswer(body string) api.Answer {
	return servertest.Decode[api.Answer](f.postAnswer(f.answerer, body), http.StatusCreated)
}

func (f fixture) listAnswerIDs(viewer *servertest.Client) []uuid.UUID {
	return listIDs(viewer, f.questionPath+"/answers")
}

func (f fixture) putAcceptedAnswer(member *servertest.Client, answerID uuid.UUID) *servertest.Response {
	return member.Put(f.questionPath+"/accepted-answer", servertest.Body{"answerId": answerID})
}

func (f fixture) acceptAnswer(answerID uuid.UUID) api.Question {
	return servertest.Decode[api.Question](f.putAcceptedAnswer(f.asker, answerID), http.StatusOK)
}

func (f fixture) blockMember(blocker, blocked *servertest.Client) {
	f.Exec(`INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2)`, blocker.UserID, blocked.UserID)
}

func (f fixture) setHidden(id uuid.UUID, isHidden bool) {
	action := "restore"
	if isHidden {
		action = "hide"
	}
	f.CreateModerator("Martín").Moderate(action, id)
}
