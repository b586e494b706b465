import type { NumericRange, WorkModeOption } from '../../../domain/minerSettings';
import type { DriverControl, MinerConnection, WriteResult, WriteResults } from '../../driver';
import { objectField, textField } from '../../replyFields';
import { ACCEPTED, attemptWrite } from '../../writeResults';
import { buildControlState } from '../controlState';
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

function writeSetting(
  connection: MinerConnection,
  path: string,
  body: object,
): Promise<WriteResult> {
  return attemptWrite(async () => {
    await postCommand(connection, path, body);
    return ACCEPTED;
  });
}

export const kboxControl: DriverControl = {
  async readControlState(connection) {
    const status = statusSchema.parse(await readEndpoint(connection, STATUS_PATH));
    return buildControlState({
      capabilities: KBOX_CAPABILITIES,
      workModes: WORK_MODES,
      fanRange: FAN_RANGE,
      // The API reports the fan's current duty, but neither its mode nor its minimum.
      settings: { workMode: status.power_mode, fan: null },
    });
  },

  async writeSettings(connection, { workMode, fan }) {
    const results: WriteResults = {};
    if (workMode !== undefined) {
      results.workMode = await writeSetting(connection, '/api/v1/power', { mode: workMode });
    }
    if (fan) {
      const body = fan.mode === 'auto' ? { mode: 'auto' } : { percent: fan.speedPct };
      results.fan = await writeSetting(connection, '/api/v1/fan', body);
    }
    return results;
  },

  // This restarts the mining process; the API has no reboot of the controller.
  reboot: (connection) => postCommand(connection, '/api/v1/restart', {}),
};
