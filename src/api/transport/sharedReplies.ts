import type { HttpReply } from '../driver';
import { isMinerError, type MinerError } from '../minerError';
import type { MinerNetwork } from './minerNetwork';

function createReplyCache<Reply>() {
  const replies = new Map<string, Promise<Reply>>();
  const openPorts = new Set<number>();
  const refusals = new Map<number, MinerError>();
  let timeout: MinerError | undefined;

  async function sendUnlessClosed(port: number, send: () => Promise<Reply>): Promise<Reply> {
    const knownError = timeout ?? refusals.get(port);
    if (knownError) throw knownError;
    try {
      const reply = await send();
      openPorts.add(port);
      return reply;
    } catch (error) {
      if (isMinerError(error) && error.kind === 'timeout') timeout = error;
      if (isMinerError(error, 'unreachable') && !openPorts.has(port)) refusals.set(port, error);
      throw error;
    }
  }

  return (port: number, requestKey: string, send: () => Promise<Reply>) => {
    const key = `${port} ${requestKey}`;
    const reply = replies.get(key) ?? sendUnlessClosed(port, send);
    replies.set(key, reply);
    return reply;
  };
}

/**
 * For the detection of one host: identical requests share one reply, a port that refused is not
 * tried again, and neither is a protocol that timed out.
 */
export function shareReplies(network: MinerNetwork): MinerNetwork {
  const getHttpReply = createReplyCache<HttpReply>();
  const getTcpReply = createReplyCache<string>();
  return {
    ...network,
    sendHttpRequest: (destination, request) =>
      getHttpReply(destination.port, `${request.path} ${request.body ?? ''}`, () =>
        network.sendHttpRequest(destination, request),
      ),
    sendTcpRequest: (destination, payload) =>
      getTcpReply(destination.port, payload, () => network.sendTcpRequest(destination, payload)),
  };
}
