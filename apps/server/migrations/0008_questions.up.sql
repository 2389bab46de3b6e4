CREATE TABLE questions (
    id                 uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    title              text NOT NULL,
    body               text NOT NULL DEFAULT '',
    topic              text NOT NULL CHECK (topic IN ('banks', 'cedula', 'healthcare', 'schools',
                           'neighborhoods', 'everyday', 'other')),
    city               city NOT NULL,
    -- The next two columns are aggregates of the answers table.
    answer_count       integer NOT NULL DEFAULT 0 CHECK (answer_count >= 0),
    accepted_answer_id uuid,
    is_closed          boolean NOT NULL DEFAULT false,
    status             text NOT NULL GENERATED ALWAYS AS (CASE
                           WHEN is_closed THEN 'closed'
                           WHEN accepted_answer_id IS NOT NULL THEN 'answered'
                           ELSE 'open' END) STORED,
    -- Indexed in place of answer_count, so that only a thread's first answer writes index entries.
    is_unanswered      boolean NOT NULL GENERATED ALWAYS AS (answer_count = 0 AND NOT is_closed) STORED,
    created_at         timestamptz NOT NULL DEFAULT now(),
    updated_at         timestamptz NOT NULL DEFAULT now()
) WITH (fillfactor = 90);
CREATE INDEX ON questions (created_at, id);
CREATE INDEX ON questions (city, created_at, id);
CREATE INDEX ON questions (topic, created_at, id);
CREATE INDEX ON questions (status, created_at, id);
CREATE INDEX ON questions (city, topic, created_at, id);
CREATE INDEX ON questions (status, city, created_at, id);
CREATE INDEX ON questions (status, topic, created_at, id);
CREATE INDEX ON questions (created_at, id) WHERE is_unanswered;
CREATE INDEX ON questions (city, topic, created_at, id) WHERE is_unanswered;

CREATE TABLE answers (
    id                 uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    question_id        uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
    body               text NOT NULL,
    author_is_resident boolean NOT NULL DEFAULT false,
    upvotes            integer NOT NULL DEFAULT 0 CHECK (upvotes >= 0),
    is_accepted        boolean NOT NULL DEFAULT false,
    -- Ascending: the accepted answer, then the most upvoted.
    sort_rank          integer NOT NULL GENERATED ALWAYS AS
                           (CASE WHEN is_accepted THEN -2147483647 ELSE -upvotes END) STORED,
    created_at         timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON answers (question_id, sort_rank, created_at, id);
CREATE UNIQUE INDEX ON answers (question_id) WHERE is_accepted;

CREATE TABLE upvotes (
    answer_id  uuid NOT NULL REFERENCES answers ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (answer_id, user_id)
);
CREATE INDEX ON upvotes (user_id);
