package mail_test

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"rambla/internal/mail"
)

var testDelivery = mail.Delivery{
	ID:        uuid.New(),
	Recipient: "ana@example.com",
	Message:   mail.Message{Subject: "Tu código", Body: "Usá este código:\n.\n<b>123</b>\n"},
}

// createTLSConfigs returns httptest's certificate for example.com, and a client option that trusts it.
func createTLSConfigs() (*tls.Config, gomail.Option) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates}, gomail.WithTLSConfig(&tls.Config{RootCAs: roots, ServerName: "example.com"})
}

// redirectDial connects to server whatever the host in SMTP_URL.
func redirectDial(server *smtpServer) gomail.Option {
	return gomail.WithDialContextFunc(func(ctx context.Context, network, _ string) (net.Conn, error) {
		return new(net.Dialer).DialContext(ctx, network, server.address)
	})
}

func deliverLocally(t *testing.T, delivery mail.Delivery) receivedMail {
	server := &smtpServer{}
	server.listen(t, anyLoopbackPort)
	require.NoError(t, createSender(t, "smtp://rambla:secret@"+server.address).SendMail(t.Context(), delivery))
	return <-server.received
}

func TestSenderDeliversPlainText(t *testing.T) {
	received := deliverLocally(t, testDelivery)
	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	require.NoError(t, err)
	require.Equal(t, "ana@example.com", received.recipient)
	require.Equal(t, `"Rambla" <hola@rambla.example>`, received.Header.Get("From"))
	require.Equal(t, "text/plain; charset=UTF-8", received.Header.Get("Content-Type"))
	require.Equal(t, "Tu código", subject)
	require.Equal(t, "Usá este código:\r\n.\r\n<b>123</b>\r\n", string(body))
}

func TestSenderDerivesMessageIDFromDelivery(t *testing.T) {
	require.Equal(t, "<"+testDelivery.ID.String()+"@rambla.example>", deliverLocally(t, testDelivery).Header.Get("Message-ID"))
}

func TestSenderOffersOneClickUnsubscribe(t *testing.T) {
	delivery := testDelivery
	delivery.UnsubscribeURL = "https://rambla.example/unsubscribe?token=" + uuid.NewString() + uuid.NewString()
	header := deliverLocally(t, delivery).Header
	require.Contains(t, header.Get("List-Unsubscribe"), "<"+delivery.UnsubscribeURL+">")
	require.Equal(t, "List-Unsubscribe=One-Click", header.Get("List-Unsubscribe-Post"))
}

func TestSubjectCannotAddHeader(t *testing.T) {
	delivery := testDelivery
	delivery.Subject = "Hello\r\nReply-To: other@example.com"
	require.NotContains(t, deliverLocally(t, delivery).Header, "Reply-To")
}

func TestSenderAuthenticatesAfterStartTLS(t *testing.T) {
	tlsConfig, trustServer := createTLSConfigs()
	server := &smtpServer{tlsConfig: tlsConfig}
	server.listen(t, anyLoopbackPort)
	sender := createSender(t, "smtp://hola%40rambla.example:p%2Fss@mail.invalid", trustServer, redirectDial(server))
	require.NoError(t, sender.SendMail(t.Context(), testDelivery))
	received := <-server.received
	require.True(t, received.isEncrypted)
	require.Equal(t, []string{"hola@rambla.example", "p/ss"}, []string{received.username, received.password})
}

func TestSenderSupportsImplicitTLS(t *testing.T) {
	tlsConfig, trustServer := createTLSConfigs()
	server := &smtpServer{tlsConfig: tlsConfig, isImplicitTLS: true}
	server.listen(t, anyLoopbackPort)
	require.NoError(t, createSender(t, "smtps://rambla:secret@"+server.address, trustServer).SendMail(t.Context(), testDelivery))
	require.True(t, (<-server.received).isEncrypted)
}

func TestSenderRefusesRemoteServerWithoutTLS(t *testing.T) {
	server := &smtpServer{}
	server.listen(t, anyLoopbackPort)
	require.ErrorContains(t, createSender(t, "smtp://mail.invalid", redirectDial(server)).SendMail(t.Context(), testDelivery), "STARTTLS")
}

func TestSenderErrorOmitsRecipient(t *testing.T) {
	server := &smtpServer{recipientError: &smtp.SMTPError{Code: 450, Message: "ana@example.com is busy"}}
	server.listen(t, anyLoopbackPort)
	err := createSender(t, "smtp://"+server.address).SendMail(t.Context(), testDelivery)
	require.ErrorContains(t, err, "450")
	require.NotContains(t, err.Error(), "ana@example.com")
}

func TestInvalidURLIsRefusedWithoutQuotingItsPassword(t *testing.T) {
	for _, smtpURL := range []string{"mail.invalid:587", "http://a:hunter2@mail.invalid", "smtp://a:hunter2/@mail.invalid", "smtp://a:hunter2@", "smtp://mail.invalid:99999"} {
		_, err := mail.NewSMTPSender(smtpURL, "hola@rambla.example")
		require.ErrorContains(t, err, "SMTP_URL", smtpURL)
		require.NotContains(t, err.Error(), "hunter2")
	}
}

func TestSenderRequiresMailFrom(t *testing.T) {
	_, err := mail.NewSMTPSender("smtp://mail.invalid", "")
	require.ErrorContains(t, err, "MAIL_FROM")
}
