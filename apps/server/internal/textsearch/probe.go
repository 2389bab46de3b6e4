package textsearch

import (
	"cmp"
	"slices"
)

const (
	// maxProbeWordCount bounds the posting lists that one probe intersects.
	maxProbeWordCount   = 6
	maxRelaxedWordCount = 3
)

// probe selects the documents that have a term from each of termGroups.
type probe struct {
	termGroups  [][]int64
	isTitleOnly bool
	// isRecentOnly restricts the probe to the section's newest posts.
	isRecentOnly bool
}

// wordTermSets holds the term groups that retrieve one query word.
type wordTermSets struct {
	// closest covers the word's best patterns, and all covers every pattern.
	closest, all  [][]int64
	documentCount int
}

// planFullProbes returns the probes for documents that have the whole query, likeliest first.
func (m *matcher) planFullProbes() []probe {
	words := m.selectRarestWords()
	var closest, all [][]int64
	for _, word := range words {
		closest, all = append(closest, word.closest...), append(all, word.all...)
	}
	closestTitle, allTitle := probe{termGroups: closest, isTitleOnly: true}, probe{termGroups: all, isTitleOnly: true}
	switch {
	case slices.EqualFunc(closest, all, slices.Equal):
		return []probe{closestTitle, {termGroups: closest}}
	case len(words) == 1:
		return []probe{closestTitle, allTitle, {termGroups: closest}, {termGroups: all}}
	default:
		// A phrase as typed in a body can outrank its scattered synonyms in a title.
		return []probe{closestTitle, {termGroups: closest}, allTitle, {termGroups: all}}
	}
}

// planRelaxedProbes returns probes for fewer and fewer of the query's rarest words.
func (m *matcher) planRelaxedProbes() []probe {
	var probes []probe
	words := m.selectRarestWords()
	for wordCount := min(len(words)-1, maxRelaxedWordCount); wordCount > 0; wordCount-- {
		var relaxed probe
		for _, word := range words[:wordCount] {
			relaxed.termGroups = append(relaxed.termGroups, word.closest...)
		}
		probes = append(probes, relaxed)
	}
	return probes
}

// selectRareTerms returns the terms of as many patterns as candidateLimit documents can hold,
// taking the words as typed before their synonyms.
func (m *matcher) selectRareTerms(candidateLimit int) (terms []int64, isExhaustive bool) {
	patterns := slices.SortedStableFunc(slices.Values(m.patterns), func(a, b pattern) int {
		return cmp.Or(cmp.Compare(b.weight, a.weight), a.documentCount-b.documentCount)
	})
	documentCount, isExhaustive := 0, true
	for _, current := range patterns {
		if min(documentCount+current.documentCount, m.sectionSize) > candidateLimit {
			isExhaustive = false
			continue
		}
		documentCount += current.documentCount
		terms = append(terms, current.anchors[0]...)
	}
	return sortDistinct(terms), isExhaustive
}

// selectRarestWords omits filler words, unless the documents have no other word of the query.
func (m *matcher) selectRarestWords() []wordTermSets {
	var subjects, fillers []wordTermSets
	for index, word := range m.words {
		switch patterns := m.listPatterns(index); {
		case len(patterns) == 0:
		case fillerWords[word.text]:
			fillers = append(fillers, collectTermSets(patterns))
		default:
			subjects = append(subjects, collectTermSets(patterns))
		}
	}
	if len(subjects) == 0 {
		subjects = fillers
	}
	slices.SortStableFunc(subjects, func(a, b wordTermSets) int { return a.documentCount - b.documentCount })
	return subjects[:min(len(subjects), maxProbeWordCount)]
}

func collectTermSets(patterns []pattern) wordTermSets {
	sets := wordTermSets{all: buildTermGroups(patterns)}
	bestWeight := slices.MaxFunc(patterns, func(a, b pattern) int { return cmp.Compare(a.weight, b.weight) }).weight
	closest := slices.DeleteFunc(patterns, func(current pattern) bool { return current.weight < bestWeight })
	for index, current := range closest {
		closest[index].anchors = [2][]int64{current.anchors[0][:1], current.anchors[1][:1]}
		sets.documentCount += current.documentCount
	}
	sets.closest = buildTermGroups(closest)
	return sets
}

// buildTermGroups returns one group, or two if a phrase needs both of its anchors.
func buildTermGroups(patterns []pattern) [][]int64 {
	var first, second []int64
	for _, current := range patterns {
		first, second = append(first, current.anchors[0]...), append(second, current.anchors[1]...)
	}
	return slices.CompactFunc([][]int64{sortDistinct(first), sortDistinct(second)}, slices.Equal)
}

// sortDistinct sorts values in place and removes duplicates.
func sortDistinct[T cmp.Ordered](values []T) []T {
	slices.Sort(values)
	return slices.Compact(values)
}
