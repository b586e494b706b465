import { once } from 'node:events';
import http from 'node:http';
import net, { type AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { answerHttpRequest, answerTcpRequest } from './requestHandling';
import type { SimulatedMiner } from './simulatedMiner';

export const LOOPBACK_HOST = '127.0.0.1';

export type Protocol = 'http' | 'tcp';

function sendAfterDelay(miner: SimulatedMiner, socket: net.Socket, sendReply: () => void): void {
  const { replyDelayMs } = miner.faults;
  if (replyDelayMs === 0) sendReply();
  else socket.once('close', miner.clock.startTimer(replyDelayMs, sendReply));
}

function createHttpServer(miner: SimulatedMiner, devicePort: number): net.Server {
  return http.createServer((request, response) => {
    function handleBody(body: string) {
      const reply = answerHttpRequest(miner, devicePort, {
        method: request.method ?? 'GET',
        path: request.url ?? '/',
        headers: request.headers as Record<string, string>,
        body,
      });
      sendAfterDelay(miner, request.socket, () => {
        if (reply) response.writeHead(reply.status, reply.headers).end(reply.body);
        else response.destroy();
      });
    }
    text(request).then(handleBody, () => response.destroy());
  });
}

function createTcpServer(miner: SimulatedMiner, devicePort: number): net.Server {
  return net.createServer((socket) => {
    socket.on('error', () => socket.destroy());
    // cgminer reads once, so a request that is split over two writes fails.
    socket.once('data', (payload) => {
      const reply = answerTcpRequest(miner, devicePort, payload.toString());
      sendAfterDelay(miner, socket, () => {
        if (reply === null) socket.resetAndDestroy();
        else socket.end(reply);
      });
    });
  });
}

/** Serves one port of a simulated device on a free loopback port. */
export async function startMinerServer(
  miner: SimulatedMiner,
  protocol: Protocol,
  devicePort: number,
): Promise<{ server: net.Server; port: number }> {
  const server = (protocol === 'http' ? createHttpServer : createTcpServer)(miner, devicePort);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return { server, port: (server.address() as AddressInfo).port };
}
