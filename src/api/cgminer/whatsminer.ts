import { z } from 'zod';

import { findMaximum, scaleNullable } from '../../utils/numbers';
import {
  macAddressField,
  nonNegativeField,
  normalizeMacAddress,
  parseFlag,
  parseTemperatureC,
  parseText,
  positiveField,
  temperatureField,
  textField,
} from '../replyFields';
import { cacheSlowRead, cacheWhileHashing } from '../session';
import { HS_PER_GHS, HS_PER_MHS } from '../units';
import { defineDriver } from './defineDriver';
import { readDeviceModel } from './identity';
import { readBoardRows, sumBoardHashrates } from './poll';
import { getFirstRow, readOptionalCommand } from './rpc';

const summarySchema = z.object({
  /** In MH/s. Steadier than `MHS 5s`, which can be 20 % high. */
  'HS RT': nonNegativeField,
  'Target MHS': positiveField,
  'Factory GHS': positiveField,
  'Chip Temp Max': temperatureField,
  Temperature: temperatureField,
  Power: positiveField,
  'Power Mode': textField,
  'Fan Speed In': nonNegativeField,
  'Fan Speed Out': nonNegativeField,
  freq_avg: positiveField,
  MAC: macAddressField,
  'Firmware Version': textField,
});

const readDeviceInfo = cacheSlowRead(async (connection) => {
  const model = await readDeviceModel(connection);
  const versionRow = getFirstRow(await readOptionalCommand(connection, 'get_version'), 'Msg');
  const infoRow = getFirstRow(await readOptionalCommand(connection, 'get_miner_info'), 'Msg');
  return {
    model,
    firmware: parseText(versionRow.fw_ver),
    hardwareId: normalizeMacAddress(infoRow.mac),
    hostname: parseText(infoRow.hostname),
  };
});

const readIsPoweredOff = cacheWhileHashing(async (connection) => {
  const row = getFirstRow(await readOptionalCommand(connection, 'status'), 'Msg');
  return parseFlag(row.mineroff ?? row.btmineroff) === true;
});

/** Read-only: every write needs Whatsminer's encrypted protocol. */
export const whatsminerDriver = defineDriver({
  id: 'whatsminer',
  name: 'Whatsminer',
  credential: null,
  readModel: readDeviceModel,

  async readFields(poll) {
    const summary = summarySchema.parse(poll.summaryRow);
    const summaryHashrateHs =
      scaleNullable(summary['HS RT'], HS_PER_MHS) ?? poll.summary.hashrateHs;
    const needsBoards = summaryHashrateHs === null || summary['Chip Temp Max'] === null;
    const boardRows = needsBoards ? await readBoardRows(poll.connection) : [];
    const hashrateHs = summaryHashrateHs ?? sumBoardHashrates(boardRows);
    const findBoardTempC = (key: string) =>
      findMaximum(boardRows.map((row) => parseTemperatureC(row[key])));
    const info = await readDeviceInfo(poll.connection);

    return {
      ...info,
      hardwareId: summary.MAC ?? info.hardwareId,
      firmware: info.firmware ?? summary['Firmware Version']?.replaceAll("'", '') ?? null,
      coin: 'BTC',
      hashrateHs,
      expectedHashrateHs:
        scaleNullable(summary['Target MHS'], HS_PER_MHS) ??
        scaleNullable(summary['Factory GHS'], HS_PER_GHS),
      tempC:
        summary['Chip Temp Max'] ??
        findBoardTempC('Chip Temp Max') ??
        summary.Temperature ??
        findBoardTempC('Temperature'),
      powerW: summary.Power,
      workMode: summary['Power Mode'],
      freqMHz: summary.freq_avg,
      fanRpm: findMaximum([summary['Fan Speed In'], summary['Fan Speed Out']]),
      isPaused: await readIsPoweredOff(poll.connection, hashrateHs),
    };
  },
});
