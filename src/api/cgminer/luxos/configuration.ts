import { z } from 'zod';

import type { Capability } from '../../../domain/miner';
import type { WorkModeLevel, WorkModeOption } from '../../../domain/minerSettings';
import type { MinerConnection } from '../../driver';
import { macAddressField, numberField, positiveField, textField } from '../../replyFields';
import { getFirstRow, getRows, readOptionalCommand } from '../rpc';

export const CAPABILITIES: Capability[] = [
  'pool',
  'workMode',
  'frequency',
  'fan',
  'identify',
  'reboot',
  'pause',
];

/** A step is 25 MHz from the factory profile. Four steps down save about a fifth of the power. */
const LEVELS_BY_STEP = new Map<number | null, WorkModeLevel>([
  [-4, 'eco'],
  [0, 'default'],
]);

const configSchema = z.object({
  MACAddr: macAddressField,
  Hostname: textField,
  Profile: textField,
  CurtailMode: textField,
});
const profileSchema = z.object({
  'Profile Name': textField,
  Frequency: positiveField,
  Step: numberField,
});

export async function readConfig(connection: MinerConnection) {
  return configSchema.parse(getFirstRow(await readOptionalCommand(connection, 'config'), 'CONFIG'));
}

/** Leaves out a profile whose name has a comma, which `profileset` cannot carry. */
export async function readProfiles(connection: MinerConnection): Promise<WorkModeOption[]> {
  return getRows(await readOptionalCommand(connection, 'profiles'), 'PROFILES').flatMap((row) => {
    const { 'Profile Name': id, Frequency: freqMHz, Step: step } = profileSchema.parse(row);
    if (id === null || id.includes(',')) return [];
    return { id, level: LEVELS_BY_STEP.get(step) ?? null, freqMHz: freqMHz ?? undefined };
  });
}
