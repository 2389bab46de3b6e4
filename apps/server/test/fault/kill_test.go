package fault_test

import (
	"bytes"
	"crypto/rand"
	"image/jpeg"
	"net/http"
	"slices"
	"sync"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

// killDuringLoad calls sendRequest from several goroutines, each until it gets a connection error.
// It kills the server once acknowledgedCount calls have succeeded, and returns every call's result.
func killDuringLoad[T any](t *testing.T, server *process, acknowledgedCount int, sendRequest func() (T, error)) (acknowledged, interrupted []T) {
	var mutex sync.Mutex
	var senders sync.WaitGroup
	for range 2 * poolSize {
		senders.Go(func() {
			result, err := sendRequest()
			for ; err == nil; result, err = sendRequest() {
				mutex.Lock()
				acknowledged = append(acknowledged, result)
				mutex.Unlock()
			}
			mutex.Lock()
			defer mutex.Unlock()
			interrupted = append(interrupted, result)
		})
	}
	servertest.WaitUntil(t, "enough requests are acknowledged", func() bool {
		mutex.Lock()
		defer mutex.Unlock()
		return len(acknowledged) >= acknowledgedCount
	})
	server.sendSignal(syscall.SIGKILL)
	senders.Wait()
	return acknowledged, interrupted
}

// sendAnswer uses text as the idempotency key too.
func sendAnswer(client *servertest.Client, thread thread, text string) (uuid.UUID, error) {
	response, err := client.WithHeader("Idempotency-Key", text).TrySendJSON(http.MethodPost, thread.answersPath, servertest.Body{"body": text})
	if err != nil {
		return uuid.Nil, err
	}
	return servertest.Decode[api.Answer](response, http.StatusCreated).ID, nil
}

func TestSIGKILLDuringWrites(t *testing.T) {
	type upvotedAnswer struct {
		id   uuid.UUID
		text string
	}
	deployment := createDeployment(t)
	server := deployment.startProcess()
	member, voter := server.CreateMember("Ana"), server.CreateMember("Tom")
	thread := createThread(member)
	acknowledged, interrupted := killDuringLoad(t, server, 40, func() (answer upvotedAnswer, err error) {
		answer.text = rand.Text()
		if answer.id, err = sendAnswer(member, thread, answer.text); err != nil {
			return answer, err
		}
		_, err = voter.TrySendJSON(http.MethodPut, "/answers/"+answer.id.String()+"/upvote", nil)
		return answer, err
	})
	restarted := deployment.startProcess()

	t.Run("every acknowledged write is there", func(t *testing.T) {
		for _, expected := range acknowledged {
			answer := servertest.Decode[api.Answer](restarted.reconnectClient(t, member).Get("/answers/"+expected.id.String()), http.StatusOK)
			require.Equal(t, expected.text, answer.Body)
			require.Equal(t, 1, answer.Upvotes)
		}
	})
	t.Run("every counter equals a recount", func(t *testing.T) {
		assertInvariants(t, deployment.pool)
	})
	t.Run("retries create no duplicates", func(t *testing.T) {
		var expectedTexts []string
		for _, answer := range slices.Concat(acknowledged, interrupted) {
			_, err := sendAnswer(restarted.reconnectClient(t, member), thread, answer.text)
			require.NoError(t, err)
			expectedTexts = append(expectedTexts, answer.text)
		}
		require.ElementsMatch(t, expectedTexts, queryColumn[string](t, deployment.pool, `SELECT body FROM answers`))
	})
}

func TestSIGKILLDuringUploads(t *testing.T) {
	deployment := createDeployment(t)
	server := deployment.startProcess()
	member := server.CreateMember("Ana")
	// This upload is certain to be half written. The others are killed at arbitrary points.
	startPartialUpload(t, server, member)
	waitForPhotoRows(t, server, 1)
	contentType, body := servertest.EncodeUpload(t, servertest.EncodeJPEG(t, 800, 600))
	acknowledgedKeys, _ := killDuringLoad(t, server, 8, func() (string, error) {
		response, err := member.TrySend(http.MethodPost, "/photos", contentType, bytes.NewReader(body))
		if err != nil {
			return "", err
		}
		return servertest.Decode[api.PhotoUpload](response, http.StatusCreated).Key, nil
	})
	restarted := deployment.startProcess()

	t.Run("every acknowledged photo has all its sizes", func(t *testing.T) {
		for _, key := range acknowledgedKeys {
			require.Equal(t, 3, countServedSizes(t, restarted.reconnectClient(t, member), key))
		}
	})
	t.Run("an interrupted photo is complete or absent", func(t *testing.T) {
		for _, key := range queryColumn[string](t, deployment.pool, `SELECT key FROM photos`) {
			if !slices.Contains(acknowledgedKeys, key) {
				require.Contains(t, []int{0, 3}, countServedSizes(t, restarted.reconnectClient(t, member), key))
			}
		}
	})
}

// countServedSizes requires each size of a photo to be a 404 or a JPEG that decodes in full.
func countServedSizes(t *testing.T, client *servertest.Client, key string) (sizeCount int) {
	for _, width := range []string{"320", "640", "1600"} {
		if response := client.Get("/photos/" + key + "?width=" + width); response.Status != http.StatusNotFound {
			_, err := jpeg.Decode(bytes.NewReader(response.Body))
			require.NoError(t, err)
			sizeCount++
		}
	}
	return sizeCount
}
