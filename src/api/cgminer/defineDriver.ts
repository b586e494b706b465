import { DEFAULT_PORTS } from '../../domain/miner';
import type { MinerReading } from '../../domain/reading';
import type { MinerConnection, MinerDriver } from '../driver';
import { isMinerError } from '../minerError';
import { identifyFirmware, type FirmwareId } from './identity';
import { finishPoll, startPoll, type Poll } from './poll';

/** Upstream cgminer advances `Elapsed` in steps of about 6 s. */
const UPTIME_RESOLUTION_S = 6;

interface FirmwareDefinition extends Pick<MinerDriver, 'name' | 'credential' | 'control'> {
  id: FirmwareId;
  /** Reads the values that `version`, `summary` and `pools` do not carry. */
  readFields(poll: Poll): Promise<Partial<MinerReading>>;
  /** For firmware whose `version` reply has no model. */
  readModel?(connection: MinerConnection): Promise<string | null>;
}

export function defineDriver(definition: FirmwareDefinition): MinerDriver {
  const { readFields, readModel, ...properties } = definition;
  return {
    ...properties,
    type: 'cgminer',
    defaultPort: DEFAULT_PORTS.cgminer,
    uptimeResolutionS: UPTIME_RESOLUTION_S,
    minRestartIntervalS: 0,

    async matchFingerprint(connection) {
      try {
        const identity = await identifyFirmware(connection);
        if (identity.firmwareId !== definition.id) return null;
        return { model: identity.model ?? (await readModel?.(connection)) ?? null };
      } catch (error) {
        if (isMinerError(error, 'invalid_reply')) return null;
        throw error;
      }
    },

    async readMiner(connection) {
      const poll = await startPoll(connection, definition.id);
      return finishPoll(poll, await readFields(poll));
    },
  };
}
