package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

func TestAnswerNotifiesTheAsker(t *testing.T) {
	f := createFixture(t)
	f.createAnswer(f.answerer)
	require.Equal(t, []string{"answer_created"}, listKinds(f.asker))
}

func TestAnswerNotifiesAMemberWhoSavedTheQuestion(t *testing.T) {
	f := createFixture(t)
	follower := f.CreateMember("Tom")
	follower.Put("/me/saved/"+f.questionID.String(), nil)
	f.createAnswer(f.answerer)
	require.Equal(t, []string{"answer_created"}, listKinds(follower))
}

func TestAskerWhoSavedTheQuestionIsNotifiedOnce(t *testing.T) {
	f := createFixture(t)
	f.asker.Put("/me/saved/"+f.questionID.String(), nil)
	f.createAnswer(f.answerer)
	require.Len(t, listKinds(f.asker), 1)
}

func TestOwnActionDoesNotNotify(t *testing.T) {
	f := createFixture(t)
	f.createAnswer(f.asker)
	require.Empty(t, listKinds(f.asker))
}

func TestBlockedMemberDoesNotNotify(t *testing.T) {
	f := createFixture(t)
	f.asker.BlockMember(f.answerer.UserID)
	f.createAnswer(f.answerer)
	require.Zero(t, f.countUnread(f.asker))
}

func TestDisabledKindDoesNotNotify(t *testing.T) {
	f := createFixture(t)
	updateSettings(f.asker, body{"disabledKinds": []string{"answer_created"}})
	f.createAnswer(f.answerer)
	require.Empty(t, listKinds(f.asker))
}

func TestAcceptanceNotifiesTheAnswerer(t *testing.T) {
	f := createFixture(t)
	f.asker.Put("/questions/"+f.questionID.String()+"/accepted-answer", body{"answerId": f.createAnswer(f.answerer)})
	require.Equal(t, []string{"answer_accepted"}, listKinds(f.answerer))
}

func TestQuestionNotifiesResidentsWhoOptedIn(t *testing.T) {
	for name, testCase := range map[string]struct {
		isResident    bool
		topic, city   string
		expectedCount int
	}{
		"their topic and city": {true, "schools", "montevideo", 1},
		"another topic":        {true, "banks", "montevideo", 0},
		"another city":         {true, "schools", "other", 0},
		"not a resident":       {false, "schools", "montevideo", 0},
	} {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t)
			f.answerer.Patch("/me", body{"isResident": testCase.isResident})
			updateSettings(f.answerer, body{"helpTopics": []string{"schools"}, "helpCities": []string{"montevideo"}})
			f.createQuestion(testCase.topic, testCase.city)
			require.Equal(t, testCase.expectedCount, f.countUnread(f.answerer))
		})
	}
}

func TestEventUpdateNotifiesAttendees(t *testing.T) {
	input := servertest.BuildEventBody()
	for name, testCase := range map[string]struct {
		patch         body
		expectedKinds []string
	}{
		"new venue":    {body{"venue": "Parque Rodó"}, []string{"event_changed"}},
		"cancellation": {body{"status": "cancelled"}, []string{"event_cancelled"}},
		"no change":    {body{"venue": input["venue"]}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t)
			path := "/events/" + f.answerer.CreateRecord("/events", input).String()
			f.asker.Put(path+"/going", nil)
			f.answerer.Patch(path, testCase.patch).RequireStatus(http.StatusOK)
			require.Equal(t, testCase.expectedKinds, listKinds(f.asker))
		})
	}
}

func TestHidingAndRestoringNotifyTheAuthor(t *testing.T) {
	f := createFixture(t)
	f.moderator.Moderate("hide", f.questionID)
	f.moderator.Moderate("restore", f.questionID)
	require.Equal(t, []string{"post_restored", "post_hidden"}, listKinds(f.asker))
}

func (f fixture) addReports(targetType string, targetID uuid.UUID, reportCount int) {
	for range reportCount {
		f.CreateMember("Reporter").CreateRecord("/reports", body{"targetType": targetType, "targetId": targetID, "reason": "spam"})
	}
}

func TestAutoHidingNotifiesTheAuthor(t *testing.T) {
	f := createFixture(t)
	f.addReports("question", f.questionID, 5)
	require.Equal(t, []string{"post_hidden"}, listKinds(f.asker))
}

func TestEachReportedItemNotifiesModeratorsOnce(t *testing.T) {
	f := createFixture(t)
	f.addReports("question", f.questionID, 2)
	f.addReports("user", f.asker.UserID, 2)
	require.Equal(t, []string{"queue_item_added", "queue_item_added"}, listKinds(f.moderator))
}

func (f fixture) createProvider() uuid.UUID {
	return f.asker.CreateRecord("/providers", servertest.BuildProviderBody())
}

func TestSubmittedProviderNotifiesModerators(t *testing.T) {
	f := createFixture(t)
	f.createProvider()
	require.Equal(t, []string{"queue_item_added"}, listKinds(f.moderator))
}

func TestApprovalNotifiesTheSubmitter(t *testing.T) {
	f := createFixture(t)
	f.moderator.Moderate("approve", f.createProvider())
	require.Equal(t, []string{"provider_approved"}, listKinds(f.asker))
}
