import type { NumericRange, WorkModeOption } from '../../../domain/minerSettings';
import { createControlState } from '../../controlState';
import type { DriverControl, MinerConnection, WriteResult } from '../../driver';
import { writeEachField } from '../../fieldWrites';
import { objectField, textField } from '../../replyFields';
import { ACCEPTED } from '../../writeResults';
import { KBOX_CAPABILITIES, postCommand, readEndpoint, STATUS_PATH } from './api';

/** The ids are the firmware's own mode names. */
const WORK_MODES: WorkModeOption[] = [
  { id: 'Low', level: 'eco' },
  { id: 'Medium', level: 'default' },
  { id: 'High', level: 'performance' },
];
/** A minimum speed, which the firmware exceeds when it needs to. 0 would mean automatic. */
const FAN_RANGE: NumericRange = { min: 1, max: 100, step: 1 };

const statusSchema = objectField({ power_mode: textField });

async function writeSetting(
  connection: MinerConnection,
  path: string,
  body: object,
): Promise<WriteResult> {
  await postCommand(connection, path, body);
  return ACCEPTED;
}

export const kboxControl: DriverControl = {
  async readControlState(connection) {
    const status = statusSchema.parse(await readEndpoint(connection, STATUS_PATH));
    // The API reports the fan's current duty, but neither its mode nor its minimum.
    const settings = { workMode: status.power_mode, fan: null };
    const options = { workModes: WORK_MODES, fanRange: FAN_RANGE };
    return createControlState(KBOX_CAPABILITIES, settings, options);
  },

  writeSettings: (connection, change) =>
    writeEachField(change, {
      workMode: (mode) => writeSetting(connection, '/api/v1/power', { mode }),
      fan(fan) {
        const body = fan.mode === 'auto' ? { mode: 'auto' } : { percent: fan.speedPct };
        return writeSetting(connection, '/api/v1/fan', body);
      },
    }),

  // This restarts the mining process; the API has no reboot of the controller.
  reboot: (connection) => postCommand(connection, '/api/v1/restart', {}),
};
