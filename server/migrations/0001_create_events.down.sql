DROP TABLE revisions, import_state, straits, events;

DROP FUNCTION insert_revision;
