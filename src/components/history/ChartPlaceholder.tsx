import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';

interface ChartPlaceholderProps {
  height: number;
  message: string;
  action?: ReactNode;
}

/** Stands where a chart would, while it loads or has nothing to draw. */
export function ChartPlaceholder({ height, message, action }: ChartPlaceholderProps) {
  return (
    <View
      className="items-center justify-center border border-divider px-3.5 py-2"
      style={{ minHeight: height }}
    >
      <AppText variant="detail" className="text-center">
        {message}
      </AppText>
      {action}
    </View>
  );
}
