package textsearch

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestQueryMatchesTitle(t *testing.T) {
	for _, testCase := range []struct{ name, query, title string }{
		{"upper case without the accent", "CEDULA", "Renovar la cédula"},
		{"accent that the title lacks", "cédula", "Renovar la cedula"},
		{"combining accent", "ce\u0301dula", "Renovar la cédula"},
		{"Spanish plural", "alquileres", "Un alquiler en Pocitos"},
		{"Spanish conjugation", "estacionaron", "¿Dónde estaciono?"},
		{"English inflection", "shipped", "Is shipping expensive?"},
		{"Spanish word in English text", "mutualistas", "Which mutualista is the best?"},
		{"half-typed last word", "garraf", "Una garrafa vacía"},
		{"half-typed word that is a stop word", "la", "Lavarropas"},
		{"missing letter", "aginaldo", "El aguinaldo"},
		{"swapped letters", "Tacaurembó", "Vivir en Tacuarembó"},
		{"several homophones", "vacasiones", "Las vacaciones"},
		{"two typos in a long word", "pediatrisian", "A pediatrician for the baby"},
		{"whole sentence", "hola, quiero saber cómo hago para abrir una cuenta", "Abrir cuenta en el BROU"},
		{"regional synonym", "expensas", "Gastos comunes altos"},
		{"English phrase for a Spanish word", "ID card", "Renovar la cédula"},
		{"Spanish phrase for an English phrase", "gastos comunes", "What do building fees cover?"},
		{"typo in the other language", "dentsit", "Odontólogo de urgencia"},
		{"prefix in the other language", "furnit", "Vendo muebles"},
		{"dotted abbreviation", "cédula", "Perdí la C.I. ayer"},
		{"number", "185", "El ómnibus 185"},
		{"another script", "виза", "Нужна виза"},
		{"punctuation around a word", "(pasaporte%", "Pasaporte"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			f := newFixture(t)
			f.addQuestion(testCase.title, "")
			f.addQuestion("Carnaval", "")

			assert.Equal(t, []string{testCase.title}, f.searchTitles(testCase.query))
		})
	}
}

func TestQueryMatchesNothing(t *testing.T) {
	f := newFixture(t)
	f.addQuestion("¿Es caro el 100% (o más) de la cédula?", "Quiero casarme y vengo de Cuba.")
	for name, query := range map[string]string{
		"nonsense":                         "xqzv wrtplk",
		"correction beside nonsense":       "xqzv cebula",
		"LIKE wildcard":                    "%",
		"parenthesis":                      "(",
		"operators":                        `' & | ! :* \ _ $1`,
		"stop words":                       "de la",
		"long word":                        strings.Repeat("ab", 150),
		"only a filler word in common":     "quiero heladera",
		"one word of four in common":       "cédula tractor violín girasol",
		"English word with a Spanish stem": "car.",
		"valid word one letter away":       "cuna",
	} {
		assert.Empty(t, f.searchTitles(query), name)
	}
}

func TestKeywordMatchesInTheOtherLanguage(t *testing.T) {
	f := newFixture(t)
	f.insertQuestions(f.pool, Document{Title: "Pérez & Asociados", Keywords: []string{"real_estate_agent"}})

	assert.Equal(t, []string{"Pérez & Asociados"}, f.searchTitles("inmobiliaria"))
}

func TestTypoThatAnotherPostSharesIsStillCorrected(t *testing.T) {
	f := newFixture(t)
	f.addQuestion("Aginaldo", "")
	for range typoFrequencyRatio {
		f.addQuestion("Aguinaldo", "")
	}

	assert.Contains(t, f.searchTitles("aginaldo"), "Aguinaldo")
}
