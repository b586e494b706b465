import type { Credential } from '../../../domain/miner';
import type { MinerConnection } from '../../driver';
import { parseObjectReply, attachJsonBody } from '../../httpJson';
import { createTokenSender } from '../../tokenAuth';
import { sendLoginRequest } from '../webApi';

export const DEFAULT_USERNAME = 'root';
export const API_PATH = '/api/v1';

/** The factory password is empty, which the app cannot store. */
const FACTORY_CREDENTIAL: Credential = { username: null, secret: '' };

/**
 * By `MinerStatus`: 1 not started, 2 normal, 3 paused, 5 restricted. 4, suspended, is absent: the
 * firmware stopped by itself, and does not say whether it is waiting to cool down.
 */
const IS_PAUSED_BY_STATUS = new Map<unknown, boolean>([
  [1, true],
  [2, false],
  [3, true],
  [5, false],
]);

export const { sendWithToken } = createTokenSender({
  tokenPrefix: '',
  async requestToken(connection) {
    const { username, secret } = (await connection.getCredential()) ?? FACTORY_CREDENTIAL;
    const request = attachJsonBody(
      { method: 'POST', path: `${API_PATH}/auth/login` },
      { username: username ?? DEFAULT_USERNAME, password: secret },
    );
    return sendLoginRequest(connection, request, secret);
  },
});

/** Null when the status does not decide it. `/miner/status` is unusable: it is an endless stream. */
export async function readIsPaused(connection: MinerConnection): Promise<boolean | null> {
  const reply = await sendWithToken(connection, { path: `${API_PATH}/miner/details` });
  return IS_PAUSED_BY_STATUS.get(parseObjectReply(reply)?.status) ?? null;
}
