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
  it.each([
    [70, undefined],
    [70.5, 'high_temp'],
    [null, undefined],
  ])('judges tempC=%s against maxTempC=70 as %s', (tempC, expected) => {
    const status = buildStatus({ reading: buildReading({ tempC }) });

    expect(findMinerProblem('online', status, 70)?.kind).toBe(expected);
  });

  it('prefers a device fault to the stuck reason', () => {
    const reading = buildReading({ fault: 'regulator' });
    const status = buildStatus({ reading, stuckReason: 'no_hashrate', stateSinceAt: 5 });

    expect(findMinerProblem('stuck', status, 70)).toEqual({ kind: 'regulator', sinceAt: 5 });
  });

  it('names another device at the address of an offline miner', () => {
    const status = buildStatus({ failureReason: 'other_device', lastSeenAt: 5 });

    expect(findMinerProblem('offline', status, 70)).toEqual({ kind: 'other_device', sinceAt: 5 });
  });

  it('reports nothing for a suspended miner', () => {
    const status = buildStatus({ reading: buildReading({ tempC: 99 }) });

    expect(findMinerProblem('suspended', status, 70)).toBeNull();
  });
});
