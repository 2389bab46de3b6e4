// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"log/slog"
	"net/netip"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 8
)

// Database holds the settings of the commands that use only the database.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the settings of `rambla serve`.
type Config struct {
	Database
	JWTSecret       string         `env:"JWT_SECRET,notEmpty"`
	PhotoDirectory  string         `env:"PHOTO_DIRECTORY,notEmpty"`
	ListenAddress   string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL       string         `env:"PUBLIC_URL" envDefault:"http://localhost:8080"`
	SMTPURL         string         `env:"SMTP_URL"`
	MailFrom        string         `env:"MAIL_FROM"`
	GoogleClientIDs []string       `env:"GOOGLE_CLIENT_IDS"`
	TrustedProxies  []netip.Prefix `env:"TRUSTED_PROXIES"`
	MetricsAddress  string         `env:"METRICS_ADDRESS"`
	LogLevel        slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	OperatorName    string         `env:"OPERATOR_NAME" envDefault:"Rambla"`
	ContactEmail    string         `env:"CONTACT_EMAIL"`
	Apps            Apps
}

// Load reads and validates Config.
func Load() (Config, error) {
	settings, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	if err := settings.Apps.normalizeIdentifiers(); err != nil {
		return Config{}, err
	}
	return settings, validateSecret([]byte(settings.JWTSecret))
}

// LoadDatabase reads Database.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

func validateSecret(secret []byte) error {
	distinctCount := len(slices.Compact(slices.Sorted(slices.Values(secret))))
	if len(secret) < minSecretLength || distinctCount < minSecretDistinctBytes {
		return fmt.Errorf("JWT_SECRET has %d bytes (%d distinct) and needs at least %d (%d distinct); generate one with `openssl rand -hex 32`",
			len(secret), distinctCount, minSecretLength, minSecretDistinctBytes)
	}
	return nil
}
