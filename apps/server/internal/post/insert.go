package post

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/database"
)

// Input describes a post to create.
type Input struct {
	Type api.PostType
	// AuthorID is uuid.Nil for bundled content, which has no author.
	AuthorID uuid.UUID
	// ParentID must be a public post that the transaction has locked.
	ParentID    *uuid.UUID
	IsPublished bool
	// IdempotencyKey is the request's Idempotency-Key header, if any.
	IdempotencyKey *string
	// RequestBody distinguishes a retry from another request that reuses IdempotencyKey.
	RequestBody any
}

// insertedRow is a row of the JSON argument of InsertAll.
type insertedRow struct {
	ID             uuid.UUID    `json:"id"`
	Type           api.PostType `json:"type"`
	AuthorID       uuid.UUID    `json:"author_id,omitzero"`
	ParentID       *uuid.UUID   `json:"parent_id"`
	IsPublished    bool         `json:"is_published"`
	IdempotencyKey *string      `json:"idempotency_key"`
	RequestHash    []byte       `json:"request_hash"`
}

// Insert adds the posts row and calls insertRecord to add the typed row and its side effects.
// For a retry it calls nothing and returns the first request's ID, after waiting for that request
// if it is still running.
func Insert(ctx context.Context, tx pgx.Tx, input Input, insertRecord func(id uuid.UUID) error) (uuid.UUID, error) {
	ids, err := InsertAll(ctx, tx, []Input{input})
	if err != nil {
		return uuid.Nil, err
	}
	if ids[0] == uuid.Nil {
		return findOriginal(ctx, tx, input)
	}
	return ids[0], insertRecord(ids[0])
}

// InsertAll adds the posts row of each input and returns their IDs, with uuid.Nil for an input
// whose IdempotencyKey has been used.
func InsertAll(ctx context.Context, tx pgx.Tx, inputs []Input) ([]uuid.UUID, error) {
	rows := make([]insertedRow, len(inputs))
	for index, input := range inputs {
		requestHash, err := hashRequest(input)
		if err != nil {
			return nil, err
		}
		rows[index] = insertedRow{
			ID: uuid.Must(uuid.NewV7()), Type: input.Type, AuthorID: input.AuthorID, ParentID: input.ParentID,
			IsPublished: input.IsPublished, IdempotencyKey: input.IdempotencyKey, RequestHash: requestHash,
		}
	}
	insertedIDs, err := database.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], `
		INSERT INTO posts (id, type, author_id, parent_id, is_published, idempotency_key, request_hash)
		SELECT id, type, author_id, parent_id, is_published, idempotency_key, decode(request_hash, 'base64')
		FROM json_to_recordset($1) AS inserted (
			id uuid, type text, author_id uuid, parent_id uuid, is_published boolean, idempotency_key text, request_hash text)
		ON CONFLICT (author_id, idempotency_key) WHERE idempotency_key IS NOT NULL DO NOTHING
		RETURNING id`, rows)
	if err != nil {
		return nil, fmt.Errorf("insert %d posts: %w", len(inputs), err)
	}
	ids := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		if slices.Contains(insertedIDs, row.ID) {
			ids[index] = row.ID
		}
	}
	return ids, nil
}

// findOriginal returns the post of the earlier request with the same IdempotencyKey, or a 409 if
// that request differs from input.
func findOriginal(ctx context.Context, tx pgx.Tx, input Input) (id uuid.UUID, err error) {
	requestHash, err := hashRequest(input)
	if err != nil {
		return uuid.Nil, err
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
