import type { InspectedDevice } from '../api/inspection';
import { MAX_MINER_NAME_LENGTH } from '../constants/limits';
import type { MiningMode } from '../domain/miner';
import { getModelProfile } from '../domain/modelProfiles';
import { isSoloPool } from '../domain/poolUrl';
import type { NewMiner } from './minerService';

function inferMiningMode({ driver, reading }: InspectedDevice): MiningMode {
  return driver.type === 'axeos' || isSoloPool(reading?.poolUrl ?? null) ? 'solo' : 'pool';
}

/** The miner that a detected device becomes unless the user changes something. */
export function createMinerDraft(device: InspectedDevice): NewMiner {
  const { host, port, driver, model, reading } = device;
  const identity = { type: driver.type, driverId: driver.id, model: reading?.model ?? null };
  const name = reading?.hostname ?? model ?? driver.name;
  const needsEstimate = reading?.powerW === null;
  return {
    ...identity,
    name: Array.from(name).slice(0, MAX_MINER_NAME_LENGTH).join('').trim(),
    host,
    port,
    hardwareId: reading?.hardwareId ?? null,
    coin: reading?.coin ?? null,
    mode: inferMiningMode(device),
    capabilities: reading?.capabilities ?? [],
    estimatedPowerW: needsEstimate ? getModelProfile(identity).nameplatePowerW : null,
  };
}
