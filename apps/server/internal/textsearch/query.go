package textsearch

import "slices"

const (
	maxQueryWordCount = 24
	// maxStemRepetitions bounds the patterns that one word of a document can match.
	maxStemRepetitions = 2
	minPrefixLength    = 2
	// inflectionWeight applies when two words share only their Spanish stem.
	inflectionWeight = 0.8
	synonymWeight    = 0.78
)

// queryWord is a content word of a query.
type queryWord struct {
	text string
	// isPrefix is true for a word that ends the query, because it may be half typed.
	isPrefix bool
	// readings starts with the word as typed, followed by its completions and corrections.
	readings []reading
}

// reading is a word that the user may have meant.
type reading struct {
	stems  stems
	weight float64
}

// expansion is a word or a phrase whose presence in a document satisfies the query words in the
// index range [start, end).
type expansion struct {
	start, end int
	stems      []stems
	weight     float64
	isSynonym  bool
}

// parseQuery returns the content words of text. Punctuation has no meaning in a query.
func parseQuery(text string) []queryWord {
	tokens := splitTokens(text)
	content := selectContentTokens(tokens)
	if len(content) == 0 && len(tokens) == 1 {
		content = tokens // A lone stop word can be the start of a content word.
	}
	var words []queryWord
	countsByStem := map[string]int{}
	for _, current := range content[:min(len(content), maxQueryWordCount)] {
		wordStems := getDictionary().stemQueryWord(current.word)
		if countsByStem[wordStems.english]++; countsByStem[wordStems.english] > maxStemRepetitions {
			continue
		}
		words = append(words, queryWord{
			text:     current.word,
			isPrefix: current.end == len(text) && isAlphabetic(current.word) && countLetters(current.word) >= minPrefixLength,
			readings: []reading{{stems: wordStems, weight: 1}},
		})
	}
	return words
}

func (w *queryWord) addReading(added reading) {
	index := slices.IndexFunc(w.readings, func(existing reading) bool { return existing.stems.english == added.stems.english })
	if index < 0 {
		w.readings = append(w.readings, added)
	} else if added.weight > w.readings[index].weight {
		w.readings[index] = added
	}
}

// rateStems returns the weight of the word's best reading that has one of the given stems, or 0.
func (w *queryWord) rateStems(other stems) float64 {
	best := 0.0
	for _, current := range w.readings {
		best = max(best, current.rateStems(other))
	}
	return best
}

func (r reading) rateStems(other stems) float64 {
	switch {
	case r.stems.english == other.english:
		return r.weight
	case r.stems.spanish == other.spanish && other.spanish != "":
		return r.weight * inflectionWeight
	default:
		return 0
	}
}

// expandQuery returns every reading of words, and the synonyms of each word and phrase.
func expandQuery(words []queryWord) []expansion {
	var expansions []expansion
	for start, word := range words {
		var wordExpansions []expansion
		for _, current := range word.readings {
			wordExpansions = append(wordExpansions, expansion{start: start, end: start + 1, stems: []stems{current.stems}, weight: current.weight})
		}
		for _, current := range word.readings {
			if current.weight >= minTranslatedWeight {
				wordExpansions = appendSynonyms(wordExpansions, words, start, current)
			}
		}
		expansions = append(expansions, wordExpansions...)
	}
	return expansions
}

// appendSynonyms adds the group of each dictionary entry that starts with first, a reading of words[start].
func appendSynonyms(expansions []expansion, words []queryWord, start int, first reading) []expansion {
	entries := getDictionary().listEntries(first.stems)
	isOwnEntry := func(entry dictionaryEntry) bool {
		return len(entry.stems) == 1 && entry.stems[0].english == first.stems.english
	}
	hasOwnEntry := slices.ContainsFunc(entries, isOwnEntry)
	for _, entry := range entries {
		end := start + len(entry.stems)
		// "casa" has its own entry, so it does not take the synonyms of "casarse".
		if end > len(words) || (hasOwnEntry && len(entry.stems) == 1 && !isOwnEntry(entry)) {
			continue
		}
		weight := first.rateStems(entry.stems[0])
		for offset := 1; offset < len(entry.stems); offset++ {
			weight = min(weight, words[start+offset].rateStems(entry.stems[offset]))
		}
		if weight == 0 {
			continue
		}
		for _, member := range entry.group {
			expansions = mergeExpansion(expansions, expansion{start: start, end: end, stems: member.stems, weight: weight * synonymWeight, isSynonym: true})
		}
	}
	return expansions
}

func mergeExpansion(expansions []expansion, added expansion) []expansion {
	index := slices.IndexFunc(expansions, func(existing expansion) bool {
		return existing.end == added.end && slices.Equal(existing.stems, added.stems)
	})
	if index < 0 {
		return append(expansions, added)
	}
	expansions[index].weight = max(expansions[index].weight, added.weight)
	return expansions
}
