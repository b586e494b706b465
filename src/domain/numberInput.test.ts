import fc from 'fast-check';

import { parseNumberInput } from './numberInput';

it.each([
  ['0,20', 0.2],
  [' .5 ', 0.5],
  ['0,125', 0.125],
  ['7e20', 7e20],
  ['1 400', 1400],
  ['1’400.5', 1400.5],
  ['95,000.50', 95_000.5],
  ['95.000,50', 95_000.5],
  ['1,000,000', 1e6],
  ['１２', 12],
])('reads %j as %p', (input, value) => {
  expect(parseNumberInput(input)).toEqual({ value });
});

it.each(['abc', '1,2,3', '1e999', '0x10', '1 2', 'Infinity'])('refuses %j', (input) => {
  expect(parseNumberInput(input)).toEqual({ error: 'not_a_number' });
});

it('refuses a separator that could mean thousands or decimals', () => {
  expect(parseNumberInput('1,400')).toEqual({ error: 'ambiguous_separator' });
});

it('reads thousands when the decimal meaning is out of range', () => {
  expect(parseNumberInput('1.400', { min: 2, max: 20_000 })).toEqual({ value: 1400 });
});

it('reads decimals when the thousands meaning is out of range', () => {
  expect(parseNumberInput('3.125', { min: 0, max: 100 })).toEqual({ value: 3.125 });
});

it('reads back an amount with cents as each supported locale writes it', () => {
  const locale = fc.constantFrom('en', 'de', 'de-CH', 'es', 'fr', 'pt');
  fc.assert(
    fc.property(fc.nat(1e9), locale, (cents, tag) => {
      const text = (cents / 100).toLocaleString(tag, { minimumFractionDigits: 2 });

      expect(parseNumberInput(text)).toEqual({ value: cents / 100 });
    }),
  );
});
