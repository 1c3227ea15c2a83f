package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"midstride/server/internal/api"
	"midstride/server/internal/records"
)

func TestSyncDeliversEveryFieldToAnotherDevice(t *testing.T) {
	server := startServer(t)
	change := createVersion(api.CollectionMealLogs, 1_800_000_000_000, "phone")
	change.PhotoID = uuid.NewString()

	server.registerUser(ownerEmail).syncChanges(initialCursor, change)

	assert.Equal(t, []api.Change{change}, server.loginUser(ownerEmail).pullRecords())
}

func TestSyncReturnsUnseenChangesWithoutItsOwn(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	owner.syncChanges(initialCursor, createWaterLog("unseen"))

	response := owner.syncChanges(initialCursor, createWaterLog("own"))

	assert.Equal(t, []api.Change{createWaterLog("unseen")}, response.Changes)
	assert.Empty(t, owner.syncChanges(response.Cursor).Changes)
}

func TestRetryChangesNothing(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	first := owner.syncChanges(initialCursor, createWaterLogs(3)...)

	retry := owner.syncChanges(first.Cursor, createWaterLogs(3)...)

	assert.Equal(t, first, retry)
	assert.Equal(t, createWaterLogs(3), owner.pullRecords())
}

func TestSameIDInTwoCollectionsIsTwoRecords(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	changes := []api.Change{createVersion(api.CollectionCheckIns, 1, "a"), createVersion(api.CollectionDayTargets, 2, "a")}

	owner.syncChanges(initialCursor, changes...)

	assert.Equal(t, changes, owner.pullRecords())
}

func TestPullPageHoldsAtMost1000Records(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	changes := createWaterLogs(1001)
	owner.pushInBatches(changes)

	firstPage := owner.syncChanges(initialCursor)
	lastPage := owner.syncChanges(firstPage.Cursor)

	assert.True(t, firstPage.HasMore)
	assert.Equal(t, changes[:1000], firstPage.Changes)
	assert.False(t, lastPage.HasMore)
	assert.Equal(t, changes[1000:], lastPage.Changes)
}

// createTwoPagesOfLogs returns one record more than the 64 of 16 KiB that fill a page.
func createTwoPagesOfLogs() []api.Change {
	changes := createWaterLogs(65)
	for index := range changes {
		changes[index].Data = createData(16 << 10)
	}
	return changes
}

func TestPullPageHoldsAtMostOneMebibyte(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	owner.syncChanges(initialCursor, createTwoPagesOfLogs()...)

	page := owner.syncChanges(initialCursor)

	assert.True(t, page.HasMore)
	assert.Equal(t, 64, len(page.Changes))
}

func TestPushDuringPagedPullSkipsNoRecord(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	changes := createTwoPagesOfLogs()
	owner.syncChanges(initialCursor, changes...)

	firstPage := owner.syncChanges(initialCursor, createWaterLog("own"))

	assert.Equal(t, []api.Change{changes[64], createWaterLog("own")}, owner.syncChanges(firstPage.Cursor).Changes)
}

func TestCursorBeyondRevisionRestartsPull(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	revision := owner.syncChanges(initialCursor, createWaterLog("restored")).Cursor

	response := owner.syncChanges(revision+1, createWaterLogs(3)...)

	assert.True(t, response.IsCursorReset)
	assert.Equal(t, []api.Change{createWaterLog("restored")}, response.Changes)
	assert.False(t, owner.syncChanges(response.Cursor).IsCursorReset)
	assert.Len(t, owner.pullRecords(), 4)
}

func TestAccountAtRecordLimitAcceptsOnlyEdits(t *testing.T) {
	server := startServer(t)
	owner := server.registerUser(ownerEmail)
	server.executeSQL("UPDATE users SET record_count = $1", records.MaxRecordCount-1)
	cursor := owner.syncChanges(initialCursor, createVersion(api.CollectionPlans, 1, "a")).Cursor
	edit := createVersion(api.CollectionPlans, 2, "a")

	response := owner.syncChanges(cursor, createWaterLog("new"), edit)

	assert.Equal(t, []api.RejectedChange{{
		Collection: "waterLogs",
		ID:         "new",
		Code:       api.RejectionCodeRecordLimitReached,
		Message:    "an account holds at most 200000 records",
	}}, response.RejectedChanges)
	assert.Equal(t, []api.Change{edit}, owner.pullRecords())
}

func TestEditsDoNotCountTowardsRecordLimit(t *testing.T) {
	server := startServer(t)
	owner := server.registerUser(ownerEmail)

	for updatedAt := range int64(3) {
		owner.syncChanges(initialCursor, createVersion(api.CollectionPlans, updatedAt, "a"))
	}

	assert.Equal(t, 1, server.countRows("users WHERE record_count = 1"))
}

func TestSyncRejectsMoreThan500Changes(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)

	response := owner.postSync(initialCursor, createWaterLogs(501)...)

	assert.Contains(t, response.assertError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge), "500")
	assert.Empty(t, owner.pullRecords())
}

func TestSyncNamesInvalidField(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)

	for body, expectedField := range map[string]string{
		`{"changes":[]}`:                 "cursor",
		`{"cursor":-1,"changes":[]}`:     "cursor",
		`{"cursor":"0","changes":[]}`:    "cursor",
		`{"cursor":1e99,"changes":[]}`:   "cursor",
		`{"cursor":0}`:                   "changes",
		`{"cursor":0,"changes":{"a":1}}`: "changes",
	} {
		response := owner.sendRequest(http.MethodPost, "/sync", body)

		assert.Contains(t, response.assertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest), expectedField, body)
	}
}
