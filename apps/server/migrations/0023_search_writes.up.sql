-- A worker empties the pending lists, so they take the default size. An answer has no title.
DROP INDEX search_documents_title_idx;
CREATE INDEX search_documents_title_idx ON search_documents USING gin (title_terms) WHERE id = result_id;
ALTER INDEX search_documents_text_idx RESET (gin_pending_list_limit);
