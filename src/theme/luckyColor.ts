import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import labPlugin from 'colord/plugins/lab';

extend([a11yPlugin, labPlugin]);

const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** Above this CIELAB lightness, white decoration is not visible. */
const MAX_LIGHTNESS_FOR_WHITE_HALO = 86;

/** Returns black or white, whichever has the higher contrast on `hex`. */
export function getContrastingTextColor(hex: string): string {
  const color = colord(hex);
  return color.contrast(BLACK) >= color.contrast(WHITE) ? BLACK : WHITE;
}

/** Returns the CIELAB lightness of `hex`, from 0 to 100. */
export function getLightness(hex: string): number {
  return colord(hex).toLab().l;
}

/** Returns a translucent colour that is about equally visible on every background `hex`. */
export function getHaloColor(hex: string): string {
  const lightness = getLightness(hex);
  const halo =
    lightness > MAX_LIGHTNESS_FOR_WHITE_HALO
      ? colord(hex).darken(0.45).alpha(0.3)
      : colord(WHITE).alpha(0.2 + 0.8 * (lightness / 100) ** 2);
  return halo.toRgbString();
}

/** "RGB 168 200 232" */
export function formatRgb(hex: string): string {
  const { r, g, b } = colord(hex).toRgb();
  return `RGB ${r} ${g} ${b}`;
}
