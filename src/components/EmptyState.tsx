import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  message: string;
  /** The first is the primary button. */
  actions?: readonly ButtonAction[];
}

/** An empty, error or permission state, centred in the space that is left. */
export function EmptyState({ icon, iconTone, title, message, actions = [] }: EmptyStateProps) {
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-2 self-center px-gutter py-8">
      <View className="mb-3 h-16 w-16 items-center justify-center border border-outline bg-panel">
        <Icon name={icon} size={28} tone={iconTone} />
      </View>
      <AppText variant="stackTitle" role="heading" className="text-center">
        {title}
      </AppText>
      <AppText variant="note" className="text-center">
        {message}
      </AppText>
      <View className="mt-4 gap-grid self-stretch">
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </View>
    </View>
  );
}

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy className="grow items-center justify-center gap-3 px-gutter py-8">
      <ActivityIndicator color={colors.secondary} />
      <AppText variant="detail" className="text-center">
        {message ?? t('common.loading')}
      </AppText>
    </View>
  );
}
