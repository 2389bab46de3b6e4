package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/batch"
	"rambla/internal/database"
)

const (
	sessionLifetime     = 180 * 24 * time.Hour
	maxCachedTokenCount = 10_000
)

var tokenParser = jwt.NewParser(jwt.WithValidMethods([]string{"HS256"}), jwt.WithExpirationRequired())

// Sessions issues and verifies session tokens. A token names a row in the sessions table,
// so deleting the row revokes it.
type Sessions struct {
	pool    *pgxpool.Pool
	secret  []byte
	lookups batch.Collector[uuid.UUID, Viewer]
	// verifiedTokens saves parsing a token again. Its session is still read on every request.
	verifiedTokens *lru.Cache[string, jwt.RegisteredClaims]
}

// NewSessions returns a Sessions that signs tokens with secret.
func NewSessions(pool *pgxpool.Pool, secret string) *Sessions {
	verifiedTokens, _ := lru.New[string, jwt.RegisteredClaims](maxCachedTokenCount) // It fails only for a size below 1.
	return &Sessions{pool: pool, secret: []byte(secret), verifiedTokens: verifiedTokens}
}

// IssueToken starts a session for userID.
func (s *Sessions) IssueToken(ctx context.Context, db database.Querier, userID uuid.UUID) (string, error) {
	expiresAt := time.Now().Add(sessionLifetime)
	var sessionID uuid.UUID
	err := db.QueryRow(ctx, `INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id`, userID, expiresAt).Scan(&sessionID)
	if database.HasErrorCode(err, pgerrcode.ForeignKeyViolation) {
		return "", ErrUnauthenticated // The account was deleted during the request.
	}
	if err != nil {
		return "", fmt.Errorf("insert session of user %s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: userID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
}

// Authenticate returns the viewer that token belongs to, or ErrUnauthenticated.
func (s *Sessions) Authenticate(ctx context.Context, token string) (Viewer, error) {
	sessionID, err := s.verifyToken(token)
	if err != nil {
		return Viewer{}, ErrUnauthenticated
	}
	viewer, err := s.lookups.Submit(ctx, sessionID, s.loadViewers)
	if err == nil && !viewer.IsSignedIn() {
		return Viewer{}, ErrUnauthenticated
	}
	return viewer, err
}

// verifyToken checks the signature and the expiry of token, and returns its session ID.
func (s *Sessions) verifyToken(token string) (uuid.UUID, error) {
	claims, ok := s.verifiedTokens.Get(token)
	if !ok {
		if _, err := tokenParser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil }); err != nil {
			return uuid.Nil, err
		}
		s.verifiedTokens.Add(token, claims)
	}
	if !time.Now().Before(claims.ExpiresAt.Time) {
		return uuid.Nil, jwt.ErrTokenExpired
	}
	return uuid.Parse(claims.ID)
}

// loadViewers returns the viewer of each session, or a visitor if the session does not exist.
func (s *Sessions) loadViewers(ctx context.Context, sessionIDs []uuid.UUID) ([]Viewer, error) {
	// The subquery and the LIMIT make PostgreSQL keep one plan, of index lookups, for any number of IDs.
	rows, _ := s.pool.Query(ctx, `
		SELECT ordinal, viewer.* FROM unnest((SELECT $1::uuid[])) WITH ORDINALITY AS requested (id, ordinal), LATERAL (
			SELECT sessions.id, users.id, coalesce(display_name, ''), is_resident, role = 'moderator' AND NOT banned, banned,
				ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = users.id)
			FROM sessions JOIN users ON users.id = sessions.user_id
			WHERE sessions.id = requested.id LIMIT 1) AS viewer`, sessionIDs)
	viewers := make([]Viewer, len(sessionIDs))
	var ordinal int
	var v Viewer
	_, err := pgx.ForEachRow(rows, []any{&ordinal, &v.SessionID, &v.ID, &v.DisplayName, &v.IsResident, &v.IsModerator, &v.IsBanned, &v.BlockedIDs}, func() error {
		viewers[ordinal-1], v = v, Viewer{}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("load %d sessions: %w", len(sessionIDs), err)
	}
	return viewers, nil
}

// ConvertDeletedAccountError returns ErrUnauthenticated if err is the foreign key violation of a
// request whose viewer's account was deleted while it ran. Otherwise it returns err.
func (s *Sessions) ConvertDeletedAccountError(ctx context.Context, err error) error {
	viewer := GetViewer(ctx)
	if !viewer.IsSignedIn() || !database.HasErrorCode(err, pgerrcode.ForeignKeyViolation) {
		return err
	}
	if _, loadError := LoadUser(ctx, s.pool, viewer.ID); loadError != nil {
		return loadError
	}
	return err
}

// DeleteExpired removes the sessions whose tokens have expired.
func (s *Sessions) DeleteExpired(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE expires_at < now()`)
	return err
}

// revokeSessions ends every session of userID but keptSessionID, which may be uuid.Nil.
func revokeSessions(ctx context.Context, tx pgx.Tx, userID, keptSessionID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE user_id = $1 AND id <> $2`, userID, keptSessionID); err != nil {
		return fmt.Errorf("revoke sessions of user %s: %w", userID, err)
	}
	return nil
}
