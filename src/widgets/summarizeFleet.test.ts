import { buildMiner, buildReading, buildStatus } from '../../test/builders';
import { START_TIME_MS } from '../../test/manualClock';
import { calculateFleetTotals } from '../domain/fleetTotals';
import type { Miner } from '../domain/miner';
import type { MinerReading } from '../domain/reading';
import { createTranslator } from '../i18n';
import { createFormatter } from '../i18n/formatter';
import { STALE_AFTER_MS, summarizeFleet } from './summarizeFleet';

const t = createTranslator('en').getFixedT('en');
const formatter = createFormatter({ locale: 'en-US', temperatureUnit: 'C', currency: 'USD', t });

function summarizeMiners(
  entries: [Partial<Miner>, Partial<MinerReading>][],
  overrides: Partial<Parameters<typeof summarizeFleet>[0]> = {},
) {
  const miners = entries.map(([fields], index) => buildMiner({ id: `miner-${index}`, ...fields }));
  const statuses = new Map(
    entries.map(([, reading], index) => [
      `miner-${index}`,
      buildStatus({ reading: buildReading(reading) }),
    ]),
  );
  const totals = calculateFleetTotals(miners, statuses);
  const now = START_TIME_MS;
  return summarizeFleet({ totals, kwhRate: 0.2, updatedAt: now, now, t, formatter, ...overrides });
}

describe('summarizeFleet', () => {
  it('shows the total hashrate, online count, hottest temperature and daily cost', () => {
    const snapshot = summarizeMiners([
      [{ coin: 'BTC' }, { hashrateHs: 1e12, powerW: 100, tempC: 58 }],
      [{ coin: 'BTC' }, { hashrateHs: 90e12, powerW: 1400, tempC: 71 }],
    ]);

    expect(snapshot).toMatchObject({
      hashrateValue: '91.0',
      hashrateUnit: 'TH/s',
      otherHashratesText: '',
      onlineValue: '2/2',
      hottestValue: '71°C',
      costValue: '$7.20',
    });
  });

  it('gives one figure per algorithm, led by the one that draws most power', () => {
    const snapshot = summarizeMiners([
      [{ coin: 'BTC' }, { hashrateHs: 1e12, powerW: 18 }],
      [{ coin: 'LTC' }, { hashrateHs: 700e6, powerW: 400 }],
      [{ coin: 'ZEC' }, { hashrateHs: 135e3, powerW: 300 }],
    ]);

    expect(snapshot).toMatchObject({
      hashrateLabel: 'Scrypt',
      hashrateValue: '700',
      otherHashratesText: 'Equihash 135 kSol/s · SHA-256 1.00 TH/s',
    });
  });

  it('shows no hashrate for a fleet that mines only other coins', () => {
    expect(summarizeMiners([[{ coin: null }, {}]])).toMatchObject({
      hashrateLabel: 'Hashrate',
      hashrateValue: '—',
    });
  });

  it('marks a cost from estimated power', () => {
    expect(summarizeMiners([[{ estimatedPowerW: 1500 }, { powerW: null }]]).costValue).toBe(
      '~$7.20',
    );
  });

  it('shows no cost without a rate', () => {
    expect(summarizeMiners([[{}, {}]], { kwhRate: null }).costValue).toBe('—');
  });

  it('holds only strings, booleans and finite numbers for an empty fleet', () => {
    const values = Object.values(summarizeMiners([], { updatedAt: null }));

    expect(values.filter((value) => !['string', 'boolean'].includes(typeof value))).toEqual([
      START_TIME_MS + STALE_AFTER_MS,
    ]);
  });

  it('names the date of totals that are already stale', () => {
    const snapshot = summarizeMiners([[{}, {}]], { now: START_TIME_MS + STALE_AFTER_MS });

    expect(snapshot.updatedText).toBe(`As of ${formatter.formatDateTime(START_TIME_MS)}`);
  });

  it('counts staleness from now after the clock was set back', () => {
    const snapshot = summarizeMiners([[{}, {}]], {
      updatedAt: START_TIME_MS + 10 * STALE_AFTER_MS,
    });

    expect(snapshot.staleAt).toBe(START_TIME_MS + STALE_AFTER_MS);
  });
});
