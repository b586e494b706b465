import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { Sample } from '../../domain/reading';
import { findMaximum, scaleNullable } from '../../utils/numbers';
import type { HttpRequest, MinerConnection } from '../driver';
import { parseObjectReply } from '../httpJson';
import {
  flagField,
  listField,
  nonNegativeField,
  numberField,
  objectField,
  parseNonNegative,
  parseTemperatureC,
  positiveField,
  textField,
} from '../replyFields';
import { HS_PER_GHS } from '../units';
import { sendBitaxeRequest } from './bitaxeAuth';
import { INFO_REQUEST, type JsonObject } from './systemInfo';

/** A reply holds up to about 250 kB, which an ESP32 sends slowly. */
const HISTORY_TIMEOUT_MS = 10 * SECOND_MS;

const BITAXE_REQUEST: HttpRequest = {
  path: '/api/system/statistics?columns=hashrate,asicTemp,asicTemp2,power',
  timeoutMs: HISTORY_TIMEOUT_MS,
};
const NMAXE_REQUEST: HttpRequest = {
  path: '/api/dashboard/chart/history?interval=10',
  timeoutMs: HISTORY_TIMEOUT_MS,
};

/** 960 samples of 5 s, within the firmware's limit for one reply. */
const NERD_WINDOW_MS = 80 * MINUTE_MS;
const NERD_ROW_LIMIT = 1000;
/** Covers 12 hours. */
const NERD_MAX_WINDOW_COUNT = 9;
const NERD_VALUE_SCALE = 0.01;

const tableSchema = z.object({
  currentTimestamp: positiveField,
  timestamp: positiveField,
  labels: listField(textField),
  statistics: listField(z.unknown()),
});

const nerdHistorySchema = z.object({
  uptimeSeconds: nonNegativeField,
  history: objectField({
    hasMore: flagField,
    timestamps: listField(nonNegativeField),
    hashrate_1m: listField(nonNegativeField),
    asicTemp: listField(numberField),
  }),
});

/** Returns the samples within the period, oldest first and at most one per minute. */
function selectSamples(samples: Sample[], sinceAt: number, now: number): Sample[] {
  const getMinute = (sample: Sample) => Math.floor(sample.sampledAt / MINUTE_MS);
  return samples
    .filter(({ sampledAt }) => sampledAt >= sinceAt && sampledAt <= now)
    .sort((left, right) => left.sampledAt - right.sampledAt)
    .filter((sample, index, sorted) => {
      const previous = sorted[index - 1];
      return !previous || getMinute(previous) !== getMinute(sample);
    });
}

/** Column order and labels differ by version. Times count back from the device's own clock. */
function parseTable(json: JsonObject | null, sinceAt: number, now: number): Sample[] {
  const { labels, statistics, ...table } = tableSchema.parse(json ?? {});
  const deviceNow = table.currentTimestamp ?? table.timestamp;
  const findColumn = (...names: string[]) =>
    labels.findIndex((label) => names.includes(label ?? ''));
  const timeIndex = findColumn('timestamp', 'epoch');
  const hashrateIndex = findColumn('hashrate', 'hashRate');
  const tempIndexes = [findColumn('asicTemp', 'temp'), findColumn('asicTemp2')];
  const powerIndex = findColumn('power', 'Pbus');

  const rows: unknown[][] = statistics.filter(Array.isArray);
  const samples = rows.flatMap((row) => {
    const deviceTime = parseNonNegative(row[timeIndex]);
    if (deviceNow === null || deviceTime === null) return [];
    return {
      sampledAt: Math.round(now - (deviceNow - deviceTime)),
      hashrateHs: scaleNullable(parseNonNegative(row[hashrateIndex]), HS_PER_GHS),
      tempC: findMaximum(tempIndexes.map((index) => parseTemperatureC(row[index]))),
      powerW: parseNonNegative(row[powerIndex]),
    };
  });
  return selectSamples(samples, sinceAt, now);
}

/** Empty unless the owner has enabled statistics on the device. */
export async function readBitaxeHistory(
  connection: MinerConnection,
  sinceAt: number,
): Promise<Sample[]> {
  const reply = await sendBitaxeRequest(connection, BITAXE_REQUEST);
  return parseTable(parseObjectReply(reply), sinceAt, connection.clock.getTimeMs());
}

/** Empty on 2.x, which lacks the route. */
export async function readNmaxeHistory(
  connection: MinerConnection,
  sinceAt: number,
): Promise<Sample[]> {
  const reply = await connection.sendHttpRequest(NMAXE_REQUEST);
  return parseTable(parseObjectReply(reply), sinceAt, connection.clock.getTimeMs());
}

async function readNerdWindow(connection: MinerConnection, startAt: number, endAt: number) {
  const now = connection.clock.getTimeMs();
  const query = `ts=${startAt}&cur=${now}&limit=${NERD_ROW_LIMIT}&history_span=${endAt - startAt}`;
  const request = { path: `${INFO_REQUEST.path}?${query}`, timeoutMs: HISTORY_TIMEOUT_MS };
  const json = parseObjectReply(await connection.sendHttpRequest(request));
  const { uptimeSeconds, history } = nerdHistorySchema.parse(json ?? {});
  // Firmware without `hasMore` has an older format.
  if (history.hasMore === null) return { samples: [], hasOlderSamples: false };

  const samples = history.timestamps.flatMap((offsetMs, index) => {
    if (offsetMs === null) return [];
    return {
      sampledAt: Math.round(startAt + offsetMs),
      hashrateHs: scaleNullable(history.hashrate_1m[index], NERD_VALUE_SCALE * HS_PER_GHS),
      tempC: parseTemperatureC(scaleNullable(history.asicTemp[index], NERD_VALUE_SCALE)),
      powerW: null,
    };
  });
  // The log is in RAM, so it begins at the last boot.
  return { samples, hasOlderSamples: now - (uptimeSeconds ?? 0) * SECOND_MS < startAt };
}

/** Reads backwards from the present, so that a long gap keeps its newest part. */
export async function readNerdHistory(
  connection: MinerConnection,
  sinceAt: number,
): Promise<Sample[]> {
  const now = connection.clock.getTimeMs();
  const oldestAt = Math.max(Math.floor(sinceAt), now - NERD_MAX_WINDOW_COUNT * NERD_WINDOW_MS);
  const windows: Sample[][] = [];
  for (let endAt = now; endAt > oldestAt; endAt -= NERD_WINDOW_MS) {
    const startAt = Math.max(oldestAt, endAt - NERD_WINDOW_MS);
    const { samples, hasOlderSamples } = await readNerdWindow(connection, startAt, endAt);
    windows.push(samples);
    if (!hasOlderSamples) break;
  }
  return selectSamples(windows.flat(), sinceAt, now);
}
