-- Lets one exclusion constraint compare both an id and a time range.
CREATE EXTENSION IF NOT EXISTS btree_gist;
