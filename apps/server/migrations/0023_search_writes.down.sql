DROP INDEX search_documents_title_idx;
CREATE INDEX search_documents_title_idx ON search_documents USING gin (title_terms) WITH (gin_pending_list_limit = 128);
ALTER INDEX search_documents_text_idx SET (gin_pending_list_limit = 128);
