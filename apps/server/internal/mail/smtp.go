package mail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"slices"
	"strconv"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

var (
	defaultPorts = map[string]string{"smtp": "587", "smtps": "465"}
	// invalidMailboxCodes are the replies to RCPT TO for a malformed or unknown address.
	invalidMailboxCodes = []int{501, 550, 551, 553}

	// The message leaves out the value, which can hold a password.
	errInvalidURL = errors.New("SMTP_URL must be smtp://[USER:PASSWORD@]HOST[:PORT], or the same with smtps://, with USER and PASSWORD percent-encoded")
)

// SMTPSender implements Sender with one SMTP connection per message.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender configures a sender from SMTP_URL and MAIL_FROM. smtps uses TLS from the start;
// smtp requires STARTTLS unless the host is a loopback address. overrides apply last.
func NewSMTPSender(smtpURL, mailFrom string, overrides ...gomail.Option) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(mailFrom)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q, which SMTP_URL requires: %w", mailFrom, err)
	}
	serverURL, err := url.Parse(smtpURL)
	if err != nil || defaultPorts[serverURL.Scheme] == "" {
		return nil, errInvalidURL
	}
	port, err := strconv.Atoi(cmp.Or(serverURL.Port(), defaultPorts[serverURL.Scheme]))
	if err != nil {
		return nil, errInvalidURL
	}
	options := append(buildSecurityOptions(serverURL), gomail.WithPort(port))
	client, err := gomail.NewClient(serverURL.Hostname(), append(options, overrides...)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_URL: %w", err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

func buildSecurityOptions(serverURL *url.URL) []gomail.Option {
	transport, authType := gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.SMTPAuthAutoDiscover
	if host := serverURL.Hostname(); serverURL.Scheme == "smtps" {
		transport = gomail.WithSSL()
	} else if host == "localhost" || net.ParseIP(host).IsLoopback() {
		// Discovery never picks PLAIN without TLS.
		transport, authType = gomail.WithTLSPolicy(gomail.NoTLS), gomail.SMTPAuthPlainNoEnc
	}
	if serverURL.User == nil {
		return []gomail.Option{transport}
	}
	password, _ := serverURL.User.Password()
	return []gomail.Option{transport, gomail.WithSMTPAuth(authType), gomail.WithUsername(serverURL.User.Username()), gomail.WithPassword(password)}
}

// SendMail implements Sender.
func (s *SMTPSender) SendMail(ctx context.Context, delivery Delivery) error {
	message := s.buildMessage(delivery)
	if message.To(delivery.Recipient) != nil {
		return ErrRecipientRejected
	}
	err := s.client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		return nil // A failure of the closing RSET or QUIT must not cause a second delivery.
	}
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return convertSendError(sendError)
	}
	return err
}

func (s *SMTPSender) buildMessage(delivery Delivery) *gomail.Msg {
	_, senderDomain, _ := strings.Cut(s.from.Address, "@")
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(s.from)
	message.Subject(delivery.Subject)
	message.SetMessageIDWithValue(delivery.ID.String() + "@" + senderDomain)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	if delivery.UnsubscribeURL != "" {
		message.SetListUnsubscribe(delivery.UnsubscribeURL)
		message.SetListUnsubscribePost()
	}
	message.SetBodyString(gomail.TypeTextPlain, delivery.Body)
	return message
}

// convertSendError keeps the step and the reply codes. The original text quotes the recipient.
func convertSendError(sendError *gomail.SendError) error {
	code, status := sendError.ErrorCode(), sendError.EnhancedStatusCode()
	// Status 5.7 is a policy refusal, such as "relaying denied", which the operator can correct.
	if sendError.Reason == gomail.ErrSMTPRcptTo && slices.Contains(invalidMailboxCodes, code) && !strings.HasPrefix(status, "5.7.") {
		return fmt.Errorf("%w: SMTP reply %d %s", ErrRecipientRejected, code, status)
	}
	return fmt.Errorf("%s: SMTP reply %d %s", sendError.Reason, code, status)
}
