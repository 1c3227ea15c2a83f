package api_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"midstride/server/internal/api"
)

const initialCursor = 0

// createVersion returns a version of the record "record-1", with data unique to that version.
func createVersion(collection api.Collection, updatedAt int64, deviceID string) api.Change {
	return api.Change{
		Collection: collection,
		ID:         "record-1",
		UpdatedAt:  updatedAt,
		DeviceID:   deviceID,
		Date:       "2027-01-08",
		Data:       fmt.Appendf(nil, `{"version":"%d-%s"}`, updatedAt, deviceID),
	}
}

func createTombstone(collection api.Collection, updatedAt int64, deviceID string) api.Change {
	change := createVersion(collection, updatedAt, deviceID)
	change.IsDeleted, change.Data = true, nil
	return change
}

func createWaterLog(id string) api.Change {
	change := createVersion(api.CollectionWaterLogs, 1, "phone")
	change.ID = id
	return change
}

func createWaterLogs(count int) []api.Change {
	changes := make([]api.Change, count)
	for index := range changes {
		changes[index] = createWaterLog(fmt.Sprintf("log-%05d", index))
	}
	return changes
}

// createData returns a JSON object of exactly byteCount bytes.
func createData(byteCount int) json.RawMessage {
	return fmt.Appendf(nil, `{"text":"%s"}`, strings.Repeat("x", byteCount-len(`{"text":""}`)))
}

func (c testClient) postSync(cursor int64, changes ...api.Change) testResponse {
	return c.postJSON("/sync", map[string]any{"cursor": cursor, "changes": append([]api.Change{}, changes...)})
}

func (c testClient) syncChanges(cursor int64, changes ...api.Change) api.SyncResponse {
	c.t.Helper()
	return decodeBody[api.SyncResponse](c.postSync(cursor, changes...), http.StatusOK)
}

// syncJSON pushes changes that api.Change cannot represent.
func (c testClient) syncJSON(encodedChanges ...string) api.SyncResponse {
	c.t.Helper()
	body := `{"cursor":0,"changes":[` + strings.Join(encodedChanges, ",") + "]}"
	return decodeBody[api.SyncResponse](c.sendRequest(http.MethodPost, "/sync", body), http.StatusOK)
}

// pullRecords returns every record of the account, as a new device receives them.
func (c testClient) pullRecords() (changes []api.Change) {
	c.t.Helper()
	for page := (api.SyncResponse{HasMore: true}); page.HasMore; {
		page = c.syncChanges(page.Cursor)
		changes = append(changes, page.Changes...)
	}
	return changes
}

func (c testClient) pushInBatches(changes []api.Change) {
	c.t.Helper()
	var cursor int64
	for batch := range slices.Chunk(changes, 500) {
		cursor = c.syncChanges(cursor, batch...).Cursor
	}
}
