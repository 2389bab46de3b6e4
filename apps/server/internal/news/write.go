package news

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/photo"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

// CreateNewsItem implements POST /news.
func (h *Handler) CreateNewsItem(ctx context.Context, request api.CreateNewsItemRequestObject) (api.CreateNewsItemResponseObject, error) {
	viewer, input := auth.GetViewer(ctx), request.Body
	postInput := post.Input{
		Type: api.PostTypeNews, AuthorID: viewer.ID, IsPublished: true,
		IdempotencyKey: request.Params.IdempotencyKey, RequestBody: input,
	}
	item, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.NewsItem, error) {
		id, err := post.Insert(ctx, tx, postInput, func(id uuid.UUID) error { return insertItem(ctx, tx, viewer, id, input) })
		if err != nil {
			return api.NewsItem{}, err
		}
		return loadItem(ctx, tx, viewer, id)
	})
	return api.CreateNewsItem201JSONResponse(item), err
}

// UpdateNewsItem implements PATCH /news/{id}.
func (h *Handler) UpdateNewsItem(ctx context.Context, request api.UpdateNewsItemRequestObject) (api.UpdateNewsItemResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	item, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.NewsItem, error) {
		if err := updateItem(ctx, tx, viewer, request.ID, request.Body); err != nil {
			return api.NewsItem{}, err
		}
		return loadItem(ctx, tx, viewer, request.ID)
	})
	return api.UpdateNewsItem200JSONResponse(item), err
}

// DeleteNewsItem implements DELETE /news/{id}.
func (h *Handler) DeleteNewsItem(ctx context.Context, request api.DeleteNewsItemRequestObject) (api.DeleteNewsItemResponseObject, error) {
	return api.DeleteNewsItem204Response{}, h.Posts.DeleteOwned(ctx, h.Pool, auth.GetViewer(ctx), api.PostTypeNews, request.ID)
}

func insertItem(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, id uuid.UUID, input *api.NewsInput) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO news (id, headline, body, language, translation, image_key, city)
		VALUES ($1, $2, $3, coalesce($4, $5), $6, $7, $8)`,
		id, input.Headline, input.Body, input.Language, viewer.Language,
		database.ToPointer(input.Translation), database.ToPointer(input.ImageKey), database.ToPointer(input.City))
	if err != nil {
		return fmt.Errorf("insert news item %s: %w", id, err)
	}
	return updateImageAndIndex(ctx, tx, viewer, id)
}

func updateItem(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, id uuid.UUID, patch *api.NewsPatch) error {
	if _, err := post.LockOwned(ctx, tx, viewer, api.PostTypeNews, id); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		UPDATE news SET
			headline = coalesce($2, headline),
			body = coalesce($3, body),
			language = coalesce($4, language),
			translation = CASE WHEN $5 THEN $6 ELSE translation END,
			image_key = CASE WHEN $7 THEN $8 ELSE image_key END,
			city = CASE WHEN $9 THEN $10 ELSE city END
		WHERE id = $1`,
		id, patch.Headline, patch.Body, patch.Language,
		patch.Translation.IsSpecified(), database.ToPointer(patch.Translation),
		patch.ImageKey.IsSpecified(), database.ToPointer(patch.ImageKey),
		patch.City.IsSpecified(), database.ToPointer(patch.City))
	if err != nil {
		return fmt.Errorf("update news item %s: %w", id, err)
	}
	if err := post.MarkEdited(ctx, tx, id); err != nil {
		return err
	}
	return updateImageAndIndex(ctx, tx, viewer, id)
}

// updateImageAndIndex makes the attached photo and the search index match the stored item.
func updateImageAndIndex(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, id uuid.UUID) error {
	item, err := loadItem(ctx, tx, viewer, id)
	if err != nil {
		return err
	}
	if err := photo.AttachImage(ctx, tx, viewer, id, "imageKey", item.ImageKey); err != nil {
		return err
	}
	document := textsearch.Document{ID: id, Type: api.PostTypeNews, Title: item.Headline, Body: item.Body}
	if translation := item.Translation; translation != nil {
		document.Title += "\n" + translation.Headline
		document.Body += "\n" + translation.Body
	}
	return textsearch.Index(ctx, tx, document)
}
