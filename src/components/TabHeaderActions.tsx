import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadAlertCount } from '../hooks/useUnreadAlertCount';
import { BottomSheet } from './BottomSheet';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { NavigationRow } from './Rows';

/** The four header buttons of every tab. */
export function TabHeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);

  function openFromSheet(routeName: 'Scan' | 'MinerForm') {
    setIsAddSheetVisible(false);
    navigation.navigate(routeName);
  }

  return (
    <>
      <IconButton
        icon="pulse-outline"
        label={t('fleet.header.graph')}
        onPress={() => navigation.navigate('FleetGraph')}
      />
      <IconButton
        icon="notifications-outline"
        label={t('fleet.header.alerts')}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Alerts')}
      />
      <IconButton
        icon="settings-outline"
        label={t('fleet.header.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
      <IconButton
        icon="add"
        size={26}
        tone="strong"
        label={t('fleet.header.add')}
        onPress={() => setIsAddSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isAddSheetVisible}
        title={t('fleet.header.addTitle')}
        onClose={() => setIsAddSheetVisible(false)}
      >
        <Card>
          <NavigationRow
            icon="scan-outline"
            tone="strong"
            label={t('fleet.scan')}
            description={t('fleet.scanDescription')}
            onPress={() => openFromSheet('Scan')}
          />
          <NavigationRow
            icon="create-outline"
            tone="strong"
            label={t('fleet.addManually')}
            description={t('fleet.addManuallyDescription')}
            onPress={() => openFromSheet('MinerForm')}
          />
        </Card>
      </BottomSheet>
    </>
  );
}
