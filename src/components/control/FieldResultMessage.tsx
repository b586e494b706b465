import { useTranslation } from 'react-i18next';

import type { FieldResult } from '../../domain/controlResult';
import { FieldMessage } from '../FieldMessage';
import { describeFieldResult } from './controlText';

export function FieldResultMessage({ result }: { result: FieldResult | undefined }) {
  const { t } = useTranslation();
  return result ? <FieldMessage {...describeFieldResult(t, result)} /> : null;
}
