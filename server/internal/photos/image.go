package photos

import (
	"errors"
	"fmt"
	"net/http"
)

// ErrUnsupportedFormat means that an upload is not an accepted image.
var ErrUnsupportedFormat = errors.New("photo must be a JPEG or PNG image")

// Image is an encoded JPEG or PNG.
type Image struct {
	ContentType string
	Content     []byte
}

// ParseImage detects the format from content, since a declared type can be incorrect.
func ParseImage(content []byte) (Image, error) {
	contentType := http.DetectContentType(content)
	if contentType != "image/jpeg" && contentType != "image/png" {
		return Image{}, fmt.Errorf("%w: detected %s", ErrUnsupportedFormat, contentType)
	}
	return Image{ContentType: contentType, Content: content}, nil
}
