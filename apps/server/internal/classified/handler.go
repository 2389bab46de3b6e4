// Package classified implements the ads in which members sell or give away goods.
package classified

import (
	"context"
	"reflect"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

// Handler implements the classified operations.
type Handler struct {
	Pool  *pgxpool.Pool
	Reads *database.ReadPipeline
	Posts post.Registry
}

// GetClassified implements GET /classifieds/{id}.
func (h *Handler) GetClassified(ctx context.Context, request api.GetClassifiedRequestObject) (api.GetClassifiedResponseObject, error) {
	ad, err := loadClassified(ctx, h.Reads, auth.GetViewer(ctx), request.ID)
	return api.GetClassified200JSONResponse(ad), err
}

// CreateClassified implements POST /classifieds.
func (h *Handler) CreateClassified(ctx context.Context, request api.CreateClassifiedRequestObject) (api.CreateClassifiedResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	newContent, err := buildContent(*request.Body)
	if err != nil {
		return nil, err
	}
	input := post.Input{
		Type: api.PostTypeClassified, AuthorID: viewer.ID, IsPublished: true,
		IdempotencyKey: request.Params.IdempotencyKey, RequestBody: request.Body,
	}
	ad, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Classified, error) {
		id, err := post.Insert(ctx, tx, input, func(id uuid.UUID) error { return saveContent(ctx, tx, viewer, id, newContent) })
		if err != nil {
			return api.Classified{}, err
		}
		return loadClassified(ctx, tx, viewer, id)
	})
	return api.CreateClassified201JSONResponse(ad), err
}

// UpdateClassified implements PATCH /classifieds/{id}.
func (h *Handler) UpdateClassified(ctx context.Context, request api.UpdateClassifiedRequestObject) (api.UpdateClassifiedResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	ad, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Classified, error) {
		if err := editClassified(ctx, tx, viewer, request.ID, *request.Body); err != nil {
			return api.Classified{}, err
		}
		return loadClassified(ctx, tx, viewer, request.ID)
	})
	return api.UpdateClassified200JSONResponse(ad), err
}

// DeleteClassified implements DELETE /classifieds/{id}.
func (h *Handler) DeleteClassified(ctx context.Context, request api.DeleteClassifiedRequestObject) (api.DeleteClassifiedResponseObject, error) {
	return api.DeleteClassified204Response{}, h.Posts.DeleteOwned(ctx, h.Pool, auth.GetViewer(ctx), api.PostTypeClassified, request.ID)
}

func editClassified(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, id uuid.UUID, patch api.ClassifiedPatch) error {
	if _, err := post.LockOwned(ctx, tx, viewer, api.PostTypeClassified, id); err != nil {
		return err
	}
	if patch.Status != nil {
		if err := setStatus(ctx, tx, id, *patch.Status); err != nil {
			return err
		}
	}
	stored, err := loadClassified(ctx, tx, viewer, id)
	if err != nil {
		return err
	}
	oldContent := extractContent(stored)
	newContent, err := applyPatch(oldContent, patch)
	if err != nil || reflect.DeepEqual(newContent, oldContent) {
		return err
	}
	if err := saveContent(ctx, tx, viewer, id, newContent); err != nil {
		return err
	}
	return post.MarkEdited(ctx, tx, id)
}
