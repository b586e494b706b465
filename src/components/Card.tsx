import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { type Surface, SURFACE_CLASSES } from './tones';

interface CardProps {
  heading?: string;
  /** Shown at the right of the heading. A string is set in mono. */
  accessory?: ReactNode;
  surface?: Surface;
  className?: string;
  testID?: string;
  /** Each direct child is a row, with a hairline above it. */
  children?: ReactNode;
}

export function Card({
  heading,
  accessory,
  surface = 'neutral',
  className = '',
  testID,
  children,
}: CardProps) {
  return (
    <View testID={testID} className={`border ${SURFACE_CLASSES[surface]} ${className}`}>
      {heading ? (
        <View className="min-h-10 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-3.5">
          <AppText variant="label" role="heading" className="shrink py-2">
            {heading}
          </AppText>
          {typeof accessory === 'string' ? (
            <AppText variant="detail" tone="strong" className="shrink py-2">
              {accessory}
            </AppText>
          ) : (
            accessory
          )}
        </View>
      ) : null}
      {Children.toArray(children).map((row, index) => (
        <View
          key={isValidElement(row) ? row.key : index}
          className={heading || index > 0 ? 'border-t border-divider' : ''}
        >
          {row}
        </View>
      ))}
    </View>
  );
}

/** A padded card row for free content. */
export function CardBody({
  className = '',
  children,
}: {
  className?: string;
  children: ReactNode;
}) {
  return <View className={`gap-3 px-3.5 py-3 ${className}`}>{children}</View>;
}
