package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestAppIDWithoutTeamIDIsRefused(t *testing.T) {
	apps := Apps{IOSAppIDs: []string{"uy.rambla.app"}}
	require.ErrorContains(t, apps.normalizeIdentifiers(), "IOS_APP_IDS")
}

func TestSHA1FingerprintIsRefused(t *testing.T) {
	apps := Apps{AndroidFingerprints: []string{"AB" + strings.Repeat(":CD", 19)}}
	require.ErrorContains(t, apps.normalizeIdentifiers(), "ANDROID_CERT_FINGERPRINTS")
}

func TestFingerprintIsTrimmedAndUppercased(t *testing.T) {
	apps := Apps{AndroidFingerprints: []string{" ab" + strings.Repeat(":cd", 31)}}
	require.NoError(t, apps.normalizeIdentifiers())
	require.Equal(t, []string{"AB" + strings.Repeat(":CD", 31)}, apps.AndroidFingerprints)
}
