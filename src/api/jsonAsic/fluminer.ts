import { normalizePoolUrl } from '../../domain/poolUrl';
import { EMPTY_READING } from '../../domain/reading';
import { scaleNullable } from '../../utils/numbers';
import type { MinerDriver } from '../driver';
import { probeJson, requestJson } from '../httpJson';
import { createInvalidReplyError } from '../invalidReply';
import {
  listField,
  macAddressField,
  nonNegativeField,
  numberField,
  objectField,
  parseNonNegative,
  parseTemperatureC,
  positiveField,
  textField,
} from '../replyFields';
import { cacheSlowRead } from '../session';
import { HS_PER_GHS } from '../units';
import { defineMaximumField } from './fields';

const OVERVIEW_REQUEST = { path: '/api/overview' };

const overviewSchema = objectField({
  code: numberField,
  data: objectField({
    minerInfo: objectField({
      model: textField,
      minerVersion: textField,
      macAddress: macAddressField,
    }),
  }),
});

const summarySchema = objectField({
  code: numberField,
  data: objectField({
    summary: listField(
      objectField({
        model: textField,
        hrt: nonNegativeField,
        temp: defineMaximumField(parseTemperatureC),
        fan: defineMaximumField(parseNonNegative),
        power: nonNegativeField,
        uptime: nonNegativeField,
        acc: nonNegativeField,
        rej: nonNegativeField,
        pool: textField,
        port: positiveField,
        poolAlive: numberField,
      }),
    ),
  }),
});

const readMinerInfo = cacheSlowRead(
  async (connection) =>
    overviewSchema.parse(await probeJson(connection, OVERVIEW_REQUEST)).data.minerInfo,
);

export const fluminerDriver: MinerDriver = {
  id: 'fluminer',
  type: 'json_asic',
  name: 'Fluminer',
  defaultPort: 80,
  credential: null,
  uptimeResolutionS: 1,
  minRestartIntervalS: 0,

  async matchFingerprint(connection) {
    const { code, data } = overviewSchema.parse(await probeJson(connection, OVERVIEW_REQUEST));
    return code === 0 && data.minerInfo.model ? { model: data.minerInfo.model } : null;
  },

  async readMiner(connection) {
    const reply = summarySchema.parse(await requestJson(connection, { path: '/api/summary' }));
    const [summary] = reply.data.summary;
    if (reply.code !== 0 || !summary) throw createInvalidReplyError(connection, 'data.summary');
    const info = await readMinerInfo(connection);
    const model = info.model ?? summary.model;

    return {
      ...EMPTY_READING,
      hardwareId: info.macAddress,
      model,
      firmware: info.minerVersion,
      // The unit of `hrt` is confirmed only for the T series, so other models stay out of totals.
      coin: /\bT\d/i.test(model ?? '') ? 'BTC' : null,
      hashrateHs: scaleNullable(summary.hrt, HS_PER_GHS),
      tempC: summary.temp,
      powerW: summary.power,
      uptimeS: summary.uptime,
      sharesAccepted: summary.acc,
      sharesRejected: summary.rej,
      poolUrl: normalizePoolUrl(summary.pool, summary.port),
      isPoolConnected: summary.poolAlive === null ? null : summary.poolAlive !== 0,
      fanRpm: summary.fan,
    };
  },
};
