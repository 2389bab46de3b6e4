package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
)

// loadItems adds each entry's preview, open reports and member history.
func (h *Handler) loadItems(ctx context.Context, entries []entry) ([]api.ModerationItem, error) {
	var targetIDs, subjectIDs []uuid.UUID
	for _, e := range entries {
		targetIDs = append(targetIDs, e.ID)
		if e.SubjectID != nil {
			subjectIDs = append(subjectIDs, *e.SubjectID)
		}
	}
	previews, err := h.loadPreviews(ctx, targetIDs)
	if err != nil {
		return nil, err
	}
	reports, err := loadOpenReports(ctx, h.Pool, targetIDs)
	if err != nil {
		return nil, fmt.Errorf("load open reports: %w", err)
	}
	histories, err := loadHistories(ctx, h.Pool, subjectIDs)
	if err != nil {
		return nil, fmt.Errorf("load member histories: %w", err)
	}
	items := make([]api.ModerationItem, len(entries))
	for index, e := range entries {
		item := api.ModerationItem{
			ID: e.ID, TargetType: e.TargetType, CreatedAt: e.Time,
			Post: previews[e.ID], Reports: append([]api.Report{}, reports[e.ID]...),
		}
		item.IsAutoHidden = item.Post != nil && item.Post.HiddenReason != nil && len(item.Reports) > 0
		if e.SubjectID != nil {
			item.Member = histories[*e.SubjectID]
		}
		items[index] = item
	}
	return items, nil
}

// loadPreviews has no value for a member or a deleted post.
func (h *Handler) loadPreviews(ctx context.Context, targetIDs []uuid.UUID) (map[uuid.UUID]*api.PostSummary, error) {
	summaries, err := h.Posts.LoadSummaries(ctx, h.Pool, auth.GetViewer(ctx), targetIDs)
	previews := map[uuid.UUID]*api.PostSummary{}
	for _, summary := range summaries {
		previews[summary.ID] = &summary
	}
	return previews, err
}

func loadOpenReports(ctx context.Context, db database.Querier, targetIDs []uuid.UUID) (map[uuid.UUID][]api.Report, error) {
	reports, err := database.QueryRows(ctx, db, pgx.RowToStructByName[api.Report],
		`SELECT `+reportColumns+` FROM reports WHERE target_id = ANY($1) AND resolved_at IS NULL ORDER BY created_at`, targetIDs)
	reportsByTarget := map[uuid.UUID][]api.Report{}
	for _, report := range reports {
		reportsByTarget[report.TargetID] = append(reportsByTarget[report.TargetID], report)
	}
	return reportsByTarget, err
}

func loadHistories(ctx context.Context, db database.Querier, userIDs []uuid.UUID) (map[uuid.UUID]*api.MemberHistory, error) {
	histories, err := database.QueryRows(ctx, db, pgx.RowToStructByName[api.MemberHistory], `
		SELECT id, coalesce(display_name, '') AS display_name, role, banned, created_at,
			(SELECT count(*) FROM posts WHERE author_id = users.id) AS post_count,
			(SELECT count(DISTINCT target_id) FROM reports WHERE subject_id = users.id) AS reported_count,
			(SELECT count(DISTINCT target_id) FROM moderation_log WHERE subject_id = users.id AND action = 'hide') AS hidden_count
		FROM users WHERE id = ANY($1)`, userIDs)
	historiesByID := map[uuid.UUID]*api.MemberHistory{}
	for _, history := range histories {
		historiesByID[history.ID] = &history
	}
	return historiesByID, err
}
