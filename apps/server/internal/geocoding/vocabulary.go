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
	words        []word
	keysByLength map[int][]maskedKey
}

type maskedKey struct {
	key        string
	letterMask uint32
}

func buildVocabulary(wordsByText map[string]word) vocabulary {
	result := vocabulary{keysByLength: map[int][]maskedKey{}}
	for _, text := range slices.Sorted(maps.Keys(wordsByText)) {
		entry := wordsByText[text]
		result.words = append(result.words, entry)
		if key := entry.key; !isNumber(key) {
			result.keysByLength[len(key)] = append(result.keysByLength[len(key)], maskedKey{key, buildLetterMask(key)})
		}
	}
	return result
}

// expandWord returns the keys that typed may stand for. A known word can be a typo too, but not two.
func (v vocabulary) expandWord(typed word, isKnown bool) map[string]similarity {
	similarities := map[string]similarity{}
	if !isNumber(typed.key) {
		editLimit := 2
		if isKnown {
			editLimit = 1
		}
		for _, key := range v.findSimilarKeys(typed.key, editLimit) {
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

func (v vocabulary) findSimilarKeys(key string, editLimit int) []string {
	var keys []string
	letterMask := buildLetterMask(key)
	for length := len(key) - editLimit; length <= len(key)+editLimit; length++ {
		maxEdits := min(countAllowedEdits(max(length, len(key))), editLimit)
		// A longer key spends edits on insertions, and a shorter one on deletions.
		maxRemoved, maxAdded := maxEdits-max(length-len(key), 0), maxEdits-max(len(key)-length, 0)
		for _, other := range v.keysByLength[length] {
			// Comparing the sets of letters rules out most keys cheaply.
			if bits.OnesCount32(letterMask&^other.letterMask) <= maxRemoved &&
				bits.OnesCount32(other.letterMask&^letterMask) <= maxAdded &&
				edlib.OSADamerauLevenshteinDistance(key, other.key) <= maxEdits {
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

// buildLetterMask sets one bit for each distinct letter of key.
func buildLetterMask(key string) uint32 {
	var mask uint32
	for _, letter := range []byte(key) {
		mask |= 1 << (letter - 'a')
	}
	return mask
}
