import fc from 'fast-check';

import { calculateNetUsd, calculatePoolPayout, calculateSoloOdds } from './estimates';

describe('calculateSoloOdds', () => {
  it('gives 1 TH/s of 700 EH/s a daily chance of 0.0000206%', () => {
    const odds = calculateSoloOdds('BTC', 1e12, 7e20);

    expect((odds.dailyChance * 100).toPrecision(3)).toBe('0.0000206');
    expect(odds.expectedDays).toBeCloseTo(4_861_111, 0);
  });

  it.each([
    ['BTC', 144],
    ['LTC', 576],
    ['ZEC', 1152],
  ] as const)('counts the blocks per day of %s', (coin, blocksPerDay) => {
    expect(calculateSoloOdds(coin, 1, 1000).dailyChance).toBeCloseTo(1 - 0.999 ** blocksPerDay, 12);
  });

  it('keeps a chance that is below the precision of 1 − p', () => {
    expect(calculateSoloOdds('BTC', 1e4, 1e21).dailyChance / 1.44e-15).toBeCloseTo(1, 9);
  });

  it('gives probabilities for any hashrate, also above the network hashrate', () => {
    const hashrate = fc.double({ min: 1, max: 1e24, noNaN: true });
    fc.assert(
      fc.property(hashrate, hashrate, (hashrateHs, networkHashHs) => {
        const { dailyChance, yearlyChance } = calculateSoloOdds('BTC', hashrateHs, networkHashHs);
        return dailyChance > 0 && dailyChance <= yearlyChance && yearlyChance <= 1;
      }),
    );
  });
});

describe('calculatePoolPayout', () => {
  it("is the miner's share of a day's block rewards", () => {
    const network = { networkHashHs: 1e21, blockReward: 3.125 };

    expect(calculatePoolPayout('BTC', 1e14, network)).toBeCloseTo(0.000045, 12);
  });

  it('is null without a block reward', () => {
    expect(calculatePoolPayout('BTC', 1e14, { networkHashHs: 1e21, blockReward: null })).toBeNull();
  });
});

describe('calculateNetUsd', () => {
  it('subtracts a cost in USD', () => {
    expect(calculateNetUsd(4.5, 7.2, 'USD')).toBeCloseTo(-2.7);
  });

  it.each(['EUR', '$', 'CAD'])('is null for a cost in %s', (currency) => {
    expect(calculateNetUsd(4.5, 7.2, currency)).toBeNull();
  });
});
