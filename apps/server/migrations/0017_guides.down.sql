DROP TABLE inserted_starter_guides, completed_steps, guides;
