import { EMPTY_READING, type MinerReading } from '../../domain/reading';
import { sumNonNull } from '../../utils/numbers';
import type { MinerConnection } from '../driver';
import { MinerError } from '../minerError';
import { cacheSlowRead, cacheWhileHashing } from '../session';
import { identifyFirmware, type FirmwareId, type FirmwareIdentity } from './identity';
import { findBestPoolShare, getPoolFields, readPools } from './pools';
import { getFirstRow, getRows, readOptionalCommand, type RpcRow } from './rpc';
import { parseHashrateHs, parseSummary, type SummaryFields } from './summary';

/** What every firmware's poll begins with. */
export interface Poll {
  connection: MinerConnection;
  identity: FirmwareIdentity;
  summaryRow: RpcRow;
  summary: SummaryFields;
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
  // Without a usable summary, a fresh `version` decides whether the device still speaks this API.
  const identity = await (summary.uptimeS === null ? identifyFirmware : readCachedIdentity)(
    connection,
  );
  if (identity.firmwareId !== firmwareId) {
    throw new MinerError(
      'invalid_reply',
      `host=${connection.host} runs firmware=${identity.firmwareId}, expected=${firmwareId}`,
    );
  }
  return { connection, identity, summaryRow, summary };
}

/** Lays a firmware's own `fields` over the identity and the summary, and adds the pool state. */
export async function finishPoll(poll: Poll, fields: Partial<MinerReading>): Promise<MinerReading> {
  const { model, firmware, hardwareId } = poll.identity;
  const reading = { ...EMPTY_READING, model, firmware, hardwareId, ...poll.summary, ...fields };
  const hashrateHs = reading.isPaused ? 0 : reading.hashrateHs;
  const pools = await readPollPools(poll.connection, hashrateHs);
  const bestShare = reading.bestShare ?? findBestPoolShare(pools);
  return { ...reading, ...getPoolFields(pools), hashrateHs, bestShare };
}

export async function readBoardRows(connection: MinerConnection): Promise<RpcRow[]> {
  return getRows(await readOptionalCommand(connection, 'devs'), 'DEVS');
}

export function sumBoardHashrates(boardRows: RpcRow[]): number | null {
  return sumNonNull(boardRows.map((row) => parseHashrateHs(row)));
}
