import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { isMuted } from '../../domain/alerts/alert';
import { MUTED_INDEFINITELY } from '../../domain/settings';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionHeading } from '../SectionHeading';
import { SegmentedControl } from '../SegmentedControl';

/** The shortest choice that covers the remaining time, or 0 when not muted. */
function selectDurationMs(muteUntil: number | null, now: number): number {
  if (muteUntil === null || !isMuted(muteUntil, now)) return 0;
  if (muteUntil === MUTED_INDEFINITELY) return Infinity;
  // `now` can be some seconds older than the press that set `muteUntil`.
  return muteUntil - now > HOUR_MS + MINUTE_MS ? 8 * HOUR_MS : HOUR_MS;
}

export function MuteCard() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { settings, platform } = useServices();
  const reportSave = useSaveReporter();
  const muteUntil = useSetting('muteUntil');
  const durationMs = selectDurationMs(muteUntil, useCurrentTime());

  function muteFor(newDurationMs: number): void {
    const endAt = Math.min(platform.clock.getTimeMs() + newDurationMs, MUTED_INDEFINITELY);
    reportSave(settings.updateSettings({ muteUntil: newDurationMs === 0 ? null : endAt }));
  }

  const statusText =
    muteUntil === MUTED_INDEFINITELY
      ? t('alerts.mute.muted')
      : t('alerts.mute.mutedUntil', { time: formatter.formatClockTime(muteUntil) });

  return (
    <Card>
      <View className="gap-1 px-3.5 pb-1.5 pt-3">
        <SectionHeading
          title={t('alerts.mute.heading')}
          accessory={
            durationMs > 0 ? (
              <AppText variant="detail" tone="caution" aria-live="polite">
                {statusText}
              </AppText>
            ) : null
          }
          className="min-h-4"
        />
        <SegmentedControl
          label={t('alerts.mute.heading')}
          options={[
            { value: 0, label: t('common.off') },
            { value: HOUR_MS, label: t('alerts.mute.oneHour') },
            { value: 8 * HOUR_MS, label: t('alerts.mute.eightHours') },
            { value: Infinity, label: t('alerts.mute.indefinitely') },
          ]}
          value={durationMs}
          onChange={muteFor}
        />
      </View>
    </Card>
  );
}
