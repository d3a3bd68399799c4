CREATE TABLE events (
    id   text PRIMARY KEY,
    body jsonb NOT NULL
);
