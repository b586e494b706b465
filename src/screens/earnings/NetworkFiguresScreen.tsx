import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { NetworkHashrateCard } from '../../components/earnings/NetworkHashrateCard';
import { PayoutFiguresCard } from '../../components/earnings/PayoutFiguresCard';
import { useLastEditedText } from '../../components/earnings/useLastEditedText';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function NetworkFiguresScreen({ route }: ScreenProps<'NetworkFigures'>) {
  const { coin, shouldFocusPrice = false } = route.params;
  const { t } = useTranslation();

  return (
    <Screen
      title={t('earnings.figures.title', { coin: t(`common.coins.${coin}`) })}
      subtitle={useLastEditedText(coin)}
      body="form"
    >
      <NetworkHashrateCard coin={coin} />
      <PayoutFiguresCard coin={coin} shouldFocusPrice={shouldFocusPrice} />
      <AppText variant="note">{t('earnings.figures.note')}</AppText>
    </Screen>
  );
}
