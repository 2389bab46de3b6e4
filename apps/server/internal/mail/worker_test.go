package mail_test

import (
	"errors"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"rambla/internal/database"
	"rambla/internal/database/databasetest"
	"rambla/internal/httpserver"
	"rambla/internal/mail"
	"rambla/internal/servertest"
)

type fixture struct {
	*mail.Worker
	t      *testing.T
	smtp   *smtpServer
	userID uuid.UUID
}

func createFixture(t *testing.T, recipientError error) fixture {
	f := fixture{t: t, smtp: &smtpServer{recipientError: recipientError}}
	f.smtp.listen(t, anyLoopbackPort)
	f.Worker = &mail.Worker{Pool: databasetest.Open(t), Sender: createSender(t, "smtp://"+f.smtp.address), Logger: slog.New(slog.DiscardHandler)}
	require.NoError(t, f.Pool.QueryRow(t.Context(), `INSERT INTO users (email) VALUES ('ana@example.com') RETURNING id`).Scan(&f.userID))
	return f
}

func (f fixture) enqueueMail(subject string, lifetime time.Duration) {
	require.NoError(f.t, database.RunTransaction(f.t.Context(), f.Pool, func(tx pgx.Tx) error {
		return mail.Enqueue(f.t.Context(), tx, f.userID, mail.Message{Subject: subject}, lifetime)
	}))
}

func (f fixture) countQueuedMail() (count int) {
	require.NoError(f.t, f.Pool.QueryRow(f.t.Context(), `SELECT count(*) FROM mail_queue`).Scan(&count))
	return count
}

func TestMailRequestedDuringOutageArrivesAfterRestart(t *testing.T) {
	mailServer := &smtpServer{}
	mailServer.listen(t, anyLoopbackPort)
	server := servertest.Start(t, func(options *httpserver.Options) { options.MailSender = createSender(t, "smtp://"+mailServer.address) })
	member := server.CreateMember("Ana")
	mailServer.stop()

	server.Visitor.Post("/auth/password-reset", servertest.Body{"email": member.Email}).RequireStatus(http.StatusNoContent)
	servertest.WaitUntil(t, "the first attempt has failed", func() bool {
		failed, err := server.Pool.Exec(t.Context(), `SELECT FROM mail_queue WHERE attempt_count > 0 AND next_attempt_at < now() + interval '1 minute'`)
		return err == nil && failed.RowsAffected() == 1
	})
	mailServer.listen(t, mailServer.address)

	servertest.WaitUntil(t, "the retry arrives", func() bool { return len(mailServer.received) > 0 })
	require.Equal(t, member.Email, (<-mailServer.received).recipient)
}

func TestRolledBackMailIsNotQueued(t *testing.T) {
	f := createFixture(t, nil)
	require.Error(t, database.RunTransaction(t.Context(), f.Pool, func(tx pgx.Tx) error {
		require.NoError(t, mail.Enqueue(t.Context(), tx, f.userID, mail.Message{}, mail.DefaultLifetime))
		return errors.New("a later statement failed")
	}))
	require.Zero(t, f.countQueuedMail())
}

func TestConcurrentWorkersSendEachMessageOnce(t *testing.T) {
	f := createFixture(t, nil)
	for range 20 {
		f.enqueueMail("Hello", mail.DefaultLifetime)
	}
	var group errgroup.Group
	for range 4 {
		group.Go(func() error { return f.SendDueMessages(t.Context()) })
	}
	require.NoError(t, group.Wait())
	require.Len(t, f.smtp.received, 20)
	require.Zero(t, f.countQueuedMail())
}

func TestMailThatExpiresFirstIsSentFirst(t *testing.T) {
	f := createFixture(t, nil)
	f.enqueueMail("Notification", mail.DefaultLifetime)
	f.enqueueMail("Code", time.Hour)
	require.NoError(t, f.SendDueMessages(t.Context()))
	require.Equal(t, "Code", (<-f.smtp.received).Header.Get("Subject"))
}

func TestOnlyUnknownMailboxEndsRetries(t *testing.T) {
	for name, testCase := range map[string]struct {
		reply         smtp.SMTPError
		expectedCount int
	}{
		"unknown mailbox": {smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no such user"}, 0},
		"greylisting":     {smtp.SMTPError{Code: 450, EnhancedCode: smtp.EnhancedCode{4, 2, 0}, Message: "try later"}, 1},
		"relay policy":    {smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "relaying denied"}, 1},
	} {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t, &testCase.reply)
			f.enqueueMail("Hello", mail.DefaultLifetime)
			require.NoError(t, f.SendDueMessages(t.Context()))
			require.Equal(t, testCase.expectedCount, f.countQueuedMail())
		})
	}
}

func TestExpiredMailIsNotSent(t *testing.T) {
	f := createFixture(t, nil)
	f.enqueueMail("Expired", -time.Second)
	require.NoError(t, f.SendDueMessages(t.Context()))
	require.Empty(t, f.smtp.received)
}

func TestDeleteExpiredKeepsPendingMail(t *testing.T) {
	f := createFixture(t, nil)
	f.enqueueMail("Expired", -time.Second)
	f.enqueueMail("Pending", mail.DefaultLifetime)
	require.NoError(t, f.DeleteExpired(t.Context()))
	require.NoError(t, f.SendDueMessages(t.Context()))
	require.Len(t, f.smtp.received, 1)
	require.Zero(t, f.countQueuedMail())
}
