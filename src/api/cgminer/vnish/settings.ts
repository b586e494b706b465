import { z } from 'zod';

import type {
  FanSetting,
  NumericRange,
  SettingsChange,
  WorkModeOption,
} from '../../../domain/minerSettings';
import { clampNumber } from '../../../utils/numbers';
import {
  flagField,
  listField,
  nonNegativeField,
  objectField,
  positiveField,
  textField,
} from '../../replyFields';
import { poolSlotSchema, replacePrimarySlot } from '../poolSettings';

/** The preset under which `overclock.globals` applies. */
const MANUAL_PRESET = 'disabled';
const FREQUENCY_STEP_MHZ = 5;
/** Automatic cooling needs a target, which the manual mode does not keep. A low one cools more. */
const DEFAULT_TARGET_TEMP_C = 65;

export const settingsSchema = z.object({
  miner: z.object({
    pools: z.array(poolSlotSchema),
    cooling: objectField({ mode: objectField({ name: textField, param: nonNegativeField }) }),
    overclock: objectField({
      preset: textField,
      globals: objectField({ freq: positiveField, volt: positiveField }),
    }),
  }),
  ui: objectField({
    consts: objectField({
      cooling: objectField({ min_target_temp: positiveField, max_target_temp: positiveField }),
      overclock: objectField({ min_freq: positiveField, default_freq: positiveField }),
    }),
  }),
});
export const presetsSchema = listField(
  objectField({ name: textField, pretty: textField, modded_psu_required: flagField }),
);

type VnishSettings = z.infer<typeof settingsSchema>;

interface Preset extends WorkModeOption {
  name: string;
}

/** Leaves out a preset that needs a modified power supply or manual tuning, unless it is in use. */
export function listPresets(
  rows: z.infer<typeof presetsSchema>,
  settings: VnishSettings,
): Preset[] {
  return rows.flatMap(({ name, pretty, modded_psu_required: needsModifiedPsu }) => {
    const isOffered = !needsModifiedPsu && name !== MANUAL_PRESET;
    if (name === null || (!isOffered && name !== settings.miner.overclock.preset)) return [];
    return { id: pretty ?? name, level: null, name };
  });
}

/** Null under immersion cooling. */
export function getFanSetting({ miner }: VnishSettings): FanSetting | null {
  const { name, param } = miner.cooling.mode;
  if (name === 'auto') return { mode: 'auto' };
  return name === 'manual' && param !== null ? { mode: 'manual', speedPct: param } : null;
}

/** Ends at the factory frequency, because the app does not raise the voltage to match. */
export function getFrequencyRange({ miner, ui }: VnishSettings): NumericRange | null {
  const { min_freq: min, default_freq: max } = ui.consts.overclock;
  if (miner.overclock.preset !== MANUAL_PRESET || min === null || max === null) return null;
  return min < max ? { min, max, step: FREQUENCY_STEP_MHZ } : null;
}

function buildCoolingMode({ miner, ui }: VnishSettings, fan: FanSetting) {
  if (fan.mode === 'manual') return { name: 'manual', param: fan.speedPct };
  if (miner.cooling.mode.name === 'auto') return miner.cooling.mode;
  const { min_target_temp: minTempC, max_target_temp: maxTempC } = ui.consts.cooling;
  const param = clampNumber(DEFAULT_TARGET_TEMP_C, minTempC ?? 0, maxTempC ?? Infinity);
  return { name: 'auto', param };
}

/** A preset would override an explicit frequency, so it is left out when both are given. */
export function buildSettingsPatch(
  settings: VnishSettings,
  presetName: string | undefined,
  { pool, freqMHz, fan }: SettingsChange,
) {
  const globals = { freq: freqMHz, volt: settings.miner.overclock.globals.volt ?? undefined };
  return {
    miner: {
      ...(pool && { pools: replacePrimarySlot(settings.miner.pools, pool) }),
      ...(presetName !== undefined && { overclock: { preset: presetName } }),
      ...(freqMHz !== undefined && { overclock: { globals } }),
      ...(fan && { cooling: { mode: buildCoolingMode(settings, fan) } }),
    },
  };
}
