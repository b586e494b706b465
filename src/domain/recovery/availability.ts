import type { Miner } from '../miner';
import type { RecoveryPolicy } from '../recoveryPolicy';

export type DisabledReason = 'opted_out' | 'unsupported' | 'type_disabled' | 'suspended';

/** Why auto-recovery does not apply to `miner`, or null. */
export function findDisabledReason(
  miner: Miner,
  policy: RecoveryPolicy,
  isOptedIn: boolean,
): DisabledReason | null {
  if (!isOptedIn) return 'opted_out';
  if (!policy.rebootEnabled) return 'type_disabled';
  if (miner.isMonitoringSuspended) return 'suspended';
  return miner.capabilities.includes('reboot') ? null : 'unsupported';
}
