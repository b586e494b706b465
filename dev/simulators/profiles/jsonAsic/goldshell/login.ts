import { createDecipheriv } from 'node:crypto';

import type { SimulatedMiner } from '../../../simulatedMiner';
import { replyWithJson, type HttpHandler } from '../../../simulatorProfile';

export const SERVER_ERROR = { status: 500, body: 'Server Error' };

function decryptPassword(hex: string): string | null {
  if (!/^(?:[0-9a-f]{32})+$/.test(hex)) return null;
  const decipher = createDecipheriv('aes-128-cbc', '!'.repeat(16), Buffer.alloc(16));
  return decipher.setAutoPadding(false).update(hex, 'hex', 'utf8').replace(/\0+$/, '');
}

/** Serves `/user/login`, and guards `router` with a token that a reboot invalidates. */
export function requireLogin(
  miner: SimulatedMiner,
  hasOpenReads: boolean,
  router: HttpHandler,
): HttpHandler {
  const getToken = () => `simulated.token.${miner.bootedAt}`;
  return (request) => {
    const { pathname, searchParams } = new URL(request.path, 'http://miner');
    if (pathname === '/user/login') {
      const text = searchParams.get('password') ?? '';
      const password = searchParams.get('cipher') === 'true' ? decryptPassword(text) : text;
      return password === miner.secret ? replyWithJson({ 'JWT Token': getToken() }) : SERVER_ERROR;
    }
    const isOpen =
      !pathname.startsWith('/mcb/') ||
      pathname === '/mcb/status' ||
      (hasOpenReads && request.method === 'GET');
    if (!isOpen && request.headers.authorization !== `Bearer ${getToken()}`) {
      return { status: 401, body: 'Check Token Error' };
    }
    return request.method === 'PUT' && miner.faults.refusesWrites ? SERVER_ERROR : router(request);
  };
}
