import { listChangedFields } from './changeValidation';
import { isAccepted, type FieldResults } from './controlResult';
import type {
  ControlState,
  MinerSettings,
  NumericRange,
  PoolAddress,
  SettingsChange,
} from './minerSettings';
import { isSamePool, parsePoolInput, toPoolInput, type PoolInput } from './poolInput';
import { hasChangedValue } from './settingsComparison';

/** The edits of the Control screen, apart from the pool. It holds no value that the device has. */
export type TuningDraft = Omit<SettingsChange, 'pool'>;

/** The frequency and voltage that the draft's work mode stands for, where it is just that pair. */
export function getPresetValues(
  { workMode }: TuningDraft,
  state: ControlState,
): Pick<TuningDraft, 'freqMHz' | 'voltageMv'> {
  const preset = state.workModes.find(({ id }) => id === workMode);
  return preset && state.voltageRange
    ? { freqMHz: preset.freqMHz, voltageMv: preset.voltageMv }
    : {};
}

function filterFields(
  change: SettingsChange,
  shouldInclude: (field: keyof SettingsChange) => boolean,
) {
  const fields = listChangedFields(change).filter(shouldInclude);
  return Object.fromEntries(fields.map((field) => [field, change[field]])) as SettingsChange;
}

/** A work mode and explicit values exclude each other: the later edit wins. */
export function editDraft(draft: TuningDraft, edit: TuningDraft, state: ControlState): TuningDraft {
  let next = { ...draft, ...edit };
  if (edit.workMode !== undefined) {
    next = { fan: next.fan, workMode: edit.workMode };
  } else if (edit.freqMHz !== undefined || edit.voltageMv !== undefined) {
    next = { ...getPresetValues(draft, state), ...next, workMode: undefined };
  }
  return filterFields(next, (field) => !hasChangedValue(state.settings, next, field));
}

export function removeAcceptedFields(draft: TuningDraft, results: FieldResults): TuningDraft {
  return filterFields(draft, (field) => !isAccepted(results[field]));
}

/** Adds the accepted values that a read-back does not show, such as those that await a restart. */
export function mergeAcceptedValues(
  settings: MinerSettings,
  change: SettingsChange,
  results: FieldResults,
): MinerSettings {
  const { pool, ...values } = filterFields(change, (field) => isAccepted(results[field]));
  const address = pool ? { host: pool.host, port: pool.port, worker: pool.worker } : settings.pool;
  return { ...settings, ...values, pool: address };
}

export function isPoolEdited(input: PoolInput, current: PoolAddress | null): boolean {
  const { pool } = parsePoolInput(input);
  if (pool) return pool.password !== null || !isSamePool(current, pool);
  const initial = toPoolInput(current);
  const names = ['url', 'port', 'worker', 'password'] as const;
  return names.some((name) => input[name].trim() !== initial[name].trim());
}

/** Includes `currentValue` if it is within the range, so that an edit can be taken back. */
export function listSliderSteps(range: NumericRange, currentValue: number | null): number[] {
  const { min, max, step, options } = range;
  const stepCount = Math.floor((max - min) / step) + 1;
  const steps = new Set(
    options ?? Array.from({ length: stepCount }, (_, index) => min + index * step),
  );
  if (currentValue !== null && currentValue >= min && currentValue <= max) steps.add(currentValue);
  return [...steps].sort((first, second) => first - second);
}

/** The first manual fan speed: never slower than the fan runs now. */
export function chooseManualFanSpeed(range: NumericRange, runningPct: number | null): number {
  const steps = listSliderSteps(range, null);
  return steps.find((step) => step >= (runningPct ?? range.max)) ?? steps.at(-1) ?? range.max;
}
