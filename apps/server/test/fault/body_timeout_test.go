package fault_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestBodySentByteByByteTimesOut(t *testing.T) {
	server := createDeployment(t).startProcess()
	member := server.CreateMember("Ana")
	question, upload := startPartialQuestion(t, server, member), startPartialUpload(t, server, member)
	go question.sendByteByByte()
	go upload.sendByteByByte()

	t.Parallel() // The timeouts elapse while the other tests run.

	assert.Equal(t, http.StatusRequestTimeout, <-question.status)
	assert.Equal(t, http.StatusRequestTimeout, <-upload.status)
}

func TestUploadMayOutlastTheTimeoutOfAJSONBody(t *testing.T) {
	server := createDeployment(t).startProcess()
	member := server.CreateMember("Ana")
	upload := startPartialUpload(t, server, member)
	waitForPhotoRows(t, server, 1)
	question := startPartialQuestion(t, server, member)
	go func() {
		<-question.status
		_, _ = upload.connection.Write(upload.unsent) // A failure shows in upload.status.
	}()

	t.Parallel()

	assert.Equal(t, http.StatusCreated, <-upload.status)
}
