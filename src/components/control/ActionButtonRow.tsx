import { ActivityIndicator, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { TONE_COLORS } from '../tones';
import { Touchable } from '../Touchable';

/** More buttons than this fit one line of a phone only with the icon above the label. */
const MAX_INLINE_BUTTON_COUNT = 3;

export interface BarAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant: 'primary' | 'secondary';
  isLoading?: boolean;
  isDisabled?: boolean;
}

function StackedButton({ label, icon, onPress, variant, isLoading, isDisabled }: BarAction) {
  const isPrimary = variant === 'primary';
  const tone = isPrimary ? 'inverse' : 'strong';
  const boxClasses = isPrimary ? 'border-selected bg-selected' : 'border-outline bg-panel';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      className={`grow items-center justify-center border px-1 py-1.5 ${boxClasses}`}
    >
      <View className="h-5 justify-center">
        {isLoading ? (
          <ActivityIndicator size="small" color={TONE_COLORS[tone]} />
        ) : (
          <Icon name={icon} size={18} tone={tone} />
        )}
      </View>
      <AppText variant="title" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ActionButtonRow({ actions }: { actions: BarAction[] }) {
  const isStacked = useLayout().isCompact || actions.length > MAX_INLINE_BUTTON_COUNT;
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action) =>
        isStacked ? (
          <StackedButton key={action.label} {...action} />
        ) : (
          <Button key={action.label} {...action} className="grow" />
        ),
      )}
    </View>
  );
}
