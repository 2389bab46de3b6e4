-- A server reloads its gazetteer when the greatest id changes.
CREATE TABLE gazetteer_imports (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    imported_at timestamptz NOT NULL DEFAULT now()
);

-- The arrays are parallel, with one element per door. A street can span several rows.
-- Servers read the table whole, so it has no index.
CREATE TABLE gazetteer_streets (
    import_id    bigint NOT NULL,
    department   text NOT NULL,
    locality     text NOT NULL,
    name         text NOT NULL,
    -- 0 for a door with no number.
    door_numbers integer[] NOT NULL,
    bis_flags    boolean[] NOT NULL,
    latitudes    real[] NOT NULL,
    longitudes   real[] NOT NULL
);
