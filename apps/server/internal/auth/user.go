package auth

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
)

// LoadUser returns an account with its private fields. Only its owner may receive it.
func LoadUser(ctx context.Context, db database.Querier, userID uuid.UUID) (api.User, error) {
	user := api.User{ID: userID}
	err := db.QueryRow(ctx, `
		SELECT email, email_confirmed, password_hash IS NOT NULL, display_name, phone, home_city, arrival_month,
			is_resident, language, role, banned, created_at
		FROM users WHERE id = $1`, userID,
	).Scan(&user.Email, &user.EmailConfirmed, &user.HasPassword, &user.DisplayName, &user.Phone, &user.HomeCity, &user.ArrivalMonth,
		&user.IsResident, &user.Language, &user.Role, &user.Banned, &user.CreatedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.User{}, ErrUnauthenticated // The account was deleted during the request.
	}
	if err != nil {
		return api.User{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	user.IsProfileComplete = user.DisplayName != nil
	return user, nil
}

// GrantModerator gives the moderator role to the account registered with email.
func GrantModerator(ctx context.Context, db database.Querier, email string) error {
	result, err := db.Exec(ctx, `UPDATE users SET role = 'moderator' WHERE email = $1`, normalizeEmail(email))
	if err != nil {
		return fmt.Errorf("grant moderator role: %w", err)
	}
	if result.RowsAffected() == 0 {
		return fmt.Errorf("no account has the email %q; sign up in the app first", email)
	}
	return nil
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
