import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card, CardBody } from '../../components/Card';
import { FieldMessage } from '../../components/FieldMessage';
import { FormTextField } from '../../components/FormTextField';
import { joinFigures } from '../../components/miner/minerText';
import { OptionSheet } from '../../components/OptionSheet';
import { NavigationRow } from '../../components/Rows';
import { DEFAULT_PORTS, MINER_TYPES } from '../../domain/miner';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { usePlatform } from '../../hooks/usePlatform';
import type { ConnectionResult } from '../../services/connectionTest';
import type { MinerFormValues } from './minerFormValues';
import type { MinerForm } from './useMinerForm';

const TYPE_CHOICES = ['auto', ...MINER_TYPES] as const;

function ConnectionMessage({ result }: { result: ConnectionResult }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { openSystemSettings } = usePlatform().device;

  if ('problem' in result) {
    return (
      <>
        <FieldMessage kind="error" message={t(`minerForm.problems.${result.problem}`)} />
        {result.problem === 'permission_denied' && (
          <Button
            label={t('common.openSystemSettings')}
            variant="secondary"
            onPress={openSystemSettings}
          />
        )}
      </>
    );
  }
  const { driver, reading } = result.device;
  const model = result.device.model ?? driver.name;
  const message = reading?.hashrateHs
    ? t('minerForm.connectedWithRate', {
        model,
        hashrate: joinFigures([formatter.formatRate(reading.hashrateHs, reading.coin)]),
      })
    : t('minerForm.connected', { model });
  return <FieldMessage kind="success" message={message} />;
}

export function ConnectionCard({ form }: { form: MinerForm }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { control, connection } = form;
  const { field: type } = useController({ control, name: 'type' });
  const { field: port, fieldState: portState } = useController({ control, name: 'port' });
  const [isChoosingType, setIsChoosingType] = useState(false);
  // A narrow field has no room for its error.
  const isStacked = isCompact || portState.invalid;

  const getTypeName = (value: MinerFormValues['type']) =>
    value === 'auto' ? t('minerForm.detectType') : t(`common.minerTypes.${value}`);

  function handleAddressChange() {
    form.clearErrors(['host', 'port']);
    connection.clearResult();
  }

  function selectType(value: MinerFormValues['type']) {
    // The previous type's default port would not suit the new type.
    if (type.value !== 'auto' && port.value === String(DEFAULT_PORTS[type.value]))
      port.onChange('');
    type.onChange(value);
    handleAddressChange();
  }

  return (
    <>
      <Card heading={t('minerForm.connection')}>
        <CardBody>
          <View className={isStacked ? 'gap-3' : 'flex-row gap-2'}>
            <FormTextField
              control={control}
              name="host"
              label={t('minerForm.host')}
              className={isStacked ? '' : 'flex-1'}
              placeholder="192.168.1.41"
              keyboardType="numbers-and-punctuation"
              returnKeyType="go"
              onSubmitEditing={form.testAddress}
              onChangeText={handleAddressChange}
            />
            <FormTextField
              control={control}
              name="port"
              label={t('minerForm.port')}
              className={isStacked ? '' : 'w-[28%]'}
              placeholder={
                type.value === 'auto' ? t('minerForm.automatic') : String(DEFAULT_PORTS[type.value])
              }
              keyboardType="number-pad"
              onChangeText={handleAddressChange}
            />
          </View>
        </CardBody>
        <NavigationRow
          label={t('minerForm.type')}
          value={getTypeName(type.value)}
          onPress={() => setIsChoosingType(true)}
        />
        <CardBody>
          <Button
            label={t('minerForm.testConnection')}
            icon="pulse"
            variant="secondary"
            isLoading={form.runningAction === 'test'}
            isDisabled={form.runningAction === 'save'}
            onPress={form.testAddress}
          />
          {connection.result && <ConnectionMessage result={connection.result} />}
        </CardBody>
      </Card>
      <OptionSheet
        isVisible={isChoosingType}
        title={t('minerForm.type')}
        options={TYPE_CHOICES.map((value) => ({ value, label: getTypeName(value) }))}
        value={type.value}
        onSelect={selectType}
        onClose={() => setIsChoosingType(false)}
      />
    </>
  );
}
