import { useWindowDimensions, type ViewStyle } from 'react-native';

const COMPACT_WINDOW_WIDTH = 360;
const MIN_TEXT_WIDTH_FOR_COLUMNS = 240;

export function useIsCompactWindow(): boolean {
  return useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
}

/** Returns true if text is so large for the window that a paragraph needs the full width. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TEXT_WIDTH_FOR_COLUMNS;
}

/**
 * Returns the style of one of the equal columns of a wrapping row. `minWidth` is the width that it
 * needs at the default text size. Without a basis, Yoga measures such a column at the full width.
 */
export function useWrappingColumnStyle(minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexBasis: minWidth * fontScale, flexGrow: 1, flexShrink: 1 };
}
