package geocoding

import (
	"cmp"
	"maps"
	"math/bits"
	"slices"
	"strings"

	"github.com/hbollon/go-edlib"
)

const (
	minPrefixLength   = 2
	minOneTypoLength  = 5
	minTwoTyposLength = 8
)

// similarity says how a typed word relates to a word of a name. Greater is closer.
type similarity int

const (
	similarityNone similarity = iota
	similarityTypo
	similarityPrefix
	similarityInitial
	similarityExact
)

// vocabulary holds the significant words of all names.
type vocabulary struct {
	// words is sorted by text.
	words []word
	// A typo can change how its neighbors sound, so words are compared by text as well as by key.
	keyIndex, textIndex spellingIndex
}

// spellingIndex groups spellings by their length.
type spellingIndex map[int][]spelling

type spelling struct {
	text, key  string
	letterMask uint32
}

func buildVocabulary(wordsByText map[string]word) vocabulary {
	result := vocabulary{keyIndex: spellingIndex{}, textIndex: spellingIndex{}}
	for _, text := range slices.Sorted(maps.Keys(wordsByText)) {
		entry := wordsByText[text]
		result.words = append(result.words, entry)
		if !isNumber(entry.key) {
			result.keyIndex.addSpelling(entry.key, entry.key)
			result.textIndex.addSpelling(entry.text, entry.key)
		}
	}
	return result
}

// expandWord returns the keys that typed may stand for. A known word can be a typo too, but not two.
func (v vocabulary) expandWord(typed word, isKnown bool) map[string]similarity {
	similarities := map[string]similarity{}
	if !isNumber(typed.key) {
		var keys []string
		if isKnown {
			keys = v.keyIndex.findSimilarKeys(typed.key, 1)
		} else {
			keys = append(v.keyIndex.findSimilarKeys(typed.key, 2), v.textIndex.findSimilarKeys(typed.text, 1)...)
		}
		for _, key := range keys {
			similarities[key] = similarityTypo
		}
	}
	if typed.isLast && len(typed.text) >= minPrefixLength && !isNumber(typed.text) {
		index, _ := slices.BinarySearchFunc(v.words, typed.text, func(w word, text string) int { return cmp.Compare(w.text, text) })
		for ; index < len(v.words) && strings.HasPrefix(v.words[index].text, typed.text); index++ {
			similarities[v.words[index].key] = similarityPrefix
		}
	}
	similarities[typed.key] = similarityExact
	return similarities
}

func (i spellingIndex) addSpelling(text, key string) {
	i[len(text)] = append(i[len(text)], spelling{text, key, buildLetterMask(text)})
}

func (i spellingIndex) findSimilarKeys(text string, editLimit int) []string {
	var keys []string
	letterMask := buildLetterMask(text)
	for length := len(text) - editLimit; length <= len(text)+editLimit; length++ {
		maxEdits := min(countAllowedEdits(max(length, len(text))), editLimit)
		// A longer spelling spends edits on insertions, and a shorter one on deletions.
		maxRemoved, maxAdded := maxEdits-max(length-len(text), 0), maxEdits-max(len(text)-length, 0)
		for _, other := range i[length] {
			// Comparing the sets of letters rules out most spellings cheaply.
			if bits.OnesCount32(letterMask&^other.letterMask) <= maxRemoved &&
				bits.OnesCount32(other.letterMask&^letterMask) <= maxAdded &&
				edlib.OSADamerauLevenshteinDistance(text, other.text) <= maxEdits {
				keys = append(keys, other.key)
			}
		}
	}
	return keys
}

func countAllowedEdits(length int) int {
	switch {
	case length >= minTwoTyposLength:
		return 2
	case length >= minOneTypoLength:
		return 1
	default:
		return 0
	}
}

// buildLetterMask sets one bit for each distinct letter of text.
func buildLetterMask(text string) uint32 {
	var mask uint32
	for _, letter := range []byte(text) {
		mask |= 1 << (letter - 'a')
	}
	return mask
}
