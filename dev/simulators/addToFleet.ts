import { detectDevice } from '../../src/api/detection';
import { inspectDevice } from '../../src/api/inspection';
import type { Miner } from '../../src/domain/miner';
import type { CoreServices } from '../../src/services/createCoreServices';
import { createMinerDraft } from '../../src/services/minerDraft';
import type { NewMiner } from '../../src/services/minerService';

export interface FleetEntry {
  host: string;
  secret: string | null;
  fields?: Partial<NewMiner>;
}

/** Detects simulated devices and adds them with their credentials, as the Add Miner form does. */
export async function addToFleet(
  { network, miners }: Pick<CoreServices, 'network' | 'miners'>,
  entries: FleetEntry[],
): Promise<Miner[]> {
  async function createDraft({ host, secret, fields }: FleetEntry): Promise<NewMiner> {
    const target = { host, priority: 'control' as const };
    const credential = secret === null ? null : { username: null, secret };
    const detected = await detectDevice(network, target);
    const device = await inspectDevice(network, target, detected, credential);
    return { ...createMinerDraft(device), credential: credential ?? undefined, ...fields };
  }
  return miners.addMiners(await Promise.all(entries.map(createDraft)));
}
