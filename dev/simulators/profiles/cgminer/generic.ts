import type { SimulatedMiner } from '../../simulatedMiner';
import type { SimulatorProfile } from '../../simulatorProfile';
import {
  answerCoin,
  answerSummary,
  answerWithRows,
  buildHeightField,
  buildMegahashFields,
  roundToHundredths,
} from './commonReplies';
import { createRpcHandler, denyAccess, type CommandHandlers } from './envelope';
import { createPoolCommands } from './poolCommands';

function createCommands(miner: SimulatedMiner): CommandHandlers {
  return {
    ...createPoolCommands(miner, () => buildHeightField(miner)),
    version: () => answerWithRows(22, 'VERSION', [{ CGMiner: '4.11.1', API: '3.7' }]),
    summary: () => answerSummary(miner, buildMegahashFields(miner)),
    stats: () => answerWithRows(70, 'STATS', [{ STATS: 0, ID: 'GSF0' }]),
    devdetails: () =>
      answerWithRows(69, 'DEVDETAILS', [{ Name: 'GSF', Model: miner.hardware.model }]),
    devs() {
      const temperature = roundToHundredths(miner.getMetrics().tempC);
      const row = { ASC: 0, Temperature: temperature, ...buildMegahashFields(miner) };
      return answerWithRows(9, 'DEVS', [row]);
    },
    coin: () => answerCoin(miner),
    check: () => answerWithRows(72, 'CHECK', [{ Exists: 'Y', Access: 'Y' }]),
    restart() {
      if (miner.faults.refusesWrites) return denyAccess('restart');
      miner.reboot();
      return '{"STATUS":"RESTART","id":1}\0';
    },
  };
}

/** Upstream cgminer on a host with one USB miner, with write access. It reports no power. */
export const GENERIC_PROFILE: SimulatorProfile = {
  id: 'cgminer',
  driverId: 'cgminer',
  hardware: {
    model: 'Terminus R909',
    coin: 'BTC',
    nominalHashrateHs: 1.8e12,
    nominalPowerW: 90,
    normalTempC: 62,
    bootDurationS: 7,
    warmupDurationS: 15,
  },
  createServers: (miner) => ({
    tcp: { 4028: createRpcHandler(miner, 'cgminer 4.11.1', createCommands(miner)) },
  }),
};
