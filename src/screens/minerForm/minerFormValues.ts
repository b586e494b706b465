import type { InspectedDevice } from '../../api/inspection';
import { parseAddressInput, parsePortInput, type AddressError } from '../../domain/addressInput';
import { isSameDevice } from '../../domain/deviceMatch';
import {
  DEFAULT_PORTS,
  type Coin,
  type Miner,
  type MinerType,
  type MiningMode,
} from '../../domain/miner';
import type { ConnectionTarget } from '../../services/connectionTest';
import { createMinerDraft } from '../../services/minerDraft';
import type { NewMiner } from '../../services/minerService';

export interface MinerFormValues {
  host: string;
  port: string;
  type: MinerType | 'auto';
  name: string;
  coin: Coin | 'other';
  mode: MiningMode;
  power: string;
}

export const NEW_MINER_VALUES: MinerFormValues = {
  host: '',
  port: '',
  type: 'auto',
  name: '',
  coin: 'BTC',
  mode: 'solo',
  power: '',
};

export function toFormValues(miner: NewMiner): MinerFormValues {
  return {
    host: miner.host,
    port: String(miner.port),
    type: miner.type,
    name: miner.name,
    coin: miner.coin ?? 'other',
    mode: miner.mode,
    power: miner.estimatedPowerW === null ? '' : String(miner.estimatedPowerW),
  };
}

export type TargetInput =
  { target: ConnectionTarget } | { field: 'host' | 'port'; error: AddressError };

/** A port that is part of the address replaces the port field. */
export function readTarget({ host, port, type }: MinerFormValues): TargetInput {
  const address = parseAddressInput(host);
  if ('error' in address) return { field: 'host', error: address.error };
  const typedPort = address.port ?? (port.trim() === '' ? undefined : parsePortInput(port));
  if (typedPort === null) return { field: 'port', error: 'invalid_port' };
  const chosenType = type === 'auto' ? undefined : type;
  // A family's default port also allows its drivers' own, such as the Apollo's 5000.
  const isDefaultPort = typedPort === DEFAULT_PORTS[chosenType ?? 'axeos'];
  return {
    target: { host: address.host, port: isDefaultPort ? undefined : typedPort, type: chosenType },
  };
}

export type ConnectionFields = Pick<
  Miner,
  'host' | 'port' | 'type' | 'driverId' | 'model' | 'hardwareId' | 'capabilities'
>;

export function isOtherDevice(miner: Miner, { driver, reading }: InspectedDevice): boolean {
  return !isSameDevice(miner, { type: driver.type, driverId: driver.id, reading });
}

export function getDetectedFields(device: InspectedDevice, miner?: Miner): ConnectionFields {
  const { host, port, type, driverId, model, hardwareId, capabilities } = createMinerDraft(device);
  // The stored identity stays where the same device has reported less this time.
  const known = miner && !isOtherDevice(miner, device) ? miner : undefined;
  return {
    host,
    port,
    type,
    driverId,
    model: model ?? known?.model ?? null,
    hardwareId: hardwareId ?? known?.hardwareId ?? null,
    capabilities: known && !device.reading ? known.capabilities : capabilities,
  };
}

/** For "Save anyway": the first poll that gets an answer fills in the rest. */
export function getUnverifiedFields(target: ConnectionTarget, miner?: Miner): ConnectionFields {
  const fallbackType = target.port === DEFAULT_PORTS.cgminer ? 'cgminer' : 'axeos';
  const type = target.type ?? miner?.type ?? fallbackType;
  const keepsDriver = miner?.type === type;
  return {
    host: target.host,
    port: target.port ?? DEFAULT_PORTS[type],
    type,
    driverId: keepsDriver ? miner.driverId : null,
    model: miner?.model ?? null,
    hardwareId: miner?.hardwareId ?? null,
    capabilities: keepsDriver ? miner.capabilities : [],
  };
}
