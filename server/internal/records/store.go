package records

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const exportPageSize = 500

// selectRows starts every query that queryRows runs.
const selectRows = `
	SELECT revision, collection, id, updated_at, device_id, is_deleted, coalesce(data, '') AS data,
	       coalesce(date, '') AS date, coalesce(photo_id::text, '') AS photo_id
	FROM records`

// ErrUnknownUser means that the account was deleted after its request was authenticated.
var ErrUnknownUser = errors.New("account does not exist")

// Store reads and writes records. Every method is scoped to one userID.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store on db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

type recordRow struct {
	Record
	revision int64
}

// GetRevision returns the account's newest cursor.
func (s *Store) GetRevision(ctx context.Context, userID uuid.UUID) (int64, error) {
	var revision int64
	err := s.db.WithContext(ctx).Raw("SELECT revision FROM users WHERE id = ?", userID).Row().Scan(&revision)
	if err != nil {
		return 0, fmt.Errorf("get revision: %w", translateNoRows(err))
	}
	return revision, nil
}

// ListLiveRecords returns the next page of records after afterKey, without tombstones. The zero
// Key starts the listing and an empty page ends it. Key order keeps a record that is edited
// between two pages from being listed twice.
func (s *Store) ListLiveRecords(ctx context.Context, userID uuid.UUID, afterKey Key) ([]Record, error) {
	rows, err := s.queryRows(ctx, selectRows+`
		WHERE user_id = ? AND (collection, id) > (?, ?) AND NOT is_deleted
		ORDER BY collection, id LIMIT ?`,
		userID, afterKey.Collection, afterKey.ID, exportPageSize)
	if err != nil {
		return nil, fmt.Errorf("list live records: %w", err)
	}
	return getRecords(rows), nil
}

func (s *Store) queryRows(ctx context.Context, query string, arguments ...any) ([]recordRow, error) {
	result, err := s.db.WithContext(ctx).Raw(query, arguments...).Rows()
	if err != nil {
		return nil, err
	}
	defer result.Close()

	var rows []recordRow
	var row recordRow
	for result.Next() {
		err := result.Scan(&row.revision, &row.Collection, &row.ID, &row.UpdatedAt, &row.DeviceID,
			&row.IsDeleted, &row.Data, &row.Date, &row.PhotoID)
		if err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, result.Err()
}

func getRecords(rows []recordRow) []Record {
	records := make([]Record, len(rows))
	for index, row := range rows {
		records[index] = row.Record
	}
	return records
}

func translateNoRows(err error) error {
	if errors.Is(err, sql.ErrNoRows) {
		return ErrUnknownUser
	}
	return err
}
