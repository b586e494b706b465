/**
 * Inserting a sample is the only write: triggers update its rollups and prune, so the tables cannot
 * disagree, and the pruning work of a poll is proportional to its row count.
 *
 * Retention counts back from the newest row that is older than a grace period, and not from the
 * clock. A clock that jumps forwards therefore deletes nothing until it has stayed there for that
 * period: 1 hour for samples, and the retention itself for a rollup tier.
 *
 * The keys lead with the time, so that a poll appends to a few pages for any fleet size.
 */
export const HISTORY_TABLES = `
  CREATE TABLE samples (
    sampled_at INTEGER NOT NULL,
    miner_key INTEGER NOT NULL REFERENCES miners (miner_key) ON DELETE CASCADE,
    hashrate_hs REAL,
    temp_c REAL,
    power_w REAL,
    -- 0 for a sample from the miner's own log.
    is_polled INTEGER NOT NULL,
    PRIMARY KEY (sampled_at, miner_key)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE rollup_tiers (
    bucket_ms INTEGER PRIMARY KEY,
    retained_bucket_count INTEGER NOT NULL
  ) STRICT;

  -- 10 s for 15 min, 30 s for 1 h, 5 min for 24 h, 1 h for 7 d, 3 h for 30 d and 1 d for 1 y.
  INSERT INTO rollup_tiers VALUES
    (10000, 90), (30000, 120), (300000, 288), (3600000, 168), (10800000, 240), (86400000, 365);

  CREATE TABLE rollups (
    bucket_ms INTEGER NOT NULL,
    -- sampled_at / bucket_ms
    bucket INTEGER NOT NULL,
    miner_key INTEGER NOT NULL REFERENCES miners (miner_key) ON DELETE CASCADE,
    hashrate_sum_hs REAL NOT NULL,
    hashrate_count INTEGER NOT NULL,
    max_temp_c REAL,
    is_polled INTEGER NOT NULL,
    PRIMARY KEY (bucket_ms, bucket, miner_key)
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER update_rollups AFTER INSERT ON samples BEGIN
    INSERT INTO rollups
    SELECT bucket_ms, NEW.sampled_at / bucket_ms, NEW.miner_key, coalesce(NEW.hashrate_hs, 0),
      NEW.hashrate_hs IS NOT NULL, NEW.temp_c, NEW.is_polled
    FROM rollup_tiers WHERE true
    ON CONFLICT DO UPDATE SET
      hashrate_sum_hs = hashrate_sum_hs + excluded.hashrate_sum_hs,
      hashrate_count = hashrate_count + excluded.hashrate_count,
      max_temp_c = coalesce(max(max_temp_c, excluded.max_temp_c), max_temp_c, excluded.max_temp_c),
      is_polled = max(is_polled, excluded.is_polled);
  END;

  CREATE TRIGGER prune_samples AFTER INSERT ON samples BEGIN
    DELETE FROM samples WHERE (sampled_at, miner_key) IN (
      SELECT sampled_at, miner_key FROM samples
      WHERE sampled_at < (
        SELECT max(sampled_at) FROM samples WHERE sampled_at <= NEW.sampled_at - 3600000
      ) - 86400000
      ORDER BY sampled_at LIMIT 16
    );
  END;

  CREATE TRIGGER prune_rollups AFTER INSERT ON rollups BEGIN
    DELETE FROM rollups WHERE bucket_ms = NEW.bucket_ms AND (bucket, miner_key) IN (
      SELECT bucket, miner_key FROM rollups
      WHERE bucket_ms = NEW.bucket_ms AND bucket < (
        SELECT (
          SELECT max(bucket) FROM rollups
          WHERE bucket_ms = NEW.bucket_ms AND bucket <= NEW.bucket - retained_bucket_count
        ) - retained_bucket_count
        FROM rollup_tiers WHERE bucket_ms = NEW.bucket_ms
      )
      ORDER BY bucket LIMIT 16
    );
  END;

  CREATE TABLE log_reads (
    miner_id TEXT PRIMARY KEY REFERENCES miners (id) ON DELETE CASCADE ON UPDATE CASCADE,
    json TEXT NOT NULL
  ) STRICT;
`;
