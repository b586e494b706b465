import { z } from 'zod';

import type { DeviceFault, MinerReading } from '../../domain/reading';
import type { MinerConnection, MinerDriver } from '../driver';
import { parseObjectReply } from '../httpJson';
import { numberField, objectField, textField } from '../replyFields';
import { readNerdHistory } from './history';
import { nerdControl } from './nerdControl';
import { buildNerdReading } from './nerdInfo';
import { AXEOS_DRIVER_DEFAULTS, createInfoReaders, isVersionAtLeast } from './systemInfo';

const FAULTS_BY_BOARD_ERROR = new Map<number | null, DeviceFault>([
  [1, 'overheat_protection'],
  [2, 'overheat_protection'],
  [3, 'regulator'],
  [4, 'regulator'],
  [5, 'regulator'],
]);

const dashboardSchema = z.object({
  system: objectField({ miningState: textField, boardError: numberField }),
});

const infoReaders = createInfoReaders('nerd', buildNerdReading);

/** A pause and a latched fault show only on the dashboard route of 1.1 and later. */
async function readMiner(connection: MinerConnection): Promise<MinerReading> {
  const reading = await infoReaders.readMiner(connection);
  if (reading.hashrateHs !== 0 || !isVersionAtLeast(reading.firmware, [1, 1])) return reading;

  const reply = await connection.sendHttpRequest({ path: '/api/v2/dashboard' });
  const { miningState, boardError } = dashboardSchema.parse(parseObjectReply(reply) ?? {}).system;
  return {
    ...reading,
    isPaused: reading.isPaused || miningState === 'paused' || miningState === 'pausing',
    fault: FAULTS_BY_BOARD_ERROR.get(boardError) ?? null,
  };
}

export const nerdDriver: MinerDriver = {
  ...AXEOS_DRIVER_DEFAULTS,
  id: 'nerd',
  name: 'NerdOS',
  matchFingerprint: infoReaders.matchFingerprint,
  readMiner,
  readHistory: readNerdHistory,
  control: nerdControl,
};
