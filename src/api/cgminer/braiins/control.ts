import type { Capability } from '../../../domain/miner';
import { parsePoolAddress } from '../../../domain/poolUrl';
import { createControlState } from '../../controlState';
import type { DriverControl, MinerConnection, WriteResult } from '../../driver';
import { writeEachField } from '../../fieldWrites';
import { attachJsonBody } from '../../httpJson';
import { canCarryPool } from '../../poolText';
import { ACCEPTED, NOT_SENT, requireSuccess } from '../../writeResults';
import { HASHBOARD_FAN_RANGE } from '../fanRange';
import { readPrimaryPool } from '../poolSettings';
import { sendWriteCommand } from '../rpc';
import { parseBodyObject, parseConfiguration, requestOptionalPath } from '../webApi';
import {
  buildCoolingMode,
  configurationSchema,
  constraintsSchema,
  findPrimaryPool,
  formatPowerTarget,
  getFanSetting,
  listPowerTargets,
  replacePrimaryPool,
} from './configuration';
import { API_PATH, readIsPaused, sendWithToken } from './restApi';

export const RPC_CAPABILITIES: Capability[] = ['pause'];
const REST_CAPABILITIES: Capability[] = ['pool', 'workMode', 'fan', 'identify', 'reboot', 'pause'];

/** The REST API came with release 25.07. `version` on port 4028 does not name the release. */
export async function readCapabilities(connection: MinerConnection): Promise<Capability[]> {
  const reply = await requestOptionalPath(connection, `${API_PATH}/version/`);
  const hasRestApi = reply?.status === 401 || 'major' in parseBodyObject(reply);
  return hasRestApi ? REST_CAPABILITIES : RPC_CAPABILITIES;
}

async function readConfiguration(connection: MinerConnection) {
  const reply = await sendWithToken(connection, { path: `${API_PATH}/configuration/miner` });
  return parseConfiguration(connection, reply, configurationSchema);
}

async function readConstraints(connection: MinerConnection) {
  const reply = await sendWithToken(connection, { path: `${API_PATH}/configuration/constraints` });
  return parseConfiguration(connection, reply, constraintsSchema);
}

async function putResource(
  connection: MinerConnection,
  path: string,
  body: unknown,
  secrets?: (string | null | undefined)[],
): Promise<WriteResult> {
  const request = attachJsonBody({ method: 'PUT', path: `${API_PATH}${path}` }, body);
  requireSuccess(connection, await sendWithToken(connection, request), secrets);
  return ACCEPTED;
}

export const braiinsControl: DriverControl = {
  async readControlState(connection) {
    const capabilities = await readCapabilities(connection);
    if (capabilities === RPC_CAPABILITIES) {
      return createControlState(capabilities, { pool: await readPrimaryPool(connection) });
    }

    const configuration = await readConfiguration(connection);
    const workModes = listPowerTargets(configuration, await readConstraints(connection));
    const primaryPool = findPrimaryPool(configuration);
    const fan = getFanSetting(configuration);
    // A poll does not try the factory password, so it can miss a pause, and auto-recovery would
    // then reboot the miner.
    const isPauseHidden = !(await connection.getCredential()) && (await readIsPaused(connection));
    return createControlState(
      capabilities.filter(
        (capability) =>
          (capability !== 'pool' || primaryPool) && (capability !== 'reboot' || !isPauseHidden),
      ),
      {
        pool: parsePoolAddress(primaryPool?.url, primaryPool?.user),
        workMode: formatPowerTarget(configuration.tuner.power_target.watt),
        fan,
      },
      { workModes, fanRange: fan && HASHBOARD_FAN_RANGE },
    );
  },

  async writeSettings(connection, change, state) {
    const configuration = await readConfiguration(connection);
    return writeEachField(change, {
      async pool(pool) {
        if (!canCarryPool(pool) || !findPrimaryPool(configuration)) return NOT_SENT;
        const groups = replacePrimaryPool(configuration, pool);
        const secrets = groups.flatMap((group) => group.pools.map(({ password }) => password));
        return putResource(connection, '/pools/batch', groups, secrets);
      },
      async workMode(modeId) {
        if (!state.workModes.some(({ id }) => id === modeId)) return NOT_SENT;
        return putResource(connection, '/performance/power-target', { watt: parseInt(modeId, 10) });
      },
      fan: (fan) => putResource(connection, '/cooling/mode', buildCoolingMode(configuration, fan)),
    });
  },

  async reboot(connection) {
    await putResource(connection, '/actions/reboot', {});
  },

  async identify(connection) {
    await putResource(connection, '/actions/locate', true);
    return async () => {
      await putResource(connection, '/actions/locate', false);
    };
  },

  async setPaused(connection, isPaused) {
    await sendWriteCommand(connection, isPaused ? 'pause' : 'resume');
  },
};
