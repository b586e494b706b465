import { z } from 'zod';

import type { SqlDatabase } from '../platform/adapters';
import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
`;
const versionRowSchema = z.object({ user_version: z.int() });

export class NewerDatabaseError extends Error {}

/** Applies each pending migration in its own transaction. Never deletes or recreates the file. */
export async function openDatabase(
  connection: SqlDatabase,
  migrations = MIGRATIONS,
): Promise<Database> {
  await connection.execAsync(CONNECTION_PRAGMAS);
  const database = createDatabase(connection);
  const [row] = await database.readRows(versionRowSchema, 'PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    const message = `Database version=${storedVersion} exceeds supportedVersion=${migrations.length}`;
    throw new NewerDatabaseError(message);
  }

  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction((transaction) =>
      transaction.runScript(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
  return database;
}
