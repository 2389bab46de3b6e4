package publicpage

import (
	"maps"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla"
	"rambla/internal/api"
)

func loadLocale(t *testing.T, language api.Language) *locale {
	locales, err := loadLocales()
	require.NoError(t, err)
	return locales[language]
}

func TestLanguagesHaveTheSameKeysAndFormatVerbs(t *testing.T) {
	english, spanish := loadLocale(t, api.LanguageEn).texts, loadLocale(t, api.LanguageEs).texts
	require.Equal(t, slices.Sorted(maps.Keys(english)), slices.Sorted(maps.Keys(spanish)))
	verbPattern := regexp.MustCompile(`%[.\d]*\w`)
	for key := range english {
		require.Equal(t, verbPattern.FindAllString(english[key], -1), verbPattern.FindAllString(spanish[key], -1), key)
	}
}

func TestEveryShownEnumValueHasAText(t *testing.T) {
	contract, err := rambla.LoadContract()
	require.NoError(t, err)
	texts := loadLocale(t, api.LanguageEn).texts
	for _, schemaName := range []string{
		"City", "Topic", "DealType", "ListingKind", "LeaseTerm", "PricePeriod",
		"ClassifiedCategory", "ClassifiedCondition", "ProviderCategory", "GuideAudience",
	} {
		for _, value := range contract.Components.Schemas[schemaName].Value.Enum {
			require.NotEmpty(t, texts[schemaName+"."+value.(string)], "%s.%s", schemaName, value)
		}
	}
}

func TestEveryLiteralKeyHasAText(t *testing.T) {
	texts := loadLocale(t, api.LanguageEn).texts
	keyPattern := regexp.MustCompile(`Translate[ (]"([\w.]*\w)"`)
	for _, pattern := range []string{"*.go", "templates/*.html"} {
		filePaths, err := filepath.Glob(pattern)
		require.NoError(t, err)
		for _, filePath := range filePaths {
			source, err := os.ReadFile(filePath)
			require.NoError(t, err)
			for _, match := range keyPattern.FindAllStringSubmatch(string(source), -1) {
				require.NotEmpty(t, texts[match[1]], "%s in %s", match[1], filePath)
			}
		}
	}
}

func TestRedactContactsReplacesNumbersAndAddresses(t *testing.T) {
	english := loadLocale(t, api.LanguageEn)
	for _, contact := range []string{
		"099123456", "099 123 456", "099-12-34-56", "099.123.456", "598 99 123 456", "+598 99 123 456", "+1 (415) 555-0100",
		"2901 2345", "4244 12 34", "ana.pérez+casa@example.com.uy",
	} {
		require.Equal(t, "Ana: [shown in the app].", redactContacts(english, "Ana: "+contact+"."))
	}
}

func TestRedactContactsKeepsOtherNumbers(t *testing.T) {
	const text = "US$ 250.000 or $U 2.500.000, 30000+4500 GC, 2026-2027, 09/01/2027, 09.01.2027, Rivera 2800, @ 19:30, call 911"
	require.Equal(t, text, redactContacts(loadLocale(t, api.LanguageEn), text))
}

func TestExcerptIsOneLineCutBetweenCharacters(t *testing.T) {
	require.Equal(t, "a b "+strings.Repeat("ñ", 195)+"…", buildExcerpt("a\n\nb "+strings.Repeat("ñ", 300)))
}
