DROP INDEX users_moderators_idx;
DROP TABLE notification_settings, notifications, notification_events;
