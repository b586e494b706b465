import { recordIdSchema } from '../domain/records';
import { createMinerNetwork, type MinerNetwork } from '../api/transport/minerNetwork';
import type { Database } from '../db/database';
import { NewerDatabaseError, openDatabase } from '../db/openDatabase';
import { defineStoredValue } from '../db/storedValueRepository';
import type { PlatformAdapters } from '../platform/adapters';

/** What every service is built on. */
export interface ServiceContext {
  platform: PlatformAdapters;
  database: Database;
  network: MinerNetwork;
  installationId: string;
}

const storedInstallationId = defineStoredValue('installationId', recordIdSchema);

export async function createServiceContext(platform: PlatformAdapters): Promise<ServiceContext> {
  const database = await openDatabase(await platform.openDatabase());
  let installationId = await storedInstallationId.readValue(database);
  if (installationId === undefined) {
    const newId = platform.random.createUuid();
    await database.runTransaction((transaction) =>
      storedInstallationId.writeValue(transaction, newId),
    );
    installationId = newId;
  }
  return { platform, database, installationId, network: createMinerNetwork(platform) };
}

export function isNewerDatabaseError(error: unknown): boolean {
  return error instanceof NewerDatabaseError;
}
