import { useTranslation } from 'react-i18next';

import { THRESHOLD_RANGES } from '../../domain/thresholds';
import { useFormatter } from '../../hooks/useFormatter';
import { useNumberReader } from '../../hooks/useNumberReader';
import { SettingField } from '../SettingField';

export const LIMIT_NAMES = ['maxTempC', 'minHashPct', 'offlineAfterS'] as const;
export type LimitName = (typeof LIMIT_NAMES)[number];

export const SWITCH_NAMES = ['bestShareAlert', 'blockAlert'] as const;

/** Returns a function that writes a limit with its unit: "70°C", "70%" or "60 s". */
export function useLimitFormatter(): (name: LimitName, value: number) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (name, value) => {
    if (name === 'maxTempC') return formatter.formatTemp(value);
    if (name === 'minHashPct') return formatter.formatPercent(value);
    return t('common.time.seconds', { value: formatter.formatInteger(value) });
  };
}

interface LimitFieldProps {
  name: LimitName;
  /** In the stored unit, like the argument of `onSave`. The field shows the user's unit. */
  value: number;
  isLabelHidden?: boolean;
  onSave: (value: number) => Promise<void>;
}

export function LimitField({ name, value, isLabelHidden, onSave }: LimitFieldProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const readNumber = useNumberReader();
  const isTemperature = name === 'maxTempC';
  const suffix = {
    maxTempC: formatter.temperatureSymbol,
    minHashPct: '%',
    offlineAfterS: t('thresholds.secondsUnit'),
  }[name];
  const convertForDisplay = (stored: number) =>
    isTemperature ? Math.round(formatter.convertTemp(stored) * 10) / 10 : stored;

  async function commitLimit(text: string): Promise<string | null> {
    const { min, max } = THRESHOLD_RANGES[name];
    const input = readNumber(text.replace(suffix, ''), {
      min: convertForDisplay(min),
      max: convertForDisplay(max),
      isInteger: !isTemperature,
    });
    if ('error' in input) return input.error;
    await onSave(isTemperature ? formatter.convertTempToCelsius(input.value) : input.value);
    return null;
  }

  return (
    <SettingField
      label={t(`thresholds.${name}.label`)}
      isLabelHidden={isLabelHidden}
      hint={t(`thresholds.${name}.hint`)}
      suffix={suffix}
      keyboardType={isTemperature ? 'decimal-pad' : 'number-pad'}
      value={formatter.formatEditable(convertForDisplay(value))}
      onCommit={commitLimit}
    />
  );
}
