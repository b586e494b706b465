export type MinerErrorKind =
  /** No complete reply within the timeout. A write may still have been applied. */
  | 'timeout'
  /** The connection was refused or dropped. A write may still have been applied. */
  | 'unreachable'
  | 'aborted'
  /** The reply is oversized, malformed, a redirect, or from another kind of device. */
  | 'invalid_reply'
  /** The credential is missing or wrong. */
  | 'unauthorized'
  /** The secure store is locked, so the credential could not be read. */
  | 'credential_unavailable'
  /** The one-time code is missing or wrong. */
  | 'one_time_code'
  /** The device refused a write; `deviceMessage` holds its reason. */
  | 'rejected'
  | 'identity_mismatch'
  | 'forbidden_host';

/** `message` is for programmers, and never contains a request path, a reply body or a secret. */
export class MinerError extends Error {
  constructor(
    readonly kind: MinerErrorKind,
    message: string,
    /** The device's own words, with passwords removed. */
    readonly deviceMessage: string | null = null,
  ) {
    super(message);
    this.name = 'MinerError';
  }
}

export function isMinerError(error: unknown, ...kinds: MinerErrorKind[]): error is MinerError {
  return error instanceof MinerError && (kinds.length === 0 || kinds.includes(error.kind));
}

/** Whether the device gave no reply, as opposed to a reply that the app cannot use. */
export function isNoReplyError(error: unknown): boolean {
  return isMinerError(error, 'timeout', 'unreachable');
}
