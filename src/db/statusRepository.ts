import { z } from 'zod';

import { CAPABILITIES, COINS } from '../domain/miner';
import { DEVICE_FAULTS, type MinerReading } from '../domain/reading';
import { FAILURE_REASONS, MINER_STATES, STUCK_REASONS, type MinerStatus } from '../domain/status';
import { defineMinerStateTable } from './jsonRows';

const optionalNumber = z.number().nullable();
const optionalText = z.string().nullable();
const optionalFlag = z.boolean().nullable();

const readingSchema: z.ZodType<MinerReading> = z.object({
  hardwareId: optionalText,
  model: optionalText,
  hostname: optionalText,
  firmware: optionalText,
  coin: z.enum(COINS).nullable(),
  capabilities: z.array(z.enum(CAPABILITIES)),
  hashrateHs: optionalNumber,
  expectedHashrateHs: optionalNumber,
  tempC: optionalNumber,
  regulatorTempC: optionalNumber,
  powerW: optionalNumber,
  uptimeS: optionalNumber,
  bestShare: optionalNumber,
  sessionBestShare: optionalNumber,
  bestShareResolution: z.number(),
  sharesAccepted: optionalNumber,
  sharesRejected: optionalNumber,
  poolUrl: optionalText,
  poolWorker: optionalText,
  isPoolConnected: optionalFlag,
  isOnFallbackPool: optionalFlag,
  isPaused: z.boolean(),
  fault: z.enum(DEVICE_FAULTS).nullable(),
  workMode: optionalText,
  freqMHz: optionalNumber,
  voltageMv: optionalNumber,
  fanPct: optionalNumber,
  fanRpm: optionalNumber,
  wifiRssiDbm: optionalNumber,
  blockCount: optionalNumber,
  blockHeight: optionalNumber,
  networkDifficulty: optionalNumber,
});

const statusSchema: z.ZodType<MinerStatus> = z.object({
  state: z.enum(MINER_STATES),
  stateSinceAt: optionalNumber,
  reading: readingSchema.nullable(),
  lastSeenAt: optionalNumber,
  consecutiveFailures: z.number(),
  failureReason: z.enum(FAILURE_REASONS).nullable(),
  stuckReason: z.enum(STUCK_REASONS).nullable(),
  rebootedAt: optionalNumber,
  tracker: z.object({
    periodId: optionalText,
    unresponsiveSinceAt: optionalNumber,
    firstFailedRunAt: optionalNumber,
    zeroHashratePollCount: z.number(),
    startingSinceAt: optionalNumber,
    interruptedAt: optionalNumber,
    unchangedUptimePollCount: z.number(),
    uptimeChangedAt: optionalNumber,
    readingChangedAt: optionalNumber,
  }),
});

export const statusTable = defineMinerStateTable('miner_statuses', statusSchema);
