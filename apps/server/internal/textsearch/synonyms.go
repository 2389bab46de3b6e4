package textsearch

import (
	"embed"
	"io/fs"
	"maps"
	"slices"
	"strings"
	"sync"
)

//go:embed synonyms/*.txt
var synonymFiles embed.FS

var getDictionary = sync.OnceValue(func() *dictionary { return buildDictionary(parseSynonymGroups(readSynonymFiles())) })

// synonym is a word or a phrase of a synonym group.
type synonym struct {
	text      string
	isEnglish bool
	// words and stems omit stop words.
	words []string
	stems []stems
}

type dictionaryEntry struct {
	synonym
	group []synonym
}

// dictionary indexes the synonym groups. It is read-only after buildDictionary.
type dictionary struct {
	// entriesByStem is keyed by each stem of an entry's first word.
	entriesByStem              map[string][]dictionaryEntry
	englishWords, spanishWords map[string]bool
	sortedWords                []string
	wordsBySpellingKey         map[string][]string
}

// readSynonymFiles ignores errors: the pattern is constant and the files are embedded.
func readSynonymFiles() string {
	var text strings.Builder
	paths, _ := fs.Glob(synonymFiles, "synonyms/*.txt")
	for _, path := range paths {
		content, _ := synonymFiles.ReadFile(path)
		text.Write(content)
		text.WriteByte('\n')
	}
	return text.String()
}

// parseSynonymGroups reads one group per line: "spanish, spanish | english, english".
func parseSynonymGroups(file string) [][]synonym {
	var groups [][]synonym
	for line := range strings.Lines(file) {
		if line = strings.TrimSpace(line); line != "" && !strings.HasPrefix(line, "#") {
			spanishList, englishList, _ := strings.Cut(line, "|")
			groups = append(groups, slices.Concat(parseSynonyms(spanishList, false), parseSynonyms(englishList, true)))
		}
	}
	return groups
}

func parseSynonyms(list string, isEnglishList bool) []synonym {
	var synonyms []synonym
	for text := range strings.SplitSeq(list, ",") {
		parsed := synonym{text: strings.TrimSpace(text), isEnglish: isEnglishList}
		for _, content := range selectContentTokens(splitTokens(text)) {
			parsed.words = append(parsed.words, content.word)
			parsed.stems = append(parsed.stems, stemWord(content.word, isEnglishList))
		}
		synonyms = append(synonyms, parsed)
	}
	return synonyms
}

func buildDictionary(groups [][]synonym) *dictionary {
	built := &dictionary{
		entriesByStem: map[string][]dictionaryEntry{}, wordsBySpellingKey: map[string][]string{},
		englishWords: map[string]bool{}, spanishWords: map[string]bool{},
	}
	for _, group := range groups {
		for _, member := range group {
			built.addEntry(dictionaryEntry{synonym: member, group: group})
		}
	}
	words := slices.AppendSeq(slices.Collect(maps.Keys(built.englishWords)), maps.Keys(built.spanishWords))
	built.sortedWords = sortDistinct(words)
	for _, word := range built.sortedWords {
		for _, key := range listSpellingKeys(word) {
			built.wordsBySpellingKey[key] = append(built.wordsBySpellingKey[key], word)
		}
	}
	return built
}

func (d *dictionary) addEntry(entry dictionaryEntry) {
	first := entry.stems[0]
	d.entriesByStem[first.english] = append(d.entriesByStem[first.english], entry)
	if first.spanish != "" && first.spanish != first.english {
		d.entriesByStem[first.spanish] = append(d.entriesByStem[first.spanish], entry)
	}
	for _, word := range entry.words {
		if entry.isEnglish {
			d.englishWords[word] = true
		} else {
			d.spanishWords[word] = true
		}
	}
}

// detectLanguages reports the languages in which the dictionary has word or its singular.
func (d *dictionary) detectLanguages(word string) (isEnglishWord, isSpanishWord bool) {
	singular := strings.TrimSuffix(word, "s")
	return d.englishWords[word] || d.englishWords[singular], d.spanishWords[word] || d.spanishWords[singular]
}

func (d *dictionary) hasWord(word string) bool {
	isEnglishWord, isSpanishWord := d.detectLanguages(word)
	return isEnglishWord || isSpanishWord || fillerWords[word]
}

// stemQueryWord omits the Spanish stem of an English word, so that "car" does not match "caro".
func (d *dictionary) stemQueryWord(word string) stems {
	isEnglishWord, isSpanishWord := d.detectLanguages(word)
	return stemWord(word, isEnglishWord && !isSpanishWord)
}

func (d *dictionary) listEntries(first stems) []dictionaryEntry {
	if first.spanish == first.english {
		return d.entriesByStem[first.english]
	}
	return slices.Concat(d.entriesByStem[first.english], d.entriesByStem[first.spanish])
}

func (d *dictionary) listCompletions(prefix string) []string {
	start, _ := slices.BinarySearch(d.sortedWords, prefix)
	end, _ := slices.BinarySearch(d.sortedWords, prefix+lastCodePoint)
	return d.sortedWords[start:end]
}

func (d *dictionary) listSimilarWords(word string) []string {
	var words []string
	for _, key := range listSpellingKeys(word) {
		words = append(words, d.wordsBySpellingKey[key]...)
	}
	return sortDistinct(words)
}
