import { DEFAULT_PORTS, type MinerType } from '../domain/miner';
import { createConnection } from './connection';
import type { DeviceFingerprint, HttpReply, MinerDriver } from './driver';
import { isMinerError, MinerError } from './minerError';
import { DRIVERS } from './registry';
import { REQUEST_TIMEOUT_MS, type MinerNetwork } from './transport/minerNetwork';
import type { RequestPriority } from './transport/requestQueue';

const FIRST_HTTP_REQUEST = { path: '/api/system/info' };
const FIRST_TCP_PAYLOAD = JSON.stringify({ command: 'version' });

export interface DetectionTarget {
  host: string;
  /** Replaces each driver's default port. */
  port?: number;
  /** Limits detection to one family. */
  type?: MinerType;
  priority: RequestPriority;
  signal?: AbortSignal;
  /** How long the host may stay silent before it counts as absent. */
  probeTimeoutMs?: number;
}

export interface DetectedDevice extends DeviceFingerprint {
  driver: MinerDriver;
  port: number;
}

export interface HostProbe {
  /** `refused` shows that a host may exist; `silent` that every probe timed out. */
  presence: 'answered' | 'refused' | 'silent';
  /** Null when no driver recognises the host. */
  identifyDevice(): Promise<DetectedDevice | null>;
}

/** Shares replies between the drivers' fingerprints, and stops using a port that gave none. */
function shareReplies(network: MinerNetwork): MinerNetwork {
  function createMemo<Reply>() {
    const replies = new Map<string, Promise<Reply>>();
    const closedPorts = new Map<number, MinerError>();
    const openPorts = new Set<number>();

    async function sendOnce(port: number, send: () => Promise<Reply>): Promise<Reply> {
      const closedError = closedPorts.get(port);
      if (closedError) throw closedError;
      try {
        const reply = await send();
        openPorts.add(port);
        return reply;
      } catch (error) {
        const isClosed = isMinerError(error, 'unreachable') && !openPorts.has(port);
        if (isClosed || isMinerError(error, 'timeout')) closedPorts.set(port, error);
        throw error;
      }
    }

    return (port: number, requestKey: string, send: () => Promise<Reply>) => {
      const key = `${port} ${requestKey}`;
      const reply = replies.get(key) ?? sendOnce(port, send);
      replies.set(key, reply);
      return reply;
    };
  }

  const memoizeHttp = createMemo<HttpReply>();
  const memoizeTcp = createMemo<string>();
  return {
    ...network,
    sendHttpRequest: (destination, request) =>
      memoizeHttp(destination.port, `${request.path} ${request.body ?? ''}`, () =>
        network.sendHttpRequest(destination, request),
      ),
    sendTcpRequest: (destination, payload) =>
      memoizeTcp(destination.port, payload, () => network.sendTcpRequest(destination, payload)),
  };
}

async function matchDrivers(
  network: MinerNetwork,
  target: DetectionTarget,
): Promise<DetectedDevice | null> {
  const session = {};
  for (const driver of DRIVERS) {
    if (target.type && driver.type !== target.type) continue;
    const port = target.port ?? driver.defaultPort;
    const connection = createConnection(network, { ...target, port, type: driver.type, session });
    try {
      const fingerprint = await driver.matchFingerprint(connection);
      if (fingerprint) return { ...fingerprint, driver, port };
    } catch (error) {
      if (!isMinerError(error) || isMinerError(error, 'aborted', 'forbidden_host')) throw error;
    }
  }
  return null;
}

async function classifyProbe(reply: Promise<unknown>): Promise<HostProbe['presence']> {
  try {
    await reply;
    return 'answered';
  } catch (error) {
    if (isMinerError(error, 'timeout')) return 'silent';
    if (isMinerError(error, 'unreachable')) return 'refused';
    if (isMinerError(error, 'invalid_reply')) return 'answered';
    throw error;
  }
}

/** Sends one HTTP request and one TCP command side by side. Sends no credential. */
export async function probeHost(
  sourceNetwork: MinerNetwork,
  target: DetectionTarget,
): Promise<HostProbe> {
  const network = shareReplies(sourceNetwork);
  const { host, priority, signal, probeTimeoutMs = REQUEST_TIMEOUT_MS } = target;
  const destination = { host, priority, signal };

  const probeHttp = () =>
    network.sendHttpRequest(
      { ...destination, port: target.port ?? DEFAULT_PORTS.axeos, timeoutMs: probeTimeoutMs },
      FIRST_HTTP_REQUEST,
    );
  const probeTcp = () =>
    network.sendTcpRequest(
      {
        ...destination,
        port: target.port ?? DEFAULT_PORTS.cgminer,
        connectTimeoutMs: probeTimeoutMs,
        timeoutMs: REQUEST_TIMEOUT_MS,
      },
      FIRST_TCP_PAYLOAD,
    );

  const replies: Promise<unknown>[] = [];
  if (target.type !== 'cgminer') replies.push(probeHttp());
  if (!target.type || target.type === 'cgminer') replies.push(probeTcp());

  const results = await Promise.all(replies.map(classifyProbe));
  const presence = (['answered', 'refused'] as const).find((value) => results.includes(value));
  return {
    presence: presence ?? 'silent',
    identifyDevice: async () => (presence ? matchDrivers(network, target) : null),
  };
}

/** Throws `timeout`, `unreachable` or `invalid_reply` when the host is not a supported miner. */
export async function detectDevice(
  network: MinerNetwork,
  target: DetectionTarget,
): Promise<DetectedDevice> {
  const probe = await probeHost(network, target);
  const device = await probe.identifyDevice();
  if (device) return device;
  const kind = ({ answered: 'invalid_reply', refused: 'unreachable', silent: 'timeout' } as const)[
    probe.presence
  ];
  throw new MinerError(
    kind,
    `No supported miner at host=${target.host}: presence=${probe.presence}`,
  );
}
