DROP INDEX event_attendees_by_user, questions_unanswered_by_city, listings_by_longitude, listings_by_filter, posts_not_public;
CREATE INDEX posts_located ON posts (id) INCLUDE (author_id)
    WHERE is_public AND type IN ('listing', 'provider', 'event');
CREATE INDEX ON event_attendees (user_id);
