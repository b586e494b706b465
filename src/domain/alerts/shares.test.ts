import fc from 'fast-check';

import { buildReading } from '../../../test/builders';
import { HOUR_MS } from '../../constants/time';
import type { MinerReading } from '../reading';
import { detectBlock, INITIAL_BLOCK_STATE } from './shares';

function detectBlocks(readings: Partial<MinerReading>[], intervalMs = 10_000) {
  let state = INITIAL_BLOCK_STATE;
  return readings.flatMap((values, index) => {
    const result = detectBlock(state, buildReading(values), {
      coin: 'BTC',
      now: index * intervalMs,
    });
    state = result.state;
    return result.find ?? [];
  });
}

const BEFORE = { blockCount: 0, bestShare: 5e9, networkDifficulty: 1e14, blockHeight: 900_000 };

it('reports a counter increase with the height of the previous reading', () => {
  expect(detectBlocks([BEFORE, { ...BEFORE, blockCount: 1, blockHeight: 900_001 }])).toEqual([
    { height: 900_000, difficulty: 1e14, blockCount: 1 },
  ]);
});

it('reports a null height and difficulty for firmware without them', () => {
  expect(detectBlocks([{ blockCount: 0 }, { blockCount: 2 }])).toEqual([
    { height: null, difficulty: null, blockCount: 2 },
  ]);
});

it('compares a risen share with the last difficulty above 0', () => {
  expect(detectBlocks([BEFORE, { bestShare: 1e14, networkDifficulty: 0 }])).toHaveLength(1);
});

it('reports a risen session share below an old all-time share', () => {
  const smallCoin = { bestShare: 5e9, networkDifficulty: 1e6 };

  const finds = detectBlocks(
    [5e5, 2e6].map((sessionBestShare) => ({ ...smallCoin, sessionBestShare })),
  );

  expect(finds).toHaveLength(1);
});

it.each([
  ['in one poll', [{ blockCount: 1, bestShare: 2e14 }]],
  ['counter first', [{ blockCount: 1 }, { blockCount: 1, bestShare: 2e14 }]],
  ['share first', [{ bestShare: 2e14 }, { blockCount: 1, bestShare: 2e14 }]],
])('makes one find of both signals, %s', (_order, changes) => {
  const readings = changes.map((change) => ({ ...BEFORE, ...change }));

  expect(detectBlocks([BEFORE, ...readings])).toMatchObject([{ blockCount: 1 }]);
});

it.each([
  [HOUR_MS - 1, 1],
  [HOUR_MS, 2],
])(
  'counts a counter signal and a share signal %i ms apart as %i blocks',
  (intervalMs, findCount) => {
    const afterCounter = { ...BEFORE, blockCount: 1 };

    const finds = detectBlocks(
      [BEFORE, afterCounter, { ...afterCounter, bestShare: 2e14 }],
      intervalMs,
    );

    expect(finds).toHaveLength(findCount);
  },
);

it.each([
  [65_535, 0],
  [65_536, 1],
])('counts a Scrypt share of %i times the difficulty as %i blocks', (factor, findCount) => {
  const scrypt = { coin: 'LTC', networkDifficulty: 1e8 } as const;

  const finds = detectBlocks([1e6, factor * 1e8].map((bestShare) => ({ ...scrypt, bestShare })));

  expect(finds).toHaveLength(findCount);
});

it.each([
  ['a counter that is nonzero at the first poll', [{ blockCount: 3 }, { blockCount: 3 }]],
  ['a counter reset', [{ blockCount: 3 }, { blockCount: 0 }]],
  ['a counter that was missing once', [{ blockCount: 3 }, {}, { blockCount: 3 }]],
  ["an old share above a small coin's difficulty", [BEFORE, { ...BEFORE, networkDifficulty: 1e6 }]],
  ['a share from before a change of coin', [BEFORE, { bestShare: 6e9, networkDifficulty: 1e6 }]],
  ['a share of 2^64 − 1', [BEFORE, { ...BEFORE, bestShare: 2 ** 64 - 1 }]],
  ['a difficulty of 0', [1e3, 1e9].map((bestShare) => ({ bestShare, networkDifficulty: 0 }))],
  [
    'an old share that new firmware prints without rounding',
    [
      { bestShare: 4.29e9, bestShareResolution: 1e7, networkDifficulty: 1e6 },
      { bestShare: 4_294_967_296, networkDifficulty: 1e6 },
    ],
  ],
])('finds no block in %s', (_name, readings) => {
  expect(detectBlocks(readings)).toEqual([]);
});

it('finds no block while no counter and no share rises', () => {
  const valuesArbitrary = fc.array(fc.nat(), { minLength: 2, maxLength: 20 });
  fc.assert(
    fc.property(valuesArbitrary, (values) => {
      const readings = [...values]
        .sort((first, second) => second - first)
        .map((value, index) => ({
          blockCount: value,
          bestShare: value,
          sessionBestShare: value,
          networkDifficulty: values[index],
        }));
      expect(detectBlocks(readings)).toEqual([]);
    }),
  );
});
