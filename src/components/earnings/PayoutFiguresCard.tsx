import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  BLOCK_REWARD_RANGE,
  COIN_PARAMETERS,
  getCurrentPriceUsd,
} from '../../domain/earnings/networkFigures';
import type { Coin } from '../../domain/miner';
import type { NumberRange } from '../../domain/numberInput';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useCoinNetwork } from '../../hooks/useNetworkFigures';
import { useNumberReader } from '../../hooks/useNumberReader';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { Card, CardBody } from '../Card';
import { ControlRow } from '../Rows';
import { SettingField } from '../SettingField';

function PriceAgeRow({ coin }: { coin: Coin }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { earnings } = useServices();
  const reportSave = useSaveReporter();
  const network = useCoinNetwork(coin);
  const now = useCurrentTime();
  const isCurrent = getCurrentPriceUsd(network, now) !== null;
  const time = formatter.formatRelativeTime(network.priceAt, now);

  function confirmPrice() {
    // Blurs the field, which commits a price that is being typed.
    Keyboard.dismiss();
    reportSave(earnings.confirmPrice(coin));
  }

  return (
    <ControlRow
      label={t(`earnings.figures.${isCurrent ? 'priceCurrent' : 'priceStale'}`, { time })}
      tone={isCurrent ? 'body' : 'caution'}
    >
      <Button
        label={t('earnings.figures.confirmPrice')}
        variant="secondary"
        size="small"
        onPress={confirmPrice}
      />
    </ControlRow>
  );
}

interface PayoutFiguresCardProps {
  coin: Coin;
  shouldFocusPrice: boolean;
}

export function PayoutFiguresCard({ coin, shouldFocusPrice }: PayoutFiguresCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const readNumber = useNumberReader();
  const { setBlockReward, setPrice } = useServices().earnings;
  const { blockReward, priceUsd } = useCoinNetwork(coin);
  const { priceRange, examples } = COIN_PARAMETERS[coin];
  const formatFigure = (figure: number | null) =>
    figure === null ? '' : formatter.formatEditable(figure);

  /** Ignores the figure's own unit, which comes along when it is pasted from a website. */
  async function saveFigure(text: string, unit: RegExp, range: NumberRange, save: typeof setPrice) {
    const numberText = text.replace(unit, '').trim();
    const input = numberText === '' ? { value: null } : readNumber(numberText, range);
    if ('error' in input) return input.error;
    await save(coin, input.value);
    return null;
  }

  return (
    <Card heading={t('earnings.figures.payout')}>
      <CardBody>
        <SettingField
          label={t('earnings.figures.blockReward')}
          value={formatFigure(blockReward)}
          placeholder={t('earnings.figures.example', { value: formatFigure(examples.blockReward) })}
          suffix={coin}
          hint={t('earnings.figures.blockRewardHint')}
          onCommit={(text) =>
            saveFigure(text, new RegExp(coin, 'i'), BLOCK_REWARD_RANGE, setBlockReward)
          }
        />
      </CardBody>
      <CardBody>
        <SettingField
          label={t('earnings.figures.price', { coin })}
          value={formatFigure(priceUsd)}
          suffix="USD"
          hint={t('earnings.figures.priceHint', { coin })}
          autoFocus={shouldFocusPrice}
          selectTextOnFocus
          onCommit={(text) => saveFigure(text, /usd|(?:us)?\$/gi, priceRange, setPrice)}
        />
      </CardBody>
      {priceUsd === null ? null : <PriceAgeRow coin={coin} />}
    </Card>
  );
}
