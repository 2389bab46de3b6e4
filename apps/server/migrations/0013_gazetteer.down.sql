DROP TABLE gazetteer_streets;
DROP TABLE gazetteer_imports;
