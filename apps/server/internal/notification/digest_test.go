package notification_test

import (
	"net/http"
	"path"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/mail"
	"rambla/internal/notification"
	"rambla/internal/post"
	"rambla/internal/question"
	"rambla/internal/servertest"
)

func createSubscribedFixture(t *testing.T) fixture {
	f := createFixture(t)
	f.Exec(`UPDATE users SET email_confirmed = true`)
	updateSettings(f.asker, body{"mailEnabled": true})
	f.createAnswer(f.answerer)
	f.WaitForDispatch()
	return f
}

// runDigestJob returns how many notifications have been mailed so far.
func (f fixture) runDigestJob(t *testing.T) (mailedCount int) {
	f.WaitForDispatch()
	posts := post.Registry{api.PostTypeQuestion: question.ContentType{}, api.PostTypeAnswer: question.AnswerContentType{}}
	sender := notification.DigestSender{Pool: f.Pool, PublicURL: f.URL, Posts: posts}
	require.NoError(t, sender.EnqueueDigests(t.Context()))
	servertest.WaitUntil(t, "the mail queue is empty", func() bool {
		return f.Pool.QueryRow(t.Context(), `SELECT count(*) FROM notifications WHERE is_mailed HAVING NOT EXISTS (SELECT FROM mail_queue)`).Scan(&mailedCount) == nil
	})
	return mailedCount
}

func (f fixture) receiveDigest(t *testing.T) mail.Delivery {
	f.runDigestJob(t)
	return f.Inbox.ReceiveMail(f.asker.Email)
}

func TestMailNeedsAConfirmedAddress(t *testing.T) {
	response := createFixture(t).asker.Patch("/me/notification-settings", body{"mailEnabled": true})
	response.RequireProblem(http.StatusConflict, "email_not_confirmed")
}

func TestDigestLinksToTheThread(t *testing.T) {
	f := createSubscribedFixture(t)
	require.Contains(t, f.receiveDigest(t).Body, "Nueva respuesta\nCuenta en el BROU\n"+f.URL+"/questions/"+f.questionID.String())
}

func TestDigestBatchesInTheMembersLanguage(t *testing.T) {
	f, _ := createInboxOfTwo(t)
	f.Exec(`UPDATE users SET email_confirmed = true, language = 'en'`)
	updateSettings(f.asker, body{"mailEnabled": true})
	require.Equal(t, "Rambla: You have 2 new notifications", f.receiveDigest(t).Subject)
}

func TestReadNotificationIsNotMailed(t *testing.T) {
	f, _ := createInboxOfTwo(t)
	f.asker.Put("/me/notifications/read", nil).RequireStatus(http.StatusOK)
	f.Exec(`UPDATE users SET email_confirmed = true`)
	updateSettings(f.asker, body{"mailEnabled": true})
	require.Zero(t, f.runDigestJob(t))
}

func TestSecondDigestWaitsAnHour(t *testing.T) {
	f := createSubscribedFixture(t)
	f.runDigestJob(t)
	f.createAnswer(f.answerer)
	require.Equal(t, 1, f.runDigestJob(t))
	f.Exec(`UPDATE notification_settings SET last_mailed_at = last_mailed_at - interval '1 hour'`)
	require.Equal(t, 2, f.runDigestJob(t))
}

func TestDigestOfABannedModeratorOmitsAHiddenTitle(t *testing.T) {
	f := createFixture(t)
	f.addReports("question", f.questionID, 5)
	f.Exec(`UPDATE users SET email_confirmed = true, banned = true WHERE id = $1`, f.moderator.UserID)
	updateSettings(f.moderator, body{"mailEnabled": true})

	f.runDigestJob(t)

	require.NotContains(t, f.Inbox.ReceiveMail(f.moderator.Email).Body, "Cuenta en el BROU")
}

func TestUnsubscribeTokenTurnsMailOff(t *testing.T) {
	f := createSubscribedFixture(t)
	token := uuid.MustParse(path.Base(f.receiveDigest(t).UnsubscribeURL))
	require.NoError(t, notification.DisableMail(t.Context(), f.Pool, token))
	require.False(t, servertest.Decode[api.NotificationSettings](f.asker.Get("/me/notification-settings"), http.StatusOK).MailEnabled)
}
