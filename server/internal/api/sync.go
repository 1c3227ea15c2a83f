package api

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"midstride/server/internal/records"
)

const (
	maxSyncBodyBytes   = 2 << 20
	maxPushChangeCount = 500
	// missingNumber is preset before decoding, so that an absent field fails its range check.
	missingNumber = -1
)

// SyncRecords implements POST /sync.
func (s *Server) SyncRecords(c *gin.Context) {
	request, err := bindSyncRequest(c)
	if err != nil {
		writeError(c, err)
		return
	}
	changes, rejectedChanges := parseChanges(request.Changes)

	userID := getSession(c).UserID
	result, err := s.Records.Sync(c.Request.Context(), userID, request.Cursor, changes)
	if err != nil {
		writeError(c, err)
		return
	}
	if result.HasWritten {
		s.Events.Publish(userID)
	}

	for _, key := range result.OverLimitKeys {
		rejectedChanges = append(rejectedChanges, RejectedChange{
			Collection: key.Collection,
			ID:         key.ID,
			Code:       RejectionCodeRecordLimitReached,
			Message:    fmt.Sprintf("an account holds at most %d records", records.MaxRecordCount),
		})
	}
	c.PureJSON(http.StatusOK, SyncResponse{
		Cursor:          result.Cursor,
		HasMore:         result.HasMore,
		IsCursorReset:   result.IsCursorReset,
		Changes:         convertRecords(result.Records),
		RejectedChanges: rejectedChanges,
	})
}

func bindSyncRequest(c *gin.Context) (SyncRequest, error) {
	request := SyncRequest{Cursor: missingNumber}
	switch err := bindJSON(c, maxSyncBodyBytes, &request); {
	case err != nil:
		return request, err
	case request.Cursor < 0:
		return request, fmt.Errorf("%w: cursor must be an integer of at least 0", errInvalidRequest)
	case request.Changes == nil:
		return request, fmt.Errorf("%w: changes must be an array", errInvalidRequest)
	case len(request.Changes) > maxPushChangeCount:
		return request, fmt.Errorf("%w: changes has %d items, the limit is %d",
			errPayloadTooLarge, len(request.Changes), maxPushChangeCount)
	default:
		return request, nil
	}
}
