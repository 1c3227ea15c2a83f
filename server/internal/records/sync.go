package records

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

const (
	maxPageRecordCount = 1000
	maxPageDataBytes   = 1 << 20
)

// SyncResult is the outcome of one push and pull.
type SyncResult struct {
	Cursor        int64
	HasMore       bool
	IsCursorReset bool
	// HasWritten reports whether the push advanced the account's revision.
	HasWritten bool
	// Records holds the pulled page and the stored version of each change that lost.
	Records []Record
	// OverLimitKeys holds the changes that MaxRecordCount kept out.
	OverLimitKeys []Key
}

// Sync commits changes and returns the page after cursor, as openapi.yaml specifies for /sync.
func (s *Store) Sync(ctx context.Context, userID uuid.UUID, cursor int64, changes []Record) (SyncResult, error) {
	push, err := s.pushChanges(ctx, userID, changes)
	if err != nil {
		return SyncResult{}, err
	}
	result := SyncResult{
		Cursor:        push.revision,
		HasWritten:    push.writtenCount > 0,
		IsCursorReset: cursor > push.previousRevision,
	}
	if result.IsCursorReset {
		cursor = 0
	}

	// The pull needs no lock: a record that a later push rewrites moves beyond push.revision,
	// where the next pull finds it.
	if cursor < push.previousRevision {
		page, hasMore, err := s.pullPage(ctx, userID, cursor, push.previousRevision)
		if err != nil {
			return SyncResult{}, err
		}
		result.Records, result.HasMore = getRecords(page), hasMore
		if hasMore {
			result.Cursor = page[len(page)-1].revision
		}
	}

	if push.writtenCount < len(changes) {
		winners, overLimitKeys, err := s.findConflicts(ctx, userID, changes)
		if err != nil {
			return SyncResult{}, err
		}
		result.Records = mergeDuplicates(append(result.Records, winners...))
		result.OverLimitKeys = overLimitKeys
	}
	return result, nil
}

// pullPage returns the first page of the rows with a revision in (cursor, maxRevision].
func (s *Store) pullPage(
	ctx context.Context, userID uuid.UUID, cursor, maxRevision int64,
) (page []recordRow, hasMore bool, err error) {
	rows, err := s.queryRows(ctx, selectRows+`
		WHERE user_id = ? AND revision > ? AND revision <= ?
		ORDER BY revision LIMIT ?`,
		userID, cursor, maxRevision, maxPageRecordCount+1)
	if err != nil {
		return nil, false, fmt.Errorf("pull records after cursor=%d: %w", cursor, err)
	}

	dataBytes := 0
	for index, row := range rows {
		dataBytes += len(row.Data)
		if index == maxPageRecordCount || dataBytes > maxPageDataBytes {
			return rows[:index], true, nil
		}
	}
	return rows, false, nil
}
