import { buildMiner, buildReading, buildStatus } from '../../test/builders';
import { calculateDailyCost, calculateFleetTotals } from './fleetTotals';
import type { Miner } from './miner';
import type { MinerReading } from './reading';
import type { MinerState } from './status';

type Entry = { miner?: Partial<Miner>; reading?: Partial<MinerReading>; state?: MinerState };

function calculateTotals(...entries: Entry[]) {
  const miners = entries.map(({ miner }, index) => buildMiner({ id: String(index), ...miner }));
  const statuses = entries.map(({ reading, state = 'online' }, index) => {
    return [String(index), buildStatus({ state, reading: buildReading(reading) })] as const;
  });
  return calculateFleetTotals(miners, new Map(statuses));
}

it('gives one hashrate per algorithm, led by the one that draws most power', () => {
  const { algorithms } = calculateTotals(
    { reading: { hashrateHs: 1e12, powerW: 18 } },
    { reading: { hashrateHs: 2e12, powerW: 30 } },
    { miner: { coin: 'LTC' }, reading: { hashrateHs: 7e8, powerW: 400 } },
  );

  expect(algorithms).toMatchObject([
    { coin: 'LTC', hashrateHs: 7e8 },
    { coin: 'BTC', hashrateHs: 3e12 },
  ]);
});

it('counts the power but not the hashrate of another algorithm', () => {
  const totals = calculateTotals({ miner: { coin: null }, reading: { powerW: 200 } });

  expect(totals).toMatchObject({ algorithms: [], power: { powerW: 200 } });
});

it('takes no value from an offline miner’s last reading', () => {
  const totals = calculateTotals({ state: 'offline', reading: { powerW: 18, tempC: 58 } });

  expect(totals).toMatchObject({
    algorithms: [{ hashrateHs: 0 }],
    power: { powerW: 0 },
    hottestTempC: null,
  });
});

it('uses estimatedPowerW for a hashing miner that reports no power', () => {
  const totals = calculateTotals({ miner: { estimatedPowerW: 400 }, reading: { powerW: null } });

  expect(totals.power).toEqual({ powerW: 400, isEstimated: true });
});

it('does not use estimatedPowerW for a paused miner', () => {
  const reading = { powerW: null, hashrateHs: 0 };

  const totals = calculateTotals({ miner: { estimatedPowerW: 400 }, state: 'paused', reading });

  expect(totals.power).toBeNull();
});

it('counts the hashing miners whose power is unknown', () => {
  expect(calculateTotals({ reading: { powerW: null } }, {}).unknownPowerCount).toBe(1);
});

it('leaves a miner of unknown power out of the efficiency', () => {
  const { algorithms } = calculateTotals(
    { reading: { hashrateHs: 1e12, powerW: 20 } },
    { reading: { hashrateHs: 100e12, powerW: null } },
  );

  expect(algorithms[0]?.efficiencyJPerH).toBe(20e-12);
});

it('marks the efficiency as estimated only for an algorithm with typed watts', () => {
  const { algorithms } = calculateTotals(
    { miner: { coin: 'LTC', estimatedPowerW: 400 }, reading: { powerW: null } },
    { miner: { coin: 'BTC' }, reading: { powerW: 20 } },
  );

  expect(algorithms).toMatchObject([
    { coin: 'LTC', isEfficiencyEstimated: true },
    { coin: 'BTC', isEfficiencyEstimated: false },
  ]);
});

it('does not count a suspended miner as needing attention', () => {
  const totals = calculateTotals({ miner: { isMonitoringSuspended: true }, state: 'offline' });

  expect(totals.attentionCount).toBe(0);
});

it('rounds the daily cost to 2 decimals', () => {
  expect(calculateDailyCost(1373, 0.2)).toBe(6.59);
});

it('has no daily cost without a rate', () => {
  expect(calculateDailyCost(1373, null)).toBeNull();
});
