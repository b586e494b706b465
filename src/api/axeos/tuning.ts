import { z } from 'zod';

import type { Capability } from '../../domain/miner';
import type {
  ControlState,
  MinerSettings,
  NumericRange,
  SettingsChange,
  WorkModeOption,
} from '../../domain/minerSettings';
import { createControlState } from '../controlState';
import { listField, positiveField } from '../replyFields';

/** The vendor's options for one board, in ascending order. */
export interface TuningOptions {
  frequenciesMHz: number[];
  voltagesMv: number[];
  defaultFreqMHz: number | null;
  defaultVoltageMv: number | null;
}

export const ASIC_REQUEST = { path: '/api/system/asic' };
export const TUNING_CAPABILITIES: Capability[] = ['workMode', 'frequency', 'voltage'];

/** The firmware accepts 0 %, which stops the fan; 25 % is the floor of its own automatic mode. */
const FAN_RANGE: NumericRange = { min: 25, max: 100, step: 5 };
/** One voltage option supports about two frequency options on every vendor table. */
const PERFORMANCE_FREQUENCY_STEP_COUNT = 2;

const asicSchema = z.object({
  frequencyOptions: listField(positiveField),
  voltageOptions: listField(positiveField),
  defaultFrequency: positiveField,
  defaultVoltage: positiveField,
  absMaxFrequency: positiveField,
  absMinVoltage: positiveField,
  absMaxVoltage: positiveField,
});

/** Returns the distinct values within the limits, in ascending order. */
export function sortOptions(
  values: (number | null)[],
  min: number | null = null,
  max: number | null = null,
): number[] {
  return [...new Set(values)]
    .filter((value) => value !== null)
    .filter((value) => value >= (min ?? 0) && value <= (max ?? Infinity))
    .sort((left, right) => left - right);
}

/** Prefers the reply of `/api/system/asic`, and takes what it lacks from `modelOptions`. */
export function parseTuningOptions(
  asicJson: unknown,
  modelOptions: TuningOptions | null,
): TuningOptions | null {
  const asic = asicSchema.parse(asicJson ?? {});
  const frequenciesMHz = sortOptions(asic.frequencyOptions, null, asic.absMaxFrequency);
  const voltagesMv = sortOptions(asic.voltageOptions, asic.absMinVoltage, asic.absMaxVoltage);
  if (frequenciesMHz.length === 0 || voltagesMv.length === 0) return modelOptions;
  return {
    frequenciesMHz,
    voltagesMv,
    defaultFreqMHz: asic.defaultFrequency ?? modelOptions?.defaultFreqMHz ?? null,
    defaultVoltageMv: asic.defaultVoltage ?? modelOptions?.defaultVoltageMv ?? null,
  };
}

/**
 * The firmware has no work modes, so these are pairs of its options. The voltage moves by at most
 * one option. A board whose default is its lowest or highest frequency lacks Eco or Performance.
 */
export function buildPresets(options: TuningOptions | null): WorkModeOption[] {
  if (!options) return [];
  const { frequenciesMHz, voltagesMv, defaultFreqMHz, defaultVoltageMv } = options;
  if (defaultFreqMHz === null || !frequenciesMHz.includes(defaultFreqMHz)) return [];
  if (defaultVoltageMv === null || !voltagesMv.includes(defaultVoltageMv)) return [];

  const voltageIndex = voltagesMv.indexOf(defaultVoltageMv);
  const performanceIndex = Math.min(
    frequenciesMHz.indexOf(defaultFreqMHz) + PERFORMANCE_FREQUENCY_STEP_COUNT,
    frequenciesMHz.length - 1,
  );
  const presets: WorkModeOption[] = [
    {
      id: 'Eco',
      level: 'eco',
      freqMHz: frequenciesMHz[0],
      voltageMv: voltagesMv[voltageIndex - 1] ?? defaultVoltageMv,
    },
    { id: 'Default', level: 'default', freqMHz: defaultFreqMHz, voltageMv: defaultVoltageMv },
    {
      id: 'Performance',
      level: 'performance',
      freqMHz: frequenciesMHz[performanceIndex],
      voltageMv: voltagesMv[voltageIndex + 1] ?? defaultVoltageMv,
    },
  ];
  return presets.filter(({ level, freqMHz }) => level === 'default' || freqMHz !== defaultFreqMHz);
}

export function findPresetId(
  presets: WorkModeOption[],
  { freqMHz, voltageMv }: Pick<MinerSettings, 'freqMHz' | 'voltageMv'>,
): string | null {
  const preset = presets.find((item) => item.freqMHz === freqMHz && item.voltageMv === voltageMv);
  return preset?.id ?? null;
}

/** The values to write for `change`. An explicit value wins over that of the preset. */
export function resolveTuning(
  change: SettingsChange,
  state: ControlState,
): Pick<SettingsChange, 'freqMHz' | 'voltageMv'> {
  const preset = state.workModes.find(({ id }) => id === change.workMode);
  return {
    freqMHz: change.freqMHz ?? preset?.freqMHz,
    voltageMv: change.voltageMv ?? preset?.voltageMv,
  };
}

function buildRange(options: number[]): NumericRange {
  return { min: Math.min(...options), max: Math.max(...options), step: 1, options };
}

/** Adds the tuning capabilities that `options` supports to `baseCapabilities`. */
export function buildTunableState(
  baseCapabilities: Capability[],
  settings: Omit<MinerSettings, 'workMode'>,
  options: TuningOptions | null,
): ControlState {
  const workModes = buildPresets(options);
  return createControlState(
    [...baseCapabilities, ...TUNING_CAPABILITIES],
    { ...settings, workMode: findPresetId(workModes, settings) },
    {
      workModes,
      frequencyRange: options && buildRange(options.frequenciesMHz),
      voltageRange: options && buildRange(options.voltagesMv),
      fanRange: FAN_RANGE,
    },
  );
}
