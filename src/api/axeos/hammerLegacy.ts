import type { Capability } from '../../domain/miner';
import type { WorkModeOption } from '../../domain/minerSettings';
import type { MinerReading } from '../../domain/reading';
import { scaleNullable } from '../../utils/numbers';
import { createControlState } from '../controlState';
import type { DriverControl, MinerDriver } from '../driver';
import { flagField, nonNegativeField, textField } from '../replyFields';
import { NEEDS_RESTART, SHOWN_AFTER_RESTART } from '../writeResults';
import { buildFlatReading, flatInfoSchema } from './flatInfo';
import { buildFlatPoolBody, buildFlatSettings, createPatchRequest } from './flatSettings';
import { AXEOS_DRIVER_DEFAULTS, createInfoReaders, readInfo, type JsonObject } from './systemInfo';
import { RESTART_REQUEST, sendAction, writeFields } from './writes';

/** The index is the `boot_mode`. Mode 2, custom tuning, is not offered. */
const WORK_MODES: WorkModeOption[] = [
  { id: 'Normal', level: 'default' },
  { id: 'Overclock', level: 'performance' },
];
/** `coreVoltage` is the voltage of the whole series chain, in units of 10 mV. */
const MV_PER_VOLTAGE_UNIT = 10;

const hammerInfoSchema = flatInfoSchema.extend({
  DeviceModel: textField,
  boot_mode: nonNegativeField,
  overheat_mode: flagField,
  power_fault: textField,
});

function buildHammerReading(infoJson: JsonObject): MinerReading {
  const info = hammerInfoSchema.parse(infoJson);
  const capabilities: Capability[] = ['pool', 'reboot'];
  const overheatFault = info.overheat_mode ? 'overheat_protection' : null;
  return {
    ...buildFlatReading(info),
    model: `Hammer ${info.DeviceModel ?? ''}`.trim(),
    capabilities: info.boot_mode === null ? capabilities : [...capabilities, 'workMode'],
    fault: info.power_fault ? 'regulator' : overheatFault,
    workMode: WORK_MODES[info.boot_mode ?? -1]?.id ?? null,
    voltageMv: info.asicCount === 1 ? scaleNullable(info.coreVoltage, MV_PER_VOLTAGE_UNIT) : null,
  };
}

const hammerControl: DriverControl = {
  async readControlState(connection) {
    const infoJson = await readInfo(connection, 'hammer_legacy');
    const { capabilities, workMode, voltageMv } = buildHammerReading(infoJson);
    const settings = { ...buildFlatSettings(flatInfoSchema.parse(infoJson)), workMode, voltageMv };
    return createControlState(capabilities, settings, { workModes: WORK_MODES });
  },

  async writeSettings(connection, change, state) {
    const infoJson = await readInfo(connection, 'hammer_legacy');
    return writeFields(connection, change, state, {
      deferredResults: { pool: NEEDS_RESTART, workMode: SHOWN_AFTER_RESTART },
      sendChange({ pool, workMode }) {
        const body = {
          ...(pool && buildFlatPoolBody(pool, infoJson, state, { stratumTLS: 0 })),
          ...(workMode && { boot_mode: WORK_MODES.findIndex(({ id }) => id === workMode) }),
        };
        return connection.sendHttpRequest(createPatchRequest(body));
      },
    });
  },

  reboot: (connection) => sendAction(connection, RESTART_REQUEST),
};

export const hammerLegacyDriver: MinerDriver = {
  ...AXEOS_DRIVER_DEFAULTS,
  ...createInfoReaders('hammer_legacy', buildHammerReading),
  id: 'hammer_legacy',
  name: 'Hammer',
  control: hammerControl,
};
