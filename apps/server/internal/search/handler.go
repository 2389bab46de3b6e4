// Package search serves the search across all sections.
package search

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

// Handler implements the search operation.
type Handler struct {
	Pool  *pgxpool.Pool
	Posts post.Registry
}

type sectionResults struct {
	searchType api.SearchType
	textsearch.Results
}

// SearchPosts implements GET /search.
func (h *Handler) SearchPosts(ctx context.Context, request api.SearchPostsRequestObject) (api.SearchPostsResponseObject, error) {
	viewer, selected := auth.GetViewer(ctx), selectSections(request.Params.Type)
	if request.Params.Cursor != nil && len(selected) != 1 {
		return nil, apierror.NewInvalidField("cursor", "invalid", "requires exactly one type")
	}
	found, err := h.searchSections(ctx, viewer, selected, request.Params)
	if err != nil {
		return nil, err
	}
	page := api.SearchPage{Items: []api.SearchHit{}, TruncatedTypes: []api.SearchType{}}
	for _, results := range found {
		if page.Items, err = h.appendHits(ctx, page.Items, viewer, results); err != nil {
			return nil, err
		}
		if results.NextCursor != nil {
			page.TruncatedTypes = append(page.TruncatedTypes, results.searchType)
		}
		if len(selected) == 1 {
			page.NextCursor = results.NextCursor
		}
	}
	return api.SearchPosts200JSONResponse(page), nil
}

// searchSections returns the sections that have hits, best first. It omits a section whose best hit
// has much less of the query than the best hit of all.
func (h *Handler) searchSections(ctx context.Context, viewer auth.Viewer, selected []section, params api.SearchPostsParams) ([]sectionResults, error) {
	if !textsearch.HasText(params.Q) {
		return nil, nil
	}
	var found []sectionResults
	bestCoverage := 0.0
	for _, current := range selected {
		query := textsearch.Query{Text: *params.Q, Type: api.PostType(current.searchType), Table: current.table, Viewer: viewer}
		results, err := textsearch.Find(ctx, h.Pool, query, current.buildFilter(viewer, params.City), params.Cursor, params.Limit)
		if err != nil {
			return nil, err
		}
		if len(results.Hits) > 0 {
			found = append(found, sectionResults{current.searchType, results})
			bestCoverage = max(bestCoverage, results.Hits[0].Coverage)
		}
	}
	slices.SortStableFunc(found, func(a, b sectionResults) int { return cmp.Compare(b.Hits[0].Score, a.Hits[0].Score) })
	return slices.DeleteFunc(found, func(results sectionResults) bool {
		return !textsearch.IsComparableCoverage(results.Hits[0].Coverage, bestCoverage)
	}), nil
}

func (h *Handler) appendHits(ctx context.Context, items []api.SearchHit, viewer auth.Viewer, results sectionResults) ([]api.SearchHit, error) {
	ids := make([]uuid.UUID, len(results.Hits))
	for index, hit := range results.Hits {
		ids[index] = hit.ID
	}
	summaries, err := h.Posts.LoadSummaries(ctx, h.Pool, viewer, ids)
	for _, summary := range summaries {
		hit := results.Hits[slices.Index(ids, summary.ID)]
		excerpt := cmp.Or(hit.Excerpt, summary.Excerpt)
		items = append(items, api.SearchHit{
			ID: hit.ID, Type: results.searchType, Post: summary, Excerpt: excerpt,
			IsAnswerExcerpt: hit.IsAnswerExcerpt, Highlights: results.ListHighlights(summary.Title, excerpt),
		})
	}
	return items, err
}
