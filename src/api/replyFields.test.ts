import fc from 'fast-check';

import {
  listField,
  normalizeMacAddress,
  objectField,
  parseNumber,
  parseShareDifficulty,
  parseTemperatureC,
  textField,
} from './replyFields';

it.each([
  ['483k', 483e3, 1e3],
  ['572.14 M', 572.14e6, 1e4],
  ['2.049K', 2049, 1],
  ['0', 0, 0],
  [42_896_578_860, 42_896_578_860, 0],
])('parses the share difficulty %p', (input, value, resolution) => {
  expect(parseShareDifficulty(input)).toEqual({ value, resolution });
});

it('treats a share difficulty of 2^64 − 1 as absent', () => {
  expect(parseShareDifficulty(2 ** 64 - 1)).toBeNull();
});

it.each([0, -1, -273, 127, 127.875])('treats the temperature %p as a sensor code', (value) => {
  expect(parseTemperatureC(value)).toBeNull();
});

it('normalizes a MAC address without separators', () => {
  expect(normalizeMacAddress(' b4a2eb3460fa')).toBe('B4:A2:EB:34:60:FA');
});

it('treats an all-zero MAC address as absent', () => {
  expect(normalizeMacAddress('00:00:00:00:00:00')).toBeNull();
});

it('yields a finite number or null for any value', () => {
  fc.assert(
    fc.property(fc.anything(), (value) => {
      expect(Number.isFinite(parseNumber(value) ?? 0)).toBe(true);
    }),
  );
});

it('parses absent nested objects and lists as empty', () => {
  const schema = objectField({ pool: objectField({ url: textField }), fans: listField(textField) });

  expect(schema.parse({})).toEqual({ pool: { url: null }, fans: [] });
});
