import type { MinerDriver } from '../driver';
import { flagField, nonNegativeField, positiveField, textField } from '../replyFields';
import { buildFlatReading, flatInfoSchema } from './flatInfo';
import { AXEOS_DRIVER_DEFAULTS, createInfoReaders } from './systemInfo';

const schema = flatInfoSchema.extend({
  miningPaused: flagField,
  blockFound: nonNegativeField,
  blockHeight: positiveField,
  poolConnectionInfo: textField,
});

export const bitaxeDriver: MinerDriver = {
  ...AXEOS_DRIVER_DEFAULTS,
  id: 'bitaxe',
  name: 'AxeOS',
  ...createInfoReaders('bitaxe', (json) => {
    const info = schema.parse(json);
    return {
      ...buildFlatReading(info),
      model: info.ASICModel,
      isPaused: info.miningPaused === true,
      isPoolConnected:
        info.poolConnectionInfo === null ? null : info.poolConnectionInfo !== 'Not Connected',
      blockCount: info.blockFound,
      blockHeight: info.blockHeight,
    };
  }),
};
