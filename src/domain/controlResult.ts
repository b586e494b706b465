import type { SettingsField } from './minerSettings';

export type ChangeProblem = 'unsupported' | 'out_of_range' | 'invalid_pool';

export type ControlFailureReason =
  | ChangeProblem
  | 'miner_deleted'
  /** The miner's address or identity changed in the store during the operation. */
  | 'miner_edited'
  | 'no_network'
  | 'unreachable'
  | 'invalid_reply'
  | 'wrong_device'
  /** The device has no MAC address, and its pool worker is not one that the user accepted. */
  | 'other_worker'
  /** The device did not report the value by which it is identified. */
  | 'unverified'
  | 'unauthorized'
  | 'credential_unavailable'
  | 'one_time_code'
  | 'rejected'
  /** The previous reboot was less than the driver's `minRestartIntervalS` ago. */
  | 'too_soon'
  /** The caller's guard declined the write. */
  | 'vetoed'
  | 'internal';

/** The device was not changed. */
export interface ControlFailure {
  outcome: 'failed';
  reason: ControlFailureReason;
  /** The device's own words, with passwords removed. */
  deviceMessage: string | null;
}

export type FieldResult =
  | { outcome: 'applied' }
  | { outcome: 'needs_restart' }
  | { outcome: 'rejected'; deviceMessage: string | null }
  | { outcome: 'unconfirmed'; cause: 'no_reply' | 'value_differs' | 'not_readable' };

export type FieldResults = Partial<Record<SettingsField, FieldResult>>;

/** A reboot or an identify signal, neither of which can be read back. */
export type ActionResult = ControlFailure | { outcome: 'sent'; isAcknowledged: boolean };

export type PauseResult =
  ControlFailure | Extract<FieldResult, { outcome: 'applied' | 'unconfirmed' }>;

export function createFailure(
  reason: ControlFailureReason,
  deviceMessage: string | null = null,
): ControlFailure {
  return { outcome: 'failed', reason, deviceMessage };
}

/** Whether the device has stored the value, now or for its next start. */
export function isStored(result: FieldResult | undefined): boolean {
  return result?.outcome === 'applied' || result?.outcome === 'needs_restart';
}

/** Whether the device took the value, as far as it can tell. Sending it again would add nothing. */
export function isAccepted(result: FieldResult | undefined): boolean {
  return isStored(result) || (result?.outcome === 'unconfirmed' && result.cause === 'not_readable');
}
