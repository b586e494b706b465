import { useTranslation } from 'react-i18next';

import { parseNetworkHashrate } from '../../domain/earnings/hashrateInput';
import { COIN_PARAMETERS } from '../../domain/earnings/networkFigures';
import type { Coin } from '../../domain/miner';
import { useFormatter } from '../../hooks/useFormatter';
import { useCoinNetwork, useHasReportedHashrate } from '../../hooks/useNetworkFigures';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import type { Formatter } from '../../i18n/formatter';
import { scaleByThousands } from '../../i18n/formatterNumbers';
import { Card, CardBody } from '../Card';
import { SwitchRow, ValueRow } from '../Rows';
import { SettingField } from '../SettingField';

const EDITABLE_DIGIT_COUNT = 5;

/** Keeps more digits than `formatRate`, so that a typed figure comes back as it was typed. */
function formatEditableRate(hashrateHs: number, coin: Coin, formatter: Formatter): string {
  const { scaled } = scaleByThousands(hashrateHs, Infinity);
  const digits = formatter.formatEditable(Number(scaled.toPrecision(EDITABLE_DIGIT_COUNT)));
  return `${digits} ${formatter.splitRate(hashrateHs, coin).unit}`;
}

export function NetworkHashrateCard({ coin }: { coin: Coin }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { earnings } = useServices();
  const reportSave = useSaveReporter();
  const { networkHashHs, isFromMiners } = useCoinNetwork(coin);
  const hasReportedHashrate = useHasReportedHashrate(coin);
  const { networkHashRange, examples } = COIN_PARAMETERS[coin];
  const formatHashrateText = (hashrateHs: number) =>
    formatEditableRate(hashrateHs, coin, formatter);
  const example = formatHashrateText(examples.networkHashHs);
  const unavailableText = t('earnings.figures.fromMinersUnavailable', {
    coin: t(`common.coins.${coin}`),
  });

  async function saveHashrate(text: string) {
    const input = text.trim() === '' ? { hashrateHs: null } : parseNetworkHashrate(text, coin);
    if ('hashrateHs' in input) {
      await earnings.setNetworkHashrate(coin, input.hashrateHs);
      return null;
    }
    if (input.error === 'ambiguous') return t('settings.numberErrors.ambiguous');
    return t(`earnings.figures.hashrateErrors.${input.error}`, {
      example,
      min: formatHashrateText(networkHashRange.min),
      max: formatHashrateText(networkHashRange.max),
    });
  }

  return (
    <Card heading={t('earnings.figures.network')}>
      <CardBody>
        <SettingField
          label={t('earnings.figures.hashrate')}
          value={networkHashHs === null ? '' : formatHashrateText(networkHashHs)}
          placeholder={t('earnings.figures.example', { value: example })}
          keyboardType="default"
          onCommit={saveHashrate}
        />
      </CardBody>
      {hasReportedHashrate || isFromMiners ? (
        <SwitchRow
          label={t('earnings.fromMiners')}
          description={hasReportedHashrate ? t('earnings.figures.fromMinersOn') : unavailableText}
          isOn={isFromMiners}
          onChange={(isOn) => reportSave(earnings.setFromMiners(coin, isOn))}
        />
      ) : (
        <ValueRow label={t('earnings.fromMiners')} tone="secondary" description={unavailableText} />
      )}
    </Card>
  );
}
