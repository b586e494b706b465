import { buildMiner, buildReading, buildStatus } from '../../test/builders';
import { START_TIME_MS } from '../../test/manualClock';
import { findMinerProblem, getDisplayState } from './minerCondition';

describe('getDisplayState', () => {
  const suspendedMiner = buildMiner({ isMonitoringSuspended: true });

  it('is suspended for an offline miner that the user turned off', () => {
    expect(getDisplayState(suspendedMiner, buildStatus({ state: 'offline' }), START_TIME_MS)).toBe(
      'suspended',
    );
  });

  it('stays online while a suspended miner still hashes', () => {
    expect(getDisplayState(suspendedMiner, buildStatus(), START_TIME_MS)).toBe('online');
  });

  it('is reconnecting until a rebooted miner answers', () => {
    const status = buildStatus({ rebootedAt: START_TIME_MS + 1000 });

    expect(getDisplayState(buildMiner(), status, START_TIME_MS + 5000)).toBe('reconnecting');
  });
});

describe('findMinerProblem', () => {
  const CONTEXT = {
    maxTempC: 70,
    highTempAlertedAt: null,
    lowHashrateAlertedAt: null,
    baselineHashrateHs: null,
  };

  it('dates a high temperature from its alert', () => {
    const status = buildStatus({ reading: buildReading({ tempC: 84 }) });

    expect(findMinerProblem('online', status, { ...CONTEXT, highTempAlertedAt: 5 })).toEqual({
      kind: 'high_temp',
      sinceAt: 5,
    });
  });

  it.each([
    [null, undefined],
    [5, 'low_hashrate'],
  ])(
    'reports a low hashrate with lowHashrateAlertedAt=%s as %s',
    (lowHashrateAlertedAt, expected) => {
      const context = { ...CONTEXT, lowHashrateAlertedAt, baselineHashrateHs: 2e12 };

      expect(findMinerProblem('online', buildStatus(), context)?.kind).toBe(expected);
    },
  );

  it.each([
    [70, undefined],
    [70.5, 'high_temp'],
    [null, undefined],
  ])('classifies tempC=%s against maxTempC=70 as %s', (tempC, expected) => {
    const status = buildStatus({ reading: buildReading({ tempC }) });

    expect(findMinerProblem('online', status, CONTEXT)?.kind).toBe(expected);
  });

  it('prefers a device fault to the stuck reason', () => {
    const reading = buildReading({ fault: 'regulator' });
    const status = buildStatus({ reading, stuckReason: 'no_hashrate', stateSinceAt: 5 });

    expect(findMinerProblem('stuck', status, CONTEXT)).toEqual({ kind: 'regulator', sinceAt: 5 });
  });

  it('names another device at the address of an offline miner', () => {
    const status = buildStatus({ failureReason: 'other_device', lastSeenAt: 5 });

    expect(findMinerProblem('offline', status, CONTEXT)).toEqual({
      kind: 'other_device',
      sinceAt: 5,
    });
  });

  it('reports nothing for a suspended miner', () => {
    const status = buildStatus({ reading: buildReading({ tempC: 99 }) });

    expect(findMinerProblem('suspended', status, CONTEXT)).toBeNull();
  });
});
