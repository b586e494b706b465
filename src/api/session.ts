import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { POLL_INTERVAL_RANGE_S } from '../domain/settings';
import { isWithinWindow } from '../domain/timeWindow';
import type { DriverSession, MinerConnection } from './driver';

const SLOW_READ_INTERVAL_MS = MINUTE_MS;
const SLOW_READ_OFFSET_STEP_MS = POLL_INTERVAL_RANGE_S.min * SECOND_MS;

/** Spreads the slow reads of consecutive `sessionIndex` values over the poll cycles of a minute. */
export function createStaggeredSession(sessionIndex: number): DriverSession {
  return { slowReadOffsetMs: (sessionIndex * SLOW_READ_OFFSET_STEP_MS) % SLOW_READ_INTERVAL_MS };
}

/** A value, such as a login token, that a driver keeps per miner until the session is replaced. */
export function createSessionValue<Value>() {
  const values = new WeakMap<DriverSession, Value>();
  return {
    get: (connection: MinerConnection) => values.get(connection.session),
    set: (connection: MinerConnection, value: Value) => {
      values.set(connection.session, value);
    },
    clear: (connection: MinerConnection) => {
      values.delete(connection.session);
    },
  };
}

type DeviceRead<Value> = (connection: MinerConnection) => Promise<Value>;

type CachedRead<Value> = (connection: MinerConnection, key?: unknown) => Promise<Value>;

/**
 * Wraps `readValue` so that it reaches the device once per `maxAgeMs`, and at once when `key`
 * differs from that of the previous call. A session's first value starts at `getInitialAgeMs`.
 */
export function cacheRead<Value>(
  readValue: DeviceRead<Value>,
  maxAgeMs: number,
  getInitialAgeMs: (session: DriverSession) => number = () => 0,
): CachedRead<Value> {
  const cache = createSessionValue<{ value: Value; readAt: number; key: unknown }>();
  return async (connection, key) => {
    const now = connection.clock.getTimeMs();
    const entry = cache.get(connection);
    if (entry && entry.key === key && isWithinWindow(entry.readAt, maxAgeMs, now)) {
      return entry.value;
    }
    const value = await readValue(connection);
    const readAt = entry ? now : now - getInitialAgeMs(connection.session);
    cache.set(connection, { value, readAt, key });
    return value;
  };
}

/** Reads slow-changing values once a minute, at the session's `slowReadOffsetMs`. */
export function cacheSlowRead<Value>(readValue: DeviceRead<Value>): CachedRead<Value> {
  return cacheRead(readValue, SLOW_READ_INTERVAL_MS, (session) => session.slowReadOffsetMs ?? 0);
}

/**
 * For the pool and pause state, which decides between stuck, paused and pool down. It is read on
 * every poll without a hashrate, on the first poll after that, and otherwise as by `cacheSlowRead`.
 */
export function cacheWhileHashing<Value>(
  readValue: DeviceRead<Value>,
): (connection: MinerConnection, hashrateHs: number | null, key?: string) => Promise<Value> {
  const readCachedValue = cacheSlowRead(readValue);
  return (connection, hashrateHs, key) => readCachedValue(connection, hashrateHs ? key : Symbol());
}
