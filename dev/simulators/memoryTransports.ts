import type { HttpTransport, TcpTransport } from '../../src/platform/transports';
import { answerHttpRequest, answerTcpRequest } from './requestHandling';
import type { SimulatedLan } from './simulatedLan';

const encoder = new TextEncoder();

/** Never settles; the caller's timeout ends the request. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/** Transports that call the simulators directly, for tests that cover hours of simulated time. */
export function createMemoryTransports(lan: SimulatedLan): {
  http: HttpTransport;
  tcp: TcpTransport;
} {
  async function waitForReply(delayMs: number, signal: AbortSignal): Promise<void> {
    if (delayMs === 0) return;
    await new Promise<void>((resolve) => {
      signal.addEventListener('abort', lan.clock.startTimer(delayMs, resolve));
    });
  }

  return {
    http: {
      async send({ host, port, method, path, headers, body = '', signal, onData }) {
        const miner = lan.findReachableMiner(host);
        if (!miner) return createPendingPromise();
        if (!miner.servers.http?.[port]) throw new Error(`port=${port} refused the connection`);
        const lowerCaseHeaders = Object.fromEntries(
          Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
        );
        const request = { method, path, headers: lowerCaseHeaders, body };
        const reply = answerHttpRequest(miner, port, request);
        await waitForReply(miner.faults.replyDelayMs, signal);
        if (!reply) throw new Error(`host=${host} dropped the connection`);
        onData(encoder.encode(reply.body));
        return { status: reply.status, headers: reply.headers ?? {} };
      },
    },
    tcp: {
      async send({ host, port, payload, signal, onConnect, onData }) {
        const miner = lan.findReachableMiner(host);
        if (!miner) return createPendingPromise();
        if (!miner.servers.tcp?.[port]) throw new Error(`port=${port} refused the connection`);
        onConnect();
        const reply = answerTcpRequest(miner, port, payload);
        await waitForReply(miner.faults.replyDelayMs, signal);
        if (reply === null) throw new Error(`host=${host} dropped the connection`);
        onData(encoder.encode(reply));
      },
    },
  };
}
