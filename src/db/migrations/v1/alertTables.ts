export const ALERT_TABLES = `
  -- miner_id becomes NULL when the miner is deleted, and the alert stays.
  CREATE TABLE alerts (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    miner_id TEXT REFERENCES miners (id) ON DELETE SET NULL ON UPDATE CASCADE,
    miner_name TEXT NOT NULL,
    miner_type TEXT NOT NULL,
    kind TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    is_delivered INTEGER NOT NULL DEFAULT 0,
    json TEXT NOT NULL
  ) STRICT;
  CREATE INDEX alerts_by_type ON alerts (miner_type);
  CREATE INDEX alerts_by_type_and_kind ON alerts (miner_type, kind);
  CREATE INDEX alerts_by_miner ON alerts (miner_id, created_at, kind);
  CREATE INDEX alerts_by_time ON alerts (created_at, kind);

  -- Lets the Alerts screen show its totals without a scan of the history.
  CREATE TABLE alert_counts (
    miner_type TEXT NOT NULL,
    kind TEXT NOT NULL,
    alert_count INTEGER NOT NULL,
    PRIMARY KEY (miner_type, kind)
  ) STRICT, WITHOUT ROWID;
  CREATE TRIGGER count_inserted_alert AFTER INSERT ON alerts BEGIN
    INSERT INTO alert_counts VALUES (new.miner_type, new.kind, 1)
    ON CONFLICT DO UPDATE SET alert_count = alert_count + 1;
  END;
  CREATE TRIGGER count_deleted_alert AFTER DELETE ON alerts BEGIN
    UPDATE alert_counts SET alert_count = alert_count - 1
    WHERE miner_type = old.miner_type AND kind = old.kind;
  END;

  -- miner_id is NULL for a notification about the whole fleet.
  CREATE TABLE pending_notifications (
    id INTEGER PRIMARY KEY,
    miner_id TEXT REFERENCES miners (id) ON DELETE CASCADE ON UPDATE CASCADE,
    created_at INTEGER NOT NULL,
    json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE block_events (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    miner_id TEXT REFERENCES miners (id) ON DELETE SET NULL ON UPDATE CASCADE,
    miner_name TEXT NOT NULL,
    coin TEXT,
    height REAL,
    difficulty REAL,
    block_count REAL NOT NULL,
    found_at INTEGER NOT NULL,
    is_celebrated INTEGER NOT NULL DEFAULT 0,
    is_acknowledged INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX unacknowledged_blocks ON block_events (miner_id) WHERE NOT is_acknowledged;

  CREATE TABLE alert_states (
    miner_id TEXT PRIMARY KEY REFERENCES miners (id) ON DELETE CASCADE ON UPDATE CASCADE,
    json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE pool_watches (
    miner_id TEXT PRIMARY KEY REFERENCES miners (id) ON DELETE CASCADE ON UPDATE CASCADE,
    json TEXT NOT NULL
  ) STRICT;
`;
