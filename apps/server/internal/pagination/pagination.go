// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"

	"rambla/internal/apierror"
)

const defaultLimit = 20

// TimeKey is the sort key of a list ordered by a timestamp. ID breaks ties.
type TimeKey struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// Page is a requested page of a list whose sort key has type Key.
type Page[Key any] struct {
	// After is the key of the previous page's last item, or nil for the first page.
	After *Key
	Limit int
}

// Parse decodes the cursor and limit query parameters.
func Parse[Key any](cursor *string, limit *int) (Page[Key], error) {
	page := Page[Key]{Limit: defaultLimit}
	if limit != nil {
		page.Limit = *limit
	}
	if cursor == nil {
		return page, nil
	}
	keyJSON, err := base64.RawURLEncoding.DecodeString(*cursor)
	// Encoding the key again detects a cursor from a list with another key type.
	if err != nil || json.Unmarshal(keyJSON, &page.After) != nil || encodeCursor(page.After) != *cursor {
		return page, apierror.NewInvalidField("cursor", "invalid", "not a nextCursor value of this list")
	}
	return page, nil
}

// BuildLimit returns a LIMIT clause for one row more than the page holds, which tells Trim whether
// a next page exists. The number is a literal so that PostgreSQL can reuse the statement's plan.
func (p Page[Key]) BuildLimit() string {
	return " LIMIT " + strconv.Itoa(p.Limit+1)
}

// Trim cuts rows, selected with BuildLimit, to the page and returns the next page's cursor.
func Trim[Item, Key any](page Page[Key], rows []Item, getKey func(Item) Key) ([]Item, *string) {
	if len(rows) <= page.Limit {
		return rows, nil
	}
	items := rows[:page.Limit]
	return items, new(encodeCursor(getKey(items[len(items)-1])))
}

func encodeCursor(key any) string {
	keyJSON, err := json.Marshal(key)
	if err != nil {
		return fmt.Sprintf("unencodable %T", key)
	}
	return base64.RawURLEncoding.EncodeToString(keyJSON)
}
