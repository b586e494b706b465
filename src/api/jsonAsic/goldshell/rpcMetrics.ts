import { MINUTE_MS } from '../../../constants/time';
import type { MinerReading } from '../../../domain/reading';
import { isWithinWindow } from '../../../domain/timeWindow';
import { findMaximum, scaleNullable, sumNonNull } from '../../../utils/numbers';
import { getPoolFields, readPools } from '../../cgminer/pools';
import { getFirstRow, getRows, readOptionalCommand, type RpcReply } from '../../cgminer/rpc';
import { parseSummary } from '../../cgminer/summary';
import type { MinerConnection } from '../../driver';
import { isMinerError } from '../../minerError';
import {
  listField,
  nonNegativeField,
  objectField,
  parseNonNegative,
  positiveField,
  temperatureField,
} from '../../replyFields';
import { cacheWhileHashing, createSessionValue } from '../../session';
import { HS_PER_MHS } from '../../units';

const HASHRATE_KEY = 'MHS 20s';
const PORT_RECHECK_INTERVAL_MS = MINUTE_MS;

const boardsSchema = listField(
  objectField({
    [HASHRATE_KEY]: nonNegativeField,
    'Device Elapsed': nonNegativeField,
    Accepted: nonNegativeField,
    Rejected: nonNegativeField,
    // Two chip sensors and the board sensor, which reads -150 without a board.
    'tstemp-0': temperatureField,
    'tstemp-1': temperatureField,
    'tstemp-2': temperatureField,
    clock: positiveField,
    fan0: nonNegativeField,
    fan1: nonNegativeField,
  }),
);

const portState = createSessionValue<{ isOpen: boolean; checkedAt: number }>();

/**
 * Null while TCP 4028 is closed or filtered. A timeout on a port that has answered in this session
 * is a device that stopped responding, and fails the poll.
 */
async function readDevsReply(connection: MinerConnection): Promise<RpcReply | null> {
  const now = connection.clock.getTimeMs();
  const state = portState.get(connection);
  if (state && !state.isOpen && isWithinWindow(state.checkedAt, PORT_RECHECK_INTERVAL_MS, now)) {
    return null;
  }
  const reply = await readOptionalCommand(connection, 'devs').catch((error: unknown) => {
    const isFiltered = isMinerError(error, 'timeout') && !state?.isOpen;
    if (isFiltered || isMinerError(error, 'unreachable')) return null;
    throw error;
  });
  const isOpen = reply?.isSuccess === true;
  portState.set(connection, { isOpen, checkedAt: now });
  return isOpen ? reply : null;
}

const readPoolValues = cacheWhileHashing(async (connection) =>
  getPoolFields(await readPools(connection)),
);

/** Null when the port gives no board list. Needs no credential. */
export async function readRpcMetrics(
  connection: MinerConnection,
): Promise<Partial<MinerReading> | null> {
  const devsReply = await readDevsReply(connection);
  if (!devsReply) return null;
  const boards = boardsSchema.parse(getRows(devsReply, 'DEVS'));
  const listValues = (key: keyof (typeof boards)[number]) => boards.map((board) => board[key]);

  const summaryRow = getFirstRow(await readOptionalCommand(connection, 'summary'), 'SUMMARY');
  const summary = parseSummary(summaryRow);
  const hashrateHs = scaleNullable(
    parseNonNegative(summaryRow[HASHRATE_KEY]) ?? sumNonNull(listValues(HASHRATE_KEY)),
    HS_PER_MHS,
  );

  return {
    ...summary,
    ...(await readPoolValues(connection, hashrateHs)),
    hashrateHs,
    uptimeS: summary.uptimeS ?? findMaximum(listValues('Device Elapsed')),
    sharesAccepted: summary.sharesAccepted ?? sumNonNull(listValues('Accepted')),
    sharesRejected: summary.sharesRejected ?? sumNonNull(listValues('Rejected')),
    tempC:
      findMaximum([...listValues('tstemp-0'), ...listValues('tstemp-1')]) ??
      findMaximum(listValues('tstemp-2')),
    freqMHz: findMaximum(listValues('clock')),
    fanRpm: findMaximum([...listValues('fan0'), ...listValues('fan1')]),
  };
}
