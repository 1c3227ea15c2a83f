package estimate

import (
	"bytes"
	"context"
	"encoding/base64"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"midstride/server/internal/config"
	"midstride/server/internal/photos"
)

const (
	// The app abandons a request after 15 seconds.
	requestTimeout   = 12 * time.Second
	maxOutputTokens  = 1024
	maxResponseBytes = 1 << 20
)

// The prompt includes the schema because llama.cpp does not show it to the model.
const prompt = `List each food and drink in this meal photo. For each give a short British English name,
the weight of the visible portion in grams, the energy of that portion in kcal, and your confidence
from 0 to 1. If the photo shows no food, return no items. Answer only with JSON of this schema:
` + outputSchema

type jsonObject = map[string]any

type completionResponse struct {
	Choices []struct {
		Message struct {
			Content string `json:"content"`
		} `json:"message"`
	} `json:"choices"`
}

// visionClient calls the chat completions API that llama.cpp, Ollama and vLLM share.
type visionClient struct {
	settings   config.Estimator
	httpClient *http.Client
}

// New returns a client of the vision server at settings.URL. If that is empty, every estimate
// fails with ErrUnavailable.
func New(settings config.Estimator) Estimator {
	if settings.URL == "" {
		return disabledEstimator{}
	}
	return visionClient{settings: settings, httpClient: &http.Client{Timeout: requestTimeout}}
}

func (v visionClient) EstimateMeal(ctx context.Context, image photos.Image) ([]Item, error) {
	output, err := v.requestCompletion(ctx, image)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrFailed, err)
	}
	items, err := parseOutput(output)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrFailed, err)
	}
	return items, nil
}

func (v visionClient) requestCompletion(ctx context.Context, image photos.Image) (string, error) {
	request, err := v.createRequest(ctx, image)
	if err != nil {
		return "", fmt.Errorf("create request: %w", err)
	}
	response, err := v.httpClient.Do(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("vision server returned status %d", response.StatusCode)
	}

	var completion completionResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&completion); err != nil {
		return "", fmt.Errorf("decode completion: %w", err)
	}
	if len(completion.Choices) == 0 {
		return "", errors.New("completion has no choices")
	}
	return completion.Choices[0].Message.Content, nil
}

func (v visionClient) createRequest(ctx context.Context, image photos.Image) (*http.Request, error) {
	imageURL := "data:" + image.ContentType + ";base64," + base64.StdEncoding.EncodeToString(image.Content)
	body, err := json.Marshal(jsonObject{
		"model":       v.settings.Model,
		"max_tokens":  maxOutputTokens,
		"temperature": 0,
		"messages": []jsonObject{{
			"role": "user",
			"content": []jsonObject{
				{"type": "text", "text": prompt},
				{"type": "image_url", "image_url": jsonObject{"url": imageURL}},
			},
		}},
		"response_format": jsonObject{
			"type":        "json_schema",
			"json_schema": jsonObject{"name": "meal_estimate", "schema": json.RawMessage(outputSchema)},
		},
	})
	if err != nil {
		return nil, err
	}

	// The servers' manuals give the base URL both with and without /v1.
	baseURL := strings.TrimSuffix(strings.TrimSuffix(v.settings.URL, "/"), "/v1")
	request, err := http.NewRequestWithContext(
		ctx, http.MethodPost, baseURL+"/v1/chat/completions", bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if v.settings.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+v.settings.APIKey)
	}
	return request, nil
}
