import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ALGORITHM_NAMES, type Coin } from '../../domain/miner';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServices } from '../../hooks/useServices';
import { useFleet } from '../../hooks/useStores';
import { selectRankedMinerIds } from '../../store/earningsStore';
import type { FleetState } from '../../store/fleetStore';
import { Card } from '../Card';
import { FleetNotices } from '../fleet/FleetNotices';
import { SectionHeading } from '../SectionHeading';
import { VirtualList } from '../VirtualList';
import { BestShareRow } from './BestShareRow';
import { NoteRow } from './FigureRows';
import { FleetBalanceCard } from './FleetBalanceCard';
import { FleetEstimates } from './FleetEstimates';

type RankingItem =
  { kind: 'heading'; key: Coin } | { kind: 'row'; key: string; rank: number; isLast: boolean };

/** Shares of different algorithms are not comparable, so each coin has its own ranking. */
function useRankingItems(coin: Coin): RankingItem[] {
  const minerIds = useFleet(useShallow((state: FleetState) => selectRankedMinerIds(state, coin)));
  return useMemo(() => {
    const rows = minerIds.map((key, index): RankingItem => ({
      kind: 'row',
      key,
      rank: index + 1,
      isLast: index === minerIds.length - 1,
    }));
    return rows.length > 0 ? [{ kind: 'heading', key: coin }, ...rows] : [];
  }, [coin, minerIds]);
}

function RankingHeading({ coin }: { coin: Coin }) {
  const { t } = useTranslation();
  const title = t('earnings.ranking.heading', { algorithm: ALGORITHM_NAMES[coin] });
  return <SectionHeading title={title} className="pb-2 pt-5" />;
}

function renderItem({ item }: { item: RankingItem }) {
  if (item.kind === 'heading') return <RankingHeading coin={item.key} />;
  return <BestShareRow minerId={item.key} rank={item.rank} isLast={item.isLast} />;
}

/** The fleet's estimates, above a virtualized ranking that renders again only when it reorders. */
export function EarningsList() {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(useServices().polling.runPollCycle);
  const bitcoinItems = useRankingItems('BTC');
  const litecoinItems = useRankingItems('LTC');
  const zcashItems = useRankingItems('ZEC');
  const items = useMemo(
    () => [...bitcoinItems, ...litecoinItems, ...zcashItems],
    [bitcoinItems, litecoinItems, zcashItems],
  );

  return (
    <VirtualList
      items={items}
      renderItem={renderItem}
      header={
        <View className="gap-3">
          <FleetNotices />
          <FleetBalanceCard />
          <FleetEstimates />
          {items.length === 0 ? (
            <Card heading={t('earnings.ranking.emptyHeading')}>
              <NoteRow text={t('earnings.ranking.empty')} />
            </Card>
          ) : null}
        </View>
      }
      refreshControl={refreshControl}
    />
  );
}
