package post

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"rambla/internal/api"
	"rambla/internal/apierror"
)

// Input describes a post to create.
type Input struct {
	Type api.PostType
	// AuthorID is uuid.Nil for bundled content, which has no author.
	AuthorID uuid.UUID
	// ParentID must have been locked with LockPublic.
	ParentID    *uuid.UUID
	IsPublished bool
	// IdempotencyKey is the request's Idempotency-Key header, if any.
	IdempotencyKey *string
	// RequestBody distinguishes a retry from another request that reuses IdempotencyKey.
	RequestBody any
}

// Insert adds the posts row and calls insertRecord to add the typed row and its side effects.
// For a retry it calls nothing and returns the first request's ID, after waiting for that request
// if it is still running.
func Insert(ctx context.Context, tx pgx.Tx, input Input, insertRecord func(id uuid.UUID) error) (uuid.UUID, error) {
	requestHash, err := hashRequest(input)
	if err != nil {
		return uuid.Nil, err
	}
	id := uuid.Must(uuid.NewV7())
	authorID := pgtype.UUID{Bytes: input.AuthorID, Valid: input.AuthorID != uuid.Nil}
	result, err := tx.Exec(ctx, `
		INSERT INTO posts (id, type, author_id, parent_id, is_published, idempotency_key, request_hash)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (author_id, idempotency_key) WHERE idempotency_key IS NOT NULL DO NOTHING`,
		id, input.Type, authorID, input.ParentID, input.IsPublished, input.IdempotencyKey, requestHash)
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert %s: %w", input.Type, err)
	}
	if result.RowsAffected() == 1 {
		return id, insertRecord(id)
	}
	err = tx.QueryRow(ctx, `SELECT id FROM posts WHERE author_id = $1 AND idempotency_key = $2 AND request_hash = $3`,
		input.AuthorID, input.IdempotencyKey, requestHash).Scan(&id)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, apierror.NewConflict("idempotency_key_reused", "Idempotency-Key %q was used for a different request", *input.IdempotencyKey)
	}
	return id, err
}

func hashRequest(input Input) ([]byte, error) {
	if input.IdempotencyKey == nil {
		return nil, nil
	}
	hash := sha256.New()
	err := json.NewEncoder(hash).Encode([]any{input.Type, input.ParentID, input.RequestBody})
	return hash.Sum(nil), err
}
