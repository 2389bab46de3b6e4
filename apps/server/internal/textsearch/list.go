package textsearch

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/database"
	"rambla/internal/pagination"
)

// candidateLimits has the size of each window of a list. A window adds the matches that the
// smaller ones lack, and is searched only when a page reaches it.
var candidateLimits = []int{60, 500, 5000}

// rankKey is the sort key of a list ordered by relevance.
type rankKey struct {
	// Window is an index of candidateLimits.
	Window int       `json:"w"`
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
) ([]Item, *string, error) {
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
	matches, _, err := compiled.findMatches(ctx, slices.Max(candidateLimits))
	if err != nil {
		return err
	}
	requireIDs(filter, matches)
	return nil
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

func (s *search) findPage(ctx context.Context, cursor *string, limit *int) ([]match, *string, error) {
	page, err := pagination.Parse[rankKey](cursor, limit)
	if err != nil {
		return nil, nil, err
	}
	var matches []match
	isListed := map[uuid.UUID]bool{}
	for window, candidateLimit := range candidateLimits {
		windowMatches, isTruncated, err := s.findMatches(ctx, candidateLimit)
		if err != nil {
			return nil, nil, err
		}
		for _, found := range windowMatches {
			if !isListed[found.ID] {
				found.Window, isListed[found.ID] = window, true
				matches = append(matches, found)
			}
		}
		if !isTruncated || len(skipThrough(matches, page.After)) > page.Limit {
			break
		}
	}
	matches, nextCursor := pagination.Trim(page, skipThrough(matches, page.After), func(found match) rankKey { return found.rankKey })
	return matches, nextCursor, nil
}

// skipThrough returns the matches that follow key. Every new post shifts the scores slightly, so
// the key's score is used only if its post no longer matches.
func skipThrough(matches []match, key *rankKey) []match {
	if key == nil {
		return matches
	}
	if index := slices.IndexFunc(matches, func(found match) bool { return found.ID == key.ID }); index >= 0 {
		return matches[index+1:]
	}
	index, _ := slices.BinarySearchFunc(matches, match{rankKey: *key}, compareMatches)
	return matches[index:]
}
