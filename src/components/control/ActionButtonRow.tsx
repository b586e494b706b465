import { ActivityIndicator, View } from 'react-native';

import { layout } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { TONE_COLORS } from '../tones';
import { Touchable } from '../Touchable';

/** A narrower button has its icon above the label. */
const MIN_INLINE_BUTTON_WIDTH = 112;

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
      className={`grow items-center justify-center gap-0.5 border px-1 py-1.5 ${boxClasses}`}
    >
      <View className="h-5 justify-center">
        {isLoading ? (
          <ActivityIndicator size="small" color={TONE_COLORS[tone]} />
        ) : (
          <Icon name={icon} size={18} tone={tone} />
        )}
      </View>
      <AppText variant="tab" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ActionButtonRow({ actions }: { actions: BarAction[] }) {
  const { width: windowWidth, fontScale } = useLayout();
  const [width, handleLayout] = useMeasuredWidth(windowWidth - 2 * layout.gutter);
  const isStacked = width / fontScale < actions.length * MIN_INLINE_BUTTON_WIDTH;
  return (
    <View className="flex-row flex-wrap gap-2" onLayout={handleLayout}>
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
