import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../adapters';
import { homeNetworkModule } from './homeNetworkModule';

const DATABASE_NAME = 'hashhearth.db';

export async function openDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // The directory exists only after the first open. Android backups are disabled in app.json.
  const directoryPath = defaultDatabaseDirectory as string;
  await homeNetworkModule?.excludeFromBackup?.(directoryPath).catch((error: unknown) => {
    console.warn(`Backup exclusion failed for directoryPath=${directoryPath}`, error);
  });
  return database;
}
