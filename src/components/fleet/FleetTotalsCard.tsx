import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useFleet, useNetworkProblem, useSetting } from '../../hooks/useStores';
import { selectFleetTotals } from '../../store/fleetStore';
import { AppText } from '../AppText';
import { Card, CardBody } from '../Card';
import { FleetHashrateTrend } from '../history/FleetHashrateTrend';
import { MetricGrid } from '../MetricGrid';
import { LastSeenText } from '../miner/LastSeenText';
import { NavigationRow } from '../Rows';
import { SegmentedControl } from '../SegmentedControl';
import { TotalsHeadline } from './TotalsHeadline';
import { useTotalsMetrics } from './useTotalsMetrics';

function ViewModeControl() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const reportSave = useSaveReporter();
  return (
    <View className="-mb-2.5 -mt-1.5">
      <SegmentedControl
        label={t('fleet.view.label')}
        options={[
          { value: 'list', label: t('fleet.view.list'), icon: 'list' },
          { value: 'grid', label: t('fleet.view.grid'), icon: 'grid' },
        ]}
        value={useSetting('viewMode')}
        onChange={(viewMode) => reportSave(settings.updateSettings({ viewMode }))}
      />
    </View>
  );
}

export function FleetTotalsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totals = useFleet(selectFleetTotals);
  const isStale = useNetworkProblem() !== null;
  const hasRate = useSetting('kwhRate') !== null;
  const metrics = useTotalsMetrics(totals, isStale ? 'secondary' : 'body');
  const leadingCoin = totals.algorithms[0]?.coin;

  return (
    <Card testID="fleet-totals">
      <View>
        <View className="gap-0.5 px-3.5 pb-2 pt-3">
          <TotalsHeadline
            totals={totals}
            tone={isStale ? 'secondary' : 'strong'}
            accessory={<ViewModeControl />}
          />
          {isStale ? <LastSeenText lastSeenAt={totals.lastSeenAt} /> : null}
        </View>
        {leadingCoin ? <FleetHashrateTrend coin={leadingCoin} /> : null}
      </View>
      <MetricGrid metrics={metrics} columnCount={4} />
      {totals.unknownPowerCount > 0 ? (
        <CardBody>
          <AppText variant="detail">
            {t('fleet.totals.unknownPower', { count: totals.unknownPowerCount })}
          </AppText>
        </CardBody>
      ) : null}
      {hasRate ? null : (
        <NavigationRow
          icon="flash-outline"
          label={t('fleet.totals.setRate')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </Card>
  );
}
