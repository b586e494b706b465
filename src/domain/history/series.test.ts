import { MINUTE_MS } from '../../constants/time';
import { START_TIME_MS } from '../../../test/manualClock';
import { createHistoryWindow } from './ranges';
import { calculateMean, createSeries } from './series';

const window = createHistoryWindow('1h', START_TIME_MS);

/** Each entry is `[index, value]`, counted from the first bucket after `fromAt`. */
function buildValues(...entries: [number, number][]): Float64Array {
  const values = new Float64Array(window.bucketCount).fill(NaN);
  for (const [index, value] of entries) values[window.maxGapMs / window.bucketMs + index] = value;
  return values;
}

describe('createSeries', () => {
  it('has a point at the centre of each bucket with a value', () => {
    expect(createSeries(buildValues([2, 0]), window)).toEqual([
      { at: window.fromAt + 75_000, value: 0 },
    ]);
  });

  it('starts a line from an earlier bucket at the edge of the window', () => {
    const series = createSeries(buildValues([-10, 100], [9, 200]), window);

    expect(series[0]).toEqual({ at: window.fromAt, value: 150 });
  });

  it('draws no line into the window across a gap', () => {
    const series = createSeries(buildValues([-10, 100], [50, 200]), window);

    expect(series.map(({ value }) => value)).toEqual([200]);
  });
});

describe('calculateMean', () => {
  const buildPoint = (minute: number, value: number) => ({ at: minute * MINUTE_MS, value });

  it('is null without points', () => {
    expect(calculateMean([], window)).toBeNull();
  });

  it('weights 45 sparse minutes above 5 dense minutes', () => {
    const sparse = [0, 15, 30, 45].map((minute) => buildPoint(minute, 100));
    const dense = Array.from({ length: 10 }, (_, index) => buildPoint(45.5 + index / 2, 0));

    expect(calculateMean([...sparse, ...dense], window)).toBeCloseTo(90, 0);
  });

  it('gives no weight to a gap', () => {
    const series = [buildPoint(0, 90), buildPoint(50, 0), buildPoint(50.5, 0)];

    expect(calculateMean(series, window)).toBe(30);
  });
});
