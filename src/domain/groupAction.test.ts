import { buildMiner, buildReading, buildStatus, buildControlState } from '../../test/builders';
import { SAVED_POOL_DRAFT } from '../../test/controlApp';
import { findSkipReason } from './groupAction';
import { CAPABILITIES } from './miner';

const pool = { ...SAVED_POOL_DRAFT, id: 'pool-1', hasPassword: false };
const miner = buildMiner({ capabilities: [...CAPABILITIES] });
const pausedStatus = { reading: buildReading({ isPaused: true }) };

it.each([
  [null, { kind: 'pool', pool }, {}, {}],
  ['other_coin', { kind: 'pool', pool }, { coin: 'LTC' }, {}],
  ['other_coin', { kind: 'pool', pool }, { coin: null }, {}],
  ['suspended', { kind: 'reboot' }, { isMonitoringSuspended: true }, {}],
  ['offline', { kind: 'reboot' }, {}, { state: 'offline' }],
  ['locked', { kind: 'reboot' }, {}, { state: 'unauthorized' }],
  [null, { kind: 'reboot' }, {}, { state: 'stuck' }],
  ['already_paused', { kind: 'pause' }, {}, pausedStatus],
  ['not_paused', { kind: 'resume' }, {}, {}],
  ['already_set', { kind: 'mode', mode: 'solo' }, {}, {}],
  [null, { kind: 'mode', mode: 'pool' }, {}, { state: 'offline' }],
] as const)('gives skipReason=%s for %j, %j', (reason, action, fields, status) => {
  expect(findSkipReason(action, { ...miner, ...fields }, buildStatus(status))).toBe(reason);
});

it('skips a miner without the capability', () => {
  expect(findSkipReason({ kind: 'pause' }, buildMiner(), buildStatus())).toBe('unsupported');
});

it.each([
  ['eco', null],
  ['default', 'already_set'],
  ['performance', 'no_such_mode'],
] as const)('classifies level=%s by the control state as %s', (level, reason) => {
  const action = { kind: 'workMode', level } as const;

  expect(findSkipReason(action, miner, buildStatus(), buildControlState())).toBe(reason);
});
