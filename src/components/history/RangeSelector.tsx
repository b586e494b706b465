import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RangeId } from '../../domain/history/ranges';
import { SegmentedControl } from '../SegmentedControl';

interface RangeSelectorProps {
  rangeIds: readonly RangeId[];
  value: RangeId;
  onChange: (rangeId: RangeId) => void;
}

export function RangeSelector({ rangeIds, value, onChange }: RangeSelectorProps) {
  const { t } = useTranslation();
  const options = rangeIds.map((rangeId) => ({
    value: rangeId,
    label: t(`history.ranges.${rangeId}`),
    accessibilityLabel: t(`history.rangeNames.${rangeId}`),
  }));
  return (
    <View className="-my-1.5">
      <SegmentedControl
        label={t('history.rangeLabel')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
