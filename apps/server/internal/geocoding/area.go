package geocoding

import (
	"slices"

	"rambla/internal/api"
)

// Distances are in meters.
const (
	// townRadius lets a town's name cover the resorts and suburbs that the official files list apart.
	townRadius = 6000
	// typedNeighborhoodRadius is how far from its center people stretch the name of a neighborhood.
	typedNeighborhoodRadius = 2000
	// informalNeighborhoodRadius is the size of a neighborhood that has no coverage, such as Goes.
	informalNeighborhoodRadius = 800
)

// area is a department, or a town or a neighborhood in it.
type area struct {
	department string
	// feature is nil for the whole department.
	feature *feature
}

// areaPhrase is an area name in a query. "Colonia" has two meanings: a department and a town.
type areaPhrase struct {
	words    []word
	meanings []area
	// isGuess is set when neither a comma nor a door number precedes the name, which may then be a surname.
	isGuess bool
}

// scope holds the area names of a query, in the order typed.
type scope []areaPhrase

func (a area) isNeighborhood() bool {
	return a.feature != nil && a.feature.precision == api.GeocodePrecisionNeighborhood
}

// containsFeature treats a neighborhood as its whole town, since people disagree about its limits.
func (a area) containsFeature(target *feature) bool {
	if a.feature == nil || a.department != target.town.department {
		return a.department == target.town.department
	}
	parent := a.feature.town
	isSameCity := parent.getCity() != api.CityOther && parent.getCity() == target.town.getCity()
	return parent == target.town || isSameCity || parent.center.measureDistance(target.center) <= townRadius
}

func (p areaPhrase) mayBeDepartment() bool {
	return slices.ContainsFunc(p.meanings, func(a area) bool { return a.feature == nil })
}

func (p areaPhrase) mayBeNeighborhood() bool {
	return slices.ContainsFunc(p.meanings, area.isNeighborhood)
}

// allowsFeature reports whether target is in every typed area. A neighborhood does not count
// when another area follows it, because every town has a "Centro".
func (s scope) allowsFeature(target *feature) bool {
	for index, phrase := range s {
		isInside := slices.ContainsFunc(phrase.meanings, func(a area) bool { return a.containsFeature(target) })
		if !isInside && (index == len(s)-1 || !phrase.mayBeNeighborhood()) {
			return false
		}
	}
	return true
}

// listFeatures returns the typed towns or the typed neighborhoods.
func (s scope) listFeatures(precision api.GeocodePrecision) []*feature {
	var features []*feature
	for _, phrase := range s {
		for _, meaning := range phrase.meanings {
			if meaning.feature != nil && meaning.feature.precision == precision {
				features = append(features, meaning.feature)
			}
		}
	}
	return features
}

// listCandidates returns the first typed area that fits the others, for an address whose street is unknown.
func (s scope) listCandidates() []candidate {
	var candidates []candidate
	for _, phrase := range s {
		for _, meaning := range phrase.meanings {
			// The center of Montevideo says nothing about an address in it.
			if target := meaning.feature; target != nil && target.label != montevideo && s.allowsFeature(target) {
				candidates = append(candidates, candidate{
					feature: target, label: target.label, location: target.center, precision: target.precision,
					isPartial: phrase.isGuess || phrase.mayBeDepartment(),
				})
			}
		}
		if len(candidates) > 0 {
			break
		}
	}
	return candidates
}

// extractScope removes the area names from clauses.
func (s *search) extractScope(clauses []clause, mayGuess bool) (remaining []clause, areas scope) {
	for index, current := range clauses {
		// In "Colonia esq. Minas", both names are streets.
		isStreet := current.isCrossStreet || index+1 < len(clauses) && clauses[index+1].isCrossStreet
		position := len(areas)
		for len(current.words) > 0 {
			start, ok := s.findAreaSuffix(current.words, isStreet)
			isGuess := start > 0 && !isNumber(current.words[start-1].text) && current.words[start-1].text != "bis"
			if !ok || isGuess && !mayGuess {
				remaining = append(remaining, current)
				break
			}
			suffix := current.words[start:]
			if meanings := s.areasByKey[buildPhraseKey(suffix)]; len(meanings) > 0 {
				areas = slices.Insert(areas, position, areaPhrase{suffix, meanings, isGuess})
			}
			current.words = current.words[:start]
		}
	}
	return remaining, areas
}

// findAreaSuffix returns the start of the longest area name, or "Uruguay", at the end of words.
func (s *search) findAreaSuffix(words []word, isStreet bool) (start int, ok bool) {
	for start, first := range words {
		key := buildPhraseKey(words[start:])
		if isNumber(first.text) || key != countryKey && s.areasByKey[key] == nil {
			continue
		}
		if start == 0 {
			return 0, !isStreet
		}
		return start, !s.continuesName(words, start)
	}
	return 0, false
}

// continuesName reports whether the words from start belong to a street's name, as in
// "Camino Carrasco", "Ejido y Colonia" and "Eugenio Garzón".
func (s *search) continuesName(words []word, start int) bool {
	if previous := words[start-1]; previous.role != roleSignificant || isConjunction(previous) {
		return true
	}
	nameStart := start
	for nameStart > 0 && !isNumber(words[nameStart-1].text) && words[nameStart-1].role != roleConjunction {
		nameStart--
	}
	return nameStart < start && slices.ContainsFunc(s.matchWords(words[nameStart:]), func(m nameMatch) bool { return !m.isWeak })
}
