import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { convertDifficultyToHashrate } from '../../domain/earnings/networkFigures';
import { useFocusedStore } from '../../hooks/useFocusedSubscription';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useFleet, useMiner } from '../../hooks/useStores';
import { selectStatus } from '../../store/fleetStore';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { VirtualCardRow } from '../VirtualList';

interface BestShareRowProps {
  minerId: string;
  /** From 1. */
  rank: number;
  isLast: boolean;
}

export const BestShareRow = memo(function BestShareRow({
  minerId,
  rank,
  isLast,
}: BestShareRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const miner = useMiner(minerId);
  const bestShare = useFleet((state) => selectStatus(state, minerId).reading?.bestShare);
  const bitcoinHashHs = useFocusedStore(
    useServices().earnings.store,
    ({ BTC }) => BTC.networkHashHs,
  );
  if (!miner || !bestShare) return null;

  // Scrypt and Equihash firmware scale share difficulties in ways of their own.
  const blockFraction =
    miner.coin === 'BTC' && bitcoinHashHs
      ? convertDifficultyToHashrate('BTC', bestShare) / bitcoinHashHs
      : null;
  const detail =
    blockFraction === null
      ? miner.model
      : t('earnings.ranking.ofBlock', { percent: formatter.formatPercent(blockFraction * 100) });
  const share = formatter.formatShare(bestShare);

  return (
    <VirtualCardRow isFirst={rank === 1} isLast={isLast}>
      <Touchable
        aria-label={t('earnings.ranking.row', { rank: String(rank), name: miner.name, share })}
        className="flex-row items-center gap-3 px-3.5 py-2.5"
        onPress={() => navigation.navigate('MinerDetail', { minerId })}
      >
        <AppText variant="detail" className="min-w-4">
          {formatter.formatInteger(rank)}
        </AppText>
        <View className="flex-1">
          <AppText variant="title" numberOfLines={2}>
            {miner.name}
          </AppText>
          {detail ? <AppText variant="detail">{detail}</AppText> : null}
        </View>
        <AppText variant="value" tone="strong">
          {share}
        </AppText>
      </Touchable>
    </VirtualCardRow>
  );
});
