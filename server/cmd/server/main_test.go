package main

import (
	"log/slog"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestReleaseLinksNoDevelopmentCode(t *testing.T) {
	output, err := exec.Command("go", "list", "-deps", ".").Output()
	require.NoError(t, err)
	packagePaths := strings.Fields(string(output))

	require.Contains(t, packagePaths, "midstride/server/internal/api")
	for _, packagePath := range packagePaths {
		assert.NotRegexp(t, `^midstride/server/(dev|bench)|smtptest|miniredis|gofakes3|gin-contrib/cors`, packagePath)
	}
}

func TestReleaseRefusesToStartWithoutSettings(t *testing.T) {
	err := runServer(t.Context(), map[string]string{}, slog.New(slog.DiscardHandler))

	assert.ErrorContains(t, err, "TOKEN_SECRET")
}
