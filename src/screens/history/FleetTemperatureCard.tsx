import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, CardBody } from '../../components/Card';
import { buildTemperatureAxis, getTimeFormat } from '../../components/chart/axes';
import { Chart, type CursorProps } from '../../components/chart/Chart';
import { findPointAt } from '../../components/chart/cursor';
import { groupAlertMarkers } from '../../components/history/alertMarkerGroups';
import { ChartPlaceholder } from '../../components/history/ChartPlaceholder';
import { describeTemperatures } from '../../components/history/chartSummaries';
import { joinDetails } from '../../components/miner/minerText';
import { typeColors } from '../../constants/theme';
import type { MinerType } from '../../domain/miner';
import { getLiveReading } from '../../domain/status';
import type { FleetChartData } from '../../hooks/useChartData';
import { useFormatter } from '../../hooks/useFormatter';
import { useFleet, useNetworkProblem } from '../../hooks/useStores';
import { selectStatus, type FleetState } from '../../store/fleetStore';
import { findMaximum } from '../../utils/numbers';

function selectHottestTempC(state: FleetState, type: MinerType): number | null {
  const group = [...state.miners.values()].filter((miner) => miner.type === type);
  return findMaximum(group.map(({ id }) => getLiveReading(selectStatus(state, id))?.tempC));
}

interface LegendRowProps {
  type: MinerType;
  data: FleetChartData;
  cursorAt: number | null;
}

/** The type's live temperature, or its value under the cursor. */
function LegendRow({ type, data, cursorAt }: LegendRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const liveTempC = useFleet((state) => selectHottestTempC(state, type));
  const isStale = useNetworkProblem() !== null && cursorAt === null;
  const series = data.temperatures.get(type) ?? [];
  const name = t(`common.minerTypes.${type}`);
  const temp = formatter.formatTemp(
    cursorAt === null ? liveTempC : findPointAt(series, cursorAt, data.window)?.value,
  );
  return (
    <View
      accessible
      aria-label={`${name}, ${temp}`}
      className="min-h-10 flex-row items-center gap-2.5 px-3.5 py-1.5"
    >
      <View className="h-[3px] w-3.5" style={{ backgroundColor: typeColors[type] }} />
      <AppText className="flex-1">{name}</AppText>
      <AppText variant="value" tone={isStale ? 'secondary' : 'body'}>
        {temp}
      </AppText>
    </View>
  );
}

interface FleetTemperatureCardProps extends CursorProps {
  data: FleetChartData;
  chartHeight: number;
  className: string;
}

export function FleetTemperatureCard({
  data,
  chartHeight,
  className,
  ...cursorProps
}: FleetTemperatureCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { window, temperatures, alertMarkers } = data;
  const { cursorAt } = cursorProps;
  const content = useMemo(() => {
    const lines = [...temperatures].map(([type, series]) => ({
      series: series.map(({ at, value }) => ({ at, value: formatter.convertTemp(value) })),
      color: typeColors[type],
    }));
    const seriesList = lines.map(({ series }) => series);
    return {
      lines,
      axis: buildTemperatureAxis(seriesList, formatter),
      markers: groupAlertMarkers(alertMarkers.filter(({ kind }) => kind === 'high_temp')),
      summary: describeTemperatures(window, temperatures, t, formatter),
    };
  }, [window, temperatures, alertMarkers, t, formatter]);

  const heading =
    cursorAt === null
      ? joinDetails([t('history.temperature'), formatter.temperatureSymbol])
      : getTimeFormat(formatter, window.rangeId, 'cursor')(cursorAt);

  return (
    <Card className={className} testID="fleet-temperature">
      <CardBody>
        <AppText variant="label" role="heading" tone={cursorAt === null ? 'secondary' : 'strong'}>
          {heading}
        </AppText>
        {content.lines.some(({ series }) => series.length > 0) ? (
          <Chart {...cursorProps} {...content} window={window} height={chartHeight} />
        ) : (
          <ChartPlaceholder height={chartHeight} message={t('history.noTemperature')} />
        )}
      </CardBody>
      {[...temperatures.keys()].map((type) => (
        <LegendRow key={type} type={type} data={data} cursorAt={cursorAt} />
      ))}
    </Card>
  );
}
