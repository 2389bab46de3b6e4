package textsearch

import (
	"slices"
	"strings"

	"rambla/internal/api"
)

const (
	// passageLength is the number of content words within which matches count as one passage.
	passageLength = 8
	// An excerpt has excerptTokenCount words, at most leadingTokenCount of them before its first match.
	excerptTokenCount = 30
	leadingTokenCount = 4
	// otherLanguagePenalty makes a translated guide show its passage in the viewer's language.
	otherLanguagePenalty = 0.7
)

// findSubjectOccurrences omits the matches of filler words, unless the query has no other words.
func (m *matcher) findSubjectOccurrences(fieldTerms []int64) []occurrence {
	isSubject := func(word queryWord) bool { return !fillerWords[word.text] }
	occurrences := m.findOccurrences(fieldTerms)
	if !slices.ContainsFunc(m.words, isSubject) {
		return occurrences
	}
	return slices.DeleteFunc(occurrences, func(found occurrence) bool {
		matched := m.patterns[found.patternIndex]
		return !slices.ContainsFunc(m.words[matched.start:matched.end], isSubject)
	})
}

// buildExcerpt returns the passage of body that matches best, or "" if none does.
func (m *matcher) buildExcerpt(body string, bodyTerms []int64, language api.Language) string {
	occurrences := m.findSubjectOccurrences(bodyTerms)
	bestExcerpt, bestScore, lineStart := "", 0.0, 0
	for line := range strings.Lines(body) {
		if len(occurrences) == 0 {
			break
		}
		tokens := splitTokens(line)
		content := selectContentTokens(tokens)
		languageWeight := 1.0
		if isEnglish(tokens) != (language == api.LanguageEn) {
			languageWeight = otherLanguagePenalty
		}
		lineEnd := lineStart + len(content)
		for ; len(occurrences) > 0 && occurrences[0].position < lineEnd; occurrences = occurrences[1:] {
			position := occurrences[0].position
			passage := selectRange(occurrences, position, min(position+passageLength, lineEnd))
			if score := m.addField(m.newEvidence(), passage, languageWeight); score > bestScore {
				bestExcerpt, bestScore = cutExcerpt(line, tokens, slices.Index(tokens, content[position-lineStart])), score
			}
		}
		lineStart = lineEnd
	}
	return bestExcerpt
}

// cutExcerpt returns the words of line around tokens[matchIndex], with an ellipsis at each cut.
func cutExcerpt(line string, tokens []token, matchIndex int) string {
	start, end, prefix, suffix := 0, len(line), "", ""
	first := max(matchIndex-leadingTokenCount, 0)
	// Omitting one or two words would save no space.
	if first > 2 {
		start, prefix = tokens[first].start, "…"
	}
	if last := first + excerptTokenCount; last < len(tokens) {
		end, suffix = tokens[last-1].end, "…"
	}
	return prefix + strings.TrimSpace(line[start:end]) + suffix
}
