DROP TABLE event_attendees, events;
DELETE FROM posts WHERE type = 'event';
