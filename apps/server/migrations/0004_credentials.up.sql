ALTER TABLE users
    ADD email_confirmed boolean NOT NULL DEFAULT false,
    ADD google_subject  text UNIQUE;

CREATE TABLE email_codes (
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose            text NOT NULL,
    code_hash          bytea NOT NULL,
    remaining_attempts integer NOT NULL,
    expires_at         timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);
