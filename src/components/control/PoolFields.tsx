import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  MAX_POOL_TEXT_LENGTH,
  type PoolInput,
  type PoolInputError,
  separateUrlPort,
} from '../../domain/poolInput';
import { STRATUM_SCHEME } from '../../domain/poolUrl';
import { useLayout } from '../../hooks/useLayout';
import { FormTextField } from '../FormTextField';

interface PoolFieldsProps {
  passwordPlaceholder: string;
  workerHint?: string;
  isDisabled?: boolean;
  onEdit?: () => void;
}

/** URL, port, worker and password of the enclosing `FormProvider`. */
export function PoolFields({
  passwordPlaceholder,
  workerHint,
  isDisabled = false,
  onEdit,
}: PoolFieldsProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { control, getValues, setValue } = useFormContext<PoolInput>();
  const { errors, isSubmitted } = useFormState({ control });
  const fieldProps = {
    control,
    editable: !isDisabled,
    onChangeText: onEdit,
    translateError: (code: string) =>
      t(`control.pool.errors.${code as PoolInputError}`, { limit: String(MAX_POOL_TEXT_LENGTH) }),
  };

  function copyUrlPort(url: string) {
    onEdit?.();
    const port = separateUrlPort(url)?.port;
    if (port) setValue('port', port, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function removeUrlPort() {
    const url = separateUrlPort(getValues('url'))?.url;
    if (url) setValue('url', url, { shouldDirty: true });
  }

  // A narrow field has no room for its error.
  const isAddressStacked = isCompact || errors.port !== undefined;

  return (
    <>
      <View className={isAddressStacked ? 'gap-3' : 'flex-row gap-2'}>
        <FormTextField
          {...fieldProps}
          name="url"
          label={t('control.pool.url')}
          placeholder={STRATUM_SCHEME}
          keyboardType="url"
          className={isAddressStacked ? '' : 'flex-1'}
          onChangeText={copyUrlPort}
          onBlur={removeUrlPort}
        />
        <FormTextField
          {...fieldProps}
          name="port"
          label={t('control.pool.port')}
          keyboardType="number-pad"
          className={isAddressStacked ? '' : 'w-[76px]'}
        />
      </View>
      <FormTextField
        {...fieldProps}
        name="worker"
        label={t('control.pool.worker')}
        hint={workerHint}
      />
      <FormTextField
        {...fieldProps}
        name="password"
        label={t('control.pool.password')}
        placeholder={passwordPlaceholder}
        isSecure
      />
    </>
  );
}
