package geocoding

import (
	"slices"

	"rambla/internal/api"
)

// laterClausePenalty favors the start of the text, where people put the address itself.
const laterClausePenalty = 0.3

// query is a geocoding request. city and precision are optional.
type query struct {
	text      string
	city      api.City
	precision api.GeocodePrecision
}

// search holds the state of one query.
type search struct {
	*gazetteer
	query
	scope      scope
	expansions map[word]map[string]similarity
}

// geocode returns the best results for a query. The result is never nil.
func (g *gazetteer) geocode(request query) []api.GeocodeResult {
	s := &search{gazetteer: g, query: request, expansions: map[word]map[string]similarity{}}
	allClauses := parseAddress(request.text)
	clauses, areas := s.extractScope(allClauses)
	switch {
	case len(clauses) == 0 && len(areas) > 0:
		// In "Maldonado, Montevideo", the first name is the one to find.
		clauses, areas = []clause{{words: areas[0].words}}, areas[1:]
	case len(clauses) == 0:
		// "Uruguay" alone is the avenue.
		clauses = allClauses
	}
	s.scope = areas

	var candidates []candidate
	for index, current := range clauses {
		if current.isCrossStreet {
			continue
		}
		for _, found := range s.searchClause(current, clauses[index+1:]) {
			// A later clause is often the name of a shop or a building, so a street of that name is not enough.
			if index > 0 && !found.isExact() {
				continue
			}
			if index > 0 {
				found.score -= laterClausePenalty
			}
			candidates = append(candidates, found)
		}
	}
	if len(candidates) == 0 {
		candidates = s.listAreaCandidates()
	}
	return s.rankCandidates(candidates)
}

func (s *search) searchClause(current clause, following []clause) []candidate {
	var markedCrossStreets []crossStreet
	for _, next := range following {
		if next.isCrossStreet {
			markedCrossStreets = append(markedCrossStreets, s.matchCrossStreets(next.words)...)
		}
	}
	var candidates []candidate
	hasLongerName := false
	for _, option := range listReadings(current.words) {
		// "Batlle y Ordóñez" is a street, so it is not also read as a corner.
		if hasLongerName && option.door.number == 0 {
			continue
		}
		matches := s.matchInScope(option.name)
		if len(matches) == 0 {
			continue
		}
		crossStreets := append(s.matchCrossStreets(option.rest), markedCrossStreets...)
		crossStreets = crossStreets[:min(len(crossStreets), maxCrossStreets)]
		for _, match := range matches {
			hasLongerName = hasLongerName || !match.isWeak && !match.isPrefix
			candidates = append(candidates, s.locateMatch(match, option, crossStreets)...)
		}
	}
	return candidates
}

// matchCrossStreets reads words as one street, or else as the two streets of "entre X y Z".
// A street that is not in the gazetteer has no matches.
func (s *search) matchCrossStreets(words []word) []crossStreet {
	if len(words) == 0 {
		return nil
	}
	// The readings also drop a door number from the cross street.
	readings := listReadings(words)
	for index, option := range readings {
		matches := s.matchInScope(option.name)
		if len(matches) == 0 && index < len(readings)-1 {
			continue
		}
		if option.door.number > 0 {
			return []crossStreet{buildCrossStreet(matches)}
		}
		return append([]crossStreet{buildCrossStreet(matches)}, s.matchCrossStreets(option.rest)...)
	}
	return nil
}

// matchInScope drops weak matches outside the preferred city: among all the streets of the country,
// almost any word is a typo of one.
func (s *search) matchInScope(words []word) []nameMatch {
	return slices.DeleteFunc(s.matchWords(words), func(match nameMatch) bool {
		isUnlikely := match.isWeak && !match.feature.isBundled && !s.isExpectedTown(match.feature.town)
		return isUnlikely || !s.scope.allowsFeature(match.feature)
	})
}

func (s *search) matchWords(words []word) []nameMatch {
	return s.matchName(words, func(typed word) map[string]similarity {
		if s.expansions[typed] == nil {
			s.expansions[typed] = s.vocabulary.expandWord(typed)
		}
		return s.expansions[typed]
	})
}

// listAreaCandidates returns the first typed area, for an address whose street is unknown.
func (s *search) listAreaCandidates() []candidate {
	if len(s.scope) == 0 {
		return nil
	}
	var candidates []candidate
	for _, meaning := range s.scope[0].meanings {
		// The center of Montevideo says nothing about an address in it.
		if target := meaning.feature; target != nil && target.label != montevideo && s.scope.allowsFeature(target) {
			candidates = append(candidates, candidate{feature: target, location: target.center, precision: target.precision})
		}
	}
	if len(candidates) == 0 {
		s.scope = s.scope[1:]
		return s.listAreaCandidates()
	}
	return candidates
}
