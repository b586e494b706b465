import type { MinerReading } from '../../../domain/reading';
import { findMaximum, scaleNullable, sumNonNull } from '../../../utils/numbers';
import type { MinerConnection } from '../../driver';
import { createInvalidReplyError } from '../../invalidReply';
import {
  isRecord,
  listField,
  nonNegativeField,
  objectField,
  parseNonNegative,
  parseTemperatureC,
  textField,
} from '../../replyFields';
import { HS_PER_MHS } from '../../units';
import { defineMaximumField } from '../fields';
import { findMonitoredGroup, getCoin } from './algorithm';
import { readEndpoint } from './api';

export const UPTIME_UNIT_S = 60;

const boardsField = listField(
  objectField({
    hashrate: nonNegativeField,
    temp: defineMaximumField(parseTemperatureC),
    fanspeed: defineMaximumField(parseNonNegative),
    time: nonNegativeField,
    accepted: nonNegativeField,
    rejected: nonNegativeField,
    power: nonNegativeField,
  }),
);

/** A Byte groups its cards by algorithm in `minfos`; every other model lists `data`. */
const devicesSchema = objectField({
  data: boardsField,
  minfos: listField(objectField({ name: textField, infos: boardsField })),
});

export async function readHttpMetrics(connection: MinerConnection): Promise<Partial<MinerReading>> {
  const json = await readEndpoint(connection, '/mcb/cgminer?cgminercmd=devs');
  if (!isRecord(json) || !(Array.isArray(json.data) || Array.isArray(json.minfos))) {
    throw createInvalidReplyError(connection, 'data or minfos');
  }
  const { data, minfos } = devicesSchema.parse(json);
  const group = findMonitoredGroup(minfos.filter(({ infos }) => infos.length > 0));
  const boards = group?.infos ?? data;
  // Heat and power concern the whole device, whatever each card mines.
  const allBoards = group ? minfos.flatMap(({ infos }) => infos) : data;

  return {
    ...(group && { coin: getCoin(group.name, null) }),
    hashrateHs: scaleNullable(sumNonNull(boards.map((board) => board.hashrate)), HS_PER_MHS),
    uptimeS: scaleNullable(findMaximum(boards.map((board) => board.time)), UPTIME_UNIT_S),
    sharesAccepted: sumNonNull(boards.map((board) => board.accepted)),
    sharesRejected: sumNonNull(boards.map((board) => board.rejected)),
    tempC: findMaximum(allBoards.map((board) => board.temp)),
    powerW: sumNonNull(allBoards.map((board) => board.power)),
    fanRpm: findMaximum(allBoards.map((board) => board.fanspeed)),
  };
}
