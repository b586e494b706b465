import { concatBytes } from '@noble/hashes/utils.js';

import { MAX_REPLY_BYTES } from '../../constants/limits';
import type { Clock } from '../../platform/clock';
import { MinerError, type MinerErrorKind } from '../minerError';

const decoder = new TextDecoder();

export interface ExchangeOptions {
  host: string;
  signal?: AbortSignal;
}

/**
 * One request in flight. The first of reply, timeout, size limit and cancellation settles it, and
 * aborts `signal` to release the socket. The native libraries give neither usable timeouts nor
 * distinguishable errors, so the kind of a failure comes from this class's own state.
 */
export class Exchange<Result> {
  private readonly controller = new AbortController();
  private readonly chunks: Uint8Array[] = [];
  private readonly abortListener = this.rejectAsCancelled.bind(this);
  private byteCount = 0;
  private cancelTimer?: () => void;
  private isSettled = false;

  readonly signal = this.controller.signal;

  /** Throws `aborted` if `options.signal` has already aborted, so that nothing is sent. */
  constructor(
    private readonly clock: Clock,
    private readonly options: ExchangeOptions,
    private readonly resolve: (result: Result) => void,
    private readonly reject: (error: MinerError) => void,
  ) {
    if (options.signal?.aborted) {
      throw new MinerError('aborted', `Request to host=${options.host} was not sent`);
    }
    options.signal?.addEventListener('abort', this.abortListener);
  }

  /** Replaces the running timer. */
  restartTimer(timeoutMs: number): void {
    if (this.isSettled) return;
    const { host } = this.options;
    this.cancelTimer?.();
    this.cancelTimer = this.clock.startTimer(timeoutMs, () =>
      this.rejectWith('timeout', `No reply from host=${host} within timeoutMs=${timeoutMs}`),
    );
  }

  appendChunk(chunk: Uint8Array): void {
    this.byteCount += chunk.length;
    if (this.byteCount <= MAX_REPLY_BYTES) {
      this.chunks.push(chunk);
      return;
    }
    const message = `Reply from host=${this.options.host} exceeded maxBytes=${MAX_REPLY_BYTES}`;
    this.rejectWith('invalid_reply', message);
  }

  /** `createResult` receives the chunks so far as text. */
  resolveReply(createResult: (text: string) => Result): void {
    if (this.isSettled) return;
    this.releaseResources();
    this.resolve(createResult(decoder.decode(concatBytes(...this.chunks))));
  }

  /** The library's error is dropped, because its text can contain a URL with a password. */
  rejectAsUnreachable(): void {
    this.rejectWith('unreachable', `Connection to host=${this.options.host} failed`);
  }

  private rejectAsCancelled(): void {
    this.rejectWith('aborted', `Request to host=${this.options.host} was cancelled`);
  }

  private rejectWith(kind: MinerErrorKind, message: string): void {
    if (this.isSettled) return;
    this.releaseResources();
    this.reject(new MinerError(kind, message));
  }

  private releaseResources(): void {
    this.isSettled = true;
    this.cancelTimer?.();
    this.options.signal?.removeEventListener('abort', this.abortListener);
    this.controller.abort();
  }
}
