import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SavedPool } from '../../domain/savedPool';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { SavedPoolRow } from './SavedPoolRow';

interface SavedPoolSheetProps {
  isVisible: boolean;
  pools: readonly SavedPool[];
  /** Called after `onClose`. */
  onSelect: (pool: SavedPool) => void;
  onClose: () => void;
}

export function SavedPoolSheet({ isVisible, pools, onSelect, onClose }: SavedPoolSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomSheet isVisible={isVisible} title={t('control.pool.savedPools')} onClose={onClose}>
      {pools.length === 0 ? (
        <AppText>{t('control.pool.noSavedPools')}</AppText>
      ) : (
        <Card>
          {pools.map((pool) => (
            <SavedPoolRow
              key={pool.id}
              pool={pool}
              onPress={() => {
                onClose();
                onSelect(pool);
              }}
            />
          ))}
        </Card>
      )}
      <Button
        label={t('control.pool.saveNew')}
        icon="add"
        variant="secondary"
        onPress={() => {
          onClose();
          navigation.navigate('SavedPool');
        }}
      />
    </BottomSheet>
  );
}
