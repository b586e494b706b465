import type { TFunction } from 'i18next';

import { SECOND_MS } from '../constants/time';
import type { AlertDetails, AlertDetailsOf, PoolIdentity } from '../domain/alerts/alert';
import { STRATUM_SCHEME } from '../domain/poolUrl';
import type { Formatter } from './formatter';

export interface Locale {
  t: TFunction;
  formatter: Formatter;
}

export interface AlertText {
  title: string;
  body: string;
}

type Describe<Kind extends AlertDetails['kind']> = (
  details: AlertDetailsOf<Kind>,
  name: string,
  locale: Locale,
) => AlertText;

/** `host:port`. Any other scheme than the usual one stays visible. */
export function formatPoolEndpoint({ url }: PoolIdentity): string {
  return url.replace(STRATUM_SCHEME, '');
}

const describeOffline: Describe<'offline'> = ({ downtimeS, failureReason }, name, locale) => {
  const duration = locale.formatter.formatSpan(downtimeS * SECOND_MS);
  return {
    title: locale.t('alerts.offline.title', { name }),
    body: locale.t(`alerts.offline.${failureReason}`, { duration }),
  };
};

const describeHighTemp: Describe<'high_temp'> = ({ tempC, maxTempC }, name, { t, formatter }) => {
  const limit = formatter.formatTemp(maxTempC);
  // One decimal avoids "70°C, above your 70°C limit".
  const temp =
    formatter.formatTemp(tempC) === limit
      ? formatter.formatDecimal(formatter.convertTemp(tempC), 1) + formatter.temperatureSymbol
      : formatter.formatTemp(tempC);
  return {
    title: t('alerts.highTemp.title', { name }),
    body: t('alerts.highTemp.body', { temp, limit }),
  };
};

const describeLowHash: Describe<'low_hash'> = (details, name, { t, formatter }) => {
  switch (details.cause) {
    case 'below_average':
      return {
        title: t('alerts.lowHash.title', { name }),
        body: t('alerts.lowHash.body', {
          rate: formatter.formatRate(details.hashrateHs, details.coin),
          percent: formatter.formatPercent(details.minHashPct),
          average: formatter.formatRate(details.averageHs, details.coin),
        }),
      };
    case 'stuck':
      return {
        title: t('alerts.stuck.title', { name }),
        body: t(`alerts.stuck.${details.fault ?? details.stuckReason}`),
      };
    case 'pool_down':
      return { title: t('alerts.poolDown.title', { name }), body: t('alerts.poolDown.body') };
  }
};

const describeBestShare: Describe<'best_share'> = (details, name, { t, formatter }) => ({
  title: t('alerts.bestShare.title', { name }),
  body: t('alerts.bestShare.body', {
    share: formatter.formatShare(details.bestShare),
    previous: formatter.formatShare(details.previousShare),
  }),
});

export function formatBlockHeight(height: number | null, formatter: Formatter): string {
  return `${height === null ? '' : '~'}${formatter.formatInteger(height)}`;
}

const describeBlock: Describe<'block_found'> = (details, name, { t, formatter }) => {
  const title = t('blocks.reported', { name, count: details.blockCount });
  const height = formatBlockHeight(details.height, formatter);
  const difficulty = formatter.formatShare(details.difficulty);
  if (details.difficulty === null) {
    const body = t(details.height === null ? 'blocks.caveat' : 'blocks.heightOnly', { height });
    return { title, body };
  }
  const key = details.height === null ? 'blocks.difficultyOnly' : 'blocks.heightAndDifficulty';
  return { title, body: t(key, { height, difficulty }) };
};

const describeRecovery: Describe<'recovery'> = (details, name, { t, formatter }) => {
  const { formatInteger } = formatter;
  if (details.event === 'action_failed') {
    return {
      title: t(`alerts.recovery.action_failed.${details.action}`, { name }),
      body: t(`alerts.recovery.action_failed.${details.cause}`),
    };
  }
  const title = t(`alerts.recovery.${details.event}.title`, { name });
  switch (details.event) {
    case 'rebooting': {
      const attempt = formatInteger(details.attempt);
      return { title, body: t(`alerts.recovery.rebooting.${details.reason}`, { attempt }) };
    }
    case 'recovered':
    case 'gave_up':
      return {
        title,
        body: t(`alerts.recovery.${details.event}.body`, { count: details.attempts }),
      };
    case 'run_limit':
      return { title, body: t('alerts.recovery.run_limit.body', { count: details.runCount }) };
    case 'downclocked': {
      const { fromMHz, toMHz, fromMv, toMv } = details;
      const hasVoltageChanged = fromMv !== null && toMv !== null && fromMv !== toMv;
      const body = t(`alerts.recovery.downclocked.${hasVoltageChanged ? 'both' : 'frequency'}`, {
        fromMHz: formatInteger(fromMHz),
        toMHz: formatInteger(toMHz),
        fromMv: formatInteger(fromMv),
        toMv: formatInteger(toMv),
      });
      return { title, body };
    }
  }
};

const describePoolChange: Describe<'pool_changed'> = ({ cause, from, to }, name, { t }) => {
  const formatPool = (pool: PoolIdentity) =>
    pool.worker === null
      ? formatPoolEndpoint(pool)
      : t('alerts.pool.workerAtPool', { worker: pool.worker, pool: formatPoolEndpoint(pool) });
  const isSameUrl = cause === 'changed' && from?.url === to.url;
  const title = t(`alerts.pool.${isSameUrl ? 'workerChanged' : cause}`, { name });
  if (!from) return { title, body: t('alerts.pool.current', { current: formatPool(to) }) };

  let values = { previous: formatPool(from), current: formatPool(to) };
  if (isSameUrl && from.worker && to.worker) {
    values = { previous: from.worker, current: to.worker };
  } else if (from.worker === to.worker) {
    values = { previous: formatPoolEndpoint(from), current: formatPoolEndpoint(to) };
  }
  return { title, body: t('alerts.pool.previousAndCurrent', values) };
};

/** The text of an alert in the history, in a notification and in the export. */
export function describeAlert(details: AlertDetails, minerName: string, locale: Locale): AlertText {
  switch (details.kind) {
    case 'offline':
      return describeOffline(details, minerName, locale);
    case 'high_temp':
      return describeHighTemp(details, minerName, locale);
    case 'low_hash':
      return describeLowHash(details, minerName, locale);
    case 'best_share':
      return describeBestShare(details, minerName, locale);
    case 'block_found':
      return describeBlock(details, minerName, locale);
    case 'recovery':
      return describeRecovery(details, minerName, locale);
    case 'pool_changed':
      return describePoolChange(details, minerName, locale);
  }
}
