import type { Credential } from '../domain/miner';
import type { MinerReading } from '../domain/reading';
import { createConnection } from './connection';
import type { DetectedDevice, DetectionTarget } from './detection';
import { isMinerError } from './minerError';
import type { MinerNetwork } from './transport/minerNetwork';

export interface InspectedDevice extends DetectedDevice {
  host: string;
  /** Null when the device needs a credential for reading, or refused the given one. */
  reading: MinerReading | null;
}

/** Takes the first reading of a device whose fingerprint has just matched. */
export async function inspectDevice(
  network: MinerNetwork,
  target: DetectionTarget,
  device: DetectedDevice,
  credential: Credential | null,
): Promise<InspectedDevice> {
  const connection = createConnection(network, {
    ...target,
    port: device.port,
    type: device.driver.type,
    getCredential: () => Promise.resolve(credential),
  });
  try {
    const reading = await device.driver.readMiner(connection);
    return { ...device, host: target.host, model: reading.model ?? device.model, reading };
  } catch (error) {
    if (!isMinerError(error, 'unauthorized')) throw error;
    return { ...device, host: target.host, reading: null };
  }
}
