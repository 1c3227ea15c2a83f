package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createEnvironment() map[string]string {
	return map[string]string{
		"TOKEN_SECRET":         strings.Repeat("s", 32),
		"DATABASE_URL":         "postgres://database.example/midstride",
		"REDIS_URL":            "redis://redis.example",
		"S3_REGION":            "eu-west-2",
		"S3_BUCKET":            "photos",
		"S3_ACCESS_KEY_ID":     "key",
		"S3_SECRET_ACCESS_KEY": "secret",
		"SMTP_HOST":            "mail.example",
		"SMTP_FROM":            "sender@example.com",
	}
}

func TestParseAppliesDefaults(t *testing.T) {
	settings, err := Parse(createEnvironment())

	require.NoError(t, err)
	assert.Equal(t, 8080, settings.Port)
	assert.Equal(t, 12, settings.App.BcryptCost)
	assert.Equal(t, "starttls", settings.SMTP.TLS)
}

func TestParseNamesEveryMissingVariable(t *testing.T) {
	_, err := Parse(map[string]string{})

	for name := range createEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestParseNamesInvalidVariableWithoutItsValue(t *testing.T) {
	for _, name := range []string{"TOKEN_SECRET", "DATABASE_URL", "REDIS_URL", "S3_ENDPOINT", "SMTP_TLS", "TRUSTED_PROXIES"} {
		environment := createEnvironment()
		environment[name] = "malformed"

		_, err := Parse(environment)

		require.ErrorContains(t, err, name)
		assert.NotContains(t, err.Error(), "malformed")
	}
}

func TestParseRequiresModelWithEstimatorURL(t *testing.T) {
	environment := createEnvironment()
	environment["ESTIMATOR_URL"] = "http://vision.example"

	_, err := Parse(environment)

	assert.ErrorContains(t, err, "ESTIMATOR_MODEL")
}
