DROP TABLE upvotes, answers, questions;
