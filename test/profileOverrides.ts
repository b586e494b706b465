import { getProfile } from '../dev/simulators/profiles';
import {
  buildEnvelope,
  parseCommand,
  type RpcAnswer,
} from '../dev/simulators/profiles/cgminer/envelope';
import {
  replyWithJson,
  type SimulatedHttpReply,
  type SimulatedHttpRequest,
  type SimulatorProfile,
} from '../dev/simulators/simulatorProfile';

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

/** A profile whose replies to `GET path` pass through `replaceReply`. */
export function overrideReply(
  profileId: string,
  path: string,
  replaceReply: (reply: SimulatedHttpReply) => SimulatedHttpReply,
): SimulatorProfile {
  return interceptHttp(profileId, (request, getReply) => {
    if (request.method !== 'GET' || request.path.split('?')[0] !== path) return undefined;
    const reply = getReply();
    return reply && replaceReply(reply);
  });
}

/** A profile whose AxeOS system information has other values. An undefined value drops its key. */
export function overrideInfo(profileId: string, keys: object): SimulatorProfile {
  return overrideReply(profileId, '/api/system/info', ({ body }) =>
    replyWithJson({ ...(JSON.parse(body) as object), ...keys }),
  );
}

/** A successful reply whose one section is named after `command`. */
export function buildRpcReply(command: string, ...rows: object[]): RpcAnswer {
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
