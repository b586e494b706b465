import type { DisabledReason } from '../../domain/recovery/availability';
import {
  getRunLimitEndAt,
  isRunActive,
  MAX_ATTEMPT_COUNT,
  MAX_RUNS_PER_DAY,
  type RecoveryRun,
  type RecoveryState,
} from '../../domain/recovery/recoveryState';
import type { Locale } from '../../i18n/alertText';
import type { Tone } from '../tones';

interface RecoverySummary {
  value: string;
  /** Absent while auto-recovery is off or idle. */
  valueTone?: Tone;
  description: string;
}

function describeActiveRun(run: RecoveryRun, { t }: Locale): RecoverySummary {
  const { attempts, hold, reason } = run;
  const progress = { attempt: String(attempts), limit: String(MAX_ATTEMPT_COUNT) };
  const stage = attempts === 0 ? 'pending' : 'rebooted';
  return {
    value: attempts === 0 ? t('recovery.status.waiting') : t('recovery.status.attempt', progress),
    valueTone: 'caution',
    description: hold ? t(`recovery.holds.${hold}`) : t(`recovery.${stage}.${reason}`),
  };
}

export function describeRecovery(
  state: RecoveryState,
  disabledReason: DisabledReason | null,
  locale: Locale,
): RecoverySummary {
  const { t, formatter } = locale;
  const { run } = state;
  if (disabledReason) {
    return {
      value: t(disabledReason === 'unsupported' ? 'recovery.status.unsupported' : 'common.off'),
      description: t(`recovery.disabled.${disabledReason}`),
    };
  }
  if (isRunActive(run)) return describeActiveRun(run, locale);
  if (run?.state === 'gave_up') {
    const description = run.failureCause
      ? t(`recovery.failures.${run.failureCause}`)
      : t('recovery.gaveUp', { count: run.attempts });
    return { value: t('recovery.status.gaveUp'), valueTone: 'fault', description };
  }

  const limitEndAt = getRunLimitEndAt(state);
  if (limitEndAt !== null) {
    const values = { limit: String(MAX_RUNS_PER_DAY), time: formatter.formatDateTime(limitEndAt) };
    const description = t('recovery.runLimit', values);
    return { value: t('recovery.status.paused'), valueTone: 'caution', description };
  }
  const description = run?.endedAt
    ? t('recovery.recovered', { count: run.attempts, time: formatter.formatDateTime(run.endedAt) })
    : t('recovery.ready');
  return { value: t('common.on'), description };
}
