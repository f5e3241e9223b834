-- The job workers that are alive. The id is the locked_by value of the jobs that one is running.
CREATE TABLE job_workers (
  id text PRIMARY KEY,
  heartbeat_at timestamptz NOT NULL
);

-- Socket.IO's PostgreSQL adapter stores a message here when it is too large for NOTIFY.
CREATE TABLE socket_io_attachments (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);

-- Keeps the report total that staff see. A foreign key would make the purge lock users' rows after
-- their reports, against the lock order.
CREATE TABLE purged_report_counts (
  user_id uuid PRIMARY KEY,
  report_count integer NOT NULL
);

CREATE INDEX ON idempotency_records (created_at);
CREATE INDEX ON notifications (expires_at);
CREATE INDEX ON refresh_tokens (expires_at);
