import { buildReading } from '../../test/builders';
import type { MinerReading } from './reading';
import { applyPollResult, type PollContext, type PollResult } from './stateTransition';
import { INITIAL_STATUS, recordReboot, recordSettingsWrite } from './status';

const NO_REPLY: PollResult = { kind: 'failure', reason: 'no_reply' };

/** A Bitaxe that is polled every 10 s, with an uptime and a share count that advance. */
function createPolledMiner(baseContext: Partial<PollContext> = {}) {
  const miner = {
    now: 1_000_000_000,
    status: INITIAL_STATUS,
    apply(result: PollResult, context: Partial<PollContext> = {}, intervalS = 10) {
      miner.now += intervalS * 1000;
      miner.status = applyPollResult(miner.status, result, {
        now: miner.now,
        periodId: 'first',
        isBackground: false,
        offlineAfterS: 60,
        startupS: 45,
        uptimeResolutionS: 1,
        ...baseContext,
        ...context,
      });
      return miner.status.state;
    },
    read(values: Partial<MinerReading> = {}, pollCount = 1) {
      for (let index = 0; index < pollCount; index += 1) {
        const uptimeS = miner.now / 1000;
        const reading = buildReading({ uptimeS, sharesAccepted: uptimeS / 10, ...values });
        miner.apply({ kind: 'reading', reading });
      }
      return miner.status.state;
    },
    fail(pollCount: number, context: Partial<PollContext> = {}) {
      for (let index = 0; index < pollCount; index += 1) miner.apply(NO_REPLY, context);
      return miner.status.state;
    },
  };
  miner.read();
  return miner;
}

describe('zero hashrate', () => {
  it('is not stuck after 2 polls', () => {
    expect(createPolledMiner().read({ hashrateHs: 0 }, 2)).toBe('online');
  });

  it('is stuck after 3 polls', () => {
    expect(createPolledMiner().read({ hashrateHs: 0 }, 3)).toBe('stuck');
  });

  it('returns to online with the first hashrate', () => {
    const miner = createPolledMiner();
    miner.read({ hashrateHs: 0 }, 3);

    expect(miner.read()).toBe('online');
  });

  it('is not assumed for an unreported hashrate', () => {
    expect(createPolledMiner().read({ hashrateHs: null }, 10)).toBe('online');
  });

  it('is paused when the firmware reports a pause', () => {
    expect(createPolledMiner().read({ hashrateHs: 0, isPaused: true }, 10)).toBe('paused');
  });

  it('is pool_down when the firmware reports no live pool', () => {
    expect(createPolledMiner().read({ hashrateHs: 0, isPoolConnected: false }, 10)).toBe(
      'pool_down',
    );
  });
});

describe('start-up', () => {
  it('is starting while the uptime is below startupS', () => {
    expect(createPolledMiner().read({ hashrateHs: 0, uptimeS: 20 }, 5)).toBe('starting');
  });

  it('is a boot loop after 2 × startupS without a hashrate', () => {
    const miner = createPolledMiner();

    miner.read({ hashrateHs: 0, uptimeS: 20 }, 10);

    expect(miner.status).toMatchObject({ state: 'stuck', stuckReason: 'boot_loop' });
  });

  it('does not join two start-ups that are a day apart into a boot loop', () => {
    const miner = createPolledMiner();
    miner.read({ hashrateHs: 0, uptimeS: 20 });
    miner.now += 86_400_000;

    expect(miner.read({ hashrateHs: 0, uptimeS: 20 })).toBe('starting');
  });

  it('is a boot loop when two consecutive background runs find it starting', () => {
    const miner = createPolledMiner({ isBackground: true });
    miner.read({ hashrateHs: 0, uptimeS: 20 }, 3);
    miner.now += 900_000;

    miner.read({ hashrateHs: 0, uptimeS: 10 });

    expect(miner.status).toMatchObject({ state: 'stuck', stuckReason: 'boot_loop' });
  });

  it('is starting for startupS after a pause ends', () => {
    const miner = createPolledMiner();
    miner.read({ hashrateHs: 0, isPaused: true });

    expect(miner.read({ hashrateHs: 0 }, 4)).toBe('starting');
  });

  it('is stuck when hashing does not follow the end of a pause', () => {
    const miner = createPolledMiner();
    miner.read({ hashrateHs: 0, isPaused: true });

    expect(miner.read({ hashrateHs: 0 }, 8)).toBe('stuck');
  });

  it('is starting after a settings write', () => {
    const miner = createPolledMiner();
    miner.status = recordSettingsWrite(miner.status, miner.now);

    expect(miner.read({ hashrateHs: 0 }, 4)).toBe('starting');
  });

  it('stays stuck when a reboot does not reset the uptime', () => {
    const miner = createPolledMiner();
    miner.read({ hashrateHs: 0 }, 3);
    miner.status = recordReboot(miner.status, miner.now);

    expect(miner.read({ hashrateHs: 0 })).toBe('stuck');
  });
});

