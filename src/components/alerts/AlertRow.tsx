import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert, AlertDetails } from '../../domain/alerts/alert';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { describeAlert } from '../../i18n/alertText';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import type { Tone } from '../tones';
import { Touchable } from '../Touchable';

const RECOVERY_TONES = {
  rebooting: 'caution',
  downclocked: 'caution',
  recovered: 'online',
  gave_up: 'fault',
  run_limit: 'fault',
  action_failed: 'fault',
} as const;

function selectIcon(details: AlertDetails): { name: IconName; tone: Tone } {
  switch (details.kind) {
    case 'offline':
      return { name: 'cloud-offline-outline', tone: 'fault' };
    case 'high_temp':
      return { name: 'thermometer-outline', tone: 'caution' };
    case 'low_hash':
      return { name: 'trending-down', tone: details.cause === 'stuck' ? 'fault' : 'caution' };
    case 'best_share':
      return { name: 'trophy-outline', tone: 'strong' };
    case 'block_found':
      return { name: 'cube', tone: 'gold' };
    case 'recovery':
      return { name: 'construct-outline', tone: RECOVERY_TONES[details.event] };
    case 'pool_changed':
      return { name: 'swap-horizontal', tone: 'caution' };
  }
}

function AlertAge({ createdAt }: { createdAt: number }) {
  const formatter = useFormatter();
  return <AppText variant="detail">{formatter.formatAge(createdAt, useCurrentTime())}</AppText>;
}

/** Opens the miner, unless it has been deleted. */
export function AlertRow({ alert, isUnread }: { alert: Alert; isUnread: boolean }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { hasStackedRows } = useLayout();
  const { minerId, minerName, createdAt, details } = alert;
  const { title, body } = describeAlert(details, minerName, { t, formatter });

  const content = (
    <View className="flex-row gap-3 px-3.5 py-3">
      <Icon {...selectIcon(details)} />
      <View className="flex-1 gap-0.5">
        <View className={hasStackedRows ? '' : 'flex-row items-start gap-3'}>
          <AppText variant="title" className={hasStackedRows ? '' : 'flex-1'}>
            {title}
          </AppText>
          <View className="flex-row items-center gap-1.5 pt-0.5">
            {isUnread ? <View className="h-1.5 w-1.5 bg-strong" /> : null}
            <AlertAge createdAt={createdAt} />
          </View>
        </View>
        <AppText variant="note">{body}</AppText>
        {minerId === null ? (
          <AppText variant="label" className="pt-0.5">
            {t('alerts.deletedMiner')}
          </AppText>
        ) : null}
      </View>
    </View>
  );

  const label = [
    title,
    body,
    formatter.formatDateTime(createdAt),
    ...(isUnread ? [t('alerts.unread')] : []),
    ...(minerId === null ? [t('alerts.deletedMiner')] : []),
  ].join(', ');
  return minerId === null ? (
    <View accessible aria-label={label}>
      {content}
    </View>
  ) : (
    <Touchable aria-label={label} onPress={() => navigation.navigate('MinerDetail', { minerId })}>
      {content}
    </Touchable>
  );
}
