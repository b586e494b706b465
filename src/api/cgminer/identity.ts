import type { MinerConnection } from '../driver';
import { normalizeMacAddress, parseText } from '../replyFields';
import { getFirstRow, readOptionalCommand, sendCommand, type RpcReply, type RpcRow } from './rpc';

export type FirmwareId =
  'braiins' | 'luxos' | 'whatsminer' | 'avalon' | 'vnish' | 'antminer' | 'cgminer';

export interface FirmwareIdentity {
  firmwareId: FirmwareId;
  model: string | null;
  firmware: string | null;
  hardwareId: string | null;
  /** Third-party firmware that reads like Antminer stock and has a web API of its own. */
  isAntminerPort: boolean;
}

/** Tried in order until one reply names a vendor. */
const FALLBACK_COMMANDS = ['summary', 'stats', 'devdetails'];
const BRAIINS_PATTERN = /bosminer|boser/i;

function createIdentity(
  firmwareId: FirmwareId,
  fields: Partial<FirmwareIdentity> = {},
): FirmwareIdentity {
  const defaults = { model: null, firmware: null, hardwareId: null, isAntminerPort: false };
  return { firmwareId, ...defaults, ...fields };
}

function matchAntminer(row: RpcRow, type: string): FirmwareIdentity | null {
  const vnishMatch = /^(.*?)\s*\((vnish[^)]*)/i.exec(type);
  if (vnishMatch || /vnish/i.test(type)) {
    const [, model = type, firmware = null] = vnishMatch ?? [];
    return createIdentity('vnish', { model: parseText(model), firmware });
  }
  const isAntminerPort = /hiveon|braiins-am1|rwglr/i.test(`${type} ${parseText(row.BMMiner)}`);
  if (!isAntminerPort && !/^antminer/i.test(type)) return null;
  const firmware = parseText(row.CompileTime);
  return createIdentity('antminer', { model: parseText(type), firmware, isAntminerPort });
}

function matchVendor(reply: RpcReply, row: RpcRow): FirmwareIdentity | null {
  const description = reply.description ?? '';
  const type = parseText(row.Type);

  const braiinsKey = Object.keys(row).find((key) => BRAIINS_PATTERN.test(key));
  if (braiinsKey !== undefined || BRAIINS_PATTERN.test(description)) {
    return createIdentity('braiins', { firmware: parseText(row[braiinsKey ?? '']) });
  }
  if ('LUXminer' in row || /luxminer/i.test(description)) {
    return createIdentity('luxos', { model: type, firmware: parseText(row.LUXminer) });
  }
  const hasFlatEnvelope = typeof reply.sections.STATUS === 'string';
  const hasWhatsminerKey = 'Fan Speed In' in row || 'HS RT' in row;
  if (hasFlatEnvelope || hasWhatsminerKey || /btminer|whatsminer|bitmicro/i.test(description)) {
    return createIdentity('whatsminer');
  }
  const product = parseText(row.PROD);
  if (/^avalon/i.test(product ?? '') || /^AVA/.test(parseText(row.ID) ?? '')) {
    return createIdentity('avalon', {
      model: product,
      firmware: parseText(row.LVERSION) ?? parseText(row.VERSION),
      hardwareId: normalizeMacAddress(row.MAC),
    });
  }
  return matchAntminer(row, type ?? '');
}

export async function readDeviceModel(connection: MinerConnection): Promise<string | null> {
  const reply = await readOptionalCommand(connection, 'devdetails');
  return parseText(getFirstRow(reply, 'DEVDETAILS').Model);
}

/** Any envelope, even an error, proves a CGMiner device. Throws `invalid_reply` without one. */
export async function identifyFirmware(connection: MinerConnection): Promise<FirmwareIdentity> {
  const versionReply = await sendCommand(connection, 'version');
  const versionRow = getFirstRow(versionReply, 'VERSION');
  let identity = matchVendor(versionReply, versionRow);
  let model = parseText(versionRow.Type);

  for (const command of FALLBACK_COMMANDS) {
    if (identity) break;
    const reply = await readOptionalCommand(connection, command);
    const row = getFirstRow(reply, command.toUpperCase());
    identity = matchVendor(reply, row);
    model ??= parseText(row.Type) ?? parseText(row.Model);
  }
  const firmware = parseText(versionRow.CGMiner) ?? parseText(versionReply.description);
  return identity ?? createIdentity('cgminer', { model, firmware });
}
