import type { TFunction } from 'i18next';

import { MINUTE_MS } from '../constants/time';
import { calculateDailyCost, type FleetTotals } from '../domain/fleetTotals';
import { ALGORITHM_NAMES } from '../domain/miner';
import type { Formatter } from '../i18n/formatter';
import type { WidgetSnapshot } from './widgetSnapshot';

/** Two missed background checks. */
export const STALE_AFTER_MS = 30 * MINUTE_MS;

interface SummaryInput {
  totals: FleetTotals;
  kwhRate: number | null;
  /** When the totals were last confirmed by a poll; null before the first one. */
  updatedAt: number | null;
  now: number;
  t: TFunction;
  formatter: Formatter;
}

function describeFreshness({ updatedAt, now, t, formatter }: SummaryInput) {
  // updatedAt lies in the future after the clock was set back.
  const staleAt = Math.min(updatedAt ?? now, now) + STALE_AFTER_MS;
  if (updatedAt === null) {
    const text = t('phone.widget.noReading');
    return { updatedText: text, staleText: text, staleAt };
  }
  const staleText = t('phone.widget.stale', { dateTime: formatter.formatDateTime(updatedAt) });
  const freshText = t('phone.widget.updated', { time: formatter.formatClockTime(updatedAt) });
  return { updatedText: now >= staleAt ? staleText : freshText, staleText, staleAt };
}

export function summarizeFleet(input: SummaryInput): WidgetSnapshot {
  const { totals, kwhRate, t, formatter } = input;
  const [leading, ...others] = totals.algorithms;
  const hashrate = formatter.splitRate(leading?.hashrateHs, leading?.coin ?? null);
  const dailyCost = calculateDailyCost(totals.power?.powerW ?? null, kwhRate);
  const estimateMark = dailyCost !== null && totals.power?.isEstimated ? '~' : '';

  return {
    title: t('phone.widget.title'),
    isEmpty: totals.minerCount === 0,
    emptyText: t('phone.widget.empty'),
    hashrateLabel: leading ? ALGORITHM_NAMES[leading.coin] : t('phone.widget.hashrate'),
    hashrateValue: hashrate.value,
    hashrateUnit: hashrate.unit,
    otherHashratesText: others
      .map(
        ({ coin, hashrateHs }) =>
          `${ALGORITHM_NAMES[coin]} ${formatter.formatRate(hashrateHs, coin)}`,
      )
      .join(' · '),
    onlineLabel: t('phone.widget.online'),
    onlineValue: `${totals.onlineCount}/${totals.minerCount}`,
    hasFault: totals.attentionCount > 0,
    hottestLabel: t('phone.widget.hottest'),
    hottestValue: formatter.formatTemp(totals.hottestTempC),
    costLabel: t('phone.widget.cost'),
    costValue: estimateMark + formatter.formatMoney(dailyCost),
    ...describeFreshness(input),
  };
}
