package fault_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rambla/internal/servertest"
)

const (
	memberCount = 24
	// The first askerCount members each ask a question.
	askerCount = 3
	roundCount = 12
	// roundSize requests run at once, and one of them deletes an account.
	roundSize = 40
)

// workload generates random writes of many members to a few posts.
type workload struct {
	random        *rand.Rand
	members       []*servertest.Client
	moderators    []*servertest.Client
	threads       []thread
	answerIDs     [askerCount][]uuid.UUID
	reviewIDs     map[*servertest.Client]uuid.UUID
	listingIDs    map[*servertest.Client]uuid.UUID
	providerID    uuid.UUID
	eventID       uuid.UUID
	reportTargets []reportTarget
}

type reportTarget struct {
	postType string
	id       uuid.UUID
}

type plannedRequest struct {
	name         string
	client       *servertest.Client
	method, path string
	body         any
}

func pickItem[T any](random *rand.Rand, items []T) T {
	return items[random.IntN(len(items))]
}

func createWorkload(servers ...*process) *workload {
	w := &workload{random: rand.New(rand.NewPCG(2027, 1)), reviewIDs: map[*servertest.Client]uuid.UUID{}, listingIDs: map[*servertest.Client]uuid.UUID{}}
	for _, server := range servers {
		w.moderators = append(w.moderators, server.CreateModerator("Martín"))
	}
	w.eventID = w.moderators[0].CreateRecord("/events", servertest.BuildEventBody())
	w.providerID = w.moderators[0].CreateRecord("/providers", servertest.BuildProviderBody())
	w.moderators[0].Moderate("approve", w.providerID)
	for index := range memberCount {
		member, threadIndex := servers[index%len(servers)].CreateMember("Ana"), index%askerCount
		w.members = append(w.members, member)
		if index < askerCount {
			w.threads = append(w.threads, createThread(member))
		}
		w.answerIDs[threadIndex] = append(w.answerIDs[threadIndex], w.threads[threadIndex].createAnswer(member))
		w.listingIDs[member] = member.CreateRecord("/listings", servertest.BuildListingBody(member.UploadPhoto()))
		if index%3 != 0 {
			w.reviewIDs[member] = member.CreateRecord("/providers/"+w.providerID.String()+"/reviews", servertest.Body{"stars": 1 + index%5})
		}
	}
	// With few targets, some collect five reports.
	w.reportTargets = []reportTarget{
		{"question", w.threads[2].id}, {"answer", w.answerIDs[0][0]}, {"answer", w.answerIDs[1][3]},
		{"review", w.reviewIDs[w.members[1]]}, {"review", w.reviewIDs[w.members[8]]}, {"listing", w.listingIDs[w.members[0]]},
	}
	return w
}

func (w *workload) planRequest(member *servertest.Client) plannedRequest {
	threadIndex, target := w.random.IntN(askerCount), pickItem(w.random, w.reportTargets)
	thread, answerID := w.threads[threadIndex], pickItem(w.random, w.answerIDs[threadIndex])
	moderator, rating := pickItem(w.random, w.moderators), servertest.Body{"stars": 1 + w.random.IntN(5)}
	upvote := plannedRequest{"upvote", member, http.MethodPut, "/answers/" + answerID.String() + "/upvote", nil}
	report := plannedRequest{"report", member, http.MethodPost, "/reports", servertest.Body{"targetType": target.postType, "targetId": target.id, "reason": "spam"}}
	return pickItem(w.random, slices.Concat(slices.Repeat([]plannedRequest{upvote, report}, 6), []plannedRequest{
		{"remove upvote", member, http.MethodDelete, upvote.path, nil},
		{"answer", member, http.MethodPost, thread.answersPath, servertest.BuildAnswerBody()},
		{"accept", w.members[threadIndex], http.MethodPut, thread.path + "/accepted-answer", servertest.Body{"answerId": answerID}},
		{"review", member, http.MethodPost, "/providers/" + w.providerID.String() + "/reviews", rating},
		{"edit review", member, http.MethodPatch, "/reviews/" + w.reviewIDs[member].String(), rating},
		{"move listing", member, http.MethodPatch, "/listings/" + w.listingIDs[member].String(), servertest.Body{"lat": -34.9 + w.random.Float64()/50, "lng": -56.15}},
		{"attend", member, http.MethodPut, "/events/" + w.eventID.String() + "/going", nil},
		{"hide", moderator, http.MethodPost, "/moderation/actions", servertest.Body{"action": "hide", "targetId": target.id}},
		{"restore", moderator, http.MethodPost, "/moderation/actions", servertest.Body{"action": "restore", "targetId": target.id}},
	}))
}

// planRound includes several requests of the member whom it deletes.
func (w *workload) planRound(deletedMember *servertest.Client) []plannedRequest {
	requests := []plannedRequest{w.planRequest(deletedMember), w.planRequest(deletedMember), {
		"delete account", deletedMember, http.MethodDelete, pickItem(w.random, []string{"/me", "/me?eraseAnswers=true"}), nil,
	}}
	for len(requests) < roundSize {
		requests = append(requests, w.planRequest(pickItem(w.random, w.members)))
	}
	w.random.Shuffle(len(requests), func(i, j int) { requests[i], requests[j] = requests[j], requests[i] })
	return requests
}

func TestRandomConcurrentWritesKeepEveryInvariant(t *testing.T) {
	deployment := createDeployment(t)
	workload := createWorkload(deployment.startProcess(), deployment.startProcess())
	hasSucceeded := map[string]bool{}

	for round := range roundCount {
		// The last round deletes an asker.
		requests := workload.planRound(workload.members[askerCount+roundCount-round-2])
		statuses := make([]int, len(requests))
		var senders sync.WaitGroup
		for index, request := range requests {
			senders.Go(func() { statuses[index] = request.client.SendJSON(request.method, request.path, request.body).Status })
		}
		assertInvariants(t, deployment.pool)
		senders.Wait()

		assertInvariants(t, deployment.pool)
		for index, request := range requests {
			assert.Less(t, statuses[index], http.StatusInternalServerError, "%s in round %d", request.name, round)
			hasSucceeded[request.name] = hasSucceeded[request.name] || statuses[index] < http.StatusBadRequest
		}
	}

	for name, isCovered := range hasSucceeded {
		assert.True(t, isCovered, "every %q request was refused", name)
	}
}
