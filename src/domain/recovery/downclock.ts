import { HOUR_MS } from '../../constants/time';
import type { Miner, MinerType } from '../miner';
import type { ControlState } from '../minerSettings';
import type { RecoveryPolicy } from '../recoveryPolicy';
import type { Downclock, RecoveryState, RecoveryTransition } from './recoveryState';

const REPEATED_OVERHEAT_WINDOW_MS = HOUR_MS;

/** Only AxeOS drivers write MHz and mV within a known range. */
export function supportsDownclock(type: MinerType): boolean {
  return type === 'axeos';
}

export function isDownclockEnabled({ type, capabilities }: Miner, policy: RecoveryPolicy): boolean {
  const isTunable = capabilities.includes('frequency') && capabilities.includes('voltage');
  return policy.undervoltEnabled && supportsDownclock(type) && isTunable;
}

/** True before the first action of an overheat run that follows another within an hour. */
export function isRepeatedOverheat(
  { run, lastOverheatRunAt }: RecoveryState,
  now: number,
): boolean {
  if (run?.reason !== 'overheat' || run.isCounted || lastOverheatRunAt === null) return false;
  return now >= lastOverheatRunAt && now - lastOverheatRunAt <= REPEATED_OVERHEAT_WINDOW_MS;
}

/** One step down from the device's configured values. Null when it cannot go lower. */
export function calculateDownclock(
  { settings, frequencyRange, voltageRange }: ControlState,
  policy: RecoveryPolicy,
): Downclock | null {
  const { freqMHz: fromMHz, voltageMv: fromMv } = settings;
  if (fromMHz === null || fromMv === null || !frequencyRange || !voltageRange) return null;

  const floorMHz = Math.max(policy.freqFloorMHz, frequencyRange.min);
  const toMHz = Math.max(floorMHz, Math.ceil(fromMHz - policy.freqStepMHz));
  if (toMHz >= fromMHz) return null;

  // A voltage that is already below its floor stays as it is.
  const floorMv = Math.max(policy.voltFloorMv, voltageRange.min);
  const toMv = Math.min(fromMv, Math.max(floorMv, Math.ceil((fromMv * toMHz) / fromMHz)));
  return { fromMHz, toMHz, fromMv, toMv };
}

/** Keeps the values from before the first of several steps, unless the user has raised them since. */
export function storeOriginalTuning(state: RecoveryState, downclock: Downclock): RecoveryState {
  const { fromMHz, fromMv, toMHz } = downclock;
  const earlier = state.tuning && fromMHz <= state.tuning.loweredMHz ? state.tuning : null;
  const original = earlier?.original ?? { freqMHz: fromMHz, voltageMv: fromMv };
  return { ...state, tuning: { original, loweredMHz: toMHz, unconfirmed: downclock } };
}

export function confirmDownclock(state: RecoveryState): RecoveryTransition {
  const { tuning } = state;
  if (!tuning?.unconfirmed) return { state, alerts: [] };
  return {
    state: { ...state, tuning: { ...tuning, unconfirmed: null } },
    alerts: [{ kind: 'recovery', event: 'downclocked', ...tuning.unconfirmed }],
  };
}

/**
 * Settles a write whose result was lost or unconfirmed, and discards the original values once the
 * frequency has been raised back to them by other means.
 */
export function reconcileTuning(
  state: RecoveryState,
  freqMHz: number | null,
  previousFreqMHz: number | null,
): RecoveryTransition {
  const { tuning } = state;
  if (!tuning || freqMHz === null) return { state, alerts: [] };
  const { original, unconfirmed } = tuning;
  if (freqMHz === unconfirmed?.toMHz) return confirmDownclock(state);

  const hasIncreased = previousFreqMHz !== null && freqMHz > previousFreqMHz;
  if (freqMHz >= original.freqMHz && (unconfirmed || hasIncreased)) {
    return { state: { ...state, tuning: null }, alerts: [] };
  }
  if (!unconfirmed) return { state, alerts: [] };
  const settled = { original, loweredMHz: unconfirmed.fromMHz, unconfirmed: null };
  return { state: { ...state, tuning: settled }, alerts: [] };
}
