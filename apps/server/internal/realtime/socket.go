package realtime

import (
	"context"
	"sync"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
)

const (
	maxRequestBytes = 4 << 10
	// maxQueuedBytes bounds the messages that wait for a client that reads too slowly.
	maxQueuedBytes = 512 << 10
	writeTimeout   = 10 * time.Second
)

// socket is one client's connection. Its methods never wait for the network.
type socket struct {
	connection *websocket.Conn
	// questionIDs is guarded by Hub.mutex.
	questionIDs map[uuid.UUID]struct{}

	mutex       sync.Mutex
	queue       [][]byte
	queuedBytes int
	isWriting   bool
	isClosed    bool
}

func newSocket(connection *websocket.Conn) *socket {
	connection.SetReadLimit(maxRequestBytes)
	return &socket{connection: connection, questionIDs: map[uuid.UUID]struct{}{}}
}

// enqueueFrame sends frame after the frames before it. frame is shared and must not change.
func (s *socket) enqueueFrame(frame []byte) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.queuedBytes+len(frame) > maxQueuedBytes {
		s.closeLocked(websocket.StatusTryAgainLater, "the send queue is full")
	}
	if s.isClosed {
		return
	}
	s.queue = append(s.queue, frame)
	s.queuedBytes += len(frame)
	// An idle socket has no writer goroutine, which saves its stack.
	if !s.isWriting {
		s.isWriting = true
		go s.writeQueue()
	}
}

func (s *socket) writeQueue() {
	for frames := s.takeQueue(); len(frames) > 0; frames = s.takeQueue() {
		for _, frame := range frames {
			ctx, cancel := context.WithTimeout(context.Background(), writeTimeout)
			err := s.connection.Write(ctx, websocket.MessageText, frame)
			cancel()
			if err != nil {
				s.close(websocket.StatusTryAgainLater, "a write failed")
				return
			}
		}
	}
}

// takeQueue empties the queue. If it returns no frames, the writer goroutine must exit.
func (s *socket) takeQueue() [][]byte {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	frames := s.queue
	s.queue, s.queuedBytes, s.isWriting = nil, 0, len(frames) > 0
	return frames
}

// close discards the queue and starts the closing handshake, which the library bounds to 10 s.
func (s *socket) close(status websocket.StatusCode, reason string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.closeLocked(status, reason)
}

func (s *socket) closeLocked(status websocket.StatusCode, reason string) {
	if !s.isClosed {
		s.isClosed, s.queue = true, nil
		go s.connection.Close(status, reason)
	}
}
