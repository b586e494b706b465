import type { TFunction } from 'i18next';

import type { Coin } from '../domain/miner';
import {
  acceptMissing,
  countFractionDigits,
  createNumberFormatCache,
  MISSING_VALUE,
  scaleByThousands,
} from './formatterNumbers';
import { createTimeFormatter } from './formatterTime';

export { MISSING_VALUE };

export interface FormatterOptions {
  /** The device's locale, for numbers and clock times, which match its keypad and status bar. */
  locale: string;
  /** For dates, whose month names have to match the app's language. Defaults to `locale`. */
  dateLocale?: string;
  temperatureUnit: 'C' | 'F';
  /** A free label, such as "USD", "€" or "kr". */
  currency: string;
  t: TFunction;
}

export interface Quantity {
  value: string;
  unit: string;
}

export type Formatter = ReturnType<typeof createFormatter>;

const RATE_PREFIXES = ['', 'k', 'M', 'G', 'T', 'P', 'E', 'Z', 'Y'];
const DIFFICULTY_SUFFIXES = ['', 'K', 'M', 'G', 'T', 'P', 'E'];
const COMPACT_STEPS = [null, 'thousand', 'million', 'billion', 'trillion'] as const;
const EFFICIENCY_UNITS: Record<Coin, { unit: string; hashCount: number }> = {
  BTC: { unit: 'J/TH', hashCount: 1e12 },
  LTC: { unit: 'J/MH', hashCount: 1e6 },
  ZEC: { unit: 'J/kSol', hashCount: 1e3 },
};
const CURRENCY_SYMBOLS = new Map([
  ['USD', '$'],
  ['EUR', '€'],
  ['GBP', '£'],
]);
const ENDS_WITH_CURRENCY_SYMBOL = /[$¢-¥₠-₿]$/;

/** Every function returns `MISSING_VALUE` for a null value. */
export function createFormatter(options: FormatterOptions) {
  const { locale, dateLocale = locale, temperatureUnit, currency, t } = options;
  const getNumberFormat = createNumberFormatCache(locale);
  const temperatureSymbol = `°${temperatureUnit}`;

  function formatFixed(value: number, fractionDigits: number): string {
    // Intl prints "-0" for a negative value that rounds to zero.
    const isZero = Number(value.toFixed(fractionDigits)) === 0;
    return getNumberFormat(fractionDigits, fractionDigits).format(isZero ? 0 : value);
  }

  function formatSignificant(value: number): string {
    return formatFixed(value, countFractionDigits(value));
  }

  function splitRate(hashrateHs: number | null | undefined, coin: Coin | null): Quantity {
    if (typeof hashrateHs !== 'number' || !Number.isFinite(hashrateHs)) {
      return { value: MISSING_VALUE, unit: '' };
    }
    const { scaled, step } = scaleByThousands(hashrateHs, RATE_PREFIXES.length - 1);
    const baseUnit = coin === 'ZEC' ? 'Sol/s' : 'H/s';
    return { value: formatSignificant(scaled), unit: `${RATE_PREFIXES[step] ?? ''}${baseUnit}` };
  }

  function convertTemp(tempC: number): number {
    return temperatureUnit === 'F' ? (tempC * 9) / 5 + 32 : tempC;
  }

  return {
    ...createTimeFormatter(locale, dateLocale, t),
    temperatureSymbol,
    /** Celsius to the user's unit. */
    convertTemp,
    /** The user's unit to Celsius. */
    convertTempToCelsius: (temp: number) =>
      temperatureUnit === 'F' ? ((temp - 32) * 5) / 9 : temp,

    /** A hashrate as `{ value: '1.21', unit: 'TH/s' }`. */
    splitRate,
    /** A hashrate as "1.21 TH/s". */
    formatRate: acceptMissing((hashrateHs, coin: Coin | null) => {
      const { value, unit } = splitRate(hashrateHs, coin);
      return `${value} ${unit}`;
    }),

    /** A share or network difficulty: "4.29G". */
    formatShare: acceptMissing((difficulty) => {
      const { scaled, step } = scaleByThousands(difficulty, DIFFICULTY_SUFFIXES.length - 1);
      const digits = step === 0 ? formatFixed(scaled, 0) : formatSignificant(scaled);
      return `${digits}${DIFFICULTY_SUFFIXES[step] ?? ''}`;
    }),

    formatTemp: acceptMissing(
      (tempC) => `${formatFixed(convertTemp(tempC), 0)}${temperatureSymbol}`,
    ),

    /** "17.8 W", "1,373 W" or "~400 W". */
    formatWatts: acceptMissing((powerW, isEstimated: boolean = false) => {
      const fractionDigits = powerW > 0 && powerW < 99.95 && !isEstimated ? 1 : 0;
      return `${isEstimated ? '~' : ''}${formatFixed(powerW, fractionDigits)} W`;
    }),

    /** "16.4 J/TH". Missing while the miner does not hash. */
    formatEfficiency: acceptMissing(
      (powerW, hashrateHs: number | null, coin: Coin | null, isEstimated: boolean = false) => {
        if (!powerW || !hashrateHs || coin === null) return MISSING_VALUE;
        const { unit, hashCount } = EFFICIENCY_UNITS[coin];
        const digits = formatSignificant(powerW / (hashrateHs / hashCount));
        return `${isEstimated ? '~' : ''}${digits} ${unit}`;
      },
    ),

    /** A symbol goes where the locale puts one; any other label follows the amount. */
    formatMoney: acceptMissing((amount, label: string = currency) => {
      const symbol = CURRENCY_SYMBOLS.get(label.toUpperCase()) ?? label;
      if (!ENDS_WITH_CURRENCY_SYMBOL.test(symbol)) {
        return `${formatFixed(amount, 2)} ${symbol}`.trimEnd();
      }
      return getNumberFormat(2, 2, 'euro')
        .format(Math.abs(amount) < 0.005 ? 0 : amount)
        .replace(/€|EUR/, () => symbol);
    }),

    /** Takes 0 to 100, and keeps up to three significant digits: "60%", "0.0000206%". */
    formatPercent: acceptMissing((percent) =>
      getNumberFormat(0, countFractionDigits(percent), 'percent').format(percent / 100),
    ),

    formatInteger: acceptMissing((value) => formatFixed(value, 0)),
    formatDecimal: acceptMissing(formatFixed),
    /** Three significant digits, for coin amounts: "0.0000412". */
    formatSignificant: acceptMissing(formatSignificant),
    /** For a text field: the locale's decimal mark and no grouping. */
    formatEditable: (value: number) => getNumberFormat(0, 8, 'ungrouped').format(value),

    /** "950", "4.0M" or "11K". */
    formatCompact: acceptMissing((value) => {
      const { scaled, step } = scaleByThousands(value, COMPACT_STEPS.length - 1);
      const stepName = COMPACT_STEPS[step];
      if (!stepName) return formatFixed(scaled, 0);
      return t(`common.compact.${stepName}`, { value: formatFixed(scaled, scaled < 9.95 ? 1 : 0) });
    }),
  };
}
