import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldResult } from '../../domain/controlResult';
import type { WorkModeOption } from '../../domain/minerSettings';
import { formatWorkMode } from '../../i18n/workModeText';
import { AppText } from '../AppText';
import { OptionSheet } from '../OptionSheet';
import { SegmentedControl } from '../SegmentedControl';
import { TextButton } from '../TextButton';
import { formatModeChange, formatModeValues } from './controlText';
import { FieldResultMessage } from './FieldResultMessage';

/** LuxOS lists dozens of profiles, which get a sheet. */
const MAX_SEGMENT_COUNT = 4;

interface WorkModeRowProps {
  workModes: WorkModeOption[];
  currentId: string | null;
  /** Null while the tuning matches no mode. */
  selectedId: string | null;
  result: FieldResult | undefined;
  isDisabled: boolean;
  onSelect: (modeId: string) => void;
}

export function WorkModeRow(props: WorkModeRowProps) {
  const { workModes, currentId, selectedId, result, isDisabled, onSelect } = props;
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('control.tuning.workMode');
  const editedMode = workModes.find(({ id }) => id === selectedId && id !== currentId);
  const options = workModes.map((mode) => ({
    value: mode.id,
    label: formatWorkMode(t, mode.id),
    detail: formatModeValues(mode),
  }));

  return (
    <View className="px-3.5 py-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="label" role="heading" className="py-2">
          {label}
        </AppText>
        {options.length <= MAX_SEGMENT_COUNT ? (
          <SegmentedControl
            label={label}
            options={options}
            value={selectedId}
            isDisabled={isDisabled}
            onChange={onSelect}
          />
        ) : (
          <TextButton
            label={selectedId ? formatWorkMode(t, selectedId) : t('control.tuning.customMode')}
            icon="chevron-forward"
            variant="detail"
            tone="strong"
            isDisabled={isDisabled}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </View>
      {editedMode || result ? (
        <View className="gap-1 pb-1.5 pt-0.5">
          {editedMode ? (
            <AppText variant="detail" tone="body">
              {formatModeChange(t, currentId, editedMode)}
            </AppText>
          ) : null}
          {editedMode?.level === 'performance' ? (
            <AppText variant="note">{t('control.tuning.performanceNote')}</AppText>
          ) : null}
          <FieldResultMessage result={result} />
        </View>
      ) : null}
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        value={selectedId}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
