DROP TABLE email_codes;
ALTER TABLE users DROP email_confirmed, DROP google_subject;
