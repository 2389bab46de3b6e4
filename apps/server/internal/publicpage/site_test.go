package publicpage_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/config"
	"rambla/internal/httpserver"
	"rambla/internal/legal"
)

func TestLanguageDefaultsToSpanish(t *testing.T) {
	f := createFixture(t)
	path := f.publishPost("/classifieds", body{"price": 9500.5}).path
	html := f.sendRequest(http.MethodGet, path, http.Header{"Accept-Language": {"pt-BR"}}, nil).body
	require.Regexp(t, `(?s)<html lang="es">.*\$U 9\.500,50.*Abrir en Rambla`, html)
}

func TestSelectedLanguageIsKeptInLinksAndForms(t *testing.T) {
	html := createFixture(t).getPage("/delete-account?lang=es", http.StatusOK)
	require.Contains(t, html, `action="/delete-account?lang=es"`)
	require.Contains(t, html, `href="/legal/privacy?lang=es"`)
}

func TestPolicyAllowsNoScriptAndNoFraming(t *testing.T) {
	policy := createFixture(t).sendRequest(http.MethodGet, "/", nil, nil).header.Get("Content-Security-Policy")
	require.Regexp(t, `^default-src 'none';.*frame-ancestors 'none'`, policy)
	require.NotRegexp(t, `script-src|unsafe`, policy)
}

func TestPagesAndStylesAreCompressed(t *testing.T) {
	f := createFixture(t)
	for _, path := range []string{"/", "/static/style.css"} {
		response := f.sendRequest(http.MethodGet, path, http.Header{"Accept-Encoding": {"gzip"}}, nil)
		require.Equal(t, "gzip", response.header.Get("Content-Encoding"), path)
	}
}

func TestEveryLinkAndFileOfTheFrontPageIsServed(t *testing.T) {
	f := createFixture(t)
	matches := regexp.MustCompile(`(?:href|src)="(/[^"]*)"`).FindAllStringSubmatch(f.getPage("/", http.StatusOK), -1)
	require.NotEmpty(t, matches)
	for _, match := range matches {
		require.Equal(t, http.StatusOK, f.sendRequest(http.MethodGet, match[1], nil, nil).status, match[1])
	}
}

func TestLegalPagesShowTheirTextAndTheOperator(t *testing.T) {
	f := createFixture(t, func(options *httpserver.Options) {
		options.Config.OperatorName, options.Config.ContactEmail = "Vecinos SAS", "hola@rambla.example"
	})
	pages, err := legal.LoadPages(api.LanguageEn)
	require.NoError(t, err)
	for _, name := range []string{"terms", "rules", "privacy"} {
		html := f.getPage("/legal/"+name, http.StatusOK)
		require.Contains(t, html, pages[name].Sections[0].Paragraphs[0])
		require.Contains(t, html, `Vecinos SAS · <a href="mailto:hola@rambla.example">`)
	}
}

func TestFailedQueryGetsAnErrorPageWithoutItsCause(t *testing.T) {
	f := createFixture(t)
	path := f.publishPost("/news", nil).path
	f.Exec(`ALTER TABLE news RENAME TO renamed_news`)
	defer f.Exec(`ALTER TABLE renamed_news RENAME TO news`)

	html := f.getPage(path, http.StatusInternalServerError)
	require.Contains(t, html, "Something went wrong")
	require.NotContains(t, html, "SQLSTATE")
}

func configureApps(options *httpserver.Options) {
	options.Config.Apps = config.Apps{
		PlayStoreURL: "https://store.example/rambla", IOSAppIDs: []string{"ABCDE12345.uy.rambla.app"},
		AndroidPackage: "uy.rambla.app", AndroidFingerprints: []string{"AB:CD"},
	}
}

func TestOnlyConfiguredStoresAreLinked(t *testing.T) {
	html := createFixture(t, configureApps).getPage("/", http.StatusOK)
	require.Contains(t, html, `href="https://store.example/rambla">Get it for Android`)
	require.NotContains(t, html, "iPhone")
}

func TestAppleAssociationCoversOnlyPostPaths(t *testing.T) {
	response := createFixture(t, configureApps).sendRequest(http.MethodGet, "/.well-known/apple-app-site-association", nil, nil)
	require.Equal(t, "application/json", response.header.Get("Content-Type"))
	require.JSONEq(t, `{"applinks": {"details": [{
		"appIDs": ["ABCDE12345.uy.rambla.app"],
		"components": [
			{"/": "/classifieds/*"}, {"/": "/events/*"}, {"/": "/guides/*"}, {"/": "/listings/*"},
			{"/": "/news/*"}, {"/": "/providers/*"}, {"/": "/questions/*"}
		]}]}}`, response.body)
}

func TestAssetLinksNameThePackageAndItsCertificates(t *testing.T) {
	require.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "uy.rambla.app", "sha256_cert_fingerprints": ["AB:CD"]}
	}]`, createFixture(t, configureApps).getPage("/.well-known/assetlinks.json", http.StatusOK))
}

func TestAssociationFilesAreAbsentWithoutSettings(t *testing.T) {
	f := createFixture(t)
	f.getPage("/.well-known/apple-app-site-association", http.StatusNotFound)
	f.getPage("/.well-known/assetlinks.json", http.StatusNotFound)
}
