-- CASCADE drops the triggers.
DROP FUNCTION enqueue_listing_change, enqueue_listing_visibility_change, apply_listing_cell_changes CASCADE;
DROP FUNCTION recount_listing_cells, recount_listing_locations;
DROP TABLE listing_cells, listing_cell_changes;
