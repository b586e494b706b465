import fc from 'fast-check';

import { isValidPool, parsePoolInput, separateUrlPort, toPoolInput } from './poolInput';

const INPUT = { url: 'stratum+tcp://pool.example', port: '3333', worker: 'bc1q.a', password: '' };
const POOL = { host: 'pool.example', port: 3333, worker: 'bc1q.a', password: null };

it.each([
  [{}],
  [{ url: '  Stratum+TCP://Pool.Example/ ', port: ' 3333 ', worker: ' bc1q.a\n' }],
  [{ url: 'stratum+tcp://pool.example:3333', port: '' }],
  [{ url: 'stratum+tcp://pool.example:3333/' }],
])('reads %j as the clean input', (changes) => {
  expect(parsePoolInput({ ...INPUT, ...changes })).toEqual({ pool: POOL });
});

it.each([
  [{ url: 'pool.example' }, { url: 'urlScheme' }],
  [{ url: 'https://pool.example' }, { url: 'urlScheme' }],
  [{ url: 'stratum+ssl://pool.example' }, { url: 'urlUnsupportedScheme' }],
  [{ url: 'stratum+tcp://' }, { url: 'urlInvalid' }],
  [{ url: 'stratum+tcp://user@pool.example' }, { url: 'urlInvalid' }],
  [{ url: 'stratum+tcp://pool.example/#xnsub' }, { url: 'urlInvalid' }],
  [{ url: 'stratum+tcp://pool,example' }, { url: 'urlInvalid' }],
  [{ url: 'stratum+tcp://pool.example:333333' }, { url: 'urlInvalid', port: 'portConflict' }],
  [{ url: 'stratum+tcp://pool.example:4444' }, { port: 'portConflict' }],
  [{ port: '' }, { port: 'portMissing' }],
  [{ port: '0' }, { port: 'portInvalid' }],
  [{ port: '65536' }, { port: 'portInvalid' }],
  [{ port: '1e3' }, { port: 'portInvalid' }],
  [{ worker: ' ' }, { worker: 'workerMissing' }],
  [{ worker: 'bc1q desk' }, { worker: 'workerSpaces' }],
  [{ worker: 'bc1q\u200bdesk' }, { worker: 'unsafeCharacters' }],
  [{ password: 'a"b' }, { password: 'unsafeCharacters' }],
  [{ password: 'a'.repeat(201) }, { password: 'tooLong' }],
])('names the cause for %j', (changes, errors) => {
  expect(parsePoolInput({ ...INPUT, ...changes })).toEqual({ errors });
});

it('returns only pools that the control service accepts', () => {
  const input = fc.record({
    url: fc.oneof(fc.string(), fc.domain()).map((text) => `stratum+tcp://${text}`),
    port: fc.oneof(fc.string(), fc.nat(70_000).map(String)),
    worker: fc.string(),
    password: fc.string(),
  });
  fc.assert(
    fc.property(input, (typed) => {
      const { pool } = parsePoolInput(typed);
      expect(!pool || isValidPool(pool)).toBe(true);
    }),
  );
});

it('reads back the fields of any pool unchanged', () => {
  fc.assert(
    fc.property(fc.domain(), fc.integer({ min: 1, max: 65_535 }), (host, port) => {
      const pool = { ...POOL, host, port };
      expect(parsePoolInput(toPoolInput(pool))).toEqual({ pool });
    }),
  );
});

it('separates the port of a pasted URL', () => {
  expect(separateUrlPort(' stratum+tcp://pool.example:21496/ ')).toEqual({
    url: 'stratum+tcp://pool.example',
    port: '21496',
  });
  expect(separateUrlPort('stratum+tcp://pool.example')).toBeNull();
});
