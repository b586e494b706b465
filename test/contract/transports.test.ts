import { EventEmitter, once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { createNodeAdapters } from '../../dev/node/nodeAdapters';
import { createLoopbackTransports } from '../../dev/simulators/loopbackTransports';
import { SIMULATOR_PROFILES } from '../../dev/simulators/profiles';
import { SimulatedLan } from '../../dev/simulators/simulatedLan';
import type { SimulatedFaults } from '../../dev/simulators/simulatedMiner';
import { detectDevice } from '../../src/api/detection';
import { inspectDevice } from '../../src/api/inspection';
import { createMinerNetwork } from '../../src/api/transport/minerNetwork';
import { systemClock } from '../../src/platform/clock';
import { createTcpTransport } from '../../src/platform/native/tcpTransport';

// The production adapters on Node's sockets, against the simulators' real servers.

const host = '192.168.1.41';
const INFO_REQUEST = { path: '/api/system/info' };
const VERSION_PAYLOAD = '{"command":"version"}';
const HTTP_DESTINATION = { host, port: 80, priority: 'poll', timeoutMs: 10_000 } as const;
const TCP_DESTINATION = { ...HTTP_DESTINATION, port: 4028 };

const cleanups: (() => unknown)[] = [];
afterEach(() => Promise.all(cleanups.splice(0).map((cleanup) => cleanup())));

function serveSimulator(profileId: string, faults: Partial<SimulatedFaults> = {}) {
  const lan = new SimulatedLan(systemClock);
  const miner = lan.addMiner(profileId, { address: host, faults });
  const adapters = createNodeAdapters();
  const transports = createLoopbackTransports(lan, adapters);
  cleanups.push(transports.closeServers);
  return { miner, network: createMinerNetwork({ ...adapters, ...transports }) };
}

async function requestFromTcpServer(handleSocket: (socket: net.Socket) => unknown) {
  const server = net.createServer((socket) => void handleSocket(socket.resume()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  cleanups.push(() => server.close());
  const { port } = server.address() as AddressInfo;
  const destination = { ...TCP_DESTINATION, host: '127.0.0.1', port };
  return createMinerNetwork(createNodeAdapters()).sendTcpRequest(destination, VERSION_PAYLOAD);
}

it.each(SIMULATOR_PROFILES)('detects and reads $id as $driverId', async ({ id, driverId }) => {
  const { miner, network } = serveSimulator(id);
  const target = { host, priority: 'poll' } as const;
  const credential = miner.secret === null ? null : { username: null, secret: miner.secret };

  const device = await inspectDevice(
    network,
    target,
    await detectDevice(network, target),
    credential,
  );

  expect(device.driver.id).toBe(driverId);
  expect((device.reading?.hashrateHs ?? 0) / miner.hardware.nominalHashrateHs).toBeCloseTo(1, 0);
});

describe('HTTP', () => {
  it('disables connection reuse and caching', async () => {
    const { miner, network } = serveSimulator('bitaxe');

    await network.sendHttpRequest(HTTP_DESTINATION, INFO_REQUEST);

    expect(miner.requests[0]?.headers).toMatchObject({
      connection: 'close',
      'cache-control': 'no-cache, no-store',
    });
  });

  it('does not follow a redirect', async () => {
    const { miner, network } = serveSimulator('bitaxe', { replyFault: 'redirect' });

    const reply = await network.sendHttpRequest(HTTP_DESTINATION, INFO_REQUEST);

    expect([reply.status, miner.requests.length]).toEqual([302, 1]);
  });
});

describe.each([
  ['HTTP', 'bitaxe'],
  ['TCP', 'cgminer'],
])('%s failures', (protocol, profileId) => {
  function sendRequest(faults: Partial<SimulatedFaults>, timeoutMs = 10_000) {
    const { network } = serveSimulator(profileId, faults);
    return protocol === 'HTTP'
      ? network.sendHttpRequest({ ...HTTP_DESTINATION, timeoutMs }, INFO_REQUEST)
      : network.sendTcpRequest({ ...TCP_DESTINATION, timeoutMs }, VERSION_PAYLOAD);
  }

  it('times out on a slow reply', async () => {
    await expect(sendRequest({ replyDelayMs: 60_000 }, 100)).rejects.toMatchObject({
      kind: 'timeout',
    });
  });

  it('refuses a reply above 1 MiB', async () => {
    await expect(sendRequest({ replyFault: 'oversized' })).rejects.toMatchObject({
      kind: 'invalid_reply',
    });
  });

  it('reports a dropped connection as unreachable', async () => {
    await expect(sendRequest({ replyFault: 'dropped' })).rejects.toMatchObject({
      kind: 'unreachable',
    });
  });
});

describe('TCP', () => {
  it('ends a reply at the NUL although the peer stays connected', async () => {
    expect(await requestFromTcpServer((socket) => socket.write('{}\0'))).toBe('{}');
  });

  it('ends a reply without a NUL at the close', async () => {
    expect(await requestFromTcpServer((socket) => socket.end('{}'))).toBe('{}');
  });

  it('decodes a character that is split over two chunks', async () => {
    const bytes = Buffer.from('γ');

    const reply = await requestFromTcpServer(async (socket) => {
      socket.write(bytes.subarray(0, 1));
      await setTimeout(20);
      socket.end(bytes.subarray(1));
    });

    expect(reply).toBe('γ');
  });

  function startStubbedRequest(operatingSystem: string) {
    const socket = Object.assign(new EventEmitter(), { write: jest.fn(), destroy: jest.fn() });
    const connectSocket = jest.fn((_options: object, _onConnect: () => void) => socket);
    const controller = new AbortController();
    const callbacks = { onConnect() {}, onData() {}, signal: controller.signal };
    const request = { host, port: 4028, payload: '{}', connectTimeoutMs: 800, ...callbacks };
    void createTcpTransport(connectSocket, operatingSystem).send(request);
    const [options, completeConnect] = connectSocket.mock.calls[0] ?? [];
    return { socket, controller, options, completeConnect };
  }

  it.each([
    ['ios', 1000],
    ['android', 800],
  ])('passes 800 ms to %s as connectTimeout=%i', (operatingSystem, connectTimeout) => {
    expect(startStubbedRequest(operatingSystem).options).toEqual({
      host,
      port: 4028,
      connectTimeout,
    });
  });

  it('writes nothing to a socket that connects after the abort', () => {
    const { socket, controller, completeConnect } = startStubbedRequest('android');

    controller.abort();
    completeConnect?.();

    expect(socket.write).not.toHaveBeenCalled();
  });
});

it('passes no request for a public host to a transport', async () => {
  const send = jest.fn();
  const network = createMinerNetwork({ ...createNodeAdapters(), http: { send }, tcp: { send } });

  const reply = network.sendHttpRequest({ ...HTTP_DESTINATION, host: '203.0.113.9' }, INFO_REQUEST);

  await expect(reply).rejects.toMatchObject({ kind: 'forbidden_host' });
  expect(send).not.toHaveBeenCalled();
});
