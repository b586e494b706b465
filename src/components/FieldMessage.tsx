import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

const KINDS = {
  error: { icon: 'close', tone: 'fault' },
  caution: { icon: 'alert-circle-outline', tone: 'caution' },
  success: { icon: 'checkmark', tone: 'online' },
} as const;

interface FieldMessageProps {
  kind: keyof typeof KINDS;
  message: string;
}

/** The error or result under a control. Screen readers announce an error when it appears. */
export function FieldMessage({ kind, message }: FieldMessageProps) {
  const { icon, tone } = KINDS[kind];
  useEffect(() => {
    if (kind === 'error') AccessibilityInfo.announceForAccessibility(message);
  }, [kind, message]);

  return (
    <View className="flex-row gap-1">
      <View className="pt-px">
        <Icon name={icon} size={14} tone={tone} />
      </View>
      <AppText variant="detail" tone={tone} className="shrink">
        {message}
      </AppText>
    </View>
  );
}
