import { useTranslation } from 'react-i18next';

import { listSliderSteps } from '../../domain/controlDraft';
import type { FieldResult } from '../../domain/controlResult';
import type { NumericRange } from '../../domain/minerSettings';
import { FieldMessage } from '../FieldMessage';
import { SteppedSlider } from '../SteppedSlider';
import { FieldResultMessage } from './FieldResultMessage';

interface RangeSliderProps {
  label: string;
  unit: string;
  range: NumericRange;
  value: number;
  currentValue: number | null;
  /** The value before the last write, shown beside that write's result. */
  previousValue: number | null;
  result: FieldResult | undefined;
  isDisabled: boolean;
  onChange: (value: number) => void;
}

export function RangeSlider({
  range,
  currentValue,
  previousValue,
  result,
  ...slider
}: RangeSliderProps) {
  const { t } = useTranslation();
  const isOutOfRange = slider.value < range.min || slider.value > range.max;
  return (
    <SteppedSlider
      {...slider}
      steps={listSliderSteps(range, currentValue)}
      originalValue={result ? previousValue : currentValue}
    >
      {isOutOfRange && !result ? (
        <FieldMessage kind="caution" message={t('control.tuning.outOfRange')} />
      ) : (
        <FieldResultMessage result={result} />
      )}
    </SteppedSlider>
  );
}
