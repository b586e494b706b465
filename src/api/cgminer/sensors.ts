import { findMaximum } from '../../utils/numbers';
import type { MinerConnection } from '../driver';
import { parseNonNegative, parsePercent, parseTemperatureC } from '../replyFields';
import { getRows, readOptionalCommand } from './rpc';

// The commands `temps` and `fans`, which Braiins OS and LuxOS share.

const INDEX_KEYS = ['ID', 'TEMP'];

/** The hottest chip sensor. Where every one is absent or reads 0, the hottest board sensor. */
export async function readHottestSensorC(connection: MinerConnection): Promise<number | null> {
  const rows = getRows(await readOptionalCommand(connection, 'temps'), 'TEMPS');
  const sensors = rows
    .flatMap((row) => Object.entries(row))
    .filter(([key]) => !INDEX_KEYS.includes(key));
  const findHottestC = (entries: typeof sensors) =>
    findMaximum(entries.map(([, value]) => parseTemperatureC(value)));
  return findHottestC(sensors.filter(([key]) => key.includes('Chip'))) ?? findHottestC(sensors);
}

export async function readFanFields(connection: MinerConnection) {
  const rows = getRows(await readOptionalCommand(connection, 'fans'), 'FANS');
  return {
    fanRpm: findMaximum(rows.map((row) => parseNonNegative(row.RPM))),
    fanPct: findMaximum(rows.map((row) => parsePercent(row.Speed))),
  };
}
