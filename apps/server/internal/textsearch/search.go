package textsearch

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
)

const (
	// A query with at most minExhaustiveLimit matching documents has all of them ranked.
	minExhaustiveLimit   = 150
	recentCandidateLimit = 15
	// A document that has all of minSentenceWordCount or more query words ends the search for partial matches.
	minSentenceWordCount = 4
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

func compileSearch(ctx context.Context, pool *pgxpool.Pool, query Query, filter database.Filter) (*search, error) {
	compiled, err := compileMatcher(ctx, pool, query.Type, query.Text)
	if err != nil {
		return nil, fmt.Errorf("compile search of %s: %w", query.Table, err)
	}
	return &search{pool: pool, query: query, filter: filter, matcher: compiled}, nil
}

// findMatches ranks about candidateLimit documents. isTruncated is true if others may have the whole query too.
func (s *search) findMatches(ctx context.Context, candidateLimit int) (matches []match, isTruncated bool, err error) {
	candidates, isTruncated, err := s.gatherCandidates(ctx, candidateLimit)
	if err != nil {
		return nil, false, fmt.Errorf("search %s: %w", s.query.Table, err)
	}
	return s.matcher.rankCandidates(candidates), isTruncated, nil
}

// gatherCandidates takes the documents that have the whole query, then those that have its rare
// words, and then, if none is a match yet, those that have some of its common words.
func (s *search) gatherCandidates(ctx context.Context, candidateLimit int) (candidates []candidate, isTruncated bool, err error) {
	rareLimit := max(candidateLimit, minExhaustiveLimit)
	rareTerms, isExhaustive := s.matcher.selectRareTerms(rareLimit)
	if !isExhaustive {
		candidates, isTruncated, err = s.runProbes(ctx, s.matcher.planFullProbes(), candidateLimit)
		if err != nil || isTruncated || (len(candidates) > 0 && len(s.matcher.selectRarestWords()) >= minSentenceWordCount) {
			return candidates, isTruncated, err
		}
	}
	if len(rareTerms) > 0 {
		candidates, err = s.appendCandidates(ctx, candidates, probe{termGroups: [][]int64{rareTerms}}, rareLimit)
	}
	if err == nil && !isExhaustive && len(s.matcher.rankCandidates(candidates)) == 0 {
		candidates, _, err = s.runProbes(ctx, s.matcher.planRelaxedProbes(), candidateLimit)
	}
	return candidates, false, err
}

// runProbes stops once the probes have returned half of candidateLimit: later ones find worse matches.
func (s *search) runProbes(ctx context.Context, probes []probe, candidateLimit int) (candidates []candidate, isTruncated bool, err error) {
	for index, current := range probes {
		if candidates, err = s.appendCandidates(ctx, candidates, current, candidateLimit); err != nil {
			return nil, false, err
		}
		if len(candidates) >= candidateLimit {
			// An index scan returns the oldest rows first, so the limit has cut off the newest.
			current.isRecentOnly = true
			candidates, err = s.appendCandidates(ctx, candidates, current, recentCandidateLimit)
			return candidates, true, err
		}
		if len(candidates) >= candidateLimit/2 && index < len(probes)-1 {
			return candidates, true, nil
		}
	}
	return candidates, false, nil
}
