DROP INDEX posts_located;
DROP FUNCTION to_position;
