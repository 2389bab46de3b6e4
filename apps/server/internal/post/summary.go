package post

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
)

type summaryHeader struct {
	ID        uuid.UUID
	Type      api.PostType
	ParentID  *uuid.UUID
	CreatedAt time.Time
	// IsParentRestricted is true if the parent is neither public nor by the viewer.
	IsParentRestricted bool
	Metadata
}

// LoadSummaries returns the summaries of the posts in ids that the viewer may open, in that order.
func (r Registry) LoadSummaries(ctx context.Context, db database.Querier, viewer auth.Viewer, ids []uuid.UUID) ([]api.PostSummary, error) {
	headers, err := loadSummaryHeaders(ctx, db, viewer, ids)
	if err != nil {
		return nil, fmt.Errorf("load %d posts: %w", len(ids), err)
	}
	idsByType := map[api.PostType][]uuid.UUID{}
	for _, header := range headers {
		idsByType[header.Type] = append(idsByType[header.Type], header.ID)
	}
	summariesByID := map[uuid.UUID]api.PostSummary{}
	for postType, typeIDs := range idsByType {
		typeSummaries, err := r[postType].LoadSummaries(ctx, db, viewer.Language, typeIDs)
		if err != nil {
			return nil, fmt.Errorf("load %s summaries: %w", postType, err)
		}
		for _, summary := range typeSummaries {
			summariesByID[summary.ID] = summary
		}
	}
	summaries := make([]api.PostSummary, 0, len(headers))
	for _, header := range headers {
		// A post deleted between the two queries has no summary.
		if summary, ok := summariesByID[header.ID]; ok {
			summary.Type, summary.ParentID, summary.CreatedAt = header.Type, header.ParentID, header.CreatedAt
			summary.Author, summary.HiddenReason = header.BuildAuthor(), header.HiddenReason
			summary.Status = ResolveStatus(header.Metadata, summary.Status)
			if header.IsParentRestricted && !viewer.IsModerator {
				summary.Title, summary.Category, summary.City = "", nil, nil // These come from the parent.
			}
			summaries = append(summaries, summary)
		}
	}
	return summaries, nil
}

func loadSummaryHeaders(ctx context.Context, db database.Querier, viewer auth.Viewer, ids []uuid.UUID) ([]summaryHeader, error) {
	var filter database.Filter
	idArray := filter.Bind(ids)
	filter.Add("posts.id = ANY(" + idArray + ")")
	RequireVisible(&filter, viewer)
	isParentRestricted := "NOT posts.is_parent_public AND " + filter.Bind(viewer.ID) +
		" IS DISTINCT FROM (SELECT author_id FROM posts AS parent WHERE parent.id = posts.parent_id)"
	return database.QueryRows(ctx, db, pgx.RowToStructByPos[summaryHeader], `
		SELECT posts.id, posts.type, posts.parent_id, posts.created_at, `+isParentRestricted+`, `+MetadataColumns+`
		FROM posts LEFT JOIN users AS authors ON authors.id = posts.author_id`+
		filter.BuildWhere()+"ORDER BY array_position("+idArray+", posts.id)", filter.Arguments...)
}
