import type { ControlFailure } from '../../domain/controlResult';
import type { ControlState, SettingsChange } from '../../domain/minerSettings';
import { runDetached } from '../../utils/runDetached';
import { createSerialQueue, type SerialQueue } from '../../utils/serialQueue';
import type { ControlDependencies } from './controlDependencies';
import { convertToFailure, createDeviceAccess } from './deviceAccess';
import { createDeviceActions, type RebootOptions } from './deviceActions';
import { createIdentifySignal } from './identifySignal';
import { createSettingsWriter, type ChangeDeriver, type SettingsOptions } from './settingsWriter';

export type ControlStateResult = ControlFailure | { outcome: 'read'; state: ControlState };

export type ControlService = ReturnType<typeof createControlService>;

/**
 * The only path by which the app writes to a device. Each operation verifies the device's identity
 * first, sends its write once, and resolves with a result: none rejects. A callback passed to an
 * operation must not await another operation on the same miner.
 */
export function createControlService(dependencies: ControlDependencies) {
  const queues = new Map<string, SerialQueue>();

  function runOperation<Result>(
    minerId: string,
    operation: () => Promise<Result>,
  ): Promise<Result | ControlFailure> {
    const enqueue = queues.get(minerId) ?? createSerialQueue();
    queues.set(minerId, enqueue);
    return enqueue(operation).catch(convertToFailure);
  }

  const access = createDeviceAccess(dependencies);
  const actions = createDeviceActions(dependencies, access);
  const writeSettings = createSettingsWriter(dependencies, access);
  const startSignal = createIdentifySignal(dependencies.platform.clock, access, (minerId, stop) =>
    runDetached(runOperation(minerId, stop)),
  );

  return {
    readControlState: (minerId: string): Promise<ControlStateResult> =>
      runOperation(minerId, async () => {
        const { state } = await access.verifyDevice(minerId);
        return { outcome: 'read' as const, state };
      }),

    /** Sends nothing unless every field of the change is supported and in range. */
    applySettings: (
      minerId: string,
      change: SettingsChange | ChangeDeriver,
      options: SettingsOptions = {},
    ) => runOperation(minerId, () => writeSettings(minerId, change, options)),

    rebootMiner: (minerId: string, options: RebootOptions = {}) =>
      runOperation(minerId, () => actions.rebootMiner(minerId, options)),

    setPaused: (minerId: string, isPaused: boolean, oneTimeCode?: string) =>
      runOperation(minerId, () => actions.setPaused(minerId, isPaused, oneTimeCode)),

    /** A signal that does not end by itself is turned off after 30 s. */
    identifyMiner: (minerId: string) => runOperation(minerId, () => startSignal(minerId)),
  };
}
