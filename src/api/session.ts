import { MINUTE_MS } from '../constants/time';
import { isWithinWindow } from '../domain/timeWindow';
import type { DriverSession, MinerConnection } from './driver';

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

/**
 * Wraps a read of slow-changing values so that it reaches the device once per `maxAgeMs`, and at
 * once when `key` differs from that of the previous call.
 */
export function cacheSlowRead<Value>(
  readValue: DeviceRead<Value>,
  maxAgeMs = MINUTE_MS,
): (connection: MinerConnection, key?: unknown) => Promise<Value> {
  const cache = createSessionValue<{ value: Value; readAt: number; key: unknown }>();
  return async (connection, key) => {
    const now = connection.clock.getTimeMs();
    const entry = cache.get(connection);
    if (entry && entry.key === key && isWithinWindow(entry.readAt, maxAgeMs, now)) {
      return entry.value;
    }
    const value = await readValue(connection);
    cache.set(connection, { value, readAt: now, key });
    return value;
  };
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
