package post_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/post"
)

type insertResult struct {
	id         uuid.UUID
	isInserted bool
	errorCode  string
}

func (f fixture) insertWithKey(author auth.Viewer, idempotencyKey *string, requestBody string) insertResult {
	var result insertResult
	input := post.Input{Type: api.PostTypeQuestion, AuthorID: author.ID, IdempotencyKey: idempotencyKey, RequestBody: requestBody}
	id, err := post.Insert(f.t.Context(), f.tx, input, func(uuid.UUID) error {
		result.isInserted = true
		return nil
	})
	result.id, result.errorCode = id, getErrorCode(f.t, err)
	return result
}

func TestRetryReturnsTheFirstIDWithoutInserting(t *testing.T) {
	f := createFixture(t)
	first := f.insertWithKey(f.author, new("key"), "body")
	require.Equal(t, insertResult{id: first.id}, f.insertWithKey(f.author, new("key"), "body"))
}

func TestKeyReusedForAnotherBodyIsRefused(t *testing.T) {
	f := createFixture(t)
	f.insertWithKey(f.author, new("key"), "body")
	require.Equal(t, "idempotency_key_reused", f.insertWithKey(f.author, new("key"), "other body").errorCode)
}

func TestKeyIsScopedToItsAuthor(t *testing.T) {
	f := createFixture(t)
	f.insertWithKey(f.author, new("key"), "body")
	require.True(t, f.insertWithKey(f.member, new("key"), "body").isInserted)
}

func TestRequestWithoutAKeyAlwaysInserts(t *testing.T) {
	f := createFixture(t)
	f.insertWithKey(f.author, nil, "body")
	require.True(t, f.insertWithKey(f.author, nil, "body").isInserted)
}
