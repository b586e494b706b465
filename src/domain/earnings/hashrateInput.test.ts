import fc from 'fast-check';

import { isInRange } from '../numberInput';
import { parseNetworkHashrate } from './hashrateInput';
import { COIN_PARAMETERS } from './networkFigures';

it.each([
  '700 EH/s',
  '700 E',
  '700e',
  '7e20',
  '7E+20 H/s',
  '  700eh/s ',
  '700\u00a0EH / s',
  '700 EH',
  '700 EHs',
  '700 exahash',
  '700 Ehash/s',
  '0,7 ZH/s',
  '700,000 PH/s',
  '700 000 000 TH/s',
  '700000000000000000000',
  '７００ＥＨ／ｓ',
])('reads %j as 7e20', (text) => {
  expect(parseNetworkHashrate(text, 'BTC')).toEqual({ hashrateHs: 7e20 });
});

it.each([
  ['1,050 EH/s', 'BTC', 1.05e21],
  ['1.050 ZH/s', 'BTC', 1.05e21],
  ['2.456 PH/s', 'LTC', 2.456e15],
  ['9.5 GSol/s', 'ZEC', 9.5e9],
  ['9,5 gsols', 'ZEC', 9.5e9],
  ['9.5 GS/s', 'ZEC', 9.5e9],
  ['9.5 GH/s', 'ZEC', 9.5e9],
] as const)('reads %j for %s', (text, coin, expectedHs) => {
  const input = parseNetworkHashrate(text, coin);

  expect('hashrateHs' in input && input.hashrateHs / expectedHs).toBeCloseTo(1, 12);
});

it.each([
  ['700', 'missing_unit'],
  ['1,050', 'missing_unit'],
  ['700 TH/s', 'out_of_range'],
  ['700 ZH/s', 'out_of_range'],
  ['-700 EH/s', 'out_of_range'],
  ['0', 'out_of_range'],
  ['12,345 EH/s', 'ambiguous'],
  ['EH/s', 'unreadable'],
  ['700 XH/s', 'unreadable'],
  ['1e999', 'unreadable'],
])('refuses %j as %s', (text, error) => {
  expect(parseNetworkHashrate(text, 'BTC')).toEqual({ error });
});

it('gives an error or a plausible hashrate for any text', () => {
  const typedText = fc.string({ unit: fc.constantFrom(...'0179.,e EZHh/s-') });
  fc.assert(
    fc.property(fc.oneof(typedText, fc.string()), (text) => {
      const input = parseNetworkHashrate(text, 'BTC');
      return 'error' in input || isInRange(input.hashrateHs, COIN_PARAMETERS.BTC.networkHashRange);
    }),
    { numRuns: 1000 },
  );
});
