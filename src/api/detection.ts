import { DEFAULT_PORTS, type MinerType } from '../domain/miner';
import { createConnection } from './connection';
import type { DeviceFingerprint, MinerDriver } from './driver';
import { isMinerError, MinerError } from './minerError';
import { DRIVERS } from './registry';
import { REQUEST_TIMEOUT_MS, type MinerNetwork } from './transport/minerNetwork';
import type { RequestPriority } from './transport/requestQueue';
import { shareReplies } from './transport/sharedReplies';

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

/** `refused` shows that a host may exist; `silent` that every probe timed out. */
const PRESENCES = ['answered', 'refused', 'silent'] as const;

export interface HostProbe {
  presence: (typeof PRESENCES)[number];
  /** Null when no driver recognises the host. */
  identifyDevice(): Promise<DetectedDevice | null>;
}

async function matchDrivers(
  network: MinerNetwork,
  target: DetectionTarget,
  drivers: MinerDriver[],
): Promise<DetectedDevice | null> {
  const session = {};
  for (const driver of drivers) {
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

  const [http, tcp] = await Promise.all([
    target.type === 'cgminer' ? 'silent' : classifyProbe(probeHttp()),
    target.type && target.type !== 'cgminer' ? 'silent' : classifyProbe(probeTcp()),
  ] as const);
  const presence = PRESENCES.find((value) => value === http || value === tcp) ?? 'silent';

  // A host that refused the TCP port exists, so its HTTP server gets the full timeout.
  const isHttpSlow = http === 'silent' && tcp === 'refused' && probeTimeoutMs < REQUEST_TIMEOUT_MS;
  const drivers = DRIVERS.filter((driver) => {
    if (driver.type === 'cgminer') return tcp === 'answered';
    return driver.defaultPort === DEFAULT_PORTS[driver.type] || tcp !== 'answered';
  });
  return {
    presence,
    identifyDevice: async () =>
      presence === 'silent'
        ? null
        : matchDrivers(isHttpSlow ? shareReplies(sourceNetwork) : network, target, drivers),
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
