import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MAX_MINER_COUNT } from '../../constants/limits';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';
import type { SyncStore } from '../../platform/adapters';
import type { SyncProblem } from '../../store/syncStore';
import { AppText } from '../AppText';
import { Card, CardBody } from '../Card';
import { FieldMessage } from '../FieldMessage';
import { NavigationRow, SwitchRow, ValueRow } from '../Rows';

function describeProblem(t: TFunction, provider: SyncStore['provider'], problem: SyncProblem) {
  switch (problem.kind) {
    case 'unreachable':
      return t(`sync.${provider}.unreachable`);
    case 'store_full':
      return t(`sync.${provider}.full`);
    case 'storage_failed':
      return t('sync.storageFailed');
    case 'miner_limit':
      return t('sync.minerLimit', {
        count: problem.skippedMinerCount,
        limit: String(MAX_MINER_COUNT),
      });
    case 'unreadable_document': {
      const { reason } = problem.problem;
      const hasOwnText = reason === 'empty' || reason === 'oversized' || reason === 'newer_format';
      return t(`sync.skipped.${hasOwnText ? reason : 'damaged'}`);
    }
  }
}

function LastSyncRow() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const { isSyncing, lastSyncedAt, otherDeviceCount: count } = useStore(useServices().sync.store);
  const lastSyncText =
    lastSyncedAt === null ? t('sync.never') : formatter.formatRelativeTime(lastSyncedAt, now);
  const devicesText = count ? t('sync.otherDevices', { count }) : t('sync.noOtherDevices');

  return (
    <ValueRow
      label={t('sync.lastSync')}
      value={isSyncing ? t('sync.syncing') : lastSyncText}
      description={count === null ? undefined : devicesText}
    />
  );
}

export function SyncCard() {
  const { t } = useTranslation();
  const { sync, platform } = useServices();
  const reportSave = useSaveReporter();
  const isEnabled = useSetting('syncEnabled');
  const problems = useStore(sync.store, (state) => state.problems);
  const { provider } = platform.syncStore;
  const messages = new Set(problems.map((problem) => describeProblem(t, provider, problem)));

  return (
    <Card heading={t('sync.heading')}>
      <SwitchRow
        label={t(`sync.${provider}.label`)}
        description={t(`sync.${provider}.description`)}
        isOn={isEnabled}
        onChange={(isOn) => reportSave(sync.setSyncEnabled(isOn))}
      />
      <CardBody>
        <AppText variant="note">{t('sync.contents')}</AppText>
      </CardBody>
      {isEnabled ? <LastSyncRow /> : null}
      {isEnabled && messages.size > 0 ? (
        <CardBody>
          {[...messages].map((message) => (
            <FieldMessage key={message} kind="caution" message={message} />
          ))}
        </CardBody>
      ) : null}
      {isEnabled ? (
        <NavigationRow
          icon="sync-outline"
          label={t('sync.syncNow')}
          trailingIcon={null}
          onPress={() => void sync.syncNow()}
        />
      ) : null}
      {isEnabled && provider === 'directory' ? (
        <NavigationRow
          icon="folder-outline"
          label={t('sync.changeLocation')}
          onPress={() => reportSave(sync.changeLocation())}
        />
      ) : null}
    </Card>
  );
}
