import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../hooks/useLayout';

const TABS = [
  { name: 'Fleet', icon: 'hardware-chip' },
  { name: 'Earnings', icon: 'cube' },
  { name: 'Groups', icon: 'layers' },
] as const;

/** A bottom bar, or a side rail on a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const selectedName = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      className={`border-outline bg-screen ${isWide ? 'border-r' : 'flex-row border-t'}`}
      style={{
        paddingLeft: insets.left,
        ...(isWide
          ? { marginTop: insets.top }
          : { paddingRight: insets.right, paddingBottom: insets.bottom }),
      }}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        const tone = isSelected ? 'strong' : 'secondary';
        const label = t(`fleet.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => navigation.navigate(name)}
            className={`items-center gap-1 px-1 ${isWide ? 'w-[84px] py-[18px]' : 'flex-1 pb-1.5 pt-2.5'}`}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
            <AppText variant="tab" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
