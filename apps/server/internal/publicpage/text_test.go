package publicpage

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
)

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
