import { MAX_REPLY_BYTES } from '../../src/constants/limits';
import type { ReplyFault, SimulatedMiner } from './simulatedMiner';
import type { SimulatedHttpReply, SimulatedHttpRequest } from './simulatorProfile';

function corruptBody(body: string, fault: ReplyFault | null): string {
  if (fault === 'truncated') return body.slice(0, body.length / 2);
  if (fault === 'oversized') return ' '.repeat(MAX_REPLY_BYTES) + body;
  if (fault === 'not_json' || fault === 'redirect') return '<html>Please wait</html>';
  return body;
}

/** Logs the request and applies the miner's reply fault. Null drops the connection. */
export function answerHttpRequest(
  miner: SimulatedMiner,
  port: number,
  request: SimulatedHttpRequest,
): SimulatedHttpReply | null {
  const { method, path, headers, body } = request;
  miner.logRequest({ line: `${method} ${path}`, headers, body });
  const reply = miner.servers.http?.[port]?.(request);
  const { replyFault } = miner.faults;
  if (!reply || replyFault === 'dropped') return null;
  if (replyFault === 'redirect') return { status: 302, headers: { location: '/moved' }, body: '' };
  return { ...reply, body: corruptBody(reply.body, replyFault) };
}

export function answerTcpRequest(
  miner: SimulatedMiner,
  port: number,
  payload: string,
): string | null {
  miner.logRequest({ line: payload, headers: {}, body: '' });
  const reply = miner.servers.tcp?.[port]?.(payload) ?? null;
  const { replyFault } = miner.faults;
  return reply === null || replyFault === 'dropped' ? null : corruptBody(reply, replyFault);
}
