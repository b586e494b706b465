import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ControlFailure, type FieldResults, isStored } from '../../domain/controlResult';
import { AppText } from '../AppText';
import { FieldMessage } from '../FieldMessage';
import { SlideToConfirm } from '../SlideToConfirm';
import { TextButton } from '../TextButton';
import { describeFailure } from './controlText';

interface ApplyFooterProps {
  changeCount: number;
  results: FieldResults;
  failure: ControlFailure | null;
  isApplying: boolean;
  isDisabled: boolean;
  onApply: () => void;
  onUndo: () => void;
}

export function ApplyFooter(props: ApplyFooterProps) {
  const { changeCount, results, failure, isApplying, isDisabled } = props;
  const { t } = useTranslation();
  const fieldResults = Object.values(results);
  const summary = t('control.apply.summary', {
    count: fieldResults.length,
    applied: String(fieldResults.filter(isStored).length),
  });
  const idleLabel =
    changeCount > 0
      ? t('control.apply.slide', { count: changeCount })
      : t('control.apply.noChanges');

  return (
    <>
      {failure ? <FieldMessage kind="error" message={describeFailure(t, failure)} /> : null}
      {fieldResults.length > 0 || changeCount > 0 ? (
        <View className="-my-2.5 min-h-touch flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="detail" aria-live="polite" className="shrink">
            {fieldResults.length > 0 ? summary : ''}
          </AppText>
          {changeCount > 0 ? (
            <TextButton
              label={t('control.apply.undo')}
              variant="detail"
              isDisabled={isApplying}
              onPress={props.onUndo}
            />
          ) : null}
        </View>
      ) : null}
      <SlideToConfirm
        label={isApplying ? t('control.apply.applying') : idleLabel}
        isLoading={isApplying}
        isDisabled={isDisabled || changeCount === 0}
        onConfirm={props.onApply}
      />
    </>
  );
}
