package publicpage_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

// subscribeMember turns on f.member's digest and returns the path of its unsubscribe link.
func (f fixture) subscribeMember() string {
	token := uuid.New()
	f.Exec(`INSERT INTO notification_settings (user_id, mail_enabled, unsubscribe_token) VALUES ($1, true, $2)`, f.member.UserID, token)
	return "/unsubscribe/" + token.String()
}

func (f fixture) isMailEnabled() bool {
	return servertest.Decode[api.NotificationSettings](f.member.Get("/me/notification-settings"), http.StatusOK).MailEnabled
}

func TestOpeningTheUnsubscribeLinkChangesNothing(t *testing.T) {
	f := createFixture(t)
	require.Contains(t, f.getPage(f.subscribeMember(), http.StatusOK), "Stop these emails")
	require.True(t, f.isMailEnabled())
}

func TestUnsubscribeButtonTurnsMailOff(t *testing.T) {
	f := createFixture(t)
	require.Contains(t, f.postForm(f.subscribeMember(), nil).body, "No more notification emails")
	require.False(t, f.isMailEnabled())
}

func TestOneClickUnsubscribeIsIdempotent(t *testing.T) {
	f := createFixture(t)
	path := f.subscribeMember()
	for range 2 {
		require.Equal(t, http.StatusOK, f.postForm(path, url.Values{"List-Unsubscribe": {"One-Click"}}).status)
		require.False(t, f.isMailEnabled())
	}
}

func TestUnknownUnsubscribeTokenIsNotFound(t *testing.T) {
	f := createFixture(t)
	for _, token := range []string{uuid.NewString(), "truncated"} {
		require.Equal(t, http.StatusNotFound, f.postForm("/unsubscribe/"+token, nil).status)
	}
}
