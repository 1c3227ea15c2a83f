package api

import (
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"midstride/server/internal/photos"
)

const (
	photoPartName             = "photo"
	maxPhotoBytes             = 8 << 20
	maxMultipartOverheadBytes = 16 << 10
)

// GetPhoto implements GET /me/photos/{id}.
func (s *Server) GetPhoto(c *gin.Context, photoID uuid.UUID) {
	image, err := s.Photos.GetPhoto(c.Request.Context(), getSession(c).UserID, photoID)
	if err != nil {
		writeError(c, err)
		return
	}
	c.Data(http.StatusOK, image.ContentType, image.Content)
}

// EstimateMeal implements POST /meal-estimate.
func (s *Server) EstimateMeal(c *gin.Context) {
	mealEstimate, err := s.createMealEstimate(c)
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, mealEstimate)
}

func (s *Server) createMealEstimate(c *gin.Context) (MealEstimate, error) {
	ctx, userID := c.Request.Context(), getSession(c).UserID
	content, err := readPhotoPart(c)
	if err != nil {
		return MealEstimate{}, translateBodyError(err)
	}
	image, err := photos.ParseImage(content)
	if err != nil {
		return MealEstimate{}, err
	}
	if err := s.Limiter.Consume(s.rateLimits.estimatesPerUser, userID.String()); err != nil {
		return MealEstimate{}, err
	}

	items, err := s.Estimator.EstimateMeal(ctx, image)
	if err != nil {
		return MealEstimate{}, err
	}
	photoID, err := s.Photos.SavePhoto(ctx, userID, image)
	if err != nil {
		return MealEstimate{}, err
	}

	mealEstimate := MealEstimate{PhotoID: photoID, Items: make([]EstimatedItem, len(items))}
	for index, item := range items {
		mealEstimate.Items[index] = EstimatedItem{
			Name:       item.Name,
			Grams:      item.Grams,
			Kcal:       item.Kcal,
			Confidence: item.Confidence,
		}
	}
	return mealEstimate, nil
}

// readPhotoPart reads the upload into memory, so that no photo reaches a temporary file.
func readPhotoPart(c *gin.Context) ([]byte, error) {
	limitBody(c, maxPhotoBytes+maxMultipartOverheadBytes)
	parts, err := c.Request.MultipartReader()
	if err != nil {
		return nil, err
	}
	for {
		part, err := parts.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, fmt.Errorf("multipart body has no part named %q", photoPartName)
		}
		if err != nil {
			return nil, err
		}
		if part.FormName() == photoPartName {
			return io.ReadAll(http.MaxBytesReader(c.Writer, part, maxPhotoBytes))
		}
	}
}
