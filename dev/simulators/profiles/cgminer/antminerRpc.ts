import type { SimulatedMiner } from '../../simulatedMiner';
import {
  answerSummary,
  answerWithRows,
  BOARD_IDS,
  buildPoolRows,
  roundToHundredths,
  type Row,
} from './commonReplies';
import type { CommandHandlers } from './envelope';

const BOARD_TEMP_OFFSET_C = 12;

interface AntminerRpcOptions {
  /** The true unit of the keys named `GHS …`. */
  unitHs: number;
  /** Members of `version` and of the first `stats` row. */
  versionFields?: Row;
  getStatsFields?: () => Row;
  extraPoolRows?: Row[];
}

function buildRateFields(miner: SimulatedMiner, unitHs: number): Row {
  return {
    'GHS 5s': (miner.getMetrics().hashrateHs / unitHs).toFixed(2),
    'GHS av': roundToHundredths(miner.hardware.nominalHashrateHs / unitHs),
  };
}

function buildStatsRow(miner: SimulatedMiner, unitHs: number): Row {
  const { tempC, uptimeS, fanRpm } = miner.getMetrics();
  const boardFields = BOARD_IDS.flatMap((boardId): [string, unknown][] => {
    const chipTempC = Math.round(tempC) - boardId;
    const boardTempC = chipTempC - BOARD_TEMP_OFFSET_C;
    return [
      [`temp${boardId + 1}`, boardTempC],
      [`temp2_${boardId + 1}`, chipTempC],
      [`temp_chip${boardId + 1}`, [boardTempC, boardTempC, chipTempC, chipTempC].join('-')],
    ];
  });
  return {
    STATS: 0,
    ID: miner.hardware.coin === 'ZEC' ? 'ZCASH0' : 'BTM_SOC0',
    Elapsed: uptimeS,
    ...buildRateFields(miner, unitHs),
    Mode: 2,
    frequency: miner.settings.freqMHz,
    fan1: 0,
    fan3: fanRpm,
    fan4: fanRpm,
    ...Object.fromEntries(boardFields),
    temp_chip4: '0-0-0-0',
    temp_max: 0,
    total_rateideal: roundToHundredths(miner.hardware.nominalHashrateHs / unitHs),
  };
}

/** The read commands of Antminer stock, which Vnish and LuxOS imitate. */
export function createAntminerCommands(
  miner: SimulatedMiner,
  { unitHs, versionFields, getStatsFields, extraPoolRows = [] }: AntminerRpcOptions,
): CommandHandlers {
  const versionRow = {
    API: '3.1',
    CompileTime: 'Mon Mar  6 09:30:00 CST 2023',
    Type: miner.hardware.model,
    ...versionFields,
  };
  return {
    version: () => answerWithRows(22, 'VERSION', [versionRow]),
    summary: () => answerSummary(miner, buildRateFields(miner, unitHs)),
    stats: () =>
      answerWithRows(70, 'STATS', [
        versionRow,
        { ...buildStatsRow(miner, unitHs), ...getStatsFields?.() },
      ]),
    pools: () => answerWithRows(7, 'POOLS', [...buildPoolRows(miner), ...extraPoolRows]),
  };
}
