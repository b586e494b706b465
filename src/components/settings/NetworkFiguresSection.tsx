import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getCurrentPriceUsd } from '../../domain/earnings/networkFigures';
import { COINS, type Coin } from '../../domain/miner';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useCoinNetwork } from '../../hooks/useNetworkFigures';
import { Card } from '../Card';
import { useLastEditedText } from '../earnings/useLastEditedText';
import { NavigationRow } from '../Rows';

function CoinRows({ coin }: { coin: Coin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const network = useCoinNetwork(coin);
  const lastEditedText = useLastEditedText(coin);
  const priceUsd = getCurrentPriceUsd(network, useCurrentTime());
  const { networkHashHs, isFromMiners } = network;
  const coinName = t(`common.coins.${coin}`);

  return (
    <>
      <NavigationRow
        label={coinName}
        value={
          networkHashHs ? formatter.formatRate(networkHashHs, coin) : t('earnings.figures.notSet')
        }
        valueTone={networkHashHs ? 'strong' : 'secondary'}
        description={isFromMiners ? t('earnings.figures.keptCurrent') : lastEditedText}
        onPress={() => navigation.navigate('NetworkFigures', { coin })}
      />
      {network.priceUsd === null ? null : (
        <NavigationRow
          icon="refresh-outline"
          label={t('earnings.figures.refreshPrice', { coin })}
          value={priceUsd ? formatter.formatMoney(priceUsd, 'USD') : t('earnings.figures.stale')}
          valueTone={priceUsd ? 'strong' : 'caution'}
          onPress={() => navigation.navigate('NetworkFigures', { coin, shouldFocusPrice: true })}
        />
      )}
    </>
  );
}

export function NetworkFiguresSection() {
  const { t } = useTranslation();
  return (
    <Card heading={t('earnings.figures.heading')}>
      {COINS.map((coin) => (
        <CoinRows key={coin} coin={coin} />
      ))}
    </Card>
  );
}
