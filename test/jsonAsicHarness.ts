import { getProfile } from '../dev/simulators/profiles';
import type { SimulatedMiner } from '../dev/simulators/simulatedMiner';
import {
  replyWithJson,
  type SimulatedHttpReply,
  type SimulatedHttpRequest,
  type SimulatorProfile,
} from '../dev/simulators/simulatorProfile';
import type { SettingsChange } from '../src/domain/minerSettings';
import { connectSimulator } from './driverHarness';

export const NEW_POOL = {
  host: 'new.example',
  port: 4444,
  worker: 'wallet.rig',
  password: 'new-pw',
};

/** A simulator whose driver has `DriverControl`, with its optional methods bound and required. */
export function connectControl(...parameters: Parameters<typeof connectSimulator>) {
  const simulator = connectSimulator(...parameters);
  const { driver, connection } = simulator;
  const { control } = driver;
  if (!control?.writeSettings || !control.reboot) {
    throw new Error(`Driver id=${driver.id} has no writeSettings or reboot`);
  }
  const { readControlState, writeSettings, reboot } = control;
  return {
    ...simulator,
    readMiner: () => driver.readMiner(connection),
    readControlState: () => readControlState(connection),
    writeSettings: async (change: SettingsChange) =>
      writeSettings(connection, change, await readControlState(connection)),
    reboot: () => reboot(connection),
  };
}

/** A profile whose HTTP replies pass through `intercept`. Undefined keeps the profile's reply. */
export function interceptHttp(
  profile: string | SimulatorProfile,
  intercept: (
    request: SimulatedHttpRequest,
    getReply: () => SimulatedHttpReply | null,
  ) => SimulatedHttpReply | null | undefined,
): SimulatorProfile {
  const baseProfile = typeof profile === 'string' ? getProfile(profile) : profile;
  return {
    ...baseProfile,
    createServers(miner) {
      const servers = baseProfile.createServers(miner);
      const http = Object.entries(servers.http ?? {}).map(([port, handler]) => {
        const handleRequest = (request: SimulatedHttpRequest) => {
          const reply = intercept(request, () => handler(request));
          return reply === undefined ? handler(request) : reply;
        };
        return [port, handleRequest] as const;
      });
      return { ...servers, http: Object.fromEntries(http) };
    },
  };
}

/** A profile that answers each GET path of `bodies` with that JSON, without authentication. */
export function replaceReplies(profileId: string, bodies: Record<string, unknown>) {
  return interceptHttp(profileId, ({ method, path }) =>
    method === 'GET' && path in bodies ? replyWithJson(bodies[path]) : undefined,
  );
}

export function listRequestLines(miner: SimulatedMiner): string[] {
  return miner.requests.map(({ line }) => line);
}

/** The parsed bodies of the requests with this `METHOD path`. */
export function listJsonBodies(miner: SimulatedMiner, requestLine: string) {
  return miner.requests
    .filter(({ line }) => line === requestLine)
    .map(({ body }) => JSON.parse(body) as Record<string, unknown>);
}
