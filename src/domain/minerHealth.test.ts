import { buildReading } from '../../test/builders';
import { calculateExpectedPct, calculateRejectedPct } from './minerHealth';

it.each([
  [799, 1, 0.13],
  [0, 0, null],
  [100, null, null],
])(
  'rates sharesAccepted=%s and sharesRejected=%s as %s percent rejected',
  (sharesAccepted, sharesRejected, expected) => {
    expect(calculateRejectedPct(buildReading({ sharesAccepted, sharesRejected }))).toBe(expected);
  },
);

it.each([
  [1.2e12, 75],
  [0, null],
  [null, null],
])('rates 0.9 TH/s against expectedHashrateHs=%s as %s percent', (expectedHashrateHs, expected) => {
  expect(calculateExpectedPct(0.9e12, buildReading({ expectedHashrateHs }))).toBe(expected);
});
