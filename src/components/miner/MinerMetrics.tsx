import { useTranslation } from 'react-i18next';

import { getEffectiveHashrateHs, getPowerDraw } from '../../domain/fleetTotals';
import { calculateExpectedPct, calculateRejectedPct } from '../../domain/minerHealth';
import { useFormatter } from '../../hooks/useFormatter';
import type { MinerView } from '../../hooks/useMinerView';
import { MetricGrid, type Metric } from '../MetricGrid';
import { formatCoreReadings, getTempTone, getValueTone } from './minerText';

/** The six main readings, then the health figures that this miner reports. */
export function MinerMetrics({ view }: { view: MinerView }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { miner, status, reading } = view;
  const core = formatCoreReadings(view, formatter);
  const draw = getPowerDraw(miner, status);
  const hashrateHs = getEffectiveHashrateHs(status);

  function listIfReported(
    label: string,
    value: number | null | undefined,
    formatValue: (value: number) => string,
  ): Metric[] {
    return typeof value === 'number' ? [{ label, value: formatValue(value) }] : [];
  }

  const metrics: Metric[] = [
    { label: t('miner.metrics.temp'), value: core.temp, tone: getTempTone(view) },
    { label: t('miner.metrics.power'), value: core.power },
    {
      label: t('miner.metrics.efficiency'),
      value: formatter.formatEfficiency(draw?.powerW, hashrateHs, miner.coin, draw?.isEstimated),
    },
    { label: t('miner.metrics.bestShare'), value: core.bestShare },
    { label: t('miner.metrics.uptime'), value: core.uptime },
    {
      label: t('miner.metrics.rejected'),
      value: formatter.formatPercent(reading && calculateRejectedPct(reading)),
    },
    ...listIfReported(
      t('miner.metrics.ofExpected'),
      reading && calculateExpectedPct(hashrateHs, reading),
      formatter.formatPercent,
    ),
    ...listIfReported(
      t('miner.metrics.regulatorTemp'),
      reading?.regulatorTempC,
      formatter.formatTemp,
    ),
    ...listIfReported(t('miner.metrics.fan'), reading?.fanRpm, (fanRpm) =>
      t('miner.metrics.rpm', { speed: formatter.formatInteger(fanRpm) }),
    ),
    ...listIfReported(
      t('miner.metrics.sessionBest'),
      reading?.sessionBestShare,
      formatter.formatShare,
    ),
    ...listIfReported(t('miner.metrics.shares'), reading?.sharesAccepted, formatter.formatInteger),
    ...listIfReported(
      t('miner.metrics.signal'),
      reading?.wifiRssiDbm,
      (rssiDbm) => `${formatter.formatInteger(rssiDbm)} dBm`,
    ),
  ];

  return (
    <MetricGrid metrics={metrics.map((metric) => ({ tone: getValueTone(view), ...metric }))} />
  );
}
