import { isWithinWindow } from './timeWindow';

it.each([
  [4001, true],
  [4000, false],
  [5999, true],
  [6000, false],
])('returns for timestamp=%i, windowMs=1000 and now=5000: %s', (timestamp, expected) => {
  expect(isWithinWindow(timestamp, 1000, 5000)).toBe(expected);
});

it.each([null, undefined])('is false for timestamp=%s', (timestamp) => {
  expect(isWithinWindow(timestamp, 1000, 0)).toBe(false);
});
