package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"

	"midstride/server/internal/records"
)

const (
	maxRecordDataBytes = 16 << 10
	// maxSafeInteger is JavaScript's Number.MAX_SAFE_INTEGER.
	maxSafeInteger      = 1<<53 - 1
	maxIdentifierLength = 128
)

var (
	validate          = validator.New()
	errRecordTooLarge = fmt.Errorf("data exceeds %d bytes", maxRecordDataBytes)
)

// parseChanges splits a push into its valid records and the rejections of the others.
func parseChanges(encodedChanges []json.RawMessage) ([]records.Record, []RejectedChange) {
	validRecords := make([]records.Record, 0, len(encodedChanges))
	rejectedChanges := []RejectedChange{}
	for _, encodedChange := range encodedChanges {
		change := Change{UpdatedAt: missingNumber}
		err := decodeJSON(encodedChange, &change)
		if err == nil {
			err = validateChange(change)
		}
		if err == nil {
			validRecords = append(validRecords, convertChange(change))
		} else {
			rejectedChanges = append(rejectedChanges, rejectChange(change, err))
		}
	}
	return validRecords, rejectedChanges
}

func validateChange(change Change) error {
	switch {
	case !change.Collection.Valid():
		return errors.New("collection is unknown")
	case !isIdentifier(change.ID):
		return fmt.Errorf("id must be 1 to %d printable ASCII characters", maxIdentifierLength)
	case !isIdentifier(change.DeviceID):
		return fmt.Errorf("deviceId must be 1 to %d printable ASCII characters", maxIdentifierLength)
	case change.UpdatedAt < 0 || change.UpdatedAt > maxSafeInteger:
		return errors.New("updatedAt must be an integer from 0 to 2^53 - 1")
	case validate.Var(change.Date, "omitempty,datetime=2006-01-02") != nil:
		return errors.New("date must be a calendar date as YYYY-MM-DD")
	case change.IsDeleted:
		return nil
	case validate.Var(change.PhotoID, "omitempty,uuid_rfc4122") != nil:
		return errors.New("photoId must be a UUID")
	case len(change.Data) > maxRecordDataBytes:
		return errRecordTooLarge
	case !bytes.HasPrefix(change.Data, []byte("{")) || !utf8.Valid(change.Data):
		return errors.New("data must be a JSON object in UTF-8")
	default:
		return nil
	}
}

// isIdentifier requires ASCII, which sorts alike as UTF-8 here and as UTF-16 in JavaScript.
func isIdentifier(text string) bool {
	isUnprintable := func(character rune) bool { return character < ' ' || character > '~' }
	return text != "" && len(text) <= maxIdentifierLength && !strings.ContainsFunc(text, isUnprintable)
}

func rejectChange(change Change, cause error) RejectedChange {
	code := RejectionCodeInvalidRecord
	if errors.Is(cause, errRecordTooLarge) {
		code = RejectionCodeRecordTooLarge
	}
	return RejectedChange{Collection: string(change.Collection), ID: change.ID, Code: code, Message: cause.Error()}
}

func convertChange(change Change) records.Record {
	record := records.Record{
		Key:       records.Key{Collection: string(change.Collection), ID: change.ID},
		UpdatedAt: change.UpdatedAt,
		DeviceID:  change.DeviceID,
		IsDeleted: change.IsDeleted,
		Date:      change.Date,
	}
	if !change.IsDeleted {
		record.Data, record.PhotoID = string(change.Data), change.PhotoID
	}
	return record
}

func convertRecords(storedRecords []records.Record) []Change {
	changes := make([]Change, len(storedRecords))
	for index, record := range storedRecords {
		changes[index] = Change{
			Collection: Collection(record.Collection),
			ID:         record.ID,
			UpdatedAt:  record.UpdatedAt,
			DeviceID:   record.DeviceID,
			IsDeleted:  record.IsDeleted,
			Data:       json.RawMessage(record.Data),
			Date:       record.Date,
			PhotoID:    record.PhotoID,
		}
	}
	return changes
}
