package publicpage

import (
	"encoding/json"
	"fmt"
	"math"
	"strings"
	"time"
	_ "time/tzdata" // The host may have no time zone database.

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"rambla/internal/api"
	"rambla/internal/legal"
)

var currencySymbols = map[api.Currency]string{api.CurrencyUSD: "US$", api.CurrencyUYU: "$U"}

// locale holds the texts and formats of one language.
type locale struct {
	Language   api.Language
	LegalPages map[string]legal.Page
	texts      map[string]string
	printer    *message.Printer
	timeZone   *time.Location
}

func loadLocales() (map[api.Language]*locale, error) {
	timeZone, err := time.LoadLocation("America/Montevideo")
	if err != nil {
		return nil, err
	}
	locales := map[api.Language]*locale{}
	for _, code := range []api.Language{api.LanguageEs, api.LanguageEn} {
		l := &locale{Language: code, printer: message.NewPrinter(language.Make(string(code))), timeZone: timeZone}
		content, err := files.ReadFile("texts/" + string(code) + ".json")
		if err != nil {
			return nil, err
		}
		if err := json.Unmarshal(content, &l.texts); err != nil {
			return nil, fmt.Errorf("parse page texts in %q: %w", code, err)
		}
		if l.LegalPages, err = legal.LoadPages(code); err != nil {
			return nil, err
		}
		locales[code] = l
	}
	return locales, nil
}

// Translate formats the text under key, a fmt format, with the language's digit separators.
func (l *locale) Translate(key string, arguments ...any) string {
	return l.printer.Sprintf(l.texts[key], arguments...)
}

func (l *locale) formatCount(key string, count int) string {
	if count == 1 {
		return l.Translate(key+"_one", count)
	}
	return l.Translate(key+"_other", count)
}

func (l *locale) formatPrice(amount float64, currency api.Currency) string {
	if amount == math.Trunc(amount) {
		return l.printer.Sprintf("%s %.0f", currencySymbols[currency], amount)
	}
	return l.printer.Sprintf("%s %.2f", currencySymbols[currency], amount)
}

// formatDate returns the date in Uruguay at instant.
func (l *locale) formatDate(instant time.Time) string {
	local := instant.In(l.timeZone)
	monthName := strings.Fields(l.texts["months"])[local.Month()-1]
	return l.Translate("date", local.Day(), monthName, local.Format("2006"))
}

// formatPeriod returns start and end in Uruguay's time, with the date once if they share it.
func (l *locale) formatPeriod(start, end time.Time) string {
	if l.formatDate(start) == l.formatDate(end) {
		return l.formatDateTime(start) + "–" + end.In(l.timeZone).Format("15:04")
	}
	return l.formatDateTime(start) + " – " + l.formatDateTime(end)
}

func (l *locale) formatDateTime(instant time.Time) string {
	local := instant.In(l.timeZone)
	weekdayName := strings.Fields(l.texts["weekdays"])[local.Weekday()]
	return weekdayName + " " + l.formatDate(local) + ", " + local.Format("15:04")
}

// formatLocation returns "Pocitos, Montevideo", or the city alone if area is empty.
func (l *locale) formatLocation(area string, city api.City) string {
	return joinNonEmpty(", ", area, l.Translate("City."+string(city)))
}
