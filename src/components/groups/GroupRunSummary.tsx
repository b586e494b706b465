import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { categorizeResult, type GroupAction } from '../../domain/groupAction';
import { useFormatter } from '../../hooks/useFormatter';
import { type GroupRun, listResultIds } from '../../store/controlStores';
import { AppText } from '../AppText';
import { Card, CardBody } from '../Card';
import { MetricGrid } from '../MetricGrid';

const CATEGORY_TONES = [
  ['succeeded', 'online'],
  ['failed', 'fault'],
  ['unconfirmed', 'caution'],
  ['skipped', 'strong'],
] as const;

function describeAction(t: TFunction, action: GroupAction): string {
  const name = t(`groups.actions.${action.kind}`);
  if (action.kind === 'pool') return `${name} → ${action.pool.name}`;
  if (action.kind === 'workMode') return `${name} → ${t(`groups.levels.${action.level}`)}`;
  return action.kind === 'mode' ? `${name} → ${t(`common.modes.${action.mode}`)}` : name;
}

export function GroupRunSummary({ run }: { run: GroupRun }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatter();
  const doneCount = run.results.size;
  const totalCount = run.members.length;
  const progressText = `${formatInteger(doneCount)} / ${formatInteger(totalCount)}`;
  const metrics = CATEGORY_TONES.map(([category, tone]) => {
    const count = listResultIds(run, (result) => categorizeResult(result) === category).length;
    return {
      label: t(`groups.run.${category}`),
      value: formatInteger(count),
      tone: count > 0 ? tone : ('secondary' as const),
    };
  });

  return (
    <Card heading={t(`common.minerTypes.${run.type}`)} accessory={progressText}>
      <CardBody>
        <AppText variant="stackTitle" role="heading">
          {describeAction(t, run.action)}
        </AppText>
        <View
          accessible
          role="progressbar"
          aria-label={t('groups.run.progress')}
          aria-valuetext={progressText}
          className="h-1 bg-raised"
        >
          <View
            className="h-1 bg-selected"
            style={{ width: `${(100 * doneCount) / totalCount}%` }}
          />
        </View>
      </CardBody>
      <MetricGrid metrics={metrics} columnCount={4} />
    </Card>
  );
}
