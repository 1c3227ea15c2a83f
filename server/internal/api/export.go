package api

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"midstride/server/internal/records"
)

// ExportAccount implements GET /me/export.
func (s *Server) ExportAccount(c *gin.Context) {
	c.Header("Content-Type", "application/json; charset=utf-8")
	err := s.writeExport(c.Request.Context(), c.Writer, getSession(c).UserID)
	if err == nil {
		return
	}
	if !c.Writer.Written() {
		writeError(c, err)
		return
	}
	// The 200 is already sent, so only an aborted connection tells the client of the failure.
	c.Error(err)
	panic(http.ErrAbortHandler)
}

// writeExport streams an AccountExport. It holds one page in memory, and no database connection
// while it waits for the client.
func (s *Server) writeExport(ctx context.Context, writer io.Writer, userID uuid.UUID) error {
	prefix, err := s.encodeExportPrefix(ctx, userID)
	if err != nil {
		return err
	}
	buffer := bytes.NewBuffer(prefix)
	encoder := json.NewEncoder(buffer)
	encoder.SetEscapeHTML(false)

	var lastKey records.Key
	separator := ""
	for {
		page, err := s.Records.ListLiveRecords(ctx, userID, lastKey)
		if err != nil {
			return err
		}
		if len(page) == 0 {
			buffer.WriteString("]}")
			_, err := buffer.WriteTo(writer)
			return err
		}
		for _, change := range convertRecords(page) {
			buffer.WriteString(separator)
			separator = ","
			if err := encoder.Encode(change); err != nil {
				return fmt.Errorf("encode exported record: %w", err)
			}
		}
		if _, err := buffer.WriteTo(writer); err != nil {
			return err
		}
		lastKey = page[len(page)-1].Key
	}
}

// encodeExportPrefix returns the export's JSON up to the opening bracket of records.
func (s *Server) encodeExportPrefix(ctx context.Context, userID uuid.UUID) ([]byte, error) {
	user, err := s.Auth.GetUser(ctx, userID)
	if err != nil {
		return nil, err
	}
	photoIDs, err := s.Photos.ListPhotoIDs(ctx, userID)
	if err != nil {
		return nil, err
	}
	fields, err := json.Marshal(gin.H{
		"exportedAt": time.Now().UTC().Format(time.RFC3339),
		"user":       convertUser(user),
		"photoIds":   photoIDs,
	})
	if err != nil {
		return nil, fmt.Errorf("encode export prefix: %w", err)
	}
	return append(bytes.TrimSuffix(fields, []byte("}")), `,"records":[`...), nil
}
