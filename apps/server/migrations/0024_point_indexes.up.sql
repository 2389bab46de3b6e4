-- A deep page of a list by distance searches about a hundred small boxes. A k-d tree finds one in a
-- third of the time that GiST takes.
DROP INDEX listings_point, providers_point_idx;
CREATE INDEX listings_point ON listings USING spgist (point(lng, lat) kd_point_ops) INCLUDE (id, lat, lng)
    WHERE status = 'active';
CREATE INDEX providers_point_idx ON providers USING spgist (point(lng, lat) kd_point_ops) INCLUDE (id, lat, lng);