describe('frozen values', () => {
  it('is stuck when the uptime is unchanged for 3 polls', () => {
    expect(createPolledMiner().read({ uptimeS: 5000 }, 4)).toBe('stuck');
  });

  it.each([
    [18, 'online'],
    [19, 'stuck'],
  ])('waits for 3 steps of a 60 s uptime resolution: %i polls give %s', (pollCount, expected) => {
    const miner = createPolledMiner({ uptimeResolutionS: 60 });

    expect(miner.read({ uptimeS: 5000 }, pollCount)).toBe(expected);
  });

  it.each([
    [60, 'online'],
    [61, 'stuck'],
  ])('needs 10 minutes of an identical reading: %i polls give %s', (pollCount, expected) => {
    expect(createPolledMiner().read({ sharesAccepted: 500_000 }, pollCount)).toBe(expected);
  });

  it('allows 20 mean share intervals to a miner with rare shares', () => {
    expect(createPolledMiner().read({ sharesAccepted: 1000 }, 360)).toBe('online');
  });
});

describe('failed polls', () => {
  it('keeps the state until offlineAfterS has passed', () => {
    expect(createPolledMiner().fail(5)).toBe('online');
  });

  it('is offline offlineAfterS after the last reply', () => {
    expect(createPolledMiner().fail(6)).toBe('offline');
  });

  it('needs two failed polls', () => {
    expect(createPolledMiner().apply(NO_REPLY, {}, 60)).toBe('online');
  });

  it('counts from the first failure after a gap in polling', () => {
    const miner = createPolledMiner();
    miner.now += 3_600_000;

    expect(miner.fail(6, { periodId: 'second' })).toBe('online');
    expect(miner.fail(1, { periodId: 'second' })).toBe('offline');
  });

  it('is not offline after one failed background run', () => {
    const miner = createPolledMiner();
    miner.now += 900_000;

    expect(miner.fail(3, { periodId: 'run-1', isBackground: true })).toBe('online');
  });

  it('is offline in the second failed background run', () => {
    const miner = createPolledMiner();
    miner.fail(3, { periodId: 'run-1', isBackground: true });
    miner.now += 900_000;

    expect(miner.fail(1, { periodId: 'run-2', isBackground: true })).toBe('offline');
  });

  it('is not offline within startupS of a reboot by the app', () => {
    const miner = createPolledMiner({ startupS: 240 });
    miner.status = recordReboot(miner.status, miner.now);

    expect(miner.fail(23)).toBe('online');
    expect(miner.fail(1)).toBe('offline');
  });

  it('is not offline within startupS of a write, which can restart the miner', () => {
    const miner = createPolledMiner({ startupS: 240 });
    miner.status = recordSettingsWrite(miner.status, miner.now);

    expect(miner.fail(23)).toBe('online');
    expect(miner.fail(1)).toBe('offline');
  });

  it('is offline after offlineAfterS when the miner was paused', () => {
    const miner = createPolledMiner({ startupS: 240 });
    miner.read({ hashrateHs: 0, isPaused: true }, 3);

    expect(miner.fail(6)).toBe('offline');
  });

  it('still becomes offline after the clock is set back', () => {
    const miner = createPolledMiner();
    miner.now -= 3_600_000;

    expect(miner.fail(7)).toBe('offline');
  });

  it('resets consecutiveFailures with a reply', () => {
    const miner = createPolledMiner();
    miner.fail(6);

    miner.read();

    expect(miner.status).toMatchObject({ state: 'online', consecutiveFailures: 0 });
  });
});

it('drops the last reading of an unauthorized miner', () => {
  const miner = createPolledMiner();

  miner.apply({ kind: 'unauthorized' });

  expect(miner.status).toMatchObject({ state: 'unauthorized', reading: null });
});
