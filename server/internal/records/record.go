// Package records stores each account's synced records and resolves their conflicts.
package records

import (
	"cmp"
	"slices"
)

// LogCollections lists the collections whose tombstones are final.
var LogCollections = []string{"mealLogs", "waterLogs", "fastLogs", "sessionLogs"}

// Key identifies a record within an account.
type Key struct {
	Collection string
	ID         string
}

// Record is one version of a record. Data, Date and PhotoID are empty when absent.
type Record struct {
	Key
	UpdatedAt int64
	DeviceID  string
	IsDeleted bool
	Data      string
	Date      string
	PhotoID   string
}

// supersedes reports whether r wins a conflict with other, a version of the same record.
// push.sql applies the same order to stored versions.
func (r Record) supersedes(other Record) bool {
	if r.IsDeleted != other.IsDeleted && slices.Contains(LogCollections, r.Collection) {
		return r.IsDeleted
	}
	return cmp.Or(cmp.Compare(r.UpdatedAt, other.UpdatedAt), cmp.Compare(r.DeviceID, other.DeviceID)) > 0
}

// mergeDuplicates returns the winning version of each key, in order of first appearance.
func mergeDuplicates(versions []Record) []Record {
	merged := make([]Record, 0, len(versions))
	indexByKey := make(map[Key]int, len(versions))
	for _, version := range versions {
		index, isDuplicate := indexByKey[version.Key]
		if !isDuplicate {
			indexByKey[version.Key] = len(merged)
			merged = append(merged, version)
		} else if version.supersedes(merged[index]) {
			merged[index] = version
		}
	}
	return merged
}
