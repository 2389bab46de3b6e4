// Package contact normalizes the phone numbers and websites that members type.
package contact

import (
	"net/url"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/nyaruka/phonenumbers"

	"rambla/internal/apierror"
)

const (
	defaultRegion = "UY"
	// maxWebsiteLength is the maxLength of the Website schema, which the added scheme must not exceed.
	maxWebsiteLength = 300
)

var (
	// Short and toll-free numbers cannot be dialed with a country code.
	domesticNumberPattern = regexp.MustCompile(`^(1\d{2,3}|911|0800\d{4})$`)
	hostnamePattern       = regexp.MustCompile(`^([\p{L}\p{N}_-]+\.)+\p{L}[\p{L}\p{N}-]+$`)
)

// NormalizePhone returns text in E.164, or as bare digits for a short or 0800 number. A number
// without a country code is Uruguayan. The result is nil if text is nil or empty.
func NormalizePhone(field string, text *string) (*string, error) {
	if isEmpty(text) {
		return nil, nil
	}
	// A number copied from a phone's contacts carries direction marks and no-break spaces.
	cleanText := strings.Map(normalizeSeparator, *text)
	digits := phonenumbers.NormalizeDigitsOnly(cleanText)
	if domesticNumberPattern.MatchString(digits) && !strings.Contains(cleanText, "+") {
		return &digits, nil
	}
	number, err := phonenumbers.Parse(cleanText, defaultRegion)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return nil, apierror.NewInvalidField(field, "invalid_phone", "expected a Uruguayan number, or + and a country code")
	}
	if number.GetExtension() != "" {
		return nil, apierror.NewInvalidField(field, "phone_extension", "an extension cannot be stored in E.164")
	}
	return new(phonenumbers.Format(number, phonenumbers.E164)), nil
}

// NormalizeWebsite returns text as an http or https URL, or nil if text is nil or empty.
func NormalizeWebsite(field string, text *string) (*string, error) {
	if isEmpty(text) {
		return nil, nil
	}
	address, err := url.Parse(*text)
	if err != nil || address.Host == "" {
		address, err = url.Parse("https://" + *text)
	}
	// User information would let "https://bank.example@other.example" pass for another site.
	if err != nil || (address.Scheme != "http" && address.Scheme != "https") || address.User != nil ||
		!hostnamePattern.MatchString(address.Hostname()) {
		return nil, apierror.NewInvalidField(field, "invalid_website", "expected an http or https URL with a domain name")
	}
	// URL.String would percent-encode the host of an internationalized domain.
	origin := address.Scheme + "://" + strings.ToLower(address.Host)
	address.Scheme, address.Host = "", ""
	normalized := origin + address.String()
	if utf8.RuneCountInString(normalized) > maxWebsiteLength {
		return nil, apierror.NewInvalidField(field, "website_too_long", "the normalized URL exceeds %d code points", maxWebsiteLength)
	}
	return &normalized, nil
}

// RequireAny returns an error for contactPhone unless the post has a phone or an email address.
func RequireAny(phone, email *string) error {
	if isEmpty(phone) && isEmpty(email) {
		return apierror.NewInvalidField("contactPhone", "contact_required", "at least one of contactPhone and contactEmail is required")
	}
	return nil
}

func isEmpty(text *string) bool {
	return text == nil || *text == ""
}

func normalizeSeparator(character rune) rune {
	switch {
	case unicode.Is(unicode.Cf, character):
		return -1
	case unicode.IsSpace(character), unicode.Is(unicode.Pd, character):
		return ' '
	default:
		return character
	}
}
