import { getProfile } from '../dev/simulators/profiles';
import {
  buildEnvelope,
  parseCommand,
  type RpcAnswer,
} from '../dev/simulators/profiles/cgminer/envelope';
import type { SimulatedMiner } from '../dev/simulators/simulatedMiner';
import type { SimulatorProfile } from '../dev/simulators/simulatorProfile';
import type { DriverControl } from '../src/api/driver';
import type { PoolChange, SettingsChange } from '../src/domain/minerSettings';
import { connectSimulator } from './driverHarness';

export const NEW_POOL: PoolChange = {
  host: 'solo.example',
  port: 4334,
  worker: 'bc1qnew.rig',
  password: 'new-secret',
};

/** A successful reply whose one section is named after `command`. */
export function buildAnswer(command: string, ...rows: object[]): RpcAnswer {
  return { code: 0, message: command, sections: { [command.toUpperCase()]: rows } };
}

/**
 * A profile that answers some commands differently. A key is `command` or `command|parameter`,
 * and a string is sent as it is.
 */
export function overrideCommands(
  profileId: string,
  answers: Record<string, RpcAnswer | string>,
): SimulatorProfile {
  const profile = getProfile(profileId);
  return {
    ...profile,
    createServers(miner) {
      const servers = profile.createServers(miner);
      function answerTcp(payload: string) {
        const { command = '', parameter = '' } = parseCommand(payload) ?? {};
        const answer = answers[`${command}|${parameter}`] ?? answers[command];
        if (answer === undefined) return servers.tcp?.[4028]?.(payload) ?? null;
        return typeof answer === 'string' ? answer : buildEnvelope(miner, 'cgminer', answer);
      }
      return { ...servers, tcp: { 4028: answerTcp } };
    },
  };
}

/** A profile whose port 80 refuses connections. */
export function removeWebServer(profileId: string): SimulatorProfile {
  const profile = getProfile(profileId);
  return { ...profile, createServers: (miner) => ({ tcp: profile.createServers(miner).tcp }) };
}

/** The commands that `miner` received, each as `command` or `command|parameter`. */
export function listCommands(miner: SimulatedMiner, pattern = /(?:)/): string[] {
  return miner.requests
    .flatMap(({ line }) => parseCommand(line) ?? [])
    .map(({ command, parameter }) => (parameter ? `${command}|${parameter}` : command))
    .filter((text) => pattern.test(text));
}

/** The authenticated requests that `miner` received for `line`, such as `POST /api/v1/settings`. */
export function listBodies(miner: SimulatedMiner, line: string): string[] {
  return miner.requests
    .filter((request) => request.line === line && 'authorization' in request.headers)
    .map(({ body }) => body);
}

export function connectControl(...parameters: Parameters<typeof connectSimulator>) {
  const simulator = connectSimulator(...parameters);
  const { clock, connection, driver } = simulator;
  const control = driver.control as Required<DriverControl>;
  return {
    ...simulator,
    control,
    async writeSettings(change: SettingsChange) {
      const state = await control.readControlState(connection);
      return clock.runUntilSettled(control.writeSettings(connection, change, state));
    },
  };
}
