import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldMessage } from '../../components/FieldMessage';
import { ScanProgressCard } from '../../components/scan/ScanProgressCard';
import { ScanResultRow } from '../../components/scan/ScanResultRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { VirtualCardRow, VirtualList } from '../../components/VirtualList';
import { useAddedNotice } from '../../hooks/useAddedNotice';
import { useServices } from '../../hooks/useServices';
import { useNetworkProblem } from '../../hooks/useStores';
import { openFleet } from '../../navigation/openFleet';
import type { ScreenProps } from '../../navigation/routes';
import { runDetached } from '../../utils/runDetached';
import { useScanResults } from './useScanResults';
import { useSubnetScan } from './useSubnetScan';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const { scan, connectivity, platform } = useServices();
  const networkProblem = useNetworkProblem();
  const subnet = useSubnetScan();
  const { scanState, results, selectHosts } = useScanResults();
  const { phase } = scanState;
  const { showAdded, showSaveFailure } = useAddedNotice();
  const [isSaving, setIsSaving] = useState(false);

  const selectableResults = results.filter(({ match }) => match.relation !== 'added');
  const selectedDevices = results
    .filter(({ isSelected }) => isSelected)
    .map(({ device }) => device);
  const areAllSelected = selectedDevices.length === selectableResults.length;
  const isScanning = phase === 'scanning';
  const slowScanAction = {
    label: t('scan.slowScan'),
    onPress: () => runDetached(scan.startSlowScan()),
  };
  const manualAction = {
    label: t('scan.addManually'),
    onPress: () => navigation.navigate('MinerForm'),
  };

  async function saveSelection() {
    setIsSaving(true);
    try {
      const addedMiners = await scan.saveDevices(selectedDevices);
      if (addedMiners.length > 0) showAdded(addedMiners);
      else showToast(t('scan.moved'));
      openFleet(navigation);
    } catch (error) {
      showSaveFailure(error);
      setIsSaving(false);
    }
  }

  if (networkProblem) {
    const isDenied = networkProblem === 'permission_denied';
    const nextStep = isDenied
      ? { label: t('common.openSystemSettings'), onPress: platform.device.openSystemSettings }
      : {
          label: t('common.retry'),
          onPress: () => runDetached(connectivity.refreshConnectivity()),
        };
    return (
      <Screen title={t('scan.title')}>
        <EmptyState
          icon={isDenied ? 'lock-closed-outline' : 'wifi'}
          iconTone="caution"
          title={t(isDenied ? 'scan.deniedTitle' : 'scan.noWifiTitle')}
          message={t(isDenied ? 'scan.deniedText' : 'scan.noWifiText')}
          actions={[nextStep, manualAction]}
        />
      </Screen>
    );
  }

  const footer = selectableResults.length > 0 && (
    <Button
      label={t('scan.addSelected', { selectedCount: String(selectedDevices.length) })}
      isDisabled={selectedDevices.length === 0}
      isLoading={isSaving}
      onPress={() => void saveSelection()}
    />
  );
  const selectAllButton = selectableResults.length > 1 && (
    <TextButton
      variant="detail"
      label={t(areAllSelected ? 'scan.selectNone' : 'scan.selectAll')}
      onPress={() =>
        selectHosts(
          results.map(({ device }) => device.host),
          !areAllSelected,
        )
      }
    />
  );

  const header = (
    <View className="gap-3 pt-3.5">
      <View className="flex-row items-end gap-2">
        <TextField
          label={t('scan.subnet')}
          className="flex-1"
          value={subnet.subnetText}
          placeholder="192.168.1.0/24"
          keyboardType="numbers-and-punctuation"
          returnKeyType="search"
          onChangeText={subnet.changeSubnetText}
          onSubmitEditing={subnet.startScan}
        />
        <Button
          label={t(isScanning ? 'scan.stop' : 'scan.start')}
          variant="secondary"
          className="-mb-px min-w-20"
          onPress={isScanning ? scan.stopScan : subnet.startScan}
        />
      </View>
      {subnet.subnetError && (
        <FieldMessage kind="error" message={t(`scan.subnetErrors.${subnet.subnetError}`)} />
      )}
      <ScanProgressCard scanState={scanState} />
      {results.length > 0 && (
        <SectionHeading
          title={t('scan.found', { foundCount: String(results.length) })}
          accessory={selectAllButton}
          className="-mt-2 min-h-touch"
        />
      )}
      {results.length === 0 && (phase === 'finished' || phase === 'stopped') && (
        <EmptyState
          icon="search"
          title={t('scan.emptyTitle')}
          message={t('scan.emptyText')}
          actions={[slowScanAction, manualAction]}
        />
      )}
      {phase === 'idle' && subnet.isSubnetUnknown && (
        <EmptyState
          icon="git-network-outline"
          title={t('scan.unknownSubnetTitle')}
          message={t('scan.unknownSubnetText')}
          actions={[manualAction]}
        />
      )}
    </View>
  );
  const otherOptions = (
    <View className="items-center pt-4">
      <AppText variant="note">{t('scan.missingOne')}</AppText>
      <View className="flex-row flex-wrap justify-center gap-x-5">
        {!isScanning && <TextButton variant="link" {...slowScanAction} />}
        <TextButton variant="link" {...manualAction} />
      </View>
    </View>
  );

  return (
    <Screen title={t('scan.title')} body="bare" footer={footer}>
      <VirtualList
        items={results}
        header={header}
        footer={results.length > 0 ? otherOptions : null}
        renderItem={({ item: { device, match, isSelected, isFirst, isLast } }) => (
          <VirtualCardRow isFirst={isFirst} isLast={isLast}>
            <ScanResultRow
              device={device}
              match={match}
              isSelected={isSelected}
              onSelect={selectHosts}
            />
          </VirtualCardRow>
        )}
      />
    </Screen>
  );
}
