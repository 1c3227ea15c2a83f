package api_test

import (
	"fmt"
	"math/rand/v2"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"midstride/server/internal/api"
)

// forEachConflict runs test once for each rule of the conflict order, on a new account.
func forEachConflict(t *testing.T, test func(t *testing.T, owner testClient, winner, loser api.Change)) {
	const plans = api.CollectionPlans
	conflicts := map[string][2]api.Change{
		"greater updatedAt":      {createVersion(plans, 2, "a"), createVersion(plans, 1, "b")},
		"greater deviceId":       {createVersion(plans, 1, "b"), createVersion(plans, 1, "a")},
		"bytewise deviceId":      {createVersion(plans, 1, "a"), createVersion(plans, 1, "B")},
		"later tombstone":        {createTombstone(plans, 2, "a"), createVersion(plans, 1, "a")},
		"edit after a tombstone": {createVersion(plans, 2, "a"), createTombstone(plans, 1, "a")},
		"later log tombstone": {
			createTombstone(api.CollectionMealLogs, 2, "a"), createTombstone(api.CollectionMealLogs, 1, "a"),
		},
	}
	for _, log := range []api.Collection{"mealLogs", "waterLogs", "fastLogs", "sessionLogs"} {
		conflicts["older tombstone in "+string(log)] = [2]api.Change{createTombstone(log, 1, "a"), createVersion(log, 2, "b")}
	}

	server := startServer(t)
	for name, versions := range conflicts {
		owner := server.registerUser(uuid.NewString() + "@example.com")
		t.Run(name, func(t *testing.T) {
			owner.t = t
			test(t, owner, versions[0], versions[1])
		})
	}
}

func TestWinningChangeReplacesStoredVersion(t *testing.T) {
	forEachConflict(t, func(t *testing.T, owner testClient, winner, loser api.Change) {
		cursor := owner.syncChanges(initialCursor, loser).Cursor

		owner.syncChanges(cursor, winner)

		assert.Equal(t, []api.Change{winner}, owner.syncChanges(cursor).Changes)
	})
}

func TestLosingChangeReceivesWinnerFromBeforeItsCursor(t *testing.T) {
	forEachConflict(t, func(t *testing.T, owner testClient, winner, loser api.Change) {
		cursor := owner.syncChanges(initialCursor, winner).Cursor

		response := owner.syncChanges(cursor, loser, createWaterLog("unrelated"))

		assert.Equal(t, []api.Change{winner}, response.Changes)
		assert.Empty(t, response.RejectedChanges)
	})
}

func TestLosingChangeReceivesWinnerFromAfterItsCursorOnce(t *testing.T) {
	forEachConflict(t, func(t *testing.T, owner testClient, winner, loser api.Change) {
		owner.syncChanges(initialCursor, winner)

		response := owner.syncChanges(initialCursor, loser)

		assert.Equal(t, []api.Change{winner}, response.Changes)
	})
}

func TestDuplicatesInOnePushResolveToWinner(t *testing.T) {
	forEachConflict(t, func(t *testing.T, owner testClient, winner, loser api.Change) {
		response := owner.syncChanges(initialCursor, loser, winner, loser)

		assert.Equal(t, []api.Change{winner}, response.Changes)
		assert.Equal(t, []api.Change{winner}, owner.pullRecords())
	})
}

// replica is a client with no conflict logic: it converges only if the server corrects it.
type replica map[string]api.Change

func (r replica) applyChanges(changes []api.Change) {
	for _, change := range changes {
		r[string(change.Collection)+"/"+change.ID] = change
	}
}

func createRandomChange(random *rand.Rand, deviceID string) api.Change {
	collection := []api.Collection{api.CollectionPlans, api.CollectionWaterLogs}[random.IntN(2)]
	change := createVersion(collection, random.Int64N(20), deviceID)
	if random.IntN(8) == 0 {
		change = createTombstone(collection, change.UpdatedAt, deviceID)
	}
	change.ID = fmt.Sprint("record-", random.IntN(60))
	return change
}

func TestConcurrentDevicesConverge(t *testing.T) {
	const deviceCount, pushCount = 4, 60
	owner := startServer(t).registerUser(ownerEmail)
	var replicas [deviceCount]replica
	var cursors [deviceCount]int64

	var group sync.WaitGroup
	for index := range deviceCount {
		replicas[index] = replica{}
		random, deviceID := rand.New(rand.NewPCG(1, uint64(index))), fmt.Sprint("device-", index)
		group.Go(func() {
			for range pushCount {
				changes := []api.Change{createRandomChange(random, deviceID), createRandomChange(random, deviceID)}
				response := owner.syncChanges(cursors[index], changes...)
				replicas[index].applyChanges(append(changes, response.Changes...))
				cursors[index] = response.Cursor
			}
		})
	}
	group.Wait()

	expected := replica{}
	expected.applyChanges(owner.pullRecords())
	for index, actual := range replicas {
		actual.applyChanges(owner.syncChanges(cursors[index]).Changes)
		assert.Equal(t, expected, actual, "device %d", index)
	}
}
