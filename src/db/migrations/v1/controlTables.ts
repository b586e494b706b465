export const CONTROL_TABLES = `
  CREATE TABLE saved_pools (
    id TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
`;
