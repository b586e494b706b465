import type { HttpTransport, TcpTransport } from '../../src/platform/transports';
import { ADDRESS_LIST_MAX_AGE_MS } from '../bridge/bridgeProtocol';
import type { BridgeRequest, RelayReply, SimulatorSummary } from '../bridge/bridgeProtocol';

// Browser tests run a bridge of their own, and name its port in the page's address.
const bridgePort = Number(
  new URLSearchParams(location.search).get('bridge') ?? process.env.EXPO_PUBLIC_BRIDGE_PORT,
);
const encoder = new TextEncoder();
let simulatorList: { requestedAt: number; simulators: Promise<SimulatorSummary[]> } | undefined;

export async function callBridge<Reply>(request: BridgeRequest, signal?: AbortSignal) {
  const body = JSON.stringify(request);
  const response = await fetch(`http://127.0.0.1:${bridgePort}/`, { method: 'POST', body, signal });
  return (await response.json()) as Reply;
}

/** A browser opens six connections to the bridge, which a scan's empty addresses would fill. */
async function isAddressMapped(host: string): Promise<boolean> {
  if (!simulatorList || performance.now() - simulatorList.requestedAt > ADDRESS_LIST_MAX_AGE_MS) {
    const simulators = callBridge<SimulatorSummary[]>({ action: 'list' });
    simulatorList = { requestedAt: performance.now(), simulators };
  }
  return (await simulatorList.simulators).some(({ address }) => address === host);
}

async function relayRequest(request: BridgeRequest & { host: string }, signal: AbortSignal) {
  const reply: RelayReply = (await isAddressMapped(request.host))
    ? await callBridge<RelayReply>(request, signal)
    : { outcome: 'timeout' };
  if (reply.outcome === 'replied') return reply;
  if (reply.outcome === 'failed')
    throw new Error('The simulator refused or dropped the connection');
  return new Promise<never>(() => undefined);
}

export const bridgeHttpTransport: HttpTransport = {
  async send({ signal, onData, ...request }) {
    const reply = await relayRequest({ action: 'http', ...request }, signal);
    onData(encoder.encode(reply.body));
    return reply.head;
  },
};

export const bridgeTcpTransport: TcpTransport = {
  async send({ host, port, payload, signal, onConnect, onData }) {
    const reply = await relayRequest({ action: 'tcp', host, port, payload }, signal);
    onConnect();
    onData(encoder.encode(reply.body));
  },
};
