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

// community is a few posts that many members write to.
type community struct {
	random      *rand.Rand
	members     []*servertest.Client
	moderators  []*servertest.Client
	threads     []thread
	answerIDs   [askerCount][]uuid.UUID
	reviewIDs   map[*servertest.Client]uuid.UUID
	providerID  uuid.UUID
	eventID     uuid.UUID
	reportables []reportable
}

type reportable struct {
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

func createCommunity(servers ...*process) *community {
	c := &community{random: rand.New(rand.NewPCG(2027, 1)), reviewIDs: map[*servertest.Client]uuid.UUID{}}
	for _, server := range servers {
		c.moderators = append(c.moderators, server.CreateModerator("Martín"))
	}
	c.eventID = c.moderators[0].CreateRecord("/events", servertest.BuildEventBody())
	c.providerID = c.moderators[0].CreateRecord("/providers", servertest.BuildProviderBody())
	c.moderators[0].Moderate("approve", c.providerID)
	for index := range memberCount {
		member, threadIndex := servers[index%len(servers)].CreateMember("Ana"), index%askerCount
		c.members = append(c.members, member)
		if index < askerCount {
			c.threads = append(c.threads, createThread(member))
		}
		c.answerIDs[threadIndex] = append(c.answerIDs[threadIndex], c.threads[threadIndex].createAnswer(member))
		if index%3 != 0 {
			c.reviewIDs[member] = member.CreateRecord("/providers/"+c.providerID.String()+"/reviews", servertest.Body{"stars": 1 + index%5})
		}
	}
	// With few targets, some collect five reports.
	c.reportables = []reportable{
		{"question", c.threads[2].id}, {"answer", c.answerIDs[0][0]}, {"answer", c.answerIDs[1][3]},
		{"review", c.reviewIDs[c.members[1]]}, {"review", c.reviewIDs[c.members[8]]},
	}
	return c
}

func (c *community) planRequest(member *servertest.Client) plannedRequest {
	threadIndex, target := c.random.IntN(askerCount), pickItem(c.random, c.reportables)
	thread, answerID := c.threads[threadIndex], pickItem(c.random, c.answerIDs[threadIndex])
	moderator, rating := pickItem(c.random, c.moderators), servertest.Body{"stars": 1 + c.random.IntN(5)}
	upvote := plannedRequest{"upvote", member, http.MethodPut, "/answers/" + answerID.String() + "/upvote", nil}
	report := plannedRequest{"report", member, http.MethodPost, "/reports", servertest.Body{"targetType": target.postType, "targetId": target.id, "reason": "spam"}}
	return pickItem(c.random, slices.Concat(slices.Repeat([]plannedRequest{upvote, report}, 6), []plannedRequest{
		{"remove upvote", member, http.MethodDelete, upvote.path, nil},
		{"answer", member, http.MethodPost, thread.answersPath, servertest.BuildAnswerBody()},
		{"accept", c.members[threadIndex], http.MethodPut, thread.path + "/accepted-answer", servertest.Body{"answerId": answerID}},
		{"review", member, http.MethodPost, "/providers/" + c.providerID.String() + "/reviews", rating},
		{"edit review", member, http.MethodPatch, "/reviews/" + c.reviewIDs[member].String(), rating},
		{"attend", member, http.MethodPut, "/events/" + c.eventID.String() + "/going", nil},
		{"hide", moderator, http.MethodPost, "/moderation/actions", servertest.Body{"action": "hide", "targetId": target.id}},
		{"restore", moderator, http.MethodPost, "/moderation/actions", servertest.Body{"action": "restore", "targetId": target.id}},
	}))
}

// planRound includes several requests of the member whom it deletes.
func (c *community) planRound(deletedMember *servertest.Client) []plannedRequest {
	requests := []plannedRequest{c.planRequest(deletedMember), c.planRequest(deletedMember), {
		"delete account", deletedMember, http.MethodDelete, pickItem(c.random, []string{"/me", "/me?eraseAnswers=true"}), nil,
	}}
	for len(requests) < roundSize {
		requests = append(requests, c.planRequest(pickItem(c.random, c.members)))
	}
	c.random.Shuffle(len(requests), func(i, j int) { requests[i], requests[j] = requests[j], requests[i] })
	return requests
}

func TestRandomConcurrentWritesKeepEveryInvariant(t *testing.T) {
	deployment := createDeployment(t)
	community := createCommunity(deployment.startProcess(), deployment.startProcess())
	hasSucceeded := map[string]bool{}

	for round := range roundCount {
		// The last round deletes an asker.
		requests := community.planRound(community.members[askerCount+roundCount-round-2])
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
