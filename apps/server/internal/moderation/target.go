package moderation

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/post"
)

// target is a post or a member that a report or an action is about.
type target struct {
	Type api.TargetType
	ID   uuid.UUID
	// SubjectID is the post's author or the member.
	SubjectID *uuid.UUID
}

func newPostTarget(p post.Post) target {
	return target{Type: api.TargetType(p.Type), ID: p.ID, SubjectID: p.AuthorID}
}

func newMemberTarget(id uuid.UUID) target {
	return target{Type: api.TargetTypeUser, ID: id, SubjectID: &id}
}

// lockMember serializes the reports on one member and the bans of that member, and returns their role.
func lockMember(ctx context.Context, tx pgx.Tx, id uuid.UUID) (api.Role, error) {
	var role api.Role
	err := tx.QueryRow(ctx, `SELECT role FROM users WHERE id = $1 FOR NO KEY UPDATE`, id).Scan(&role)
	if errors.Is(err, pgx.ErrNoRows) {
		return role, apierror.NewNotFound("user", id)
	}
	if err != nil {
		return role, fmt.Errorf("lock user %s: %w", id, err)
	}
	return role, nil
}
