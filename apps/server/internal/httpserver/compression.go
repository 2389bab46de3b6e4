package httpserver

import (
	"bytes"
	"crypto/sha256"
	"net/http"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
)

const (
	maxCachedBodyCount = 256
	maxCachedBodyBytes = 64 << 10
)

// compressor compresses responses as the request's Accept-Encoding header allows.
type compressor struct {
	wrapHandler func(http.Handler) http.HandlerFunc
	// cache exists because many viewers get the same page of a list, and compressing it costs as much as building it.
	cache *lru.Cache[bodyKey, encodedBody]
}

type bodyKey struct {
	hash           [sha256.Size]byte
	acceptEncoding string
}

type encodedBody struct {
	content []byte
	// contentEncoding is empty if content is not compressed.
	contentEncoding string
}

func newCompressor() (*compressor, error) {
	wrapHandler, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed))
	if err != nil {
		return nil, err
	}
	cache, err := lru.New[bodyKey, encodedBody](maxCachedBodyCount)
	return &compressor{wrapHandler, cache}, err
}

// compressJSON returns what wrapHandler would send for body. key.hash must be the hash of body.
// Only the bodies of public operations are cached.
func (c *compressor) compressJSON(body []byte, key bodyKey, isPublic bool) encodedBody {
	if len(body) < gzhttp.DefaultMinSize {
		return encodedBody{content: body}
	}
	if encoded, ok := c.cache.Get(key); ok {
		return encoded
	}
	response := &memoryResponse{header: http.Header{"Content-Type": {"application/json"}}}
	request := &http.Request{Method: http.MethodGet, Header: http.Header{"Accept-Encoding": {key.acceptEncoding}}}
	c.wrapHandler(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		_, _ = w.Write(body) // A write to memory cannot fail.
	}))(response, request)
	encoded := encodedBody{response.Bytes(), response.header.Get("Content-Encoding")}
	if isPublic && len(encoded.content) <= maxCachedBodyBytes {
		c.cache.Add(key, encoded)
	}
	return encoded
}

// memoryResponse is an http.ResponseWriter that keeps its header and body.
type memoryResponse struct {
	bytes.Buffer
	header http.Header
}

func (r *memoryResponse) Header() http.Header { return r.header }

func (r *memoryResponse) WriteHeader(int) {}
