import { replyWithJson } from '../../../dev/simulators/simulatorProfile';
import { connectControl } from '../../../test/controlHarness';
import { START_TIME_MS } from '../../../test/manualClock';
import { overrideInfo, overrideReply } from '../../../test/profileOverrides';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import fc from 'fast-check';

function connectWithStatistics(statistics: unknown) {
  return connectControl(
    overrideReply('bitaxe', '/api/system/statistics', () => replyWithJson(statistics)),
  );
}

describe.each([
  ['bitaxe', { hashrateHs: 1.2e12, tempC: 58, powerW: 18 }, 1],
  ['nerd', { hashrateHs: 4.8e12, tempC: 56, powerW: null }, 9],
  ['nmaxe', { hashrateHs: 514e9, tempC: 54, powerW: 17 }, 1],
])('%s', (profileId, expectedValues, expectedRequestCount) => {
  it('covers the period from sinceAt, oldest first', async () => {
    const sinceAt = START_TIME_MS - 3 * HOUR_MS;

    const samples = await connectControl(profileId).readHistory(sinceAt);

    const times = [sinceAt - 1, ...samples.map(({ sampledAt }) => sampledAt), START_TIME_MS + 1];
    const gapsMs = times.slice(1).map((time, index) => time - (times[index] ?? 0));
    expect(Math.min(...gapsMs)).toBeGreaterThan(0);
    expect(Math.max(...gapsMs)).toBeLessThanOrEqual(2 * MINUTE_MS + 1);
  });

  it('converts the units', async () => {
    const [sample] = await connectControl(profileId).readHistory(START_TIME_MS - HOUR_MS);

    expect(sample).toMatchObject(expectedValues);
  });

  it(`reads a week's gap with ${expectedRequestCount} GET requests`, async () => {
    const { readHistory, miner } = connectControl(profileId);

    await readHistory(START_TIME_MS - 7 * DAY_MS);

    expect(miner.requests.map(({ line }) => line.split(' ')[0])).toEqual(
      Array(expectedRequestCount).fill('GET'),
    );
  });
});

it.each(['bitaxe-2.4', 'bitaxe-2.12', 'nmaxe-2'])(
  'is empty on %s, which has no log',
  async (id) => {
    expect(await connectControl(id).readHistory(0)).toEqual([]);
  },
);

it('stops reading a Nerd at its last boot', async () => {
  const { readHistory, miner } = connectControl('nerd');
  miner.bootedAt = START_TIME_MS - HOUR_MS;

  expect(await readHistory(START_TIME_MS - DAY_MS)).toHaveLength(61);
  expect(miner.requests).toHaveLength(1);
});

it("ignores a Nerd's older history format", async () => {
  const profile = overrideInfo('nerd', { history: { timestamps: [0], hashrate_10m: [100] } });

  expect(await connectControl(profile).readHistory(START_TIME_MS - HOUR_MS)).toEqual([]);
});

it('finds the columns of Bitaxe 2.9 by label', async () => {
  const { readHistory } = connectWithStatistics({
    currentTimestamp: 500_000,
    labels: ['timestamp', 'power', 'temp', 'hashRate'],
    statistics: [[200_000, 15, 55, 900]],
  });

  expect(await readHistory(0)).toEqual([
    { sampledAt: START_TIME_MS - 300_000, hashrateHs: 900e9, tempC: 55, powerW: 15 },
  ]);
});

it('yields only valid samples from arbitrary rows', async () => {
  const cell = fc.oneof(fc.integer({ min: -1000, max: 2e6 }), fc.jsonValue({ maxDepth: 1 }));
  const rows = fc.array(fc.oneof(fc.array(cell, { maxLength: 4 }), cell));
  await fc.assert(
    fc.asyncProperty(rows, async (statistics) => {
      const labels = ['timestamp', 'hashrate', 'asicTemp'];
      const { readHistory } = connectWithStatistics({ currentTimestamp: 1e6, labels, statistics });

      for (const sample of await readHistory(0)) {
        expect(sample.sampledAt).toBeLessThanOrEqual(START_TIME_MS);
        expect(sample.hashrateHs ?? 0).toBeGreaterThanOrEqual(0);
        expect(sample.tempC ?? 0).toBeLessThan(127);
      }
    }),
  );
});
