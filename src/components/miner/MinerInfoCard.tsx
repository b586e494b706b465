import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { MinerView } from '../../hooks/useMinerView';
import { MISSING_VALUE } from '../../i18n/formatter';
import { formatWorkMode } from '../../i18n/workModeText';
import { Card } from '../Card';
import { ValueRow } from '../Rows';
import { joinFigures } from './minerText';

/** The last known configuration, which stays useful while the miner is offline. */
export function MinerInfoCard({ view }: { view: MinerView }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { miner } = view;
  const { reading } = view.status;
  const valueTone = view.isStale ? 'secondary' : 'strong';
  const tuning = joinFigures([
    reading?.freqMHz ? `${Math.round(reading.freqMHz)} MHz` : null,
    reading?.voltageMv ? `${Math.round(reading.voltageMv)} mV` : null,
    typeof reading?.fanPct === 'number' &&
      t('miner.info.fan', { percent: formatter.formatPercent(Math.round(reading.fanPct)) }),
  ]);

  const rows = [
    {
      label: t(reading?.isOnFallbackPool ? 'miner.info.fallbackPool' : 'miner.info.pool'),
      value: reading?.poolUrl?.replace('stratum+tcp://', '') ?? MISSING_VALUE,
    },
    { label: t('miner.info.worker'), value: reading?.poolWorker ?? MISSING_VALUE },
    {
      label: t('miner.info.workMode'),
      value: reading?.workMode && formatWorkMode(t, reading.workMode),
    },
    { label: t('miner.info.tuning'), value: tuning },
    { label: t('miner.info.firmware'), value: reading?.firmware ?? MISSING_VALUE },
    { label: t('miner.info.type'), value: t(`common.minerTypes.${miner.type}`) },
    { label: t('miner.info.macAddress'), value: miner.hardwareId },
  ];

  return (
    <Card>
      {rows.map(({ label, value }) =>
        value ? <ValueRow key={label} label={label} value={value} valueTone={valueTone} /> : null,
      )}
    </Card>
  );
}
