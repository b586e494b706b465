import { listChangedFields } from '../../../domain/changeValidation';
import type { Capability } from '../../../domain/miner';
import type { DriverControl, HttpRequest, MinerConnection } from '../../driver';
import { withJsonBody } from '../../httpJson';
import { ACCEPTED, assignResult, attemptWrite, NEEDS_RESTART } from '../../writeResults';
import { createControlState } from '../controlState';
import { NOT_SENT } from '../fieldWrites';
import { canCarryPool, parsePoolAddress } from '../poolSettings';
import {
  assertWriteSucceeded,
  createTokenSender,
  parseBodyObject,
  parseConfiguration,
} from '../webApi';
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
  return withJsonBody({ method: 'POST', path: `${API_PATH}${path}` }, body);
}

const sendWithToken = createTokenSender({
  buildLoginRequest: ({ secret }) => buildPostRequest('/unlock', { pw: secret }),
  formatAuthorization: (token) => `Bearer ${token}`,
});

async function postAction(connection: MinerConnection, path: string): Promise<void> {
  assertWriteSucceeded(connection, await sendWithToken(connection, buildPostRequest(path)));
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
    const capabilities: Capability[] = [...info.capabilities, 'frequency'];
    return createControlState(
      capabilities.filter((capability) => capability !== 'fan' || fan !== null),
      {
        pool: parsePoolAddress(pools[0]?.url, pools[0]?.user),
        workMode: presets.find(({ name }) => name === overclock.preset)?.id ?? null,
        freqMHz: overclock.globals.freq,
        fan,
      },
      {
        workModes: presets.map(({ id, level }) => ({ id, level })),
        frequencyRange: getFrequencyRange(settings),
      },
    );
  },

  async writeSettings(connection, change) {
    const { settings, presets } = await readConfiguration(connection);
    const preset = presets.find(({ id }) => id === change.workMode);
    const pool = change.pool && canCarryPool(change.pool) ? change.pool : undefined;
    const sentChange = { ...change, pool, workMode: preset?.id, voltageMv: undefined };
    const sentFields = listChangedFields(sentChange);
    const unsentResults = assignResult(listChangedFields(change), NOT_SENT);
    if (sentFields.length === 0) return unsentResults;

    const patch = buildSettingsPatch(settings, preset?.name, sentChange);
    const result = await attemptWrite(async () => {
      const reply = await sendWithToken(connection, buildPostRequest('/settings', patch));
      const secrets = patch.miner.pools?.map(({ pass }) => pass);
      assertWriteSucceeded(connection, reply, secrets);
      const body = parseBodyObject(reply);
      return body.restart_required || body.reboot_required ? NEEDS_RESTART : ACCEPTED;
    });
    return { ...unsentResults, ...assignResult(sentFields, result) };
  },

  reboot: (connection) => postAction(connection, '/system/reboot'),

  async identify(connection) {
    await setLocatorLight(connection, true);
    return () => setLocatorLight(connection, false);
  },

  setPaused: (connection, isPaused) =>
    postAction(connection, isPaused ? '/mining/pause' : '/mining/resume'),
};
