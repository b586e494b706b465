import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SavedPool } from '../../domain/savedPool';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { formatPoolEndpoint } from './controlText';

/** A card row. The worker is never shortened, because it decides who is paid. */
export function SavedPoolRow({ pool, onPress }: { pool: SavedPool; onPress: () => void }) {
  const { t } = useTranslation();
  const tag = `${t(`common.modes.${pool.mode}`)} · ${pool.coin}`;
  return (
    <Touchable
      aria-label={`${pool.name}, ${tag}, ${formatPoolEndpoint(pool)}`}
      onPress={onPress}
      className="flex-row items-center gap-2 py-3 pl-3.5 pr-2.5"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="title" className="shrink">
            {pool.name}
          </AppText>
          <AppText variant="label">{tag}</AppText>
        </View>
        <AppText variant="detail" tone="body">
          {formatPoolEndpoint(pool)}
        </AppText>
        <AppText variant="detail">{pool.worker}</AppText>
      </View>
      <Icon name="chevron-forward" size={14} tone="secondary" />
    </Touchable>
  );
}
