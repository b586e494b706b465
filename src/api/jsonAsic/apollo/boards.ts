import type { z } from 'zod';

import { MINUTE_MS } from '../../../constants/time';
import type { Capability } from '../../../domain/miner';
import type { MinerConnection } from '../../driver';
import { createInvalidReplyError } from '../../invalidReply';
import {
  isRecord,
  listField,
  nonNegativeField,
  objectField,
  parseText,
  positiveField,
  temperatureField,
  textField,
} from '../../replyFields';
import { createSessionValue } from '../../session';
import { runQuery, selectData } from './graphql';

// One unknown field fails the whole query, so this has no field that depends on the version.
const BOARDS_QUERY =
  '{Miner{online{result{online{status}}} stats{result{stats{uuid version date versions{miner} ' +
  'master{upTime boardsW intervals{int_30{bySol}}} temperature{max} ' +
  'slots{int_0{ghs temperature}} fans{int_0{rpm}} ' +
  'pool{host port userName intervals{int_0{sharesAccepted sharesRejected}}}}}}}}';

export const APOLLO_III = 'Apollo III';
/** Newest first: older USB hashboards appear as further entries of a newer host. */
const MODELS = [
  { version: 'v3', name: APOLLO_III },
  { version: 'v2', name: 'Apollo II' },
  { version: 'v1', name: 'Apollo BTC' },
];
const MAX_STATS_AGE_MS = MINUTE_MS;

const boardSchema = objectField({
  uuid: textField,
  version: textField,
  date: textField,
  versions: objectField({ miner: textField }),
  master: objectField({
    upTime: nonNegativeField,
    boardsW: nonNegativeField,
    intervals: objectField({ int_30: objectField({ bySol: nonNegativeField }) }),
  }),
  temperature: objectField({ max: temperatureField }),
  slots: objectField({
    int_0: objectField({ ghs: nonNegativeField, temperature: temperatureField }),
  }),
  fans: objectField({ int_0: objectField({ rpm: listField(nonNegativeField) }) }),
  pool: objectField({
    host: textField,
    port: positiveField,
    userName: textField,
    intervals: objectField({
      int_0: objectField({ sharesAccepted: nonNegativeField, sharesRejected: nonNegativeField }),
    }),
  }),
});
const boardsSchema = listField(boardSchema);

export type Board = z.infer<typeof boardSchema>;

/** `processStatus` is `online`, `offline`, `pending` or `error`. */
export async function readBoards(connection: MinerConnection) {
  const json = await runQuery(connection, BOARDS_QUERY);
  const result = selectData(json, 'Miner.stats.result');
  if (!isRecord(result)) throw createInvalidReplyError(connection, 'Miner.stats.result');
  return {
    boards: boardsSchema.parse(result.stats),
    processStatus: parseText(selectData(json, 'Miner.online.result.online.status')),
  };
}

export function getModel(boards: Board[]): string | null {
  const model = MODELS.find(({ version }) => boards.some((board) => board.version === version));
  return model?.name ?? null;
}

export function getCapabilities(model: string | null): Capability[] {
  const capabilities: Capability[] = ['pool', 'workMode', 'reboot'];
  return model === APOLLO_III ? [...capabilities, 'fan'] : capabilities;
}

/** When each board's current `date` was first seen. */
const firstSeenTimes = createSessionValue<Map<string, number>>();

/**
 * A stopped board keeps its last values, so a board counts only while its `date` advances. The
 * date is not compared with the phone's clock, which can differ from the device's.
 */
export function filterLiveBoards(connection: MinerConnection, boards: Board[]): Board[] {
  const now = connection.clock.getTimeMs();
  const previousTimes = firstSeenTimes.get(connection);
  const currentTimes = new Map<string, number>();
  firstSeenTimes.set(connection, currentTimes);

  return boards.filter(({ uuid, date }) => {
    if (date === null) return true;
    const key = `${uuid ?? ''} ${date}`;
    const firstSeenAt = previousTimes?.get(key) ?? now;
    currentTimes.set(key, firstSeenAt);
    return now - firstSeenAt < MAX_STATS_AGE_MS;
  });
}
