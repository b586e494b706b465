import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertList } from '../../components/alerts/AlertList';
import { MuteCard } from '../../components/alerts/MuteCard';
import { NotificationPermissionBanner } from '../../components/alerts/NotificationPermissionBanner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { FilterChips } from '../../components/SegmentedControl';
import { showToast } from '../../components/Toast';
import { ALERT_KINDS } from '../../domain/alerts/alert';
import { useAlertSections } from '../../hooks/useAlertSections';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useUnreadAlertCount } from '../../hooks/useUnreadAlertCount';
import type { ScreenProps } from '../../navigation/routes';
import { runDetached } from '../../utils/runDetached';

/** Marks alerts as read while the user sees the screen. Returns the last id read before it opened. */
function useReadMarker(): number {
  const { alerts } = useServices();
  const [lastReadId] = useState(alerts.getLastReadId);
  const unreadCount = useUnreadAlertCount();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (isFocused && isInForeground && unreadCount > 0) runDetached(alerts.markAllRead());
  }, [alerts, isFocused, isInForeground, unreadCount]);
  return lastReadId;
}

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const reportSave = useSaveReporter();
  const lastReadId = useReadMarker();
  const { result, kind, selectKind, showOlder, retryRead } = useAlertSections();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const [isExporting, setIsExporting] = useState(false);
  const sections = typeof result === 'string' ? [] : result;
  const hasAlerts = sections.length > 0 || kind !== null;
  const openLimits = () => navigation.navigate('Thresholds');

  function exportHistory(): void {
    setIsExporting(true);
    void alerts
      .exportHistory()
      .catch(() => showToast(t('alerts.exportFailed'), 'error'))
      .finally(() => setIsExporting(false));
  }

  function renderEmptyState() {
    if (result === 'loading') return <LoadingState />;
    if (result === 'failed') {
      return (
        <EmptyState
          icon="alert-circle-outline"
          iconTone="fault"
          title={t('alerts.loadFailed.title')}
          message={t('alerts.loadFailed.message')}
          actions={[{ label: t('common.retry'), onPress: retryRead }]}
        />
      );
    }
    return kind === null ? (
      <EmptyState
        icon="notifications-outline"
        title={t('alerts.empty.title')}
        message={t('alerts.empty.message')}
        actions={[{ label: t('alerts.empty.reviewLimits'), onPress: openLimits }]}
      />
    ) : (
      <EmptyState
        icon="filter-outline"
        title={t('alerts.empty.filteredTitle')}
        message={t('alerts.empty.filteredMessage')}
        actions={[{ label: t('alerts.empty.showAll'), onPress: () => selectKind(null) }]}
      />
    );
  }

  const actions = (
    <>
      <IconButton icon="options-outline" label={t('thresholds.title')} onPress={openLimits} />
      <IconButton
        icon="share-outline"
        label={t('alerts.export')}
        isDisabled={!hasAlerts || isExporting}
        onPress={exportHistory}
      />
      <IconButton
        icon="trash-outline"
        label={t('alerts.clear.action')}
        isDisabled={!hasAlerts}
        onPress={() => setIsConfirmingClear(true)}
      />
    </>
  );

  const header = (
    <View className="gap-3 pt-3.5">
      <NotificationPermissionBanner />
      <MuteCard />
      {hasAlerts ? (
        <View className="-my-1.5">
          <FilterChips
            label={t('alerts.filter')}
            options={[
              { value: null, label: t('alerts.allKinds') },
              ...ALERT_KINDS.map((value) => ({ value, label: t(`alerts.kinds.${value}`) })),
            ]}
            value={kind}
            onChange={selectKind}
          />
        </View>
      ) : null}
      {sections.length === 0 ? <View className="pt-16">{renderEmptyState()}</View> : null}
    </View>
  );

  return (
    <Screen title={t('alerts.title')} actions={actions} body="bare" testID="alerts-screen">
      <AlertList
        sections={sections}
        lastReadId={lastReadId}
        header={header}
        onShowOlder={showOlder}
      />
      <ConfirmSheet
        isVisible={isConfirmingClear}
        title={t('alerts.clear.title')}
        message={t('alerts.clear.message')}
        confirmLabel={t('alerts.clear.confirm')}
        isDestructive
        onConfirm={() => reportSave(alerts.clearHistory().then(() => selectKind(null)))}
        onClose={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
