CREATE EXTENSION IF NOT EXISTS cube;

-- The point of the unit sphere at the given degrees, or NULL if either is NULL. The straight-line
-- distance between two positions grows with their distance along the surface, so a GiST index on
-- this function serves exact radius filters and nearest-first scans.
CREATE FUNCTION to_position(lat double precision, lng double precision) RETURNS cube
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN cube(cube(cube(cosd(lat) * cosd(lng)), cosd(lat) * sind(lng)), sind(lat));

-- Lets a wide map hash the public posts that have a location, without reading the posts table.
CREATE INDEX posts_located ON posts (id) INCLUDE (author_id)
    WHERE is_public AND type IN ('listing', 'provider', 'event');
