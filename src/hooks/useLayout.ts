import { useWindowDimensions } from 'react-native';

import { layout } from '../constants/theme';

/** Below this width, in points divided by the font scale, side-by-side content stacks. */
const COMPACT_WIDTH = 350;
const MIN_LARGE_FONT_SCALE = 1.5;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < COMPACT_WIDTH;
  return {
    width,
    height,
    fontScale,
    /** The tabs are a side rail, and Fleet has two panes. */
    isWide: width >= layout.wideBreakpoint,
    /** A narrow phone or a large font. */
    isCompact,
    /** A large font on a phone: a row's title takes the whole width. */
    hasStackedRows: isCompact && fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
