import { MINUTE_MS } from '../constants/time';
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

/** Wraps a read of slow-changing values so that it reaches the device once per `maxAgeMs`. */
export function cacheSlowRead<Value>(
  readValue: (connection: MinerConnection) => Promise<Value>,
  maxAgeMs = MINUTE_MS,
): (connection: MinerConnection) => Promise<Value> {
  const cache = createSessionValue<{ value: Value; readAt: number }>();
  return async (connection) => {
    const now = connection.clock.getTimeMs();
    const entry = cache.get(connection);
    if (entry && Math.abs(now - entry.readAt) < maxAgeMs) return entry.value;
    const value = await readValue(connection);
    cache.set(connection, { value, readAt: now });
    return value;
  };
}
