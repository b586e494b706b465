import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { type Surface, SURFACE_CLASSES } from './tones';

interface BannerProps {
  title?: string;
  message: string;
  surface?: Surface;
  icon?: IconName;
  actions?: readonly (ButtonAction & { isLoading?: boolean })[];
  /** Shown under the message, such as a button with its own state. */
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  surface = 'neutral',
  icon,
  actions = [],
  children,
}: BannerProps) {
  const isNeutral = surface === 'neutral';
  return (
    <View className={`flex-row gap-2.5 border px-3.5 py-3 ${SURFACE_CLASSES[surface]}`}>
      <Icon
        name={icon ?? (isNeutral ? 'information-circle-outline' : 'alert-circle-outline')}
        tone={isNeutral ? 'body' : surface}
      />
      <View className="flex-1 gap-0.5">
        {title ? <AppText variant="title">{title}</AppText> : null}
        <AppText variant="note" tone="body" aria-live="polite">
          {message}
        </AppText>
        {actions.length > 0 ? (
          <View className="-mb-1.5 flex-row flex-wrap gap-x-2">
            {actions.map((action) => (
              <Button key={action.label} variant="secondary" size="small" {...action} />
            ))}
          </View>
        ) : null}
        {children ? <View className="items-start">{children}</View> : null}
      </View>
    </View>
  );
}
