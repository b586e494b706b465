import type { Coin } from '../../domain/miner';
import type { MinerReading } from '../../domain/reading';
import { parsePositive, parseText } from '../replyFields';
import { cacheSlowRead } from '../session';
import { getFirstRow, readOptionalCommand } from './rpc';

const COINS_BY_SERIES: Record<string, Coin> = { S: 'BTC', T: 'BTC', R: 'BTC', L: 'LTC', Z: 'ZEC' };
const COINS_BY_HASH_METHOD: Record<string, Coin> = { sha256: 'BTC', scrypt: 'LTC' };

/** Null for the series of other algorithms (D, E, KS, X and more). BTC when no series is named. */
export function getAntminerCoin(model: string | null): Coin | null {
  const series = /\b([A-Z]{1,2})\d/i.exec(model ?? '')?.[1];
  return series === undefined ? 'BTC' : (COINS_BY_SERIES[series.toUpperCase()] ?? null);
}

export const readCoinFields = cacheSlowRead(
  async (connection): Promise<Pick<MinerReading, 'coin' | 'networkDifficulty'>> => {
    const row = getFirstRow(await readOptionalCommand(connection, 'coin'), 'COIN');
    const hashMethod = parseText(row['Hash Method'])?.toLowerCase() ?? 'sha256';
    const coin = Object.entries(COINS_BY_HASH_METHOD).find(([name]) => name === hashMethod)?.[1];
    const networkDifficulty = coin ? parsePositive(row['Network Difficulty']) : null;
    return { coin: coin ?? null, networkDifficulty };
  },
);
