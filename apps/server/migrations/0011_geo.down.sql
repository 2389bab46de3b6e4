DROP FUNCTION to_position;
