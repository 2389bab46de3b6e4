package contact_test

import (
	"fmt"
	"math/rand"
	"strings"
	"testing"
	"testing/quick"

	"github.com/stretchr/testify/require"

	"rambla/internal/apierror"
	"rambla/internal/contact"
)

func requireFieldCode(t *testing.T, err error, expectedCode string) {
	t.Helper()
	var refusal *apierror.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, expectedCode, refusal.FieldErrors[0].Code)
}

func checkProperty(t *testing.T, property any) {
	t.Helper()
	require.NoError(t, quick.Check(property, &quick.Config{MaxCount: 500, Rand: rand.New(rand.NewSource(1))}))
}

func TestPhoneIsAcceptedAsPeopleTypeIt(t *testing.T) {
	for text, expected := range map[string]string{
		"099 123 456":       "+59899123456",
		"099123456":         "+59899123456",
		"99123456":          "+59899123456",
		"+598 099 123 456":  "+59899123456",
		"(+598) 99-123-456": "+59899123456",
		"598 99 123 456":    "+59899123456",
		"00598 99 123 456":  "+59899123456",
		"\u202a+598\u00a099\u2011123\u2011456\u202c": "+59899123456",
		"2901 2345":           "+59829012345",
		"4244 1234":           "+59842441234",
		"+54 9 11 2345-6789":  "+5491123456789",
		"+55 (11) 96123-4567": "+5511961234567",
		"+58 0412-1234567":    "+584121234567",
		"+53 5 1234567":       "+5351234567",
		"+1 (201) 555-0123":   "+12015550123",
		"0800 1234":           "08001234",
		"1727":                "1727",
		"911":                 "911",
	} {
		t.Run(text, func(t *testing.T) {
			phone, err := contact.NormalizePhone("phone", &text)
			require.NoError(t, err)
			require.Equal(t, expected, *phone)
		})
	}
}

func TestImpossiblePhoneIsRefused(t *testing.T) {
	for _, text := range []string{"099 123 45", "099 123 4567", "call me", "11 2345-6789", "+1727", "099", "099123456 / 098123456"} {
		t.Run(text, func(t *testing.T) {
			_, err := contact.NormalizePhone("phone", &text)
			requireFieldCode(t, err, "invalid_phone")
		})
	}
}

func TestExtensionIsRefusedInsteadOfDropped(t *testing.T) {
	_, err := contact.NormalizePhone("phone", new("2901 2345 int. 12"))
	requireFieldCode(t, err, "phone_extension")
}

func TestPrefixAndSeparatorsDoNotChangeAMobileNumber(t *testing.T) {
	prefixes := []string{"", "0", "+598", "+598 0", "00598 ", "(+598) "}
	separators := []string{"", " ", "-", ".", "\u00a0"}
	checkProperty(t, func(serial uint32, prefixIndex, separatorIndex uint8) bool {
		digits := fmt.Sprintf("9%d%06d", 1+serial%9, serial%1_000_000)
		groups := strings.Join([]string{digits[:2], digits[2:5], digits[5:]}, separators[int(separatorIndex)%len(separators)])
		phone, err := contact.NormalizePhone("phone", new(prefixes[int(prefixIndex)%len(prefixes)]+groups))
		return err == nil && *phone == "+598"+digits
	})
}

func TestPhoneNormalizationIsIdempotent(t *testing.T) {
	checkProperty(t, func(number uint32, hasTrunkPrefix bool) bool {
		text := fmt.Sprint(number % 100_000_000)
		if hasTrunkPrefix {
			text = "0" + text
		}
		first, _ := contact.NormalizePhone("phone", &text)
		second, err := contact.NormalizePhone("phone", first)
		return first == nil || (err == nil && *first == *second)
	})
}

func TestWebsiteIsAcceptedAsPeopleTypeIt(t *testing.T) {
	for text, expected := range map[string]string{
		"example.com.uy":                    "https://example.com.uy",
		"WWW.Example.com/Estudio":           "https://www.example.com/Estudio",
		"Http://example.com":                "http://example.com",
		"example.com:8443/a?b=c#d":          "https://example.com:8443/a?b=c#d",
		"diseño.example":                    "https://diseño.example",
		"example.com/@estudio":              "https://example.com/@estudio",
		"example.com/?to=https://a.example": "https://example.com/?to=https://a.example",
	} {
		t.Run(text, func(t *testing.T) {
			website, err := contact.NormalizeWebsite("website", &text)
			require.NoError(t, err)
			require.Equal(t, expected, *website)
		})
	}
}

func TestWebsiteMustBeHTTPWithADomainName(t *testing.T) {
	for _, text := range []string{
		"javascript:alert(1)", "javascript://example.com/%0aalert(1)", "ftp://example.com", "file:///notes.txt", "tel:099123456",
		"ana@example.com", "https://bank.example@other.example", "my site", "localhost", "https://",
	} {
		t.Run(text, func(t *testing.T) {
			_, err := contact.NormalizeWebsite("website", &text)
			requireFieldCode(t, err, "invalid_website")
		})
	}
}

func TestAnyPathKeepsTheWebsiteOnItsHost(t *testing.T) {
	checkProperty(t, func(path string) bool {
		website, err := contact.NormalizeWebsite("website", new("example.com/"+path))
		return err != nil || strings.HasPrefix(*website, "https://example.com/")
	})
}
