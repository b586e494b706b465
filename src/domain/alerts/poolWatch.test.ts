import fc from 'fast-check';

import { buildReading } from '../../../test/builders';
import { HOUR_MS } from '../../constants/time';
import type { PoolIdentity } from './alert';
import {
  acceptDeviation,
  addExpectedPool,
  INITIAL_POOL_WATCH,
  listAcceptedWorkers,
  observePool,
  removeLastExpectedPool,
  type PoolWatch,
} from './poolWatch';

const PRIMARY = { url: 'stratum+tcp://pool.example:3333', worker: 'owner.1' };
const BACKUP = { url: 'stratum+tcp://backup.example:3333', worker: 'owner.backup' };
const OTHER_WORKER = { ...PRIMARY, worker: 'other.1' };
const WRITTEN = { url: 'stratum+tcp://new.example:4444', worker: 'owner.new' };
const WRITE = { host: 'new.example', port: 4444, worker: 'owner.new' };

function pollPool(
  watch: PoolWatch,
  pool: PoolIdentity,
  isOnFallbackPool: boolean | null = false,
  now = 0,
) {
  const reading = buildReading({ poolUrl: pool.url, poolWorker: pool.worker, isOnFallbackPool });
  return observePool(watch, reading, now);
}

function confirmFallback(watch: PoolWatch, pool: PoolIdentity, now = 0) {
  return [1, 2, 3].reduce((current) => pollPool(current, pool, true, now), watch);
}

const baselineWatch = pollPool(INITIAL_POOL_WATCH, PRIMARY);

describe('a change outside the app', () => {
  it('is a deviation with the old and the new pool', () => {
    expect(pollPool(baselineWatch, OTHER_WORKER).deviation).toEqual({
      cause: 'changed',
      from: PRIMARY,
      to: OTHER_WORKER,
    });
  });

  it('ends when the miner returns to its accepted pool', () => {
    expect(pollPool(pollPool(baselineWatch, OTHER_WORKER), PRIMARY).deviation).toBeNull();
  });

  it('replaces the accepted worker once the user accepts it', () => {
    const deviation = { cause: 'changed', from: PRIMARY, to: OTHER_WORKER } as const;

    const watch = pollPool(
      acceptDeviation(pollPool(baselineWatch, OTHER_WORKER), deviation),
      OTHER_WORKER,
    );

    expect(watch.deviation).toBeNull();
    expect(listAcceptedWorkers(watch)).toEqual(['other.1']);
  });

  it.each([
    { ...PRIMARY, url: 'stratum+tcp://POOL.example' },
    { ...PRIMARY, worker: null },
  ])('is not inferred from the notation %o', (pool) => {
    expect(pollPool(baselineWatch, pool)).toBe(baselineWatch);
  });

  it('never changes the accepted workers, whatever the polls show', () => {
    const pollArbitrary = fc.tuple(
      fc.constantFrom(PRIMARY, BACKUP, OTHER_WORKER),
      fc.option(fc.boolean()),
    );
    fc.assert(
      fc.property(fc.array(pollArbitrary, { maxLength: 20 }), (polls) => {
        const watch = polls.reduce((current, poll) => pollPool(current, ...poll), baselineWatch);
        expect(listAcceptedWorkers(watch)).toEqual(['owner.1']);
      }),
    );
  });
});

describe('a fallback pool', () => {
  const deviation = { cause: 'fallback', from: PRIMARY, to: BACKUP } as const;

  it('is a deviation from the third poll', () => {
    expect(pollPool(pollPool(baselineWatch, BACKUP, true), BACKUP, true).deviation).toBeNull();
    expect(confirmFallback(baselineWatch, BACKUP).deviation).toEqual(deviation);
  });

  it('is not counted while no pool is connected', () => {
    const pool = { poolUrl: BACKUP.url, poolWorker: BACKUP.worker };
    const reading = buildReading({ ...pool, isOnFallbackPool: true, isPoolConnected: false });

    expect(observePool(baselineWatch, reading, 0)).toBe(baselineWatch);
  });

  it('stays accepted until the miner returns to its primary pool', () => {
    const accepted = confirmFallback(acceptDeviation(baselineWatch, deviation), BACKUP);
    expect(accepted.deviation).toBeNull();
    expect(listAcceptedWorkers(accepted)).toEqual(['owner.1', 'owner.backup']);

    expect(confirmFallback(pollPool(accepted, PRIMARY), BACKUP).deviation).toEqual(deviation);
  });

  it('on the first poll leads to a primary pool with the same worker without a deviation', () => {
    const watch = confirmFallback(INITIAL_POOL_WATCH, { ...BACKUP, worker: PRIMARY.worker });

    expect(pollPool(watch, PRIMARY)).toMatchObject({ primary: PRIMARY, deviation: null });
  });

  it('does not hide a changed primary pool', () => {
    expect(confirmFallback(pollPool(baselineWatch, OTHER_WORKER), BACKUP).deviation?.cause).toBe(
      'changed',
    );
  });
});

describe("the app's own write", () => {
  const expecting = addExpectedPool(baselineWatch, WRITE, 0);
  const switched = pollPool(expecting, WRITTEN);

  it('can take effect at a restart days later', () => {
    const beforeRestart = pollPool(expecting, PRIMARY, false, 72 * HOUR_MS);

    expect(beforeRestart.deviation).toBeNull();
    expect(pollPool(beforeRestart, WRITTEN, false, 73 * HOUR_MS).deviation).toBeNull();
  });

  it('can be seen half applied', () => {
    expect(pollPool(expecting, { ...WRITTEN, worker: PRIMARY.worker }).deviation).toBeNull();
  });

  it('allows the old pool as a fallback for one hour', () => {
    expect(confirmFallback(switched, PRIMARY, HOUR_MS - 1).deviation).toBeNull();
    expect(confirmFallback(switched, PRIMARY, HOUR_MS).deviation?.cause).toBe('fallback');
  });

  it('allows the old pool on firmware that does not report a fallback', () => {
    expect(pollPool(switched, PRIMARY, null).deviation).toBeNull();
  });

  it('does not allow the old pool as the primary pool again', () => {
    expect(pollPool(switched, PRIMARY).deviation?.cause).toBe('changed');
  });

  it('does not cover another change', () => {
    expect(pollPool(expecting, OTHER_WORKER).deviation?.cause).toBe('changed');
  });

  it('stays expected when a later write is cancelled', () => {
    const secondWrite = addExpectedPool(expecting, { ...WRITE, worker: 'rejected' }, 0);

    const workers = listAcceptedWorkers(removeLastExpectedPool(secondWrite));

    expect(workers).toEqual(['owner.1', 'owner.new']);
  });
});
