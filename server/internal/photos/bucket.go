package photos

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/aws/retry"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/google/uuid"

	"midstride/server/internal/config"
)

const (
	storageTimeout = 10 * time.Second
	maxRetryDelay  = 200 * time.Millisecond
)

// ErrStorageUnavailable wraps every failure of the S3 service.
var ErrStorageUnavailable = errors.New("photo storage is unavailable")

// bucket holds one object per photo.
type bucket struct {
	client *s3.Client
	name   *string
}

func newBucket(settings config.S3) bucket {
	options := s3.Options{
		Region:      settings.Region,
		Credentials: credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		Retryer:     retry.AddWithMaxBackoffDelay(retry.NewStandard(), maxRetryDelay),
		// Several S3-compatible stores reject the SDK's default CRC32 checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if settings.Endpoint != "" {
		options.BaseEndpoint = &settings.Endpoint
		options.UsePathStyle = true
	}
	return bucket{client: s3.New(options), name: &settings.Bucket}
}

func (b bucket) putObject(ctx context.Context, photoID uuid.UUID, image Image) error {
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	_, err := b.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      b.name,
		Key:         getObjectKey(photoID),
		ContentType: &image.ContentType,
		Body:        bytes.NewReader(image.Content),
	})
	return translateStorageError(err)
}

func (b bucket) getObject(ctx context.Context, photoID uuid.UUID) (Image, error) {
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	object, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: b.name, Key: getObjectKey(photoID)})
	if err != nil {
		return Image{}, translateStorageError(err)
	}
	defer object.Body.Close()
	content, err := io.ReadAll(object.Body)
	return Image{ContentType: aws.ToString(object.ContentType), Content: content}, translateStorageError(err)
}

// deleteObject succeeds if the object does not exist.
func (b bucket) deleteObject(ctx context.Context, photoID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	_, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: b.name, Key: getObjectKey(photoID)})
	if err := translateStorageError(err); !errors.Is(err, ErrNotFound) {
		return err
	}
	return nil
}

func getObjectKey(photoID uuid.UUID) *string {
	return aws.String("photos/" + photoID.String())
}

func translateStorageError(err error) error {
	if err == nil {
		return nil
	}
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return ErrNotFound
	}
	return fmt.Errorf("%w: %w", ErrStorageUnavailable, err)
}
