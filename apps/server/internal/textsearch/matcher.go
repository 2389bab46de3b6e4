package textsearch

import (
	"context"
	"math"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/database"
)

const (
	fillerImportance = 0.25
	// maxPhraseGap is the number of other words that may stand between the words of a phrase.
	maxPhraseGap = 1
)

// pattern is an expansion that occurs in the section's documents.
type pattern struct {
	expansion
	// wordTerms has one element per word of the expansion.
	wordTerms [][termsPerWord]int64
	// anchors holds the indexed terms of its two rarest words, English stem first. A single word is both.
	anchors [2][]int64
	// documentCount is the frequency of its rarest word.
	documentCount int
}

// termReference locates a term in matcher.patterns.
type termReference struct {
	patternIndex, wordIndex int
}

// matcher is a query, compiled against the vocabulary of one section.
type matcher struct {
	section      api.PostType
	sectionSize  int
	words        []queryWord
	patterns     []pattern
	termsToWords map[int64][]termReference
	// importances holds each query word's share of the query. They sum to 1.
	importances []float64
	// isMostlyKnown is false if half or more of the words are in no document and not in the dictionary.
	isMostlyKnown bool
}

// occurrence is a word of a field that matches a word of a pattern.
type occurrence struct {
	termReference
	position int
	weight   float64
}

func compileMatcher(ctx context.Context, pool *pgxpool.Pool, section api.PostType, text string) (*matcher, error) {
	words := parseQuery(text)
	if len(words) == 0 {
		return &matcher{section: section}, nil
	}
	if err := UpdateVocabulary(ctx, pool); err != nil {
		return nil, err
	}
	if err := addSuggestions(ctx, pool, section, words); err != nil {
		return nil, err
	}
	patterns := hashExpansions(section, expandQuery(words))
	documentCounts, err := loadDocumentCounts(ctx, pool, section, patterns)
	if err != nil {
		return nil, err
	}
	return buildMatcher(section, words, patterns, documentCounts), nil
}

func hashExpansions(section api.PostType, expansions []expansion) []pattern {
	patterns := make([]pattern, len(expansions))
	for index, current := range expansions {
		patterns[index].expansion = current
		for _, wordStems := range current.stems {
			patterns[index].wordTerms = append(patterns[index].wordTerms, wordStems.hashTerms(section))
		}
	}
	return patterns
}

func loadDocumentCounts(ctx context.Context, db database.Querier, section api.PostType, patterns []pattern) (map[int64]int, error) {
	terms := []int64{hashSectionTerm(section)}
	for _, current := range patterns {
		for _, wordTerms := range current.wordTerms {
			terms = append(terms, wordTerms[:]...)
		}
	}
	rows, _ := db.Query(ctx, `SELECT id, document_count FROM search_terms WHERE id = ANY((SELECT $1::bigint[])::bigint[])`, sortDistinct(terms))
	documentCounts := map[int64]int{}
	var term int64
	var documentCount int
	_, err := pgx.ForEachRow(rows, []any{&term, &documentCount}, func() error {
		documentCounts[term] = documentCount
		return nil
	})
	return documentCounts, err
}

func buildMatcher(section api.PostType, words []queryWord, patterns []pattern, documentCounts map[int64]int) *matcher {
	built := &matcher{section: section, sectionSize: documentCounts[hashSectionTerm(section)], words: words, termsToWords: map[int64][]termReference{}}
	countDocuments := func(terms [termsPerWord]int64) int { return max(documentCounts[terms[0]], documentCounts[terms[1]]) }
	for _, current := range patterns {
		rarest := slices.SortedFunc(slices.Values(current.wordTerms), func(a, b [termsPerWord]int64) int { return countDocuments(a) - countDocuments(b) })
		if current.documentCount = countDocuments(rarest[0]); current.documentCount == 0 {
			continue
		}
		for index := range current.anchors {
			terms := rarest[min(index, len(rarest)-1)]
			current.anchors[index] = slices.DeleteFunc(terms[:], func(term int64) bool { return documentCounts[term] == 0 })
		}
		for wordIndex, wordTerms := range current.wordTerms {
			for _, term := range slices.Compact(wordTerms[:]) {
				built.termsToWords[term] = append(built.termsToWords[term], termReference{len(built.patterns), wordIndex})
			}
		}
		built.patterns = append(built.patterns, current)
	}
	built.importances = built.computeImportances()
	built.isMostlyKnown = built.countKnownWords()*2 > len(words)
	isKnownAsTyped := func(word queryWord) bool {
		return countDocuments(word.readings[0].stems.hashTerms(section)) > 0 || getDictionary().hasWord(word.text)
	}
	// Among unknown words, a completion or a correction that fits is a coincidence.
	if !built.isMostlyKnown && !slices.ContainsFunc(words, isKnownAsTyped) {
		return &matcher{section: section}
	}
	return built
}

