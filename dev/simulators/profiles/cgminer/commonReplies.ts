import type { SimulatedMiner } from '../../simulatedMiner';
import type { SimulatedPool } from '../../simulatorProfile';
import type { RpcAnswer } from './envelope';

export type Row = Record<string, unknown>;

export const BOARD_IDS = [0, 1, 2];

export function roundToHundredths(value: number): number {
  return Number(value.toFixed(2));
}

export function answerWithRows(code: number, sectionName: string, rows: Row[]): RpcAnswer {
  return { code, message: sectionName, sections: { [sectionName]: rows } };
}

/** `MHS av` keeps the nominal rate after hashing stops, as the lifetime mean of a real miner does. */
export function buildMegahashFields(miner: SimulatedMiner, windowName = '5s'): Row {
  return {
    'MHS av': roundToHundredths(miner.hardware.nominalHashrateHs / 1e6),
    [`MHS ${windowName}`]: roundToHundredths(miner.getMetrics().hashrateHs / 1e6),
  };
}

export function buildSummaryRow(miner: SimulatedMiner, firmwareFields: Row): Row {
  const { uptimeS, sharesAccepted, sharesRejected } = miner.getMetrics();
  return {
    Elapsed: uptimeS,
    'Found Blocks': miner.blockCount,
    Accepted: sharesAccepted,
    Rejected: sharesRejected,
    'Best Share': miner.sessionBestShare,
    ...firmwareFields,
  };
}

export function answerSummary(miner: SimulatedMiner, firmwareFields: Row): RpcAnswer {
  return answerWithRows(11, 'SUMMARY', [buildSummaryRow(miner, firmwareFields)]);
}

/** A pool under the reserved domain `.invalid` never comes alive. */
export function buildPoolRows(
  miner: SimulatedMiner,
  getFirmwareFields: (pool: SimulatedPool, priority: number) => Row = () => ({}),
): Row[] {
  const { pools, activePoolIndex } = miner.settings;
  return pools.map((pool, priority) => {
    const isAlive =
      !miner.faults.isPoolDown && priority >= activePoolIndex && !pool.url.includes('.invalid:');
    const isActive = isAlive && priority === activePoolIndex;
    return {
      POOL: priority,
      URL: pool.url,
      Status: isAlive ? 'Alive' : 'Dead',
      Priority: priority,
      User: pool.worker,
      'Stratum Active': isActive,
      'Best Share': isActive ? miner.sessionBestShare : 0,
      ...getFirmwareFields(pool, priority),
    };
  });
}

/** The firmware reports the chain tip, which is one below the block that it works on. */
export function buildHeightField(miner: SimulatedMiner): Row {
  return { 'Current Block Height': miner.blockHeight - 1 };
}

export function answerCoin(miner: SimulatedMiner): RpcAnswer {
  const hashMethod = miner.hardware.coin === 'LTC' ? 'scrypt' : 'sha256';
  const row = { 'Hash Method': hashMethod, 'Network Difficulty': miner.networkDifficulty };
  return answerWithRows(78, 'COIN', [row]);
}

/** `fans` of Braiins OS and LuxOS. */
export function answerFans(miner: SimulatedMiner): RpcAnswer {
  const fan = { RPM: miner.getMetrics().fanRpm, Speed: miner.settings.fanPct };
  return answerWithRows(
    202,
    'FANS',
    [0, 1].map((id) => ({ ID: id, ...fan })),
  );
}
