import type { Capability } from '../../../domain/miner';
import type { HttpReply, HttpRequest, MinerConnection } from '../../driver';
import { sendWithHttpAuth } from '../../httpAuth';
import { parseJsonReply } from '../../httpJson';

export const DEFAULT_USERNAME = 'root';
export const CONFIG_PATH = '/cgi-bin/get_miner_conf.cgi';
export const ELPHAPEX_CAPABILITIES: Capability[] = ['pool', 'identify', 'reboot'];

export function sendCgiRequest(
  connection: MinerConnection,
  request: HttpRequest,
): Promise<HttpReply> {
  return sendWithHttpAuth(connection, request, DEFAULT_USERNAME);
}

export async function readCgi(connection: MinerConnection, path: string): Promise<unknown> {
  return parseJsonReply(connection, await sendCgiRequest(connection, { path }));
}
