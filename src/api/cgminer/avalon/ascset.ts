import type { MinerConnection } from '../../driver';
import { sendWriteCommand } from '../rpc';

/** Resolves with the device's message. Throws `rejected` when the device refuses. */
export async function sendAscset(connection: MinerConnection, option: string): Promise<string> {
  return (await sendWriteCommand(connection, 'ascset', `0,${option}`)).message ?? '';
}
