import { buildStatus } from '../../../test/builders';
import { MINUTE_MS } from '../../constants/time';
import { INITIAL_STATUS } from '../status';
import { isHashingOutage, trackHashingStop } from './hashingOutage';
import { INITIAL_RECOVERY_STATE } from './recoveryState';

it.each([
  ['the only miner', [0], false],
  ['both of two miners', [0, 2], true],
  ['two miners three minutes apart', [0, 3], false],
  ['two of three miners', [0, -1, null], true],
  ['two of four miners', [0, 1, null, null], false],
  ['both miners that were still hashing', [0, 0, -60, -90], true],
])('isHashingOutage for %s', (_, stopMinutes, expected) => {
  const stopTimes = stopMinutes.map((minute) => (minute === null ? null : minute * MINUTE_MS));

  expect(isHashingOutage(0, stopTimes)).toBe(expected);
});

describe('trackHashingStop', () => {
  const tracker = { ...INITIAL_STATUS.tracker, readingChangedAt: 1000 };

  it('dates a frozen reading from its last change, before the miner is stuck', () => {
    const status = buildStatus({ tracker, lastSeenAt: 3 * MINUTE_MS });

    expect(trackHashingStop(INITIAL_RECOVERY_STATE, status).stoppedHashingAt).toBe(1000);
  });

  it('keeps the first stop time through a reboot', () => {
    const state = { ...INITIAL_RECOVERY_STATE, stoppedHashingAt: 500 };

    expect(trackHashingStop(state, buildStatus({ state: 'starting', tracker }))).toBe(state);
  });
});
