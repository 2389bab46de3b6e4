package textsearch

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
)

func TestRepeatedWordIsParsedOnlyTwice(t *testing.T) {
	require.Len(t, parseQuery(strings.Repeat("card cards ", 10)), maxStemRepetitions)
}

// FuzzParseQuery takes any text through parsing, correction, expansion, planning, ranking and
// excerpting, against one document that holds the same text.
func FuzzParseQuery(f *testing.F) {
	for _, seed := range []string{
		"", "%", "(", "la", "¿Qué incluyen los GASTOS COMUNES?", "driver's licence\nC.I. 1.234.567-2",
		"ce\u0301dula aginaldo garraf", "İ ß ﬃ ½ 漢字 🙂 \x00\xff", strings.Repeat("id card ", 37),
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		words := parseQuery(text)
		require.LessOrEqual(t, len(words), maxQueryWordCount)
		for index, word := range words {
			// PostgreSQL refuses a text argument with invalid UTF-8 or NUL.
			require.True(t, utf8.ValidString(word.text) && !strings.ContainsRune(word.text, 0), "word %q", word.text)
			require.Equal(t, word.text, normalizeWord(word.text))
			words[index].addCompletions(nil)
			words[index].addCorrections(nil)
		}

		const section = api.PostTypeQuestion
		terms := encodeField(section, splitTokens(text), false)
		documentCounts := map[int64]int{hashSectionTerm(section): 1}
		for _, term := range terms {
			documentCounts[term] = 1
		}
		compiled := buildMatcher(section, words, hashExpansions(section, expandQuery(words)), documentCounts)
		if len(terms) > 0 {
			require.NotEmpty(t, compiled.planFullProbes())
			require.Len(t, compiled.rankCandidates([]candidate{{bodyTerms: terms}}), 1)
			require.Contains(t, text, strings.Trim(compiled.buildExcerpt(text, terms, api.LanguageEs), "…"))
		}
	})
}
