-- A term is a word stem in one section, stored as a 64-bit hash. The *_terms arrays hold two terms
-- per word, in text order: its English stem and its Spanish stem.
CREATE TABLE search_documents (
    id            uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    -- The post that a match returns: the question for an answer, and id otherwise.
    result_id     uuid NOT NULL,
    section       text NOT NULL,
    is_accepted   boolean NOT NULL DEFAULT false,
    title_terms   bigint[] NOT NULL,
    keyword_terms bigint[] NOT NULL,
    body_terms    bigint[] NOT NULL,
    body          text NOT NULL
);
-- Every search reads a GIN index's whole pending list, so the lists are limited to 128 kB.
CREATE INDEX search_documents_title_idx ON search_documents USING gin (title_terms)
    WITH (gin_pending_list_limit = 128);
CREATE INDEX search_documents_text_idx ON search_documents USING gin ((title_terms || keyword_terms || body_terms))
    WITH (gin_pending_list_limit = 128);
CREATE INDEX ON search_documents (section, id) WHERE id = result_id;
CREATE INDEX ON search_documents (result_id) WHERE is_accepted;

CREATE TABLE search_terms (
    id             bigint PRIMARY KEY,
    document_count integer NOT NULL
) WITH (fillfactor = 80);

-- The words that a prefix or a typo can expand to.
CREATE TABLE search_words (
    section       text COLLATE "C",
    word          text COLLATE "C",
    term_id       bigint NOT NULL REFERENCES search_terms ON DELETE CASCADE,
    -- Orders suggestions. Edits and deletions do not decrease it.
    use_count     bigint NOT NULL,
    spelling_keys text[] COLLATE "C" NOT NULL,
    PRIMARY KEY (section, word)
) WITH (fillfactor = 80);
CREATE INDEX ON search_words (term_id);
CREATE INDEX ON search_words USING gin (spelling_keys) WITH (fastupdate = off);

-- Pending updates of search_terms and search_words. Writers only append here, so they share no row.
CREATE TABLE search_changes (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    section     text NOT NULL,
    count_delta integer NOT NULL,
    terms       bigint[] NOT NULL,
    words       text[] NOT NULL DEFAULT '{}'
);

CREATE FUNCTION enqueue_search_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO search_changes (section, count_delta, terms)
    VALUES (OLD.section, -1, OLD.title_terms || OLD.keyword_terms || OLD.body_terms);
    RETURN NULL;
END $$;
CREATE TRIGGER enqueue_search_removal AFTER DELETE OR UPDATE OF body_terms ON search_documents
    FOR EACH ROW EXECUTE FUNCTION enqueue_search_removal();
