import { useTranslation } from 'react-i18next';

import {
  calculateNetUsd,
  calculatePoolPayout,
  calculateSoloOdds,
  convertToUsd,
} from '../../domain/earnings/estimates';
import { getCurrentPriceUsd } from '../../domain/earnings/networkFigures';
import { calculateDailyCost } from '../../domain/fleetTotals';
import type { Coin } from '../../domain/miner';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useCoinNetwork } from '../../hooks/useNetworkFigures';
import { useNetworkProblem, useSetting } from '../../hooks/useStores';
import { Card } from '../Card';
import { MetricGrid, type Metric } from '../MetricGrid';
import { ValueRow } from '../Rows';
import { formatChance, formatNet, formatWait, getNetTone } from './earningsText';
import { FigureSourceRow, MissingFiguresRows, NoteRow, PriceUnavailableRow } from './FigureRows';

interface EstimateCardProps {
  heading: string;
  coin: Coin;
  hashrateHs: number | null;
  /** Set for a card about several miners, which then has a row with their count and hashrate. */
  minerCount?: number;
  note?: string;
}

function MinerCountRow({ coin, hashrateHs, minerCount }: EstimateCardProps) {
  const { t } = useTranslation();
  return (
    <ValueRow
      label={t('common.minerCount', { count: minerCount ?? 0 })}
      value={useFormatter().formatRate(hashrateHs, coin)}
    />
  );
}

/** Greys the figures while they rest on the last readings. */
function EstimateGrid({ metrics }: { metrics: Metric[] }) {
  const isStale = useNetworkProblem() !== null;
  const greyed = metrics.map((metric): Metric => ({ ...metric, tone: 'secondary' }));
  return <MetricGrid metrics={isStale ? greyed : metrics} />;
}

export function SoloOddsCard(props: EstimateCardProps) {
  const { heading, coin, hashrateHs, minerCount, note } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { networkHashHs } = useCoinNetwork(coin);
  const odds =
    hashrateHs && networkHashHs ? calculateSoloOdds(coin, hashrateHs, networkHashHs) : null;

  return (
    <Card
      heading={heading}
      accessory={
        odds && t('earnings.perDay', { value: formatter.formatPercent(odds.dailyChance * 100) })
      }
    >
      {minerCount ? <MinerCountRow {...props} /> : null}
      {odds ? (
        <EstimateGrid
          metrics={[
            {
              label: t('earnings.odds.today'),
              value: formatChance(odds.dailyChance, t, formatter),
            },
            {
              label: t('earnings.odds.year'),
              value: formatChance(odds.yearlyChance, t, formatter),
            },
            { label: t('earnings.odds.wait'), value: formatWait(odds.expectedDays, t, formatter) },
          ]}
        />
      ) : null}
      {networkHashHs && !odds ? <NoteRow text={t('earnings.noHashrate')} /> : null}
      {note ? <NoteRow text={note} /> : null}
      {networkHashHs ? <FigureSourceRow coin={coin} /> : <MissingFiguresRows coin={coin} />}
    </Card>
  );
}

export function PoolPayoutCard(props: EstimateCardProps & { powerW: number | null }) {
  const { heading, coin, hashrateHs, minerCount, note, powerW } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const network = useCoinNetwork(coin);
  const currency = useSetting('currency');
  const dailyCost = calculateDailyCost(powerW, useSetting('kwhRate'));
  const priceUsd = getCurrentPriceUsd(network, useCurrentTime());
  const hasFigures = network.networkHashHs !== null && network.blockReward !== null;
  const payout = calculatePoolPayout(coin, hashrateHs, network);
  const payoutUsd = convertToUsd(payout, priceUsd);
  const netUsd = calculateNetUsd(payoutUsd, dailyCost, currency);

  const amount = t('earnings.payout.amount', { amount: formatter.formatSignificant(payout), coin });
  const metrics: Metric[] = [
    {
      label: t('earnings.payout.payout'),
      value: payoutUsd === null ? amount : formatter.formatMoney(payoutUsd, 'USD'),
    },
    { label: t('earnings.payout.cost'), value: formatter.formatMoney(dailyCost) },
  ];
  if (netUsd !== null) {
    const value = formatNet(netUsd, formatter);
    metrics.push({ label: t('earnings.payout.net'), value, tone: getNetTone(netUsd) });
  }

  return (
    <Card
      heading={heading}
      accessory={payout === null ? null : t('earnings.perDay', { value: amount })}
    >
      {minerCount ? <MinerCountRow {...props} /> : null}
      {payout === null ? null : <EstimateGrid metrics={metrics} />}
      {payout !== null && priceUsd === null ? <PriceUnavailableRow coin={coin} /> : null}
      {note ? <NoteRow text={note} /> : null}
      {hasFigures && payout === null ? <NoteRow text={t('earnings.noHashrate')} /> : null}
      {hasFigures ? (
        <FigureSourceRow coin={coin} caveat={t('earnings.payout.gross')} />
      ) : (
        <MissingFiguresRows coin={coin} />
      )}
    </Card>
  );
}
