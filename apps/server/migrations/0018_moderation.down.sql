DROP INDEX posts_hidden_at_id_idx, posts_created_at_idx, users_created_at_id_idx;
DROP TABLE moderation_log, reports;
