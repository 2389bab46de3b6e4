package textsearch

import (
	"context"
	"regexp"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/database"
	"rambla/internal/post"
)

const (
	recentPostCount      = 300
	recentCandidateLimit = 20
)

var placeholderPattern = regexp.MustCompile(`\$\d+`)

// candidate is a row of search_documents.
type candidate struct {
	id, resultID                        uuid.UUID
	isAccepted                          bool
	titleTerms, keywordTerms, bodyTerms []int64
}

// findMatches ranks about candidateLimit documents. isTruncated is true if others may match too.
func (s *search) findMatches(ctx context.Context, candidateLimit int) (matches []match, isTruncated bool, err error) {
	for _, probes := range [][]probe{s.matcher.planProbes(candidateLimit), s.matcher.planRelaxedProbes()} {
		candidates, err := s.gatherCandidates(ctx, probes, candidateLimit)
		if err != nil {
			return nil, false, err
		}
		matches, isTruncated = s.matcher.rankCandidates(candidates), isTruncated || len(candidates) >= candidateLimit
		if len(matches) > 0 || s.matcher.sectionSize <= candidateLimit {
			break
		}
	}
	return matches, isTruncated, nil
}

// gatherCandidates runs probes until they have returned candidateLimit documents.
func (s *search) gatherCandidates(ctx context.Context, probes []probe, candidateLimit int) (candidates []candidate, err error) {
	for _, current := range probes {
		if candidates, err = s.appendCandidates(ctx, candidates, current, candidateLimit); err != nil {
			return nil, err
		}
		if len(candidates) >= candidateLimit {
			// An index scan returns the oldest rows first, so the limit has cut off the newest.
			current.isRecentOnly = true
			return s.appendCandidates(ctx, candidates, current, recentCandidateLimit)
		}
	}
	return candidates, nil
}

// appendCandidates applies the list's filter and the visibility of answers before rowLimit.
func (s *search) appendCandidates(ctx context.Context, candidates []candidate, current probe, rowLimit int) ([]candidate, error) {
	var filter, answerFilter database.Filter
	source, column := "search_documents", "(document.title_terms || document.keyword_terms || document.body_terms)"
	if current.isRecentOnly {
		source = "(SELECT * FROM search_documents WHERE section = " + filter.Bind(s.query.Type) +
			" AND id = result_id ORDER BY id DESC LIMIT " + strconv.Itoa(recentPostCount) + ")"
	}
	if current.isTitleOnly {
		column = "document.title_terms"
	}
	// The subqueries hide the values from the planner, which then reuses one plan for every query.
	for _, terms := range current.termGroups {
		filter.Add(column + " && (SELECT " + filter.Bind(terms) + "::bigint[])")
	}
	knownIDs := make([]uuid.UUID, len(candidates))
	for index, known := range candidates {
		knownIDs[index] = known.id
	}
	filter.Add("document.id <> ALL((SELECT " + filter.Bind(knownIDs) + "::uuid[])::uuid[])")
	answerFilter.Add("posts.id = document.id")
	post.RequirePublic(&answerFilter, s.query.Viewer)
	filter.Add("document.id = document.result_id OR (SELECT true FROM posts" + rebindWhere(&filter, answerFilter) + ")")
	listFilter := rebindWhere(&filter, s.filter)
	filter.Add("document.result_id IN (SELECT posts.id FROM " + s.query.Table + post.BuildJoin(s.query.Table) + listFilter + ")")

	rows, _ := s.pool.Query(ctx, `
		SELECT id, result_id, is_accepted, title_terms, keyword_terms, body_terms FROM `+source+" AS document"+
		filter.BuildWhere()+"LIMIT "+strconv.Itoa(rowLimit), filter.Arguments...)
	return pgx.AppendRows(candidates, rows, func(row pgx.CollectableRow) (found candidate, err error) {
		err = row.Scan(&found.id, &found.resultID, &found.isAccepted, &found.titleTerms, &found.keywordTerms, &found.bodyTerms)
		return found, err
	})
}

// rebindWhere returns the WHERE clause of source, with the arguments that it uses bound in target.
func rebindWhere(target *database.Filter, source database.Filter) string {
	placeholders := map[string]string{}
	return placeholderPattern.ReplaceAllStringFunc(source.BuildWhere(), func(placeholder string) string {
		if placeholders[placeholder] == "" {
			number, _ := strconv.Atoi(placeholder[1:])
			placeholders[placeholder] = target.Bind(source.Arguments[number-1])
		}
		return placeholders[placeholder]
	})
}
