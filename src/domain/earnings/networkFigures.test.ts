import { HOUR_MS } from '../../constants/time';
import { coinNetworkSchema, estimateNetworkHashrate, getCurrentPriceUsd } from './networkFigures';

const BITCOIN_DIFFICULTY = 100e12;
const BITCOIN_HASHRATE_HS = (BITCOIN_DIFFICULTY * 2 ** 32) / 600;
const BITCOIN_CASH_DIFFICULTY = 800e9;

describe('estimateNetworkHashrate', () => {
  it.each([
    ['BTC', BITCOIN_DIFFICULTY, '7.16e+20'],
    ['LTC', 90e6, '2.58e+15'],
    ['ZEC', 90e6, '9.83e+9'],
  ] as const)('converts the difficulty of %s', (coin, difficulty, expectedHs) => {
    expect(estimateNetworkHashrate(coin, [difficulty])?.toPrecision(3)).toBe(expectedHs);
  });

  it('ignores miners on a smaller SHA-256 chain, even as the majority', () => {
    const difficulties = [BITCOIN_CASH_DIFFICULTY, BITCOIN_CASH_DIFFICULTY, BITCOIN_DIFFICULTY];

    expect(estimateNetworkHashrate('BTC', difficulties)).toBe(BITCOIN_HASHRATE_HS);
  });

  it('is null when every miner is on a smaller chain', () => {
    expect(estimateNetworkHashrate('BTC', [BITCOIN_CASH_DIFFICULTY])).toBeNull();
  });

  it('ignores an impossible difficulty', () => {
    expect(estimateNetworkHashrate('BTC', [2 ** 64, BITCOIN_DIFFICULTY])).toBe(BITCOIN_HASHRATE_HS);
  });
});

describe('getCurrentPriceUsd', () => {
  const network = coinNetworkSchema.parse({ priceUsd: 97_500, priceAt: 10 * HOUR_MS });

  it('counts a price for one hour', () => {
    expect(getCurrentPriceUsd(network, 11 * HOUR_MS)).toBe(97_500);
    expect(getCurrentPriceUsd(network, 11 * HOUR_MS + 1)).toBeNull();
  });

  it('is null after the clock has moved back by hours', () => {
    expect(getCurrentPriceUsd(network, 5 * HOUR_MS)).toBeNull();
  });
});
