import type { DriverControl } from '../src/api/driver';
import type { PoolChange, SettingsChange } from '../src/domain/minerSettings';
import { connectSimulator } from './driverHarness';

export const NEW_POOL = {
  host: 'solo.example',
  port: 4444,
  worker: 'bc1qnew.rig',
  password: 'new-secret',
} satisfies PoolChange;

export const POOL_WITHOUT_PASSWORD: PoolChange = { ...NEW_POOL, password: null };

/** `NEW_POOL` in the keys of the AxeOS family, without its password. */
export const NEW_POOL_KEYS = {
  stratumURL: NEW_POOL.host,
  stratumPort: NEW_POOL.port,
  stratumUser: NEW_POOL.worker,
};

/** A simulator with its driver's calls bound to the connection. A call that the driver lacks throws. */
export function connectControl(...parameters: Parameters<typeof connectSimulator>) {
  const simulator = connectSimulator(...parameters);
  const { clock, connection, driver } = simulator;
  const control = driver.control as Required<DriverControl>;
  const readControlState = () => control.readControlState(connection);
  return {
    ...simulator,
    control,
    readControlState,
    readMiner: () => driver.readMiner(connection),
    readHistory: async (sinceAt: number) => (await driver.readHistory?.(connection, sinceAt)) ?? [],
    async writeSettings(change: SettingsChange) {
      const state = await readControlState();
      return clock.runUntilSettled(control.writeSettings(connection, change, state));
    },
    reboot: () => control.reboot(connection),
    identify: () => control.identify(connection),
    setPaused: (isPaused: boolean) => control.setPaused(connection, isPaused),
  };
}
