DROP TABLE classifieds;
