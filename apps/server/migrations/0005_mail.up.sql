CREATE TABLE mail_queue (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subject         text NOT NULL,
    body            text NOT NULL,
    unsubscribe_url text NOT NULL,
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    expires_at      timestamptz NOT NULL
);
CREATE INDEX ON mail_queue (user_id);
CREATE INDEX ON mail_queue (expires_at, next_attempt_at);
