import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, CardBody } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { MiningModeRow } from '../../components/MiningModeRow';
import { ControlRow } from '../../components/Rows';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ALGORITHM_NAMES, COINS } from '../../domain/miner';
import type { MinerForm } from './useMinerForm';

export function DetailsCard({ form, isEditing }: { form: MinerForm; isEditing: boolean }) {
  const { t } = useTranslation();
  const { control } = form;
  const { field: coin } = useController({ control, name: 'coin' });
  const { field: mode } = useController({ control, name: 'mode' });

  const coinOptions = [...COINS, 'other' as const].map((value) => ({
    value,
    label: value === 'other' ? t('common.coins.other') : value,
  }));
  const coinDescription =
    coin.value === 'other'
      ? undefined
      : `${t(`common.coins.${coin.value}`)} · ${ALGORITHM_NAMES[coin.value]}`;

  return (
    <Card heading={t('minerForm.details')}>
      <CardBody>
        <FormTextField
          control={control}
          name="name"
          label={t('minerForm.name')}
          placeholder={isEditing ? undefined : t('minerForm.namePlaceholder')}
          autoCapitalize="words"
          onChangeText={() => form.clearErrors('name')}
        />
      </CardBody>
      <ControlRow label={t('minerForm.coin')} description={coinDescription}>
        <SegmentedControl
          label={t('minerForm.coin')}
          options={coinOptions}
          value={coin.value}
          onChange={coin.onChange}
        />
      </ControlRow>
      <MiningModeRow value={mode.value} onChange={mode.onChange} />
      <CardBody>
        <FormTextField
          control={control}
          name="power"
          label={t('minerForm.power')}
          hint={t('minerForm.powerHint')}
          suffix="W"
          keyboardType="decimal-pad"
          onChangeText={() => form.clearErrors('power')}
        />
      </CardBody>
    </Card>
  );
}
