CREATE TABLE job_runs (
    name         text PRIMARY KEY,
    scheduled_at timestamptz NOT NULL
);
