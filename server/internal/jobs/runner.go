// Package jobs runs background work through asynq.
//
// Tasks have no payload: a job reads its pending work from PostgreSQL. Redis therefore holds no
// personal data, and a task that fails or is lost is made up for by the next scheduled one.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount       = 8
	taskTimeout       = 2 * time.Minute
	enqueueTimeout    = time.Second
	queuePollInterval = 100 * time.Millisecond
)

// Name identifies a job.
type Name string

// The server's jobs.
const (
	SendResetCodes           Name = "send-reset-codes"
	DeleteExpiredSessions    Name = "delete-expired-sessions"
	DetachUnreferencedPhotos Name = "detach-unreferenced-photos"
	DeleteDetachedPhotos     Name = "delete-detached-photos"
)

// Job is recurring work. Every instance schedules it, so Run must tolerate concurrent calls.
type Job struct {
	Name     Name
	CronSpec string
	Run      func(context.Context) error
}

// Runner schedules and executes jobs.
type Runner struct {
	client    *asynq.Client
	server    *asynq.Server
	scheduler *asynq.Scheduler
	queue     string
	logger    *slog.Logger
	enqueues  sync.WaitGroup
}

// StartRunner starts the workers and schedules of jobs. It succeeds while Redis is down.
func StartRunner(client *redis.Client, queue string, jobs []Job, logger *slog.Logger) (*Runner, error) {
	runner := &Runner{
		client: asynq.NewClientFromRedisClient(client),
		server: asynq.NewServerFromRedisClient(client, asynq.Config{
			Concurrency:       workerCount,
			Queues:            map[string]int{queue: 1},
			TaskCheckInterval: queuePollInterval,
			Logger:            asynqLogger{logger},
			LogLevel:          asynq.WarnLevel,
		}),
		scheduler: asynq.NewScheduler(redisConnector{*client.Options()}, &asynq.SchedulerOpts{
			Logger:   asynqLogger{logger},
			LogLevel: asynq.WarnLevel,
		}),
		queue:  queue,
		logger: logger,
	}

	mux := asynq.NewServeMux()
	for _, job := range jobs {
		mux.Handle(string(job.Name), runner.createHandler(job))
		if _, err := runner.scheduler.Register(job.CronSpec, runner.createTask(job.Name)); err != nil {
			return nil, fmt.Errorf("schedule job %s with CronSpec=%q: %w", job.Name, job.CronSpec, err)
		}
	}
	if err := runner.server.Start(mux); err != nil {
		return nil, fmt.Errorf("start job workers: %w", err)
	}
	if err := runner.scheduler.Start(); err != nil {
		runner.server.Shutdown()
		return nil, fmt.Errorf("start job scheduler: %w", err)
	}
	return runner, nil
}

// Trigger runs a job ahead of its schedule. It never waits for Redis.
func (r *Runner) Trigger(name Name) {
	r.enqueues.Go(func() {
		ctx, cancel := context.WithTimeout(context.Background(), enqueueTimeout)
		defer cancel()
		if _, err := r.client.EnqueueContext(ctx, r.createTask(name)); err != nil {
			r.logger.Warn("enqueue failed; the job will run on schedule", "job", name, "error", err)
		}
	})
}

// Stop waits for running jobs and starts no more.
func (r *Runner) Stop() {
	r.enqueues.Wait()
	r.scheduler.Shutdown()
	r.server.Shutdown()
}

func (r *Runner) createTask(name Name) *asynq.Task {
	return asynq.NewTask(string(name), nil, asynq.Queue(r.queue), asynq.Timeout(taskTimeout), asynq.MaxRetry(0))
}

func (r *Runner) createHandler(job Job) asynq.HandlerFunc {
	return func(ctx context.Context, _ *asynq.Task) error {
		if err := job.Run(ctx); err != nil {
			r.logger.Error("job failed", "job", job.Name, "error", err)
			// Any other error would be archived in Redis for 90 days.
			return asynq.RevokeTask
		}
		return nil
	}
}

// redisConnector gives the scheduler a client of its own, which it closes on shutdown.
type redisConnector struct {
	options redis.Options
}

func (c redisConnector) MakeRedisClient() any {
	return redis.NewClient(&c.options)
}
