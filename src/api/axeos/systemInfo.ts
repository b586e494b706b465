import type { MinerReading } from '../../domain/reading';
import type { HttpReply, HttpRequest, MinerConnection, MinerDriver } from '../driver';
import { parseObjectReply } from '../httpJson';
import { MinerError } from '../minerError';
import { isRecord } from '../replyFields';

export type FirmwareId = 'bitaxe' | 'nerd' | 'nmaxe' | 'lucky' | 'hammer_legacy';
export type JsonObject = Record<string, unknown>;

export const INFO_REQUEST: HttpRequest = { path: '/api/system/info' };

export const AXEOS_DRIVER_DEFAULTS = {
  type: 'axeos',
  defaultPort: 80,
  credential: null,
  uptimeResolutionS: 1,
  minRestartIntervalS: 0,
} satisfies Partial<MinerDriver>;

/** Forks reuse Bitaxe's version numbers and keys, so only their additional keys tell them apart. */
function identifyFirmware(info: JsonObject): FirmwareId | null {
  if (isRecord(info.identity) && 'hwModel' in info.identity) return 'nmaxe';
  if (!('hashRate' in info || 'hashRate_10m' in info)) return null;
  if ('hwModel' in info || 'stratumURLUSED' in info) return 'nmaxe';
  if ('DeviceModel' in info || 'sn_str' in info) return 'hammer_legacy';
  if ('minerModel' in info) return 'lucky';
  if ('hashRateTimestamp' in info || 'jobInterval' in info || 'overheat_temp' in info)
    return 'nerd';
  return 'ASICModel' in info ? 'bitaxe' : null;
}

/** Null when the reply is not the system information of `firmwareId`. */
export function matchInfoReply(reply: HttpReply, firmwareId: FirmwareId): JsonObject | null {
  const info = parseObjectReply(reply);
  return info && identifyFirmware(info) === firmwareId ? info : null;
}

/**
 * Throws `invalid_reply` for any other reply. That includes a 401 without a challenge, which is the
 * firmware's check for a private client address: no credential can satisfy it.
 */
export function requireInfoReply(
  connection: MinerConnection,
  reply: HttpReply,
  firmwareId: FirmwareId,
): JsonObject {
  const info = matchInfoReply(reply, firmwareId);
  if (info) return info;
  throw new MinerError(
    'invalid_reply',
    `Reply from host=${connection.host} with status=${reply.status} is not of firmware=${firmwareId}`,
  );
}

export async function readInfo(
  connection: MinerConnection,
  firmwareId: FirmwareId,
): Promise<JsonObject> {
  return requireInfoReply(connection, await connection.sendHttpRequest(INFO_REQUEST), firmwareId);
}

/** The detection and polling of a firmware whose reads need no credential. */
export function createInfoReaders(
  firmwareId: FirmwareId,
  buildReading: (info: JsonObject) => MinerReading,
): Pick<MinerDriver, 'matchFingerprint' | 'readMiner'> {
  return {
    async matchFingerprint(connection) {
      const info = matchInfoReply(await connection.sendHttpRequest(INFO_REQUEST), firmwareId);
      return info && { model: buildReading(info).model };
    },
    readMiner: async (connection) => buildReading(await readInfo(connection, firmwareId)),
  };
}

/** For behaviour that no key reveals. Accepts text such as `v3.0.21` and `V1.0.37.2-LTS`. */
export function isVersionAtLeast(version: string | null, minimum: number[]): boolean {
  const parts = /\d+(?:\.\d+)*/.exec(version ?? '')?.[0].split('.') ?? [];
  const differences = minimum.map((minimumPart, index) => Number(parts[index] ?? 0) - minimumPart);
  return (differences.find((difference) => difference !== 0) ?? 0) >= 0;
}
