-- In both tables target_id outlives a deleted post, and subject_id is the post's author or the
-- reported member. A row about a member goes with that member's account, through member_id.
CREATE TABLE reports (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    target_type text NOT NULL,
    target_id   uuid NOT NULL,
    post_id     uuid REFERENCES posts ON DELETE SET NULL,
    member_id   uuid GENERATED ALWAYS AS (CASE target_type WHEN 'user' THEN target_id END) STORED
                    REFERENCES users ON DELETE CASCADE,
    subject_id  uuid REFERENCES users ON DELETE SET NULL,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason      text NOT NULL,
    note        text,
    created_at  timestamptz NOT NULL DEFAULT now(),
    resolved_at timestamptz
);
CREATE UNIQUE INDEX ON reports (target_id, reporter_id) WHERE resolved_at IS NULL;
CREATE INDEX ON reports (reporter_id, target_id);
CREATE INDEX ON reports (post_id);
CREATE INDEX ON reports (member_id);
CREATE INDEX ON reports (subject_id);

CREATE TABLE moderation_log (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    action       text NOT NULL,
    target_type  text NOT NULL,
    target_id    uuid NOT NULL,
    member_id    uuid GENERATED ALWAYS AS (CASE target_type WHEN 'user' THEN target_id END) STORED
                     REFERENCES users ON DELETE CASCADE,
    subject_id   uuid REFERENCES users ON DELETE SET NULL,
    moderator_id uuid REFERENCES users ON DELETE SET NULL,
    reason       text,
    created_at   timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON moderation_log (created_at, id);
CREATE INDEX ON moderation_log (member_id);
CREATE INDEX ON moderation_log (subject_id);
CREATE INDEX ON moderation_log (moderator_id);

CREATE INDEX ON posts (hidden_at, id) WHERE hidden_at IS NOT NULL;
CREATE INDEX ON posts (created_at) WHERE type = 'provider' AND NOT is_published;
CREATE INDEX ON users (created_at, id) WHERE banned;
