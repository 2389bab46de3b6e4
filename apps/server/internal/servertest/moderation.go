package servertest

import (
	"net/http"

	"github.com/google/uuid"
)

// Moderate applies a moderation action, such as approve or hide, and requires it to succeed.
func (c *Client) Moderate(action string, targetID uuid.UUID) {
	c.server.t.Helper()
	c.Post("/moderation/actions", Body{"action": action, "targetId": targetID, "reason": "other"}).RequireStatus(http.StatusOK)
}

// BlockMember blocks the member with userID and requires it to succeed.
func (c *Client) BlockMember(userID uuid.UUID) {
	c.server.t.Helper()
	c.Put("/me/blocks/"+userID.String(), nil).RequireStatus(http.StatusNoContent)
}
