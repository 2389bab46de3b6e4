CREATE TABLE posts (
    id               uuid PRIMARY KEY,
    type             text NOT NULL CHECK (type IN ('question', 'answer', 'provider', 'review',
                         'listing', 'classified', 'event', 'news', 'guide')),
    author_id        uuid REFERENCES users ON DELETE SET NULL,
    parent_id        uuid REFERENCES posts ON DELETE CASCADE,
    is_published     boolean NOT NULL DEFAULT true,
    hidden_at        timestamptz,
    hidden_reason    text,
    -- A copy of the parent's is_public, so that a visibility check reads one row.
    is_parent_public boolean NOT NULL DEFAULT true,
    is_public        boolean NOT NULL GENERATED ALWAYS AS
                         (is_published AND hidden_at IS NULL AND is_parent_public) STORED,
    idempotency_key  text,
    request_hash     bytea,
    created_at       timestamptz NOT NULL DEFAULT now(),
    edited_at        timestamptz,
    CHECK ((hidden_at IS NULL) = (hidden_reason IS NULL))
);
CREATE UNIQUE INDEX ON posts (author_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX ON posts (author_id, created_at, id);
CREATE INDEX ON posts (parent_id) WHERE parent_id IS NOT NULL;
