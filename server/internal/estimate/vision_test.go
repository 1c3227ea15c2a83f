package estimate

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"midstride/server/internal/config"
	"midstride/server/internal/photos"
)

const validOutput = `{"items":[{"name":"Porridge","grams":250,"kcal":210,"confidence":0.8}]}`

var testImage = photos.Image{ContentType: "image/png", Content: []byte("image")}

func startVisionServer(t *testing.T, handler http.HandlerFunc) (url string) {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

func encodeCompletion(output string) string {
	return fmt.Sprintf(`{"choices":[{"message":{"role":"assistant","content":%q}}]}`, output)
}

func TestEstimateMealSendsImageAndSchema(t *testing.T) {
	url := startVisionServer(t, func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		assert.Equal(t, "Bearer key", request.Header.Get("Authorization"))
		assert.JSONEq(t, fmt.Sprintf(`{
			"model": "vision", "max_tokens": 1024, "temperature": 0,
			"messages": [{"role": "user", "content": [
				{"type": "text", "text": %q},
				{"type": "image_url", "image_url": {"url": "data:image/png;base64,aW1hZ2U="}}
			]}],
			"response_format": {"type": "json_schema", "json_schema": {"name": "meal_estimate", "schema": %s}}
		}`, prompt, outputSchema), string(body))
		io.WriteString(writer, encodeCompletion(validOutput))
	})

	items, err := New(config.Estimator{URL: url, Model: "vision", APIKey: "key"}).EstimateMeal(t.Context(), testImage)

	require.NoError(t, err)
	assert.Equal(t, []Item{{Name: "Porridge", Grams: 250, Kcal: 210, Confidence: 0.8}}, items)
}

func TestEstimatorURLMayEndInVersionOrSlash(t *testing.T) {
	url := startVisionServer(t, func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "/v1/chat/completions", request.URL.Path)
		io.WriteString(writer, encodeCompletion(validOutput))
	})

	for _, suffix := range []string{"", "/", "/v1", "/v1/"} {
		_, err := New(config.Estimator{URL: url + suffix}).EstimateMeal(t.Context(), testImage)

		assert.NoError(t, err, "suffix = %q", suffix)
	}
}

func TestEstimateMealFailsOnInvalidResponse(t *testing.T) {
	for name, test := range map[string]struct {
		status int
		body   string
	}{
		"error status":   {http.StatusInternalServerError, encodeCompletion(validOutput)},
		"HTML":           {http.StatusOK, "<html></html>"},
		"no choices":     {http.StatusOK, `{"choices":[]}`},
		"invalid output": {http.StatusOK, encodeCompletion("This is porridge.")},
		"oversized body": {http.StatusOK, strings.Repeat(" ", maxResponseBytes) + encodeCompletion(validOutput)},
	} {
		t.Run(name, func(t *testing.T) {
			url := startVisionServer(t, func(writer http.ResponseWriter, _ *http.Request) {
				writer.WriteHeader(test.status)
				io.WriteString(writer, test.body)
			})

			_, err := New(config.Estimator{URL: url}).EstimateMeal(t.Context(), testImage)

			assert.ErrorIs(t, err, ErrFailed)
		})
	}
}

func TestEstimateMealFailsOnAbortedConnection(t *testing.T) {
	url := startVisionServer(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	_, err := New(config.Estimator{URL: url}).EstimateMeal(t.Context(), testImage)

	assert.ErrorIs(t, err, ErrFailed)
}
