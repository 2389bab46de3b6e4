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

const recentPostCount = 300

var placeholderPattern = regexp.MustCompile(`\$\d+`)

// candidate is a row of search_documents.
type candidate struct {
	id, resultID                        uuid.UUID
	isAccepted                          bool
	titleTerms, keywordTerms, bodyTerms []int64
}

// appendCandidates adds at most rowLimit documents that current selects and candidates lacks.
func (s *search) appendCandidates(ctx context.Context, candidates []candidate, current probe, rowLimit int) ([]candidate, error) {
	sql, arguments := s.buildProbeSQL(candidates, current, rowLimit)
	// The planner cannot estimate how soon a probe reaches its LIMIT, and would hash every public post for a filtered list.
	rows, _ := database.WithPlanner(s.pool, database.IndexJoins).Query(ctx, sql, arguments...)
	return pgx.AppendRows(candidates, rows, scanCandidate)
}

func scanCandidate(row pgx.CollectableRow) (found candidate, err error) {
	err = row.Scan(&found.id, &found.resultID, &found.isAccepted, &found.titleTerms, &found.keywordTerms, &found.bodyTerms)
	return found, err
}

// buildProbeSQL applies the list's filter and the visibility of answers before rowLimit.
func (s *search) buildProbeSQL(candidates []candidate, current probe, rowLimit int) (sql string, arguments []any) {
	var filter, answerFilter database.Filter
	source, column := "search_documents", "(document.title_terms || document.keyword_terms || document.body_terms)"
	if current.isRecentOnly {
		source = "(SELECT * FROM search_documents WHERE section = " + filter.Bind(s.query.Type) +
			" AND id = result_id ORDER BY id DESC LIMIT " + strconv.Itoa(recentPostCount) + ")"
	}
	if current.isTitleOnly {
		column = "document.title_terms"
		filter.Add("document.id = document.result_id") // The predicate of the title index.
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
	return "SELECT id, result_id, is_accepted, title_terms, keyword_terms, body_terms FROM " + source + " AS document" +
		filter.BuildWhere() + "LIMIT " + strconv.Itoa(rowLimit), filter.Arguments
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
