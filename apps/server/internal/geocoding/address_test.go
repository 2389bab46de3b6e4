package geocoding

import (
	"fmt"
	"math/rand"
	"slices"
	"strings"
	"testing"
	"testing/quick"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"rambla/internal/api"
)

// checkEquivalentText requires that rewriting an address of a random bundled door does not change its best result.
func checkEquivalentText(t *testing.T, rewriteAddress func(street string, number int32, choice int) string) {
	bundled := loadBundledGazetteer(t)
	streets := slices.DeleteFunc(loadBundledRows(t, "streets"), func(row bundledRow) bool { return row.parent != montevideo })
	property := func(streetIndex, doorIndex, choice uint16) bool {
		street := streets[int(streetIndex)%len(streets)]
		number := street.columns[0][int(doorIndex)%len(street.columns[0])].number
		text := rewriteAddress(street.names[0], number, int(choice))
		results := bundled.geocode(query{text: text, city: api.CityMontevideo})
		return assert.NotEmpty(t, results, text) && assert.Equal(t, fmt.Sprint(street.names[0], " ", number), results[0].Label, text)
	}
	require.NoError(t, quick.Check(property, &quick.Config{MaxCount: 500, Rand: rand.New(rand.NewSource(1))}))
}

func TestCaseAccentsAndSpacingDoNotChangeTheResult(t *testing.T) {
	spellings := []func(string) string{
		strings.ToUpper, strings.ToLower, norm.NFD.String,
		strings.NewReplacer("á", "a", "é", "e", "í", "i", "ó", "o", "ú", "u", "ñ", "n").Replace,
		strings.NewReplacer(" ", "\u00a0\t").Replace, strings.NewReplacer(". ", ".").Replace, strings.NewReplacer(".", "").Replace,
	}
	checkEquivalentText(t, func(street string, number int32, choice int) string {
		return spellings[choice%len(spellings)](fmt.Sprint(street, " ", number))
	})
}

func TestUnitSuffixDoesNotChangeTheResult(t *testing.T) {
	formats := []string{"/%d", " apto %d", ", Ap. %dB", " piso %d", " - Local %d", " of. %d", " (unidad %d)", " L.%d", " apto N° %d"}
	checkEquivalentText(t, func(street string, number int32, choice int) string {
		return fmt.Sprintf("%s %d"+formats[choice%len(formats)], street, number, choice%2000+1)
	})
}

func TestTrailingCityDoesNotChangeTheResult(t *testing.T) {
	suffixes := []string{", Montevideo", " montevideo", ", Montevideo, Uruguay", " - Mvd", ", Centro, Montevideo", " en Montevideo"}
	checkEquivalentText(t, func(street string, number int32, choice int) string {
		return fmt.Sprint(street, " ", number, suffixes[choice%len(suffixes)])
	})
}

func FuzzParseAddress(f *testing.F) {
	for _, seed := range []string{
		"Av. Garzón 1975 Bis, Colón, Montevideo", "Colorado 1500 - 1800", "Colonia e/ Ejido y Yaguarón", "Rivera al 3000",
		"18 de Julio 1234/501", "Calle 20 y 27 Punta del Este", "Av. Roosevelt Pda. 10 y 1/2", "Mz.223 S.15", "Treinta y Tres s/n",
		"y & al 0, 99999999999999999999-1 \xff",
	} {
		f.Add(seed)
	}
	bundled := loadBundledGazetteer(f)
	f.Fuzz(func(t *testing.T, text string) {
		wordCount := 0
		for _, parsed := range parseAddress(text) {
			require.NotEmpty(t, parsed.words)
			wordCount += len(parsed.words)
		}
		require.LessOrEqual(t, wordCount, maxAddressWords)

		results := bundled.geocode(query{text: text})
		require.LessOrEqual(t, len(results), maxResults)
		for _, result := range results {
			require.True(t, result.Lat > minLatitude && result.Lat < maxLatitude, "latitude of %+v", result)
			require.True(t, result.Lng > minLongitude && result.Lng < maxLongitude, "longitude of %+v", result)
		}
	})
}
