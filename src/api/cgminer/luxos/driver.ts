import { parsePositive } from '../../replyFields';
import { cacheSlowRead, cacheWhileHashing } from '../../session';
import { readAntminerFields } from '../antminer/stats';
import { readCoinFields } from '../coin';
import { defineDriver } from '../defineDriver';
import { getFirstRow, readOptionalCommand } from '../rpc';
import { readFanFields, readHottestSensorC } from '../sensors';
import { CAPABILITIES, readConfig } from './configuration';
import { luxosControl } from './control';

const readPollConfig = cacheWhileHashing(readConfig);
const readCachedFanFields = cacheSlowRead(readFanFields);

export const luxosDriver = defineDriver({
  id: 'luxos',
  name: 'LuxOS',
  credential: null,
  control: luxosControl,

  async readFields(poll) {
    const { connection } = poll;
    const fields = await readAntminerFields(poll);
    const power = getFirstRow(await readOptionalCommand(connection, 'power'), 'POWER');
    const config = await readPollConfig(connection, fields.hashrateHs);
    return {
      ...fields,
      hardwareId: config.MACAddr,
      hostname: config.Hostname,
      capabilities: CAPABILITIES,
      tempC: (await readHottestSensorC(connection)) ?? fields.tempC,
      powerW: parsePositive(power.Watts),
      workMode: config.Profile,
      fanPct: (await readCachedFanFields(connection)).fanPct,
      networkDifficulty: (await readCoinFields(connection)).networkDifficulty,
      isPaused: config.CurtailMode === 'Sleep',
    };
  },
});
