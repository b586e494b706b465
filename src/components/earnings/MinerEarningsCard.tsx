import { useTranslation } from 'react-i18next';

import { isOnSmallerChain } from '../../domain/earnings/networkFigures';
import { getEffectiveHashrateHs, getPowerDraw } from '../../domain/fleetTotals';
import { useMiner, useMinerStatus } from '../../hooks/useStores';
import { PoolPayoutCard, SoloOddsCard } from './EstimateCards';

/** Block odds for a solo miner and payout for a pool miner. Nothing for an unsupported coin. */
export function MinerEarningsCard({ minerId }: { minerId: string }) {
  const { t } = useTranslation();
  const miner = useMiner(minerId);
  const status = useMinerStatus(minerId);
  if (!miner?.coin) return null;

  const { coin } = miner;
  const difficulty = status.reading?.networkDifficulty;
  const note =
    difficulty && isOnSmallerChain(coin, difficulty)
      ? t('earnings.otherChain', { coin: t(`common.coins.${coin}`) })
      : undefined;
  const props = { coin, note, hashrateHs: getEffectiveHashrateHs(status) };

  return miner.mode === 'solo' ? (
    <SoloOddsCard heading={t('earnings.odds.heading')} {...props} />
  ) : (
    <PoolPayoutCard
      heading={t('earnings.payout.heading')}
      powerW={getPowerDraw(miner, status)?.powerW ?? null}
      {...props}
    />
  );
}
