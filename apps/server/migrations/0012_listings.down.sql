DROP TABLE listings;
DROP FUNCTION to_neighborhood_key;
