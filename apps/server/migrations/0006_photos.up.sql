-- A row outlives its post and its uploader, so that the orphan job can find its files.
CREATE TABLE photos (
    key         text PRIMARY KEY,
    uploader_id uuid REFERENCES users ON DELETE SET NULL,
    post_id     uuid REFERENCES posts ON DELETE SET NULL,
    created_at  timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON photos (uploader_id);
CREATE INDEX ON photos (post_id);
