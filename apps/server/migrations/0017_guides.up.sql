CREATE TABLE guides (
    id                   uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    topic                text NOT NULL,
    title                text NOT NULL,
    summary              text NOT NULL,
    language             text NOT NULL CHECK (language IN ('es', 'en')),
    -- The contract's GuideTranslation, and its GuideStep objects in order.
    translation          jsonb,
    steps                jsonb NOT NULL,
    phase                text NOT NULL,
    audience             text NOT NULL,
    -- Deleted and hidden questions are left out when a guide is read.
    related_question_ids uuid[] NOT NULL,
    version              integer NOT NULL DEFAULT 1,
    last_reviewed_at     timestamptz,
    created_at           timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON guides (created_at, id);

CREATE TABLE completed_steps (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    step_id  uuid NOT NULL,
    guide_id uuid NOT NULL REFERENCES guides ON DELETE CASCADE,
    PRIMARY KEY (user_id, step_id)
);
CREATE INDEX ON completed_steps (guide_id);

-- A row outlives its guide, so that a deleted starter guide is not inserted again.
CREATE TABLE inserted_starter_guides (
    file_name text PRIMARY KEY
);
