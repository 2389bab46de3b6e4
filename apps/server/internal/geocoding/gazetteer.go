package geocoding

import "slices"

// gazetteer is the in-memory index of the bundled and the imported features. It is immutable.
type gazetteer struct {
	vocabulary vocabulary
	// entriesByKey lists the names that contain each significant word.
	entriesByKey map[string][]*nameEntry
	// areasByKey lists the meanings of each name of a department, a town or a neighborhood.
	areasByKey map[string][]area
}

// nameEntry is one of the names of a feature.
type nameEntry struct {
	name
	feature *feature
}

type nameMatch struct {
	nameScore
	feature *feature
}

// matchName returns the features that words may name, each once, in a deterministic order.
func (g *gazetteer) matchName(words []word, expandWord func(word) map[string]similarity) []nameMatch {
	typed := typedName{name: buildName(words)}
	for _, word := range typed.words {
		typed.expansions = append(typed.expansions, expandWord(word))
	}
	var matches []nameMatch
	indexByFeature := map[*feature]int{}
	for _, key := range g.listSelectiveKeys(typed) {
		for _, entry := range g.entriesByKey[key] {
			score, isMatch := typed.scoreName(entry.name)
			if !isMatch {
				continue
			}
			if index, isKnown := indexByFeature[entry.feature]; !isKnown {
				indexByFeature[entry.feature] = len(matches)
				matches = append(matches, nameMatch{score, entry.feature})
			} else if score.value > matches[index].value {
				matches[index].nameScore = score
			}
		}
	}
	return matches
}

// listSelectiveKeys returns the keys whose names are worth scoring. A number always has to match.
// Otherwise one typed word can be missing from the name, so the two rarest words are enough.
func (g *gazetteer) listSelectiveKeys(typed typedName) []string {
	type keyGroup struct {
		keys       []string
		entryCount int
	}
	var groups []keyGroup
	for index, word := range typed.words {
		if isNumber(word.text) {
			return []string{word.key}
		}
		if len(word.text) == 1 && len(typed.words) > 1 {
			continue
		}
		var group keyGroup
		for key := range typed.expansions[index] {
			group.keys, group.entryCount = append(group.keys, key), group.entryCount+len(g.entriesByKey[key])
		}
		groups = append(groups, group)
	}
	slices.SortStableFunc(groups, func(a, b keyGroup) int { return a.entryCount - b.entryCount })
	var keys []string
	for _, group := range groups[:min(len(groups), 2)] {
		keys = append(keys, group.keys...)
	}
	slices.Sort(keys)
	return keys
}
