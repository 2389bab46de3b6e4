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

const indexDocumentSQL = `
	WITH change AS (
		INSERT INTO search_changes (section, count_delta, terms, words)
		VALUES ($2, 1, $3::bigint[] || $4::bigint[] || $5::bigint[], $7)
	)
	INSERT INTO search_documents (id, result_id, section, title_terms, keyword_terms, body_terms, body)
	VALUES ($1, (SELECT coalesce(parent_id, id) FROM posts WHERE id = $1), $2, $3, $4, $5, $6)
	ON CONFLICT (id) DO UPDATE SET title_terms = $3, keyword_terms = $4, body_terms = $5, body = $6`

// Index adds or replaces the text of existing posts. An answer counts toward its question.
// Visibility is checked when searching, and deleting a post deletes its document.
func Index(ctx context.Context, db database.Querier, documents ...Document) error {
	var batch pgx.Batch
	for _, document := range documents {
		section := document.Type
		if section == api.PostTypeAnswer {
			section = api.PostTypeQuestion
		}
		title, keywords, body := splitTokens(document.Title), splitTokens(strings.Join(document.Keywords, " ")), splitTokens(document.Body)
		tokens := slices.Concat(title, keywords, body)
		isEnglishText := isEnglish(tokens)
		batch.Queue(indexDocumentSQL, document.ID, section,
			encodeField(section, title, isEnglishText), encodeField(section, keywords, true), encodeField(section, body, isEnglishText),
			document.Body, listVocabularyWords(tokens))
	}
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
	slices.Sort(words)
	return slices.Compact(words)
}
