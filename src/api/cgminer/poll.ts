import { SECOND_MS } from '../../constants/time';
import { EMPTY_READING, type MinerReading } from '../../domain/reading';
import { sumKnown } from '../../utils/numbers';
import type { DriverSession, MinerConnection } from '../driver';
import { MinerError } from '../minerError';
import { cacheSlowRead, createSessionValue } from '../session';
import { identifyFirmware, type FirmwareId, type FirmwareIdentity } from './identity';
import { findBestPoolShare, getPoolFields, readPools } from './pools';
import { getFirstRow, getRows, readOptionalCommand, type RpcRow } from './rpc';
import { parseHashrateHs, parseSummary, type SummaryFields } from './summary';

/** Above the steps of about 6 s in which `Elapsed` advances, plus a request's timeout. */
const START_TIME_TOLERANCE_MS = 20 * SECOND_MS;

/** What every firmware's poll begins with. */
export interface Poll {
  connection: MinerConnection;
  /** For cached reads: its session ends when the mining process restarts. */
  cachingConnection: MinerConnection;
  identity: FirmwareIdentity;
  summaryRow: RpcRow;
  summary: SummaryFields;
}

const processSession = createSessionValue<{ startedAt: number; session: DriverSession }>();

/**
 * A jump in the uptime means a restart, or another device at this address. Either one makes the
 * cached MAC address, firmware and pools invalid.
 */
function getProcessSession(connection: MinerConnection, uptimeS: number | null): DriverSession {
  if (uptimeS === null) return {};
  const startedAt = connection.clock.getTimeMs() - uptimeS * SECOND_MS;
  const known = processSession.get(connection);
  const isSameProcess = known && Math.abs(known.startedAt - startedAt) < START_TIME_TOLERANCE_MS;
  const session = isSameProcess ? known.session : {};
  processSession.set(connection, { startedAt, session });
  return session;
}

/** For the values that explain a hashrate of 0, which must then be fresh. */
export function cacheWhileHashing<Value>(
  readValue: (connection: MinerConnection) => Promise<Value>,
): (poll: Poll, hashrateHs: number | null) => Promise<Value> {
  const readCachedValue = cacheSlowRead(readValue);
  return (poll, hashrateHs) =>
    hashrateHs ? readCachedValue(poll.cachingConnection) : readValue(poll.connection);
}

const readCachedIdentity = cacheSlowRead(identifyFirmware);
const readPollPools = cacheWhileHashing(readPools);

/** Throws `invalid_reply` when the device now runs another firmware than `firmwareId`. */
export async function startPoll(
  connection: MinerConnection,
  firmwareId: FirmwareId,
): Promise<Poll> {
  const summaryRow = getFirstRow(await readOptionalCommand(connection, 'summary'), 'SUMMARY');
  const summary = parseSummary(summaryRow);
  const session = getProcessSession(connection, summary.uptimeS);
  const cachingConnection = { ...connection, session };
  const identity = await readCachedIdentity(cachingConnection);
  if (identity.firmwareId !== firmwareId) {
    throw new MinerError(
      'invalid_reply',
      `host=${connection.host} runs firmware=${identity.firmwareId}, expected=${firmwareId}`,
    );
  }
  return { connection, cachingConnection, identity, summaryRow, summary };
}

/** Lays a firmware's own `fields` over the identity and the summary, and adds the pool state. */
export async function finishPoll(poll: Poll, fields: Partial<MinerReading>): Promise<MinerReading> {
  const { model, firmware, hardwareId } = poll.identity;
  const reading = { ...EMPTY_READING, model, firmware, hardwareId, ...poll.summary, ...fields };
  const hashrateHs = reading.isPaused ? 0 : reading.hashrateHs;
  const pools = await readPollPools(poll, hashrateHs);
  const bestShare = reading.bestShare ?? findBestPoolShare(pools);
  return { ...reading, ...getPoolFields(pools), hashrateHs, bestShare };
}

export async function readBoardRows(connection: MinerConnection): Promise<RpcRow[]> {
  return getRows(await readOptionalCommand(connection, 'devs'), 'DEVS');
}

export function sumBoardHashrates(boardRows: RpcRow[]): number | null {
  return sumKnown(boardRows.map((row) => parseHashrateHs(row)));
}
