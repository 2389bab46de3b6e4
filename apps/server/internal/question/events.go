package question

import (
	"context"
	"errors"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/realtime"
)

// BuildEventLoaders returns the loaders of the event types that this package publishes.
// They read as a visitor, so an event holds no hidden text and no viewer's flags.
func BuildEventLoaders() map[string]realtime.Loader {
	return map[string]realtime.Loader{
		string(api.QuestionEventTypeQuestionUpdated): loadQuestionMessage,
		string(api.AnswerEventTypeAnswerCreated):     loadAnswerMessage,
		string(api.AnswerEventTypeAnswerUpdated):     loadAnswerMessage,
	}
}

func buildQuestionEvent(id uuid.UUID) realtime.Event {
	return realtime.Event{Type: string(api.QuestionEventTypeQuestionUpdated), Channel: realtime.Channel{QuestionID: id}, RecordID: id}
}

func buildAnswerEvent(eventType api.AnswerEventType, questionID, answerID uuid.UUID) realtime.Event {
	return realtime.Event{Type: string(eventType), Channel: realtime.Channel{QuestionID: questionID}, RecordID: answerID}
}

// publishIfPublic keeps subscribers from learning of changes to a post after its removal event.
func publishIfPublic(ctx context.Context, tx pgx.Tx, isPublic bool, events ...realtime.Event) error {
	if !isPublic {
		return nil
	}
	return realtime.Publish(ctx, tx, events...)
}

func loadQuestionMessage(ctx context.Context, db database.Querier, event realtime.Event) (realtime.Message, error) {
	question, err := loadQuestion(ctx, db, auth.Viewer{}, event.RecordID)
	if isNotFound(err) {
		removed := api.RemovedQuestion{ID: event.RecordID, Status: api.RemovedQuestionStatusHidden}
		return realtime.Message{Body: api.QuestionRemovalEvent{Type: api.QuestionRemovalEventTypeQuestionUpdated, Question: removed}}, nil
	}
	body := api.QuestionEvent{Type: api.QuestionEventTypeQuestionUpdated, Question: question}
	return realtime.Message{Body: body, AuthorID: getAuthorID(question.Author)}, err
}

func loadAnswerMessage(ctx context.Context, db database.Querier, event realtime.Event) (realtime.Message, error) {
	answer, err := loadAnswer(ctx, db, auth.Viewer{}, event.RecordID)
	if isNotFound(err) {
		removed := api.RemovedAnswer{ID: event.RecordID, QuestionID: event.Channel.QuestionID, Status: api.RemovedAnswerStatusHidden}
		return realtime.Message{Body: api.AnswerRemovalEvent{Type: api.AnswerRemovalEventTypeAnswerUpdated, Answer: removed}}, nil
	}
	body := api.AnswerEvent{Type: api.AnswerEventType(event.Type), Answer: answer}
	return realtime.Message{Body: body, AuthorID: getAuthorID(answer.Author)}, err
}

func isNotFound(err error) bool {
	refusal, ok := errors.AsType[*apierror.Error](err)
	return ok && refusal.Status == http.StatusNotFound
}

func getAuthorID(author *api.Author) *uuid.UUID {
	if author == nil {
		return nil
	}
	return &author.ID
}
