package servertest

import (
	"context"
	"regexp"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/mail"
)

var codePattern = regexp.MustCompile(`\b\d{8}\b`)

// Inbox is the mail.Sender of a test server.
type Inbox struct {
	t      testing.TB
	mutex  sync.Mutex
	unread []mail.Delivery
}

// SendMail implements mail.Sender.
func (i *Inbox) SendMail(_ context.Context, delivery mail.Delivery) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.unread = append(i.unread, delivery)
	return nil
}

// ReceiveMail waits for the next message to recipient and removes it from the inbox.
func (i *Inbox) ReceiveMail(recipient string) mail.Delivery {
	i.t.Helper()
	var received mail.Delivery
	WaitUntil(i.t, "mail arrives for "+recipient, func() bool {
		i.mutex.Lock()
		defer i.mutex.Unlock()
		index := slices.IndexFunc(i.unread, func(delivery mail.Delivery) bool { return delivery.Recipient == recipient })
		if index >= 0 {
			received = i.unread[index]
			i.unread = slices.Delete(i.unread, index, index+1)
		}
		return index >= 0
	})
	return received
}

// ReceiveCode returns the code in the next message to recipient.
func (i *Inbox) ReceiveCode(recipient string) string {
	i.t.Helper()
	body := i.ReceiveMail(recipient).Body
	require.Regexp(i.t, codePattern, body)
	return codePattern.FindString(body)
}
