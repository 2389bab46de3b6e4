package main

import (
	"context"
	"log/slog"
	"strings"

	"rambla/internal/auth"
	"rambla/internal/mail"
)

// logSender writes mail to the log instead of sending it.
type logSender struct{}

func (logSender) SendMail(ctx context.Context, delivery mail.Delivery) error {
	slog.InfoContext(ctx, "mail", "to", delivery.Recipient, "subject", delivery.Subject,
		"body", strings.Join(strings.Fields(delivery.Body), " "), "unsubscribe", delivery.UnsubscribeURL)
	return nil
}

// standInGoogleVerifier accepts the token "stand-in:EMAIL", which the app's stand-in service sends.
type standInGoogleVerifier struct{}

func (standInGoogleVerifier) VerifyToken(_ context.Context, idToken string) (auth.GoogleIdentity, error) {
	email, ok := strings.CutPrefix(idToken, "stand-in:")
	if !ok {
		return auth.GoogleIdentity{}, auth.ErrInvalidGoogleToken
	}
	return auth.GoogleIdentity{Subject: idToken, Email: email, IsEmailAuthoritative: strings.HasSuffix(email, "@gmail.com")}, nil
}
