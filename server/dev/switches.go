package main

import (
	"bytes"
	"context"
	"encoding/json"
	"sync"

	"github.com/go-playground/validator/v10"

	"midstride/server/dev/fakes"
	"midstride/server/internal/estimate"
	"midstride/server/internal/photos"
)

var validate = validator.New()

type switches struct {
	LatencyMs            int                 `json:"latencyMs" validate:"min=0,max=120000"`
	IsUnauthorizedForced bool                `json:"isUnauthorizedForced"`
	EstimatorMode        fakes.EstimatorMode `json:"estimatorMode" validate:"oneof=success lowConfidence failure unavailable"`
}

// switchStore holds the current switches, and is the Estimator that obeys them.
type switchStore struct {
	mutex   sync.Mutex
	current switches
}

func newSwitchStore() *switchStore {
	return &switchStore{current: switches{EstimatorMode: fakes.EstimatorSuccess}}
}

func (s *switchStore) getSwitches() switches {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.current
}

// mergeSwitches applies the fields of the JSON object patch, or none if one is invalid.
func (s *switchStore) mergeSwitches(patch []byte) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()

	merged := s.current
	decoder := json.NewDecoder(bytes.NewReader(patch))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&merged); err != nil {
		return err
	}
	if err := validate.Struct(merged); err != nil {
		return err
	}
	s.current = merged
	return nil
}

func (s *switchStore) EstimateMeal(ctx context.Context, image photos.Image) ([]estimate.Item, error) {
	return fakes.Estimator{Mode: s.getSwitches().EstimatorMode}.EstimateMeal(ctx, image)
}
