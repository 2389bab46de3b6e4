package question

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/database"
	"rambla/internal/realtime"
)

const (
	maxInactiveDays = 90
	// closingBatchSize bounds how many questions one transaction locks.
	closingBatchSize = 1000
)

// CloseInactive closes the questions that have had no activity for maxInactiveDays.
func (h *Handler) CloseInactive(ctx context.Context) error {
	for {
		closedCount, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (int64, error) { return closeBatch(ctx, tx) })
		if err != nil || closedCount < closingBatchSize {
			return err
		}
	}
}

func closeBatch(ctx context.Context, tx pgx.Tx) (int64, error) {
	// A locked question is being written to, and is left for the next run.
	rows, _ := tx.Query(ctx, `
		WITH inactive AS MATERIALIZED (
			SELECT id FROM questions
			WHERE status IN ('open', 'answered') AND updated_at <= now() - make_interval(days => $1)
			LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED)
		UPDATE questions SET is_closed = true FROM inactive JOIN posts USING (id)
		WHERE questions.id = inactive.id
		RETURNING questions.id, posts.is_public`, maxInactiveDays, closingBatchSize)
	var id uuid.UUID
	var isPublic bool
	var events []realtime.Event
	result, err := pgx.ForEachRow(rows, []any{&id, &isPublic}, func() error {
		if isPublic {
			events = append(events, buildQuestionEvent(id))
		}
		return nil
	})
	if err != nil {
		return 0, fmt.Errorf("close inactive questions: %w", err)
	}
	return result.RowsAffected(), realtime.Publish(ctx, tx, events...)
}
