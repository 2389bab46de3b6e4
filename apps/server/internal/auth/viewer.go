// Package auth implements accounts, sessions and access levels.
package auth

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"rambla/internal/api"
	"rambla/internal/apierror"
)

// Viewer is the caller of a request, read from the database for that request.
// The zero value is a signed-out visitor.
type Viewer struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	// DisplayName is empty until profile setup.
	DisplayName string
	IsResident  bool
	IsModerator bool
	IsBanned    bool
	BlockedIDs  []uuid.UUID
	// Language comes from the request's Accept-Language header.
	Language api.Language
}

// IsSignedIn reports whether the request carried a valid token.
func (v Viewer) IsSignedIn() bool {
	return v.ID != uuid.Nil
}

// Access is an operation's x-access value in the contract.
type Access string

// Each access level includes the requirements of the one before it.
const (
	AccessPublic    Access = "public"
	AccessAccount   Access = "account"
	AccessMember    Access = "member"
	AccessModerator Access = "moderator"
)

// ErrUnauthenticated is the refusal of a missing, invalid, expired or revoked token.
var ErrUnauthenticated = apierror.New(http.StatusUnauthorized, "unauthenticated", "a valid bearer token is required")

// ParseAccess validates an x-access value.
func ParseAccess(value any) (Access, error) {
	switch access := Access(fmt.Sprint(value)); access {
	case AccessPublic, AccessAccount, AccessMember, AccessModerator:
		return access, nil
	default:
		return "", fmt.Errorf("x-access is %v; expected public, account, member or moderator", value)
	}
}

// Authorize returns a 401 or a 403 unless the viewer has the access level.
func (v Viewer) Authorize(access Access) error {
	switch {
	case access == AccessPublic:
		return nil
	case !v.IsSignedIn():
		return ErrUnauthenticated
	case access == AccessAccount:
		return nil
	case v.IsBanned:
		return apierror.NewForbidden("banned", "user %s is banned", v.ID)
	case v.DisplayName == "":
		return apierror.NewForbidden("profile_incomplete", "set displayName with PATCH /v1/me first")
	case access == AccessModerator && !v.IsModerator:
		return apierror.NewForbidden("forbidden", "the moderator role is required")
	}
	return nil
}

type viewerKey struct{}

// WithViewer returns a context that carries viewer.
func WithViewer(ctx context.Context, viewer Viewer) context.Context {
	return context.WithValue(ctx, viewerKey{}, viewer)
}

// GetViewer returns the caller of the request, or a visitor if ctx carries none.
func GetViewer(ctx context.Context) Viewer {
	viewer, _ := ctx.Value(viewerKey{}).(Viewer)
	return viewer
}
