package geocoding

import "slices"

// A name that is typed in full scores 1. Each difference subtracts a penalty.
const (
	omittedWordPenalty     = 0.04
	omittedLastWordPenalty = 0.2
	unfinishedNamePenalty  = 0.1
	extraWordPenalty       = 0.25
	omittedMinorPenalty    = 0.005
	extraMinorPenalty      = 0.04
	omittedTypePenalty     = 0.08
	omittedAvenuePenalty   = 0.04
	extraTypePenalty       = 0.06
	wrongTypePenalty       = 0.2
)

var similarityPenalties = [...]float64{similarityTypo: 0.2, similarityPrefix: 0.15, similarityInitial: 0.02, similarityExact: 0}

// name is the name of a feature, or the part of a query that may be one.
type name struct {
	// words are the significant words.
	words []word
	// minorKeys are the keys of titles and connectors.
	minorKeys      []string
	typeKey        string
	hasConjunction bool
}

func buildName(words []word) name {
	var result name
	for _, word := range words {
		switch {
		case word.role == roleSignificant:
			result.words = append(result.words, word)
		case word.role == roleConjunction:
			result.hasConjunction = true
		case word.role == roleStreetType && result.typeKey == "":
			result.typeKey = word.key
		default:
			result.minorKeys = append(result.minorKeys, word.key)
		}
	}
	// In "la Rambla" and "El Maestro", the last word is the name itself.
	if len(result.words) == 0 && len(words) > 0 {
		if last := words[len(words)-1]; last.role == roleTitle || last.key == waterfrontKey {
			return name{words: []word{last}}
		}
	}
	return result
}

// nameScore says how well a typed name matches the name of a feature.
type nameScore struct {
	value float64
	// isWeak is set for a typo, an extra word or a missing surname: such a match needs a door or a corner to confirm it.
	isWeak  bool
	hasTypo bool
	// isPrefix is set when the last word is half-typed.
	isPrefix bool
	// hasOmissions is set when a significant word was not typed.
	hasOmissions bool
}

// typedName is a name in a query, with the keys that each of its words may stand for.
type typedName struct {
	name
	expansions []map[string]similarity
}

// scoreName compares the words in any order, since the official files often put the surname first.
func (t typedName) scoreName(target name) (score nameScore, isMatch bool) {
	if t.hasConjunction && !target.hasConjunction || len(t.words) > len(target.words)+1 {
		return score, false
	}
	// Ruta 10 is not Calle 10.
	if t.isNumbered() && t.typeKey != "" && target.typeKey != t.typeKey && (target.typeKey != "" || len(target.words) > 1) {
		return score, false
	}
	score.value = 1
	isMatched := make([]bool, len(target.words))
	extraCount, exactCount, initialCount := 0, 0, 0
	// Surnames come last and choose first, so that an initial cannot take their match.
	for index, typed := range slices.Backward(t.words) {
		targetIndex, closeness := t.findClosestWord(index, target.words, isMatched)
		switch closeness {
		case similarityNone:
			if extraCount++; extraCount > 1 || isNumber(typed.key) {
				return score, false
			}
			score.value, score.isWeak = score.value-extraWordPenalty, true
			continue
		case similarityTypo:
			score.isWeak, score.hasTypo = true, true
		case similarityPrefix:
			score.isPrefix = true
		case similarityInitial:
			initialCount++
		case similarityExact:
			exactCount++
		}
		isMatched[targetIndex] = true
		score.value -= similarityPenalties[closeness]
	}
	score.subtractOmissions(isMatched, t.words[len(t.words)-1].isLast)
	score.value -= measureMinorPenalty(t.name, target)

	omitsDay := !isMatched[0] && len(target.words) > 1 && isNumber(target.words[0].key) && slices.Contains(monthKeys, target.words[1].key)
	hasOnlyInitials := initialCount+extraCount == len(t.words)
	isAnotherName := extraCount > 0 && (score.hasOmissions || exactCount == 0 || len(target.words[0].key) < minOneTypoLength && exactCount == 1)
	isMisspelledFirstName := score.hasTypo && exactCount == 0 && !isMatched[len(isMatched)-1]
	return score, !omitsDay && !hasOnlyInitials && !isAnotherName && !isMisspelledFirstName
}

func (t typedName) findClosestWord(typedIndex int, targets []word, isMatched []bool) (bestIndex int, best similarity) {
	typed := t.words[typedIndex]
	for index, target := range targets {
		closeness := t.expansions[typedIndex][target.key]
		if closeness == similarityNone && (isInitialOf(typed, target) || isInitialOf(target, typed)) {
			closeness = similarityInitial
		}
		if !isMatched[index] && closeness >= best {
			bestIndex, best = index, closeness
		}
	}
	return bestIndex, best
}

func isInitialOf(initial, full word) bool {
	return len(initial.text) == 1 && !isNumber(initial.text) && initial.text[0] == full.text[0]
}

func (s *nameScore) subtractOmissions(isMatched []bool, endsQuery bool) {
	for _, isTyped := range isMatched {
		if !isTyped {
			s.value, s.hasOmissions = s.value-omittedWordPenalty, true
		}
	}
	switch {
	case isMatched[len(isMatched)-1]:
	case isMatched[0] && endsQuery:
		s.value, s.isWeak = s.value-unfinishedNamePenalty, true
	default:
		s.value, s.isWeak = s.value-omittedLastWordPenalty, true
	}
}

// measureMinorPenalty compares titles, connectors and street types.
func measureMinorPenalty(typed, target name) float64 {
	penalty := extraMinorPenalty*countMissingKeys(typed.minorKeys, target.minorKeys) +
		omittedMinorPenalty*countMissingKeys(target.minorKeys, typed.minorKeys)
	isTargetAvenue := slices.Contains(avenueKeys, target.typeKey)
	switch {
	case typed.typeKey == target.typeKey, typed.isPlainStreet() && target.isPlainStreet():
		return penalty
	case typed.isPlainStreet() && isTargetAvenue:
		return penalty + omittedAvenuePenalty
	case typed.typeKey == "":
		return penalty + omittedTypePenalty
	case target.typeKey == "", isTargetAvenue && slices.Contains(avenueKeys, typed.typeKey):
		return penalty + extraTypePenalty
	default:
		return penalty + wrongTypePenalty
	}
}

func (n name) isNumbered() bool {
	return len(n.words) == 1 && isNumber(n.words[0].text)
}

func (n name) isPlainStreet() bool {
	return n.typeKey == "" || n.typeKey == plainStreetKey
}

func countMissingKeys(keys, otherKeys []string) float64 {
	count := 0.0
	for _, key := range keys {
		if !slices.Contains(otherKeys, key) {
			count++
		}
	}
	return count
}
