-- An outbox: a request adds one row, and a worker turns it into a notification per recipient.
CREATE TABLE notification_events (
    id       bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    kind     text NOT NULL,
    post_id  uuid REFERENCES posts ON DELETE CASCADE,
    actor_id uuid REFERENCES users ON DELETE SET NULL
);

CREATE TABLE notifications (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind       text NOT NULL,
    -- Null for a report on a member.
    post_id    uuid REFERENCES posts ON DELETE CASCADE,
    actor_id   uuid REFERENCES users ON DELETE SET NULL,
    is_read    boolean NOT NULL DEFAULT false,
    is_mailed  boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE NULLS NOT DISTINCT (post_id, user_id, kind)
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX ON notifications (actor_id);

CREATE TABLE notification_settings (
    user_id           uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    disabled_kinds    text[] NOT NULL DEFAULT '{}',
    help_topics       text[] NOT NULL DEFAULT '{}',
    help_cities       text[] NOT NULL DEFAULT '{}',
    mail_enabled      boolean NOT NULL DEFAULT false,
    unsubscribe_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    last_mailed_at    timestamptz NOT NULL DEFAULT '-infinity'
);

CREATE INDEX users_moderators_idx ON users (id) WHERE role = 'moderator';
