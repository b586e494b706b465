import fc from 'fast-check';

import { parseTemperatureC } from '../replyFields';
import { defineMaximumField } from './fields';

const field = defineMaximumField(parseTemperatureC);

it.each([
  ['31|38', 38],
  ['67.1 °C', 67.1],
  ['-150.0 °C / 58.5 °C', 58.5],
  [61, 61],
  ['n/a', null],
])('parses %j as %j', (value, expected) => {
  expect(field.parse(value)).toBe(expected);
});

it('finds the maximum of any list of temperatures', () => {
  const temperatures = fc.array(fc.integer({ min: 1, max: 126 }), { minLength: 1 });
  fc.assert(
    fc.property(temperatures, fc.constantFrom('|', ' °C / '), (values, separator) => {
      expect(field.parse(values.join(separator))).toBe(Math.max(...values));
    }),
  );
});

it('yields null or a plausible temperature for any value', () => {
  fc.assert(
    fc.property(fc.anything(), (value) => {
      const tempC = field.parse(value);
      expect(tempC === null || (tempC > 0 && tempC < 127)).toBe(true);
    }),
  );
});
