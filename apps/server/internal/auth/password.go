package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/database"
)

// maxPasswordBytes is bcrypt's input limit. Its comparison ignores any bytes past it.
const maxPasswordBytes = 72

var errInvalidCredentials = apierror.New(http.StatusUnauthorized, "invalid_credentials", "email or password is incorrect")

// SignUp implements POST /auth/sign-up.
func (h *Handler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	passwordHash, err := h.hashPassword("password", request.Body.Password)
	if err != nil {
		return nil, err
	}
	session, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Session, error) {
		var userID uuid.UUID
		err := tx.QueryRow(ctx, `INSERT INTO users (email, password_hash, language) VALUES ($1, $2, $3) RETURNING id`,
			strings.ToLower(request.Body.Email), passwordHash, GetViewer(ctx).Language).Scan(&userID)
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
	var userID uuid.UUID
	var passwordHash []byte
	err := h.Pool.QueryRow(ctx, `SELECT id, password_hash FROM users WHERE email = $1`,
		strings.ToLower(request.Body.Email)).Scan(&userID, &passwordHash)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return nil, fmt.Errorf("load credentials: %w", err)
	}
	password := []byte(request.Body.Password)
	if len(password) > maxPasswordBytes || bcrypt.CompareHashAndPassword(passwordHash, password) != nil {
		return nil, errInvalidCredentials
	}
	session, err := h.startSession(ctx, h.Pool, userID)
	return api.SignIn200JSONResponse(session), err
}

// SignOut implements POST /auth/sign-out.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	_, err := h.Pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, GetViewer(ctx).SessionID)
	return api.SignOut204Response{}, err
}

func (h *Handler) hashPassword(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apierror.NewInvalidField(field, "password_too_long", "has %d bytes; the limit is %d", len(password), maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.PasswordHashCost)
	return string(hash), err
}

func (h *Handler) startSession(ctx context.Context, db database.Querier, userID uuid.UUID) (api.Session, error) {
	token, err := h.Sessions.IssueToken(ctx, db, userID)
	if err != nil {
		return api.Session{}, err
	}
	user, err := LoadUser(ctx, db, userID)
	return api.Session{Token: token, User: user}, err
}
