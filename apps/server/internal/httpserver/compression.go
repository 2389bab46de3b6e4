package httpserver

import (
	"bytes"
	"crypto/sha256"
	"errors"
	"io"
	"net/http"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzhttp/writer"
	"github.com/klauspost/compress/gzhttp/writer/gzkp"
	"github.com/klauspost/compress/gzip"
)

const (
	maxCachedBodyCount = 256
	maxCachedBodyBytes = 64 << 10
)

// gzipCache maps the SHA-256 hash of a body to its compressed form. Many viewers get the same page
// of a list, and compressing it costs as much as scanning and encoding it.
type gzipCache = lru.Cache[[sha256.Size]byte, []byte]

func newCompressionMiddleware() (func(http.Handler) http.HandlerFunc, error) {
	cache, err := lru.New[[sha256.Size]byte, []byte](maxCachedBodyCount)
	if err != nil {
		return nil, err
	}
	return gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.Implementation(writer.GzipWriterFactory{
		Levels: gzkp.Levels,
		New: func(output io.Writer, level int) writer.GzipWriter {
			return &cachingGzipWriter{Buffer: acquireBuffer(), output: output, level: level, cache: cache}
		},
	}))
}

// cachingGzipWriter collects a body, and writes its compressed form on Close.
type cachingGzipWriter struct {
	*bytes.Buffer
	output io.Writer
	level  int
	cache  *gzipCache
}

// Flush is unsupported, because no API response is streamed.
func (w *cachingGzipWriter) Flush() error {
	return errors.ErrUnsupported
}

func (w *cachingGzipWriter) Close() error {
	defer releaseBuffer(w.Buffer)
	hash := sha256.Sum256(w.Bytes())
	compressed, ok := w.cache.Get(hash)
	if !ok {
		var err error
		if compressed, err = compressBody(w.Bytes(), w.level); err != nil {
			return err
		}
		if len(compressed) <= maxCachedBodyBytes {
			w.cache.Add(hash, compressed)
		}
	}
	_, err := w.output.Write(compressed)
	return err
}

func compressBody(body []byte, level int) ([]byte, error) {
	var compressed bytes.Buffer
	encoder := gzkp.NewWriter(&compressed, level)
	_, err := encoder.Write(body)
	err = errors.Join(err, encoder.Close())
	return compressed.Bytes(), err
}
