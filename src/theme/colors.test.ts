import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS } from './colors';

extend([a11yPlugin]);

const TEXT_TOKENS = [
  'text',
  'textMuted',
  'primary',
  'accent',
  'ratingPositive',
  'ratingNeutral',
  'ratingNegative',
  'danger',
] as const;

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
  ['brand', BRAND_COLORS],
])('the %s theme', (_themeName, colors) => {
  function getMinimumContrast(color: string) {
    const backgrounds = [colors.background, colors.surface, colors.surfaceMuted];
    return Math.min(...backgrounds.map(background => colord(color).contrast(background)));
  }

  it('gives every text token a contrast of at least 4.5 on every background', () => {
    expect(TEXT_TOKENS.filter(token => getMinimumContrast(colors[token]) < 4.5)).toEqual([]);
  });

  it('gives outlines a contrast of at least 3 on the surface', () => {
    expect(colord(colors.outline).contrast(colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
