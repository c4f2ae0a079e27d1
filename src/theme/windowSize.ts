import { useWindowDimensions } from 'react-native';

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
