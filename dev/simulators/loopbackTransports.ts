import { setImmediate } from 'node:timers/promises';

import type { HttpTransport, TcpTransport } from '../../src/platform/transports';
import { createPendingPromise } from './memoryTransports';
import { LOOPBACK_HOST, startMinerServer, type Protocol } from './minerServers';
import type { SimulatedLan } from './simulatedLan';

interface Transports {
  http: HttpTransport;
  tcp: TcpTransport;
}

/**
 * Maps display addresses to the simulators' real servers. It connects to 127.0.0.1 only; an
 * unmapped address stays unresponsive without a packet being sent.
 */
export function createLoopbackTransports(lan: SimulatedLan, sockets: Transports) {
  const servers = new Map<string, ReturnType<typeof startMinerServer>>();
  const runningRequests = new Set<Promise<unknown>>();

  function forwardRequest<Request extends { host: string; port: number }, Result>(
    protocol: Protocol,
    request: Request,
    send: (request: Request) => Promise<Result>,
  ): Promise<Result> {
    const miner = lan.findReachableMiner(request.host);
    if (!miner) return createPendingPromise();
    if (!miner.servers[protocol]?.[request.port]) {
      return Promise.reject(new Error(`port=${request.port} refused the connection`));
    }
    const key = `${miner.macAddress} ${protocol} ${request.port}`;
    const server = servers.get(key) ?? startMinerServer(miner, protocol, request.port);
    servers.set(key, server);

    const result = server.then(({ port }) => send({ ...request, host: LOOPBACK_HOST, port }));
    // A delayed reply waits for the clock, and so is not pending I/O.
    if (miner.faults.replyDelayMs === 0) {
      const forget = () => runningRequests.delete(result);
      runningRequests.add(result);
      result.then(forget, forget);
    }
    return result;
  }

  const transports: Transports = {
    http: { send: (request) => forwardRequest('http', request, sockets.http.send) },
    tcp: { send: (request) => forwardRequest('tcp', request, sockets.tcp.send) },
  };

  return {
    ...transports,
    async waitForIdle(): Promise<void> {
      do {
        await Promise.allSettled(runningRequests);
        await setImmediate();
      } while (runningRequests.size > 0);
    },
    async closeServers(): Promise<void> {
      for (const { server } of await Promise.all(servers.values())) server.close();
    },
  };
}
