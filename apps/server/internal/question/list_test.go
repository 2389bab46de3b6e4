package question_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/question"
	"rambla/internal/servertest"
)

func TestFiltersSelectMatchingQuestionsNewestFirst(t *testing.T) {
	f := createFixture(t)
	answeredID := f.acceptAnswer(f.createAnswer("Yes.").ID).ID
	schoolID := createQuestion(f.asker, servertest.Body{"topic": "schools"}).ID
	puntaID := createQuestion(f.asker, servertest.Body{"city": "punta_del_este"}).ID
	for query, expectedIDs := range map[string][]uuid.UUID{
		"":                                  {puntaID, schoolID, answeredID},
		"topic=banks":                       {puntaID, answeredID},
		"city=montevideo":                   {schoolID, answeredID},
		"status=answered":                   {answeredID},
		"status=open&topic=banks":           {puntaID},
		"status=closed":                     nil,
		"unanswered=true&city=montevideo":   {schoolID},
		"unanswered=false&city=montevideo":  {schoolID, answeredID},
		"topic=schools&city=punta_del_este": nil,
	} {
		require.Equal(t, expectedIDs, listIDs(f.Visitor, "/questions?"+query), query)
	}
}

func TestOpenQuestionWithAnAnswerIsNotUnanswered(t *testing.T) {
	f := createFixture(t)
	f.createAnswer("Yes.")
	require.Empty(t, listIDs(f.Visitor, "/questions?unanswered=true"))
}

func TestPagesListQuestionsOfOneInstantOnce(t *testing.T) {
	f := createFixture(t)
	expectedIDs := []uuid.UUID{f.question.ID}
	for range 4 {
		expectedIDs = append(expectedIDs, createQuestion(f.asker, nil).ID)
	}
	f.Exec(`UPDATE questions SET created_at = now()`)
	require.ElementsMatch(t, expectedIDs, listIDs(f.Visitor, "/questions?limit=2"))
}

func TestListOmitsHiddenQuestionsEvenForTheAuthor(t *testing.T) {
	f := createFixture(t)
	f.setHidden(f.question.ID, true)
	require.Empty(t, listIDs(f.asker, "/questions"))
}

func TestListOmitsBlockedAuthors(t *testing.T) {
	f := createFixture(t)
	f.blockMember(f.answerer, f.asker)
	require.Empty(t, listIDs(f.answerer, "/questions"))
}

func TestListOpenReturnsTheNewestOpenQuestions(t *testing.T) {
	f := createFixture(t)
	createQuestion(f.asker, nil)
	expected := createQuestion(f.asker, nil)
	f.acceptAnswer(f.createAnswer("Yes.").ID)
	f.Exec(`UPDATE questions SET created_at = now() WHERE id = $1`, f.question.ID)
	actual, err := question.ListOpen(t.Context(), f.Pool, auth.Viewer{}, nil, 1)
	require.NoError(t, err)
	require.Equal(t, []api.Question{expected}, actual)
}

func (f fixture) searchQuestionIDs(text string) []uuid.UUID {
	return listIDs(f.Visitor, "/questions?q="+url.QueryEscape(text))
}

func TestSearchIgnoresCaseAndAccents(t *testing.T) {
	f := createFixture(t)
	expected := createQuestion(f.asker, servertest.Body{"title": "¿Cuánto demora la cédula?"})
	require.Equal(t, []uuid.UUID{expected.ID}, f.searchQuestionIDs("CEDULA"))
}

func TestSearchForPunctuationMatchesNothing(t *testing.T) {
	f := createFixture(t)
	for _, text := range []string{"%", "(", "_", `\`, "'"} {
		require.Empty(t, f.searchQuestionIDs(text), text)
	}
}

func TestSearchAppliesTheFilters(t *testing.T) {
	f := createFixture(t)
	createQuestion(f.asker, servertest.Body{"city": "other"})
	require.Equal(t, []uuid.UUID{f.question.ID}, listIDs(f.Visitor, "/questions?q=account&city=montevideo"))
}

func TestSearchOmitsHiddenQuestions(t *testing.T) {
	f := createFixture(t)
	f.setHidden(createQuestion(f.asker, servertest.Body{"title": "Cuenta en el BROU"}).ID, true)
	require.Empty(t, f.searchQuestionIDs("BROU"))
}

func TestSearchFindsAQuestionByItsAnswer(t *testing.T) {
	f := createFixture(t)
	f.createAnswer("Try the one beside the velodrome.")
	require.Equal(t, []uuid.UUID{f.question.ID}, f.searchQuestionIDs("velodrome"))
}

func TestSearchIgnoresHiddenAnswers(t *testing.T) {
	f := createFixture(t)
	f.setHidden(f.createAnswer("Try the one beside the velodrome.").ID, true)
	require.Empty(t, f.searchQuestionIDs("velodrome"))
}

func TestSearchUsesTheEditedText(t *testing.T) {
	f := createFixture(t)
	f.asker.Patch(f.questionPath, servertest.Body{"body": "Near the velodrome."}).RequireStatus(http.StatusOK)
	require.Equal(t, []uuid.UUID{f.question.ID}, f.searchQuestionIDs("velodrome"))
	require.Empty(t, f.searchQuestionIDs("March"))
}
