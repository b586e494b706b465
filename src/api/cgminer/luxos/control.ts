import type { FanSetting, NumericRange, WorkModeOption } from '../../../domain/minerSettings';
import { createControlState } from '../../controlState';
import type { DriverControl, MinerConnection, WriteResult } from '../../driver';
import { writeEachField } from '../../fieldWrites';
import { isMinerError, MinerError } from '../../minerError';
import { parseNonNegative, parsePositive, parseText } from '../../replyFields';
import { ACCEPTED, NOT_SENT } from '../../writeResults';
import { readStatsRow } from '../antminer/stats';
import { HASHBOARD_FAN_RANGE } from '../fanRange';
import { readBoardRows } from '../poll';
import { readPrimaryPool } from '../poolSettings';
import { switchPool } from '../poolSwitch';
import { getFirstRow, readOptionalCommand, sendCommand, sendWriteCommand } from '../rpc';
import { readFanFields } from '../sensors';
import { CAPABILITIES, readConfig, readProfiles } from './configuration';

const AUTOMATIC_FAN_SPEED = -1;

type SessionCommand = [command: string, ...parameters: (string | number)[]];

/** The device has one session. One that is left open blocks every client for 60 s. */
async function sendInSession(
  connection: MinerConnection,
  ...commands: SessionCommand[]
): Promise<WriteResult> {
  const logonReply = await sendWriteCommand(connection, 'logon');
  const sessionId = parseText(getFirstRow(logonReply, 'SESSION').SessionID);
  if (sessionId === null) {
    throw new MinerError(
      'invalid_reply',
      `logon reply of host=${connection.host} has no SessionID`,
    );
  }
  try {
    for (const [command, ...parameters] of commands) {
      await sendWriteCommand(connection, command, [sessionId, ...parameters].join(','));
    }
    return ACCEPTED;
  } finally {
    // A device that is rebooting does not answer, which must not replace the write's result.
    await sendCommand(connection, 'logoff', sessionId).catch((error: unknown) => {
      if (!isMinerError(error)) throw error;
    });
  }
}

/** Ends at the profile's own frequency, because the app does not raise the voltage to match. */
function getFrequencyRange(
  profiles: WorkModeOption[],
  profileId: string | null,
): NumericRange | null {
  const max = profiles.find(({ id }) => id === profileId)?.freqMHz ?? 0;
  const frequencies = profiles.flatMap(({ freqMHz }) => (freqMHz && freqMHz <= max ? freqMHz : []));
  const options = [...new Set(frequencies)].sort((first, second) => first - second);
  return options[0] === undefined ? null : { min: options[0], max, step: 5, options };
}

async function readFanSetting(connection: MinerConnection): Promise<FanSetting | null> {
  const { Mode: mode } = getFirstRow(await readOptionalCommand(connection, 'tempctrl'), 'TEMPCTRL');
  if (mode !== 'Manual') return mode === undefined ? null : { mode: 'auto' };
  const { fanPct } = await readFanFields(connection);
  return fanPct === null ? null : { mode: 'manual', speedPct: fanPct };
}

export const luxosControl: DriverControl = {
  async readControlState(connection) {
    const { Profile: workMode } = await readConfig(connection);
    const workModes = await readProfiles(connection);
    const settings = {
      pool: await readPrimaryPool(connection),
      workMode,
      freqMHz: parsePositive((await readStatsRow(connection)).frequency),
      fan: await readFanSetting(connection),
    };
    const frequencyRange = getFrequencyRange(workModes, workMode);
    return createControlState(CAPABILITIES, settings, {
      workModes,
      frequencyRange,
      fanRange: HASHBOARD_FAN_RANGE,
    });
  },

  writeSettings: (connection, change, state) =>
    writeEachField(change, {
      pool: (pool) =>
        switchPool(connection, pool, { escapesCommas: false, probesIdlePools: false }),
      async workMode(profileId) {
        if (!state.workModes.some(({ id }) => id === profileId)) return NOT_SENT;
        return sendInSession(connection, ['profileset', profileId]);
      },
      async freqMHz(freqMHz) {
        const boardRows = await readBoardRows(connection);
        const commands = boardRows
          .flatMap((row) => parseNonNegative(row.ID) ?? [])
          .map((boardId): SessionCommand => ['frequencyset', boardId, freqMHz]);
        return commands.length === 0 ? NOT_SENT : sendInSession(connection, ...commands);
      },
      fan: (fan) =>
        sendInSession(connection, [
          'fanset',
          `speed=${fan.mode === 'auto' ? AUTOMATIC_FAN_SPEED : fan.speedPct}`,
        ]),
    }),

  async reboot(connection) {
    await sendInSession(connection, ['rebootdevice']);
  },

  async identify(connection) {
    await sendInSession(connection, ['ledset', 'red', 'blink']);
    return async () => {
      await sendInSession(connection, ['ledset', 'red', 'auto']);
    };
  },

  async setPaused(connection, isPaused) {
    await sendInSession(connection, ['curtail', isPaused ? 'sleep' : 'wakeup']);
  },
};
