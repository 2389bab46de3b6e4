DROP INDEX one_review_per_member;
DROP TABLE reviews, providers;
DELETE FROM posts WHERE type IN ('provider', 'review');
