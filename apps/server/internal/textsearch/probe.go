package textsearch

import (
	"cmp"
	"slices"
)

// maxProbeWordCount bounds the posting lists that one probe intersects.
const maxProbeWordCount = 6

// probe selects the documents that have a term from each of termGroups.
type probe struct {
	termGroups  [][]int64
	isTitleOnly bool
	// isRecentOnly restricts the probe to the section's newest posts.
	isRecentOnly bool
}

// wordTermSets holds the terms that retrieve one query word.
type wordTermSets struct {
	closest, all  []int64
	documentCount int
}

// planProbes returns the probes that gather candidates, likeliest matches first. If the query has
// at most candidateLimit matches, that is one probe for all of them.
func (m *matcher) planProbes(candidateLimit int) []probe {
	if len(m.patterns) == 0 {
		return nil
	}
	rareTerms, isExhaustive := m.selectRareTerms(candidateLimit)
	if isExhaustive {
		return []probe{{termGroups: [][]int64{rareTerms}}}
	}
	var closestGroups, allGroups [][]int64
	for _, word := range m.selectRarestWords() {
		closestGroups, allGroups = append(closestGroups, word.closest), append(allGroups, word.all)
	}
	probes := []probe{{termGroups: closestGroups, isTitleOnly: true}, {termGroups: closestGroups}}
	if !slices.EqualFunc(closestGroups, allGroups, slices.Equal) {
		probes = append(probes, probe{termGroups: allGroups, isTitleOnly: true}, probe{termGroups: allGroups})
	}
	if len(allGroups) > 1 && len(rareTerms) > 0 {
		probes = append(probes, probe{termGroups: [][]int64{rareTerms}})
	}
	return probes
}

// planRelaxedProbes returns probes for fewer and fewer of the query's rarest words.
func (m *matcher) planRelaxedProbes() []probe {
	var probes []probe
	words := m.selectRarestWords()
	for wordCount := min(len(words)-1, 3); wordCount > 0; wordCount-- {
		var relaxed probe
		for _, word := range words[:wordCount] {
			relaxed.termGroups = append(relaxed.termGroups, word.closest)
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
		terms = append(terms, current.anchorTerms...)
	}
	return sortTerms(terms), isExhaustive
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
	var sets wordTermSets
	bestWeight := slices.MaxFunc(patterns, func(a, b pattern) int { return cmp.Compare(a.weight, b.weight) }).weight
	for _, current := range patterns {
		sets.all = append(sets.all, current.anchorTerms...)
		if current.weight == bestWeight {
			sets.closest = append(sets.closest, current.anchorTerms[0])
			sets.documentCount += current.documentCount
		}
	}
	sets.closest, sets.all = sortTerms(sets.closest), sortTerms(sets.all)
	return sets
}

// sortTerms sorts terms in place and removes duplicates.
func sortTerms(terms []int64) []int64 {
	slices.Sort(terms)
	return slices.Compact(terms)
}
