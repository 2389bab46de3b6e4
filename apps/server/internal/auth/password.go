package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/database"
)

var (
	errInvalidCredentials = apierror.New(http.StatusUnauthorized, "invalid_credentials", "email or password is incorrect")
	errIncorrectPassword  = apierror.NewInvalidField("currentPassword", "incorrect_password", "is incorrect")
)

// SignUp implements POST /auth/sign-up.
func (h *Handler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	passwordHash, err := h.hashPassword("password", request.Body.Password)
	if err != nil {
		return nil, err
	}
	session, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Session, error) {
		var userID uuid.UUID
		err := tx.QueryRow(ctx, `INSERT INTO users (email, password_hash, language) VALUES ($1, $2, $3) RETURNING id`,
			normalizeEmail(request.Body.Email), passwordHash, GetViewer(ctx).Language).Scan(&userID)
		if database.HasErrorCode(err, pgerrcode.UniqueViolation) {
			return api.Session{}, apierror.NewConflict("email_taken", "an account with this email exists")
		}
		if err != nil {
			return api.Session{}, fmt.Errorf("insert user: %w", err)
		}
		return h.startSession(ctx, tx, userID)
	})
	return api.SignUp201JSONResponse(session), err
}

// SignIn implements POST /auth/sign-in.
func (h *Handler) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	verified, err := h.verifyCredentials(ctx, normalizeEmail(request.Body.Email), request.Body.Password)
	if err != nil {
		return nil, err
	}
	session, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Session, error) {
		if err := lockCredentials(ctx, tx, verified); err != nil {
			return api.Session{}, err
		}
		return h.startSession(ctx, tx, verified.userID)
	})
	return api.SignIn200JSONResponse(session), err
}

// ChangePassword implements PUT /me/password.
func (h *Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	err := h.changePassword(ctx, GetViewer(ctx), *request.Body)
	if errors.Is(err, errInvalidCredentials) {
		return nil, errIncorrectPassword // A 401 would tell the client that its token is invalid.
	}
	return api.ChangePassword204Response{}, err
}

func (h *Handler) changePassword(ctx context.Context, viewer Viewer, input api.PasswordChangeInput) error {
	user, err := LoadUser(ctx, h.Pool, viewer.ID)
	if err != nil {
		return err
	}
	verified, err := h.verifyCredentials(ctx, user.Email, input.CurrentPassword)
	if err != nil {
		return err
	}
	passwordHash, err := h.hashPassword("newPassword", input.NewPassword)
	if err != nil {
		return err
	}
	return database.RunTransaction(ctx, h.Pool, func(tx pgx.Tx) error {
		if err := lockCredentials(ctx, tx, verified); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `UPDATE users SET password_hash = $2 WHERE id = $1`, viewer.ID, passwordHash); err != nil {
			return fmt.Errorf("change password of user %s: %w", viewer.ID, err)
		}
		return revokeSessions(ctx, tx, viewer.ID, viewer.SessionID)
	})
}
