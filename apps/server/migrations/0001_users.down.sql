DROP TABLE blocks, sessions, users;
DROP DOMAIN city;
