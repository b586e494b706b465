import type { SimulatedMiner } from '../../../simulatedMiner';
import type { SimulatedSettings, TcpHandler } from '../../../simulatorProfile';
import { createRpcHandler, denyAccess } from '../../cgminer/envelope';
import { isPoolAlive } from '../deviceState';

const BOARD_COUNT = 2;

function buildSummary(miner: SimulatedMiner) {
  const metrics = miner.getMetrics();
  return {
    Elapsed: metrics.uptimeS,
    'MHS av': miner.hardware.nominalHashrateHs / 1e6,
    'MHS 20s': metrics.hashrateHs / 1e6,
    'Found Blocks': miner.blockCount,
    Accepted: metrics.sharesAccepted,
    Rejected: metrics.sharesRejected,
    'Best Share': miner.sessionBestShare,
  };
}

function listBoards(miner: SimulatedMiner) {
  const metrics = miner.getMetrics();
  return Array.from({ length: BOARD_COUNT }, (_, index) => ({
    PGA: index,
    'Device Elapsed': metrics.uptimeS,
    'MHS 20s': metrics.hashrateHs / 1e6 / BOARD_COUNT,
    clock: miner.settings.isPaused ? 0 : miner.settings.freqMHz,
    fan0: metrics.fanRpm,
    fan1: metrics.fanRpm - 60,
    'tstemp-0': metrics.tempC - index,
    'tstemp-1': metrics.tempC - 2,
    'tstemp-2': metrics.tempC - 7,
  }));
}

function listPools(miner: SimulatedMiner, running: SimulatedSettings) {
  return running.pools.map(({ url, worker }, index) => ({
    POOL: index,
    URL: url,
    User: worker,
    Priority: index,
    Status: isPoolAlive(miner, index) ? 'Alive' : 'Dead',
    'Stratum Active': index === running.activePoolIndex,
  }));
}

/** TCP 4028: open without a password, and read-only. */
export function createReadOnlyRpc(
  miner: SimulatedMiner,
  getRunningSettings: () => SimulatedSettings,
): TcpHandler {
  return createRpcHandler(
    miner,
    'intminer 5.4.2',
    {
      version: () => ({ code: 22, message: 'Versions', sections: { VERSION: [{ API: '3.1' }] } }),
      summary: () => ({
        code: 11,
        message: 'Summary',
        sections: { SUMMARY: [buildSummary(miner)] },
      }),
      devs: () => ({ code: 9, message: 'PGA(s)', sections: { DEVS: listBoards(miner) } }),
      pools: () => ({
        code: 7,
        message: 'Pool(s)',
        sections: { POOLS: listPools(miner, getRunningSettings()) },
      }),
    },
    denyAccess,
  );
}
