package textsearch

import (
	"slices"
	"strings"

	"github.com/hbollon/go-edlib"
)

const (
	minCorrectableLength = 4
	// A word of at least longWordLength letters may have two typos.
	longWordLength = 8
	affixKeyLength = 5
)

// homophoneReplacer merges the spellings that sound alike in Rioplatense Spanish.
var homophoneReplacer = strings.NewReplacer(
	"ch", "ch", "sh", "y", "ph", "f", "ll", "y", "h", "", "v", "b", "z", "s", "ce", "se", "ci", "si", "c", "k",
	"qu", "k", "q", "k", "gue", "ge", "gui", "gi", "ge", "je", "gi", "ji", "mb", "nb", "mp", "np",
)

// encodePronunciation returns the same string for words that differ only in homophones or doubled letters.
func encodePronunciation(word string) string {
	return string(slices.Compact([]rune(homophoneReplacer.Replace(word))))
}

// listSpellingKeys returns the keys of a symmetric delete index: two words that are one edit apart,
// in spelling or in pronunciation, share a key. Long words also share one if they start or end alike.
func listSpellingKeys(word string) []string {
	var keys []string
	for _, form := range []string{word, encodePronunciation(word)} {
		letters := []rune(form)
		keys = append(keys, form)
		for index := range letters {
			keys = append(keys, string(letters[:index])+string(letters[index+1:]))
		}
	}
	if letters := []rune(word); len(letters) >= longWordLength {
		keys = append(keys, string(letters[:affixKeyLength])+"*", "*"+string(letters[3:]), "*"+string(letters[4:]))
	}
	return sortDistinct(keys)
}

// rateCorrection returns how plausibly typed is a misspelling of word, from 0 (it is not) to 1.
func rateCorrection(typed, word string) float64 {
	soundDistance := edlib.OSADamerauLevenshteinDistance(encodePronunciation(typed), encodePronunciation(word))
	spellingDistance := edlib.OSADamerauLevenshteinDistance(typed, word)
	typedLength := countLetters(typed)
	switch {
	case spellingDistance == 0 || spellingDistance*2 > typedLength:
		return 0
	case soundDistance == 0:
		return 0.95
	case typed[0] != word[0] && spellingDistance > 1 && typedLength < longWordLength:
		return 0
	case typedLength == minCorrectableLength && (spellingDistance > 1 || typed[0] != word[0]):
		return 0
	case min(soundDistance, spellingDistance) == 1:
		return 0.85
	case min(soundDistance, spellingDistance) == 2 && typedLength >= longWordLength:
		return 0.65
	default:
		return 0
	}
}
