import { normalizePoolUrl } from '../../../domain/poolUrl';
import { EMPTY_READING, type MinerReading } from '../../../domain/reading';
import { findMaximum, scaleNullable, sumNonNull } from '../../../utils/numbers';
import type { MinerConnection, MinerDriver } from '../../driver';
import { readWithStoredCredential } from '../../httpAuth';
import { parseJson, probeJson } from '../../httpJson';
import {
  listField,
  objectField,
  parseFlag,
  parseShareDifficulty,
  textField,
} from '../../replyFields';
import { cacheSlowRead } from '../../session';
import { HS_PER_GHS } from '../../units';
import { filterLiveBoards, getCapabilities, getModel, readBoards, type Board } from './boards';
import { apolloControl } from './control';
import { buildQueryRequest, selectData, sendWithToken } from './graphql';

const AUTH_STATUS_REQUEST = buildQueryRequest('{Auth{status{result{status}}}}');
const BEST_SHARE_REQUEST = buildQueryRequest('{Miner{stats{result{ckpool{pool{bestshare}}}}}}');
/** Only Web OS 2.1.1 to 2.1.3 have this field, so it needs a request of its own. */
const BLOCK_FLAG_REQUEST = buildQueryRequest('{Miner{stats{result{ckpool{blockFound}}}}}');
const SOLO_POOL_PATH = 'Miner.stats.result.ckpool';
const MINER_SERVICE_REQUEST = buildQueryRequest(
  '{Services{stats(input:{serviceName:"miner"}){result{data{requestedStatus}}}}}',
);

const servicesSchema = listField(objectField({ requestedStatus: textField }));

/** Both values exist only while the built-in solo pool is on. */
const readSoloPoolValues = cacheSlowRead(async (connection) => {
  const shareReply = await probeJson(connection, BEST_SHARE_REQUEST);
  const blockReply = await probeJson(connection, BLOCK_FLAG_REQUEST);
  const bestShare = parseShareDifficulty(
    selectData(shareReply, `${SOLO_POOL_PATH}.pool.bestshare`),
  );
  const isBlockFound = parseFlag(selectData(blockReply, `${SOLO_POOL_PATH}.blockFound`));
  return {
    bestShare: bestShare?.value ?? null,
    blockCount: isBlockFound === null ? null : Number(isBlockFound),
  };
});

/** A process that its owner stopped and one that hangs are both `offline`. */
async function readIsStoppedByOwner(connection: MinerConnection): Promise<boolean> {
  const reply = await sendWithToken(connection, MINER_SERVICE_REQUEST);
  const [service] = servicesSchema.parse(
    selectData(parseJson(reply.body), 'Services.stats.result.data'),
  );
  // A schema without `Services` cannot rule the owner out.
  return service?.requestedStatus !== 'online';
}

/** `bySol` keeps its last value after a board has stopped. */
function getHashrateGhs({ slots, master }: Board): number | null {
  return slots.int_0.ghs === 0 ? 0 : master.intervals.int_30.bySol;
}

function summarizeBoards(boards: Board[]): Partial<MinerReading> {
  const shareCounts = boards.map((board) => board.pool.intervals.int_0);
  return {
    hashrateHs:
      boards.length === 0 ? 0 : scaleNullable(sumNonNull(boards.map(getHashrateGhs)), HS_PER_GHS),
    tempC: findMaximum(
      boards.map((board) => board.temperature.max ?? board.slots.int_0.temperature),
    ),
    powerW: sumNonNull(boards.map((board) => board.master.boardsW)),
    uptimeS: findMaximum(boards.map((board) => board.master.upTime)),
    sharesAccepted: sumNonNull(shareCounts.map((counts) => counts.sharesAccepted)),
    sharesRejected: sumNonNull(shareCounts.map((counts) => counts.sharesRejected)),
    fanRpm: findMaximum(boards.flatMap((board) => board.fans.int_0.rpm)),
  };
}

export const apolloDriver: MinerDriver = {
  id: 'apollo',
  type: 'json_asic',
  name: 'FutureBit Apollo',
  defaultPort: 5000,
  credential: { kind: 'password' },
  uptimeResolutionS: 10,
  minRestartIntervalS: 0,
  control: apolloControl,

  async matchFingerprint(connection) {
    const json = await probeJson(connection, AUTH_STATUS_REQUEST);
    const status = selectData(json, 'Auth.status.result.status');
    return status === 'done' || status === 'pending' ? { model: null } : null;
  },

  async readMiner(connection) {
    const { boards, processStatus } = await readBoards(connection);
    const isProcessDown = processStatus === 'offline' || processStatus === 'pending';
    const liveBoards = isProcessDown ? [] : filterLiveBoards(connection, boards);
    const mainBoard = liveBoards[0] ?? boards[0];
    const model = getModel(boards);
    const isPaused =
      processStatus === 'offline' &&
      (await readWithStoredCredential(connection, readIsStoppedByOwner)) === true;

    return {
      ...EMPTY_READING,
      ...summarizeBoards(liveBoards),
      ...(processStatus === 'pending' && { uptimeS: 0 }),
      ...(await readSoloPoolValues(connection)),
      model,
      firmware: mainBoard?.versions.miner ?? null,
      coin: 'BTC',
      capabilities: getCapabilities(model),
      poolUrl: normalizePoolUrl(mainBoard?.pool.host ?? null, mainBoard?.pool.port),
      poolWorker: mainBoard?.pool.userName ?? null,
      isPaused,
    };
  },
};
