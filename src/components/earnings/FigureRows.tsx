import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Coin } from '../../domain/miner';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useCoinNetwork, useHasReportedHashrate } from '../../hooks/useNetworkFigures';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CardBody } from '../Card';
import { NavigationRow } from '../Rows';
import { Touchable } from '../Touchable';

export function NoteRow({ text }: { text: string }) {
  return (
    <CardBody>
      <AppText variant="detail">{text}</AppText>
    </CardBody>
  );
}

export function MissingFiguresRows({ coin }: { coin: Coin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { earnings } = useServices();
  const reportSave = useSaveReporter();
  const { networkHashHs } = useCoinNetwork(coin);
  const hasReportedHashrate = useHasReportedHashrate(coin);

  return (
    <>
      <NavigationRow
        label={t('earnings.enterFigures')}
        description={networkHashHs === null ? undefined : t('earnings.missingReward')}
        onPress={() => navigation.navigate('NetworkFigures', { coin })}
      />
      {hasReportedHashrate && networkHashHs === null ? (
        <Button
          label={t('earnings.fromMiners')}
          variant="secondary"
          size="small"
          className="-mt-1 mx-3.5 mb-2 self-start"
          onPress={() => reportSave(earnings.setFromMiners(coin, true))}
        />
      ) : null}
    </>
  );
}

/** Says where the network hashrate came from and when, and opens it for editing. */
export function FigureSourceRow({ coin, caveat }: { coin: Coin; caveat?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { isFromMiners, networkHashAt } = useCoinNetwork(coin);
  const time = formatter.formatRelativeTime(networkHashAt, useCurrentTime());

  return (
    <Touchable
      className="justify-center gap-0.5 px-3.5 py-3"
      onPress={() => navigation.navigate('NetworkFigures', { coin })}
    >
      {caveat ? <AppText variant="detail">{caveat}</AppText> : null}
      <AppText variant="detail">
        {t(isFromMiners ? 'earnings.source.miners' : 'earnings.source.typed', { time })}
      </AppText>
    </Touchable>
  );
}

export function PriceUnavailableRow({ coin }: { coin: Coin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <NavigationRow
      label={t('earnings.payout.priceUnavailable')}
      value={t('earnings.payout.updatePrice')}
      onPress={() => navigation.navigate('NetworkFigures', { coin, shouldFocusPrice: true })}
    />
  );
}
