package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"midstride/server/internal/api"
)

var jsonPaths = []string{"/auth/register", "/auth/login", "/auth/password-reset", "/auth/password-reset/confirm", "/sync"}

func TestMalformedBodyIsInvalidRequest(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	bodies := []string{"", "{", "[]", `"text"`, "{} {}", "\xff\x00", `{"email":7,"cursor":true}`, strings.Repeat("[", 4000)}

	for _, path := range append(jsonPaths, "/meal-estimate") {
		for _, body := range bodies {
			owner.sendRequest(http.MethodPost, path, body).assertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		}
	}
}

func TestBodyWithoutFieldsIsBadRequest(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)

	for _, path := range jsonPaths {
		owner.sendRequest(http.MethodPost, path, "{}").requireStatus(http.StatusBadRequest)
		owner.sendRequest(http.MethodPost, path, "null").requireStatus(http.StatusBadRequest)
	}
}

func TestOversizedBodyNamesLimit(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)

	for _, path := range jsonPaths {
		maxBytes := 4 << 10
		if path == "/sync" {
			maxBytes = 2 << 20
		}

		response := owner.sendRequest(http.MethodPost, path, string(createData(maxBytes+1)))

		message := response.assertError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
		assert.Contains(t, message, fmt.Sprint(maxBytes))
	}
}

func TestTruncatedMultipartBodyIsInvalidRequest(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail).withHeader("Content-Type", "multipart/form-data; boundary=b")
	body := "--b\r\nContent-Disposition: form-data; name=\"photo\"\r\n\r\n" + jpegContent

	response := owner.sendRequest(http.MethodPost, "/meal-estimate", body)

	response.assertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
