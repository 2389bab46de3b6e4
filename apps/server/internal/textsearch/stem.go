package textsearch

import (
	"hash/fnv"
	"strings"

	"github.com/blevesearch/snowballstem"
	"github.com/blevesearch/snowballstem/english"
	"github.com/blevesearch/snowballstem/spanish"

	"rambla/internal/api"
)

// stems holds a word's stem in each language. The English stemmer removes little more than the
// plural from a Spanish word, so equal English stems are the closer match in either language.
type stems struct {
	english string
	// spanish is empty for a word that is known to be English.
	spanish string
}

// spanishSuffixes restores the accents that the Snowball stemmer expects, and removes the endings
// that it treats inconsistently: "alquileres" would not get the stem of "alquiler".
var spanishSuffixes = [][2]string{
	{"cion", "ción"}, {"ares", "ar"}, {"eres", "er"}, {"ces", "z"}, {"que", "co"},
	{"ria", "ría"}, {"rias", "rías"}, {"rian", "rían"}, {"iamos", "íamos"}, {"abamos", "ábamos"},
}

func stemWord(word string, isEnglishOnly bool) stems {
	if isEnglishOnly {
		return stems{english: stemEnglish(word)}
	}
	return stems{english: stemEnglish(word), spanish: stemSpanish(word)}
}

func stemEnglish(word string) string {
	environment := snowballstem.NewEnv(word)
	english.Stem(environment)
	return environment.Current()
}

func stemSpanish(word string) string {
	for _, suffix := range spanishSuffixes {
		if root, ok := strings.CutSuffix(word, suffix[0]); ok {
			word = root + suffix[1]
			break
		}
	}
	environment := snowballstem.NewEnv(word)
	spanish.Stem(environment)
	stem := environment.Current()
	// Without their accents, "vendió" and "vendí" keep an i that "vender" lacks.
	if len(stem) > 4 {
		stem = strings.TrimSuffix(stem, "i")
	}
	if root, ok := strings.CutSuffix(stem, "z"); ok {
		return root + "c"
	}
	return stem
}

// hashTerms returns the term IDs of the English and the Spanish stem. Without a Spanish stem they are equal.
func (s stems) hashTerms(section api.PostType) [termsPerWord]int64 {
	englishTerm := hashTerm(section, "en", s.english)
	if s.spanish == "" {
		return [termsPerWord]int64{englishTerm, englishTerm}
	}
	return [termsPerWord]int64{englishTerm, hashTerm(section, "es", s.spanish)}
}

// hashSectionTerm returns the ID of the search_terms row that counts all documents of a section.
func hashSectionTerm(section api.PostType) int64 {
	return hashTerm(section, "", "")
}

// hashTerm includes the section, so that each section has its own posting lists and document counts.
func hashTerm(section api.PostType, language, stem string) int64 {
	hash := fnv.New64a()
	hash.Write([]byte(string(section) + ":" + language + ":" + stem))
	return int64(hash.Sum64())
}
