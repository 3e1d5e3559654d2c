-- Stores one user's batch, counts it towards its days and moves the live position.
WITH shared AS (
    SELECT ping.*
    FROM unnest(
        CAST(:recorded_ats AS timestamptz[]),
        CAST(:lats AS float8[]),
        CAST(:lngs AS float8[]),
        CAST(:accuracies_m AS float8[]),
        CAST(:local_dates AS date[])
    ) AS ping (recorded_at, lat, lng, accuracy_m, local_date)
    WHERE EXISTS (
        SELECT FROM sharing_periods AS period
        WHERE period.user_id = :user_id
            AND period.started_at <= ping.recorded_at
            AND (period.ended_at IS NULL OR period.ended_at >= ping.recorded_at)
    )
),
inserted AS (
    INSERT INTO location_pings (user_id, recorded_at, lat, lng, accuracy_m, local_date)
    SELECT :user_id, recorded_at, lat, lng, accuracy_m, local_date
    FROM shared
    -- A fixed order prevents a deadlock between overlapping batches.
    ORDER BY recorded_at
    ON CONFLICT DO NOTHING
    RETURNING recorded_at, lat, lng, local_date
),
counted AS (
    INSERT INTO daily_distances (user_id, date, ping_count)
    SELECT :user_id, local_date, count(*)
    FROM inserted
    GROUP BY local_date
    ORDER BY local_date
    ON CONFLICT (user_id, date) DO UPDATE
    SET ping_count = daily_distances.ping_count + excluded.ping_count
),
moved AS (
    INSERT INTO live_locations (user_id, sharing_period_id, recorded_at, lat, lng, is_office_work)
    SELECT :user_id, period.id, inserted.recorded_at, inserted.lat, inserted.lng, :is_office_work
    FROM inserted
    -- A backlog from before a pause or a sign-out belongs to the path, but is not live.
    JOIN sharing_periods AS period
        ON period.user_id = :user_id
        AND period.session_id = :session_id
        AND period.ended_at IS NULL
        AND period.started_at <= inserted.recorded_at
    ORDER BY inserted.recorded_at DESC
    LIMIT 1
    ON CONFLICT (user_id) DO UPDATE
    SET sharing_period_id = excluded.sharing_period_id,
        recorded_at = excluded.recorded_at,
        lat = excluded.lat,
        lng = excluded.lng,
        is_office_work = excluded.is_office_work
    WHERE excluded.recorded_at > live_locations.recorded_at
    RETURNING user_id
)
SELECT
    (SELECT count(*) FROM shared) AS shared_count,
    (SELECT count(*) FROM inserted) AS inserted_count,
    EXISTS (SELECT FROM moved) AS has_moved
