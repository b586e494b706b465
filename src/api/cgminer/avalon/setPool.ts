import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { PoolChange } from '../../../domain/minerSettings';
import { resolvePoolUrl } from '../../../domain/poolUrl';
import type { MinerConnection, WriteResult } from '../../driver';
import { requireCredential } from '../../httpAuth';
import { MinerError } from '../../minerError';
import { canCarryPool, EMPTY_POOL_PASSWORD } from '../../poolText';
import { parseText } from '../../replyFields';
import { createRejection, NOT_SENT, SHOWN_AFTER_RESTART } from '../../writeResults';
import { getFirstRow, readOptionalCommand, sendCommand } from '../rpc';
import type { AvalonModel } from './models';

const PRIMARY_SLOT = 0;
/** The firmware splits the parameter at every comma, and has no escape. */
const COMMA_PATTERN = /,/;
const LOGIN_ERROR_PATTERN = /user(?:pass|name) err/i;

/** Only recent firmware lists the password. */
async function readPrimarySlot(connection: MinerConnection) {
  const row = getFirstRow(await readOptionalCommand(connection, 'pools'), 'POOLS');
  if (row.POOL !== PRIMARY_SLOT) return null;
  const { URL: url, Password: password } = row;
  return { url: parseText(url), password: typeof password === 'string' ? password : null };
}

function hashNano3Password(password: string): string {
  return `ff0000ff${bytesToHex(sha256(utf8ToBytes(password))).slice(0, 24)}`;
}

/** Stores the primary pool, which the device uses and lists only after a reboot. */
export async function setPool(
  connection: MinerConnection,
  { series }: AvalonModel,
  pool: PoolChange,
): Promise<WriteResult> {
  const storedSlot = await readPrimarySlot(connection);
  const password = (pool.password ?? storedSlot?.password) || EMPTY_POOL_PASSWORD;
  if (!canCarryPool({ ...pool, password }, COMMA_PATTERN)) return NOT_SENT;

  const { secret } = await requireCredential(connection);
  const webPassword = series === 'nano3' ? hashNano3Password(secret) : secret;
  if (COMMA_PATTERN.test(webPassword)) return NOT_SENT;
  const login = [series === 'nano3' || series === 'a' ? 'root' : 'admin', webPassword];
  const values = [resolvePoolUrl(pool, storedSlot?.url), pool.worker, password];

  const reply = await (series === 'a'
    ? sendCommand(connection, 'ascset', ['0', 'setpool', ...login, ...values].join(','))
    : sendCommand(connection, 'setpool', [...login, PRIMARY_SLOT, ...values].join(',')));
  if (LOGIN_ERROR_PATTERN.test(reply.message ?? '')) {
    throw new MinerError('unauthorized', `host=${connection.host} refused the credential`);
  }
  if (!reply.isSuccess) {
    throw createRejection(connection.host, reply.message, [webPassword, password]);
  }
  return SHOWN_AFTER_RESTART;
}
