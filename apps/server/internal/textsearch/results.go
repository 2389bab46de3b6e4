package textsearch

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/database"
)

// Hit is a matching post. Score and Coverage are comparable between sections.
type Hit struct {
	ID    uuid.UUID
	Score float64
	// Coverage is the share of the query that the post has, from 0 to 1.
	Coverage float64
	// Excerpt is empty if only the title or the keywords match.
	Excerpt         string
	IsAnswerExcerpt bool
}

// Results is a page of hits, best first.
type Results struct {
	Hits       []Hit
	NextCursor *string
	matcher    *matcher
}

// Find is ListPage for a caller that shows why each post matches.
func Find(ctx context.Context, pool *pgxpool.Pool, query Query, filter database.Filter, cursor *string, limit *int) (Results, error) {
	compiled, err := compileSearch(ctx, pool, query, filter)
	if err != nil {
		return Results{}, err
	}
	matches, nextCursor, err := compiled.findPage(ctx, cursor, limit)
	if err != nil {
		return Results{}, err
	}
	excerpts, err := compiled.loadExcerpts(ctx, matches)
	if err != nil {
		return Results{}, fmt.Errorf("load %d excerpts of %s: %w", len(matches), query.Table, err)
	}
	results := Results{NextCursor: nextCursor, matcher: compiled.matcher}
	for _, found := range matches {
		excerpt := excerpts[found.excerptID]
		results.Hits = append(results.Hits, Hit{
			ID: found.ID, Score: found.Score, Coverage: found.coverage,
			Excerpt: excerpt, IsAnswerExcerpt: excerpt != "" && found.excerptID != found.ID,
		})
	}
	return results, nil
}

// ListHighlights returns the distinct words of texts that match the query, as they are spelled there.
func (r Results) ListHighlights(texts ...string) []string {
	highlights := []string{}
	for _, text := range texts {
		tokens := splitTokens(text)
		content := selectContentTokens(tokens)
		for _, found := range r.matcher.findSubjectOccurrences(encodeField(r.matcher.section, tokens, isEnglish(tokens))) {
			if word := text[content[found.position].start:content[found.position].end]; !slices.Contains(highlights, word) {
				highlights = append(highlights, word)
			}
		}
	}
	return highlights
}

func (s *search) loadExcerpts(ctx context.Context, matches []match) (map[uuid.UUID]string, error) {
	excerpts := map[uuid.UUID]string{}
	if len(matches) == 0 {
		return excerpts, nil
	}
	ids := make([]uuid.UUID, len(matches))
	for index, found := range matches {
		ids[index] = found.excerptID
	}
	rows, _ := s.pool.Query(ctx, `SELECT id, body, body_terms FROM search_documents WHERE id = ANY($1)`, ids)
	var id uuid.UUID
	var body string
	var bodyTerms []int64
	_, err := pgx.ForEachRow(rows, []any{&id, &body, &bodyTerms}, func() error {
		excerpts[id] = s.matcher.buildExcerpt(body, bodyTerms, s.query.Viewer.Language)
		return nil
	})
	return excerpts, err
}
