import { useTranslation } from 'react-i18next';

import { KWH_RATE_RANGE, MAX_CURRENCY_LENGTH } from '../../domain/settings';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useNumberReader } from '../../hooks/useNumberReader';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';
import { Card, CardBody } from '../Card';
import { SettingField } from '../SettingField';

const EXAMPLE_KWH_RATE = 0.25;
const CURRENCY_SYMBOL_PATTERN = /[$€£¥₹]/g;

export function ElectricitySection() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isCompact } = useLayout();
  const readNumber = useNumberReader();
  const { updateSettings } = useServices().settings;
  const kwhRate = useSetting('kwhRate');
  const currency = useSetting('currency');

  async function saveRate(text: string) {
    const numberText = text.replace(CURRENCY_SYMBOL_PATTERN, '').trim();
    const input = numberText === '' ? { value: null } : readNumber(numberText, KWH_RATE_RANGE);
    if ('error' in input) return input.error;
    await updateSettings({ kwhRate: input.value });
    return null;
  }

  async function saveCurrency(text: string) {
    const label = text.trim();
    if (label === '' || label.length > MAX_CURRENCY_LENGTH) {
      return t('settings.currencyError', { max: String(MAX_CURRENCY_LENGTH) });
    }
    await updateSettings({ currency: /^[a-z]{3}$/i.test(label) ? label.toUpperCase() : label });
    return null;
  }

  return (
    <Card heading={t('settings.electricity')}>
      <CardBody className={isCompact ? '' : 'flex-row'}>
        <SettingField
          label={t('settings.rate')}
          className={isCompact ? '' : 'flex-[2]'}
          value={kwhRate === null ? '' : formatter.formatEditable(kwhRate)}
          placeholder={formatter.formatEditable(EXAMPLE_KWH_RATE)}
          onCommit={saveRate}
        />
        <SettingField
          label={t('settings.currency')}
          className={isCompact ? '' : 'flex-1'}
          value={currency}
          keyboardType="default"
          onCommit={saveCurrency}
        />
      </CardBody>
    </Card>
  );
}
