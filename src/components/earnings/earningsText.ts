import type { TFunction } from 'i18next';

import { DAY_MS } from '../../constants/time';
import { DAYS_PER_YEAR } from '../../domain/earnings/estimates';
import type { Formatter } from '../../i18n/formatter';
import type { Tone } from '../tones';

/** From here on, "1 in N" rounds too coarsely. */
const MIN_PERCENT_CHANCE = 0.1;

/** "1 in 4.0M", or a percentage for a likely event. */
export function formatChance(chance: number, t: TFunction, formatter: Formatter): string {
  // A block is never certain, so the figure stops short of 100%.
  if (chance >= MIN_PERCENT_CHANCE) return formatter.formatPercent(Math.min(chance * 100, 99.9));
  return t('earnings.odds.oneIn', { value: formatter.formatCompact(1 / chance) });
}

/** Changes unit at 2, so that the number is always a plural. */
export function formatWait(days: number, t: TFunction, formatter: Formatter): string {
  if (days < 2) return formatter.formatDuration((days * DAY_MS) / 1000);
  const years = days / DAYS_PER_YEAR;
  if (years < 2) return t('earnings.odds.days', { value: formatter.formatInteger(days) });
  const value = years < 10 ? formatter.formatDecimal(years, 1) : formatter.formatCompact(years);
  return t('earnings.odds.years', { value });
}

export function formatNet(netUsd: number, formatter: Formatter): string {
  return `${netUsd > 0 ? '+' : ''}${formatter.formatMoney(netUsd, 'USD')}`;
}

export function getNetTone(netUsd: number): Tone {
  if (netUsd === 0) return 'body';
  return netUsd > 0 ? 'online' : 'caution';
}
