-- +goose Up
CREATE TABLE records (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    collection text COLLATE "C" NOT NULL,
    id         text COLLATE "C" NOT NULL,
    revision   bigint NOT NULL,
    -- The client's clock, in milliseconds since the Unix epoch.
    updated_at bigint NOT NULL,
    -- Bytewise order, so that the server and the clients break ties alike.
    device_id  text COLLATE "C" NOT NULL,
    is_deleted boolean NOT NULL,
    -- text, because jsonb refuses \u0000 and lone surrogates, which JavaScript strings allow.
    data       text,
    -- The client's partition key, opaque to the server.
    date       text,
    photo_id   uuid,
    PRIMARY KEY (user_id, collection, id)
);
CREATE INDEX records_revision_idx ON records (user_id, revision);
CREATE INDEX records_photo_id_idx ON records (photo_id) WHERE photo_id IS NOT NULL;

-- +goose Down
DROP TABLE records;
