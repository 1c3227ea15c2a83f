package api

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"midstride/server/internal/auth"
	"midstride/server/internal/database"
	"midstride/server/internal/estimate"
	"midstride/server/internal/photos"
	"midstride/server/internal/ratelimit"
	"midstride/server/internal/records"
)

// statusClientClosedRequest keeps disconnected clients out of the logged server errors.
const statusClientClosedRequest = 499

var (
	errInvalidRequest  = errors.New("invalid request")
	errPayloadTooLarge = errors.New("payload too large")
	errUnknownRoute    = errors.New("no route matches the method and path")
)

var errorMappings = []struct {
	target error
	status int
	code   ErrorCode
}{
	{errInvalidRequest, http.StatusBadRequest, ErrorCodeInvalidRequest},
	{errPayloadTooLarge, http.StatusRequestEntityTooLarge, ErrorCodePayloadTooLarge},
	{errUnknownRoute, http.StatusNotFound, ErrorCodeNotFound},
	{context.Canceled, statusClientClosedRequest, ErrorCodeInvalidRequest},
	{auth.ErrInvalidEmail, http.StatusBadRequest, ErrorCodeInvalidEmail},
	{auth.ErrInvalidPassword, http.StatusBadRequest, ErrorCodeInvalidPassword},
	{auth.ErrInvalidCode, http.StatusBadRequest, ErrorCodeInvalidCode},
	{auth.ErrEmailTaken, http.StatusConflict, ErrorCodeEmailTaken},
	{auth.ErrInvalidCredentials, http.StatusUnauthorized, ErrorCodeInvalidCredentials},
	{auth.ErrUnauthorized, http.StatusUnauthorized, ErrorCodeUnauthorized},
	{records.ErrUnknownUser, http.StatusUnauthorized, ErrorCodeUnauthorized},
	{photos.ErrUnsupportedFormat, http.StatusUnsupportedMediaType, ErrorCodeUnsupportedPhoto},
	{photos.ErrNotFound, http.StatusNotFound, ErrorCodeNotFound},
	{photos.ErrStorageUnavailable, http.StatusServiceUnavailable, ErrorCodeServiceUnavailable},
	{estimate.ErrUnavailable, http.StatusServiceUnavailable, ErrorCodeEstimatorUnavailable},
	{estimate.ErrFailed, http.StatusBadGateway, ErrorCodeEstimateFailed},
}

// writeError responds with the status and code of err. The cause of a 4xx goes to the client
// only, since it can quote the request; the cause of a 5xx goes to the log only.
func writeError(c *gin.Context, err error) {
	status, detail := classifyError(err)
	if status >= http.StatusInternalServerError {
		c.Error(err)
	} else if status != statusClientClosedRequest {
		detail.Message = err.Error()
	}
	if exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
		c.Header("Retry-After", strconv.Itoa(max(1, int(math.Ceil(exceeded.RetryAfter.Seconds())))))
	}
	c.AbortWithStatusJSON(status, ErrorResponse{Error: detail})
}

func classifyError(err error) (status int, detail ErrorDetail) {
	for _, mapping := range errorMappings {
		if errors.Is(err, mapping.target) {
			return mapping.status, ErrorDetail{Code: mapping.code, Message: mapping.target.Error()}
		}
	}
	if _, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
		return http.StatusTooManyRequests, ErrorDetail{Code: ErrorCodeRateLimited}
	}
	if database.IsUnavailable(err) {
		return http.StatusServiceUnavailable,
			ErrorDetail{Code: ErrorCodeServiceUnavailable, Message: "database is unavailable"}
	}
	return http.StatusInternalServerError, ErrorDetail{Code: ErrorCodeInternalError, Message: "internal error"}
}
