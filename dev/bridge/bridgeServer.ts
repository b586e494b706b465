import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createNodeAdapters } from '../node/nodeAdapters';
import { createLoopbackTransports } from '../simulators/loopbackTransports';
import { LOOPBACK_HOST } from '../simulators/minerServers';
import type { SimulatedLan } from '../simulators/simulatedLan';
import type { SimulatedMiner } from '../simulators/simulatedMiner';
import type { BridgeRequest, RelayReply, SimulatorEvent, SimulatorSummary } from './bridgeProtocol';

type RelayRequest = Extract<BridgeRequest, { action: 'http' | 'tcp' }>;

const FIRST_SPARE_HOST_NUMBER = 200;

function triggerEvent(lan: SimulatedLan, miner: SimulatedMiner, event: SimulatorEvent): void {
  if (event === 'find_block') miner.findBlock();
  if (event === 'best_share') miner.submitShare(miner.bestShare * 3);
  if (event === 'change_worker') {
    for (const pool of miner.settings.pools) pool.worker = `bc1qstranger.${miner.hostname}`;
  }
  if (event === 'change_address') {
    let hostNumber = FIRST_SPARE_HOST_NUMBER;
    while (lan.findMiner(`192.168.1.${hostNumber}`)) hostNumber += 1;
    lan.moveMiner(miner, `192.168.1.${hostNumber}`);
  }
}

function summarizeSimulator(miner: SimulatedMiner): SimulatorSummary {
  const { address, hostname, hardware, secret, faults } = miner;
  return { address, hostname, model: hardware.model, secret, faults };
}

/** Relays a browser's requests to the simulators' servers, since a browser has no TCP. */
export async function startBridge(lan: SimulatedLan) {
  const transports = createLoopbackTransports(lan, createNodeAdapters());

  async function relayRequest(request: RelayRequest, signal: AbortSignal): Promise<RelayReply> {
    if (!lan.findReachableMiner(request.host)) return { outcome: 'timeout' };
    const chunks: Uint8Array[] = [];
    const stream = { signal, onData: (chunk: Uint8Array) => void chunks.push(chunk) };
    let head = { status: 0, headers: {} };
    try {
      if (request.action === 'http') head = await transports.http.send({ ...request, ...stream });
      else
        await transports.tcp.send({ ...request, ...stream, connectTimeoutMs: 0, onConnect() {} });
    } catch {
      return { outcome: 'failed' };
    }
    return { outcome: 'replied', head, body: Buffer.concat(chunks).toString() };
  }

  async function handleRequest(request: BridgeRequest, signal: AbortSignal): Promise<unknown> {
    if (request.action === 'http' || request.action === 'tcp') return relayRequest(request, signal);
    const miner = request.action === 'list' ? undefined : lan.findMiner(request.host);
    if (miner && request.action === 'set_faults') Object.assign(miner.faults, request.faults);
    if (miner && request.action === 'trigger') triggerEvent(lan, miner, request.event);
    return lan.miners.map(summarizeSimulator);
  }

  const server = http.createServer((request, response) => {
    const controller = new AbortController();
    response.on('close', () => controller.abort());
    response.setHeader('Access-Control-Allow-Origin', '*');
    json(request)
      .then((body) => handleRequest(body as BridgeRequest, controller.signal))
      .then(
        (reply) => response.end(JSON.stringify(reply)),
        () => response.writeHead(400).end(),
      );
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async closeBridge(): Promise<void> {
      server.close();
      server.closeAllConnections();
      await transports.closeServers();
    },
  };
}
