import { findPointAt, snapCursor } from './cursor';

const span = { fromAt: 0, toAt: 1000, maxGapMs: 100 };
const series = [100, 200, 600].map((at) => ({ at, value: at }));

it('reads the nearer end of a line', () => {
  expect(findPointAt(series, 140, span)?.at).toBe(100);
  expect(findPointAt(series, 160, span)?.at).toBe(200);
});

it('reads nothing inside a gap', () => {
  expect(findPointAt(series, 400, span)).toBeNull();
});

it('reads an isolated point from either side', () => {
  expect(findPointAt(series, 585, span)?.at).toBe(600);
  expect(findPointAt(series, 615, span)?.at).toBe(600);
});

it('snaps to the first series that has a point under the touch', () => {
  expect(snapCursor([[], series], 140, span)).toBe(100);
});

it('follows the touch inside a gap', () => {
  expect(snapCursor([series], 400, span)).toBe(400);
});
