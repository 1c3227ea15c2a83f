// Package config reads and validates the server's settings.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Config holds every setting of the release entry.
type Config struct {
	Port      int `env:"PORT" envDefault:"8080" validate:"min=1,max=65535"`
	App       App
	SMTP      SMTP
	Estimator Estimator
}

// App holds the settings that every entry point supplies.
type App struct {
	TokenSecret    string        `env:"TOKEN_SECRET" validate:"required,min=32"`
	BcryptCost     int           `env:"BCRYPT_COST" envDefault:"12" validate:"min=10,max=16"`
	TrustedProxies []string      `env:"TRUSTED_PROXIES" validate:"dive,cidr|ip"`
	JobInterval    time.Duration `env:"JOB_INTERVAL" envDefault:"30s" validate:"min=1s"`
	Database       Database
	Redis          Redis
	S3             S3
	RateLimits     RateLimits
}

// Database holds the PostgreSQL settings. Timeout applies to each statement or transaction.
type Database struct {
	URL            string        `env:"DATABASE_URL" validate:"required,url"`
	MaxConnections int           `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20" validate:"min=2"`
	Timeout        time.Duration `env:"DATABASE_TIMEOUT" envDefault:"10s" validate:"min=1s"`
}

// Redis holds the Redis settings. Namespace names the job queue and prefixes keys and channels.
type Redis struct {
	URL       string `env:"REDIS_URL" validate:"required,url"`
	Namespace string `env:"REDIS_NAMESPACE" envDefault:"midstride"`
}

// S3 holds the photo bucket's settings. An empty Endpoint selects AWS.
type S3 struct {
	Endpoint        string `env:"S3_ENDPOINT" validate:"omitempty,http_url"`
	Region          string `env:"S3_REGION" validate:"required"`
	Bucket          string `env:"S3_BUCKET" validate:"required"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID" validate:"required"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY" validate:"required"`
}

// RateLimits holds the number of requests that each rate limit allows in its window.
type RateLimits struct {
	FailedLoginsPerEmail int `env:"MAX_FAILED_LOGINS_PER_EMAIL" envDefault:"10" validate:"min=1"`
	FailedLoginsPerIP    int `env:"MAX_FAILED_LOGINS_PER_IP" envDefault:"100" validate:"min=1"`
	RegistrationsPerIP   int `env:"MAX_REGISTRATIONS_PER_IP" envDefault:"20" validate:"min=1"`
	ResetsPerEmail       int `env:"MAX_RESETS_PER_EMAIL" envDefault:"10" validate:"min=1"`
	ResetsPerIP          int `env:"MAX_RESETS_PER_IP" envDefault:"20" validate:"min=1"`
	EstimatesPerUser     int `env:"MAX_ESTIMATES_PER_USER" envDefault:"30" validate:"min=1"`
}

// SMTP holds the mail server's settings.
type SMTP struct {
	Host     string `env:"SMTP_HOST" validate:"required"`
	Port     int    `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls" validate:"oneof=starttls implicit none"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD" validate:"required_with=Username"`
	From     string `env:"SMTP_FROM" validate:"required,email"`
}

// Estimator holds the vision server's settings. An empty URL disables estimates.
type Estimator struct {
	URL    string `env:"ESTIMATOR_URL" validate:"omitempty,http_url"`
	Model  string `env:"ESTIMATOR_MODEL" validate:"required_with=URL"`
	APIKey string `env:"ESTIMATOR_API_KEY"`
}

// Parse reads the settings from environment. Its error names each invalid variable.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("parse settings: %w", err)
	}
	return config, validateConfig(config)
}

func validateConfig(config Config) error {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("env") })

	err := validate.Struct(config)
	fieldErrors, isInvalid := errors.AsType[validator.ValidationErrors](err)
	if !isInvalid {
		return err
	}
	messages := make([]string, len(fieldErrors))
	for index, fieldError := range fieldErrors {
		rule := strings.TrimSpace(fieldError.Tag() + " " + fieldError.Param())
		messages[index] = fmt.Sprintf("%s (%s)", fieldError.Field(), rule)
	}
	return fmt.Errorf("invalid settings: %s", strings.Join(messages, ", "))
}
