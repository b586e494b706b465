import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DeleteMinerSheet } from '../../components/fleet/DeleteMinerSheet';
import { Screen } from '../../components/Screen';
import type { Miner } from '../../domain/miner';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMiner } from '../../hooks/useStores';
import { openFleet } from '../../navigation/openFleet';
import type { ScreenProps } from '../../navigation/routes';
import { AccessCard } from './AccessCard';
import { ConnectionCard } from './ConnectionCard';
import { DetailsCard } from './DetailsCard';
import { useMinerForm, type MinerForm } from './useMinerForm';

type Navigation = ScreenProps<'MinerForm'>['navigation'];

function PendingSaveSheet({ form, minerName }: { form: MinerForm; minerName: string }) {
  const { t } = useTranslation();
  const { pendingSave } = form;
  if (!pendingSave) return null;

  const texts =
    pendingSave.reason === 'other_device'
      ? {
          title: t('minerForm.otherDeviceTitle'),
          message: t('minerForm.otherDeviceText', { name: minerName }),
          confirmLabel: t('minerForm.otherDeviceConfirm'),
        }
      : {
          title: t('minerForm.saveAnywayTitle'),
          message: t(`minerForm.problems.${pendingSave.reason}`),
          confirmLabel: t('minerForm.saveAnyway'),
        };
  return (
    <ConfirmSheet
      {...texts}
      isVisible
      onClose={form.cancelPendingSave}
      onConfirm={() => form.confirmSave(pendingSave)}
    />
  );
}

function MinerEditor({ miner, navigation }: { miner?: Miner; navigation: Navigation }) {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useMinerForm(miner);
  const guard = useDiscardGuard(form.hasUnsavedChanges);

  const closeForm = useEffectEvent(() => {
    guard.allowLeaving();
    if (miner) navigation.goBack();
    else openFleet(navigation);
  });
  // A notification tap during the save opens another screen, which must stay open.
  const shouldClose = useIsFocused() && form.isSaved;
  useEffect(() => {
    if (shouldClose) closeForm();
  }, [shouldClose]);

  const saveButton = (
    <Button
      label={t(miner ? 'common.save' : 'minerForm.addTitle')}
      isLoading={form.runningAction === 'save'}
      isDisabled={form.runningAction === 'test'}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen
      title={t(miner ? 'minerForm.editTitle' : 'minerForm.addTitle')}
      subtitle={miner?.name}
      body="form"
      footer={saveButton}
    >
      <ConnectionCard form={form} />
      <AccessCard form={form} />
      <DetailsCard form={form} isEditing={miner !== undefined} />
      {miner && (
        <>
          <Button
            label={t('minerForm.delete')}
            icon="trash-outline"
            variant="danger"
            onPress={() => setIsConfirmingDelete(true)}
          />
          {isConfirmingDelete && (
            <DeleteMinerSheet minerId={miner.id} onClose={() => setIsConfirmingDelete(false)} />
          )}
        </>
      )}
      <PendingSaveSheet form={form} minerName={miner?.name ?? ''} />
      {guard.discardSheet}
    </Screen>
  );
}

export function MinerFormScreen({ route, navigation }: ScreenProps<'MinerForm'>) {
  const minerId = route.params?.minerId;
  const miner = useMiner(minerId ?? '');
  const isDeleted = minerId !== undefined && !miner;

  useEffect(() => {
    if (isDeleted) navigation.popTo('Tabs');
  }, [isDeleted, navigation]);

  return isDeleted ? null : <MinerEditor miner={miner} navigation={navigation} />;
}
