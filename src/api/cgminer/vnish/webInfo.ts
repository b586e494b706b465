import { z } from 'zod';

import type { Capability } from '../../../domain/miner';
import type { MinerConnection } from '../../driver';
import { flagField, macAddressField, objectField, textField } from '../../replyFields';
import { parseBodyObject, requestOptionalPath } from '../webApi';

export const API_PATH = '/api/v1';

const REST_CAPABILITIES: Capability[] = ['pool', 'workMode', 'fan', 'identify', 'reboot', 'pause'];

const infoSchema = z.object({
  fw_version: textField,
  system: objectField({
    network_status: objectField({ mac: macAddressField, hostname: textField }),
  }),
});
const statusSchema = z.object({ miner_state: textField, find_miner: flagField });

/** Needs no token. The 2.x and 3.x lines for the S9 and S17 have no REST API, and so no writes. */
export async function readWebInfo(connection: MinerConnection) {
  const reply = await requestOptionalPath(connection, `${API_PATH}/info`);
  const info = infoSchema.parse(parseBodyObject(reply));
  const { mac, hostname } = info.system.network_status;
  const hasRestApi = info.fw_version !== null || reply?.status === 401;
  return { hardwareId: mac, hostname, capabilities: hasRestApi ? REST_CAPABILITIES : [] };
}

/** Needs no token. */
export async function readWebStatus(connection: MinerConnection) {
  const reply = await requestOptionalPath(connection, `${API_PATH}/status`);
  return statusSchema.parse(parseBodyObject(reply));
}
