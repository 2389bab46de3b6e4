CREATE EXTENSION IF NOT EXISTS unaccent;

-- Makes "Parque Rodó" and "parque  rodo" equal.
CREATE FUNCTION to_neighborhood_key(name text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN lower(regexp_replace(unaccent('unaccent', name), '\s+', ' ', 'g'));

CREATE TABLE listings (
    id                       uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    status                   text NOT NULL CHECK (status IN ('draft', 'active', 'rented_sold')),
    lat                      double precision,
    lng                      double precision,
    deal_type                text CHECK (deal_type IN ('rent', 'sale')),
    kind                     text CHECK (kind IN ('apartment', 'house', 'room', 'land', 'commercial')),
    city                     text CHECK (city IN ('montevideo', 'punta_del_este', 'other')),
    price                    numeric(12, 2) CHECK (price > 0),
    currency                 text CHECK (currency IN ('UYU', 'USD')),
    price_period             text CHECK (price_period IN ('month', 'fortnight', 'week', 'night')),
    common_expenses          numeric(12, 2) CHECK (common_expenses >= 0),
    common_expenses_currency text NOT NULL DEFAULT 'UYU' CHECK (common_expenses_currency IN ('UYU', 'USD')),
    lease_term               text CHECK (lease_term IN ('annual', 'winter', 'seasonal')),
    accepted_guarantees      text[] NOT NULL DEFAULT '{}',
    bedrooms                 smallint,
    bathrooms                smallint,
    area_m2                  double precision,
    furnished                boolean NOT NULL DEFAULT false,
    pets_allowed             boolean NOT NULL DEFAULT false,
    neighborhood             text NOT NULL DEFAULT '',
    neighborhood_key         text NOT NULL GENERATED ALWAYS AS (to_neighborhood_key(neighborhood)) STORED,
    address                  text NOT NULL DEFAULT '',
    photo_keys               text[] NOT NULL DEFAULT '{}',
    description              text NOT NULL DEFAULT '',
    contact_phone            text,
    contact_email            text,
    published_at             timestamptz,
    created_at               timestamptz NOT NULL DEFAULT now(),
    updated_at               timestamptz NOT NULL DEFAULT now(),
    CHECK (status = 'draft' OR (
        (deal_type, kind, price, currency, city, lat, lng, published_at) IS NOT NULL
        AND cardinality(photo_keys) > 0
        AND num_nonnulls(contact_phone, contact_email) > 0))
);

-- The columns after id do not affect the order. They let a narrow filter skip rows inside the index,
-- without reading the table.
CREATE INDEX listings_newest ON listings
    (published_at, id, deal_type, kind, bedrooms, furnished, pets_allowed, lease_term, currency, price)
    WHERE status = 'active';
CREATE INDEX listings_newest_by_city ON listings
    (city, published_at, id, deal_type, kind, bedrooms, furnished, pets_allowed, lease_term, currency, price)
    WHERE status = 'active';
CREATE INDEX listings_newest_by_neighborhood ON listings
    (neighborhood_key, published_at, id, deal_type, kind, bedrooms, furnished, pets_allowed, lease_term, currency, price)
    WHERE status = 'active';
CREATE INDEX listings_price ON listings
    (currency, price, id, city, kind, bedrooms, furnished, pets_allowed, lease_term)
    WHERE status = 'active';
-- Sales cost more than rentals, so listings_price would skip every rental to reach the first sale.
CREATE INDEX listings_price_by_deal_type ON listings
    (currency, deal_type, price, id, city, kind, bedrooms, furnished, pets_allowed, lease_term)
    WHERE status = 'active';
CREATE INDEX listings_point ON listings USING gist (point(lng, lat)) WHERE status = 'active';
CREATE INDEX listings_position ON listings USING gist (to_position(lat, lng)) WHERE status = 'active';
