package config

import (
	"fmt"
	"regexp"
	"strings"
)

var (
	iosAppIDPattern    = regexp.MustCompile(`^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$`)
	fingerprintPattern = regexp.MustCompile(`^[0-9A-F]{2}(:[0-9A-F]{2}){31}$`)
)

// Apps identifies the published apps, for the store links and the association files.
type Apps struct {
	AppStoreURL         string   `env:"APP_STORE_URL"`
	PlayStoreURL        string   `env:"PLAY_STORE_URL"`
	IOSAppIDs           []string `env:"IOS_APP_IDS"`
	AndroidPackage      string   `env:"ANDROID_PACKAGE" envDefault:"uy.rambla.app"`
	AndroidFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
}

// normalizeIdentifiers trims the identifiers and refuses a malformed one, which a phone would silently ignore.
func (a *Apps) normalizeIdentifiers() error {
	for index, appID := range a.IOSAppIDs {
		a.IOSAppIDs[index] = strings.TrimSpace(appID)
		if !iosAppIDPattern.MatchString(a.IOSAppIDs[index]) {
			return fmt.Errorf("IOS_APP_IDS has %q, expected TEAM_ID.BUNDLE_ID such as ABCDE12345.uy.rambla.app", appID)
		}
	}
	for index, fingerprint := range a.AndroidFingerprints {
		a.AndroidFingerprints[index] = strings.ToUpper(strings.TrimSpace(fingerprint))
		if !fingerprintPattern.MatchString(a.AndroidFingerprints[index]) {
			return fmt.Errorf("ANDROID_CERT_FINGERPRINTS has %q, expected a SHA-256 fingerprint of 32 colon-separated hex bytes", fingerprint)
		}
	}
	return nil
}
