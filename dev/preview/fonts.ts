import { FONT_FAMILIES } from '../../src/theme/typography';

const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

async function loadFont(directory: string, family: string): Promise<void> {
  // Metro serves project files under /assets/.
  const fontFace = new FontFace(family, `url(/assets/${directory}/${family}.ttf)`);
  document.fonts.add(await fontFace.load());
}

/** Registers the fonts that the native projects link at build time. */
export async function loadFonts(): Promise<void> {
  await Promise.all([
    ...Object.values(FONT_FAMILIES).map(family => loadFont('assets/fonts', family)),
    loadFont(ICON_FONT_DIRECTORY, 'MaterialDesignIcons'),
  ]);
}
