import fc from 'fast-check';

import { findBitaxeOptions, findNerdOptions } from './modelTables';
import { buildPresets, parseTuningOptions } from './tuning';

const GAMMA_OPTIONS = findBitaxeOptions({ boardVersion: '601', ASICModel: 'BM1370' });

it('derives three presets for a Gamma', () => {
  expect(buildPresets(GAMMA_OPTIONS)).toEqual([
    { id: 'Eco', level: 'eco', freqMHz: 400, voltageMv: 1100 },
    { id: 'Default', level: 'default', freqMHz: 525, voltageMv: 1150 },
    { id: 'Performance', level: 'performance', freqMHz: 600, voltageMv: 1200 },
  ]);
});

it('omits Performance when the default is the highest frequency', () => {
  const presets = buildPresets(findNerdOptions('NerdQAxe++'));

  expect(presets.map(({ id }) => id)).toEqual(['Eco', 'Default']);
});

it('gives a board its own options, not those of its chip', () => {
  const options = findBitaxeOptions({ boardVersion: '650', ASICModel: 'BM1370' });

  expect(options?.frequenciesMHz.at(-1)).toBe(410);
});

it("takes the model's defaults when the device lists only options", () => {
  const asicJson = { frequencyOptions: [525, 400], voltageOptions: [1150] };

  expect(parseTuningOptions(asicJson, GAMMA_OPTIONS)).toEqual({
    frequenciesMHz: [400, 525],
    voltagesMv: [1150],
    defaultFreqMHz: 525,
    defaultVoltageMv: 1150,
  });
});

it("drops options beyond the board's limits, where 0 is no limit", () => {
  const asicJson = {
    frequencyOptions: [495, 777],
    voltageOptions: [1000, 1085, 1350],
    absMaxFrequency: 495,
    absMinVoltage: 1050,
    absMaxVoltage: 0,
  };

  expect(parseTuningOptions(asicJson, null)).toMatchObject({
    frequenciesMHz: [495],
    voltagesMv: [1085, 1350],
  });
});

it("builds ascending presets from the device's options only", () => {
  const option = fc.integer({ min: 1, max: 12 });
  const asicReply = fc.record({
    frequencyOptions: fc.array(option),
    voltageOptions: fc.array(option),
    defaultFrequency: option,
    defaultVoltage: option,
  });
  fc.assert(
    fc.property(asicReply, (asicJson) => {
      const presets = buildPresets(parseTuningOptions(asicJson, null));

      presets.forEach(({ freqMHz, voltageMv }, index) => {
        expect(asicJson.frequencyOptions).toContain(freqMHz);
        expect(asicJson.voltageOptions).toContain(voltageMv);
        expect(freqMHz).toBeGreaterThan(presets[index - 1]?.freqMHz ?? 0);
        expect(voltageMv).toBeGreaterThanOrEqual(presets[index - 1]?.voltageMv ?? 0);
      });
    }),
  );
});
