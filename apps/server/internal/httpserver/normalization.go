package httpserver

import (
	"net/url"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"rambla/internal/apierror"
	"rambla/internal/database"
)

const maxJSONDepth = 10

var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// normalizeText must give the same result as normalizeText in the app, so that both count the same length.
func normalizeText(field, text string) (string, error) {
	if strings.ContainsRune(text, 0) || !utf8.ValidString(text) {
		return "", apierror.NewInvalidField(field, "invalid", "contains U+0000 or invalid UTF-8")
	}
	if strings.HasSuffix(strings.ToLower(field), "password") {
		return text, nil
	}
	trimmed := strings.TrimFunc(text, func(r rune) bool { return unicode.IsSpace(r) || r == '\uFEFF' })
	return norm.NFC.String(lineEndReplacer.Replace(trimmed)), nil
}

// normalizeJSON normalizes every string and number inside a decoded JSON value, in place.
func normalizeJSON(path []string, value any) (any, error) {
	if len(path) > maxJSONDepth {
		return nil, apierror.NewInvalidField(path[0], "invalid", "is nested more than %d levels deep", maxJSONDepth)
	}
	var err error
	switch typed := value.(type) {
	case string:
		return normalizeText(strings.Join(path, "."), typed)
	case float64:
		return database.FlushToZero(typed), nil
	case []any:
		for index, item := range typed {
			if typed[index], err = normalizeJSON(append(path, strconv.Itoa(index)), item); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for key, item := range typed {
			if typed[key], err = normalizeJSON(append(path, key), item); err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}

// normalizeQuery normalizes every query parameter and drops the empty ones.
func normalizeQuery(rawQuery string) (url.Values, error) {
	query, err := url.ParseQuery(rawQuery)
	if err != nil {
		return nil, apierror.NewInvalidInput("malformed query string: " + err.Error())
	}
	normalized := make(url.Values, len(query))
	for name, values := range query {
		for _, value := range values {
			text, err := normalizeText(name, value)
			if err != nil {
				return nil, err
			}
			if text != "" {
				normalized.Add(name, text)
			}
		}
	}
	return normalized, nil
}
