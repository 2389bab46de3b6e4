// Package news implements the news items that moderators publish.
package news

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/pagination"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

// Handler implements the news routes.
type Handler struct {
	Pool  *pgxpool.Pool
	Reads *database.ReadPipeline
	Posts post.Registry
}

var selectItemsSQL = `
	SELECT news.id, news.headline, news.body, news.language, news.translation, news.image_key, news.city,
		news.created_at, ` + post.MetadataColumns + ` FROM news` + post.BuildJoin("news")

var listQuery = pagination.TimeQuery[api.NewsItem]{
	Table: "news", SelectSQL: selectItemsSQL, ScanRow: scanItem,
	GetKey: func(item api.NewsItem) pagination.TimeKey {
		return pagination.TimeKey{Time: item.PublishedAt, ID: item.ID}
	},
}

// ListNews implements GET /news.
func (h *Handler) ListNews(ctx context.Context, request api.ListNewsRequestObject) (api.ListNewsResponseObject, error) {
	page, err := List(ctx, h.Reads, auth.GetViewer(ctx), request.Params)
	return api.ListNews200JSONResponse(page), err
}

// GetNewsItem implements GET /news/{id}.
func (h *Handler) GetNewsItem(ctx context.Context, request api.GetNewsItemRequestObject) (api.GetNewsItemResponseObject, error) {
	item, err := loadItem(ctx, h.Reads, auth.GetViewer(ctx), request.ID)
	return api.GetNewsItem200JSONResponse(item), err
}

// List returns a page of public news items.
func List(ctx context.Context, reads *database.ReadPipeline, viewer auth.Viewer, params api.ListNewsParams) (api.NewsPage, error) {
	var filter database.Filter
	post.RequirePublic(&filter, viewer)
	database.AddIfSet(&filter, "news.city IS NULL OR news.city =", params.City)
	if textsearch.HasText(params.Q) {
		query := textsearch.Query{Text: *params.Q, Type: api.PostTypeNews, Table: "news", Viewer: viewer}
		items, nextCursor, err := textsearch.ListPage(ctx, reads.Pool, query, filter, params.Cursor, params.Limit, selectItemsSQL, scanItem)
		return api.NewsPage{Items: items, NextCursor: nextCursor}, err
	}
	items, nextCursor, err := listQuery.ListPage(ctx, reads, filter, params.Cursor, params.Limit)
	return api.NewsPage{Items: items, NextCursor: nextCursor}, err
}

func loadItem(ctx context.Context, db database.Querier, viewer auth.Viewer, id uuid.UUID) (api.NewsItem, error) {
	return post.LoadRecord(ctx, db, viewer, api.PostTypeNews, id, selectItemsSQL, scanItem)
}

func scanItem(row pgx.CollectableRow) (api.NewsItem, error) {
	var item api.NewsItem
	var metadata post.Metadata
	err := row.Scan(&item.ID, &item.Headline, &item.Body, &item.Language, &item.Translation, &item.ImageKey, &item.City,
		&item.PublishedAt, &metadata.AuthorID, &metadata.AuthorName, &metadata.HiddenReason)
	item.Author, item.HiddenReason = metadata.BuildAuthor(), metadata.HiddenReason
	item.Status = post.ResolveStatus(metadata, api.NewsStatusPublished)
	return item, err
}
