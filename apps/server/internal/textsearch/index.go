// Package textsearch indexes posts and finds them by Spanish or English text.
// docs/search.md describes the matching and ranking rules.
package textsearch

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
)

// termsPerWord is the number of elements that one word takes in a *_terms column.
const termsPerWord = 2

// Document is the searchable text of a post.
type Document struct {
	ID    uuid.UUID
	Type  api.PostType
	Title string
	Body  string
	// Keywords are labels, such as a category value or a neighborhood.
	Keywords []string
}

// documentRow is a row of the JSON argument of indexDocumentsSQL.
type documentRow struct {
	ID           uuid.UUID    `json:"id"`
	Section      api.PostType `json:"section"`
	TitleTerms   []int64      `json:"title_terms"`
	KeywordTerms []int64      `json:"keyword_terms"`
	BodyTerms    []int64      `json:"body_terms"`
	Body         string       `json:"body"`
	Words        []string     `json:"words"`
}

const indexDocumentsSQL = `
	WITH document AS (
		SELECT * FROM json_to_recordset($1) AS document (
			id uuid, section text, title_terms bigint[], keyword_terms bigint[], body_terms bigint[], body text, words text[])
	), change AS (
		INSERT INTO search_changes (section, count_delta, terms, words)
		SELECT section, 1, title_terms || keyword_terms || body_terms, words FROM document
	)
	INSERT INTO search_documents (id, result_id, section, title_terms, keyword_terms, body_terms, body)
	SELECT id, (SELECT coalesce(parent_id, id) FROM posts WHERE id = document.id), section, title_terms, keyword_terms, body_terms, body
	FROM document
	ON CONFLICT (id) DO UPDATE SET (title_terms, keyword_terms, body_terms, body) =
		(excluded.title_terms, excluded.keyword_terms, excluded.body_terms, excluded.body)`

// Index adds or replaces the text of existing posts. An answer counts toward its question.
// Visibility is checked when searching, and deleting a post deletes its document.
func Index(ctx context.Context, db database.Querier, documents ...Document) error {
	rows := make([]documentRow, len(documents))
	for index, document := range documents {
		rows[index] = encodeDocument(document)
	}
	var batch pgx.Batch
	batch.Queue(indexDocumentsSQL, rows)
	if err := database.SendBeforeCommit(ctx, db, &batch); err != nil {
		return fmt.Errorf("index %d documents: %w", len(documents), err)
	}
	return nil
}

// SetAcceptedAnswer makes answerID weigh more than the question's other answers. nil clears it.
func SetAcceptedAnswer(ctx context.Context, db database.Querier, questionID uuid.UUID, answerID *uuid.UUID) error {
	_, err := db.Exec(ctx, `
		UPDATE search_documents SET is_accepted = (id IS NOT DISTINCT FROM $2)
		WHERE id = $2 OR (result_id = $1 AND is_accepted)`, questionID, answerID)
	if err != nil {
		return fmt.Errorf("index the accepted answer of question %s: %w", questionID, err)
	}
	return nil
}

// FlushPendingEntries merges the pending lists of the GIN indexes, which every search reads in
// full. Merging many documents at once costs far less than merging each as it is written.
func FlushPendingEntries(ctx context.Context, db database.Querier) error {
	_, err := db.Exec(ctx, `SELECT gin_clean_pending_list('search_documents_title_idx'), gin_clean_pending_list('search_documents_text_idx')`)
	if err != nil {
		return fmt.Errorf("flush pending lists of search_documents: %w", err)
	}
	return nil
}

func encodeDocument(document Document) documentRow {
	section := document.Type
	if section == api.PostTypeAnswer {
		section = api.PostTypeQuestion
	}
	title, keywords, body := splitTokens(document.Title), splitTokens(strings.Join(document.Keywords, " ")), splitTokens(document.Body)
	tokens := slices.Concat(title, keywords, body)
	isEnglishText := isEnglish(tokens)
	return documentRow{
		ID: document.ID, Section: section, Body: document.Body, Words: listVocabularyWords(tokens),
		TitleTerms:   encodeField(section, title, isEnglishText),
		KeywordTerms: encodeField(section, keywords, true),
		BodyTerms:    encodeField(section, body, isEnglishText),
	}
}

// encodeField returns the value of a *_terms column.
func encodeField(section api.PostType, tokens []token, isEnglishText bool) []int64 {
	terms := make([]int64, 0, len(tokens)*termsPerWord)
	for _, content := range selectContentTokens(tokens) {
		wordTerms := stemWord(content.word, isEnglishText).hashTerms(section)
		terms = append(terms, wordTerms[:]...)
	}
	return terms
}

// listVocabularyWords omits numbers, which are neither completed nor corrected.
func listVocabularyWords(tokens []token) []string {
	words := make([]string, 0, len(tokens))
	for _, content := range selectContentTokens(tokens) {
		if isAlphabetic(content.word) {
			words = append(words, content.word)
		}
	}
	return sortDistinct(words)
}
