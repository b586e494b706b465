import type { MinerConnection } from '../../driver';
import { readWithStoredCredential } from '../../httpAuth';
import { parsePositive } from '../../replyFields';
import { cacheWhileHashing } from '../../session';
import { defineDriver } from '../defineDriver';
import { getFirstRow, sendRequest, tolerateInvalidReply } from '../rpc';
import { DEFAULT_USERNAME, getModeNumber, readConfiguration, SLEEP_MODE } from './configuration';
import { antminerControl } from './control';
import { getAntminerModel } from './models';
import { readAntminerFields } from './stats';

/** On port 4028 a sleeping S19 looks like a faulty one; only its web configuration differs. */
async function readIsSleeping(connection: MinerConnection): Promise<boolean> {
  const configuration = await readWithStoredCredential(connection, readConfiguration);
  return configuration !== null && getModeNumber(configuration) === SLEEP_MODE;
}

/** Some recent builds report their power only when `stats` has the flag `new_api`. */
const readNewApiPowerW = cacheWhileHashing(async (connection) => {
  const request = { command: 'stats', new_api: true };
  const row = getFirstRow(await tolerateInvalidReply(sendRequest(connection, request)), 'STATS');
  return parsePositive(row.power) ?? parsePositive(row.watt);
});

export const antminerDriver = defineDriver({
  id: 'antminer',
  name: 'Antminer',
  credential: { kind: 'username_password', defaultUsername: DEFAULT_USERNAME },
  control: antminerControl,

  async readFields(poll) {
    const fields = await readAntminerFields(poll);
    const { bodyFormat, capabilities } = getAntminerModel(poll.identity);
    const needsPower = fields.powerW === null && bodyFormat === 'json';
    const canSleep = !poll.identity.isAntminerPort && bodyFormat !== 'form';
    const needsSleepCheck = canSleep && !fields.hashrateHs;
    return {
      ...fields,
      capabilities,
      powerW: needsPower
        ? await readNewApiPowerW(poll.connection, fields.hashrateHs)
        : fields.powerW,
      isPaused: fields.isPaused || (needsSleepCheck && (await readIsSleeping(poll.connection))),
    };
  },
});
