package guide

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
)

// GetChecklistProgress implements GET /me/checklist.
func (h *Handler) GetChecklistProgress(ctx context.Context, _ api.GetChecklistProgressRequestObject) (api.GetChecklistProgressResponseObject, error) {
	progress, err := loadProgress(ctx, h.Pool, auth.GetViewer(ctx).ID)
	return api.GetChecklistProgress200JSONResponse(progress), err
}

// UpdateChecklistProgress implements PATCH /me/checklist.
func (h *Handler) UpdateChecklistProgress(ctx context.Context, request api.UpdateChecklistProgressRequestObject) (api.UpdateChecklistProgressResponseObject, error) {
	userID := auth.GetViewer(ctx).ID
	progress, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.ChecklistProgress, error) {
		// Unpublished guides count too: a step completed offline can arrive while its guide is being revised.
		_, err := tx.Exec(ctx, `
			INSERT INTO completed_steps (user_id, step_id, guide_id)
			SELECT $1, steps.id, guides.id FROM guides, jsonb_to_recordset(guides.steps) AS steps (id uuid)
			WHERE steps.id = ANY($2) FOR KEY SHARE OF guides
			ON CONFLICT DO NOTHING`, userID, request.Body.CompletedStepIds)
		if err != nil {
			return api.ChecklistProgress{}, fmt.Errorf("complete steps of user %s: %w", userID, err)
		}
		_, err = tx.Exec(ctx, `DELETE FROM completed_steps WHERE user_id = $1 AND step_id = ANY($2)`, userID, request.Body.ReopenedStepIds)
		if err != nil {
			return api.ChecklistProgress{}, fmt.Errorf("reopen steps of user %s: %w", userID, err)
		}
		return loadProgress(ctx, tx, userID)
	})
	return api.UpdateChecklistProgress200JSONResponse(progress), err
}

func loadProgress(ctx context.Context, db database.Querier, userID uuid.UUID) (api.ChecklistProgress, error) {
	stepIDs, err := database.QueryRows(ctx, db, pgx.RowTo[uuid.UUID], `SELECT step_id FROM completed_steps WHERE user_id = $1 ORDER BY step_id`, userID)
	if err != nil {
		return api.ChecklistProgress{}, fmt.Errorf("load completed steps of user %s: %w", userID, err)
	}
	return api.ChecklistProgress{CompletedStepIds: stepIDs}, nil
}
