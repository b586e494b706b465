import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, CardBody } from '../../components/Card';
import type { CursorProps } from '../../components/chart/Chart';
import { HashrateHistory } from '../../components/history/HashrateHistory';
import { HashrateReadout } from '../../components/history/HashrateReadout';
import { joinDetails } from '../../components/miner/minerText';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ALGORITHM_NAMES, COINS, type Coin } from '../../domain/miner';
import type { FleetChartData } from '../../hooks/useChartData';
import { useFormatter } from '../../hooks/useFormatter';
import { useFleet, useNetworkProblem } from '../../hooks/useStores';
import { selectFleetTotals } from '../../store/fleetStore';

interface FleetHashrateCardProps extends CursorProps {
  data: FleetChartData;
  chartHeight: number;
  className: string;
}

/** Renders nothing for a fleet without a supported coin. */
export function FleetHashrateCard({
  data,
  chartHeight,
  className,
  ...cursorProps
}: FleetHashrateCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { algorithms } = useFleet(selectFleetTotals);
  const isStale = useNetworkProblem() !== null;
  const [selectedCoin, setSelectedCoin] = useState<Coin | undefined>(algorithms[0]?.coin);
  const total = algorithms.find(({ coin }) => coin === selectedCoin) ?? algorithms[0];
  const hashrate = total && data.hashrates.get(total.coin);
  if (!hashrate) return null;

  const { coin } = total;
  const options = COINS.filter((value) => data.hashrates.has(value)).map((value) => ({
    value,
    label: ALGORITHM_NAMES[value],
  }));
  const hasChoice = options.length > 1;

  return (
    <Card className={className} testID="fleet-hashrate">
      <CardBody>
        <View className="gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
            <AppText variant="label" role="heading">
              {joinDetails([t('history.hashrate'), !hasChoice && ALGORITHM_NAMES[coin]])}
            </AppText>
            {hasChoice ? (
              <View className="-my-1.5 max-w-full">
                <SegmentedControl
                  label={t('history.algorithmLabel')}
                  options={options}
                  value={coin}
                  onChange={setSelectedCoin}
                />
              </View>
            ) : null}
          </View>
          <HashrateReadout
            liveValue={formatter.splitRate(total.hashrateHs, coin)}
            isStale={isStale}
            coin={coin}
            chart={{ window: data.window, hashrate }}
            cursorAt={cursorProps.cursorAt}
          />
        </View>
        <HashrateHistory
          {...cursorProps}
          window={data.window}
          hashrate={hashrate}
          alertMarkers={data.alertMarkers}
          coin={coin}
          height={chartHeight}
          isStale={isStale}
        />
      </CardBody>
    </Card>
  );
}
