import { SECOND_MS } from '../../constants/time';
import type { ActionResult } from '../../domain/controlResult';
import type { Miner } from '../../domain/miner';
import { hasSameTarget } from '../../domain/writeIdentity';
import type { Clock, Unsubscribe } from '../../platform/clock';
import { ControlRefusal, type DeviceAccess } from './deviceAccess';
import { requireCapability, sendAction } from './deviceActions';

const SIGNAL_DURATION_MS = 30 * SECOND_MS;

/** A signal that stays on until the app turns it off. */
interface ActiveSignal {
  miner: Miner;
  turnOff: () => Promise<void>;
  cancelTimer?: Unsubscribe;
}

/** `enqueueOperation` runs the delayed turn-off in the miner's operation queue. */
export function createIdentifySignal(
  clock: Clock,
  { verifyDevice, assertUnchanged }: DeviceAccess,
  enqueueOperation: (minerId: string, operation: () => Promise<ActionResult>) => void,
) {
  const activeSignals = new Map<string, ActiveSignal>();

  async function stopSignal({ miner, turnOff }: ActiveSignal): Promise<ActionResult> {
    activeSignals.delete(miner.id);
    await verifyDevice(miner.id);
    // `turnOff` is bound to the address at which the signal was started.
    assertUnchanged(miner);
    return sendAction(turnOff);
  }

  function scheduleStop(signal: ActiveSignal): void {
    signal.cancelTimer?.();
    signal.cancelTimer = clock.startTimer(SIGNAL_DURATION_MS, () =>
      enqueueOperation(signal.miner.id, () => stopSignal(signal)),
    );
    activeSignals.set(signal.miner.id, signal);
  }

  return async function startSignal(minerId: string): Promise<ActionResult> {
    const device = await verifyDevice(minerId);
    const { identify } = device.control;
    requireCapability(device, 'identify');
    if (!identify) throw new ControlRefusal('unsupported');

    // A second start would record the signal itself as the state to restore.
    const activeSignal = activeSignals.get(minerId);
    if (activeSignal && hasSameTarget(activeSignal.miner, device.miner)) {
      scheduleStop(activeSignal);
      return { outcome: 'sent', isAcknowledged: true };
    }
    return sendAction(async () => {
      const turnOff = await identify(device.connection);
      if (turnOff) scheduleStop({ miner: device.miner, turnOff });
    });
  };
}
