import { createMemoryTransports } from '../../../dev/simulators/memoryTransports';
import { SimulatedLan } from '../../../dev/simulators/simulatedLan';
import { ManualClock } from '../../../test/manualClock';
import { createMinerNetwork } from './minerNetwork';

/** Starts two requests to one slow miner: the first is in flight, and the second is queued. */
async function startTwoRequests() {
  const clock = new ManualClock();
  const lan = new SimulatedLan(clock);
  const device = lan.addMiner('bitaxe', {
    address: '192.168.1.41',
    faults: { replyDelayMs: 1000 },
  });
  const network = createMinerNetwork({ ...createMemoryTransports(lan), clock });
  const controller = new AbortController();
  const { signal } = controller;
  const destination = { host: device.address, port: 80, priority: 'poll', timeoutMs: 4000, signal };
  const sendRequest = () => network.sendHttpRequest(destination, { path: '/api/system/info' });
  const results = Promise.allSettled([sendRequest(), sendRequest()]);
  await clock.advanceTime(0);
  return { clock, controller, device, results };
}

describe('a cancellation', () => {
  it('rejects running and queued requests as aborted', async () => {
    const { controller, results } = await startTwoRequests();

    controller.abort();

    expect((await results).map(({ reason }) => reason.kind)).toEqual(['aborted', 'aborted']);
  });

  it('does not send a queued request', async () => {
    const { controller, device, results } = await startTwoRequests();

    controller.abort();
    await results;

    expect(device.requests).toHaveLength(1);
  });

  it('leaves no timer running', async () => {
    const { clock, controller, results } = await startTwoRequests();

    controller.abort();
    await results;

    expect(clock.pendingTimerCount).toBe(0);
  });
});
