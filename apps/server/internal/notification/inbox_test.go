package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

func TestHiddenAnswerLeavesNoCountAndNoPreview(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer(f.answerer)
	require.Equal(t, 1, f.countUnread(f.asker))
	f.moderator.Moderate("hide", answerID)
	require.Zero(t, f.countUnread(f.asker))
	require.Empty(t, f.asker.ListNotifications())
}

func TestSocketReceivesEachChangeOfTheCount(t *testing.T) {
	f := createFixture(t)
	socket := f.asker.OpenSocket()
	answerID := f.createAnswer(f.answerer)
	require.Equal(t, 1, servertest.ReadMessage[api.NotificationEvent](socket).UnreadCount)
	f.moderator.Moderate("hide", answerID)
	require.Zero(t, servertest.ReadMessage[api.NotificationEvent](socket).UnreadCount)
}

func createInboxOfTwo(t *testing.T) (f fixture, firstReadPath string) {
	f = createFixture(t)
	f.createAnswer(f.answerer)
	f.createAnswer(f.answerer)
	return f, "/me/notifications/" + f.asker.ListNotifications()[0].ID.String() + "/read"
}

func TestMarkingOneReadLeavesTheOther(t *testing.T) {
	f, readPath := createInboxOfTwo(t)
	f.asker.Put(readPath, nil)
	require.Equal(t, 1, f.countUnread(f.asker))
}

func TestMarkingAllReadClearsTheCount(t *testing.T) {
	f, _ := createInboxOfTwo(t)
	f.asker.Put("/me/notifications/read", nil)
	require.Zero(t, f.countUnread(f.asker))
}

func TestAnotherMemberCannotMarkANotificationRead(t *testing.T) {
	f, readPath := createInboxOfTwo(t)
	f.answerer.Put(readPath, nil)
	require.Equal(t, 2, f.countUnread(f.asker))
}

func TestSecondPageContinuesTheFirst(t *testing.T) {
	f, _ := createInboxOfTwo(t)
	first := servertest.Decode[api.NotificationPage](f.asker.Get("/me/notifications?limit=1"), http.StatusOK)
	second := servertest.Decode[api.NotificationPage](f.asker.Get("/me/notifications?cursor="+*first.NextCursor), http.StatusOK)
	require.Equal(t, f.asker.ListNotifications(), append(first.Items, second.Items...))
}
