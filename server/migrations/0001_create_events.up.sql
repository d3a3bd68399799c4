-- Rows are never deleted: status records why an event is no longer served.
CREATE TABLE events (
    id              text PRIMARY KEY,
    occurred_on     date NOT NULL,
    origin          text NOT NULL,
    is_edited       boolean NOT NULL,
    status          text NOT NULL CHECK (status IN ('published', 'retracted', 'replaced', 'removed')),
    retraction_note text NOT NULL,
    replaced_by     text REFERENCES events DEFERRABLE INITIALLY DEFERRED,
    body            jsonb NOT NULL,
    CHECK ((status = 'retracted') = (retraction_note <> '')),
    CHECK ((status = 'replaced') = (replaced_by IS NOT NULL))
);

CREATE INDEX events_occurred_on ON events (occurred_on);

CREATE INDEX events_editor_occurred_on ON events (occurred_on) WHERE origin = 'editor';

CREATE TABLE straits (
    id              text PRIMARY KEY,
    retracted_at    timestamptz,
    retraction_note text NOT NULL DEFAULT '',
    body            jsonb NOT NULL
);

-- The importers' own checkpoints.
CREATE TABLE import_state (
    origin text NOT NULL,
    key    text NOT NULL,
    value  json NOT NULL,
    PRIMARY KEY (origin, key)
);

-- Every version of every row of events and straits. Writers hold an advisory lock until they commit,
-- so numbers become visible in order and a server finds what changed with "number > its last one".
CREATE TABLE revisions (
    number      bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    created_at  timestamptz NOT NULL DEFAULT now(),
    record_id   text NOT NULL,
    occurred_on date,
    record      jsonb NOT NULL
);

CREATE INDEX revisions_record_id ON revisions (record_id, occurred_on);

CREATE FUNCTION insert_revision() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    new_record jsonb := to_jsonb(NEW);
BEGIN
    INSERT INTO revisions (record_id, occurred_on, record)
    VALUES (NEW.id, (new_record ->> 'occurred_on')::date, new_record);
    RETURN NULL;
END
$$;

CREATE TRIGGER insert_revision AFTER INSERT OR UPDATE ON events
    FOR EACH ROW EXECUTE FUNCTION insert_revision();

CREATE TRIGGER insert_revision AFTER INSERT OR UPDATE ON straits
    FOR EACH ROW EXECUTE FUNCTION insert_revision();
