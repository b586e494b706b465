import type { Capability } from '../../../domain/miner';
import type {
  ControlState,
  FanSetting,
  NumericRange,
  WorkModeOption,
} from '../../../domain/minerSettings';
import { parsePoolAddress } from '../../../domain/poolUrl';
import { scaleNullable } from '../../../utils/numbers';
import { createControlState } from '../../controlState';
import {
  numberField,
  objectField,
  percentField,
  positiveField,
  textField,
} from '../../replyFields';

export const CONFIG_PATH = '/v2/miner/config';
/** The firmware's voltages are in units of 10 mV across the series string of chips. */
export const MV_PER_VOLTAGE_UNIT = 10;
/** Indexed by `boot_mode`. */
const WORK_MODE_IDS = ['Normal', 'Overclock', 'Custom'] as const;
export const CUSTOM_BOOT_MODE = 2;
/** The opposite polarity of AxeOS `autofanspeed`. */
export const FAN_MODES = { auto: 0, manual: 1 };

const CAPABILITIES: Capability[] = ['pool', 'workMode', 'fan', 'reboot', 'frequency', 'voltage'];
const FREQUENCY_STEP_MHZ = 5;
const FAN_RANGE: NumericRange = { min: 20, max: 100, step: 1 };

const configSchema = objectField({
  pool_url: textField,
  pool_port: positiveField,
  pool_worker: textField,
  worker_name: textField,
  boot_mode: numberField,
  core_frequency: positiveField,
  core_voltage: positiveField,
  Normalfrequency: positiveField,
  coreNormalVoltage: positiveField,
  Overfrequency: positiveField,
  coreOverVoltage: positiveField,
  Customizefrequency: positiveField,
  coreCustomizeVoltage: positiveField,
  fan_mode: numberField,
  fan_target_speed: percentField,
});

export function getWorkModeId(bootMode: number | null): string | null {
  return WORK_MODE_IDS[bootMode ?? -1] ?? null;
}

function buildTuning(freqMHz: number | null, voltageUnits: number | null) {
  const voltageMv = scaleNullable(voltageUnits, MV_PER_VOLTAGE_UNIT);
  return { freqMHz: freqMHz ?? undefined, voltageMv: voltageMv ?? undefined };
}

function buildRange(min: number | undefined, max: number | undefined, step: number) {
  return min !== undefined && max !== undefined && min < max ? { min, max, step } : null;
}

function parseFanSetting(mode: number | null, speedPct: number | null): FanSetting | null {
  if (mode === FAN_MODES.auto) return { mode: 'auto' };
  return mode === FAN_MODES.manual && speedPct !== null ? { mode: 'manual', speedPct } : null;
}

export function parseControlState(data: unknown): ControlState {
  const config = configSchema.parse(data);
  const normal = buildTuning(config.Normalfrequency, config.coreNormalVoltage);
  const overclock = buildTuning(config.Overfrequency, config.coreOverVoltage);
  const custom = buildTuning(config.Customizefrequency, config.coreCustomizeVoltage);
  const workModes: WorkModeOption[] = [
    { id: WORK_MODE_IDS[0], level: 'default', ...normal },
    { id: WORK_MODE_IDS[1], level: 'performance', ...overclock },
  ];
  // Without both stored values, it is unknown what the custom mode would apply.
  if ((custom.freqMHz && custom.voltageMv) || config.boot_mode === CUSTOM_BOOT_MODE) {
    workModes.push({ id: WORK_MODE_IDS[2], level: null, ...custom });
  }
  const selectedMode = workModes[config.boot_mode ?? -1];
  const core = buildTuning(config.core_frequency, config.core_voltage);

  // The firmware's limits are not published, so its two factory profiles bound the tuning.
  const frequencyRange = buildRange(normal.freqMHz, overclock.freqMHz, FREQUENCY_STEP_MHZ);
  const voltageRange = buildRange(normal.voltageMv, overclock.voltageMv, MV_PER_VOLTAGE_UNIT);
  const worker = config.pool_worker ?? config.worker_name;
  const settings = {
    pool: parsePoolAddress(config.pool_url, worker, config.pool_port),
    workMode: selectedMode?.id ?? null,
    freqMHz: selectedMode?.freqMHz ?? core.freqMHz ?? null,
    voltageMv: selectedMode?.voltageMv ?? core.voltageMv ?? null,
    fan: parseFanSetting(config.fan_mode, config.fan_target_speed),
  };
  const options = { workModes, frequencyRange, voltageRange, fanRange: FAN_RANGE };
  return createControlState(CAPABILITIES, settings, options);
}
