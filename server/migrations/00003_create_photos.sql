-- +goose Up
CREATE TABLE photos (
    id         uuid PRIMARY KEY,
    -- NULL marks a detached photo: a job deletes its object, then this row.
    user_id    uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX photos_user_id_idx ON photos (user_id);

-- +goose Down
DROP TABLE photos;
