package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/database/databasetest"
)

func TestUUIDsKeepTheirValueInBothDirections(t *testing.T) {
	pool, id := databasetest.Open(t), uuid.New()

	require.Equal(t, id.String(), queryValue[string](t, pool, `SELECT $1::uuid::text`, id))
	require.Equal(t, id, queryValue[uuid.UUID](t, pool, `SELECT $1::text::uuid`, id.String()))
	require.Nil(t, queryValue[*uuid.UUID](t, pool, `SELECT $1::uuid`, (*uuid.UUID)(nil)))
	require.Equal(t, []*uuid.UUID{&id, nil}, queryValue[[]*uuid.UUID](t, pool, `SELECT $1::uuid[]`, []*uuid.UUID{&id, nil}))
}
