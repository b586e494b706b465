export const RECOVERY_TABLES = `
  CREATE TABLE recovery_states (
    miner_id TEXT PRIMARY KEY REFERENCES miners (id) ON DELETE CASCADE ON UPDATE CASCADE,
    json TEXT NOT NULL
  ) STRICT;
`;
