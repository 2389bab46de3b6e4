package textsearch

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/oapi-codegen/nullable"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/pagination"
)

// The first pages of a list rank quickCandidateLimit documents. Later pages, counts and maps rank
// deepCandidateLimit.
const (
	quickCandidateLimit = 120
	deepCandidateLimit  = 5000
)

// Query is a text search in one list.
type Query struct {
	Text string
	Type api.PostType
	// Table is the typed table of Type. A filter's conditions may name it and posts.
	Table  string
	Viewer auth.Viewer
}

// search is a compiled Query and the filter that its results must pass.
type search struct {
	pool    *pgxpool.Pool
	query   Query
	filter  database.Filter
	matcher *matcher
}

// rankKey is the sort key of a list ordered by relevance.
type rankKey struct {
	// IsDeep is true for a match that only deepCandidateLimit finds. These follow all others.
	IsDeep bool      `json:"d"`
	Score  float64   `json:"s"`
	ID     uuid.UUID `json:"i"`
}

// HasText reports whether a q parameter asks for a search.
func HasText(text *string) bool {
	return text != nil && strings.TrimSpace(*text) != ""
}

// ListPage returns a page of the posts that pass filter and match query, best match first.
// selectSQL selects from query.Table joined to posts, and has no WHERE clause.
func ListPage[Item any](
	ctx context.Context, pool *pgxpool.Pool, query Query, filter database.Filter,
	cursor *string, limit *int, selectSQL string, scanRow pgx.RowToFunc[Item],
) ([]Item, nullable.Nullable[string], error) {
	compiled, err := compileSearch(ctx, pool, query, filter)
	if err != nil {
		return nil, nil, err
	}
	matches, nextCursor, err := compiled.findPage(ctx, cursor, limit)
	if err != nil || len(matches) == 0 {
		return []Item{}, nextCursor, err
	}
	idArray := requireIDs(&filter, matches)
	items, err := database.QueryRows(ctx, pool, scanRow,
		selectSQL+filter.BuildWhere()+"ORDER BY array_position("+idArray+", posts.id)", filter.Arguments...)
	if err != nil {
		return nil, nil, fmt.Errorf("load %d matches from %s: %w", len(matches), query.Table, err)
	}
	return items, nextCursor, nil
}

// RequireMatch restricts filter to the posts that match query, for a count, a map or a list with
// its own order. filter must have its other conditions already, except a cursor's.
func RequireMatch(ctx context.Context, pool *pgxpool.Pool, query Query, filter *database.Filter) error {
	compiled, err := compileSearch(ctx, pool, query, *filter)
	if err != nil {
		return err
	}
	matches, _, err := compiled.findMatches(ctx, deepCandidateLimit)
	if err != nil {
		return fmt.Errorf("search %s: %w", query.Table, err)
	}
	requireIDs(filter, matches)
	return nil
}

func compileSearch(ctx context.Context, pool *pgxpool.Pool, query Query, filter database.Filter) (*search, error) {
	compiled, err := compileMatcher(ctx, pool, query.Type, query.Text)
	if err != nil {
		return nil, fmt.Errorf("compile search of %s: %w", query.Table, err)
	}
	return &search{pool: pool, query: query, filter: filter, matcher: compiled}, nil
}

// requireIDs restricts filter to matches and returns the SQL expression for their IDs.
func requireIDs(filter *database.Filter, matches []match) string {
	ids := make([]uuid.UUID, len(matches))
	for index, found := range matches {
		ids[index] = found.ID
	}
	idArray := "(SELECT " + filter.Bind(ids) + "::uuid[])::uuid[]"
	filter.Add("posts.id = ANY(" + idArray + ")")
	return idArray
}

func (s *search) findPage(ctx context.Context, cursor *string, limit *int) ([]match, nullable.Nullable[string], error) {
	page, err := pagination.Parse[rankKey](cursor, limit)
	if err != nil {
		return nil, nil, err
	}
	matches, isTruncated, err := s.findMatches(ctx, quickCandidateLimit)
	if err == nil && isTruncated && len(skipThrough(matches, page.After)) <= page.Limit {
		matches, err = s.appendDeepMatches(ctx, matches)
	}
	if err != nil {
		return nil, nil, fmt.Errorf("search %s: %w", s.query.Table, err)
	}
	matches, nextCursor := pagination.Trim(page, skipThrough(matches, page.After), func(found match) rankKey { return found.rankKey })
	return matches, nextCursor, nil
}

func (s *search) appendDeepMatches(ctx context.Context, quickMatches []match) ([]match, error) {
	deepMatches, _, err := s.findMatches(ctx, deepCandidateLimit)
	matches := quickMatches
	for _, found := range deepMatches {
		if findMatchIndex(quickMatches, found.ID) < 0 {
			found.IsDeep = true
			matches = append(matches, found)
		}
	}
	return matches, err
}

// skipThrough returns the matches that follow key. Every new post shifts the scores slightly, so
// the key's score is used only if its post no longer matches.
func skipThrough(matches []match, key *rankKey) []match {
	if key == nil {
		return matches
	}
	if index := findMatchIndex(matches, key.ID); index >= 0 {
		return matches[index+1:]
	}
	index, _ := slices.BinarySearchFunc(matches, match{rankKey: *key}, compareMatches)
	return matches[index:]
}

func findMatchIndex(matches []match, id uuid.UUID) int {
	return slices.IndexFunc(matches, func(found match) bool { return found.ID == id })
}
