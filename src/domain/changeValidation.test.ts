import fc from 'fast-check';

import { buildControlState } from '../../test/builders';
import { NEW_POOL } from '../../test/controlApp';
import { findChangeProblem } from './changeValidation';

const state = buildControlState();
const overclockedState = buildControlState({ settings: { ...state.settings, freqMHz: 750 } });
const anyNumber = fc.oneof(fc.double(), fc.integer({ min: -100, max: 2000 }));

it('accepts a voltage only if it is a whole number within the range', () => {
  fc.assert(
    fc.property(anyNumber, (voltageMv) => {
      const isSafe = Number.isInteger(voltageMv) && voltageMv >= 1000 && voltageMv <= 1250;
      expect(findChangeProblem({ voltageMv }, state)).toBe(isSafe ? null : 'out_of_range');
    }),
  );
});

it('accepts a frequency above the range only if it is a reduction', () => {
  fc.assert(
    fc.property(fc.integer({ min: 626, max: 900 }), (freqMHz) => {
      expect(findChangeProblem({ freqMHz }, overclockedState) === null).toBe(freqMHz < 750);
    }),
  );
});

it('restores exactly the original value above the range', () => {
  const originalTuning = { freqMHz: 750, voltageMv: null };

  expect(findChangeProblem({ freqMHz: 750 }, state, originalTuning)).toBeNull();
  expect(findChangeProblem({ freqMHz: 751 }, state, originalTuning)).toBe('out_of_range');
});

it.each([
  [{ fan: { mode: 'manual', speedPct: 0 } }, 'out_of_range'],
  [{ workMode: 'Eco', freqMHz: 625 }, 'out_of_range'],
  [{ workMode: 'Turbo' }, 'unsupported'],
  [{ pool: { ...NEW_POOL, port: 0 } }, 'invalid_pool'],
  [{ pool: { ...NEW_POOL, host: 'a,b' } }, 'invalid_pool'],
  [{ pool: NEW_POOL, fan: { mode: 'manual', speedPct: 25 } }, null],
] as const)('classifies %j as %s', (change, problem) => {
  expect(findChangeProblem(change, state)).toBe(problem);
});

it.each([
  [25, null],
  [27, 'out_of_range'],
  [28, null],
  [30, null],
])('classifies speedPct=%i with step=5 and options=[28] as %s', (speedPct, problem) => {
  const steppedState = buildControlState({
    fanRange: { min: 25, max: 100, step: 5, options: [28] },
  });

  expect(findChangeProblem({ fan: { mode: 'manual', speedPct } }, steppedState)).toBe(problem);
});

it('refuses a field without its capability', () => {
  const poolOnlyState = buildControlState({ capabilities: ['pool'] });

  expect(findChangeProblem({ voltageMv: 1100 }, poolOnlyState)).toBe('unsupported');
});
