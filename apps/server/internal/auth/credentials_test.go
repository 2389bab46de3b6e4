package auth

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

// bcrypt reports a mismatch only after hashing; a malformed hash fails at once with another error.
func TestDummyHashCostsAFullComparison(t *testing.T) {
	hash := []byte(buildDummyHash(5))
	cost, err := bcrypt.Cost(hash)
	require.NoError(t, err)
	require.Equal(t, 5, cost)
	require.ErrorIs(t, bcrypt.CompareHashAndPassword(hash, []byte("password")), bcrypt.ErrMismatchedHashAndPassword)
}
