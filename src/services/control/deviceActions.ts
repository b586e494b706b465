import { ACCEPTED, attemptWrite } from '../../api/writeResults';
import { SECOND_MS } from '../../constants/time';
import { createFailure, type ActionResult, type PauseResult } from '../../domain/controlResult';
import type { Capability } from '../../domain/miner';
import { recordReboot, recordSettingsWrite } from '../../domain/status';
import { isWithinWindow } from '../../domain/timeWindow';
import { runDetached } from '../../utils/runDetached';
import type { ControlDependencies } from './controlDependencies';
import {
  ControlRefusal,
  type DeviceAccess,
  type DeviceSnapshot,
  type VerifiedDevice,
} from './deviceAccess';
import { readUntilConfirmed } from './readBack';

export interface RebootOptions {
  oneTimeCode?: string;
  /** Runs after every other check and just before the request. False vetoes the reboot. */
  shouldReboot?: (snapshot: DeviceSnapshot) => boolean | Promise<boolean>;
}

export function requireCapability({ state }: VerifiedDevice, capability: Capability): void {
  if (!state.capabilities.includes(capability)) throw new ControlRefusal('unsupported');
}

/** A device can act on a request and never answer it, so a missing reply counts as sent. */
export async function sendAction(sendRequest: () => Promise<void>): Promise<ActionResult> {
  const result = await attemptWrite(() => sendRequest().then(() => ACCEPTED));
  if (result.outcome === 'rejected') return createFailure('rejected', result.deviceMessage);
  return { outcome: 'sent', isAcknowledged: result.outcome !== 'unanswered' };
}

export function createDeviceActions(
  { platform: { clock }, polling }: ControlDependencies,
  { verifyDevice, assertUnchanged }: DeviceAccess,
) {
  /** No poll follows: a device that answers once more would end the "Reconnecting" state. */
  async function rebootMiner(
    minerId: string,
    { oneTimeCode, shouldReboot }: RebootOptions,
  ): Promise<ActionResult> {
    const device = await verifyDevice(minerId, { oneTimeCode });
    const { miner, reading, state, driver, connection } = device;
    const { reboot } = device.control;
    requireCapability(device, 'reboot');
    if (!reboot) throw new ControlRefusal('unsupported');

    const { rebootedAt } = polling.getStatus(minerId);
    if (isWithinWindow(rebootedAt, driver.minRestartIntervalS * SECOND_MS, clock.getTimeMs())) {
      throw new ControlRefusal('too_soon');
    }
    if (shouldReboot && !(await shouldReboot({ miner, reading, state }))) {
      throw new ControlRefusal('vetoed');
    }

    let isSent = false;
    try {
      await polling.updateStatus(minerId, (status) => recordReboot(status, clock.getTimeMs()));
      assertUnchanged(miner);
      const result = await sendAction(() => reboot(connection));
      isSent = result.outcome === 'sent';
      return result;
    } finally {
      if (!isSent)
        runDetached(polling.updateStatus(minerId, (status) => ({ ...status, rebootedAt })));
    }
  }

  async function setPaused(
    minerId: string,
    isPaused: boolean,
    oneTimeCode: string | undefined,
  ): Promise<PauseResult> {
    const device = await verifyDevice(minerId, { oneTimeCode });
    const sendPauseState = device.control.setPaused;
    requireCapability(device, 'pause');
    if (!sendPauseState) throw new ControlRefusal('unsupported');

    const result = await sendAction(() => sendPauseState(device.connection, isPaused));
    if (result.outcome === 'failed') return result;
    runDetached(
      polling.updateStatus(minerId, (status) => recordSettingsWrite(status, clock.getTimeMs())),
    );
    const isConfirmed = ({ reading }: DeviceSnapshot) => reading.isPaused === isPaused;
    const snapshot = await readUntilConfirmed(clock, () => verifyDevice(minerId), isConfirmed);
    runDetached(polling.pollMiners([minerId]));
    if (!snapshot) return { outcome: 'unconfirmed', cause: 'no_reply' };
    return isConfirmed(snapshot)
      ? { outcome: 'applied' }
      : { outcome: 'unconfirmed', cause: 'value_differs' };
  }

  return { rebootMiner, setPaused };
}
