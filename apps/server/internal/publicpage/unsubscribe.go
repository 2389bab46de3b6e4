package publicpage

import (
	"net/http"

	"rambla/internal/notification"
)

// showUnsubscribeForm changes nothing, since mail scanners open the links in a message.
func showUnsubscribeForm(r *http.Request, l *locale) (page, error) {
	_, err := parsePathUUID(r, "token")
	return page{templateName: "unsubscribe", Title: l.Translate("unsubscribe.title"), Description: l.Translate("unsubscribe.message")}, err
}

// disableMail serves the form's button and a mail client's one-click request (RFC 8058). It ignores the body.
func (s *site) disableMail(r *http.Request, l *locale) (page, error) {
	token, err := parsePathUUID(r, "token")
	if err != nil {
		return page{}, err
	}
	return buildMessagePage(l, http.StatusOK, "unsubscribed"), notification.DisableMail(r.Context(), s.Pool, token)
}
