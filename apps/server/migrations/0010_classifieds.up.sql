CREATE TABLE classifieds (
    id            uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    title         text NOT NULL,
    description   text NOT NULL,
    category      text NOT NULL CHECK (category IN ('furniture', 'electronics', 'vehicles', 'home', 'clothing', 'other')),
    condition     text NOT NULL CHECK (condition IN ('new', 'used')),
    -- Null for a free item.
    price         numeric(12, 2) CHECK (price > 0),
    currency      text NOT NULL CHECK (currency IN ('UYU', 'USD')),
    city          city NOT NULL,
    photo_keys    text[] NOT NULL,
    contact_phone text,
    contact_email text,
    status        text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'sold')),
    created_at    timestamptz NOT NULL DEFAULT now(),
    CHECK (contact_phone IS NOT NULL OR contact_email IS NOT NULL)
);

-- The columns after the sort key let a scan discard rows without reading the table.
CREATE INDEX classifieds_by_date ON classifieds
    (created_at, id, category, condition, currency, price) WHERE status = 'active';
CREATE INDEX classifieds_by_city ON classifieds
    (city, created_at, id, condition, currency, price) WHERE status = 'active';
CREATE INDEX classifieds_by_category ON classifieds
    (city, category, created_at, id, condition, currency, price) WHERE status = 'active';
CREATE INDEX classifieds_by_price ON classifieds
    (currency, price, city, category, condition) WHERE status = 'active';
