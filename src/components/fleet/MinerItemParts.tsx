import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MinerProblem } from '../../domain/minerCondition';
import { useFormatter } from '../../hooks/useFormatter';
import type { MinerView } from '../../hooks/useMinerView';
import { useHasPoolChange } from '../../hooks/usePoolChange';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { LastSeenText } from '../miner/LastSeenText';
import { describeProblem, formatCoreReadings } from '../miner/minerText';
import { useProblemSentence } from '../miner/useProblemSentence';
import { FindMinerButton } from '../scan/FindMinerButton';
import { StatusDot } from '../StatusDot';
import type { Tone } from '../tones';
import { Touchable } from '../Touchable';
import { useFleetActions } from './fleetActions';

interface ViewProps {
  view: MinerView;
}

/** Lightens the box of the miner that the detail pane shows. */
export function SelectionTint({ minerId }: { minerId: string }) {
  const { selectedMinerId } = useFleetActions();
  return minerId === selectedMinerId ? <View className="absolute inset-0 bg-divider" /> : null;
}

/** Opens the miner. Deleting is a long press and an accessibility action. */
export function MinerButton({
  view,
  className,
  children,
}: ViewProps & { className: string; children: ReactNode }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { selectedMinerId, openMiner, requestDeletion } = useFleetActions();
  const { miner, state, reading, problem } = view;
  const { temp, power } = formatCoreReadings(view, formatter);
  const isSelected = miner.id === selectedMinerId;
  const labelParts = [
    miner.name,
    t(`common.states.${state}`),
    ...(state === 'online'
      ? [formatter.formatRate(reading?.hashrateHs, miner.coin), temp, power]
      : []),
    problem && describeProblem(problem, view, t, formatter),
    useHasPoolChange(miner.id) && t('miner.problems.pool_changed'),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      accessibilityActions={[{ name: 'delete', label: t('fleet.delete.confirm') }]}
      onAccessibilityAction={() => requestDeletion(miner.id)}
      onPress={() => openMiner(miner.id)}
      onLongPress={() => requestDeletion(miner.id)}
      className={className}
    >
      {children}
    </Touchable>
  );
}

interface MinerNameProps extends ViewProps {
  variant?: 'title' | 'stackTitle';
  className?: string;
}

export function MinerName({ view, variant = 'title', className = '' }: MinerNameProps) {
  const isDimmed = view.stateTone === 'secondary';
  const healthyTone = isDimmed ? 'body' : 'strong';
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      <StatusDot tone={view.stateTone} />
      <AppText
        variant={variant}
        tone={view.stateTone === 'fault' ? 'faultText' : healthyTone}
        className="shrink"
      >
        {view.miner.name}
      </AppText>
    </View>
  );
}

/** Stands in place of the hashrate while the miner is not online. */
export function StateLabel({ view }: ViewProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      {view.state === 'unauthorized' ? (
        <Icon name="lock-closed" size={12} tone={view.stateTone} />
      ) : null}
      <AppText variant="label" tone={view.stateTone} className="shrink">
        {t(`common.states.${view.state}`)}
      </AppText>
    </View>
  );
}

function ProblemText({ problem, view, tone }: ViewProps & { problem: MinerProblem; tone: Tone }) {
  return (
    <AppText variant="detail" tone={tone}>
      {useProblemSentence(problem, view)}
    </AppText>
  );
}

/** The lines under an item's readings. A healthy miner has none. */
export function MinerNotes({ view }: ViewProps) {
  const { t } = useTranslation();
  const { miner, status, problem } = view;
  const hasPoolChange = useHasPoolChange(miner.id);
  const isFault = view.stateTone === 'fault';
  return (
    <>
      {problem && problem.kind !== 'no_reply' ? (
        <ProblemText problem={problem} view={view} tone={isFault ? 'faultText' : 'caution'} />
      ) : null}
      {hasPoolChange ? (
        <AppText variant="detail" tone="caution">
          {t('miner.problems.pool_changed')}
        </AppText>
      ) : null}
      {view.isStale || (!view.reading && view.state !== 'unauthorized') ? (
        <LastSeenText
          prefix={view.reading ? undefined : t(`common.minerTypes.${miner.type}`)}
          lastSeenAt={status.lastSeenAt}
          tone={isFault ? 'faultText' : 'secondary'}
        />
      ) : null}
    </>
  );
}

/** The next step for a locked or an offline miner. It sits beside `MinerButton`, not inside it. */
export function MinerNextStep({ view, className }: ViewProps & { className: string }) {
  const { t } = useTranslation();
  const { requestCredential } = useFleetActions();
  const minerId = view.miner.id;
  if (view.state !== 'unauthorized' && view.state !== 'offline') return null;
  return (
    <View className={`-mt-1.5 items-start pb-1.5 ${className}`}>
      {view.state === 'offline' ? (
        <FindMinerButton minerId={minerId} />
      ) : (
        <Button
          label={t('miner.unlock')}
          icon="key-outline"
          variant="secondary"
          size="small"
          onPress={() => requestCredential(minerId)}
        />
      )}
    </View>
  );
}
