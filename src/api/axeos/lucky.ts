import type { MinerReading } from '../../domain/reading';
import type { MinerDriver } from '../driver';
import { textField } from '../replyFields';
import { buildFlatReading, flatInfoSchema } from './flatInfo';
import { AXEOS_DRIVER_DEFAULTS, createInfoReaders, type JsonObject } from './systemInfo';

const luckyInfoSchema = flatInfoSchema.extend({ minerModel: textField });

function buildLuckyReading(infoJson: JsonObject): MinerReading {
  const info = luckyInfoSchema.parse(infoJson);
  return { ...buildFlatReading(info), model: `Lucky Miner ${info.minerModel ?? ''}`.trim() };
}

/** Read-only: the vendor publishes no source, so no write and no range is confirmed. */
export const luckyDriver: MinerDriver = {
  ...AXEOS_DRIVER_DEFAULTS,
  ...createInfoReaders('lucky', buildLuckyReading),
  id: 'lucky',
  name: 'Lucky Miner',
};
