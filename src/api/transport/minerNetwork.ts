import { isLocalHost, isValidPort } from '../../domain/host';
import type { PlatformAdapters } from '../../platform/adapters';
import type { HttpReply, HttpRequest } from '../driver';
import { MinerError } from '../minerError';
import { Exchange, type ExchangeOptions } from './exchange';
import { createRequestQueue, type RequestPriority } from './requestQueue';

export const REQUEST_TIMEOUT_MS = 4000;
/** OkHttp queues calls past 64, and its queue time would count against the timeout. */
const MAX_HTTP_CONCURRENCY = 48;
/** iOS blocks one dispatch thread per connect. */
const MAX_TCP_CONCURRENCY = 32;

export type NetworkAdapters = Pick<PlatformAdapters, 'http' | 'tcp' | 'clock' | 'random'>;

export interface Destination extends ExchangeOptions {
  port: number;
  timeoutMs: number;
  priority: RequestPriority;
}

export interface TcpDestination extends Destination {
  /** When given, `timeoutMs` counts from the connect. */
  connectTimeoutMs?: number;
}

/** The only path from the app to the network. */
export interface MinerNetwork extends Pick<NetworkAdapters, 'clock' | 'random'> {
  sendHttpRequest(destination: Destination, request: HttpRequest): Promise<HttpReply>;
  sendTcpRequest(destination: TcpDestination, payload: string): Promise<string>;
}

function getEndpoint({ host, port }: Destination): string {
  if (!isLocalHost(host) || !isValidPort(port)) {
    throw new MinerError('forbidden_host', `host=${host} port=${port} is not a local address`);
  }
  return `${host}:${port}`;
}

export function createMinerNetwork({ http, tcp, clock, random }: NetworkAdapters): MinerNetwork {
  const httpQueue = createRequestQueue(MAX_HTTP_CONCURRENCY);
  const tcpQueue = createRequestQueue(MAX_TCP_CONCURRENCY);

  function exchangeHttp(destination: Destination, request: HttpRequest): Promise<HttpReply> {
    return new Promise((resolve, reject) => {
      const exchange = new Exchange(clock, destination, resolve, reject);
      exchange.restartTimer(destination.timeoutMs);
      const response = http.send({
        host: destination.host,
        port: destination.port,
        method: request.method ?? 'GET',
        path: request.path,
        headers: request.headers ?? {},
        body: request.body,
        signal: exchange.signal,
        onData(chunk) {
          exchange.appendChunk(chunk);
        },
      });
      response.then(
        (head) => exchange.resolveReply((body) => ({ ...head, body })),
        () => exchange.rejectAsUnreachable(),
      );
    });
  }

  function exchangeTcp(destination: TcpDestination, payload: string): Promise<string> {
    const { host, port, timeoutMs, connectTimeoutMs = timeoutMs } = destination;
    return new Promise((resolve, reject) => {
      const exchange = new Exchange(clock, destination, resolve, reject);
      exchange.restartTimer(connectTimeoutMs);
      const socketClosed = tcp.send({
        host,
        port,
        payload,
        connectTimeoutMs,
        signal: exchange.signal,
        onConnect() {
          if (connectTimeoutMs !== timeoutMs) exchange.restartTimer(timeoutMs);
        },
        // A reply ends at the first NUL or at the close: some firmware sends only one of them.
        onData(chunk) {
          const endIndex = chunk.indexOf(0);
          exchange.appendChunk(endIndex < 0 ? chunk : chunk.subarray(0, endIndex));
          if (endIndex >= 0) exchange.resolveReply((text) => text);
        },
      });
      socketClosed.then(
        () => exchange.resolveReply((text) => text),
        () => exchange.rejectAsUnreachable(),
      );
    });
  }

  return {
    clock,
    random,
    sendHttpRequest: async (destination, request) =>
      httpQueue.runRequest(getEndpoint(destination), destination.priority, () =>
        exchangeHttp(destination, request),
      ),
    sendTcpRequest: async (destination, payload) =>
      tcpQueue.runRequest(getEndpoint(destination), destination.priority, () =>
        exchangeTcp(destination, payload),
      ),
  };
}
