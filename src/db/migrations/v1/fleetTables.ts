export const FLEET_TABLES = `
  CREATE TABLE stored_values (
    name TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  -- miner_key is local to this database, and keeps the rows of the history tables small.
  CREATE TABLE miners (
    miner_key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE miner_tombstones (
    id TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE miner_statuses (
    miner_id TEXT PRIMARY KEY REFERENCES miners (id) ON DELETE CASCADE ON UPDATE CASCADE,
    json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE rule_records (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (kind, key)
  ) STRICT, WITHOUT ROWID;
`;
