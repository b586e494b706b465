import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState } from '../../components/EmptyState';
import { FleetNotices } from '../../components/fleet/FleetNotices';
import { NoMinersState } from '../../components/fleet/NoMinersState';
import { RangeSelector } from '../../components/history/RangeSelector';
import { Screen } from '../../components/Screen';
import { RANGE_IDS, type RangeId } from '../../domain/history/ranges';
import { useFleetChartData } from '../../hooks/useChartData';
import { usePlatform } from '../../hooks/usePlatform';
import { useFleet } from '../../hooks/useStores';
import { FleetCharts } from './FleetCharts';

function FleetHistory(props: { rangeId: RangeId; onRangeChange: (rangeId: RangeId) => void }) {
  const { t } = useTranslation();
  const { result, hasFailed, retryQuery } = useFleetChartData(props.rangeId);

  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        iconTone="fault"
        title={t('history.error.title')}
        message={t('history.error.message')}
        actions={[{ label: t('common.retry'), onPress: retryQuery }]}
      />
    );
  }
  if (!result) return <LoadingState />;

  const seriesList = [...result.hashrates.values(), ...result.temperatures.values()];
  if (seriesList.some((series) => series.length > 0)) return <FleetCharts data={result} />;
  const showYear = {
    label: t('history.noReadings.showYear'),
    onPress: () => props.onRangeChange('1y'),
  };
  return (
    <EmptyState
      icon="pulse-outline"
      title={t('history.noReadings.title')}
      message={t('history.noReadings.message')}
      actions={props.rangeId === '1y' ? [] : [showYear]}
    />
  );
}

export function FleetGraphScreen() {
  const { t } = useTranslation();
  const { display } = usePlatform();
  const hasMiners = useFleet((state) => state.miners.size > 0);
  const [rangeId, setRangeId] = useState<RangeId>('1h');
  useFocusEffect(useCallback(() => display.allowLandscape(), [display]));

  return (
    <Screen isFullWidth title={t('history.title')} testID="fleet-graph">
      {hasMiners ? (
        <>
          <FleetNotices />
          <RangeSelector rangeIds={RANGE_IDS} value={rangeId} onChange={setRangeId} />
          <FleetHistory rangeId={rangeId} onRangeChange={setRangeId} />
        </>
      ) : (
        <NoMinersState
          icon="pulse-outline"
          title={t('history.noMiners.title')}
          message={t('history.noMiners.message')}
        />
      )}
    </Screen>
  );
}
