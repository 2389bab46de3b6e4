package textsearch

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSynonymFilesHaveAtLeast800Groups(t *testing.T) {
	assert.GreaterOrEqual(t, len(parseSynonymGroups(readSynonymFiles())), 800)
}

// A line without "|", or with an empty side, yields a synonym with no text.
func TestEverySynonymHasAContentWord(t *testing.T) {
	for _, group := range parseSynonymGroups(readSynonymFiles()) {
		for _, member := range group {
			assert.NotEmpty(t, member.words, "%q in the group of %q", member.text, group[0].text)
		}
	}
}

// Without its stop word, "check in" would be a synonym for every "check".
func TestEverySynonymPhraseKeepsTwoContentWords(t *testing.T) {
	for _, group := range parseSynonymGroups(readSynonymFiles()) {
		for _, member := range group {
			assert.GreaterOrEqual(t, len(member.words), min(2, len(splitTokens(member.text))), member.text)
		}
	}
}
