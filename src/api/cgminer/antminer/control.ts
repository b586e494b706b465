import { SECOND_MS } from '../../../constants/time';
import type { FanSetting, SettingsChange, WorkModeOption } from '../../../domain/minerSettings';
import { parsePoolAddress } from '../../../domain/poolUrl';
import { createControlState } from '../../controlState';
import type { DriverControl, HttpRequest, MinerConnection } from '../../driver';
import { writeFieldsTogether } from '../../fieldWrites';
import { attachJsonBody } from '../../httpJson';
import { canCarryPool } from '../../poolText';
import { parseFlag, parsePercent, parsePositive } from '../../replyFields';
import { cacheRead } from '../../session';
import { ACCEPTED, requireSuccess } from '../../writeResults';
import { HASHBOARD_FAN_RANGE } from '../fanRange';
import { identifyFirmware } from '../identity';
import { replacePrimarySlot } from '../poolSettings';
import {
  getModeNumber,
  NORMAL_MODE,
  readConfiguration,
  saveConfiguration,
  sendCgiRequest,
  SLEEP_MODE,
  attachFormBody,
  type AntminerConfiguration,
} from './configuration';
import { getAntminerModel, type AntminerModel } from './models';

const REBOOT_TIMEOUT_MS = 30 * SECOND_MS;
/** The form script decodes only a fixed list of ASCII escapes. */
const FORM_FORBIDDEN_PATTERN = /[^ -~]|`/;

const WORK_MODES = new Map<number, WorkModeOption>([
  [3, { id: 'Low power', level: 'eco' }],
  [NORMAL_MODE, { id: 'Normal', level: 'default' }],
  [2, { id: 'High power', level: 'performance' }],
]);

// Cached, because port 4028 is closed while a saved configuration restarts the mining process.
const readModel = cacheRead(
  async (connection) => getAntminerModel(await identifyFirmware(connection)),
  Infinity,
);

function getFanSetting(configuration: AntminerConfiguration): FanSetting | null {
  if (!parseFlag(configuration['bitmain-fan-ctrl'])) return { mode: 'auto' };
  const speedPct = parsePercent(configuration['bitmain-fan-pwm']);
  return speedPct === null ? null : { mode: 'manual', speedPct };
}

function applyChange(
  configuration: AntminerConfiguration,
  { pool, workMode, freqMHz, fan }: SettingsChange,
): AntminerConfiguration {
  const modeNumber = [...WORK_MODES].find(([, option]) => option.id === workMode)?.[0];
  return {
    ...configuration,
    ...(pool && { pools: replacePrimarySlot(configuration.pools, pool) }),
    ...(modeNumber !== undefined && { 'bitmain-work-mode': modeNumber }),
    ...(freqMHz !== undefined && { 'bitmain-freq': String(freqMHz) }),
    ...(fan && { 'bitmain-fan-ctrl': fan.mode === 'manual' }),
    ...(fan?.mode === 'manual' && { 'bitmain-fan-pwm': String(fan.speedPct) }),
  };
}

async function setBlinking(
  connection: MinerConnection,
  { bodyFormat }: AntminerModel,
  isBlinking: boolean,
): Promise<void> {
  const request: HttpRequest = { method: 'POST', path: 'blink.cgi' };
  const reply = await sendCgiRequest(
    connection,
    bodyFormat === 'json'
      ? attachJsonBody(request, { blink: String(isBlinking) })
      : attachFormBody(request, [['action', isBlinking ? 'startBlink' : 'stopBlink']]),
  );
  requireSuccess(connection, reply);
}

export const antminerControl: DriverControl = {
  // Needs the credential even for a reboot: without it, a sleeping miner looks like a stuck one.
  async readControlState(connection) {
    const { capabilities, frequencyRange } = await readModel(connection);
    if (capabilities.length === 0) return createControlState([], {});

    const configuration = await readConfiguration(connection);
    const [primarySlot] = configuration.pools;
    const workMode = WORK_MODES.get(getModeNumber(configuration))?.id ?? null;
    const settings = {
      pool: parsePoolAddress(primarySlot?.url, primarySlot?.user),
      workMode: capabilities.includes('workMode') ? workMode : null,
      freqMHz: parsePositive(configuration['bitmain-freq']),
      fan: getFanSetting(configuration),
    };
    const workModes = [...WORK_MODES.values()];
    return createControlState(capabilities, settings, {
      workModes,
      frequencyRange,
      fanRange: HASHBOARD_FAN_RANGE,
    });
  },

  async writeSettings(connection, change) {
    const model = await readModel(connection);
    const forbiddenPattern = model.bodyFormat === 'form' ? FORM_FORBIDDEN_PATTERN : undefined;
    const canWritePool = change.pool !== undefined && canCarryPool(change.pool, forbiddenPattern);
    const configuration = await readConfiguration(connection);
    return writeFieldsTogether(change, {
      canWriteField: (field) =>
        model.bodyFormat !== null && (field === 'pool' ? canWritePool : field !== 'voltageMv'),
      async sendChange(sentChange) {
        await saveConfiguration(connection, model, applyChange(configuration, sentChange));
        return ACCEPTED;
      },
    });
  },

  async reboot(connection) {
    // This GET has a side effect, so no cache may answer it.
    const headers = { 'Cache-Control': 'no-store' };
    const request = { path: 'reboot.cgi', headers, timeoutMs: REBOOT_TIMEOUT_MS };
    requireSuccess(connection, await sendCgiRequest(connection, request));
  },

  async identify(connection) {
    const model = await readModel(connection);
    await setBlinking(connection, model, true);
    return () => setBlinking(connection, model, false);
  },

  // Sleep is a work mode, so the miner resumes in the normal mode.
  async setPaused(connection, isPaused) {
    const model = await readModel(connection);
    const configuration = await readConfiguration(connection);
    if ((getModeNumber(configuration) === SLEEP_MODE) === isPaused) return;
    const modeNumber = isPaused ? SLEEP_MODE : NORMAL_MODE;
    await saveConfiguration(connection, model, {
      ...configuration,
      'bitmain-work-mode': modeNumber,
    });
  },
};
