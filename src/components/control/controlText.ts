import type { TFunction } from 'i18next';

import {
  isStored,
  type ControlFailure,
  type FieldResult,
  type FieldResults,
} from '../../domain/controlResult';
import type { PoolAddress, WorkModeOption } from '../../domain/minerSettings';
import { formatWorkMode } from '../../i18n/workModeText';
import { joinDetails, joinFigures } from '../miner/minerText';

interface ResultMessage {
  kind: 'success' | 'caution' | 'error';
  message: string;
}

export function describeFailure(t: TFunction, { reason, deviceMessage }: ControlFailure): string {
  return reason === 'rejected' && deviceMessage
    ? t('control.results.deviceMessage', { message: deviceMessage })
    : t(`control.failures.${reason}`);
}

export function describeFieldResult(t: TFunction, result: FieldResult): ResultMessage {
  switch (result.outcome) {
    case 'applied':
      return { kind: 'success', message: t('control.results.applied') };
    case 'needs_restart':
      return { kind: 'caution', message: t('control.results.needs_restart') };
    case 'unconfirmed':
      return { kind: 'caution', message: t(`control.results.${result.cause}`) };
    case 'rejected': {
      const failure = { outcome: 'failed', reason: 'rejected' } as const;
      return { kind: 'error', message: describeFailure(t, { ...result, ...failure }) };
    }
  }
}

export function summarizeResults(t: TFunction, results: FieldResults): string {
  const fieldResults = Object.values(results);
  const applied = String(fieldResults.filter(isStored).length);
  return t('control.apply.summary', { count: fieldResults.length, applied });
}

export function formatPoolEndpoint({ host, port }: PoolAddress): string {
  return `${host}:${port}`;
}

/** "400 MHz · 1100 mV", or an empty string for a mode whose values are not known. */
export function formatModeValues({ freqMHz, voltageMv }: WorkModeOption): string {
  return joinFigures([freqMHz ? `${freqMHz} MHz` : null, voltageMv ? `${voltageMv} mV` : null]);
}

/** "Default → Eco · 400 MHz · 1100 mV". `currentId` is null for tuning that matches no mode. */
export function formatModeChange(t: TFunction, currentId: string | null, mode: WorkModeOption) {
  const currentName = currentId ? formatWorkMode(t, currentId) : t('control.tuning.customMode');
  const transition = `${currentName} → ${formatWorkMode(t, mode.id)}`;
  return joinDetails([transition, formatModeValues(mode)]);
}
