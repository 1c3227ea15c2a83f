// Package estimate turns a meal photo into foods with their weight and energy.
package estimate

import (
	"context"
	"errors"

	"midstride/server/internal/photos"
)

// Errors of an Estimator.
var (
	ErrUnavailable = errors.New("no estimator is configured")
	ErrFailed      = errors.New("estimator returned no valid estimate")
)

// Item is one food of an estimate.
type Item struct {
	Name       string
	Grams      int
	Kcal       int
	Confidence float64
}

// Estimator lists the foods in an image. Its errors wrap ErrUnavailable or ErrFailed.
type Estimator interface {
	EstimateMeal(ctx context.Context, image photos.Image) ([]Item, error)
}

// disabledEstimator is the Estimator of a deployment without a vision server.
type disabledEstimator struct{}

func (disabledEstimator) EstimateMeal(context.Context, photos.Image) ([]Item, error) {
	return nil, ErrUnavailable
}
