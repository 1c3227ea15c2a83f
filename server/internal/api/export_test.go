package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"midstride/server/internal/api"
)

func (c testClient) exportAccount() api.AccountExport {
	c.t.Helper()
	return decodeBody[api.AccountExport](c.getPath("/me/export"), http.StatusOK)
}

func TestExportOfEmptyAccountHasOnlyUser(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)

	export := owner.exportAccount()

	assert.Equal(t, owner.session.User, export.User)
	assert.Empty(t, export.Records)
}

func TestExportHasEveryRecordOfSeveralPages(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	changes := append([]api.Change{createVersion(api.CollectionPlans, 1, "phone")}, createWaterLogs(1000)...)
	owner.pushInBatches(changes)

	assert.Equal(t, changes, owner.exportAccount().Records)
}

func TestExportOmitsTombstones(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	owner.syncChanges(initialCursor, createTombstone(api.CollectionMealLogs, 1, "phone"), createWaterLog("live"))

	assert.Equal(t, []api.Change{createWaterLog("live")}, owner.exportAccount().Records)
}

func TestExportListsPhotos(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	photoID := owner.uploadPhoto(jpegContent)

	assert.Equal(t, []uuid.UUID{uuid.MustParse(photoID)}, owner.exportAccount().PhotoIds)
}
