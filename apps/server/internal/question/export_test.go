package question

import (
	"context"

	"github.com/google/uuid"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/post"
)

// RunAnswerBatch answers each of questionIDs as the author at the same index, in exactly one batch.
func (h *Handler) RunAnswerBatch(ctx context.Context, authorIDs, questionIDs []uuid.UUID) ([]*api.Answer, error) {
	var requests []answerRequest
	for index, authorID := range authorIDs {
		input := post.Input{Type: api.PostTypeAnswer, AuthorID: authorID, ParentID: &questionIDs[index], IsPublished: true}
		requests = append(requests, answerRequest{viewer: auth.Viewer{ID: authorID}, input: input, body: "Yes."})
	}
	return h.createAnswerBatch(ctx, requests)
}
