import { Dimensions } from 'react-native';
import {
  DEFAULT_MAX_FONT_SCALE,
  MAX_FONT_SCALES,
  typography,
  type TextVariant,
} from '../../src/theme/typography';

/** Tab labels set allowFontScaling to false. */
const SCALED_VARIANTS = (Object.keys(typography) as TextVariant[]).filter(
  variant => variant !== 'tabLabel',
);

/**
 * Imitates the system text size, which react-native-web lacks, by scaling each CSS rule that sets
 * the font size of a text variant.
 */
export function applyFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });

  const rules = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule);
  for (const { style } of rules) {
    const variant = SCALED_VARIANTS.find(
      name => style.fontSize === `${typography[name].fontSize}px`,
    );
    if (variant) {
      const scale = Math.min(fontScale, MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE);
      style.setProperty('font-size', `${typography[variant].fontSize * scale}px`);
      style.setProperty('line-height', `${typography[variant].lineHeight * scale}px`, 'important');
    }
  }
}
