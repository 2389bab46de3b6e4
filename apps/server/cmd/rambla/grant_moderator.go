package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/auth"
)

func grantModerator(ctx context.Context, pool *pgxpool.Pool, email string) error {
	if err := auth.GrantModerator(ctx, pool, email); err != nil {
		return err
	}
	fmt.Println(email, "is now a moderator")
	return nil
}
