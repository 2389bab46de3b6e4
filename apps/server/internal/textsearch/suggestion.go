package textsearch

import (
	"context"
	"unicode"

	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
)

const (
	// A prefix with at most maxSpecificCompletionCount completions identifies the intended word.
	maxSpecificCompletionCount = 6
	minSpecificPrefixLength    = 4
	specificCompletionWeight   = 0.9
	// ambiguousCompletionWeight applies to other prefixes, and to a prefix that is itself a word.
	ambiguousCompletionWeight = 0.5
	// Readings below minTranslatedWeight are not expanded to their synonyms.
	minTranslatedWeight = 0.6
	// A word in at most maxTypoUseCount posts may be a typo of a word that is typoFrequencyRatio times as common.
	maxTypoUseCount    = 3
	typoFrequencyRatio = 5

	lastCodePoint = string(unicode.MaxRune)
)

// vocabularyWord is a row of search_words.
type vocabularyWord struct {
	Word     string
	UseCount int
}

// addSuggestions adds completions and corrections to the readings of words. They come from the
// section's vocabulary and from the dictionary.
func addSuggestions(ctx context.Context, db database.Querier, section api.PostType, words []queryWord) error {
	var batch pgx.Batch
	queueLookup := func(addReadings func([]vocabularyWord), sql string, arguments ...any) {
		batch.Queue(sql, arguments...).Query(func(rows pgx.Rows) error {
			found, err := pgx.CollectRows(rows, pgx.RowToStructByPos[vocabularyWord])
			addReadings(found)
			return err
		})
	}
	for index := range words {
		word := &words[index]
		if word.isPrefix {
			queueLookup(word.addCompletions, `
				SELECT word, use_count FROM search_words WHERE section = $1 AND word >= $2 AND word < $3
				ORDER BY word = $2 DESC, use_count DESC, word LIMIT 24`, section, word.text, word.text+lastCodePoint)
		}
		if isAlphabetic(word.text) && countLetters(word.text) >= minCorrectableLength && !getDictionary().hasWord(word.text) {
			queueLookup(word.addCorrections, `
				SELECT word, use_count FROM search_words WHERE section = $1 AND spelling_keys && (SELECT $3::text[])
					AND NOT EXISTS (SELECT FROM search_words WHERE section = $1 AND word = $2 AND use_count > $4)
				ORDER BY word = $2 DESC, use_count DESC, word LIMIT 24`, section, word.text, listSpellingKeys(word.text), maxTypoUseCount)
		}
	}
	if batch.Len() == 0 {
		return nil
	}
	return db.SendBatch(ctx, &batch).Close()
}

// getOwnUseCount returns the use count of the word as typed, which a lookup returns first.
func (w *queryWord) getOwnUseCount(found []vocabularyWord) int {
	if len(found) > 0 && found[0].Word == w.text {
		return found[0].UseCount
	}
	return 0
}

func (w *queryWord) addCompletions(found []vocabularyWord) {
	dictionary := getDictionary()
	isIncomplete := w.getOwnUseCount(found) == 0 && !dictionary.hasWord(w.text)
	isSpecific := func(completionCount int) bool {
		return isIncomplete && countLetters(w.text) >= minSpecificPrefixLength && completionCount <= maxSpecificCompletionCount
	}
	for _, completion := range found {
		if isSpecific(len(found)) {
			w.addReading(reading{stems: dictionary.stemQueryWord(completion.Word), weight: specificCompletionWeight})
		} else {
			w.addReading(reading{stems: stemWord(completion.Word, true), weight: ambiguousCompletionWeight})
		}
	}
	if completions := dictionary.listCompletions(w.text); isSpecific(len(completions)) {
		for _, completion := range completions {
			w.addReading(reading{stems: dictionary.stemQueryWord(completion), weight: minTranslatedWeight})
		}
	}
}

// addCorrections adds the closest words only: one typo is likelier than two.
func (w *queryWord) addCorrections(found []vocabularyWord) {
	var candidates []string
	ownUseCount := w.getOwnUseCount(found)
	for _, similar := range found {
		if similar.UseCount >= ownUseCount*typoFrequencyRatio {
			candidates = append(candidates, similar.Word)
		}
	}
	maxWeight := 1.0
	if hasCompletions := len(w.readings) > 1; hasCompletions || ownUseCount > 0 {
		maxWeight = ambiguousCompletionWeight
	}
	vocabularyRating := w.addClosestWords(candidates, 0, maxWeight)
	if isInflectedEntry := len(getDictionary().listEntries(w.readings[0].stems)) > 0; ownUseCount == 0 && !isInflectedEntry {
		w.addClosestWords(getDictionary().listSimilarWords(w.text), vocabularyRating, maxWeight)
	}
}

// addClosestWords adds the best rated candidates if their rating exceeds ratingToExceed, and returns that rating.
func (w *queryWord) addClosestWords(candidates []string, ratingToExceed, maxWeight float64) float64 {
	bestRating := 0.0
	ratings := make([]float64, len(candidates))
	for index, candidate := range candidates {
		ratings[index] = rateCorrection(w.text, candidate)
		bestRating = max(bestRating, ratings[index])
	}
	for index, candidate := range candidates {
		if ratings[index] == bestRating && bestRating > ratingToExceed {
			w.addReading(reading{stems: getDictionary().stemQueryWord(candidate), weight: min(bestRating, maxWeight)})
		}
	}
	return bestRating
}
