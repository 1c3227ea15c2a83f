-- Applies one push in one round trip. $1 is the user ID, $2 to $9 are the columns of the changes,
-- $10 is the log collections and $11 is the account's record limit. Keys must be distinct.
WITH account AS (
    -- The row lock serialises the user's pushes, so revisions commit in increasing order.
    SELECT id, revision, record_count FROM users WHERE id = $1::uuid FOR NO KEY UPDATE
), written AS (
    INSERT INTO records AS stored
        (user_id, revision, collection, id, updated_at, device_id, is_deleted, data, date, photo_id)
    SELECT account.id, account.revision + change.ordinal, change.collection, change.id,
           change.updated_at, change.device_id, change.is_deleted,
           nullif(change.data, ''), nullif(change.date, ''), nullif(change.photo_id, '')::uuid
    FROM account,
         -- The subqueries hide the array lengths from the planner. It would otherwise plan each
         -- small push anew, which takes longer than executing it.
         unnest((SELECT $2::text[]), (SELECT $3::text[]), (SELECT $4::bigint[]), (SELECT $5::text[]),
                (SELECT $6::boolean[]), (SELECT $7::text[]), (SELECT $8::text[]), (SELECT $9::text[]))
             WITH ORDINALITY
             AS change (collection, id, updated_at, device_id, is_deleted, data, date, photo_id, ordinal)
    -- At the record limit, only existing records can change.
    WHERE account.record_count + change.ordinal <= $11::integer
       OR (SELECT true FROM records
           WHERE (user_id, collection, id) = (account.id, change.collection, change.id))
    ON CONFLICT (user_id, collection, id) DO UPDATE
    SET (revision, updated_at, device_id, is_deleted, data, date, photo_id) =
        (excluded.revision, excluded.updated_at, excluded.device_id, excluded.is_deleted,
         excluded.data, excluded.date, excluded.photo_id)
    WHERE (excluded.is_deleted AND stored.collection = ANY ($10::text[]),
           excluded.updated_at, excluded.device_id)
        > (stored.is_deleted AND stored.collection = ANY ($10::text[]),
           stored.updated_at, stored.device_id)
    -- xmax is 0 for an inserted row and nonzero for an updated one.
    RETURNING revision, xmax = 0 AS is_inserted
), totals AS (
    SELECT max(revision) AS revision,
           count(*) AS written_count,
           count(*) FILTER (WHERE is_inserted) AS inserted_count
    FROM written
), advanced AS (
    UPDATE users
    SET revision = totals.revision, record_count = record_count + totals.inserted_count
    FROM totals
    WHERE users.id = $1::uuid AND totals.written_count > 0
)
SELECT account.revision, coalesce(totals.revision, account.revision), totals.written_count
FROM account, totals
