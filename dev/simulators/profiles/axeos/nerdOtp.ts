import type { SimulatedMiner } from '../../simulatedMiner';
import { replyWithText, type RouteHandler } from './routing';

const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_MS = 60_000;
const LOCKOUT_MS = 5 * 60_000;

/** The one code that the simulator accepts, in place of a time-based one. */
export const NERD_ONE_TIME_CODE = '246810';

/** Returns a wrapper for protected routes. They share one failure count, as on the device. */
export function createOtpGuard(miner: SimulatedMiner): (handler: RouteHandler) => RouteHandler {
  let failureTimes: number[] = [];
  let lockedUntil = -Infinity;

  return (handler) => (request, query) => {
    const now = miner.clock.getTimeMs();
    if (now < lockedUntil) return replyWithText('blocked for 5 minutes', 401);
    if (request.headers['x-totp'] === NERD_ONE_TIME_CODE) return handler(request, query);

    failureTimes = [...failureTimes.filter((failedAt) => now - failedAt < FAILURE_WINDOW_MS), now];
    if (failureTimes.length >= MAX_FAILURE_COUNT) lockedUntil = now + LOCKOUT_MS;
    return replyWithText('OTP/Session required', 401);
  };
}
