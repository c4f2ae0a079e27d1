import { StyleSheet, type ViewStyle } from 'react-native';
import { CARD_SHADOW_COLOR } from './colors';

export const SCREEN_PADDING = 16;
export const PANEL_PADDING = 16;
export const GAP = 12;
export const PANEL_BORDER_WIDTH = 1;
export const PANEL_RADIUS = 20;
export const CARD_PANEL_RADIUS = 24;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_TARGET = 44;
export const AD_SLOT_HEIGHT = 50;
export const TAB_BAR_HEIGHT = 56;
export const PRESSED_OPACITY = 0.65;

/** Width divided by height of the card images. */
const CARD_ASPECT_RATIO = 720 / 1234;

interface CardFrame {
  width: number;
  height: number;
  borderRadius: number;
}

export function getCardFrame(width: number): CardFrame {
  return { width, height: Math.round(width / CARD_ASPECT_RATIO), borderRadius: width * 0.05 };
}

export function getCardShadow(width: number): ViewStyle {
  return {
    boxShadow: `0px ${Math.ceil(width * 0.06)}px ${Math.ceil(width * 0.15)}px ${CARD_SHADOW_COLOR}`,
  };
}

/** Returns the width of a screen's main card, sized so that its panel fits in the window. */
export function getMainCardWidth(windowHeight: number): number {
  const cardHeight = Math.min(Math.max(windowHeight * 0.45 - 66, 190), 380);
  return Math.round(cardHeight * CARD_ASPECT_RATIO);
}

/**
 * Returns the style of a decorative square that is centred on its parent and ignores touches. The
 * parent must not size itself to its content: Yoga then resolves `left` against the available width.
 */
export function getCenteredSquare(size: number): ViewStyle {
  return {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: size,
    height: size,
    marginTop: -size / 2,
    marginLeft: -size / 2,
    pointerEvents: 'none',
  };
}

/** Layout styles that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  /** A row whose children sit at its ends and stack when they do not fit. */
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
