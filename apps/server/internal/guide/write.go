package guide

import (
	"context"
	"fmt"
	"reflect"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

// CreateGuide implements POST /guides.
func (h *Handler) CreateGuide(ctx context.Context, request api.CreateGuideRequestObject) (api.CreateGuideResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	guide, err := buildGuide(*request.Body, viewer.Language)
	if err != nil {
		return nil, err
	}
	if err := h.validateRelatedQuestions(ctx, viewer, request.Body.RelatedQuestionIds); err != nil {
		return nil, err
	}
	postInput := post.Input{AuthorID: viewer.ID, IdempotencyKey: request.Params.IdempotencyKey, RequestBody: request.Body}
	created, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Guide, error) {
		id, err := insertGuide(ctx, tx, postInput, guide)
		if err != nil {
			return api.Guide{}, err
		}
		return h.loadGuide(ctx, tx, viewer, id)
	})
	return api.CreateGuide201JSONResponse(created), err
}

// UpdateGuide implements PATCH /guides/{id}.
func (h *Handler) UpdateGuide(ctx context.Context, request api.UpdateGuideRequestObject) (api.UpdateGuideResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	if err := h.validateRelatedQuestions(ctx, viewer, request.Body.RelatedQuestionIds); err != nil {
		return nil, err
	}
	updated, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Guide, error) {
		if err := updateGuide(ctx, tx, viewer, request.ID, *request.Body); err != nil {
			return api.Guide{}, err
		}
		return h.loadGuide(ctx, tx, viewer, request.ID)
	})
	return api.UpdateGuide200JSONResponse(updated), err
}

// MarkGuideReviewed implements PUT /guides/{id}/reviewed.
func (h *Handler) MarkGuideReviewed(ctx context.Context, request api.MarkGuideReviewedRequestObject) (api.MarkGuideReviewedResponseObject, error) {
	result, err := h.Pool.Exec(ctx, `UPDATE guides SET last_reviewed_at = now() WHERE id = $1`, request.ID)
	if err != nil {
		return nil, fmt.Errorf("mark guide %s reviewed: %w", request.ID, err)
	}
	if result.RowsAffected() == 0 {
		return nil, apierror.NewNotFound("guide", request.ID)
	}
	return api.MarkGuideReviewed204Response{}, nil
}

// DeleteGuide implements DELETE /guides/{id}.
func (h *Handler) DeleteGuide(ctx context.Context, request api.DeleteGuideRequestObject) (api.DeleteGuideResponseObject, error) {
	return api.DeleteGuide204Response{}, h.Posts.DeleteOwned(ctx, h.Pool, auth.GetViewer(ctx), api.PostTypeGuide, request.ID)
}

func (h *Handler) validateRelatedQuestions(ctx context.Context, viewer auth.Viewer, ids *[]uuid.UUID) error {
	if ids == nil {
		return nil
	}
	summaries, err := h.Posts.LoadSummaries(ctx, h.Pool, viewer, *ids)
	if err != nil {
		return err
	}
	isOtherType := func(summary api.PostSummary) bool { return summary.Type != api.PostTypeQuestion }
	if len(summaries) != len(*ids) || slices.ContainsFunc(summaries, isOtherType) {
		return apierror.NewInvalidField("relatedQuestionIds", "question_missing", "each ID must belong to an existing question")
	}
	return nil
}

func insertGuide(ctx context.Context, tx pgx.Tx, postInput post.Input, guide api.Guide) (uuid.UUID, error) {
	postInput.Type, postInput.IsPublished = api.PostTypeGuide, guide.Status == api.GuideStatusPublished
	return post.Insert(ctx, tx, postInput, func(id uuid.UUID) error {
		guide.ID = id
		return storeGuide(ctx, tx, guide)
	})
}

func updateGuide(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, id uuid.UUID, patch api.GuidePatch) error {
	if _, err := post.LockOwned(ctx, tx, viewer, api.PostTypeGuide, id); err != nil {
		return err
	}
	guide, err := post.LoadRecord(ctx, tx, viewer, api.PostTypeGuide, id, selectGuidesSQL, scanGuide)
	if err != nil {
		return err
	}
	if patch.Version != nil && *patch.Version != guide.Version {
		return apierror.NewConflict("guide_changed", "guide %s is at version %d, not %d", id, guide.Version, *patch.Version)
	}
	if guide, err = applyPatch(guide, patch); err != nil {
		return err
	}
	if patch.Status != nil {
		if err := post.SetPublished(ctx, tx, id, *patch.Status == api.GuideInputStatusPublished); err != nil {
			return err
		}
	}
	if isStatusOnly := reflect.DeepEqual(patch, api.GuidePatch{Status: patch.Status, Version: patch.Version}); !isStatusOnly {
		if err := post.MarkEdited(ctx, tx, id); err != nil {
			return err
		}
	}
	return storeGuide(ctx, tx, guide)
}

// storeGuide inserts or updates the typed row and indexes it. The first publication counts as a review.
func storeGuide(ctx context.Context, tx pgx.Tx, guide api.Guide) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO guides (id, topic, title, summary, language, translation, steps, phase, audience, related_question_ids, last_reviewed_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, CASE WHEN $11 THEN now() END)
		ON CONFLICT (id) DO UPDATE SET
			topic = $2, title = $3, summary = $4, language = $5, translation = $6, steps = $7, phase = $8, audience = $9,
			related_question_ids = $10, version = guides.version + 1,
			last_reviewed_at = coalesce(guides.last_reviewed_at, excluded.last_reviewed_at)`,
		guide.ID, guide.Topic, guide.Title, guide.Summary, guide.Language, guide.Translation, guide.Steps,
		guide.Phase, guide.Audience, guide.RelatedQuestionIds, guide.Status == api.GuideStatusPublished)
	if err != nil {
		return fmt.Errorf("store guide %s: %w", guide.ID, err)
	}
	return textsearch.Index(ctx, tx, buildDocument(guide))
}

func buildDocument(guide api.Guide) textsearch.Document {
	titles, paragraphs := []string{guide.Title}, []string{guide.Summary}
	if translation := guide.Translation; translation != nil {
		titles = append(titles, translation.Title)
		paragraphs = append(paragraphs, getOrDefault(translation.Summary, ""))
	}
	for _, step := range guide.Steps {
		paragraphs = append(paragraphs, step.Title, step.Body, step.Agency)
		if translation := step.Translation; translation != nil {
			paragraphs = append(paragraphs, translation.Title, translation.Body)
		}
	}
	return textsearch.Document{
		ID: guide.ID, Type: api.PostTypeGuide, Keywords: []string{string(guide.Topic)},
		Title: strings.Join(titles, "\n"), Body: strings.Join(paragraphs, "\n"),
	}
}
