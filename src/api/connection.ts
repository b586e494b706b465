import { DEFAULT_PORTS, type Credential, type MinerType } from '../domain/miner';
import type { DriverSession, MinerConnection } from './driver';
import { REQUEST_TIMEOUT_MS, type MinerNetwork } from './transport/minerNetwork';
import type { RequestPriority } from './transport/requestQueue';

export interface ConnectionOptions {
  host: string;
  /** The port of the protocol that `type` is read with. The other protocol uses its default. */
  port: number;
  type: MinerType;
  priority: RequestPriority;
  session?: DriverSession;
  signal?: AbortSignal;
  oneTimeCode?: string | null;
  getCredential?: () => Promise<Credential | null>;
}

export function createConnection(
  network: MinerNetwork,
  options: ConnectionOptions,
): MinerConnection {
  const { host, priority, signal } = options;
  const httpPort = options.type === 'cgminer' ? DEFAULT_PORTS.axeos : options.port;
  const tcpPort = options.type === 'cgminer' ? options.port : DEFAULT_PORTS.cgminer;

  return {
    host,
    session: options.session ?? {},
    clock: network.clock,
    oneTimeCode: options.oneTimeCode ?? null,
    sendHttpRequest(request) {
      const { port = httpPort, timeoutMs = REQUEST_TIMEOUT_MS } = request;
      return network.sendHttpRequest({ host, port, priority, signal, timeoutMs }, request);
    },
    sendTcpRequest: ({ payload, timeoutMs = REQUEST_TIMEOUT_MS }) =>
      network.sendTcpRequest({ host, port: tcpPort, priority, signal, timeoutMs }, payload),
    getCredential: options.getCredential ?? (() => Promise.resolve(null)),
    createNonce: () => network.random.createUuid().replaceAll('-', ''),
  };
}
