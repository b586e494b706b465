import { SECOND_MS } from '../../../constants/time';
import type { NumericRange } from '../../../domain/minerSettings';
import { createControlState } from '../../controlState';
import type { DriverControl, MinerConnection, WriteResult } from '../../driver';
import { writeEachField } from '../../fieldWrites';
import { parseNumber } from '../../replyFields';
import { ACCEPTED, NEEDS_RESTART, NOT_SENT } from '../../writeResults';
import { identifyFirmware } from '../identity';
import { readPrimaryPool } from '../poolSettings';
import { sendAscset } from './ascset';
import { startIdentifySignal } from './identify';
import { findWorkModeId, getAvalonModel, listCapabilities, readAscsetAccess } from './models';
import { setPool } from './setPool';
import { isInStandby, parseVersionToken, readTokens } from './stats';

const FAN_RANGE: NumericRange = { min: 15, max: 100, step: 5 };
const AUTOMATIC_FAN_SPEED = -1;
/** `softoff` and `softon` take the time at which they apply, which must lie ahead. */
const STANDBY_DELAY_S = 5;

async function readDevice(connection: MinerConnection) {
  const identity = await identifyFirmware(connection);
  const tokens = await readTokens(connection);
  return { tokens, model: getAvalonModel(identity.model ?? parseVersionToken(tokens).model) };
}

async function writeWorkMode(
  connection: MinerConnection,
  { model, tokens }: Awaited<ReturnType<typeof readDevice>>,
  modeId: string,
): Promise<WriteResult> {
  const workMode = model.workModes.find(({ id }) => id === modeId);
  if (!workMode) return NOT_SENT;
  const { mode, workLevel } = workMode;
  // A Mini 3 mode takes two writes, and a needless first one would start a calibration.
  const isModeSet = workLevel !== undefined && mode === parseNumber(tokens.get('WORKMODE'));
  if (mode !== undefined && !isModeSet) {
    await sendAscset(
      connection,
      model.series === 'a' ? `workmode,${mode}` : `workmode,set,${mode}`,
    );
  }
  if (workLevel !== undefined) await sendAscset(connection, `worklevel,set,${workLevel}`);
  return model.series === 'mini3' ? NEEDS_RESTART : ACCEPTED;
}

export const avalonControl: DriverControl = {
  // The firmware does not report whether its fan is automatic, so `settings.fan` stays null.
  async readControlState(connection) {
    const { model, tokens } = await readDevice(connection);
    return createControlState(
      listCapabilities(model, await readAscsetAccess(connection)),
      { pool: await readPrimaryPool(connection), workMode: findWorkModeId(model, tokens) },
      { workModes: model.workModes.map(({ id, level }) => ({ id, level })), fanRange: FAN_RANGE },
    );
  },

  async writeSettings(connection, change) {
    const device = await readDevice(connection);
    return writeEachField(change, {
      pool: (pool) => setPool(connection, device.model, pool),
      workMode: (modeId) => writeWorkMode(connection, device, modeId),
      async fan(fan) {
        const speed = fan.mode === 'auto' ? AUTOMATIC_FAN_SPEED : fan.speedPct;
        await sendAscset(connection, `fan-spd,${speed}`);
        return ACCEPTED;
      },
    });
  },

  async reboot(connection) {
    const { model } = await readDevice(connection);
    await sendAscset(connection, model.series === 'nano3' ? 'reboot,all' : 'reboot,0');
  },

  async identify(connection) {
    const { model, tokens } = await readDevice(connection);
    return startIdentifySignal(connection, model, tokens);
  },

  async setPaused(connection, isPaused) {
    const { model, tokens } = await readDevice(connection);
    if (model.series !== 'a') {
      const dueAtS = Math.floor(connection.clock.getTimeMs() / SECOND_MS) + STANDBY_DELAY_S;
      await sendAscset(connection, `${isPaused ? 'softoff' : 'softon'},1:${dueAtS}`);
    } else if (isPaused !== isInStandby(tokens)) {
      // Only a reboot ends the standby of the A series.
      await sendAscset(connection, isPaused ? 'hashpower,0' : 'reboot,0');
    }
  },
};
