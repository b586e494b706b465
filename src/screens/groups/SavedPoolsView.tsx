import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SavedPoolRow } from '../../components/control/SavedPoolRow';
import { EmptyState } from '../../components/EmptyState';
import { useSavedPools } from '../../hooks/useSavedPools';
import { GroupsLayout } from './GroupsLayout';

export function SavedPoolsView({ viewSwitch }: { viewSwitch: ReactElement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pools = useSavedPools();
  const addAction = {
    label: t('groups.pools.add'),
    icon: 'add',
    onPress: () => navigation.navigate('SavedPool'),
  } as const;

  if (pools.length === 0) {
    return (
      <GroupsLayout body="scroll">
        {viewSwitch}
        <EmptyState
          icon="server-outline"
          title={t('groups.pools.emptyTitle')}
          message={t('groups.pools.emptyMessage')}
          actions={[addAction]}
        />
      </GroupsLayout>
    );
  }
  return (
    <GroupsLayout body="scroll" footer={<Button {...addAction} />}>
      {viewSwitch}
      <Card>
        {pools.map((pool) => (
          <SavedPoolRow
            key={pool.id}
            pool={pool}
            onPress={() => navigation.navigate('SavedPool', { poolId: pool.id })}
          />
        ))}
      </Card>
      <AppText variant="note">{t('groups.pools.note')}</AppText>
    </GroupsLayout>
  );
}
