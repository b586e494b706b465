import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FleetNotices } from '../../components/fleet/FleetNotices';
import { GroupRunRow } from '../../components/groups/GroupRunRow';
import { GroupRunSummary } from '../../components/groups/GroupRunSummary';
import { VirtualCardRow, VirtualList } from '../../components/VirtualList';
import { isRetryable } from '../../domain/groupAction';
import { useServices } from '../../hooks/useServices';
import { type GroupRun, listRestartIds, listResultIds } from '../../store/controlStores';
import { runDetached } from '../../utils/runDetached';
import { GroupsLayout } from './GroupsLayout';

export function GroupRunView({ run }: { run: GroupRun }) {
  const { t } = useTranslation();
  const { groups, platform } = useServices();
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const { members, phase } = run;
  const items = useMemo(() => members.map((member) => ({ ...member, key: member.id })), [members]);
  const isFinished = phase === 'finished';
  const retryCount = listResultIds(run, isRetryable).length;
  const restartCount = listRestartIds(run).length;

  const wasFinished = useRef(isFinished);
  useEffect(() => {
    if (isFinished && !wasFinished.current) {
      platform.haptics.playHaptic(retryCount > 0 ? 'error' : 'success');
    }
    wasFinished.current = isFinished;
  }, [isFinished, retryCount, platform]);

  const header = (
    <View className="gap-3 pb-3">
      <FleetNotices />
      <GroupRunSummary run={run} />
      {isFinished && restartCount > 0 ? (
        <Banner
          surface="caution"
          icon="refresh-outline"
          message={t('groups.run.restartMessage', { count: restartCount })}
          actions={[
            { label: t('control.reboot.now'), onPress: () => setIsConfirmingRestart(true) },
          ]}
        />
      ) : null}
    </View>
  );

  const footer = isFinished ? (
    <View className="flex-row flex-wrap gap-2">
      {retryCount > 0 ? (
        <Button
          label={t('groups.run.retry', { count: retryCount })}
          icon="refresh-outline"
          variant="secondary"
          className="grow"
          onPress={() => runDetached(groups.retryFailures())}
        />
      ) : null}
      <Button label={t('common.done')} className="grow" onPress={groups.dismissRun} />
    </View>
  ) : (
    <Button
      label={t(phase === 'stopping' ? 'groups.run.stopping' : 'groups.run.stop')}
      variant="secondary"
      isLoading={phase === 'stopping'}
      onPress={groups.stopRun}
    />
  );

  return (
    <GroupsLayout body="bare" footer={footer}>
      <VirtualList
        items={items}
        header={header}
        renderItem={({ item, index }) => (
          <VirtualCardRow isFirst={index === 0} isLast={index === members.length - 1}>
            <GroupRunRow member={item} />
          </VirtualCardRow>
        )}
      />
      <ConfirmSheet
        isVisible={isConfirmingRestart}
        title={t('groups.run.restartTitle', { count: restartCount })}
        message={t('groups.notes.reboot')}
        confirmLabel={t('control.reboot.slide')}
        requiresSlide
        onClose={() => setIsConfirmingRestart(false)}
        onConfirm={() => runDetached(groups.rebootPendingMiners())}
      />
    </GroupsLayout>
  );
}
