package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseEmailNormalisesLetterCaseAndSpaces(t *testing.T) {
	email, err := ParseEmail("\u00a0 Ann.Lee+App@Example.CO.UK\n")

	require.NoError(t, err)
	assert.Equal(t, Email("ann.lee+app@example.co.uk"), email)
}

func TestParseEmailRejectsMalformedAddresses(t *testing.T) {
	for _, text := range []string{
		"",
		"ann",
		"ann@example",
		"ann@example,com",
		"ann@example.com.",
		"ann lee@example.com",
		"Ann <ann@example.com>",
		"\"ann\x01\"@example.com",
		"ann@example.com\r\nBcc: other@example.com",
		strings.Repeat("a", 243) + "@example.com",
	} {
		_, err := ParseEmail(text)

		assert.ErrorIs(t, err, ErrInvalidEmail, "text = %q", text)
	}
}

func TestParsePasswordCountsCharactersForMinimumAndBytesForMaximum(t *testing.T) {
	for text, expectedErr := range map[string]error{
		strings.Repeat("é", 7):  ErrInvalidPassword,
		strings.Repeat("a", 8):  nil,
		strings.Repeat("a", 72): nil,
		strings.Repeat("é", 37): ErrInvalidPassword,
	} {
		_, err := ParsePassword(text)

		assert.Equal(t, expectedErr, err, "text = %q", text)
	}
}
