import { useTranslation } from 'react-i18next';

import { isInRange, parseNumberInput, type NumberRange } from '../domain/numberInput';
import { useFormatter } from './useFormatter';

/** Returns a function that reads a typed number within a range, or gives the field's error text. */
export function useNumberReader() {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (text: string, range: NumberRange): { value: number } | { error: string } => {
    const input = parseNumberInput(text, range);
    if ('value' in input && isInRange(input.value, range)) return input;
    if ('error' in input && input.error === 'ambiguous_separator') {
      return { error: t('settings.numberErrors.ambiguous') };
    }
    const limits = {
      min: formatter.formatEditable(range.min),
      max: formatter.formatEditable(range.max),
    };
    return { error: t(`settings.numberErrors.${range.isInteger ? 'integer' : 'decimal'}`, limits) };
  };
}
