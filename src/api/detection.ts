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
  /** The timeout of the first HTTP request and of the TCP connect. */
  probeTimeoutMs?: number;
}

export interface DetectedDevice extends DeviceFingerprint {
  driver: MinerDriver;
  port: number;
}

/** In order of precedence. `refused` means that a host may exist. */
const PROBE_RESULTS = ['replied', 'refused', 'timeout'] as const;
type ProbeResult = (typeof PROBE_RESULTS)[number];

const ERROR_KINDS = {
  replied: 'invalid_reply',
  refused: 'unreachable',
  timeout: 'timeout',
} as const;

export interface HostProbe {
  result: ProbeResult;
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

async function classifyProbe(reply: Promise<unknown>): Promise<ProbeResult> {
  try {
    await reply;
    return 'replied';
  } catch (error) {
    if (isMinerError(error, 'timeout')) return 'timeout';
    if (isMinerError(error, 'unreachable')) return 'refused';
    if (isMinerError(error, 'invalid_reply')) return 'replied';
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

  const skippedProbe = Promise.resolve<ProbeResult>('timeout');
  const [http, tcp] = await Promise.all([
    target.type === 'cgminer' ? skippedProbe : classifyProbe(probeHttp()),
    target.type && target.type !== 'cgminer' ? skippedProbe : classifyProbe(probeTcp()),
  ]);
  const result = PROBE_RESULTS.find((value) => value === http || value === tcp) ?? 'timeout';

  // A host that refused the TCP port exists, so its HTTP server gets the full timeout.
  const isHttpSlow = http === 'timeout' && tcp === 'refused' && probeTimeoutMs < REQUEST_TIMEOUT_MS;
  const drivers = DRIVERS.filter((driver) => {
    if (driver.type === 'cgminer') return tcp === 'replied';
    return driver.defaultPort === DEFAULT_PORTS[driver.type] || tcp !== 'replied';
  });
  return {
    result,
    identifyDevice: async () =>
      result === 'timeout'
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
  throw new MinerError(
    ERROR_KINDS[probe.result],
    `No supported miner at host=${target.host}: probeResult=${probe.result}`,
  );
}
