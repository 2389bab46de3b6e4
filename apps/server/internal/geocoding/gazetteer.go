package geocoding

import (
	"maps"
	"slices"
)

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
	label   string
}

// buildLabel completes a name such as "10", which the official files use for both a street and a highway.
func (e *nameEntry) buildLabel(typed name) string {
	switch {
	case !e.isNumbered() || e.typeKey != "":
		return e.feature.label
	case typed.typeKey == highwayKey:
		return "Ruta " + e.feature.label
	default:
		return "Calle " + e.feature.label
	}
}

// matchName returns the features that typed may name, each once, in a deterministic order.
func (g *gazetteer) matchName(typed typedName) []nameMatch {
	var matches []nameMatch
	indexByFeature := map[*feature]int{}
	for _, entry := range g.listPlausibleEntries(typed) {
		score, isMatch := typed.scoreName(entry.name)
		if !isMatch {
			continue
		}
		if index, isKnown := indexByFeature[entry.feature]; !isKnown {
			indexByFeature[entry.feature] = len(matches)
			matches = append(matches, nameMatch{score, entry.feature, entry.buildLabel(typed.name)})
		} else if score.value > matches[index].value {
			matches[index].nameScore = score
		}
	}
	return matches
}

// listPlausibleEntries returns the names that contain the rarest typed word. That word may also be
// the one extra word that a match allows, so it adds the shorter names that contain the next rarest.
func (g *gazetteer) listPlausibleEntries(typed typedName) []*nameEntry {
	var groups [][]*nameEntry
	for index, word := range typed.words {
		if isInitial := len(word.text) == 1 && !isNumber(word.text); isInitial && len(typed.words) > 1 {
			continue
		}
		var entries []*nameEntry
		for _, key := range slices.Sorted(maps.Keys(typed.expansions[index])) {
			entries = append(entries, g.entriesByKey[key]...)
		}
		groups = append(groups, entries)
	}
	slices.SortStableFunc(groups, func(a, b []*nameEntry) int { return len(a) - len(b) })
	if len(groups) > 1 {
		groups = [][]*nameEntry{groups[0], slices.DeleteFunc(groups[1], func(e *nameEntry) bool { return len(e.words) >= len(typed.words) })}
	}
	return slices.Concat(groups...)
}
