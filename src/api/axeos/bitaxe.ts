import type { MinerDriver } from '../driver';
import { isBitaxeChallenge, readBitaxeInfo } from './bitaxeAuth';
import { bitaxeControl } from './bitaxeControl';
import { buildBitaxeReading } from './bitaxeInfo';
import { readBitaxeHistory } from './history';
import { AXEOS_DRIVER_DEFAULTS, INFO_REQUEST, matchInfoReply } from './systemInfo';

export const bitaxeDriver: MinerDriver = {
  ...AXEOS_DRIVER_DEFAULTS,
  id: 'bitaxe',
  name: 'AxeOS',
  credential: { kind: 'password' },
  async matchFingerprint(connection) {
    const reply = await connection.sendHttpRequest(INFO_REQUEST);
    if (isBitaxeChallenge(reply)) return { model: null };
    const infoJson = matchInfoReply(reply, 'bitaxe');
    return infoJson && { model: buildBitaxeReading(infoJson).model };
  },
  readMiner: async (connection) => buildBitaxeReading(await readBitaxeInfo(connection)),
  readHistory: readBitaxeHistory,
  control: bitaxeControl,
};
