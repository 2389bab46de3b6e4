package textsearch

import (
	"context"
	"fmt"
	"slices"
	"strings"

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
	terms, countDeltas := sumCountDeltas(changes)
	var batch pgx.Batch
	batch.Queue(`
		INSERT INTO search_terms SELECT * FROM unnest($1::bigint[], $2::integer[])
		ON CONFLICT (id) DO UPDATE SET document_count = search_terms.document_count + excluded.document_count`, terms, countDeltas)
	queueWordUpsert(&batch, changes)
	batch.Queue(`DELETE FROM search_terms WHERE id IN (SELECT unnest($1::bigint[])) AND document_count <= 0`, terms)
	return len(changes) == changeBatchSize, tx.SendBatch(ctx, &batch).Close()
}

func sumCountDeltas(changes []change) (terms []int64, countDeltas []int) {
	deltasByTerm := map[int64]int{}
	for _, pending := range changes {
		deltasByTerm[hashSectionTerm(pending.Section)] += pending.CountDelta
		slices.Sort(pending.Terms)
		for _, term := range slices.Compact(pending.Terms) {
			deltasByTerm[term] += pending.CountDelta
		}
	}
	for term, countDelta := range deltasByTerm {
		terms, countDeltas = append(terms, term), append(countDeltas, countDelta)
	}
	return terms, countDeltas
}

func queueWordUpsert(batch *pgx.Batch, changes []change) {
	type sectionWord struct {
		section api.PostType
		word    string
	}
	countsByWord := map[sectionWord]int{}
	for _, pending := range changes {
		for _, word := range pending.Words {
			countsByWord[sectionWord{pending.Section, word}]++
		}
	}
	var sections, words, spellingKeys []string
	var terms []int64
	var useCounts []int
	for key, useCount := range countsByWord {
		sections = append(sections, string(key.section))
		words = append(words, key.word)
		terms = append(terms, stemWord(key.word, true).hashTerms(key.section)[0])
		useCounts = append(useCounts, useCount)
		spellingKeys = append(spellingKeys, strings.Join(listSpellingKeys(key.word), " "))
	}
	batch.Queue(`
		INSERT INTO search_words (section, word, term_id, use_count, spelling_keys)
		SELECT section, word, term_id, use_count, string_to_array(spelling_keys, ' ')
		FROM unnest($1::text[], $2::text[], $3::bigint[], $4::bigint[], $5::text[]) AS added (section, word, term_id, use_count, spelling_keys)
		ON CONFLICT (section, word) DO UPDATE SET use_count = search_words.use_count + excluded.use_count`,
		sections, words, terms, useCounts, spellingKeys)
}
