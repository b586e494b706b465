import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';

/** The empty state of a screen that needs miners, with both ways to add them. */
export function NoMinersState(props: { icon: IconName; title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      actions={[
        {
          label: t('fleet.scan'),
          icon: 'scan-outline',
          onPress: () => navigation.navigate('Scan'),
        },
        { label: t('fleet.addManually'), onPress: () => navigation.navigate('MinerForm') },
      ]}
    />
  );
}
