import { z } from 'zod';

import { MINUTE_MS } from '../../constants/time';
import type { MinerReading } from '../reading';
import { isHashing } from '../status';
import { ALERT_KINDS, type AlertDetails } from './alert';
import {
  checkHashrate,
  checkOffline,
  checkPool,
  checkStoppage,
  checkTemperature,
  isOperating,
  isRampingUp,
  type Observation,
} from './findings';
import {
  addHashrateSample,
  calculateAverageHs,
  EMPTY_AVERAGE,
  hashrateAverageSchema,
  hasTuningChanged,
} from './hashrateAverage';
import {
  advanceIncident,
  incidentSchema,
  isWithinRepeatWindow,
  type AlertEffect,
  type Finding,
} from './incident';
import {
  bestShareStateSchema,
  blockStateSchema,
  detectBlock,
  INITIAL_BEST_SHARE_STATE,
  INITIAL_BLOCK_STATE,
  trackBestShare,
} from './shares';

/** After a fleet outage, a miner has this long to boot before it gets its own notification. */
const OUTAGE_GRACE_MS = 10 * MINUTE_MS;

export const alertStateSchema = z.object({
  lastAlertTimes: z.partialRecord(z.enum(ALERT_KINDS), z.number()),
  offline: incidentSchema.nullable(),
  highTemp: incidentSchema.nullable(),
  stoppage: incidentSchema.nullable(),
  lowHashrate: incidentSchema.nullable(),
  poolChange: incidentSchema.nullable(),
  /** Identifies the deviation that `poolChange` is about. */
  poolChangeKey: z.string().nullable(),
  average: hashrateAverageSchema,
  /** The average at the first poll of `lowHashrate`. */
  frozenAverageHs: z.number().nullable(),
  bestShare: bestShareStateSchema,
  block: blockStateSchema,
});
export type AlertState = z.infer<typeof alertStateSchema>;

export const INITIAL_ALERT_STATE: AlertState = {
  lastAlertTimes: {},
  offline: null,
  highTemp: null,
  stoppage: null,
  lowHashrate: null,
  poolChange: null,
  poolChangeKey: null,
  average: EMPTY_AVERAGE,
  frozenAverageHs: null,
  bestShare: INITIAL_BEST_SHARE_STATE,
  block: INITIAL_BLOCK_STATE,
};

type IncidentName = 'offline' | 'highTemp' | 'stoppage' | 'lowHashrate' | 'poolChange';

/** The result under construction. `state` is a shallow copy, whose fields the rules replace. */
interface Evaluation {
  state: AlertState;
  effects: AlertEffect[];
}

function addEffect(evaluation: Evaluation, effect: AlertEffect): void {
  const { state, effects } = evaluation;
  effects.push(effect);
  if (!effect.shouldRecord) return;
  state.lastAlertTimes = { ...state.lastAlertTimes, [effect.details.kind]: effect.createdAt };
}

function addEvent(
  evaluation: Evaluation,
  { now, isMuted }: Observation,
  details: AlertDetails,
  isNotifiable: boolean,
): void {
  const shouldNotify = isNotifiable && !isMuted;
  addEffect(evaluation, { details, createdAt: now, shouldRecord: true, shouldNotify });
}

function getSuppressedUntilAt(observation: Observation, name: IncidentName): number | null {
  const isReplaced = name === 'offline' && observation.isFleetUnreachable;
  if (isReplaced) return observation.now + OUTAGE_GRACE_MS;
  // The end of a mute needs no delay.
  return observation.isMuted ? 0 : null;
}

function applyFinding(
  evaluation: Evaluation,
  observation: Observation,
  name: IncidentName,
  finding: Finding,
): void {
  const { state } = evaluation;
  const { incident, effect } = advanceIncident(state[name], finding, {
    now: observation.now,
    lastAlertAt:
      typeof finding === 'string' ? undefined : state.lastAlertTimes[finding.details.kind],
    suppressedUntilAt: getSuppressedUntilAt(observation, name),
  });
  state[name] = incident;
  if (effect) addEffect(evaluation, effect);
}

function evaluateHashrate(evaluation: Evaluation, observation: Observation, reading: MinerReading) {
  const { state } = evaluation;
  const { now, status } = observation;
  const { hashrateHs } = reading;
  // A hashrate of 0 is for the stoppage rule to evaluate.
  if (!hashrateHs || !isHashing(status) || isRampingUp(observation)) {
    // The polls that confirm an incident must be consecutive.
    if (state.lowHashrate?.alertedAt === null) {
      state.lowHashrate = null;
      state.frozenAverageHs = null;
    }
    return;
  }
  if (hasTuningChanged(state.average, reading)) {
    state.average = EMPTY_AVERAGE;
    state.frozenAverageHs = null;
  }

  const averageHs = state.frozenAverageHs ?? calculateAverageHs(state.average, now);
  const finding = checkHashrate(observation, hashrateHs, averageHs);
  applyFinding(evaluation, observation, 'lowHashrate', finding);
  state.frozenAverageHs = state.lowHashrate ? averageHs : null;
  const isConfirmed =
    typeof finding !== 'string' && state.lowHashrate?.pollCount === finding.requiredPollCount;
  if (!isConfirmed) state.average = addHashrateSample(state.average, reading, now);
}

function evaluateShares(evaluation: Evaluation, observation: Observation, reading: MinerReading) {
  const { state } = evaluation;
  const { miner, now, threshold } = observation;
  const { state: block, find } = detectBlock(state.block, reading, { coin: miner.coin, now });
  state.block = block;
  state.bestShare = trackBestShare(state.bestShare, reading);

  const { highest, previousBest } = state.bestShare;
  const isDue =
    isOperating(observation) && !isWithinRepeatWindow(state.lastAlertTimes.best_share, now);
  if (highest && previousBest !== null && (isDue || !threshold.bestShareAlert)) {
    state.bestShare = { highest, previousBest: null };
    const values = { bestShare: highest.value, previousShare: previousBest };
    // The block_found notification replaces the best_share notification of the same poll.
    if (threshold.bestShareAlert) {
      addEvent(evaluation, observation, { kind: 'best_share', ...values }, find === null);
    }
  }
  // A block is always recorded: blockAlert switches only its notification.
  if (find) {
    addEvent(evaluation, observation, { kind: 'block_found', ...find }, threshold.blockAlert);
  }
}

function evaluatePool(evaluation: Evaluation, observation: Observation): void {
  const { state } = evaluation;
  const key = observation.poolDeviation && JSON.stringify(observation.poolDeviation);
  if (key !== state.poolChangeKey) state.poolChange = null;
  state.poolChangeKey = key;
  applyFinding(evaluation, observation, 'poolChange', checkPool(observation));
}

/** Applies every alert rule to one poll. */
export function evaluateAlertRules(previous: AlertState, observation: Observation): Evaluation {
  const { reading } = observation;
  const evaluation: Evaluation = { state: { ...previous }, effects: [] };

  applyFinding(evaluation, observation, 'offline', checkOffline(observation));
  if (!reading) return evaluation;
  applyFinding(evaluation, observation, 'highTemp', checkTemperature(observation));
  applyFinding(evaluation, observation, 'stoppage', checkStoppage(observation));
  evaluateHashrate(evaluation, observation, reading);
  evaluateShares(evaluation, observation, reading);
  evaluatePool(evaluation, observation);
  return evaluation;
}
