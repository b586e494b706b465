import { useShallow } from 'zustand/react/shallow';

import type { Tone } from '../components/tones';
import type { Miner } from '../domain/miner';
import { findMinerProblem, getDisplayState, isReadingStale } from '../domain/minerCondition';
import type { AlertContext, DisplayState, MinerProblem } from '../domain/minerCondition';
import type { MinerReading } from '../domain/reading';
import { getLiveReading, type MinerStatus } from '../domain/status';
import { selectStatus } from '../store/fleetStore';
import { selectThreshold } from '../store/ruleStore';
import { useFocusedStore } from './useFocusedSubscription';
import { useServices } from './useServices';
import { useFleet, useMiner, useMinerStatus, useNetworkProblem, useRules } from './useStores';

const STATE_TONES: Record<DisplayState, Tone> = {
  online: 'online',
  offline: 'fault',
  stuck: 'fault',
  starting: 'caution',
  paused: 'caution',
  pool_down: 'caution',
  unauthorized: 'caution',
  reconnecting: 'caution',
  suspended: 'secondary',
  unknown: 'secondary',
};

/** Everything that a row, a tile and the detail screen derive from one miner. */
export interface MinerView {
  miner: Miner;
  status: MinerStatus;
  /** Null while the miner is offline. */
  reading: MinerReading | null;
  state: DisplayState;
  stateTone: Tone;
  /** The values are the last known ones, and are greyed. */
  isStale: boolean;
  problem: MinerProblem | null;
  alertContext: AlertContext;
}

/** Null once the miner has been deleted. */
export function useMinerView(minerId: string): MinerView | null {
  const { alerts, platform } = useServices();
  const miner = useMiner(minerId);
  const status = useMinerStatus(minerId);
  const isNetworkDown = useNetworkProblem() !== null;
  const maxTempC = useRules((rules) => miner && selectThreshold(rules, miner).maxTempC);
  const state = useFleet(
    (fleet) =>
      miner && getDisplayState(miner, selectStatus(fleet, minerId), platform.clock.getTimeMs()),
  );
  const incidents = useFocusedStore(
    alerts.stateStore,
    useShallow(({ states }) => {
      const alertState = states.get(minerId);
      return {
        highTempAlertedAt: alertState?.highTemp?.alertedAt ?? null,
        lowHashrateAlertedAt: alertState?.lowHashrate?.alertedAt ?? null,
        baselineHashrateHs: alertState?.frozenAverageHs ?? null,
      };
    }),
  );
  if (!miner || !state || maxTempC === undefined) return null;

  const alertContext = { maxTempC, ...incidents };
  const isStale = isNetworkDown || state === 'reconnecting' || isReadingStale(status);
  return {
    miner,
    status,
    reading: getLiveReading(status),
    state,
    stateTone: isStale && state === 'online' ? 'secondary' : STATE_TONES[state],
    isStale,
    problem: findMinerProblem(state, status, alertContext),
    alertContext,
  };
}
