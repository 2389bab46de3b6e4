package publicpage

import (
	"context"

	"github.com/google/uuid"

	"rambla/internal/api"
)

const maxAnswerCount = 3

func loadQuestion(ctx context.Context, server api.StrictServerInterface, l *locale, id uuid.UUID) (postView, error) {
	question, err := unwrapResponse[api.GetQuestion200JSONResponse](server.GetQuestion(ctx, api.GetQuestionRequestObject{ID: id}))
	if err != nil {
		return postView{}, err
	}
	request := api.ListAnswersRequestObject{ID: id, Params: api.ListAnswersParams{Limit: new(maxAnswerCount)}}
	answers, err := unwrapResponse[api.ListAnswers200JSONResponse](server.ListAnswers(ctx, request))
	if err != nil {
		return postView{}, err
	}
	view := postView{
		Category: l.Translate("Topic." + string(question.Topic)),
		Title:    question.Title,
		Details: []string{
			joinNonEmpty(separator, formatAuthor(l, question.Author), l.formatLocation("", question.City), l.formatDate(question.CreatedAt)),
		},
		Body:           question.Body,
		EntriesHeading: formatAnswersHeading(l, len(answers.Items), question.AnswerCount),
	}
	for _, answer := range answers.Items {
		view.Entries = append(view.Entries, buildAnswerEntry(l, answer, answer.ID == getValue(question.AcceptedAnswerID)))
	}
	return view, nil
}

func formatAnswersHeading(l *locale, shownCount, totalCount int) string {
	switch {
	case shownCount == 0:
		return l.Translate("question.noAnswers")
	case shownCount < totalCount:
		return l.Translate("question.bestAnswers", shownCount, totalCount)
	default:
		return l.formatCount("question.answers", shownCount)
	}
}

func buildAnswerEntry(l *locale, answer api.Answer, isAccepted bool) entry {
	result := entry{Heading: formatAuthor(l, answer.Author), Caption: l.formatDate(answer.CreatedAt), Body: answer.Body}
	if answer.Upvotes > 0 {
		result.Caption += separator + l.formatCount("question.upvotes", answer.Upvotes)
	}
	if isAccepted {
		result.Badges = append(result.Badges, badge{"success", l.Translate("question.accepted")})
	}
	if answer.AuthorIsResident {
		result.Badges = append(result.Badges, badge{"guide", l.Translate("question.resident")})
	}
	return result
}

func formatAuthor(l *locale, author *api.Author) string {
	if author == nil {
		return l.Translate("question.formerMember")
	}
	return author.DisplayName
}
