import { useTranslation } from 'react-i18next';

import type { FleetSection } from '../../domain/fleetOrder';
import { calculateFleetTotals } from '../../domain/fleetTotals';
import { ALGORITHM_NAMES } from '../../domain/miner';
import { useFormatter } from '../../hooks/useFormatter';
import { useFleet } from '../../hooks/useStores';
import type { Formatter } from '../../i18n/formatter';
import type { FleetState } from '../../store/fleetStore';
import { joinDetails, joinFigures } from '../miner/minerText';
import { SectionHeading } from '../SectionHeading';

function summarizeSection(state: FleetState, minerIds: string[], formatter: Formatter): string {
  const miners = minerIds.flatMap((minerId) => state.miners.get(minerId) ?? []);
  const { algorithms, power } = calculateFleetTotals(miners, state.statuses);
  const hashrates = algorithms
    .filter(({ hashrateHs }) => hashrateHs !== null)
    .map(({ coin, hashrateHs }) => {
      const hashrate = formatter.formatRate(hashrateHs, coin);
      return algorithms.length > 1 ? `${ALGORITHM_NAMES[coin]} ${hashrate}` : hashrate;
    });
  return joinFigures([
    ...hashrates,
    power && formatter.formatWatts(power.powerW, power.isEstimated),
  ]);
}

export function FleetSectionHeading({ section: { id, minerIds } }: { section: FleetSection }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isAttention = id === 'attention';
  const summary = useFleet((state) =>
    isAttention ? '' : summarizeSection(state, minerIds, formatter),
  );
  const name =
    isAttention || id === 'all' ? t(`fleet.sections.${id}`) : t(`common.minerTypes.${id}`);
  return (
    <SectionHeading
      title={joinDetails([name, formatter.formatInteger(minerIds.length)])}
      accessory={summary || undefined}
      tone={isAttention ? 'fault' : 'secondary'}
      className="gap-y-1 pb-2 pt-4"
    />
  );
}
