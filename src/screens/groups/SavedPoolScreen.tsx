import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, CardBody } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { PoolFields } from '../../components/control/PoolFields';
import { FormTextField } from '../../components/FormTextField';
import { savedPoolFormSchema } from '../../components/groups/savedPoolFormSchema';
import { MiningModeRow } from '../../components/MiningModeRow';
import { ControlRow, SwitchRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { COINS } from '../../domain/miner';
import { toPoolInput } from '../../domain/poolInput';
import { MAX_POOL_NAME_LENGTH, MAX_SAVED_POOL_COUNT } from '../../domain/savedPool';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSavedPools } from '../../hooks/useSavedPools';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function SavedPoolScreen({ route, navigation }: ScreenProps<'SavedPool'>) {
  const { t } = useTranslation();
  const { savedPools } = useServices();
  const reportSave = useSaveReporter();
  const pools = useSavedPools();
  const [pool] = useState(() => pools.find(({ id }) => id === route.params?.poolId));
  const [isAtLimit] = useState(!pool && pools.length >= MAX_SAVED_POOL_COUNT);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useForm({
    resolver: zodResolver(savedPoolFormSchema),
    defaultValues: {
      ...toPoolInput(pool ?? null),
      name: pool?.name ?? '',
      coin: pool?.coin ?? 'BTC',
      mode: pool?.mode ?? 'solo',
      removesPassword: false,
    },
  });
  const { control, formState } = form;
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);

  function closeScreen() {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  function savePool() {
    const submitForm = form.handleSubmit((draft) =>
      savedPools.savePool({ ...draft, id: pool?.id }).then(closeScreen),
    );
    reportSave(submitForm());
  }

  const footer = (
    <Button
      label={t('groups.pools.save')}
      isLoading={formState.isSubmitting}
      isDisabled={isAtLimit}
      onPress={savePool}
    />
  );

  return (
    <Screen
      title={t(pool ? 'groups.pools.editTitle' : 'groups.pools.add')}
      body="form"
      footer={footer}
    >
      {isAtLimit ? (
        <Banner
          surface="caution"
          message={t('groups.pools.limit', { limit: String(MAX_SAVED_POOL_COUNT) })}
        />
      ) : null}
      <Card>
        <CardBody>
          <FormTextField
            control={control}
            name="name"
            label={t('groups.pools.name')}
            placeholder={t('groups.pools.namePlaceholder')}
            autoCapitalize="sentences"
            translateError={() =>
              t('groups.pools.nameError', { limit: String(MAX_POOL_NAME_LENGTH) })
            }
          />
          <FormProvider {...form}>
            <PoolFields
              workerHint={t('groups.pools.workerNote')}
              passwordPlaceholder={t(
                pool?.hasPassword ? 'control.pool.unchanged' : 'groups.pools.optional',
              )}
            />
          </FormProvider>
        </CardBody>
        {pool?.hasPassword ? (
          <Controller
            control={control}
            name="removesPassword"
            render={({ field }) => (
              <SwitchRow
                label={t('groups.pools.removePassword')}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ) : null}
      </Card>
      <Card>
        <ControlRow label={t('groups.pools.coin')}>
          <Controller
            control={control}
            name="coin"
            render={({ field }) => (
              <SegmentedControl
                label={t('groups.pools.coin')}
                options={COINS.map((value) => ({ value, label: t(`common.coins.${value}`) }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ControlRow>
        <Controller
          control={control}
          name="mode"
          render={({ field }) => <MiningModeRow value={field.value} onChange={field.onChange} />}
        />
      </Card>
      {pool ? (
        <>
          <Button
            label={t('groups.pools.delete')}
            icon="trash-outline"
            variant="danger"
            onPress={() => setIsConfirmingDelete(true)}
          />
          <ConfirmSheet
            isVisible={isConfirmingDelete}
            title={t('groups.pools.deleteTitle', { name: pool.name })}
            message={t('groups.pools.deleteMessage')}
            confirmLabel={t('common.delete')}
            isDestructive
            onClose={() => setIsConfirmingDelete(false)}
            onConfirm={() => reportSave(savedPools.deletePool(pool.id).then(closeScreen))}
          />
        </>
      ) : null}
      {discardSheet}
    </Screen>
  );
}
