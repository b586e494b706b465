import { z } from 'zod';

import { parsePoolAddress, resolvePoolUrl } from '../../../domain/poolUrl';
import { createControlState } from '../../controlState';
import type { DriverControl, MinerConnection } from '../../driver';
import { isSuccessStatus, parseJson, attachJsonBody } from '../../httpJson';
import { createInvalidReplyError } from '../../invalidReply';
import { EMPTY_POOL_PASSWORD } from '../../poolText';
import { objectField, rawField, textField } from '../../replyFields';
import { ACCEPTED, attemptWrite, createRejection, requireSuccess } from '../../writeResults';
import { CONFIG_PATH, ELPHAPEX_CAPABILITIES, readCgi, sendCgiRequest } from './api';

const BLINK_CODES = { on: 'B000', off: 'B100' };

/** Strict and lossless, because a write sends the whole object back. */
const configSchema = z.looseObject({
  pools: z.array(z.looseObject({ url: z.string(), user: z.string(), pass: z.string() })),
});

const writeReplySchema = objectField({
  stats: textField,
  code: textField,
  msg: rawField,
});

async function readConfig(connection: MinerConnection) {
  const config = configSchema.safeParse(await readCgi(connection, CONFIG_PATH)).data;
  if (!config) throw createInvalidReplyError(connection, 'valid pools');
  return config;
}

async function postJson(connection: MinerConnection, path: string, body: unknown) {
  const reply = await sendCgiRequest(connection, attachJsonBody({ method: 'POST', path }, body));
  const json = parseJson(reply.body);
  if (isSuccessStatus(reply.status) && json === undefined) {
    throw createInvalidReplyError(connection, 'JSON result');
  }
  return writeReplySchema.parse(json);
}

async function setBlink(connection: MinerConnection, state: 'on' | 'off'): Promise<void> {
  const reply = await postJson(connection, '/cgi-bin/blink.cgi', { blink: String(state === 'on') });
  if (reply.code !== BLINK_CODES[state]) throw createRejection(connection.host, reply.msg);
}

export const elphapexControl: DriverControl = {
  async readControlState(connection) {
    const [primaryPool] = (await readConfig(connection)).pools;
    const pool = parsePoolAddress(primaryPool?.url, primaryPool?.user);
    return createControlState(ELPHAPEX_CAPABILITIES, { pool });
  },

  async writeSettings(connection, { pool }) {
    if (!pool) return {};
    const config = await readConfig(connection);
    const [primaryPool, ...otherPools] = config.pools;
    const pass = pool.password ?? primaryPool?.pass ?? EMPTY_POOL_PASSWORD;
    const pools = [
      { ...primaryPool, url: resolvePoolUrl(pool, primaryPool?.url), user: pool.worker, pass },
      ...otherPools,
    ];

    const result = await attemptWrite(async () => {
      const reply = await postJson(connection, '/cgi-bin/set_miner_conf.cgi', { ...config, pools });
      if (reply.stats === 'success' && reply.msg !== 'FAIL!') return ACCEPTED;
      const passwords = pools.map((entry) => entry.pass);
      throw createRejection(connection.host, reply.msg, passwords);
    });
    return { pool: result };
  },

  async reboot(connection) {
    // This GET has a side effect, so no cache may answer it.
    const request = { path: '/cgi-bin/reboot.cgi', headers: { 'Cache-Control': 'no-store' } };
    requireSuccess(connection, await sendCgiRequest(connection, request));
  },

  async identify(connection) {
    await setBlink(connection, 'on');
    return () => setBlink(connection, 'off');
  },
};
