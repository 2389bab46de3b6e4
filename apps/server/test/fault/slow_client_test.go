package fault_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

// At this rate no test's body completes before its timeout.
const byteInterval = 500 * time.Millisecond

// partialRequest is a POST whose headers and first half of the body have been sent.
type partialRequest struct {
	connection net.Conn
	unsent     []byte
	// status receives the response's status, or 0 if the connection closes without one.
	status chan int
}

func startPartialRequest(t *testing.T, server *process, client *servertest.Client, path, contentType string, body []byte) partialRequest {
	address := strings.TrimPrefix(server.URL, "http://")
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", address)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	_, err = fmt.Fprintf(connection, "POST /v1%s HTTP/1.1\r\nHost: %s\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n%s",
		path, address, client.Token, contentType, len(body), body[:len(body)/2])
	require.NoError(t, err)
	request := partialRequest{connection: connection, unsent: body[len(body)/2:], status: make(chan int, 1)}
	go func() {
		defer close(request.status)
		if response, err := http.ReadResponse(bufio.NewReader(connection), nil); err == nil {
			defer response.Body.Close()
			request.status <- response.StatusCode
		}
	}()
	return request
}

func startPartialUpload(t *testing.T, server *process, client *servertest.Client) partialRequest {
	contentType, body := servertest.EncodeUpload(t, servertest.EncodeJPEG(t, 320, 240))
	return startPartialRequest(t, server, client, "/photos", contentType, body)
}

func startPartialQuestion(t *testing.T, server *process, client *servertest.Client) partialRequest {
	return startPartialRequest(t, server, client, "/questions", "application/json", []byte(`{"body":"`+strings.Repeat("a", 2000)+`"}`))
}

func (r partialRequest) sendByteByByte() {
	for index := range r.unsent {
		if _, err := r.connection.Write(r.unsent[index : index+1]); err != nil {
			return
		}
		time.Sleep(byteInterval)
	}
}

func waitForPhotoRows(t *testing.T, server *process, rowCount int) {
	servertest.WaitUntil(t, "the uploads have started", func() bool {
		return len(queryColumn[string](t, server.Pool, `SELECT key FROM photos`)) == rowCount
	})
}

func TestIncompleteBodiesHoldNoDatabaseConnectionOrDecodeSlot(t *testing.T) {
	server := createDeployment(t).startProcess()
	slowMember, member := server.CreateMember("Tom"), server.CreateMember("Ana")
	var uploads []partialRequest
	for range 2 * poolSize {
		startPartialQuestion(t, server, slowMember)
		uploads = append(uploads, startPartialUpload(t, server, slowMember))
	}
	waitForPhotoRows(t, server, len(uploads))

	member.Post("/listings", servertest.BuildListingBody(member.UploadPhoto())).RequireStatus(http.StatusCreated)

	for _, upload := range uploads {
		assert.Empty(t, upload.status, "the upload is still incomplete")
	}
}

func TestSubscriberThatNeverReadsIsDisconnectedAndDelaysNoOther(t *testing.T) {
	server := createDeployment(t).startProcess(metricsSetting)
	thread := createThread(server.CreateMember("Ana"))
	server.Visitor.OpenSocket().Subscribe(thread.id)
	reader := server.Visitor.OpenSocket().Subscribe(thread.id)

	// The 6 MB of events exceed the kernel's buffers and the send queue together.
	for range 2 {
		member := server.CreateMember("Tom")
		answerPath := "/answers/" + thread.createAnswer(member).String()
		servertest.ReadMessage[api.AnswerEvent](reader)
		servertest.ReadMessage[api.QuestionEvent](reader)
		for index := range 250 {
			text := strconv.Itoa(index) + strings.Repeat("🧉", 2990)
			member.Patch(answerPath, servertest.Body{"body": text}).RequireStatus(http.StatusOK)
			require.Equal(t, text, readAnswer(reader).Body)
		}
	}

	reader.Connection.CloseRead(t.Context())
	servertest.WaitUntil(t, "one socket is left", func() bool { return strings.Contains(server.readMetrics(), "\nrambla_websockets_open 1\n") })
}
