import type { ChangeProblem } from './controlResult';
import type { Capability } from './miner';
import type {
  ControlState,
  MinerSettings,
  NumericRange,
  SettingsChange,
  SettingsField,
} from './minerSettings';
import { isValidPool } from './poolInput';

export const FIELD_CAPABILITIES: Record<SettingsField, Capability> = {
  pool: 'pool',
  workMode: 'workMode',
  freqMHz: 'frequency',
  voltageMv: 'voltage',
  fan: 'fan',
};

const SETTINGS_FIELDS = Object.keys(FIELD_CAPABILITIES) as SettingsField[];

export type Tuning = Pick<MinerSettings, 'freqMHz' | 'voltageMv'>;

export function listChangedFields(change: SettingsChange): SettingsField[] {
  return SETTINGS_FIELDS.filter((field) => change[field] !== undefined);
}

function isInRange(value: number, { min, max, step, options }: NumericRange): boolean {
  const isOnStep = options?.includes(value) || (value - min) % step === 0;
  return value >= min && value <= max && isOnStep;
}

/** A device that its owner runs above the range may be lowered towards the range. */
function isAllowedTuning(
  field: keyof Tuning,
  value: number,
  state: ControlState,
  originalTuning: Tuning | undefined,
): boolean {
  const range = field === 'freqMHz' ? state.frequencyRange : state.voltageRange;
  if (!range) return false;
  const currentValue = state.settings[field] ?? 0;
  const isReduction = Number.isInteger(value) && value > range.max && value < currentValue;
  return isInRange(value, range) || isReduction || value === originalTuning?.[field];
}

/**
 * Why `change` must not be sent to a device in `state`, or null. Some firmware accepts any
 * frequency and voltage, so this is the only check. `originalTuning` holds values that this device
 * reported before the app lowered them, which may be restored even if they are out of range.
 */
export function findChangeProblem(
  change: SettingsChange,
  state: ControlState,
  originalTuning?: Tuning,
): ChangeProblem | null {
  const { pool, workMode, fan } = change;
  const isSupported = (field: SettingsField) =>
    state.capabilities.includes(FIELD_CAPABILITIES[field]);
  if (!listChangedFields(change).every(isSupported)) return 'unsupported';
  if (pool && !isValidPool(pool)) return 'invalid_pool';
  if (workMode !== undefined && !state.workModes.some(({ id }) => id === workMode)) {
    return 'unsupported';
  }

  for (const field of ['freqMHz', 'voltageMv'] as const) {
    const value = change[field];
    if (value === undefined) continue;
    // The ranges of `state` hold for the present work mode only.
    if (workMode !== undefined) return 'out_of_range';
    if (!isAllowedTuning(field, value, state, originalTuning)) return 'out_of_range';
  }
  if (fan?.mode === 'manual' && !(state.fanRange && isInRange(fan.speedPct, state.fanRange))) {
    return 'out_of_range';
  }
  return null;
}

export function hasEditableSettings(capabilities: readonly Capability[]): boolean {
  return SETTINGS_FIELDS.some((field) => capabilities.includes(FIELD_CAPABILITIES[field]));
}