func (m *matcher) countKnownWords() int {
	knownCount := 0
	for index, word := range m.words {
		if len(m.listPatterns(index)) > 0 || getDictionary().hasWord(word.text) {
			knownCount++
		}
	}
	return knownCount
}

// listPatterns returns the patterns that satisfy the query word at wordIndex.
func (m *matcher) listPatterns(wordIndex int) []pattern {
	var patterns []pattern
	for _, current := range m.patterns {
		if current.start <= wordIndex && wordIndex < current.end {
			patterns = append(patterns, current)
		}
	}
	return patterns
}

// computeImportances weighs each word by its inverse document frequency. A word that no document
// has gets the mean of the others.
func (m *matcher) computeImportances() []float64 {
	importances := make([]float64, len(m.words))
	knownSum, knownCount := 0.0, 0.0
	for index := range m.words {
		// The weights discount frequent, loosely related patterns.
		frequency := 0.0
		for _, current := range m.listPatterns(index) {
			frequency = max(frequency, 1, float64(current.documentCount)*current.weight*current.weight)
		}
		if frequency > 0 {
			importances[index] = math.Log(2 + float64(m.sectionSize)/frequency)
			knownSum, knownCount = knownSum+importances[index], knownCount+1
		}
	}
	if knownCount == 0 {
		return importances
	}
	total := 0.0
	for index, word := range m.words {
		if importances[index] == 0 {
			importances[index] = knownSum / knownCount
		}
		if fillerWords[word.text] {
			importances[index] *= fillerImportance
		}
		total += importances[index]
	}
	for index := range importances {
		importances[index] /= total
	}
	return importances
}

// findOccurrences returns the matches in a *_terms value, in text order.
func (m *matcher) findOccurrences(fieldTerms []int64) []occurrence {
	var found []occurrence
	for position := range len(fieldTerms) / termsPerWord {
		englishTerm, spanishTerm := fieldTerms[position*termsPerWord], fieldTerms[position*termsPerWord+1]
		closeMatches := m.termsToWords[englishTerm]
		for _, reference := range closeMatches {
			found = append(found, occurrence{reference, position, m.patterns[reference.patternIndex].weight})
		}
		for _, reference := range m.termsToWords[spanishTerm] {
			if !slices.Contains(closeMatches, reference) {
				found = append(found, occurrence{reference, position, m.patterns[reference.patternIndex].weight * inflectionWeight})
			}
		}
	}
	complete := make([]occurrence, 0, len(found))
	for _, current := range found {
		if m.isPatternComplete(current, found) {
			complete = append(complete, current)
		}
	}
	return complete
}

// isPatternComplete reports whether every other word of the pattern occurs near target, in any order.
func (m *matcher) isPatternComplete(target occurrence, found []occurrence) bool {
	wordCount := len(m.patterns[target.patternIndex].wordTerms)
	if wordCount == 1 {
		return true
	}
	nearby := selectNearby(found, target.position, wordCount-1+maxPhraseGap)
	for wordIndex := range wordCount {
		expected := termReference{target.patternIndex, wordIndex}
		if !slices.ContainsFunc(nearby, func(other occurrence) bool { return other.termReference == expected }) {
			return false
		}
	}
	return true
}

// selectNearby returns the occurrences at most maxDistance words from position.
func selectNearby(occurrences []occurrence, position, maxDistance int) []occurrence {
	return selectRange(occurrences, position-maxDistance, position+maxDistance+1)
}

// selectRange returns the occurrences at the positions [startPosition, endPosition).
func selectRange(occurrences []occurrence, startPosition, endPosition int) []occurrence {
	comparePosition := func(current occurrence, target int) int { return current.position - target }
	start, _ := slices.BinarySearchFunc(occurrences, startPosition, comparePosition)
	end, _ := slices.BinarySearchFunc(occurrences, endPosition, comparePosition)
	return occurrences[start:end]
}
