import { SECOND_MS } from '../../constants/time';
import type { ControlFailureReason } from '../../domain/controlResult';
import { waitForDelay, type Clock } from '../../platform/clock';
import { convertToFailure, type DeviceSnapshot } from './deviceAccess';

/** A device that answers with the old value gets 10 s: an Avalon enters standby after 5 s. */
const MISMATCH_DELAY_MS = 2 * SECOND_MS;
const MAX_MISMATCH_COUNT = 6;
/** A device that restarts its mining process to apply a write gets at least 90 s. */
const NO_REPLY_DELAY_MS = 5 * SECOND_MS;
const MAX_NO_REPLY_COUNT = 19;

/** How a device can appear while it restarts. A refused credential is not sent again. */
const TRANSIENT_REASONS: ControlFailureReason[] = ['unreachable', 'invalid_reply', 'unverified'];

/** Reads until `isConfirmed` holds or the attempts run out. Null when no read succeeded. */
export async function readUntilConfirmed(
  clock: Clock,
  readDevice: () => Promise<DeviceSnapshot>,
  isConfirmed: (snapshot: DeviceSnapshot) => boolean,
): Promise<DeviceSnapshot | null> {
  let snapshot: DeviceSnapshot | null = null;
  let mismatchCount = 0;
  let noReplyCount = 0;
  for (;;) {
    try {
      snapshot = await readDevice();
      mismatchCount += 1;
      if (isConfirmed(snapshot) || mismatchCount === MAX_MISMATCH_COUNT) return snapshot;
      await waitForDelay(clock, MISMATCH_DELAY_MS);
    } catch (error) {
      noReplyCount += 1;
      const isTransient = TRANSIENT_REASONS.includes(convertToFailure(error).reason);
      if (!isTransient || noReplyCount === MAX_NO_REPLY_COUNT) return snapshot;
      await waitForDelay(clock, NO_REPLY_DELAY_MS);
    }
  }
}
