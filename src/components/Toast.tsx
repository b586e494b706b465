import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';

import { SECOND_MS } from '../constants/time';
import { AppText } from './AppText';
import { Icon } from './Icon';

const KINDS = {
  success: { icon: 'checkmark-circle', tone: 'online', durationMs: 3 * SECOND_MS },
  info: { icon: 'information-circle', tone: 'body', durationMs: 5 * SECOND_MS },
  error: { icon: 'alert-circle', tone: 'fault', durationMs: 6 * SECOND_MS },
} as const;

type ToastKind = keyof typeof KINDS;

function ToastBox({ kind, message }: { kind: ToastKind; message?: string }) {
  if (!message) return null;
  return (
    <View className="w-full max-w-[440px] px-2">
      <View className="min-h-12 flex-row items-center gap-2.5 border border-secondary bg-raised px-3.5 py-2.5">
        <Icon name={KINDS[kind].icon} tone={KINDS[kind].tone} />
        <AppText tone="strong" className="flex-1">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBox kind="success" message={text1} />,
  info: ({ text1 }) => <ToastBox kind="info" message={text1} />,
  error: ({ text1 }) => <ToastBox kind="error" message={text1} />,
};

/** Rendered once, after the navigator. A toast is drawn under an open sheet. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <ToastMessage
      config={TOAST_CONFIG}
      // Below the header, whose buttons stay reachable.
      topOffset={insets.top + 62}
      animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
    />
  );
}

export function showToast(message: string, kind: ToastKind = 'success'): void {
  ToastMessage.show({ type: kind, text1: message, visibilityTime: KINDS[kind].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}
