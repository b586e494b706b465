import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { QueuedModal } from './QueuedModal';

const SHEET_ENTERING = FadeInDown.duration(180);

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

function SheetContent({
  title,
  onClose,
  children,
}: Omit<SheetProps, 'isVisible'> & { children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{
        flex: 1,
        justifyContent: 'flex-end',
        paddingTop: insets.top + layout.gutter,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <Pressable accessible={false} onPress={onClose} className="absolute inset-0 bg-backdrop" />
      <Animated.View entering={SHEET_ENTERING} style={{ flexShrink: 1 }}>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          className="w-full max-w-readable shrink self-center border border-b-0 border-outline bg-panel"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-2 py-1.5 pl-gutter pr-1.5">
            <AppText variant="stackTitle" role="heading" className="flex-1 py-2">
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View className="gap-3 px-gutter pb-gutter">{children}</View>
          </ScrollView>
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** `children` are mounted only while the sheet is visible, so their state resets on each opening. */
export function BottomSheet({ isVisible, ...content }: SheetProps & { children: ReactNode }) {
  const { onClose } = content;
  const navigation = useContext(NavigationContext);
  // A notification tap opens another screen, where this sheet's question would be misread.
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isVisible, navigation, onClose],
  );

  if (!isVisible) return null;
  return (
    <QueuedModal onRequestClose={onClose}>
      <SheetContent {...content} />
    </QueuedModal>
  );
}
