package question

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/post"
)

// createAnswerBatch stores the answers of requests in one transaction. The result has nil for each
// request that lockAcceptable skips, and for each retry. No viewer may have BlockedIDs.
func (h *Handler) createAnswerBatch(ctx context.Context, requests []answerRequest) ([]*api.Answer, error) {
	return database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) ([]*api.Answer, error) {
		results := make([]*api.Answer, len(requests))
		requestIndexes, err := lockAcceptable(ctx, tx, requests)
		if err != nil || len(requestIndexes) == 0 {
			return results, err
		}
		var inputs []post.Input
		for _, requestIndex := range requestIndexes {
			inputs = append(inputs, requests[requestIndex].input)
		}
		ids, err := post.InsertAll(ctx, tx, inputs)
		if err != nil {
			return nil, err
		}
		var answers []*api.Answer
		for inputIndex, requestIndex := range requestIndexes {
			if id := ids[inputIndex]; id != uuid.Nil {
				results[requestIndex] = requests[requestIndex].buildAnswer(id)
				answers = append(answers, results[requestIndex])
			}
		}
		return results, insertAnswers(ctx, tx, answers)
	})
}

// lockAcceptable returns the indexes of the requests that are certain to be accepted, and locks
// their questions and authors. It skips a request whose rows are locked, so that a slow
// transaction on one thread or account does not delay the others.
func lockAcceptable(ctx context.Context, tx pgx.Tx, requests []answerRequest) ([]int, error) {
	var questionIDs, authorIDs []uuid.UUID
	for _, request := range requests {
		questionIDs, authorIDs = append(questionIDs, *request.input.ParentID), append(authorIDs, request.viewer.ID)
	}
	// The first subquery hides the arrays' length from the planner, which then keeps one plan.
	lockedIndexes, err := database.QueryRows(ctx, tx, pgx.RowTo[int], `
		SELECT ordinal - 1 FROM unnest((SELECT $1::uuid[]), $2::uuid[]) WITH ORDINALITY AS request (question_id, user_id, ordinal),
		LATERAL (SELECT FROM users WHERE id = user_id FOR KEY SHARE SKIP LOCKED) AS author,
		LATERAL (
			SELECT FROM posts JOIN questions USING (id) WHERE id = question_id AND is_public AND NOT is_closed
			FOR NO KEY UPDATE SKIP LOCKED) AS question`, questionIDs, authorIDs)
	if err != nil {
		return nil, fmt.Errorf("lock %d questions: %w", len(questionIDs), err)
	}
	return lockedIndexes, nil
}
