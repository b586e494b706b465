import { buildGapPath, buildSeriesPaths, findGaps, type PlotFrame } from './plotGeometry';

/** One time unit is one point, and a value `v` lies at `y = 104 - v`. */
const frame: PlotFrame = {
  width: 300,
  height: 108,
  span: { fromAt: 0, toAt: 300, maxGapMs: 50 },
  valueDomain: [0, 100],
};

const buildSeries = (...times: number[]) => times.map((at) => ({ at, value: 50 }));
const countSubpaths = (path: string) => path.split('M').length - 1;

describe('buildSeriesPaths', () => {
  it('draws nothing without points', () => {
    expect(buildSeriesPaths([], frame, true)).toEqual({ linePath: '', areaPath: '', dotPath: '' });
  });

  it('draws one point as a dot', () => {
    expect(buildSeriesPaths(buildSeries(100), frame, true)).toEqual({
      linePath: '',
      areaPath: '',
      dotPath: 'M98.0,52.0h4v4h-4Z',
    });
  });

  it('draws dense points as a line with a fill down to the bottom', () => {
    expect(buildSeriesPaths(buildSeries(10, 20), frame, true)).toEqual({
      linePath: 'M10,54L20,54',
      areaPath: 'M10,54L20,54V108H10.0Z',
      dotPath: '',
    });
  });

  it('breaks the line at a gap longer than maxGapMs', () => {
    const { linePath } = buildSeriesPaths(buildSeries(10, 20, 71, 80), frame, false);

    expect(linePath).toBe('M10,54L20,54M71,54L80,54');
  });

  it('joins sparse points and marks each with a dot', () => {
    const { linePath, dotPath } = buildSeriesPaths(buildSeries(10, 60, 110), frame, false);

    expect(countSubpaths(linePath)).toBe(1);
    expect(countSubpaths(dotPath)).toBe(3);
  });

  it('draws a burst that is too short to see as one dot', () => {
    expect(countSubpaths(buildSeriesPaths(buildSeries(10, 11), frame, false).dotPath)).toBe(1);
  });

  it('keeps a dot at the end of the axis inside the frame', () => {
    expect(buildSeriesPaths(buildSeries(300), frame, false).dotPath).toMatch(/^M296\.0,/);
  });
});

describe('findGaps', () => {
  it('finds gaps before, between and after the points', () => {
    expect(findGaps([buildSeries(20, 70, 200)], frame.span)).toEqual([
      { fromAt: 0, toAt: 20 },
      { fromAt: 70, toAt: 200 },
      { fromAt: 200, toAt: 300 },
    ]);
  });

  it('finds no gap where another series has points', () => {
    const seriesList = [buildSeries(0, 50, 250), buildSeries(100, 150, 200)];

    expect(findGaps(seriesList, frame.span)).toEqual([]);
  });
});

it('builds a rectangle for a gap', () => {
  expect(buildGapPath([buildSeries(200, 250)], frame)).toBe('M0.0,4H200.0V104H0.0Z');
});
