import type { MinerConnection } from '../driver';
import { parseJson } from '../httpJson';
import { readOptional } from '../invalidReply';
import { MinerError } from '../minerError';
import { isRecord, parseNumber } from '../replyFields';
import { createRejection } from '../writeResults';
import { repairJson } from './jsonRepair';

export type RpcRow = Record<string, unknown>;

export interface RpcReply {
  isSuccess: boolean;
  code: number | null;
  /** Can echo a request's password, so it reaches a user only through `createRejection`. */
  message: string | null;
  description: string | null;
  /** The parsed reply object. */
  sections: RpcRow;
}

/** Avalon confirms several writes with `I`. `W`, `E` and `F` mean that nothing was done. */
const SUCCESS_STATUSES = ['S', 'I', 'RESTART'];
const FAILURE_STATUSES = ['W', 'E', 'F'];

const UNREADABLE_REPLY: RpcReply = {
  isSuccess: false,
  code: null,
  message: null,
  description: null,
  sections: {},
};

/** Null when `text` has neither the standard envelope nor Whatsminer's flat one. */
export function parseReply(text: string): RpcReply | null {
  const sections = parseJson(text) ?? parseJson(repairJson(text));
  if (!isRecord(sections)) return null;
  const header: unknown = Array.isArray(sections.STATUS) ? sections.STATUS[0] : sections;
  if (!isRecord(header) || typeof header.STATUS !== 'string') return null;

  const isSuccess = SUCCESS_STATUSES.includes(header.STATUS);
  if (!isSuccess && !FAILURE_STATUSES.includes(header.STATUS)) return null;
  return {
    isSuccess,
    code: parseNumber(header.Code),
    message: typeof header.Msg === 'string' ? header.Msg : null,
    description: typeof header.Description === 'string' ? header.Description : null,
    sections,
  };
}

/** Sends one JSON object. Throws `invalid_reply` when the reply has no envelope. */
export async function sendRequest(
  connection: MinerConnection,
  request: { command: string } & RpcRow,
): Promise<RpcReply> {
  const reply = parseReply(await connection.sendTcpRequest({ payload: JSON.stringify(request) }));
  if (reply) return reply;
  const message = `Reply from host=${connection.host} to command=${request.command} has no envelope`;
  throw new MinerError('invalid_reply', message);
}

/** Resolves for an error envelope too. Throws `invalid_reply` when the reply has no envelope. */
export function sendCommand(
  connection: MinerConnection,
  command: string,
  parameter?: string,
): Promise<RpcReply> {
  return sendRequest(connection, { command, parameter });
}

/** Turns a malformed reply into a failed command. A missing reply still throws. */
export async function tolerateInvalidReply(reply: Promise<RpcReply>): Promise<RpcReply> {
  return (await readOptional(reply)) ?? UNREADABLE_REPLY;
}

/** For a command whose failure costs only the values that it carries. */
export function readOptionalCommand(
  connection: MinerConnection,
  command: string,
  parameter?: string,
): Promise<RpcReply> {
  return tolerateInvalidReply(sendCommand(connection, command, parameter));
}

/** Throws `rejected` for an error envelope. `secrets` lists the passwords in `parameter`. */
export async function sendWriteCommand(
  connection: MinerConnection,
  command: string,
  parameter?: string,
  secrets: string[] = [],
): Promise<RpcReply> {
  const reply = await sendCommand(connection, command, parameter);
  if (!reply.isSuccess) throw createRejection(connection.host, reply.message, secrets);
  return reply;
}

/** Empty for a failed command. */
export function getRows(reply: RpcReply, sectionName: string): RpcRow[] {
  const section = reply.sections[sectionName];
  return reply.isSuccess && Array.isArray(section) ? section.filter(isRecord) : [];
}

/** The section's first row, else the `Msg` object of a flat envelope, else an empty row. */
export function getFirstRow(reply: RpcReply, sectionName: string): RpcRow {
  const { Msg: flatRow } = reply.sections;
  return getRows(reply, sectionName)[0] ?? (reply.isSuccess && isRecord(flatRow) ? flatRow : {});
}
