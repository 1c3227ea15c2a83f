package records

import (
	"context"
	_ "embed"
	"fmt"

	"github.com/google/uuid"
)

// MaxRecordCount is the number of records, tombstones included, that an account may hold.
const MaxRecordCount = 200_000

// PushQuery is the statement that applies a push.
//
//go:embed push.sql
var PushQuery string

// pushResult describes a committed push. The revisions in (previousRevision, revision] belong to
// that push alone.
type pushResult struct {
	previousRevision int64
	revision         int64
	writtenCount     int
}

func (s *Store) pushChanges(ctx context.Context, userID uuid.UUID, changes []Record) (pushResult, error) {
	if len(changes) == 0 {
		revision, err := s.GetRevision(ctx, userID)
		return pushResult{previousRevision: revision, revision: revision}, err
	}

	changes = mergeDuplicates(changes)
	ctx, cancel := context.WithTimeout(ctx, s.db.DefaultContextTimeout)
	defer cancel()

	// Raw would rebuild this long statement byte by byte on every push.
	var result pushResult
	err := s.db.ConnPool.QueryRowContext(ctx, PushQuery,
		userID.String(),
		getColumn(changes, func(r Record) string { return r.Collection }),
		getColumn(changes, func(r Record) string { return r.ID }),
		getColumn(changes, func(r Record) int64 { return r.UpdatedAt }),
		getColumn(changes, func(r Record) string { return r.DeviceID }),
		getColumn(changes, func(r Record) bool { return r.IsDeleted }),
		getColumn(changes, func(r Record) string { return r.Data }),
		getColumn(changes, func(r Record) string { return r.Date }),
		getColumn(changes, func(r Record) string { return r.PhotoID }),
		LogCollections,
		MaxRecordCount,
	).Scan(&result.previousRevision, &result.revision, &result.writtenCount)
	if err != nil {
		return pushResult{}, fmt.Errorf("push %d changes: %w", len(changes), translateNoRows(err))
	}
	return result, nil
}

// findConflicts compares committed changes with storage. It returns the stored versions that
// differ from them, and the keys that the record limit kept out.
func (s *Store) findConflicts(
	ctx context.Context, userID uuid.UUID, changes []Record,
) (winners []Record, overLimitKeys []Key, err error) {
	// LIMIT 1 stops the planner from flattening the subquery into a join over the whole account.
	rows, err := s.queryRows(ctx, `
		SELECT stored.*
		FROM unnest($2::text[], $3::text[]) AS change (collection, id),
		     LATERAL (`+selectRows+`
		              WHERE (user_id, collection, id) = ($1, change.collection, change.id)
		              LIMIT 1) AS stored`,
		userID,
		getColumn(changes, func(r Record) string { return r.Collection }),
		getColumn(changes, func(r Record) string { return r.ID }))
	if err != nil {
		return nil, nil, fmt.Errorf("find stored versions of %d changes: %w", len(changes), err)
	}

	storedByKey := make(map[Key]Record, len(rows))
	for _, row := range rows {
		storedByKey[row.Key] = row.Record
	}
	for _, change := range changes {
		stored, isStored := storedByKey[change.Key]
		if !isStored {
			overLimitKeys = append(overLimitKeys, change.Key)
		} else if stored != change {
			winners = append(winners, stored)
		}
	}
	return winners, overLimitKeys, nil
}

func getColumn[Value any](changes []Record, getValue func(Record) Value) []Value {
	column := make([]Value, len(changes))
	for index, change := range changes {
		column[index] = getValue(change)
	}
	return column
}
