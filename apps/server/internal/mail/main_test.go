package mail_test

import (
	"bytes"
	"crypto/tls"
	"io"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"rambla/internal/database/databasetest"
	"rambla/internal/mail"
)

const anyLoopbackPort = "127.0.0.1:0"

func TestMain(m *testing.M) { databasetest.Main(m) }

type receivedMail struct {
	*netmail.Message
	recipient, username, password string
	isEncrypted                   bool
}

// smtpServer is a real SMTP server. Set its first fields, then call listen.
type smtpServer struct {
	tlsConfig      *tls.Config
	isImplicitTLS  bool
	recipientError error

	address  string
	received chan receivedMail
	stop     func()
}

func (s *smtpServer) listen(t *testing.T, address string) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", address)
	require.NoError(t, err)
	if s.isImplicitTLS {
		listener = tls.NewListener(listener, s.tlsConfig)
	}
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, isEncrypted := connection.TLSConnectionState()
		return &smtpSession{server: s, mail: receivedMail{isEncrypted: isEncrypted}}, nil
	}))
	server.TLSConfig, server.AllowInsecureAuth = s.tlsConfig, true
	s.address, s.received = listener.Addr().String(), make(chan receivedMail, 100)
	s.stop = func() {
		server.Close()
		listener.Close() // The server closes it only if Serve has already started.
	}
	t.Cleanup(s.stop)
	go func() { _ = server.Serve(listener) }()
}

type smtpSession struct {
	server *smtpServer
	mail   receivedMail
}

func (*smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.mail.username, s.mail.password = username, password
		return nil
	}), nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.mail.recipient = recipient
	return s.server.recipientError
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.mail.Message, err = netmail.ReadMessage(bytes.NewReader(content))
	s.server.received <- s.mail
	return err
}

func createSender(t *testing.T, smtpURL string, overrides ...gomail.Option) *mail.SMTPSender {
	sender, err := mail.NewSMTPSender(smtpURL, "Rambla <hola@rambla.example>", overrides...)
	require.NoError(t, err)
	return sender
}
