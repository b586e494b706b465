import { createHash } from 'node:crypto';

import type { SimulatedMiner } from '../../simulatedMiner';
import {
  replyWithJson,
  type HttpHandler,
  type SimulatedHttpReply,
  type SimulatedHttpRequest,
} from '../../simulatorProfile';
import {
  applySettings,
  convertPoolsToSlots,
  convertSlotsToPools,
  getFanSettings,
  getWorkModeSettings,
  type PoolSlot,
} from './settingsWrites';

export type BodyFormat = 'json' | 'form';

const REALM = 'antMiner Configuration';
const SLEEP_MODE = 1;
/** By mode number. Mode 1 is sleep. */
const WORK_MODES = ['Normal', null, 'High power', 'Low power'];
const LOADS: Record<string, number> = { 'High power': 1.08, 'Low power': 0.75 };
const EMPTY_SLOT: PoolSlot = { url: '', user: '', pass: '' };
const OK_REPLY: SimulatedHttpReply = { status: 200, body: 'ok' };

function hashFields(...fields: (string | undefined)[]): string {
  return createHash('md5').update(fields.join(':')).digest('hex');
}

function isAuthorized(miner: SimulatedMiner, nonce: string, request: SimulatedHttpRequest) {
  if (miner.secret === null) return true;
  const matches = (request.headers.authorization ?? '').matchAll(/(\w+)="?([^",]*)/g);
  const parameters = new Map([...matches].map(([, name, value]) => [name, value]));
  const expectedResponse = hashFields(
    hashFields('root', REALM, miner.secret),
    nonce,
    parameters.get('nc'),
    parameters.get('cnonce'),
    'auth',
    hashFields(request.method, request.path),
  );
  return parameters.get('response') === expectedResponse;
}

function buildConfiguration({ settings }: SimulatedMiner, bodyFormat: BodyFormat) {
  const modeNumber = settings.isPaused
    ? SLEEP_MODE
    : WORK_MODES.indexOf(settings.workMode ?? 'Normal');
  return {
    pools: [...convertPoolsToSlots(settings.pools), EMPTY_SLOT, EMPTY_SLOT].slice(0, 3),
    'bitmain-fan-ctrl': !settings.isFanAuto,
    'bitmain-fan-pwm': String(settings.fanPct),
    ...(bodyFormat === 'json'
      ? { 'bitmain-work-mode': String(modeNumber), 'bitmain-freq-level': '100' }
      : { 'bitmain-freq': String(settings.freqMHz), 'bitmain-voltage': '0706' }),
  };
}

function saveJsonConfiguration(miner: SimulatedMiner, bodyText: string): SimulatedHttpReply {
  const body = JSON.parse(bodyText) as Record<string, unknown> & { pools: PoolSlot[] };
  if (miner.faults.refusesWrites || body.pools.length !== 3) {
    return replyWithJson({ stats: 'error', code: 'M001', msg: 'Invalid configuration' });
  }
  const workMode = WORK_MODES[Number(body['miner-mode'])];
  applySettings(miner, {
    pools: convertSlotsToPools(body.pools),
    isPaused: body['miner-mode'] === SLEEP_MODE,
    ...getFanSettings(body['bitmain-fan-ctrl'] ? Number(body['bitmain-fan-pwm']) : -1),
    ...(workMode && getWorkModeSettings(miner, workMode, (name) => LOADS[name] ?? 1)),
  });
  return replyWithJson({ stats: 'success', code: 'M000', msg: 'OK!' });
}

/** The real script assigns the fields by position and ignores their names. */
function saveFormConfiguration(miner: SimulatedMiner, bodyText: string): SimulatedHttpReply {
  if (miner.faults.refusesWrites) return { status: 500, body: '' };
  const values = [...new URLSearchParams(bodyText).values()];
  const slots = [0, 3, 6].map((offset) => {
    const [url = '', user = '', pass = ''] = values.slice(offset);
    return { url, user, pass };
  });
  const [isFanManual, fanPct, freqMHz] = values.slice(11);
  applySettings(miner, {
    pools: convertSlotsToPools(slots),
    freqMHz: Number(freqMHz),
    ...getFanSettings(isFanManual === 'true' ? Number(fanPct) : -1),
  });
  return OK_REPLY;
}

function answerCgiRequest(
  miner: SimulatedMiner,
  bodyFormat: BodyFormat,
  { method, path, body }: SimulatedHttpRequest,
): SimulatedHttpReply {
  switch (`${method} ${path}`) {
    case 'GET /cgi-bin/get_miner_conf.cgi':
      return replyWithJson(buildConfiguration(miner, bodyFormat));
    case 'POST /cgi-bin/set_miner_conf.cgi':
      return (bodyFormat === 'json' ? saveJsonConfiguration : saveFormConfiguration)(miner, body);
    case 'POST /cgi-bin/blink.cgi':
      if (miner.faults.refusesWrites) return { status: 500, body: '' };
      miner.isIdentifying =
        body === (bodyFormat === 'json' ? '{"blink":"true"}' : 'action=startBlink');
      return replyWithJson({ code: miner.isIdentifying ? 'B000' : 'B100' });
    case 'GET /cgi-bin/reboot.cgi':
      if (miner.faults.refusesWrites) return { status: 500, body: '' };
      miner.reboot();
      return OK_REPLY;
    default:
      return { status: 404, body: '<html>404 - Not Found</html>' };
  }
}

/** Every path needs HTTP Digest authentication. The nonce changes with each boot. */
export function createAntminerWebHandler(
  miner: SimulatedMiner,
  bodyFormat: BodyFormat,
): HttpHandler {
  return (request) => {
    const nonce = hashFields(miner.macAddress, String(miner.bootedAt));
    if (isAuthorized(miner, nonce, request)) return answerCgiRequest(miner, bodyFormat, request);
    const challenge = `Digest realm="${REALM}", nonce="${nonce}", qop="auth"`;
    const body = '<html>401 - Unauthorized</html>';
    return { status: 401, headers: { 'www-authenticate': challenge }, body };
  };
}
