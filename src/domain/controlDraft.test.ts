import fc from 'fast-check';

import { buildControlState } from '../../test/builders';
import { findChangeProblem } from './changeValidation';
import {
  chooseManualFanSpeed,
  editDraft,
  isPoolEdited,
  listSliderSteps,
  type TuningDraft,
} from './controlDraft';
import { toPoolInput } from './poolInput';

const state = buildControlState();
const FAN_RANGE = { min: 25, max: 100, step: 25 };

it('drops an edit that returns to the current value', () => {
  expect(editDraft({ freqMHz: 550 }, { freqMHz: 525 }, state)).toEqual({});
});

it('replaces slider edits with a preset', () => {
  expect(editDraft({ voltageMv: 1250 }, { workMode: 'Eco' }, state)).toEqual({ workMode: 'Eco' });
});

it('keeps the other value of a preset when one slider moves', () => {
  expect(editDraft({ workMode: 'Eco' }, { freqMHz: 490 }, state)).toEqual({
    freqMHz: 490,
    voltageMv: 1100,
  });
});

it('gives a valid change after any sequence of edits', () => {
  const edit = fc.oneof(
    fc.record({ workMode: fc.constantFrom('Eco', 'Default') }),
    fc.record({ freqMHz: fc.constantFrom(400, 525, 625) }),
    fc.record({ voltageMv: fc.constantFrom(1000, 1150, 1250) }),
  );
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const draft = edits.reduce<TuningDraft>((last, next) => editDraft(last, next, state), {});
      expect(findChangeProblem(draft, state)).toBeNull();
    }),
  );
});

it('offers the current value as a slider step only within the range', () => {
  expect(listSliderSteps(FAN_RANGE, 63)).toEqual([25, 50, 63, 75, 100]);
  expect(listSliderSteps(FAN_RANGE, 10)).toEqual([25, 50, 75, 100]);
});

it('starts a manual fan no slower than it runs, or at full speed', () => {
  expect(chooseManualFanSpeed(FAN_RANGE, 51)).toBe(75);
  expect(chooseManualFanSpeed(FAN_RANGE, null)).toBe(100);
});

it('does not count an untouched pool as edited, even an invalid one', () => {
  const pool = { host: 'Pool.example', port: 3333, worker: '' };

  expect(isPoolEdited(toPoolInput(pool), pool)).toBe(false);
  expect(isPoolEdited({ ...toPoolInput(pool), password: 'd=512' }, pool)).toBe(true);
});
