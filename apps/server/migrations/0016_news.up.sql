CREATE TABLE news (
    id          uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    headline    text NOT NULL,
    body        text NOT NULL,
    language    text NOT NULL CHECK (language IN ('es', 'en')),
    -- The contract's NewsTranslation.
    translation jsonb,
    image_key   text,
    city        city,
    created_at  timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON news (created_at, id);
