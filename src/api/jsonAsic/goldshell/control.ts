import { parsePoolAddress } from '../../../domain/poolUrl';
import { createControlState } from '../../controlState';
import type { DriverControl, MinerConnection, WriteResult, WriteResults } from '../../driver';
import { createInvalidReplyError, readOptional } from '../../invalidReply';
import { isRecord } from '../../replyFields';
import { ACCEPTED, attemptWrite, NOT_SENT } from '../../writeResults';
import { ALGORITHM_PATH, parseAlgorithmName } from './algorithm';
import { readEndpoint, sendWrite, SETTING_PATH } from './api';
import { readStoredPools, switchPool } from './poolSwitch';
import { parseSetting } from './setting';

async function readSettingObject(connection: MinerConnection): Promise<Record<string, unknown>> {
  const json = await readEndpoint(connection, SETTING_PATH);
  if (!isRecord(json) || !('powerplans' in json || 'cpbs' in json)) {
    throw createInvalidReplyError(connection, 'powerplans or cpbs');
  }
  return json;
}

async function readSetting(connection: MinerConnection) {
  const json = await readSettingObject(connection);
  const algorithm = await readOptional(readEndpoint(connection, ALGORITHM_PATH));
  return { json, setting: parseSetting(json, parseAlgorithmName(algorithm)) };
}

/** The firmware expects the whole object, with `tempcontrol` (overheat protection) unchanged. */
async function updateSetting(connection: MinerConnection, changedKeys: object): Promise<void> {
  const json = await readSettingObject(connection);
  await sendWrite(connection, SETTING_PATH, { ...json, ...changedKeys });
}

async function writeWorkMode(connection: MinerConnection, workMode: string): Promise<WriteResult> {
  const { json, setting } = await readSetting(connection);
  const index = setting.workModes.findIndex(({ id }) => id === workMode);
  if (index < 0) return NOT_SENT;
  return attemptWrite(async () => {
    await sendWrite(connection, SETTING_PATH, { ...json, ...setting.buildWorkModeKeys(index) });
    return ACCEPTED;
  });
}

export const goldshellControl: DriverControl = {
  async readControlState(connection) {
    const { capabilities, workModes, workMode } = (await readSetting(connection)).setting;
    const [primaryPool] = capabilities.includes('pool') ? await readStoredPools(connection) : [];
    const pool = parsePoolAddress(primaryPool?.url, primaryPool?.user);
    return createControlState(capabilities, { pool, workMode }, { workModes });
  },

  async writeSettings(connection, { pool, workMode }) {
    const results: WriteResults = {};
    if (pool) results.pool = await switchPool(connection, pool);
    if (workMode !== undefined) results.workMode = await writeWorkMode(connection, workMode);
    return results;
  },

  reboot: (connection) => sendWrite(connection, '/mcb/restart'),

  async identify(connection) {
    await updateSetting(connection, { ledcontrol: true });
    return () => updateSetting(connection, { ledcontrol: false });
  },

  setPaused: (connection, isPaused) => updateSetting(connection, { idlemode: isPaused }),
};
