import type { TFunction } from 'i18next';

import { getPowerDraw } from '../../domain/fleetTotals';
import type { MinerProblem } from '../../domain/minerCondition';
import type { MinerView } from '../../hooks/useMinerView';
import type { Formatter } from '../../i18n/formatter';
import type { Tone } from '../tones';

type OptionalText = string | null | undefined | false;

export function joinDetails(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}

function preventLineBreaks(figure: string): string {
  return figure.replaceAll(' ', '\u00a0');
}

/** Like `joinDetails` for short figures: a line breaks between them, never before a unit. */
export function joinFigures(parts: readonly OptionalText[]): string {
  return joinDetails(parts.map((part) => part && preventLineBreaks(part)));
}

/** The four readings that every presentation of a miner shows. */
export function formatCoreReadings({ miner, status, reading }: MinerView, formatter: Formatter) {
  const draw = reading && getPowerDraw(miner, status);
  return {
    temp: formatter.formatTemp(reading?.tempC),
    power: formatter.formatWatts(draw?.powerW, draw?.isEstimated),
    bestShare: formatter.formatShare(status.reading?.bestShare),
    uptime: formatter.formatDuration(reading?.uptimeS),
  };
}

export function getValueTone({ isStale }: MinerView): Tone {
  return isStale ? 'secondary' : 'body';
}

export function getTempTone(view: MinerView): Tone {
  return view.problem?.kind === 'high_temp' && !view.isStale ? 'caution' : getValueTone(view);
}

export function describeProblem(
  { kind }: MinerProblem,
  { miner, reading, alertContext }: MinerView,
  t: TFunction,
  formatter: Formatter,
): string {
  return t(`miner.problems.${kind}`, {
    host: miner.host,
    temp: formatter.formatTemp(reading?.tempC),
    limit: formatter.formatTemp(alertContext.maxTempC),
    hashrate: preventLineBreaks(formatter.formatRate(reading?.hashrateHs, miner.coin)),
    usual: preventLineBreaks(formatter.formatRate(alertContext.baselineHashrateHs, miner.coin)),
  });
}
