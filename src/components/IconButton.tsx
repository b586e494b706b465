import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  badgeCount?: number;
  tone?: Tone;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  tone = 'body',
  size = 22,
  isDisabled = false,
}: IconButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('common.badgeLabel', { label, count: badgeCount }) : label}
      disabled={isDisabled}
      onPress={onPress}
      className="items-center justify-center"
    >
      <Icon name={icon} size={size} tone={tone} />
      {badgeCount > 0 ? (
        <View className="absolute left-6 top-1 min-w-4 items-center bg-fault px-0.5">
          <AppText variant="detailBold" tone="inverse" maxFontSizeMultiplier={1} numberOfLines={1}>
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </AppText>
        </View>
      ) : null}
    </Touchable>
  );
}
