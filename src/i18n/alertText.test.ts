import { createTranslator } from '.';
import type { AlertDetails } from '../domain/alerts/alert';
import { describeAlert } from './alertText';
import { createFormatter } from './formatter';

const t = createTranslator('en').getFixedT('en');
const formatter = createFormatter({ locale: 'en-US', temperatureUnit: 'C', currency: 'USD', t });

const POOL = { url: 'stratum+tcp://pool.example:3333', worker: 'owner.1' };
const OTHER_POOL = { url: 'stratum+ssl://other.example:443', worker: 'other.1' };
const DOWNCLOCK = { kind: 'recovery', event: 'downclocked', fromMHz: 525, toMHz: 500 } as const;

it.each<[AlertDetails, string]>([
  [{ kind: 'high_temp', tempC: 70.3, maxTempC: 70 }, '70.3°C, above your 70°C limit.'],
  [{ kind: 'offline', downtimeS: 60, failureReason: 'no_reply' }, 'No answer for 1 min.'],
  [
    { kind: 'offline', downtimeS: 60, failureReason: 'other_device' },
    'Another device answers at its address.',
  ],
  [
    {
      kind: 'low_hash',
      cause: 'below_average',
      hashrateHs: 2e5,
      averageHs: 4e5,
      minHashPct: 70,
      coin: 'ZEC',
    },
    '200 kSol/s, below 70% of its 400 kSol/s average.',
  ],
  [
    { kind: 'low_hash', cause: 'stuck', stuckReason: 'no_hashrate', fault: 'regulator' },
    'It reports a voltage regulator fault.',
  ],
  [{ kind: 'block_found', height: null, difficulty: 163e12, blockCount: 1 }, 'Difficulty 163T.'],
  [
    { kind: 'block_found', height: null, difficulty: null, blockCount: 1 },
    'Only your pool can confirm a block and its reward.',
  ],
  [{ kind: 'recovery', event: 'recovered', attempts: 1 }, 'Hashing again after 1 reboot.'],
  [{ ...DOWNCLOCK, fromMv: null, toMv: null }, 'From 525 to 500 MHz.'],
  [{ ...DOWNCLOCK, fromMv: 1150, toMv: 1100 }, 'From 525 to 500 MHz, and from 1,150 to 1,100 mV.'],
  [
    { kind: 'pool_changed', cause: 'changed', from: POOL, to: OTHER_POOL },
    'Was owner.1 at pool.example:3333, now other.1 at stratum+ssl://other.example:443.',
  ],
  [
    { kind: 'pool_changed', cause: 'fallback', from: null, to: POOL },
    'Now owner.1 at pool.example:3333.',
  ],
])('describes %j', (details, body) => {
  expect(describeAlert(details, 'Desk', { t, formatter }).body).toBe(body);
});

it('keeps translation syntax in a name as text', () => {
  const name = '{{temp}} $t(common.appName)';

  const { title } = describeAlert({ kind: 'low_hash', cause: 'pool_down' }, name, { t, formatter });

  expect(title).toBe(`${name} can’t reach its pool`);
});
