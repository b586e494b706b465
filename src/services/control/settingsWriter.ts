import type { WriteResults } from '../../api/driver';
import { ACCEPTED, assignResult, attemptWrite } from '../../api/writeResults';
import { findChangeProblem, listChangedFields, type Tuning } from '../../domain/changeValidation';
import type { ControlFailure, FieldResults } from '../../domain/controlResult';
import type { ControlState, SettingsChange } from '../../domain/minerSettings';
import { recordSettingsWrite } from '../../domain/status';
import { runDetached } from '../../utils/runDetached';
import type { ControlDependencies } from './controlDependencies';
import {
  ControlRefusal,
  type DeviceAccess,
  type DeviceSnapshot,
  type VerifiedDevice,
} from './deviceAccess';
import { areResultsFinal, resolveFieldResults } from './fieldResults';
import { readUntilConfirmed } from './readBack';

/** Runs after the identity check and just before the write. Null or no field vetoes the write. */
export type ChangeDeriver = (
  snapshot: DeviceSnapshot,
) => SettingsChange | null | Promise<SettingsChange | null>;

export interface SettingsOptions {
  oneTimeCode?: string;
  /** Values that this device reported earlier. They may be restored even if out of range. */
  originalTuning?: Tuning;
}

export type SettingsResult =
  | ControlFailure
  | {
      outcome: 'written';
      change: SettingsChange;
      fields: FieldResults;
      /** The read-back, or null when there is none. */
      state: ControlState | null;
    };

async function sendChange(device: VerifiedDevice, change: SettingsChange): Promise<WriteResults> {
  let fieldResults: WriteResults | undefined;
  const requestResult = await attemptWrite(async () => {
    fieldResults = await device.control.writeSettings?.(device.connection, change, device.state);
    return ACCEPTED;
  });
  return fieldResults ?? assignResult(listChangedFields(change), requestResult);
}

export function createSettingsWriter(
  { platform: { clock }, polling, poolWatch }: ControlDependencies,
  { verifyDevice, assertUnchanged }: DeviceAccess,
) {
  /** Announces a pool write first, so that no poll reports it as a change by someone else. */
  async function sendAnnouncedChange(device: VerifiedDevice, change: SettingsChange) {
    const { miner } = device;
    let isPoolSent = false;
    if (change.pool) await poolWatch.expectPoolChange(miner.id, change.pool);
    try {
      assertUnchanged(miner);
      const writeResults = await sendChange(device, change);
      isPoolSent = writeResults.pool?.outcome !== 'rejected';
      return writeResults;
    } finally {
      if (change.pool && !isPoolSent) runDetached(poolWatch.cancelExpectedChange(miner.id));
    }
  }

  return async function writeSettings(
    minerId: string,
    source: SettingsChange | ChangeDeriver,
    { oneTimeCode, originalTuning }: SettingsOptions,
  ): Promise<SettingsResult> {
    const device = await verifyDevice(minerId, { oneTimeCode });
    const { miner, reading, state } = device;
    if (!device.control.writeSettings) throw new ControlRefusal('unsupported');
    const change = typeof source === 'function' ? await source({ miner, reading, state }) : source;
    if (!change || listChangedFields(change).length === 0) throw new ControlRefusal('vetoed');
    const problem = findChangeProblem(change, state, originalTuning);
    if (problem) throw new ControlRefusal(problem);
    if (state.needsOneTimeCode && !oneTimeCode) throw new ControlRefusal('one_time_code');

    const writeResults = await sendAnnouncedChange(device, change);
    if (Object.values(writeResults).some(({ outcome }) => outcome !== 'rejected')) {
      runDetached(
        polling.updateStatus(minerId, (status) => recordSettingsWrite(status, clock.getTimeMs())),
      );
    }

    const write = { change, previousSettings: state.settings, writeResults };
    const snapshot = areResultsFinal(resolveFieldResults(write, null))
      ? null
      : await readUntilConfirmed(
          clock,
          () => verifyDevice(minerId, { writtenWorker: change.pool?.worker }),
          (readBack) => areResultsFinal(resolveFieldResults(write, readBack)),
        );
    runDetached(polling.pollMiners([minerId]));
    const fields = resolveFieldResults(write, snapshot);
    return { outcome: 'written', change, fields, state: snapshot?.state ?? null };
  };
}
