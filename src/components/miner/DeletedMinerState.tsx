import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

/** Replaces the content of a miner's screen when a sync deletes the miner. */
export function DeletedMinerState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returnToTabs = () => navigation.navigate('Tabs', undefined, { pop: true });
  return (
    <EmptyState
      icon="trash-outline"
      title={t('miner.removed.title')}
      message={t('miner.removed.message')}
      actions={[{ label: t('common.close'), onPress: returnToTabs }]}
    />
  );
}
