CREATE TABLE providers (
    id           uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    name         text NOT NULL,
    category     text NOT NULL CHECK (category IN ('lawyer', 'accountant', 'relocation', 'healthcare',
                     'real_estate_agent', 'tradesperson', 'translator', 'other')),
    description  text NOT NULL DEFAULT '',
    languages    text[] NOT NULL DEFAULT '{}',
    phone        text,
    website      text,
    city         city NOT NULL,
    address      text NOT NULL,
    neighborhood text NOT NULL DEFAULT '',
    lat          double precision NOT NULL,
    lng          double precision NOT NULL,
    -- Set while the provider is trusted.
    verified_at  timestamptz,
    rating_avg   double precision,
    -- Puts unrated providers last.
    rating_order double precision NOT NULL GENERATED ALWAYS AS (coalesce(rating_avg, 0)) STORED,
    rating_count integer NOT NULL DEFAULT 0,
    star_counts  integer[] NOT NULL DEFAULT '{0,0,0,0,0}',
    created_at   timestamptz NOT NULL DEFAULT now(),
    CHECK ((rating_avg IS NULL) = (rating_count = 0))
);
CREATE INDEX ON providers (rating_order, rating_count, id);
CREATE INDEX ON providers (city, rating_order, rating_count, id);
CREATE INDEX ON providers (city, category, rating_order, rating_count, id);
CREATE INDEX ON providers USING gist (point(lng, lat));
CREATE INDEX ON providers USING gist (to_position(lat, lng));

CREATE TABLE reviews (
    id          uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    provider_id uuid NOT NULL REFERENCES providers ON DELETE CASCADE,
    stars       integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    text        text NOT NULL DEFAULT '',
    created_at  timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON reviews (provider_id, created_at, id);
CREATE UNIQUE INDEX one_review_per_member ON posts (parent_id, author_id) WHERE type = 'review';
