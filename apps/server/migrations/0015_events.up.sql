CREATE TABLE events (
    id          uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    title       text NOT NULL,
    description text NOT NULL DEFAULT '',
    start_at    timestamptz NOT NULL,
    end_at      timestamptz NOT NULL,
    venue       text NOT NULL,
    address     text NOT NULL DEFAULT '',
    city        city NOT NULL,
    lat         double precision NOT NULL,
    lng         double precision NOT NULL,
    image_key   text,
    status      text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'cancelled')),
    going_count integer NOT NULL DEFAULT 0 CHECK (going_count >= 0),
    -- Set by a job after end_at, so that a list's index scan does not start in the past.
    is_archived boolean NOT NULL DEFAULT false,
    created_at  timestamptz NOT NULL DEFAULT now(),
    CHECK (end_at > start_at)
);
-- With end_at in these two, the endsAfter filter skips earlier events without reading their rows.
CREATE INDEX ON events (start_at, id, end_at) WHERE NOT is_archived;
CREATE INDEX ON events (city, start_at, id, end_at) WHERE NOT is_archived;
CREATE INDEX ON events USING gist (point(lng, lat)) WHERE NOT is_archived;
CREATE INDEX ON events USING gist (to_position(lat, lng)) WHERE NOT is_archived;

CREATE TABLE event_attendees (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON event_attendees (user_id);
