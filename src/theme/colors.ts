export interface ThemeColors {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  /** The outline of an input or of a switch that is off. At least 3:1 on `surface`. */
  outline: string;
  text: string;
  textMuted: string;
  primary: string;
  onPrimary: string;
  accent: string;
  ratingPositive: string;
  ratingNeutral: string;
  ratingNegative: string;
  danger: string;
  swatchOutline: string;
  halo: string;
  scrim: string;
}

export type ColorToken = keyof ThemeColors;

export const LIGHT_COLORS: ThemeColors = {
  background: '#F5F1E8',
  surface: '#FFFDF8',
  surfaceMuted: '#EBE5D7',
  border: '#E0D8C7',
  outline: '#867F8F',
  text: '#211B33',
  textMuted: '#635C73',
  primary: '#2E2559',
  onPrimary: '#FBF5E6',
  accent: '#7F5D16',
  ratingPositive: '#1B7353',
  ratingNeutral: '#53648E',
  ratingNegative: '#A04E28',
  danger: '#B3362B',
  swatchOutline: 'rgba(33, 27, 51, 0.16)',
  halo: '#DDBE78',
  scrim: 'rgba(18, 16, 29, 0.55)',
};

export const DARK_COLORS: ThemeColors = {
  background: '#12101D',
  surface: '#1D1A2D',
  surfaceMuted: '#2A263F',
  border: '#322E49',
  outline: '#78728F',
  text: '#F3EDE0',
  textMuted: '#AAA3BD',
  primary: '#E4C27A',
  onPrimary: '#1B1530',
  accent: '#E4C27A',
  ratingPositive: '#6FD1A6',
  ratingNeutral: '#A3B4E0',
  ratingNegative: '#EDA27C',
  danger: '#FF8F85',
  swatchOutline: 'rgba(243, 237, 224, 0.3)',
  halo: 'rgba(139, 122, 226, 0.42)',
  scrim: 'rgba(8, 6, 16, 0.72)',
};

/** Onboarding, the launch screen and face-down cards use these in both system themes. */
export const BRAND_COLORS: ThemeColors = {
  ...DARK_COLORS,
  background: '#171238',
  surface: '#241C52',
  surfaceMuted: '#322969',
  border: '#362D6E',
};

/** The margin of the card scans, shown while an image decodes. */
export const CARD_PAPER_COLOR = '#FFFFFF';
export const CARD_SHADOW_COLOR = 'rgba(18, 16, 29, 0.32)';
export const TOAST_SHADOW = '0px 4px 16px rgba(18, 16, 29, 0.24)';
