import { useWindowDimensions } from 'react-native';

import { layout } from '../constants/theme';

/** Below this width, in points divided by the font scale, side-by-side content stacks. */
const COMPACT_WIDTH = 350;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    /** The tabs are a side rail, and Fleet has two panes. */
    isWide: width >= layout.wideBreakpoint,
    /** A narrow phone or a large font. */
    isCompact: width / fontScale < COMPACT_WIDTH,
  };
}
