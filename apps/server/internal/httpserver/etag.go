package httpserver

import (
	"bytes"
	"crypto/sha256"
	"encoding/base64"
	"net/http"
	"strconv"
	"strings"
	"sync"

	"rambla/internal/auth"
)

// maxPooledBufferBytes keeps one large response, such as an export, from holding its memory.
const maxPooledBufferBytes = 256 << 10

var jsonBufferPool = sync.Pool{New: func() any { return new(bytes.Buffer) }}

// withETag adds an ETag to a successful JSON response and compresses it, or replaces it with a 304 if the
// client has that ETag. handle always runs, so a 304 means that this viewer would get the same body now.
func withETag(handle http.HandlerFunc, access auth.Access, compression *compressor) http.HandlerFunc {
	cacheControl := "private, no-cache"
	if access != auth.AccessPublic {
		// The phone's HTTP cache outlives a sign-out, so it must not hold an account's data.
		cacheControl = "no-store"
	}
	return func(w http.ResponseWriter, r *http.Request) {
		buffer := &jsonBuffer{ResponseWriter: w, body: jsonBufferPool.Get().(*bytes.Buffer)}
		defer releaseBuffer(buffer.body)
		handle(buffer, r)
		if !buffer.isActive {
			return
		}
		hash := sha256.Sum256(buffer.body.Bytes())
		opaqueTag := `"` + base64.RawURLEncoding.EncodeToString(hash[:16]) + `"`
		// The tag is weak because every Content-Encoding shares it.
		w.Header().Set("ETag", "W/"+opaqueTag)
		w.Header().Set("Cache-Control", cacheControl)
		// Every reuse is revalidated with the current token. Listing Authorization would only make caches store it.
		w.Header().Add("Vary", "Accept-Encoding")
		w.Header().Add("Vary", "Accept-Language")
		if matchesIfNoneMatch(r, opaqueTag) {
			w.WriteHeader(http.StatusNotModified)
			return
		}
		encoded := compression.compressJSON(buffer.body.Bytes(), bodyKey{hash, r.Header.Get("Accept-Encoding")}, access == auth.AccessPublic)
		if encoded.contentEncoding != "" {
			w.Header().Set("Content-Encoding", encoded.contentEncoding)
		}
		w.Header().Set("Content-Length", strconv.Itoa(len(encoded.content)))
		// A write error means that the client has disconnected.
		_, _ = w.Write(encoded.content)
	}
}

func releaseBuffer(buffer *bytes.Buffer) {
	if buffer.Cap() <= maxPooledBufferBytes {
		buffer.Reset()
		jsonBufferPool.Put(buffer)
	}
}

func matchesIfNoneMatch(r *http.Request, opaqueTag string) bool {
	tags := strings.Join(r.Header.Values("If-None-Match"), ",")
	return tags == "*" || strings.Contains(tags, opaqueTag)
}

// jsonBuffer holds back a 200 response with a JSON body, and passes any other response through.
type jsonBuffer struct {
	http.ResponseWriter
	isActive bool
	body     *bytes.Buffer
}

func (b *jsonBuffer) WriteHeader(status int) {
	b.isActive = status == http.StatusOK && b.Header().Get("Content-Type") == "application/json"
	if !b.isActive {
		b.ResponseWriter.WriteHeader(status)
	}
}

func (b *jsonBuffer) Write(content []byte) (int, error) {
	if b.isActive {
		return b.body.Write(content)
	}
	return b.ResponseWriter.Write(content)
}
