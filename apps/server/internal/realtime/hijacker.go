package realtime

import (
	"bufio"
	"net"
	"net/http"
)

const (
	readBufferBytes  = 256
	writeBufferBytes = 1024
)

// smallBufferHijacker replaces net/http's two 4 KB buffers, which a socket would hold while it is open.
type smallBufferHijacker struct{ http.ResponseWriter }

// Hijack implements http.Hijacker.
func (w smallBufferHijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	connection, buffers, err := http.NewResponseController(w.ResponseWriter).Hijack()
	if err == nil && buffers.Reader.Buffered() == 0 && buffers.Writer.Buffered() == 0 {
		buffers = bufio.NewReadWriter(bufio.NewReaderSize(connection, readBufferBytes), bufio.NewWriterSize(connection, writeBufferBytes))
	}
	return connection, buffers, err
}
