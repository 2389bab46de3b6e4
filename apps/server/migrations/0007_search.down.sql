DROP TABLE search_changes, search_words, search_terms, search_documents;
DROP FUNCTION enqueue_search_removal;
