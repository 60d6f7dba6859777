-- The server imports its current cities again when these tables are empty.
TRUNCATE "cities", "city_names";
