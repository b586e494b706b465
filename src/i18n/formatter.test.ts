import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { createFormatter, type FormatterOptions } from './formatter';
import { createTranslator } from './index';

const NOW_MS = new Date(2027, 0, 10, 9, 41).getTime();

function buildFormatter(overrides: Partial<FormatterOptions> = {}) {
  return createFormatter({
    locale: 'en-US',
    temperatureUnit: 'C',
    currency: 'USD',
    t: createTranslator('en').t,
    ...overrides,
  });
}

const formatter = buildFormatter();

describe('hashrate', () => {
  it.each([
    [1.2e12, '1.20 TH/s'],
    [59.24e12, '59.2 TH/s'],
    [712.4e9, '712 GH/s'],
    [999.6e9, '1.00 TH/s'],
    [9.996e12, '10.0 TH/s'],
    [7e20, '700 EH/s'],
    [0, '0 H/s'],
  ])('formats %d as %s', (hashrateHs, expected) => {
    expect(formatter.formatRate(hashrateHs, 'BTC')).toBe(expected);
  });

  it('uses Sol/s for Equihash', () => {
    expect(formatter.formatRate(420e3, 'ZEC')).toBe('420 kSol/s');
  });

  it('uses the decimal mark of the locale', () => {
    expect(buildFormatter({ locale: 'de-DE' }).formatRate(1.21e12, 'BTC')).toBe('1,21 TH/s');
  });

  it('has exactly three digits for any hashrate', () => {
    fc.assert(
      fc.property(fc.double({ min: 1, max: 1e26, noNaN: true }), (hashrateHs) => {
        expect(formatter.splitRate(hashrateHs, 'BTC').value.replace('.', '')).toMatch(/^\d{3}$/);
      }),
    );
  });

  it('has no unit when the value is missing', () => {
    expect(formatter.splitRate(null, 'BTC')).toEqual({ value: '—', unit: '' });
  });
});

describe('readings', () => {
  it.each([null, undefined, NaN, Infinity])('formats %s as a dash', (value) => {
    expect(formatter.formatWatts(value)).toBe('—');
  });

  it.each([
    [4.29e9, '4.29G'],
    [163e12, '163T'],
    [64, '64'],
  ])('formats the share difficulty %d as %s', (difficulty, expected) => {
    expect(formatter.formatShare(difficulty)).toBe(expected);
  });

  it('converts a temperature to Fahrenheit', () => {
    expect(buildFormatter({ temperatureUnit: 'F' }).formatTemp(70)).toBe('158°F');
  });

  it('converts a Fahrenheit input to Celsius', () => {
    expect(buildFormatter({ temperatureUnit: 'F' }).convertTempToCelsius(158)).toBe(70);
  });

  it('omits the sign of a value that rounds to zero', () => {
    expect(formatter.formatTemp(-0.2)).toBe('0°C');
  });

  it.each([
    [76, false, '76.0 W'],
    [1373.2, false, '1,373 W'],
    [400, true, '~400 W'],
  ])('formats powerW=%d with isEstimated=%s as %s', (powerW, isEstimated, expected) => {
    expect(formatter.formatWatts(powerW, isEstimated)).toBe(expected);
  });

  it.each([
    ['BTC', 1.21e12, '14.7 J/TH'],
    ['LTC', 100e6, '0.178 J/MH'],
    ['ZEC', 2e3, '8.90 J/kSol'],
    ['BTC', 0, '—'],
  ] as const)(
    'formats the efficiency of %s at hashrateHs=%d as %s',
    (coin, hashrateHs, expected) => {
      expect(formatter.formatEfficiency(17.8, hashrateHs, coin)).toBe(expected);
    },
  );
});

describe('amounts', () => {
  it.each([
    ['en-US', 'USD', '$7.20'],
    ['en-US', 'R$', 'R$7.20'],
    ['de-DE', '€', '7,20\u00a0€'],
    ['en-US', 'kr', '7.20 kr'],
    ['en-US', '', '7.20'],
  ])('formats money for locale=%s and currency=%s as %s', (locale, currency, expected) => {
    expect(buildFormatter({ locale, currency }).formatMoney(7.2)).toBe(expected);
  });

  it.each([
    [60, '60%'],
    [0.12, '0.12%'],
    [0.00002057, '0.0000206%'],
  ])('formats the percentage %d as %s', (percent, expected) => {
    expect(formatter.formatPercent(percent)).toBe(expected);
  });

  it.each([
    [950, '950'],
    [4.02e6, '4.0M'],
    [11_010, '11K'],
  ])('formats the count %d as %s', (count, expected) => {
    expect(formatter.formatCompact(count)).toBe(expected);
  });

  it('formats an editable number without grouping', () => {
    expect(buildFormatter({ locale: 'de-DE' }).formatEditable(1400.5)).toBe('1400,5');
  });
});

describe('time', () => {
  it.each([
    [273_600, '3d 4h'],
    [3900, '1h 5m'],
    [125, '2m'],
    [42, '42s'],
  ])('formats durationS=%d as %s', (durationS, expected) => {
    expect(formatter.formatDuration(durationS)).toBe(expected);
  });

  it.each([
    [-HOUR_MS, 'just now'],
    [9000, '9 s ago'],
    [4 * MINUTE_MS, '4 min ago'],
    [23 * HOUR_MS, '23 h ago'],
    [4 * DAY_MS, 'Jan 6'],
  ])('formats ageMs=%d as %s', (ageMs, expected) => {
    expect(formatter.formatRelativeTime(NOW_MS - ageMs, NOW_MS)).toBe(expected);
  });

  it('formats a short age without the suffix', () => {
    expect(formatter.formatAge(NOW_MS - 29 * MINUTE_MS, NOW_MS)).toBe('29 min');
  });
});
