import { RuleHarness } from '../../../test/alertHarness';
import { buildMiner, buildReading } from '../../../test/builders';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { DEFAULT_THRESHOLDS } from '../thresholds';

const HOT = { tempC: 75 };
const IDLE = { hashrateHs: 0 };
const OFFLINE = { status: { state: 'offline' } } as const;
const STUCK = { status: { state: 'stuck', stuckReason: 'no_hashrate' } } as const;
const SUSPENDED = { miner: buildMiner({ isMonitoringSuspended: true }) };

describe('high temperature', () => {
  it('needs three consecutive polls above maxTempC', () => {
    const rules = new RuleHarness().runPolls(2, HOT).runPolls(1, { tempC: 70 }).runPolls(2, HOT);
    expect(rules.recorded).toEqual([]);

    expect(rules.runPolls(1, HOT).recorded).toEqual([
      { kind: 'high_temp', tempC: 75, maxTempC: 70 },
    ]);
  });

  it('raises one alert for an incident that outlasts the repeat window', () => {
    expect(new RuleHarness().runPolls(360, HOT).recorded).toHaveLength(1);
  });

  it('ignores a stale status.reading', () => {
    const status = { reading: buildReading(HOT) };

    expect(new RuleHarness().runPolls(1, HOT).runPolls(5, null, { status }).recorded).toEqual([]);
  });

  it('does not take a missing temperature for a return to range', () => {
    const rules = new RuleHarness().runPolls(3, HOT).runPolls(1, { tempC: null });

    expect(rules.skipTime(HOUR_MS).runPolls(3, HOT).recorded).toHaveLength(1);
  });

  it.each([
    ['paused', 1],
    ['starting', 0],
  ] as const)('in state %s raises %i alerts', (state, alertCount) => {
    const rules = new RuleHarness().runPolls(5, { ...HOT, ...IDLE }, { status: { state } });

    expect(rules.recorded).toHaveLength(alertCount);
  });
});

describe('repeat window', () => {
  const startSecondIncident = () =>
    new RuleHarness().runPolls(3, HOT).runPolls(1, {}).runPolls(3, HOT);

  it('reports an incident that began inside the window when the window ends', () => {
    const rules = startSecondIncident().runPolls(100, HOT);

    const [firstAt = 0, secondAt = 0] = rules.effects.map(({ createdAt }) => createdAt);
    expect(secondAt - firstAt).toBe(15 * MINUTE_MS);
  });

  it('drops an incident that ends inside the window', () => {
    expect(startSecondIncident().runPolls(100, {}).recorded).toHaveLength(1);
  });

  it('does not outlast a clock that was set back', () => {
    const rules = startSecondIncident().skipTime(-24 * HOUR_MS);

    expect(rules.runPolls(1, HOT).recorded).toHaveLength(2);
  });
});

describe('mute', () => {
  it('notifies an incident that outlasts the mute once, with its current value', () => {
    const rules = new RuleHarness().runPolls(5, HOT, { isMuted: true }).runPolls(5, { tempC: 78 });

    expect(rules.recorded).toMatchObject([{ tempC: 75 }]);
    expect(rules.notified).toMatchObject([{ tempC: 78 }]);
  });

  it('never notifies an incident that ended during the mute', () => {
    expect(new RuleHarness().runPolls(5, HOT, { isMuted: true }).runPolls(5, {}).notified).toEqual(
      [],
    );
  });
});

