import type { MinerReading } from '../../../domain/reading';
import { findMaximum, scaleNullable, sumNonNull } from '../../../utils/numbers';
import type { MinerConnection } from '../../driver';
import {
  parseNonNegative,
  parseNumber,
  parsePercent,
  parsePositive,
  parseTemperatureC,
  parseText,
} from '../../replyFields';
import { getAntminerCoin } from '../coin';
import type { Poll } from '../poll';
import { getRows, readOptionalCommand, type RpcRow } from '../rpc';
import { parseHashrateHs } from '../summary';
import { parseLabelledRateHs, resolveGhsUnitHs } from './hashrateUnit';

/** Indexes have gaps: an S9 uses 6 to 8. */
const MAX_KEY_INDEX = 16;
/** `Mode` of a sleeping 17-series model. An S19 keeps `Mode` 2 in its sleep. */
const SLEEP_MODE = 254;
/** In "1--2-21", a dash at the start or after another dash is a minus sign. */
const LIST_SEPARATOR_PATTERN = /\b-/;

function listIndexedKeys(...prefixes: string[]): string[] {
  return prefixes.flatMap((prefix) =>
    Array.from({ length: MAX_KEY_INDEX }, (_, index) => `${prefix}${index + 1}`),
  );
}

// `temp_max` is unusable: it is the board maximum on an S9, and 0 on an S19. The board sensors
// (`tempN`, `temp_pcbN`) count too, because a hydro model's chip keys hold water temperatures or 0.
const TEMPERATURE_KEYS = listIndexedKeys(
  ...['temp2_', 'temp3_', 'temp_chip', 'temp_in_chip_', 'temp_out_chip_', 'temp', 'temp_pcb'],
);
const FAN_KEYS = listIndexedKeys('fan');
const FREQUENCY_KEYS = ['frequency', ...listIndexedKeys('frequency', 'freq')];
const BOARD_POWER_KEYS = listIndexedKeys('chain_consumption');

/** Skips the unused indexes, which are absent or 0. */
function pickValues(row: RpcRow, keys: string[]): unknown[] {
  const values: unknown[] = [];
  for (const key of keys) if (row[key]) values.push(row[key]);
  return values;
}

function parseHottestSensorC(value: unknown): number | null {
  if (typeof value !== 'string') return parseTemperatureC(value);
  if (value === '0-0-0-0') return null;
  return findMaximum(value.split(LIST_SEPARATOR_PATTERN).map(parseTemperatureC));
}

function parsePowerW(row: RpcRow): number | null {
  // Hiveon's `chain_power` has no "W", and is not in watts.
  const labelledWatts = /^([\d.]+) ?W$/.exec(parseText(row.chain_power) ?? '')?.[1];
  return (
    parsePositive(row.total_power) ??
    parsePositive(labelledWatts) ??
    sumNonNull(pickValues(row, BOARD_POWER_KEYS).map(parsePositive))
  );
}

/** The first row of `stats` names the model; the values are in the row that has a hashrate. */
export async function readStatsRow(connection: MinerConnection): Promise<RpcRow> {
  const rows = getRows(await readOptionalCommand(connection, 'stats'), 'STATS');
  return rows.find((row) => 'GHS 5s' in row) ?? rows[1] ?? {};
}

/** The values of Antminer stock, and of the firmware that imitates its `stats`. */
export async function readAntminerFields({ connection, identity, summary, summaryRow }: Poll) {
  const row = await readStatsRow(connection);
  const isEquihashRow = parseText(row.ID)?.startsWith('ZCASH') ?? false;
  const coin = isEquihashRow ? 'ZEC' : getAntminerCoin(identity.model);
  const unitHs = resolveGhsUnitHs(coin, identity.model, [summaryRow, row]);
  const hashrateHs =
    parseLabelledRateHs(summaryRow['RT HASHRATE']) ??
    parseHashrateHs(summaryRow, unitHs) ??
    parseHashrateHs(row, unitHs);
  // Outside SHA-256 the unit is inferred from the hashrate, so a hashrate of 0 gives none.
  const isUnitKnown = coin === 'BTC' || Boolean(hashrateHs);
  const idealRateHs = isUnitKnown
    ? scaleNullable(parsePositive(row.total_rateideal), unitHs)
    : null;

  return {
    coin,
    hashrateHs,
    expectedHashrateHs: parseLabelledRateHs(summaryRow['THEORY HASHRATE']) || idealRateHs,
    uptimeS: summary.uptimeS ?? parseNonNegative(row.Elapsed),
    tempC: findMaximum(pickValues(row, TEMPERATURE_KEYS).map(parseHottestSensorC)),
    powerW: parsePowerW(row),
    freqMHz: pickValues(row, FREQUENCY_KEYS).map(parsePositive).find(Boolean) ?? null,
    fanRpm: findMaximum(pickValues(row, FAN_KEYS).map(parsePositive)),
    fanPct: parsePercent(row.fan_pwm),
    isPaused: parseNumber(row.Mode) === SLEEP_MODE,
  } satisfies Partial<MinerReading>;
}
