import { ORIENTATIONS } from '../../data/deck';
import { getLightness } from '../../theme/luckyColor';
import type { ColorFamily, OrientationDef } from '../../types/deck';

export interface FamilySection {
  title: string;
  /** Light to dark. */
  orientations: readonly OrientationDef[];
}

const FAMILY_TITLES: Record<ColorFamily, string> = {
  red: 'Reds and pinks',
  orange: 'Oranges and browns',
  yellow: 'Yellows',
  green: 'Greens',
  blue: 'Blues and teals',
  purple: 'Purples',
  neutral: 'Neutrals',
};

export function listFamilySections(): FamilySection[] {
  const lightToDark = ORIENTATIONS.map(orientation => ({
    orientation,
    lightness: getLightness(orientation.luckyColorHex),
  }))
    .sort((first, second) => second.lightness - first.lightness)
    .map(entry => entry.orientation);
  return Object.entries(FAMILY_TITLES).map(([family, title]) => ({
    title,
    orientations: lightToDark.filter(orientation => orientation.luckyColorFamily === family),
  }));
}