describe('stoppage', () => {
  it('records a low_hash alert with the fault when the miner becomes stuck', () => {
    const rules = new RuleHarness().runPolls(1, { ...IDLE, fault: 'regulator' }, STUCK);

    expect(rules.recorded).toMatchObject([
      { kind: 'low_hash', cause: 'stuck', fault: 'regulator' },
    ]);
  });

  it('raises no second alert after a reboot that does not help', () => {
    const rules = new RuleHarness().runPolls(1, IDLE, STUCK).skipTime(HOUR_MS);

    rules.runPolls(3, IDLE, { status: { state: 'starting' } }).runPolls(3, IDLE, STUCK);

    expect(rules.recorded).toHaveLength(1);
  });

  it('raises one low_hash alert that names a pool outage', () => {
    const rules = new RuleHarness().runPolls(200, IDLE, { status: { state: 'pool_down' } });

    expect(rules.recorded).toEqual([{ kind: 'low_hash', cause: 'pool_down' }]);
  });

  it('ignores a suspended miner', () => {
    expect(new RuleHarness().runPolls(5, IDLE, { ...STUCK, ...SUSPENDED }).recorded).toEqual([]);
  });
});

describe('offline', () => {
  it('raises a new alert only after the miner has answered', () => {
    const rules = new RuleHarness().runPolls(200, null, OFFLINE);
    expect(rules.recorded).toHaveLength(1);

    expect(rules.runPolls(1, {}).runPolls(1, null, OFFLINE).recorded).toHaveLength(2);
  });

  it('ignores a suspended miner', () => {
    expect(new RuleHarness().runPolls(5, null, { ...OFFLINE, ...SUSPENDED }).recorded).toEqual([]);
  });

  it('notifies a miner that is still offline ten minutes after a fleet outage', () => {
    const rules = new RuleHarness().runPolls(5, null, { ...OFFLINE, isFleetUnreachable: true });

    expect(rules.runPolls(59, null, OFFLINE).notified).toEqual([]);
    expect(rules.runPolls(5, null, OFFLINE).notified).toMatchObject([{ kind: 'offline' }]);
  });
});

describe('best share', () => {
  const runShares = (shares: number[], bestShareResolution = 0) =>
    shares.reduce(
      (rules, bestShare) => rules.runPolls(1, { bestShare, bestShareResolution }),
      new RuleHarness(),
    );

  it('reports a rise above the baseline', () => {
    expect(runShares([5e9, 7e9]).recorded).toEqual([
      { kind: 'best_share', bestShare: 7e9, previousShare: 5e9 },
    ]);
  });

  it.each([
    ['a climb after a reset', [5e9, 0, 1e9, 5e9], 0],
    ['the first share of a new miner', [0, 5e9], 0],
    ['a change within the rounding', [4.29e9, 4.3e9], 1e7],
    ['2^64 − 1', [5e9, 2 ** 64 - 1], 0],
  ])('ignores %s', (_name, shares, resolution) => {
    expect(runShares(shares, resolution).recorded).toEqual([]);
  });

  it('reports the records of one repeat window as one alert at its end', () => {
    const rules = runShares([5e9, 6e9, 7e9, 8e9]).runPolls(100, { bestShare: 8e9 });

    expect(rules.recorded.slice(1)).toMatchObject([{ bestShare: 8e9, previousShare: 6e9 }]);
  });

  it('does not report a record from the time when bestShareAlert was off', () => {
    const threshold = { ...DEFAULT_THRESHOLDS.axeos, bestShareAlert: false };
    const rules = runShares([5e9]).runPolls(1, { bestShare: 7e9 }, { threshold });

    expect(rules.runPolls(1, { bestShare: 7e9 }).recorded).toEqual([]);
  });
});

describe('block found', () => {
  it('is exempt from the repeat window', () => {
    const rules = new RuleHarness();

    [0, 1, 2].forEach((blockCount) => rules.runPolls(1, { blockCount }));

    expect(rules.notified).toHaveLength(2);
  });

  it('is recorded without a notification when blockAlert is off', () => {
    const threshold = { ...DEFAULT_THRESHOLDS.axeos, blockAlert: false };
    const rules = new RuleHarness().runPolls(1, { blockCount: 0 });

    rules.runPolls(1, { blockCount: 1 }, { threshold });

    expect(rules.effects).toMatchObject([{ shouldRecord: true, shouldNotify: false }]);
  });
});
