import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ControlFailure, FieldResults } from '../../domain/controlResult';
import { AppText } from '../AppText';
import { Button, type ButtonAction } from '../Button';
import { FieldMessage } from '../FieldMessage';
import { SlideToConfirm } from '../SlideToConfirm';
import { TextButton } from '../TextButton';
import { describeFailure, summarizeResults } from './controlText';

interface ApplyFooterProps {
  changeCount: number;
  results: FieldResults;
  failure: ControlFailure | null;
  isApplying: boolean;
  isDisabled: boolean;
  /** Takes the place of the slider. */
  restartAction: (ButtonAction & { isLoading: boolean }) | null;
  onApply: () => void;
  onUndo: () => void;
}

export function ApplyFooter(props: ApplyFooterProps) {
  const { changeCount, results, failure, isApplying, isDisabled, restartAction } = props;
  const { t } = useTranslation();
  const hasResults = Object.keys(results).length > 0;
  const idleLabel =
    changeCount > 0
      ? t('control.apply.slide', { count: changeCount })
      : t('control.apply.noChanges');

  return (
    <>
      {failure ? <FieldMessage kind="error" message={describeFailure(t, failure)} /> : null}
      {hasResults || changeCount > 0 ? (
        <View className="-my-2.5 min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-3">
          <AppText variant="detail" aria-live="polite" className="shrink">
            {hasResults ? summarizeResults(t, results) : ''}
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
      {restartAction ? (
        <Button {...restartAction} icon="refresh-outline" isDisabled={isDisabled} />
      ) : (
        <SlideToConfirm
          label={isApplying ? t('control.apply.applying') : idleLabel}
          isLoading={isApplying}
          isDisabled={isDisabled || changeCount === 0}
          onConfirm={props.onApply}
        />
      )}
    </>
  );
}
