import { listChangedFields } from '../../../domain/changeValidation';
import type {
  ControlState,
  FanSetting,
  PoolChange,
  SettingsChange,
} from '../../../domain/minerSettings';
import type { DriverControl } from '../../driver';
import { attachJsonBody } from '../../httpJson';
import { ACCEPTED, assignResult, attemptWrite, NEEDS_RESTART } from '../../writeResults';
import { readData, sendWrite } from './api';
import {
  CONFIG_PATH,
  CUSTOM_BOOT_MODE,
  FAN_MODES,
  MV_PER_VOLTAGE_UNIT,
  parseControlState,
} from './config';

function buildPoolKeys({ host, port, worker, password }: PoolChange) {
  return {
    pool_url: host,
    pool_port: port,
    // Clients disagree on the key that the firmware reads the worker from.
    pool_worker: worker,
    worker_name: worker,
    ...(password !== null && { worker_password: password }),
  };
}

function buildFanKeys(fan: FanSetting) {
  return {
    fan_mode: FAN_MODES[fan.mode],
    ...(fan.mode === 'manual' && { fan_target_speed: fan.speedPct }),
  };
}

function buildTuningKeys(change: SettingsChange, { settings, workModes }: ControlState) {
  const bootMode = workModes.findIndex(({ id }) => id === change.workMode);
  if (change.freqMHz === undefined && change.voltageMv === undefined) {
    return bootMode < 0 ? {} : { boot_mode: bootMode };
  }

  // The custom mode applies both stored custom values, so the unedited one is stored as well.
  // Otherwise an earlier custom value would take effect.
  const freqMHz = change.freqMHz ?? workModes[bootMode]?.freqMHz ?? settings.freqMHz;
  const voltageMv = change.voltageMv ?? workModes[bootMode]?.voltageMv ?? settings.voltageMv;
  const voltageUnits = voltageMv === null ? null : Math.round(voltageMv / MV_PER_VOLTAGE_UNIT);
  return {
    boot_mode: CUSTOM_BOOT_MODE,
    ...(freqMHz !== null && { core_frequency: freqMHz, Customizefrequency: freqMHz }),
    ...(voltageUnits !== null && {
      core_voltage: voltageUnits,
      coreCustomizeVoltage: voltageUnits,
    }),
  };
}

export const hammerControl: DriverControl = {
  readControlState: async (connection) =>
    parseControlState(await readData(connection, CONFIG_PATH)),

  async writeSettings(connection, change) {
    const config = await readData(connection, CONFIG_PATH);
    const request = attachJsonBody(
      { method: 'PUT', path: CONFIG_PATH },
      {
        ...config,
        ...(change.pool && buildPoolKeys(change.pool)),
        ...(change.fan && buildFanKeys(change.fan)),
        ...buildTuningKeys(change, parseControlState(config)),
      },
    );
    const storedPasswords = Object.entries(config).flatMap(([key, value]) =>
      key.endsWith('password') && typeof value === 'string' ? [value] : [],
    );
    const result = await attemptWrite(async () => {
      await sendWrite(connection, request, [change.pool?.password, ...storedPasswords]);
      return NEEDS_RESTART;
    });

    const results = assignResult(listChangedFields(change), result);
    return change.fan && result === NEEDS_RESTART ? { ...results, fan: ACCEPTED } : results;
  },

  reboot: (connection) => sendWrite(connection, { method: 'POST', path: '/v2/device/reboot' }),
};
