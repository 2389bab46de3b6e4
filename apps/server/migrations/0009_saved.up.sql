CREATE TABLE saved_posts (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    post_id  uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    saved_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON saved_posts (user_id, saved_at, post_id);
