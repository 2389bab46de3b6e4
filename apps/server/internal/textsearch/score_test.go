package textsearch

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// A tie would put the later post first, so the better one is always added first.
func TestBetterMatchComesFirst(t *testing.T) {
	for _, testCase := range []struct {
		name, query   string
		better, worse Document
	}{
		{"title before body", "garrafa", Document{Title: "Garrafa"}, Document{Title: "Cocina", Body: "Garrafa"}},
		{"keyword before body", "muebles", Document{Title: "Sofá", Keywords: []string{"furniture"}}, Document{Title: "Flete", Body: "Muebles"}},
		{"same word before synonym", "heladera", Document{Title: "Heladera"}, Document{Title: "Fridge"}},
		{"synonym before completion", "car", Document{Title: "Auto"}, Document{Title: "Carrasco"}},
		{"consecutive before scattered", "plaza Cagancha", Document{Title: "Feria plaza Cagancha"}, Document{Title: "Plaza feria Cagancha"}},
		{"short title before long", "garrafa", Document{Title: "Garrafa"}, Document{Title: "Cocina, horno y garrafa"}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			f := newFixture(t)
			f.insertQuestions(f.pool, testCase.better, testCase.worse)

			assert.Equal(t, []string{testCase.better.Title, testCase.worse.Title}, f.searchTitles(testCase.query))
		})
	}
}

func TestHalfMatchIsDroppedBesideAFullMatch(t *testing.T) {
	f := newFixture(t)
	f.addQuestion("Mesa de roble", "")
	f.addQuestion("Mesa de vidrio", "")

	assert.Equal(t, []string{"Mesa de roble"}, f.searchTitles("mesa roble"))
}

func TestWordsOfAQuestionAndOfItsAnswerAddUp(t *testing.T) {
	f := newFixture(t)
	f.addAnswer(f.addQuestion("Pagar la patente", ""), "En Abitab")
	f.addQuestion("Patente vencida", "")

	assert.Equal(t, []string{"Pagar la patente"}, f.searchTitles("patente abitab"))
}

func TestAcceptedAnswerWeighsMore(t *testing.T) {
	f := newFixture(t)
	questionID := f.addQuestion("Accepted", "")
	answerID := f.addAnswer(questionID, "En Abitab")
	f.addAnswer(f.addQuestion("Plain", ""), "En Abitab")

	require.NoError(t, SetAcceptedAnswer(t.Context(), f.pool, questionID, &answerID))

	assert.Equal(t, []string{"Accepted", "Plain"}, f.searchTitles("abitab"))
}

func TestClearedAcceptedAnswerLosesItsWeight(t *testing.T) {
	f := newFixture(t)
	questionID := f.addQuestion("Older", "")
	answerID := f.addAnswer(questionID, "En Abitab")
	f.addAnswer(f.addQuestion("Newer", ""), "En Abitab")
	require.NoError(t, SetAcceptedAnswer(t.Context(), f.pool, questionID, &answerID))

	require.NoError(t, SetAcceptedAnswer(t.Context(), f.pool, questionID, nil))

	assert.Equal(t, []string{"Newer", "Older"}, f.searchTitles("abitab"))
}
