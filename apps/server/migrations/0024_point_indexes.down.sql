DROP INDEX listings_point, providers_point_idx;
CREATE INDEX listings_point ON listings USING gist (point(lng, lat)) WHERE status = 'active';
CREATE INDEX providers_point_idx ON providers USING gist (point(lng, lat));
