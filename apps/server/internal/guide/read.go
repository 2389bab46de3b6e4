// Package guide implements the step-by-step guides and members' progress through them.
package guide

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

// Handler implements the guide and checklist routes.
type Handler struct {
	Pool  *pgxpool.Pool
	Posts post.Registry
}

var selectGuidesSQL = `
	SELECT guides.id, guides.topic, guides.title, guides.summary, guides.language, guides.translation, guides.steps,
		guides.phase, guides.audience, guides.related_question_ids, guides.last_reviewed_at, guides.created_at, guides.version,
		CASE WHEN posts.is_published THEN 'published' ELSE 'draft' END, ` + post.MetadataColumns + `
	FROM guides` + post.BuildJoin("guides")

var listQuery = pagination.TimeQuery[api.Guide]{
	Table: "guides", SelectSQL: selectGuidesSQL, IsOldestFirst: true, ScanRow: scanGuide,
	GetKey: func(guide api.Guide) pagination.TimeKey {
		return pagination.TimeKey{Time: guide.CreatedAt, ID: guide.ID}
	},
}

// ListGuides implements GET /guides.
func (h *Handler) ListGuides(ctx context.Context, request api.ListGuidesRequestObject) (api.ListGuidesResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	page, err := listGuides(ctx, h.Pool, viewer, request.Params)
	if err != nil {
		return nil, err
	}
	err = h.resolveRelatedQuestions(ctx, h.Pool, viewer, page.Items)
	return api.ListGuides200JSONResponse(page), err
}

// GetGuide implements GET /guides/{id}.
func (h *Handler) GetGuide(ctx context.Context, request api.GetGuideRequestObject) (api.GetGuideResponseObject, error) {
	guide, err := h.loadGuide(ctx, h.Pool, auth.GetViewer(ctx), request.ID)
	return api.GetGuide200JSONResponse(guide), err
}

func listGuides(ctx context.Context, pool *pgxpool.Pool, viewer auth.Viewer, params api.ListGuidesParams) (api.GuidePage, error) {
	var filter database.Filter
	if params.Status != nil && *params.Status == api.GuideInputStatusDraft {
		filter.Add("NOT posts.is_published")
		post.RequireVisible(&filter, viewer)
	} else {
		post.RequirePublic(&filter, viewer)
	}
	database.AddIfSet(&filter, "guides.topic =", params.Topic)
	if textsearch.HasText(params.Q) {
		query := textsearch.Query{Text: *params.Q, Type: api.PostTypeGuide, Table: "guides", Viewer: viewer}
		items, nextCursor, err := textsearch.ListPage(ctx, pool, query, filter, params.Cursor, params.Limit, selectGuidesSQL, scanGuide)
		return api.GuidePage{Items: items, NextCursor: nextCursor}, err
	}
	items, nextCursor, err := listQuery.ListPage(ctx, pool, filter, params.Cursor, params.Limit)
	return api.GuidePage{Items: items, NextCursor: nextCursor}, err
}

func (h *Handler) loadGuide(ctx context.Context, db database.Querier, viewer auth.Viewer, id uuid.UUID) (api.Guide, error) {
	guide, err := post.LoadRecord(ctx, db, viewer, api.PostTypeGuide, id, selectGuidesSQL, scanGuide)
	if err != nil {
		return api.Guide{}, err
	}
	guides := []api.Guide{guide}
	err = h.resolveRelatedQuestions(ctx, db, viewer, guides)
	return guides[0], err
}

// resolveRelatedQuestions fills RelatedQuestions in place, and removes the IDs of the questions that
// the viewer may not open.
func (h *Handler) resolveRelatedQuestions(ctx context.Context, db database.Querier, viewer auth.Viewer, guides []api.Guide) error {
	var questionIDs []uuid.UUID
	for _, guide := range guides {
		questionIDs = append(questionIDs, guide.RelatedQuestionIds...)
	}
	if len(questionIDs) == 0 {
		return nil
	}
	questions, err := h.Posts.LoadSummaries(ctx, db, viewer, questionIDs)
	if err != nil {
		return err
	}
	questionsByID := make(map[uuid.UUID]api.PostSummary, len(questions))
	for _, question := range questions {
		questionsByID[question.ID] = question
	}
	for index := range guides {
		guide, visibleIDs := &guides[index], []uuid.UUID{}
		for _, id := range guide.RelatedQuestionIds {
			if question, ok := questionsByID[id]; ok {
				visibleIDs = append(visibleIDs, id)
				guide.RelatedQuestions = append(guide.RelatedQuestions, question)
			}
		}
		guide.RelatedQuestionIds = visibleIDs
	}
	return nil
}

func scanGuide(row pgx.CollectableRow) (api.Guide, error) {
	guide := api.Guide{RelatedQuestions: []api.PostSummary{}}
	var metadata post.Metadata
	err := row.Scan(&guide.ID, &guide.Topic, &guide.Title, &guide.Summary, &guide.Language, &guide.Translation, &guide.Steps,
		&guide.Phase, &guide.Audience, &guide.RelatedQuestionIds, &guide.LastReviewedAt, &guide.CreatedAt, &guide.Version,
		&guide.Status, &metadata.AuthorID, &metadata.AuthorName, &metadata.HiddenReason)
	guide.Author, guide.HiddenReason = metadata.BuildAuthor(), metadata.HiddenReason
	guide.Status = post.ResolveStatus(metadata, guide.Status)
	return guide, err
}
