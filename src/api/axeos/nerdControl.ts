import type { DriverControl, HttpReply, HttpRequest, MinerConnection } from '../driver';
import { probeJson } from '../httpJson';
import { MinerError } from '../minerError';
import { parseText } from '../replyFields';
import { NEEDS_RESTART, requireSuccess } from '../writeResults';
import {
  buildFanKeys,
  buildFlatPoolBody,
  buildFlatSettings,
  buildTuningKeys,
  createPatchRequest,
} from './flatSettings';
import { findNerdOptions } from './modelTables';
import { listBaseCapabilities, nerdInfoSchema } from './nerdInfo';
import { isVersionAtLeast, readInfo } from './systemInfo';
import { ASIC_REQUEST, buildTunableState, parseTuningOptions } from './tuning';
import { createPauseRequest, RESTART_REQUEST, sendAction, writeFields } from './writes';

const AUTO_FAN_MODE = 2;
/** The firmware ignores a value of another JSON type. */
const PLAIN_TRANSPORT_KEYS = { stratumTLS: false, stratumProtocol: 0 };

/**
 * Five failures within 60 s block every client for 5 minutes, and a missing code counts as one.
 * So a request without a well-formed code is not sent, and a refused one is not repeated.
 */
async function sendWrite(
  connection: MinerConnection,
  request: HttpRequest,
  needsCode: boolean,
): Promise<HttpReply> {
  if (!needsCode) return connection.sendHttpRequest(request);
  const code = connection.oneTimeCode?.replace(/[\s-]/g, '') ?? '';
  if (!/^\d{6}$/.test(code)) {
    throw new MinerError('one_time_code', `host=${connection.host} needs a 6-digit oneTimeCode`);
  }
  const headers = { ...request.headers, 'X-TOTP': code };
  const reply = await connection.sendHttpRequest({ ...request, headers });
  if (reply.status !== 401) return reply;
  const message = `host=${connection.host} refused the oneTimeCode`;
  throw new MinerError('one_time_code', message, parseText(reply.body));
}

export const nerdControl: DriverControl = {
  async readControlState(connection) {
    const info = nerdInfoSchema.parse(await readInfo(connection, 'nerd'));
    const asicJson = await probeJson(connection, ASIC_REQUEST);
    const options = parseTuningOptions(asicJson, findNerdOptions(info.deviceModel));
    return {
      ...buildTunableState(listBaseCapabilities(info), buildFlatSettings(info), options),
      needsOneTimeCode: info.otp === true,
    };
  },

  async writeSettings(connection, change, state) {
    const infoJson = await readInfo(connection, 'nerd');
    const needsCode = nerdInfoSchema.parse(infoJson).otp === true;
    return writeFields(connection, change, state, {
      // The release that added `stratum` also reconnects after a pool change.
      deferredResults: 'stratum' in infoJson ? {} : { pool: NEEDS_RESTART },
      sendChange(sentChange) {
        const body = {
          ...(sentChange.pool &&
            buildFlatPoolBody(sentChange.pool, infoJson, state, PLAIN_TRANSPORT_KEYS)),
          ...buildTuningKeys(sentChange, state),
          ...(sentChange.fan && buildFanKeys(sentChange.fan, infoJson, AUTO_FAN_MODE)),
        };
        return sendWrite(connection, createPatchRequest(body), needsCode);
      },
    });
  },

  async reboot(connection) {
    const { otp, version } = nerdInfoSchema.parse(await readInfo(connection, 'nerd'));
    const needsCode = otp === true && !isVersionAtLeast(version, [1, 0, 36]);
    requireSuccess(connection, await sendWrite(connection, RESTART_REQUEST, needsCode));
  },

  setPaused: (connection, isPaused) => sendAction(connection, createPauseRequest(isPaused)),
};
