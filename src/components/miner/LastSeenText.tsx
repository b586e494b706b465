import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText';
import type { Tone } from '../tones';
import { joinDetails } from './minerText';

interface LastSeenTextProps {
  lastSeenAt: number | null;
  prefix?: string;
  tone?: Tone;
}

export function LastSeenText({ lastSeenAt, prefix, tone }: LastSeenTextProps) {
  const { t } = useTranslation();
  const time = useFormatter().formatRelativeTime(lastSeenAt, useCurrentTime());
  const text = lastSeenAt === null ? t('fleet.item.neverSeen') : t('fleet.item.lastSeen', { time });
  return (
    <AppText variant="detail" tone={tone}>
      {joinDetails([prefix, text])}
    </AppText>
  );
}
