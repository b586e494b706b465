import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { writePolledSamples, type MinerSample } from '../../src/db/historyRepository';
import type { Miner } from '../../src/domain/miner';
import type { MinerReading } from '../../src/domain/reading';
import type { Services } from '../../src/services/createServices';
import { scaleNullable } from '../../src/utils/numbers';
import { hashToUnitInterval } from '../simulators/seededRandom';

const YEAR_MS = 365 * DAY_MS;

/** `[from, to]` as time before the present. */
type AgeRange = readonly [number, number];

/** The app was open. */
const SESSIONS: AgeRange[] = [
  [34 * MINUTE_MS, 0],
  [3.3 * HOUR_MS, 3 * HOUR_MS],
  [20.4 * HOUR_MS, 20 * HOUR_MS],
];
/** The phone was away from home. */
const ABSENCES: AgeRange[] = [
  [12 * HOUR_MS, 8.5 * HOUR_MS],
  [4.4 * DAY_MS, 3.7 * DAY_MS],
  [19 * DAY_MS, 16 * DAY_MS],
  [170 * DAY_MS, 152 * DAY_MS],
];
/** The miner with the highest power ran in a low work mode. */
const LOW_MODE_PERIODS: AgeRange[] = [
  [18 * HOUR_MS, 14.5 * HOUR_MS],
  [5.8 * DAY_MS, 5.2 * DAY_MS],
  [11 * DAY_MS, 9 * DAY_MS],
  [235 * DAY_MS, 120 * DAY_MS],
];
const LOW_MODE_LOAD = 0.62;

function isWithin(ranges: AgeRange[], ageMs: number): boolean {
  return ranges.some(([fromAgeMs, toAgeMs]) => ageMs <= fromAgeMs && ageMs >= toAgeMs);
}

/** Background runs are thinned with age to about one per bucket of the range that shows them. */
function getMeanIntervalMs(ageMs: number): number {
  if (ageMs < DAY_MS) return 18 * MINUTE_MS;
  if (ageMs < 7 * DAY_MS) return HOUR_MS;
  return ageMs < 30 * DAY_MS ? 3 * HOUR_MS : DAY_MS;
}

/** The age of each poll, oldest first. */
function listPollAges(): number[] {
  const ages: number[] = [];
  for (let ageMs = 20 * SECOND_MS; ageMs < YEAR_MS;) {
    if (!isWithin(ABSENCES, ageMs)) ages.push(ageMs);
    const jitter = 0.85 + 0.3 * hashToUnitInterval(ages.length);
    ageMs += isWithin(SESSIONS, ageMs) ? 15 * SECOND_MS : getMeanIntervalMs(ageMs) * jitter;
  }
  return ages.reverse();
}

function createValues(reading: MinerReading, seed: number, ageMs: number, load: number) {
  const getNoise = (channel: number) =>
    2 * hashToUnitInterval(seed, channel, Math.round(ageMs)) - 1;
  const getWave = (periodMs: number) => Math.sin((2 * Math.PI * ageMs) / periodMs + seed);
  const summerC = 3 * (1 - Math.cos((2 * Math.PI * ageMs) / YEAR_MS));
  const dailyC = ageMs < 30 * DAY_MS ? 1.2 * getWave(DAY_MS) : 0;
  // An older sample stands for the mean of many, which varies less.
  const noiseWeight = Math.min(1, Math.max(0.2, (DAY_MS / ageMs) ** 0.4));
  const hashrateFactor =
    load * (1 + noiseWeight * (0.025 * getNoise(1) + 0.015 * getWave(11 * MINUTE_MS)));
  return {
    hashrateHs: scaleNullable(reading.hashrateHs, hashrateFactor),
    tempC:
      reading.tempC === null
        ? null
        : reading.tempC + summerC + dailyC + 0.6 * noiseWeight * getNoise(2) - 20 * (1 - load),
    powerW: scaleNullable(reading.powerW, load),
  };
}

/** Stores a year of samples around each miner's current reading, spaced as on a real phone. */
export async function seedHistory(services: Services, miners: Miner[]): Promise<void> {
  const now = services.platform.clock.getTimeMs();
  const fleet = miners.flatMap(({ id }) => {
    const { reading } = services.polling.getStatus(id);
    return reading ? [{ minerId: id, reading }] : [];
  });
  const maxPowerW = Math.max(...fleet.map(({ reading }) => reading.powerW ?? 0));

  const samples = listPollAges().flatMap((ageMs) =>
    fleet.map(({ minerId, reading }, index): MinerSample => {
      const isInLowMode = reading.powerW === maxPowerW && isWithin(LOW_MODE_PERIODS, ageMs);
      const values = createValues(reading, index, ageMs, isInLowMode ? LOW_MODE_LOAD : 1);
      return { minerId, sampledAt: now - ageMs + index * 40, ...values };
    }),
  );
  await services.database.runTransaction((transaction) => writePolledSamples(transaction, samples));
  await services.history.reloadHistory();
}
