package main

import (
	"fmt"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"midstride/server/dev/fakes"
	"midstride/server/internal/estimate"
	"midstride/server/internal/mail"
	"midstride/server/internal/photos"
)

type testRouter struct {
	http.Handler
	store  *switchStore
	mailer *fakes.Mailer
}

// createRouter wraps an API that answers 204, or 400 to a foreign Origin as its WebSocket does.
func createRouter() testRouter {
	gin.SetMode(gin.TestMode)
	apiHandler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		status := http.StatusNoContent
		if request.Header.Get("Origin") != "" {
			status = http.StatusBadRequest
		}
		writer.WriteHeader(status)
	})
	store, mailer := newSwitchStore(), fakes.NewMailer(slog.New(slog.DiscardHandler))
	return testRouter{Handler: newRouter(apiHandler, store, mailer), store: store, mailer: mailer}
}

func (r testRouter) sendRequest(method, path, body string, header http.Header) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, path, strings.NewReader(body))
	maps.Copy(request.Header, header)
	response := httptest.NewRecorder()
	r.ServeHTTP(response, request)
	return response
}

func (r testRouter) putSwitches(body string) (status int) {
	return r.sendRequest(http.MethodPut, "/dev/switches", body, nil).Code
}

func TestPutMergesSwitches(t *testing.T) {
	router := createRouter()

	router.putSwitches(`{"latencyMs":250}`)
	router.putSwitches(`{"estimatorMode":"failure"}`)

	assert.JSONEq(t, `{"latencyMs":250,"isUnauthorizedForced":false,"estimatorMode":"failure"}`,
		router.sendRequest(http.MethodGet, "/dev/switches", "", nil).Body.String())
}

func TestInvalidPutChangesNoSwitch(t *testing.T) {
	router := createRouter()

	for _, body := range []string{`{"latencyMs":5,"estimatorMode":"unknown"}`, `{"latency":5}`, `{"latencyMs":-1}`} {
		assert.Equal(t, http.StatusBadRequest, router.putSwitches(body), body)
	}

	assert.Equal(t, newSwitchStore().getSwitches(), router.store.getSwitches())
}

func TestForcedUnauthorizedAffectsOnlyRequestsWithToken(t *testing.T) {
	router := createRouter()
	header := http.Header{"Authorization": {"Bearer token"}}

	router.putSwitches(`{"isUnauthorizedForced":true}`)

	assert.Equal(t, http.StatusUnauthorized, router.sendRequest(http.MethodPost, "/sync", "", header).Code)
	assert.Equal(t, http.StatusNoContent, router.sendRequest(http.MethodPost, "/auth/login", "", nil).Code)
}

func TestLatencyDelaysRequests(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		router := createRouter()
		router.putSwitches(`{"latencyMs":20000}`)
		startedAt := time.Now()

		router.sendRequest(http.MethodPost, "/sync", "", nil)

		assert.Equal(t, 20*time.Second, time.Since(startedAt))
	})
}

func TestEstimatorFollowsSwitch(t *testing.T) {
	router := createRouter()
	router.putSwitches(`{"estimatorMode":"unavailable"}`)

	_, err := router.store.EstimateMeal(t.Context(), photos.Image{})

	assert.ErrorIs(t, err, estimate.ErrUnavailable)
}

func TestPreviewOriginIsAllowed(t *testing.T) {
	header := http.Header{"Origin": {"http://localhost:8081"}}

	response := createRouter().sendRequest(http.MethodGet, "/sync/events", "", header)

	assert.Equal(t, http.StatusNoContent, response.Code)
	assert.Equal(t, "*", response.Header().Get("Access-Control-Allow-Origin"))
}

func TestMailRouteListsMessagesOfAddressNewestLast(t *testing.T) {
	router := createRouter()
	for index, address := range []string{"ann@example.com", "other@example.com", "ann@example.com"} {
		require.NoError(t, router.mailer.Send(t.Context(), mail.Message{To: address, Subject: "Code", Text: fmt.Sprint(index)}))
	}

	response := router.sendRequest(http.MethodGet, "/dev/mail?to=Ann@example.com", "", nil)

	assert.JSONEq(t, `[
		{"to":"ann@example.com","subject":"Code","text":"0"},
		{"to":"ann@example.com","subject":"Code","text":"2"}
	]`, response.Body.String())
}
