package publicpage_test

import (
	"cmp"
	"context"
	"os"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const browserTimeout = 3 * time.Minute

// dumpDOM returns the document at pageURL as Chromium serializes it after loading.
func dumpDOM(t *testing.T, pageURL string) string {
	t.Helper()
	executable, err := exec.LookPath(cmp.Or(os.Getenv("CHROMIUM_PATH"), "chromium"))
	require.NoError(t, err, "put chromium on PATH or set CHROMIUM_PATH")
	arguments := []string{
		"--headless", "--disable-gpu", "--disable-quic", "--no-first-run", "--disable-background-networking",
		"--disable-component-update", "--disable-sync", "--user-data-dir=" + t.TempDir(), "--dump-dom",
	}
	if os.Geteuid() == 0 {
		arguments = append(arguments, "--no-sandbox") // Chromium's sandbox refuses to run as root.
	}
	ctx, cancel := context.WithTimeout(t.Context(), browserTimeout)
	defer cancel()
	var errorOutput strings.Builder
	command := exec.CommandContext(ctx, executable, append(arguments, pageURL)...)
	command.Stderr = &errorOutput
	output, err := command.Output()
	require.NoError(t, err, errorOutput.String())
	return string(output)
}

func TestChromiumShowsMarkupInAPostAsText(t *testing.T) {
	f := createFixture(t)
	question := f.publishPost("/questions", body{"title": `"></title><script>document.body.remove()</script>`})
	createAnswer(f.moderator, question, `<img src=x onerror="alert(1)">`)

	document := dumpDOM(t, f.URL+question.path)

	// The serializer writes the angle brackets of a text node as entities, and those of an element as they are.
	const escapedTitle = `"&gt;&lt;/title&gt;&lt;script&gt;document.body.remove()&lt;/script&gt;`
	require.Contains(t, document, `<title>`+escapedTitle+` · Rambla</title>`)
	require.Contains(t, document, `<h1 dir="auto">`+escapedTitle+`</h1>`)
	require.Contains(t, document, `property="og:title" content="&quot;`)
	require.Contains(t, document, `&lt;img src=x onerror="alert(1)"&gt;`)
}
