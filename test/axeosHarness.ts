import { getProfile } from '../dev/simulators/profiles';
import type { SimulatedMiner } from '../dev/simulators/simulatedMiner';
import {
  replyWithJson,
  type SimulatedHttpReply,
  type SimulatorProfile,
} from '../dev/simulators/simulatorProfile';
import type { SettingsChange } from '../src/domain/minerSettings';
import { connectSimulator } from './driverHarness';

/** A profile whose replies to `GET path` pass through `replaceReply`. */
export function overrideReply(
  profileId: string,
  path: string,
  replaceReply: (reply: SimulatedHttpReply) => SimulatedHttpReply,
): SimulatorProfile {
  const profile = getProfile(profileId);
  return {
    ...profile,
    createServers(miner) {
      const handleRequest = profile.createServers(miner).http?.[80];
      return {
        http: {
          80(request) {
            const reply = handleRequest?.(request) ?? null;
            const isOverridden = request.method === 'GET' && request.path.split('?')[0] === path;
            return reply && isOverridden ? replaceReply(reply) : reply;
          },
        },
      };
    },
  };
}

/** A profile whose system information has other values. An undefined value drops its key. */
export function overrideInfo(profileId: string, keys: object): SimulatorProfile {
  return overrideReply(profileId, '/api/system/info', ({ body }) =>
    replyWithJson({ ...(JSON.parse(body) as object), ...keys }),
  );
}

/** Connects to a simulator, with the driver's calls bound to the connection. */
export function connectAxeos(...parameters: Parameters<typeof connectSimulator>) {
  const simulation = connectSimulator(...parameters);
  const { driver, connection } = simulation;

  function getControl() {
    if (!driver.control) throw new Error(`Driver with id=${driver.id} has no control`);
    return driver.control;
  }
  const readState = () => getControl().readControlState(connection);
  return {
    ...simulation,
    readState,
    readMiner: () => driver.readMiner(connection),
    readHistory: async (sinceAt: number) => (await driver.readHistory?.(connection, sinceAt)) ?? [],
    writeSettings: async (change: SettingsChange) =>
      getControl().writeSettings?.(connection, change, await readState()),
    reboot: async () => getControl().reboot?.(connection),
    identify: async () => getControl().identify?.(connection),
    setPaused: async (isPaused: boolean) => getControl().setPaused?.(connection, isPaused),
  };
}

/** Each request other than a GET, as its request line followed by its parsed body, if any. */
export function listWrites(miner: SimulatedMiner): unknown[][] {
  return miner.requests
    .filter(({ line }) => !line.startsWith('GET '))
    .map(({ line, body }) => (body ? [line, JSON.parse(body) as unknown] : [line]));
}

export const NEW_POOL = { host: 'solo.example', port: 4444, worker: 'bc1qnew.rig', password: null };
export const NEW_POOL_KEYS = {
  stratumURL: 'solo.example',
  stratumPort: 4444,
  stratumUser: 'bc1qnew.rig',
};
