import { concatBytes } from '@noble/hashes/utils.js';

import { MAX_REPLY_BYTES } from '../../constants/limits';
import type { Clock } from '../../platform/clock';
import { MinerError, type MinerErrorKind } from '../minerError';

const decoder = new TextDecoder();

/** One request in flight: its timer, its abort signal and the bytes received so far. */
export interface Exchange {
  signal: AbortSignal;
  appendChunk(chunk: Uint8Array): void;
  /** Replaces the running timer. */
  restartTimer(timeoutMs: number): void;
  decodeReply(): string;
}

export interface ExchangeOptions {
  host: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * Races `send` against the timeout and the size limit, and always releases the socket. The native
 * libraries give neither usable timeouts nor distinguishable errors, so the kind of a failure
 * comes from this function's own state.
 */
export async function runExchange<Result>(
  clock: Clock,
  { host, timeoutMs, signal }: ExchangeOptions,
  send: (exchange: Exchange) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) throw new MinerError('aborted', `Request to host=${host} was cancelled`);

  const controller = new AbortController();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let cancelTimer: (() => void) | undefined;
  let handleAbort = () => {};

  try {
    return await new Promise<Result>((resolve, reject) => {
      const rejectWithError = (kind: MinerErrorKind, message: string) =>
        reject(new MinerError(kind, message));
      handleAbort = () => rejectWithError('aborted', `Request to host=${host} was cancelled`);
      signal?.addEventListener('abort', handleAbort);

      const exchange: Exchange = {
        signal: controller.signal,
        appendChunk(chunk) {
          byteCount += chunk.length;
          if (byteCount <= MAX_REPLY_BYTES) chunks.push(chunk);
          else
            rejectWithError(
              'invalid_reply',
              `Reply from host=${host} exceeded maxBytes=${MAX_REPLY_BYTES}`,
            );
        },
        restartTimer(delayMs) {
          cancelTimer?.();
          if (controller.signal.aborted) return;
          cancelTimer = clock.startTimer(delayMs, () =>
            rejectWithError('timeout', `No reply from host=${host} within timeoutMs=${delayMs}`),
          );
        },
        decodeReply: () => decoder.decode(concatBytes(...chunks)),
      };

      exchange.restartTimer(timeoutMs);
      // The library's error is dropped, because its text can contain a URL with a password.
      send(exchange).then(resolve, () =>
        rejectWithError('unreachable', `Connection to host=${host} failed`),
      );
    });
  } finally {
    cancelTimer?.();
    signal?.removeEventListener('abort', handleAbort);
    controller.abort();
  }
}
