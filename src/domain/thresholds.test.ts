import {
  DEFAULT_THRESHOLDS,
  EMPTY_OVERRIDE,
  resolveThreshold,
  suggestMaxTempC,
} from './thresholds';

it('prefers each overridden field and keeps the type’s other fields', () => {
  const override = { ...EMPTY_OVERRIDE, maxTempC: 80, blockAlert: false };

  expect(resolveThreshold(DEFAULT_THRESHOLDS.axeos, override)).toEqual({
    ...DEFAULT_THRESHOLDS.axeos,
    maxTempC: 80,
    blockAlert: false,
  });
});

it('suggests a higher limit for an Avalon Nano 3S', () => {
  expect(suggestMaxTempC({ type: 'cgminer', driverId: 'avalon', model: 'Avalon Nano3s' })).toBe(
    102,
  );
});

it('suggests no limit for a model that stays below its type’s default', () => {
  expect(
    suggestMaxTempC({ type: 'cgminer', driverId: 'antminer', model: 'Antminer S19' }),
  ).toBeNull();
});
