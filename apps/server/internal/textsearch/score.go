package textsearch

import (
	"bytes"
	"cmp"
	"slices"

	"github.com/google/uuid"
)

const (
	titleWeight          = 1.0
	keywordWeight        = 0.85
	bodyWeight           = 0.6
	acceptedAnswerWeight = 0.55
	answerWeight         = 0.35

	// repetitionBonus is the share of a word's second best field that adds to its best.
	repetitionBonus = 0.2
	// adjacencyBonus rewards consecutive query words that are also consecutive in a field.
	adjacencyBonus = 0.4
	// titleDensityBonus rewards a title that has little besides the query.
	titleDensityBonus = 0.1

	// Coverage is the summed importance of the query words that a post has.
	minCoverage = 0.36
	// minSupportedCoverage applies to a post with two of the words, or with one in its title or keywords.
	minSupportedCoverage = 0.2
	// minRelativeCoverage applies when another post has the whole query.
	minRelativeCoverage = 0.62
)

// match is a post that satisfies a query.
type match struct {
	rankKey
	coverage float64
	// excerptID is the document whose body matches best: the post, one of its answers or uuid.Nil.
	excerptID uuid.UUID
}

// wordEvidence is how well a post satisfies one query word.
type wordEvidence struct {
	bestWeight, secondWeight, adjacencyWeight float64
}

// evidence accumulates the fields of a post and of its answers.
type evidence struct {
	words        []wordEvidence
	titleDensity float64
	excerptID    uuid.UUID
	excerptScore float64
}

func (m *matcher) newEvidence() *evidence {
	return &evidence{words: make([]wordEvidence, len(m.words))}
}

// rankCandidates returns the posts that cover enough of the query, best first.
func (m *matcher) rankCandidates(candidates []candidate) []match {
	evidenceByID := map[uuid.UUID]*evidence{}
	for _, document := range candidates {
		if evidenceByID[document.resultID] == nil {
			evidenceByID[document.resultID] = m.newEvidence()
		}
		m.addDocument(evidenceByID[document.resultID], document)
	}
	bestCoverage := 0.0
	for _, collected := range evidenceByID {
		bestCoverage = max(bestCoverage, m.computeCoverage(collected))
	}
	matches := make([]match, 0, len(evidenceByID))
	for id, collected := range evidenceByID {
		if coverage := m.computeCoverage(collected); coverage > 0 && IsComparableCoverage(coverage, bestCoverage) {
			key := rankKey{ID: id, Score: coverage * m.computeStrength(collected)}
			matches = append(matches, match{rankKey: key, coverage: coverage, excerptID: collected.excerptID})
		}
	}
	slices.SortFunc(matches, compareMatches)
	return matches
}

// IsComparableCoverage reports whether a match is worth showing beside the one with bestCoverage.
// The weaker that one is, the less it excludes.
func IsComparableCoverage(coverage, bestCoverage float64) bool {
	return coverage >= minRelativeCoverage*bestCoverage*bestCoverage
}

// compareMatches orders by window and descending score, and then newest first: post IDs are UUIDv7.
func compareMatches(a, b match) int {
	return cmp.Or(cmp.Compare(a.Window, b.Window), cmp.Compare(b.Score, a.Score), bytes.Compare(b.ID[:], a.ID[:]))
}

func (m *matcher) addDocument(collected *evidence, document candidate) {
	if title := m.findOccurrences(document.titleTerms); len(title) > 0 {
		m.addField(collected, title, titleWeight)
		matchedCount := len(slices.CompactFunc(title, func(a, b occurrence) bool { return a.position == b.position }))
		collected.titleDensity = float64(matchedCount*termsPerWord) / float64(len(document.titleTerms))
	}
	m.addField(collected, m.findOccurrences(document.keywordTerms), keywordWeight)
	if score := m.addField(collected, m.findOccurrences(document.bodyTerms), getBodyWeight(document)); score > collected.excerptScore {
		collected.excerptID, collected.excerptScore = document.id, score
	}
}

func getBodyWeight(document candidate) float64 {
	switch {
	case document.id == document.resultID:
		return bodyWeight
	case document.isAccepted:
		return acceptedAnswerWeight
	default:
		return answerWeight
	}
}

// addField records one field's occurrences and returns the score of that field alone.
func (m *matcher) addField(collected *evidence, occurrences []occurrence, fieldWeight float64) float64 {
	var weights [maxQueryWordCount]float64
	for _, current := range occurrences {
		matched := &m.patterns[current.patternIndex]
		weight := current.weight * fieldWeight
		for index := matched.start; index < matched.end; index++ {
			weights[index] = max(weights[index], weight)
			if index > matched.start || m.followsPreviousWord(current, occurrences) {
				collected.words[index].adjacencyWeight = max(collected.words[index].adjacencyWeight, weight)
			}
		}
	}
	fieldScore := 0.0
	for index := range collected.words {
		word := &collected.words[index]
		word.secondWeight = max(word.secondWeight, min(word.bestWeight, weights[index]))
		word.bestWeight = max(word.bestWeight, weights[index])
		fieldScore += weights[index] * m.importances[index]
	}
	return fieldScore
}

// followsPreviousWord reports whether the preceding query word matches next to target. A synonym
// may stand on either side, because a translation reverses noun and adjective.
func (m *matcher) followsPreviousWord(target occurrence, occurrences []occurrence) bool {
	matched := &m.patterns[target.patternIndex]
	return slices.ContainsFunc(selectNearby(occurrences, target.position, 1), func(other occurrence) bool {
		previous := &m.patterns[other.patternIndex]
		isReversible := matched.isSynonym || previous.isSynonym
		return previous.end == matched.start && (other.position < target.position || (other.position > target.position && isReversible))
	})
}

// computeCoverage returns 0 for a post that has too little of the query to be a result.
func (m *matcher) computeCoverage(collected *evidence) float64 {
	coverage, subjectWordCount, hasTitleSubject := 0.0, 0, false
	for index, word := range collected.words {
		if word.bestWeight > 0 {
			coverage += m.importances[index]
			if !fillerWords[m.words[index].text] {
				subjectWordCount++
				hasTitleSubject = hasTitleSubject || word.bestWeight > bodyWeight
			}
		}
	}
	isSupported := subjectWordCount > 1 || (hasTitleSubject && m.isMostlyKnown)
	if coverage >= minCoverage || (coverage >= minSupportedCoverage && isSupported) {
		return coverage
	}
	return 0
}

func (m *matcher) computeStrength(collected *evidence) float64 {
	strength := collected.titleDensity * titleDensityBonus
	for index, word := range collected.words {
		strength += m.importances[index] * (word.bestWeight + word.secondWeight*repetitionBonus + word.adjacencyWeight*adjacencyBonus)
	}
	return strength
}
