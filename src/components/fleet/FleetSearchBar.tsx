import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SORT_ORDERS } from '../../domain/settings';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';
import { IconButton } from '../IconButton';
import { OptionSheet } from '../OptionSheet';
import { TextField } from '../TextField';

interface FleetSearchBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function FleetSearchBar({ query, onChangeQuery }: FleetSearchBarProps) {
  const { t } = useTranslation();
  const { settings } = useServices();
  const reportSave = useSaveReporter();
  const sortOrder = useSetting('sortOrder');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isDefaultOrder = sortOrder === 'type';

  return (
    <View className="flex-row gap-2">
      <TextField
        label={t('fleet.search.label')}
        isLabelHidden
        placeholder={t('fleet.search.placeholder')}
        returnKeyType="search"
        value={query}
        onChangeText={onChangeQuery}
        className="flex-1"
        accessory={
          query ? (
            <IconButton
              icon="close"
              size={18}
              label={t('fleet.search.clear')}
              onPress={() => onChangeQuery('')}
            />
          ) : null
        }
      />
      <View
        className={`justify-center border ${isDefaultOrder ? 'border-outline bg-panel' : 'border-selected bg-selected'}`}
      >
        <IconButton
          icon="swap-vertical"
          size={18}
          tone={isDefaultOrder ? 'body' : 'inverse'}
          label={t('fleet.sort.button', { order: t(`fleet.sort.orders.${sortOrder}`) })}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('fleet.sort.title')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`fleet.sort.orders.${value}`) }))}
        value={sortOrder}
        onSelect={(value) => reportSave(settings.updateSettings({ sortOrder: value }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
