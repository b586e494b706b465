import type { TFunction } from 'i18next';

import type { Translation } from './locales/translation';

const WORK_MODE_KEYS = new Map<string, keyof Translation['common']['workModes']>([
  ['Eco', 'eco'],
  ['Default', 'default'],
  ['Performance', 'performance'],
  ['Low', 'low'],
  ['Medium', 'medium'],
  ['High', 'high'],
  ['Balanced', 'balanced'],
  ['Low power', 'lowPower'],
  ['High power', 'highPower'],
  ['Manual', 'manual'],
  ['Night', 'night'],
  ['Sleep', 'sleep'],
]);

/** Translates a work-mode id that is a plain English word. Others ("Super", "415MHz") are names. */
export function formatWorkMode(t: TFunction, workModeId: string): string {
  if (workModeId === 'Custom') return t('control.tuning.customMode');
  const key = WORK_MODE_KEYS.get(workModeId);
  return key ? t(`common.workModes.${key}`) : workModeId;
}
