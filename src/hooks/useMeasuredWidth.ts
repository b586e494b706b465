import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, `initialWidth` until its first layout, and its `onLayout` handler. */
export function useMeasuredWidth(initialWidth = 0) {
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    // A hidden screen reports a width of 0, which would reflow it for nothing.
    if (nativeEvent.layout.width > 0) setMeasuredWidth(nativeEvent.layout.width);
  }
  return [measuredWidth ?? initialWidth, handleLayout] as const;
}
