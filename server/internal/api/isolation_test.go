package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"midstride/server/internal/api"
)

func registerTwoUsers(t *testing.T) (server *testServer, owner, otherUser testClient) {
	server = startServer(t)
	return server, server.registerUser(ownerEmail), server.registerUser(otherEmail)
}

func TestEveryOperationWithSecurityRequiresToken(t *testing.T) {
	guest := startServer(t).createGuest()
	contract, _ := loadContract()

	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			response := guest.sendRequest(method, strings.Replace(path, "{id}", uuid.NewString(), 1), "")

			inheritsSecurity := operation.Security == nil
			assert.Equal(t, inheritsSecurity, response.status == http.StatusUnauthorized, "%s %s", method, path)
		}
	}
}

func TestTokenInQueryIsUnauthorized(t *testing.T) {
	server := startServer(t)
	token := server.registerUser(ownerEmail).session.Token

	response := server.createGuest().getPath("/me/export?token=" + token + "&access_token=" + token)

	response.assertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSameKeyInTwoAccountsIsTwoRecords(t *testing.T) {
	_, owner, otherUser := registerTwoUsers(t)
	ownerChange := createVersion(api.CollectionMealLogs, 1, "a")
	otherChange := createTombstone(api.CollectionMealLogs, 2, "b")

	owner.syncChanges(initialCursor, ownerChange)
	otherUser.syncChanges(initialCursor, otherChange)

	assert.Equal(t, []api.Change{ownerChange}, owner.pullRecords())
	assert.Equal(t, []api.Change{otherChange}, otherUser.pullRecords())
}

func TestConflictWinnerIsNeverAnotherUsersRecord(t *testing.T) {
	_, owner, otherUser := registerTwoUsers(t)
	owner.syncChanges(initialCursor, createVersion(api.CollectionProfile, 9, "a"))
	winner := createVersion(api.CollectionProfile, 2, "b")
	cursor := otherUser.syncChanges(initialCursor, winner).Cursor

	response := otherUser.syncChanges(cursor, createVersion(api.CollectionProfile, 1, "b"))

	assert.Equal(t, []api.Change{winner}, response.Changes)
}

func TestExportExcludesOtherUsersData(t *testing.T) {
	_, owner, otherUser := registerTwoUsers(t)
	owner.syncChanges(initialCursor, createPhotoLog("a", owner.uploadPhoto(jpegContent)))

	export := otherUser.exportAccount()

	assert.Equal(t, otherUser.session.User, export.User)
	assert.Empty(t, export.Records)
	assert.Empty(t, export.PhotoIds)
}

func TestAnotherUsersPhotoIsNotFoundEvenIfReferenced(t *testing.T) {
	_, owner, otherUser := registerTwoUsers(t)
	photoID := owner.uploadPhoto(jpegContent)
	otherUser.syncChanges(initialCursor, createPhotoLog("a", photoID))

	otherUser.getPath("/me/photos/"+photoID).assertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAnotherUsersReferenceDoesNotRetainPhoto(t *testing.T) {
	server, owner, otherUser := registerTwoUsers(t)
	otherUser.syncChanges(initialCursor, createPhotoLog("a", server.uploadPhotoWithAge(owner, "30 days")))

	server.purgePhotos()

	assert.Zero(t, server.countObjects())
}

func TestEventsExcludeOtherUsersPushes(t *testing.T) {
	_, owner, otherUser := registerTwoUsers(t)
	socket := owner.subscribeToEvents()

	otherUser.syncChanges(initialCursor, createWaterLogs(5)...)
	cursor := owner.syncChanges(initialCursor, createWaterLog("a")).Cursor

	socket.assertNextCursor(cursor)
}

func TestDeleteKeepsOtherUsersData(t *testing.T) {
	server, owner, otherUser := registerTwoUsers(t)
	change := createPhotoLog("a", owner.uploadPhoto(jpegContent))
	owner.syncChanges(initialCursor, change)
	otherUser.uploadPhoto(jpegContent)

	otherUser.deleteAccount()
	waitUntil(t, func() bool { return server.countRows("photos") == 1 })

	assert.Equal(t, []api.Change{change}, owner.pullRecords())
	owner.getPath("/me/photos/" + change.PhotoID).requireStatus(http.StatusOK)
}
