package fakes

import (
	"context"

	"midstride/server/internal/estimate"
	"midstride/server/internal/photos"
)

// EstimatorMode selects the outcome of an estimate.
type EstimatorMode string

// The outcomes of an estimate.
const (
	EstimatorSuccess       EstimatorMode = "success"
	EstimatorLowConfidence EstimatorMode = "lowConfidence"
	EstimatorFailure       EstimatorMode = "failure"
	EstimatorUnavailable   EstimatorMode = "unavailable"
)

// Estimator returns a fixed outcome for any photo. Its zero value succeeds.
type Estimator struct {
	Mode EstimatorMode
}

// EstimateMeal implements estimate.Estimator.
func (e Estimator) EstimateMeal(context.Context, photos.Image) ([]estimate.Item, error) {
	switch e.Mode {
	case EstimatorFailure:
		return nil, estimate.ErrFailed
	case EstimatorUnavailable:
		return nil, estimate.ErrUnavailable
	case EstimatorLowConfidence:
		return []estimate.Item{{Name: "Mixed dish", Grams: 300, Kcal: 450, Confidence: 0.2}}, nil
	default:
		return []estimate.Item{
			{Name: "Grilled salmon", Grams: 120, Kcal: 240, Confidence: 0.9},
			{Name: "New potatoes", Grams: 150, Kcal: 120, Confidence: 0.85},
			{Name: "Green beans", Grams: 100, Kcal: 30, Confidence: 0.8},
		}, nil
	}
}
