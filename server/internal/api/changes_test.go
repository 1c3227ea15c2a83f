package api_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"midstride/server/internal/api"
)

// encodeChange returns a valid change with the ID "a", whose later fields override earlier ones.
func encodeChange(fields string) string {
	return `{"collection":"plans","id":"a","updatedAt":1,"deviceId":"phone","isDeleted":false,"data":{},` + fields + "}"
}

func TestInvalidChangeIsRejectedAlone(t *testing.T) {
	server := startServer(t)

	for encodedChange, expectedCause := range map[string]string{
		`7`:    "JSON object",
		`null`: "collection",
		`{"collection":"plans","id":"a","deviceId":"phone","isDeleted":true}`: "updatedAt",

		encodeChange(`"collection":"unknown"`):                  "collection",
		encodeChange(`"id":""`):                                 "id",
		encodeChange(`"id":7`):                                  "id",
		encodeChange(`"id":"a\u0000"`):                          "id",
		encodeChange(`"id":"` + strings.Repeat("a", 129) + `"`): "id",
		encodeChange(`"deviceId":"\ud800"`):                     "deviceId",
		encodeChange(`"updatedAt":1.5`):                         "updatedAt",
		encodeChange(`"updatedAt":9007199254740992`):            "updatedAt",
		encodeChange(`"isDeleted":"true"`):                      "isDeleted",
		encodeChange(`"date":"2027-02-30"`):                     "date",
		encodeChange(`"photoId":"photo.jpg"`):                   "photoId",
		encodeChange(`"data":null`):                             "data",
		encodeChange(`"data":[]`):                               "data",
		encodeChange("\"data\":{\"name\":\"\xff\"}"):            "data",
	} {
		owner := server.registerUser(uuid.NewString() + "@example.com")

		response := owner.syncJSON(encodedChange, encodeChange(`"id":"valid"`))

		require.Len(t, response.RejectedChanges, 1, encodedChange)
		assert.Equal(t, api.RejectionCodeInvalidRecord, response.RejectedChanges[0].Code)
		assert.Contains(t, response.RejectedChanges[0].Message, expectedCause)
		assert.Len(t, owner.pullRecords(), 1, encodedChange)
	}
}

func TestRecordDataIsLimitedTo16Kibibytes(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	atLimit, overLimit := createWaterLog("at-limit"), createWaterLog("over-limit")
	atLimit.Data, overLimit.Data = createData(16384), createData(16385)

	response := owner.syncChanges(initialCursor, overLimit, atLimit)

	assert.Equal(t, []api.RejectedChange{{
		Collection: "waterLogs",
		ID:         "over-limit",
		Code:       api.RejectionCodeRecordTooLarge,
		Message:    "data exceeds 16384 bytes",
	}}, response.RejectedChanges)
	assert.Equal(t, []api.Change{atLimit}, owner.pullRecords())
}

func TestRecordDataIsReturnedUnchanged(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	const data = `{"nul":"\u0000","surrogate":"\ud83d","text":"crème <b> ' ? $1 \\ \"","number":1e400}`

	owner.syncJSON(encodeChange(`"data":` + data))

	assert.Equal(t, data, string(owner.pullRecords()[0].Data))
}

func TestRecordIDMayContainSQLSyntax(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	changes := []api.Change{createWaterLog(`'); -- {"a",b} \ ? @name`), createWaterLog("NULL")}

	owner.syncChanges(initialCursor, changes...)

	assert.Equal(t, changes, owner.pullRecords())
}

func TestNullOptionalFieldsAreAccepted(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)

	owner.syncJSON(encodeChange(`"date":null,"photoId":null`), encodeChange(`"id":"b","isDeleted":true,"data":null`))

	assert.Len(t, owner.pullRecords(), 2)
}

func TestTombstoneKeepsDateAndDropsDataAndPhoto(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	change := createVersion(api.CollectionMealLogs, 1, "phone")
	change.IsDeleted, change.PhotoID = true, uuid.NewString()

	owner.syncChanges(initialCursor, change)

	assert.Equal(t, []api.Change{createTombstone(api.CollectionMealLogs, 1, "phone")}, owner.pullRecords())
}
