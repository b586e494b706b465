import { parsePoolAddress } from '../../../domain/poolUrl';
import { createControlState } from '../../controlState';
import type { DriverControl, HttpRequest, MinerConnection } from '../../driver';
import { writeFieldsTogether } from '../../fieldWrites';
import { requireCredential } from '../../httpAuth';
import { attachJsonBody } from '../../httpJson';
import { canCarryPool } from '../../poolText';
import { createTokenSender } from '../../tokenAuth';
import { ACCEPTED, NEEDS_RESTART, requireSuccess } from '../../writeResults';
import { HASHBOARD_FAN_RANGE } from '../fanRange';
import { parseBodyObject, parseConfiguration, sendLoginRequest } from '../webApi';
import {
  buildSettingsPatch,
  getFanSetting,
  getFrequencyRange,
  listPresets,
  presetsSchema,
  settingsSchema,
} from './settings';
import { API_PATH, readWebInfo, readWebStatus } from './webInfo';

function buildPostRequest(path: string, body: unknown = {}): HttpRequest {
  return attachJsonBody({ method: 'POST', path: `${API_PATH}${path}` }, body);
}

const { sendWithToken } = createTokenSender({
  async requestToken(connection) {
    const { secret } = await requireCredential(connection);
    return sendLoginRequest(connection, buildPostRequest('/unlock', { pw: secret }), secret);
  },
});

async function postAction(connection: MinerConnection, path: string): Promise<void> {
  requireSuccess(connection, await sendWithToken(connection, buildPostRequest(path)));
}

async function readConfiguration(connection: MinerConnection) {
  const settingsReply = await sendWithToken(connection, { path: `${API_PATH}/settings` });
  const settings = parseConfiguration(connection, settingsReply, settingsSchema);
  const presetsReply = await sendWithToken(connection, { path: `${API_PATH}/autotune/presets` });
  const presetRows = parseConfiguration(connection, presetsReply, presetsSchema);
  return { settings, presets: listPresets(presetRows, settings) };
}

/** `find-miner` toggles, so it is sent only when the state differs from `isOn`. */
async function setLocatorLight(connection: MinerConnection, isOn: boolean): Promise<void> {
  const { find_miner: isOnNow } = await readWebStatus(connection);
  if (isOnNow !== isOn) await postAction(connection, '/find-miner');
}

export const vnishControl: DriverControl = {
  async readControlState(connection) {
    const info = await readWebInfo(connection);
    if (info.capabilities.length === 0) return createControlState([], {});

    const { settings, presets } = await readConfiguration(connection);
    const { pools, overclock } = settings.miner;
    const fan = getFanSetting(settings);
    return createControlState(
      [...info.capabilities, 'frequency'],
      {
        pool: parsePoolAddress(pools[0]?.url, pools[0]?.user),
        workMode: presets.find(({ name }) => name === overclock.preset)?.id ?? null,
        freqMHz: overclock.globals.freq,
        fan,
      },
      {
        workModes: presets.map(({ id, level }) => ({ id, level })),
        frequencyRange: getFrequencyRange(settings),
        fanRange: fan && HASHBOARD_FAN_RANGE,
      },
    );
  },

  async writeSettings(connection, change) {
    const { settings, presets } = await readConfiguration(connection);
    const preset = presets.find(({ id }) => id === change.workMode);
    const writableFields = {
      pool: change.pool !== undefined && canCarryPool(change.pool),
      workMode: preset !== undefined,
      freqMHz: true,
      voltageMv: false,
      fan: true,
    };
    return writeFieldsTogether(change, {
      canWriteField: (field) => writableFields[field],
      async sendChange(sentChange) {
        const patch = buildSettingsPatch(settings, preset?.name, sentChange);
        const reply = await sendWithToken(connection, buildPostRequest('/settings', patch));
        const passwords = patch.miner.pools?.map(({ pass }) => pass);
        requireSuccess(connection, reply, passwords);
        const body = parseBodyObject(reply);
        return body.restart_required || body.reboot_required ? NEEDS_RESTART : ACCEPTED;
      },
    });
  },

  reboot: (connection) => postAction(connection, '/system/reboot'),

  async identify(connection) {
    await setLocatorLight(connection, true);
    return () => setLocatorLight(connection, false);
  },

  setPaused: (connection, isPaused) =>
    postAction(connection, isPaused ? '/mining/pause' : '/mining/resume'),
};
