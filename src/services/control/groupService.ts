import { createStore } from 'zustand/vanilla';

import { isRetryable, type GroupAction, type GroupResult } from '../../domain/groupAction';
import type { MinerType } from '../../domain/miner';
import {
  listRestartIds,
  listResultIds,
  type GroupRun,
  type GroupState,
} from '../../store/controlStores';
import { createGroupStep, type GroupDependencies } from './groupStep';

/** Applies one action to several miners in sequence. There is at most one run, kept in memory. */
export function createGroupService(dependencies: GroupDependencies) {
  const store = createStore<GroupState>(() => ({ run: null }));
  const applyToMiner = createGroupStep(dependencies);
  const getPhase = () => store.getState().run?.phase ?? 'finished';

  function updateRun(changes: Partial<GroupRun>): void {
    store.setState(({ run }) => ({ run: run && { ...run, ...changes } }));
  }

  /** Keeps the results of the members of `run` that are not in `minerIds`. */
  async function processMiners(run: GroupRun, action: GroupAction, minerIds: string[]) {
    if (getPhase() !== 'finished') return;
    const results = new Map<string, GroupResult>(run.results);
    minerIds.forEach((minerId) => results.delete(minerId));
    store.setState({ run: { ...run, phase: 'running' } });

    for (const minerId of minerIds) {
      if (getPhase() === 'stopping') {
        results.set(minerId, run.results.get(minerId) ?? { outcome: 'skipped', reason: 'stopped' });
        continue;
      }
      updateRun({ activeMinerId: minerId, results: new Map(results) });
      results.set(minerId, await applyToMiner(minerId, run.type, action));
    }
    updateRun({ activeMinerId: null, results, phase: 'finished' });
  }

  return {
    store,

    /** Resolves when the run has finished. Does nothing while another run is in progress. */
    startRun(type: MinerType, action: GroupAction, minerIds: string[]): Promise<void> {
      const members = minerIds.map((id) => ({
        id,
        name: dependencies.miners.getMiner(id)?.name ?? '',
      }));
      const results = new Map<string, GroupResult>();
      const run = { type, action, members, results, activeMinerId: null };
      return processMiners({ ...run, phase: 'running' }, action, minerIds);
    },

    async retryFailures(): Promise<void> {
      const { run } = store.getState();
      if (run) await processMiners(run, run.action, listResultIds(run, isRetryable));
    },

    /** Reboots the miners that apply the run's change only after a restart. */
    async rebootPendingMiners(): Promise<void> {
      const { run } = store.getState();
      if (run) await processMiners(run, { kind: 'reboot' }, listRestartIds(run));
    },

    /** The miner in progress finishes, because its write may already have been sent. */
    stopRun(): void {
      if (getPhase() === 'running') updateRun({ phase: 'stopping' });
    },

    dismissRun(): void {
      if (getPhase() === 'finished') store.setState({ run: null });
    },
  };
}
