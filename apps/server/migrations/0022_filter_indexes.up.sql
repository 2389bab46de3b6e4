-- A count or a map subtracts the few posts that are not public, instead of reading a posts row per match.
DROP INDEX posts_located;
CREATE INDEX posts_not_public ON posts (type, id) WHERE NOT is_public;

-- These two serve a filtered count or map without reading the table.
CREATE INDEX listings_by_filter ON listings
    (deal_type, currency, kind, furnished, pets_allowed, bedrooms, city, price, lease_term, lng, lat)
    INCLUDE (id, accepted_guarantees) WHERE status = 'active';
CREATE INDEX listings_by_longitude ON listings
    (lng, lat, deal_type, currency, kind, furnished, pets_allowed, bedrooms, city, price, lease_term)
    INCLUDE (id, accepted_guarantees) WHERE status = 'active';

CREATE INDEX questions_unanswered_by_city ON questions (city, created_at, id) WHERE is_unanswered;

-- A list of events reads the IDs of all that the viewer attends.
DROP INDEX event_attendees_user_id_idx;
CREATE INDEX event_attendees_by_user ON event_attendees (user_id, event_id);
