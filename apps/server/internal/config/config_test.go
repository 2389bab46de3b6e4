package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/config"
)

func setEnvironment(t *testing.T, secret string) {
	t.Setenv("DATABASE_URL", "postgres://localhost/rambla")
	t.Setenv("PHOTO_DIRECTORY", t.TempDir())
	t.Setenv("JWT_SECRET", secret)
}

func TestLoadRefusesWeakSecret(t *testing.T) {
	for name, secret := range map[string]string{"missing": "", "short": "0123456789abcdef", "repetitive": strings.Repeat("ab", 32)} {
		t.Run(name, func(t *testing.T) {
			setEnvironment(t, secret)
			_, err := config.Load()
			require.ErrorContains(t, err, "JWT_SECRET")
		})
	}
}

func TestLoadAcceptsSecretOf32Bytes(t *testing.T) {
	setEnvironment(t, "0123456789abcdef0123456789abcdef")
	_, err := config.Load()
	require.NoError(t, err)
}
