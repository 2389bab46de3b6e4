// Package question implements questions, their answers and the upvotes of answers.
package question

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/batch"
	"rambla/internal/database"
	"rambla/internal/post"
	"rambla/internal/realtime"
	"rambla/internal/textsearch"
)

// Handler implements the operations with the question tag.
type Handler struct {
	Pool  *pgxpool.Pool
	Reads *database.ReadPipeline
	Posts post.Registry

	answerBatches batch.Collector[answerRequest, *api.Answer]
}

// recordEdit marks target as edited, indexes its new text and publishes event.
func recordEdit(ctx context.Context, tx pgx.Tx, target post.Post, document textsearch.Document, event realtime.Event) error {
	if err := post.MarkEdited(ctx, tx, target.ID); err != nil {
		return err
	}
	if err := textsearch.Index(ctx, tx, document); err != nil {
		return err
	}
	return publishIfPublic(ctx, tx, target.IsPublic, event)
}
