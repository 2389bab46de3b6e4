CREATE DOMAIN city AS text CHECK (VALUE IN ('montevideo', 'punta_del_este', 'other'));

CREATE TABLE users (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email         text NOT NULL UNIQUE CHECK (email = lower(email)),
    password_hash text,
    display_name  text,
    phone         text,
    home_city     city NOT NULL DEFAULT 'montevideo',
    arrival_month text,
    is_resident   boolean NOT NULL DEFAULT false,
    language      text NOT NULL DEFAULT 'es' CHECK (language IN ('es', 'en')),
    role          text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
    banned        boolean NOT NULL DEFAULT false,
    created_at    timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);
