package publicpage

import (
	"maps"
	"os"
	"path/filepath"
	"regexp"
	"slices"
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
