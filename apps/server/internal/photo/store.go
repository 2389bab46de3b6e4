// Package photo stores uploaded photos on disk and serves each to those who may open its post.
package photo

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"rambla/internal/auth"
	"rambla/internal/database"
)

// Store keeps the photos table and the photo directory consistent. A row is inserted before its
// files are written and deleted after they are removed, so a crash leaves no file without a row.
type Store struct {
	pool      *pgxpool.Pool
	directory string
	// decodeSlots bounds the memory that decoded images take.
	decodeSlots *semaphore.Weighted
}

// NewStore creates directory if it is missing and checks that it is writable.
func NewStore(pool *pgxpool.Pool, directory string) (*Store, error) {
	if err := checkWritable(directory); err != nil {
		return nil, fmt.Errorf("PHOTO_DIRECTORY %q is not writable: %w", directory, err)
	}
	return &Store{pool: pool, directory: directory, decodeSlots: semaphore.NewWeighted(maxParallelDecodes)}, nil
}

func (s *Store) saveUpload(ctx context.Context, uploaderID uuid.UUID, upload io.Reader) (string, error) {
	key := uuid.NewString()
	if _, err := s.pool.Exec(ctx, `INSERT INTO photos (key, uploader_id) VALUES ($1, $2)`, key, uploaderID); err != nil {
		return "", fmt.Errorf("insert photo of user %s: %w", uploaderID, err)
	}
	err := s.writeFiles(ctx, key, upload)
	if err == nil {
		err = s.requireUploader(ctx, key)
	}
	if err != nil {
		return "", errors.Join(err, s.deletePhoto(context.WithoutCancel(ctx), key))
	}
	return key, nil
}

// requireUploader detects an account that was deleted while its upload was being written.
func (s *Store) requireUploader(ctx context.Context, key string) error {
	err := s.pool.QueryRow(ctx, `SELECT FROM photos WHERE key = $1 AND uploader_id IS NOT NULL`, key).Scan()
	if errors.Is(err, pgx.ErrNoRows) {
		return auth.ErrUnauthenticated
	}
	return err
}

func (s *Store) deletePhoto(ctx context.Context, key string) error {
	if err := s.removeFiles(key); err != nil {
		return err
	}
	_, err := s.pool.Exec(ctx, `DELETE FROM photos WHERE key = $1`, key)
	return err
}

// DeleteOrphans removes each unattached photo that was uploaded over 24 hours ago or whose
// uploader's account is gone. Account deletion calls it after its commit.
func (s *Store) DeleteOrphans(ctx context.Context) error {
	// Nobody can attach a photo that has no uploader, so no post can get a key whose files are gone.
	keys, err := database.QueryRows(ctx, s.pool, pgx.RowTo[string], `
		UPDATE photos SET uploader_id = NULL
		WHERE post_id IS NULL AND (uploader_id IS NULL OR created_at < now() - interval '24 hours')
		RETURNING key`)
	if err != nil {
		return fmt.Errorf("find orphan photos: %w", err)
	}
	var failures []error
	for _, key := range keys {
		failures = append(failures, s.deletePhoto(ctx, key))
	}
	return errors.Join(failures...)
}
