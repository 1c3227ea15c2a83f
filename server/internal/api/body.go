package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
)

// bindJSON decodes a request body of at most maxBytes into target.
func bindJSON(c *gin.Context, maxBytes int64, target any) error {
	limitBody(c, maxBytes)
	body, err := io.ReadAll(c.Request.Body)
	if err != nil {
		return translateBodyError(err)
	}
	if err := decodeJSON(body, target); err != nil {
		return translateBodyError(err)
	}
	return nil
}

func limitBody(c *gin.Context, maxBytes int64) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
}

// decodeJSON is json.Unmarshal with errors that name JSON fields instead of Go types.
func decodeJSON(content []byte, target any) error {
	err := json.Unmarshal(content, target)
	typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err)
	switch {
	case isTypeError && typeError.Field == "":
		return fmt.Errorf("expected a JSON object, received %s", typeError.Value)
	case isTypeError:
		return fmt.Errorf("%s does not accept %s", typeError.Field, typeError.Value)
	case err != nil:
		return fmt.Errorf("malformed JSON: %w", err)
	default:
		return nil
	}
}

func translateBodyError(err error) error {
	if sizeError, isSizeError := errors.AsType[*http.MaxBytesError](err); isSizeError {
		return fmt.Errorf("%w: the limit is %d bytes", errPayloadTooLarge, sizeError.Limit)
	}
	return fmt.Errorf("%w: %w", errInvalidRequest, err)
}
