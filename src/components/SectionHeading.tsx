import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { Tone } from './tones';

interface SectionHeadingProps {
  title: string;
  /** Shown at the right. A string is set in mono. */
  accessory?: ReactNode;
  tone?: Tone;
  className?: string;
}

export function SectionHeading({ title, accessory, tone, className = '' }: SectionHeadingProps) {
  return (
    <View
      className={`flex-row flex-wrap content-center items-center justify-between gap-x-3 ${className}`}
    >
      <AppText variant="label" tone={tone} role="heading" className="shrink">
        {title}
      </AppText>
      {typeof accessory === 'string' ? (
        <AppText variant="detail" className="shrink">
          {accessory}
        </AppText>
      ) : (
        accessory
      )}
    </View>
  );
}
