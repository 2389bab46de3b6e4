package guide

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

// ContentType implements post.ContentType for guides.
type ContentType struct{ post.NoAggregates }

type exportedStep struct {
	StepID uuid.UUID `json:"stepId"`
	// GuideTitle is nil if the viewer may not open the guide.
	GuideTitle *string `json:"guideTitle"`
	// StepTitle is nil in that case too, and if the step has been removed from the guide.
	StepTitle *string `json:"stepTitle"`
}

// LoadSummaries implements post.ContentType. A guide with no summary is excerpted from its first step.
func (ContentType) LoadSummaries(ctx context.Context, db database.Querier, language api.Language, ids []uuid.UUID) ([]api.PostSummary, error) {
	return database.QueryRows(ctx, db, pgx.RowToStructByNameLax[api.PostSummary], `
		SELECT id, topic AS category, CASE WHEN is_published THEN 'published' ELSE 'draft' END AS status,
			CASE WHEN uses_translation THEN translation ->> 'title' ELSE title END AS title,
			left(CASE WHEN uses_translation
				THEN coalesce(nullif(translation ->> 'summary', ''), steps #>> '{0,translation,body}')
				ELSE coalesce(nullif(summary, ''), steps #>> '{0,body}') END, 200) AS excerpt
		FROM guides JOIN posts USING (id),
			LATERAL (SELECT language <> $2 AND translation IS NOT NULL) AS selection (uses_translation)
		WHERE id = ANY($1)`, ids, language)
}

// ExportRecords implements post.ContentType.
func (ContentType) ExportRecords(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	guides, err := database.QueryRows(ctx, db, scanGuide, selectGuidesSQL+" WHERE posts.author_id = $1 ORDER BY guides.created_at", viewer.ID)
	if err != nil {
		return nil, err
	}
	completedSteps, err := exportCompletedSteps(ctx, db, viewer)
	return map[string]any{"guides": guides, "completedSteps": completedSteps}, err
}

func exportCompletedSteps(ctx context.Context, db database.Querier, viewer auth.Viewer) ([]exportedStep, error) {
	var visibility database.Filter
	post.RequireVisible(&visibility, viewer)
	sql := `
		SELECT step_id, guides.title, steps.title FROM completed_steps
		LEFT JOIN (SELECT guides.* FROM guides JOIN posts USING (id)` + visibility.BuildWhere() + `) AS guides ON guides.id = guide_id
		LEFT JOIN jsonb_to_recordset(guides.steps) AS steps (id uuid, title text) ON steps.id = step_id
		WHERE user_id = ` + visibility.Bind(viewer.ID) + ` ORDER BY guides.created_at, guide_id`
	return database.QueryRows(ctx, db, pgx.RowToStructByPos[exportedStep], sql, visibility.Arguments...)
}
