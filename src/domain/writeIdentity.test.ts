import { buildMiner } from '../../test/builders';
import { findIdentityProblem, hasSameTarget } from './writeIdentity';

const MAC_ADDRESS = '02:A0:00:00:00:01';

it.each([
  [MAC_ADDRESS, null],
  ['02:A0:00:00:00:02', 'wrong_device'],
  [null, 'unverified'],
])('classifies hardwareId=%s against a stored MAC address as %s', (hardwareId, problem) => {
  const miner = { hardwareId: MAC_ADDRESS, model: 'Gamma' };
  const reported = { hardwareId, model: 'Gamma', poolWorker: 'bc1q.a' };

  expect(findIdentityProblem(miner, reported, ['bc1q.a'])).toBe(problem);
});

it.each([
  ['S9', 'bc1q.a', ['bc1q.old', 'bc1q.a'], null],
  ['S9', null, [], null],
  ['S19', 'bc1q.a', ['bc1q.a'], 'wrong_device'],
  ['S9', 'bc1q.b', ['bc1q.a'], 'other_worker'],
  [null, 'bc1q.a', ['bc1q.a'], null],
  [null, 'bc1q.b', ['bc1q.a'], 'other_worker'],
  [null, null, [], 'unverified'],
  ['S9', null, ['bc1q.a'], 'unverified'],
  ['S9', 'bc1q.a', [], 'unverified'],
])(
  'classifies model=%s worker=%s with acceptedWorkers=%j as %s',
  (model, poolWorker, workers, problem) => {
    const reported = { hardwareId: null, model, poolWorker };

    expect(findIdentityProblem({ hardwareId: null, model: 'S9' }, reported, workers)).toBe(problem);
  },
);

describe('hasSameTarget', () => {
  it.each([
    { host: '192.168.1.9' },
    { port: 8080 },
    { driverId: 'nerd' },
    { hardwareId: MAC_ADDRESS },
  ])('is false after a change to %j', (fields) => {
    expect(hasSameTarget(buildMiner(), buildMiner(fields))).toBe(false);
  });

  it('is true after a rename', () => {
    expect(hasSameTarget(buildMiner(), buildMiner({ name: 'Garage' }))).toBe(true);
  });

  it('is true after a poll has stored the first MAC address', () => {
    expect(hasSameTarget(buildMiner({ hardwareId: null }), buildMiner())).toBe(true);
  });
});
