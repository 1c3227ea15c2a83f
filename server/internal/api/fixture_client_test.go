package api_test

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"midstride/server/internal/api"
)

const (
	ownerEmail    = "owner@example.com"
	otherEmail    = "other@example.com"
	validPassword = "valid-password"
)

var loadContract = sync.OnceValues(func() (*openapi3.T, routers.Router) {
	contract, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	if err != nil {
		panic(err)
	}
	router, err := legacy.NewRouter(contract)
	if err != nil {
		panic(err)
	}
	return contract, router
})

// testClient is one device. It validates every response against openapi.yaml.
type testClient struct {
	t       *testing.T
	url     string
	session api.Session
	header  http.Header
}

type testResponse struct {
	t      *testing.T
	status int
	header http.Header
	body   []byte
}

func (s *testServer) createClient(session api.Session) testClient {
	return testClient{t: s.t, url: s.url, session: session, header: http.Header{}}
}

func (s *testServer) createGuest() testClient {
	return s.createClient(api.Session{})
}

func (s *testServer) registerUser(email string) testClient {
	s.t.Helper()
	return s.createClient(decodeBody[api.Session](s.createGuest().postRegister(email, validPassword), http.StatusCreated))
}

func (s *testServer) loginUser(email string) testClient {
	s.t.Helper()
	return s.createClient(decodeBody[api.Session](s.createGuest().postLogin(email, validPassword), http.StatusOK))
}

func (c testClient) postRegister(email, password string) testResponse {
	return c.postJSON("/auth/register", api.Credentials{Email: email, Password: password})
}

func (c testClient) postLogin(email, password string) testResponse {
	return c.postJSON("/auth/login", api.Credentials{Email: email, Password: password})
}

func (c testClient) withHeader(name, value string) testClient {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

func (c testClient) getPath(path string) testResponse {
	return c.sendRequest(http.MethodGet, path, "")
}

func (c testClient) postJSON(path string, value any) testResponse {
	body, err := json.Marshal(value)
	require.NoError(c.t, err)
	return c.sendRequest(http.MethodPost, path, string(body))
}

func (c testClient) sendRequest(method, path, body string) testResponse {
	c.t.Helper()
	httpResponse := c.startRequest(method, path, body)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)

	response := testResponse{t: c.t, status: httpResponse.StatusCode, header: httpResponse.Header, body: responseBody}
	response.assertContract(httpResponse.Request)
	return response
}

func (c testClient) startRequest(method, path, body string) *http.Response {
	request, err := http.NewRequest(method, c.url+path, strings.NewReader(body))
	require.NoError(c.t, err)
	if c.session.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.session.Token)
	}
	maps.Copy(request.Header, c.header)
	response, err := (&http.Client{Timeout: waitTimeout}).Do(request)
	require.NoError(c.t, err)
	return response
}

func (r testResponse) assertContract(request *http.Request) {
	r.t.Helper()
	_, router := loadContract()
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		r.assertError(http.StatusNotFound, api.ErrorCodeNotFound)
		return
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: request, PathParams: pathParameters, Route: route,
		},
		Status: r.status,
		Header: r.header,
		Body:   io.NopCloser(bytes.NewReader(r.body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   strings.HasPrefix(r.header.Get("Content-Type"), "image/"),
		},
	}))
}

func (r testResponse) requireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.status, "body: %.300s", r.body)
}

// assertError checks the status and code of an error response and returns its message.
func (r testResponse) assertError(expectedStatus int, expectedCode api.ErrorCode) (message string) {
	r.t.Helper()
	detail := decodeBody[api.ErrorResponse](r, expectedStatus).Error
	assert.Equal(r.t, expectedCode, detail.Code)
	return detail.Message
}

func decodeBody[Body any](response testResponse, expectedStatus int) (body Body) {
	response.t.Helper()
	response.requireStatus(expectedStatus)
	require.NoError(response.t, json.Unmarshal(response.body, &body))
	return body
}

// countStatuses sends requestCount concurrent requests and counts the responses by status.
func countStatuses(requestCount int, sendRequest func() testResponse) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = sendRequest().status })
	}
	group.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
