import type { Capability } from '../../domain/miner';
import { findMaximum } from '../../utils/numbers';
import { createControlState } from '../controlState';
import type { MinerConnection } from '../driver';
import { writeEachField } from '../fieldWrites';
import { parseNonNegative, parsePercent, parseTemperatureC } from '../replyFields';
import { cacheSlowRead } from '../session';
import { readCoinFields } from './coin';
import { defineDriver } from './defineDriver';
import { readBoardRows, sumBoardHashrates } from './poll';
import { readPrimaryPool } from './poolSettings';
import { switchPool } from './poolSwitch';
import { getFirstRow, readOptionalCommand, sendWriteCommand } from './rpc';

const COMMANDS_BY_CAPABILITY: [Capability, string][] = [
  ['pool', 'switchpool'],
  ['reboot', 'restart'],
];

/** `check` tells whether `--api-allow` grants a command, without running it. */
async function readCapabilities(connection: MinerConnection): Promise<Capability[]> {
  const capabilities: Capability[] = [];
  for (const [capability, command] of COMMANDS_BY_CAPABILITY) {
    const row = getFirstRow(await readOptionalCommand(connection, 'check', command), 'CHECK');
    if (row.Exists === 'Y' && row.Access === 'Y') capabilities.push(capability);
  }
  return capabilities;
}

const readCachedCapabilities = cacheSlowRead(readCapabilities);

export const genericDriver = defineDriver({
  id: 'cgminer',
  name: 'CGMiner',
  credential: null,

  async readFields({ connection, summary }) {
    const boardRows = await readBoardRows(connection);
    return {
      ...(await readCoinFields(connection)),
      capabilities: await readCachedCapabilities(connection),
      hashrateHs: summary.hashrateHs ?? sumBoardHashrates(boardRows),
      tempC: findMaximum(boardRows.map((row) => parseTemperatureC(row.Temperature))),
      fanRpm: findMaximum(boardRows.map((row) => parseNonNegative(row['Fan Speed']))),
      fanPct: findMaximum(boardRows.map((row) => parsePercent(row['Fan Percent']))),
    };
  },

  control: {
    async readControlState(connection) {
      const capabilities = await readCapabilities(connection);
      return createControlState(capabilities, { pool: await readPrimaryPool(connection) });
    },

    writeSettings: (connection, change) =>
      writeEachField(change, {
        pool: (pool) =>
          switchPool(connection, pool, { escapesCommas: true, probesIdlePools: true }),
      }),

    // Restarts the process, which forgets every pool that `addpool` added.
    async reboot(connection) {
      await sendWriteCommand(connection, 'restart');
    },
  },
});
