import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '../../constants/theme';
import type { GroupResult } from '../../domain/groupAction';
import { useServices } from '../../hooks/useServices';
import type { GroupMember } from '../../store/controlStores';
import { AppText } from '../AppText';
import { describeFailure, describeFieldResult } from '../control/controlText';
import { Icon } from '../Icon';

const APPEARANCES = {
  success: { icon: 'checkmark', tone: 'online' },
  caution: { icon: 'alert-circle-outline', tone: 'caution' },
  error: { icon: 'close', tone: 'fault' },
  skipped: { icon: 'remove', tone: 'secondary' },
  waiting: { icon: 'time-outline', tone: 'secondary' },
} as const;

function describeResult(
  t: TFunction,
  result: GroupResult | undefined,
): { kind: keyof typeof APPEARANCES; message: string } {
  if (!result) return { kind: 'waiting', message: t('groups.run.waiting') };
  switch (result.outcome) {
    case 'skipped':
      return { kind: 'skipped', message: t(`groups.skipReasons.${result.reason}`) };
    case 'failed':
      return { kind: 'error', message: describeFailure(t, result) };
    case 'sent':
      return { kind: 'success', message: t('groups.run.rebootSent') };
    default:
      return describeFieldResult(t, result);
  }
}

export function GroupRunRow({ member }: { member: GroupMember }) {
  const { t } = useTranslation();
  const { store } = useServices().groups;
  const result = useStore(store, ({ run }) => run?.results.get(member.id));
  const isActive = useStore(store, ({ run }) => run?.activeMinerId === member.id);
  const { kind, message } = describeResult(t, result);
  const { icon, tone } = APPEARANCES[kind];
  const text = isActive ? t('control.apply.applying') : message;

  return (
    <View
      accessible
      aria-label={`${member.name}, ${text}`}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <View className="w-[22px] items-center">
        {isActive ? (
          <ActivityIndicator size="small" color={colors.strong} />
        ) : (
          <Icon name={icon} tone={tone} />
        )}
      </View>
      <View className="flex-1">
        <AppText variant="title">{member.name}</AppText>
        <AppText variant="detail" tone={tone}>
          {text}
        </AppText>
      </View>
    </View>
  );
}
