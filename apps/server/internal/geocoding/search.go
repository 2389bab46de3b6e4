package geocoding

import (
	"cmp"
	"slices"

	"rambla/internal/api"
)

const (
	// laterClausePenalty favors the start of the text, where people put the address itself.
	laterClausePenalty = 0.3
	// maxWeakMatches bounds the corners to try for a first name, which hundreds of streets share.
	maxWeakMatches = 20
)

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
	scope scope
	// expansions caches expandWord, since each word is part of several readings.
	expansions map[word]map[string]similarity
}

// geocode returns the best results for a query. The result is never nil.
func (g *gazetteer) geocode(request query) []api.GeocodeResult {
	s := &search{gazetteer: g, query: request, expansions: map[word]map[string]similarity{}}
	clauses := parseAddress(request.text)
	candidates := s.searchClauses(clauses, true)
	if len(candidates) == 0 && slices.ContainsFunc(s.scope, func(p areaPhrase) bool { return p.isGuess }) {
		retry := *s
		if found := retry.searchClauses(clauses, false); slices.ContainsFunc(found, candidate.isExact) {
			return retry.rankCandidates(found)
		}
	}
	if len(candidates) == 0 {
		candidates = s.scope.listCandidates()
	}
	return s.rankCandidates(candidates)
}

// searchClauses sets the scope from the area names in allClauses, and searches the rest within it.
func (s *search) searchClauses(allClauses []clause, mayGuessAreas bool) []candidate {
	clauses, areas := s.extractScope(allClauses, mayGuessAreas)
	switch {
	case len(clauses) == 0 && len(areas) > 0:
		// In "Maldonado, Montevideo", the first name is the one to find.
		clauses, areas = []clause{{words: areas[0].words}}, areas[1:]
	case len(clauses) == 0:
		// "Uruguay" alone is the avenue.
		clauses = allClauses
	}
	s.scope = areas
	if len(clauses) == 0 {
		return nil
	}

	candidates := s.searchClause(clauses[0], clauses[1:])
	if len(clauses) > 1 && !clauses[1].isCrossStreet && !slices.ContainsFunc(candidates, candidate.isExact) {
		// The comma may be inside the name, as in "Varela, José Pedro 3385".
		joined := clause{words: slices.Concat(clauses[0].words, clauses[1].words)}
		if found := s.searchClause(joined, clauses[2:]); slices.ContainsFunc(found, candidate.isExact) {
			return found
		}
	}
	return append(candidates, s.searchLaterClauses(clauses[1:])...)
}

// searchLaterClauses returns only doors, corners and landmarks, because a later clause is often
// the name of a shop or a building, which a street may happen to share.
func (s *search) searchLaterClauses(clauses []clause) []candidate {
	var candidates []candidate
	for index, current := range clauses {
		if current.isCrossStreet {
			continue
		}
		for _, found := range s.searchClause(current, clauses[index+1:]) {
			if found.isExact() {
				found.score -= laterClausePenalty
				candidates = append(candidates, found)
			}
		}
	}
	return candidates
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

// matchInScope returns the best match first. It drops weak matches outside the preferred city:
// among all the streets of the country, almost any word is a typo of one.
func (s *search) matchInScope(words []word) []nameMatch {
	matches := slices.DeleteFunc(s.matchWords(words), func(match nameMatch) bool {
		isUnlikely := match.isWeak && !match.feature.isBundled && !s.isExpectedTown(match.feature.town)
		return isUnlikely || !s.scope.allowsFeature(match.feature)
	})
	slices.SortStableFunc(matches, func(a, b nameMatch) int { return cmp.Compare(b.value, a.value) })
	weakCount := 0
	return slices.DeleteFunc(matches, func(match nameMatch) bool {
		if match.isWeak && !match.feature.isBundled {
			weakCount++
			return weakCount > maxWeakMatches
		}
		return false
	})
}

func (s *search) matchWords(words []word) []nameMatch {
	typed := typedName{name: buildName(words)}
	for _, word := range typed.words {
		if s.expansions[word] == nil {
			s.expansions[word] = s.vocabulary.expandWord(word, len(s.entriesByKey[word.key]) > 0)
		}
		typed.expansions = append(typed.expansions, s.expansions[word])
	}
	return s.matchName(typed)
}
