package textsearch

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/database"
)

const changeBatchSize = 5000

// change is a row of search_changes.
type change struct {
	Section    api.PostType
	CountDelta int
	Terms      []int64
	Words      []string
}

// sectionWord is the primary key of search_words.
type sectionWord struct {
	Section api.PostType
	Word    string
}

// UpdateVocabulary applies the committed search_changes rows to search_terms and search_words.
// Calling it periodically bounds the number of changes that a search has to apply itself.
func UpdateVocabulary(ctx context.Context, pool *pgxpool.Pool) error {
	var hasChanges bool
	// max(id) reads the index, where EXISTS would scan the queue's dead rows.
	err := pool.QueryRow(ctx, `SELECT max(id) IS NOT NULL FROM search_changes`).Scan(&hasChanges)
	for err == nil && hasChanges {
		hasChanges, err = database.QueryTransaction(ctx, pool, func(tx pgx.Tx) (bool, error) { return applyChangeBatch(ctx, tx) })
	}
	if err != nil {
		return fmt.Errorf("update search vocabulary: %w", err)
	}
	return nil
}

func applyChangeBatch(ctx context.Context, tx pgx.Tx) (isBatchFull bool, err error) {
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtext('search_changes'))`); err != nil {
		return false, err
	}
	changes, err := database.QueryRows(ctx, tx, pgx.RowToStructByPos[change], `
		DELETE FROM search_changes WHERE id = ANY(ARRAY(SELECT id FROM search_changes ORDER BY id LIMIT $1))
		RETURNING section, count_delta, terms, words`, changeBatchSize)
	if err != nil || len(changes) == 0 {
		return false, err
	}
	deltasByTerm := sumCountDeltas(changes)
	if err := addTermCounts(ctx, tx, deltasByTerm); err != nil {
		return false, err
	}
	if err := addWordCounts(ctx, tx, changes); err != nil {
		return false, err
	}
	maps.DeleteFunc(deltasByTerm, func(_ int64, countDelta int) bool { return countDelta > 0 })
	_, err = tx.Exec(ctx, `DELETE FROM search_terms WHERE id = ANY($1) AND document_count <= 0`, slices.Collect(maps.Keys(deltasByTerm)))
	return len(changes) == changeBatchSize, err
}

func sumCountDeltas(changes []change) map[int64]int {
	deltasByTerm := map[int64]int{}
	for _, pending := range changes {
		deltasByTerm[hashSectionTerm(pending.Section)] += pending.CountDelta
		for _, term := range sortDistinct(pending.Terms) {
			deltasByTerm[term] += pending.CountDelta
		}
	}
	return deltasByTerm
}

func addTermCounts(ctx context.Context, tx pgx.Tx, deltasByTerm map[int64]int) error {
	// In key order, successive lookups read the same index page.
	terms := slices.Sorted(maps.Keys(deltasByTerm))
	countDeltas := make([]int, len(terms))
	for index, term := range terms {
		countDeltas[index] = deltasByTerm[term]
	}
	_, err := tx.Exec(ctx, `
		MERGE INTO search_terms USING unnest($1::bigint[], $2::integer[]) AS changed (id, count_delta) ON search_terms.id = changed.id
		WHEN MATCHED THEN UPDATE SET document_count = document_count + count_delta
		WHEN NOT MATCHED THEN INSERT VALUES (changed.id, count_delta)`, terms, countDeltas)
	return err
}

// addWordCounts computes the stem and the spelling keys only of the words that are new.
func addWordCounts(ctx context.Context, tx pgx.Tx, changes []change) error {
	countsByWord := map[sectionWord]int{}
	for _, pending := range changes {
		for _, word := range pending.Words {
			countsByWord[sectionWord{pending.Section, word}]++
		}
	}
	var sections, words []string
	var useCounts []int
	for key, useCount := range countsByWord {
		sections, words, useCounts = append(sections, string(key.Section)), append(words, key.Word), append(useCounts, useCount)
	}
	newWords, err := database.QueryRows(ctx, tx, pgx.RowToStructByPos[sectionWord], `
		WITH used AS (SELECT * FROM unnest($1::text[], $2::text[], $3::integer[]) AS used (section, word, use_count)),
		updated AS (
			UPDATE search_words SET use_count = search_words.use_count + used.use_count FROM used
			WHERE (search_words.section, search_words.word) = (used.section, used.word) RETURNING used.section, used.word)
		SELECT section, word FROM used EXCEPT SELECT section, word FROM updated`, sections, words, useCounts)
	if err != nil {
		return err
	}
	columns := []string{"section", "word", "term_id", "use_count", "spelling_keys"}
	_, err = tx.CopyFrom(ctx, pgx.Identifier{"search_words"}, columns, pgx.CopyFromSlice(len(newWords), func(index int) ([]any, error) {
		key := newWords[index]
		return []any{key.Section, key.Word, stemWord(key.Word, true).hashTerms(key.Section)[0], countsByWord[key], listSpellingKeys(key.Word)}, nil
	}))
	return err
}
