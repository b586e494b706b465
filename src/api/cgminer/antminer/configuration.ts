import { z } from 'zod';

import { MINUTE_MS } from '../../../constants/time';
import type { HttpReply, HttpRequest, MinerConnection } from '../../driver';
import { sendWithHttpAuth } from '../../httpAuth';
import { attachJsonBody } from '../../httpJson';
import { parseNumber } from '../../replyFields';
import { createRejection, requireSuccess } from '../../writeResults';
import { poolSlotSchema, type PoolSlot } from '../poolSettings';
import { parseBodyObject, parseConfiguration } from '../webApi';
import type { AntminerModel } from './models';

export const DEFAULT_USERNAME = 'root';
export const NORMAL_MODE = 0;
export const SLEEP_MODE = 1;

const POOL_SLOT_COUNT = 3;
const EMPTY_SLOT: PoolSlot = { url: '', user: '', pass: '' };
/** The script restarts mining before it answers, which takes about a minute. */
const SAVE_TIMEOUT_MS = 2 * MINUTE_MS;

const configurationSchema = z.looseObject({ pools: z.array(poolSlotSchema) });
export type AntminerConfiguration = z.infer<typeof configurationSchema>;

export function sendCgiRequest(
  connection: MinerConnection,
  request: HttpRequest,
): Promise<HttpReply> {
  const path = `/cgi-bin/${request.path}`;
  return sendWithHttpAuth(connection, { ...request, path }, DEFAULT_USERNAME);
}

export function attachFormBody(request: HttpRequest, fields: [string, string][]): HttpRequest {
  return {
    ...request,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: fields
      .map(([name, value]) => `${name}=${encodeURIComponent(value).replaceAll('%20', '+')}`)
      .join('&'),
  };
}

export async function readConfiguration(
  connection: MinerConnection,
): Promise<AntminerConfiguration> {
  const reply = await sendCgiRequest(connection, { path: 'get_miner_conf.cgi' });
  return parseConfiguration(connection, reply, configurationSchema);
}

export function getModeNumber(configuration: AntminerConfiguration): number {
  return (
    parseNumber(configuration['bitmain-work-mode'] ?? configuration['miner-mode']) ?? NORMAL_MODE
  );
}

function formatValue(value: unknown, defaultText: string): string {
  return ['string', 'number', 'boolean'].includes(typeof value) ? String(value) : defaultText;
}

/** The script assigns the fields by position, not by name. */
function buildFormFields(configuration: AntminerConfiguration): [string, string][] {
  const getText = (key: string, defaultText = '') => formatValue(configuration[key], defaultText);
  const fields = configuration.pools.flatMap(({ url, user, pass }, index): [string, string][] => [
    [`_ant_pool${index + 1}url`, url],
    [`_ant_pool${index + 1}user`, user],
    [`_ant_pool${index + 1}pw`, pass],
  ]);
  fields.push(
    ['_ant_nobeeper', getText('bitmain-nobeeper', 'false')],
    ['_ant_notempoverctrl', getText('bitmain-notempoverctrl', 'false')],
    ['_ant_fan_customize_switch', getText('bitmain-fan-ctrl', 'false')],
    ['_ant_fan_customize_value', getText('bitmain-fan-pwm')],
    ['_ant_freq', getText('bitmain-freq')],
  );
  if ('bitmain-voltage' in configuration) fields.push(['_ant_voltage', getText('bitmain-voltage')]);
  return fields;
}

/** Builds differ in which of the two mode keys they read. */
function buildJsonBody(configuration: AntminerConfiguration): Record<string, unknown> {
  const modeNumber = getModeNumber(configuration);
  return {
    ...configuration,
    'miner-mode': modeNumber,
    'bitmain-work-mode': modeNumber,
    'freq-level': formatValue(configuration['bitmain-freq-level'], '100'),
  };
}

/** Replaces the whole configuration, with all three pool slots. */
export async function saveConfiguration(
  connection: MinerConnection,
  { bodyFormat }: AntminerModel,
  configuration: AntminerConfiguration,
): Promise<void> {
  const pools = Array.from(
    { length: POOL_SLOT_COUNT },
    (_, index) => configuration.pools[index] ?? EMPTY_SLOT,
  );
  const request: HttpRequest = {
    method: 'POST',
    path: 'set_miner_conf.cgi',
    timeoutMs: SAVE_TIMEOUT_MS,
  };
  const reply = await sendCgiRequest(
    connection,
    bodyFormat === 'json'
      ? attachJsonBody(request, buildJsonBody({ ...configuration, pools }))
      : attachFormBody(request, buildFormFields({ ...configuration, pools })),
  );

  const secrets = pools.map(({ pass }) => pass);
  requireSuccess(connection, reply, secrets);
  const { code, msg } = parseBodyObject(reply);
  if (code !== undefined && code !== 'M000') {
    throw createRejection(connection.host, msg ?? code, secrets);
  }
}
