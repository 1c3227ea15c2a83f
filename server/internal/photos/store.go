// Package photos stores meal photos in S3, with their ownership in PostgreSQL.
//
// A row is written before its object and deleted after it, so no failure leaves an object that
// the jobs cannot find.
package photos

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"midstride/server/internal/config"
	"midstride/server/internal/records"
)

const unreferencedLifetime = 7 * 24 * time.Hour

// ErrNotFound means that the account has no photo with the requested ID.
var ErrNotFound = errors.New("photo does not exist")

type photo struct {
	ID uuid.UUID
	// UserID is nil for a detached photo, which awaits deletion.
	UserID *uuid.UUID
}

// Store reads and writes photos.
type Store struct {
	db     *gorm.DB
	bucket bucket
}

// NewStore returns a Store on db and the bucket of settings.
func NewStore(db *gorm.DB, settings config.S3) *Store {
	return &Store{db: db, bucket: newBucket(settings)}
}

// SavePhoto stores image for userID and returns the new photo's ID.
func (s *Store) SavePhoto(ctx context.Context, userID uuid.UUID, image Image) (uuid.UUID, error) {
	photoID := uuid.New()
	err := s.db.WithContext(ctx).Create(&photo{ID: photoID, UserID: &userID}).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return uuid.Nil, records.ErrUnknownUser
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("create photo row: %w", err)
	}

	uploadErr := s.bucket.putObject(ctx, photoID, image)

	// If the account was deleted during the upload, the job may already have deleted the row, so
	// it is inserted again as detached. A failed upload detaches it in any case.
	onConflict := clause.OnConflict{DoNothing: true}
	if uploadErr != nil {
		onConflict = clause.OnConflict{UpdateAll: true}
	}
	err = s.db.WithContext(context.WithoutCancel(ctx)).Clauses(onConflict).Create(&photo{ID: photoID}).Error
	return photoID, errors.Join(uploadErr, err)
}

// GetPhoto returns the image of photoID if userID owns it.
func (s *Store) GetPhoto(ctx context.Context, userID, photoID uuid.UUID) (Image, error) {
	err := s.db.WithContext(ctx).Take(&photo{}, "id = ? AND user_id = ?", photoID, userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Image{}, ErrNotFound
	}
	if err != nil {
		return Image{}, fmt.Errorf("find photo: %w", err)
	}
	return s.bucket.getObject(ctx, photoID)
}

// ListPhotoIDs returns the IDs of the photos of userID, oldest first.
func (s *Store) ListPhotoIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	photoIDs := []uuid.UUID{}
	err := s.db.WithContext(ctx).Model(&photo{}).
		Where("user_id = ?", userID).Order("created_at").Pluck("id", &photoIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list photos: %w", err)
	}
	return photoIDs, nil
}

// DetachUnreferencedPhotos marks for deletion each photo older than unreferencedLifetime that no
// meal log of its owner refers to.
func (s *Store) DetachUnreferencedPhotos(ctx context.Context) error {
	return s.db.WithContext(ctx).Model(&photo{}).
		Where("user_id IS NOT NULL AND created_at < ?", time.Now().Add(-unreferencedLifetime)).
		Where(`NOT EXISTS (
			SELECT FROM records
			WHERE photo_id = photos.id AND records.user_id = photos.user_id AND collection = 'mealLogs')`).
		Update("user_id", nil).Error
}

// DeleteDetachedPhotos deletes the objects and rows of detached photos. After a failure, the next
// call continues with those that remain.
func (s *Store) DeleteDetachedPhotos(ctx context.Context) error {
	var detachedPhotos []photo
	if err := s.db.WithContext(ctx).Find(&detachedPhotos, "user_id IS NULL").Error; err != nil {
		return fmt.Errorf("list detached photos: %w", err)
	}
	for _, detached := range detachedPhotos {
		if err := s.bucket.deleteObject(ctx, detached.ID); err != nil {
			return err
		}
		if err := s.db.WithContext(ctx).Delete(&detached).Error; err != nil {
			return fmt.Errorf("delete photo row: %w", err)
		}
	}
	return nil
}
